import { useWindowLayout } from '@/components/common/useWindowLayout';
import { BackButton } from '@/components/ui/BackButton';

/** For sections that a phone reaches through More. Wide screens have the sidebar instead. */
export function SectionBackButton() {
  return useWindowLayout().isWide ? null : <BackButton />;
}
