import { useOpenSection } from '@/app/routing/useOpenSection';

/** Returns a function that shows the feed, filtered to a tag and its descendants. */
export function useOpenTag() {
  const openSection = useOpenSection();
  return (tagId: string) => openSection({ screen: 'Feed', params: { tag: tagId } });
}
