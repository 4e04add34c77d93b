import { useEntryNavigation, useIsEntryOpen } from '@/app/entries/useEntryNavigation';
import { Card } from '@/components/ui/cards/Card';
import { TextCardContent } from '@/components/ui/cards/TextCardContent';
import { ENTRY_KINDS, getEntryName } from '@/constants/entryKinds';
import { formatEntryTime, getEntryKind } from '@/core/entries/entry';
import type { FeedItem } from '@/core/feed/feedItems';
import { joinLabels } from '@/core/text/joinLabels';
import { useLocale } from '@/stores/locale';

/** The card of an entry in any list. Pressing it opens the entry. */
export function FeedCard({ item }: { item: FeedItem }) {
  const { entry } = item;
  const locale = useLocale();
  const { openEntry } = useEntryNavigation();
  const isOpen = useIsEntryOpen(entry.id);
  const kind = ENTRY_KINDS[getEntryKind(entry)];

  return (
    <Card
      icon={kind.icon}
      caption={joinLabels(formatEntryTime(entry, locale), kind.label)}
      name={getEntryName(entry)}
      isSelected={isOpen}
      onPress={() => openEntry(entry.id)}
    >
      <TextCardContent entry={entry} />
    </Card>
  );
}
