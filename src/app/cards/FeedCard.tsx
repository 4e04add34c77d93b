import EyeOff from 'lucide-react-native/icons/eye-off';

import { CardGallery } from '@/app/attachments/CardGallery';
import { ChecklistCardContent } from '@/app/checklists/ChecklistCardContent';
import { useEntryNavigation } from '@/app/entries/useEntryNavigation';
import { getMealCaption, MealCardContent } from '@/app/meals/MealCardContent';
import { OverlapLine } from '@/app/planner/OverlapLine';
import { useHasRouteParam } from '@/app/routing/useHasRouteParam';
import { getRowName, RowCardContent } from '@/app/tables/entry/RowCardContent';
import { CardFooter } from '@/app/writing/CardFooter';
import { BlurredContent } from '@/components/ui/cards/BlurredContent';
import { Card } from '@/components/ui/cards/Card';
import { TextCardContent } from '@/components/ui/cards/TextCardContent';
import { ENTRY_KINDS, getEntryName } from '@/constants/entryKinds';
import { formatEntryTime, getEntryKind } from '@/core/entries/entry';
import type { FeedItem } from '@/core/feed/feedItems';
import { joinLabels } from '@/core/text/joinLabels';
import { useLocale } from '@/stores/locale';
import { revealEntry } from '@/stores/viewer';

/** The card of an entry in any list. Pressing it opens the entry, or reveals a blurred one. */
export function FeedCard({ item }: { item: FeedItem }) {
  const { entry } = item;
  const time = formatEntryTime(entry, useLocale());
  const { openEntry } = useEntryNavigation();
  const isOpen = useHasRouteParam('entryId', entry.id);
  const kind = ENTRY_KINDS[getEntryKind(entry)];
  const cardProps = {
    name: item.row ? getRowName(entry, item.row) : (item.meal?.name ?? getEntryName(entry)),
    isDashed: entry.isPending === 1,
    isSelected: isOpen,
    hasRedEdge: item.overlaps.length > 0,
  };

  const overlapLine = entry.startAt !== null && (
    <OverlapLine startAt={entry.startAt} overlaps={item.overlaps} />
  );

  if (entry.access === 'blurred') {
    return (
      <Card
        {...cardProps}
        icon={EyeOff}
        caption={joinLabels(time, 'Blurred', 'Tap to show')}
        onPress={() => revealEntry(entry.id)}
      >
        <BlurredContent />
        {overlapLine}
      </Card>
    );
  }

  return (
    <Card
      {...cardProps}
      icon={kind.icon}
      caption={joinLabels(
        time,
        item.meal ? getMealCaption(entry, item.meal) : (item.row?.table.name ?? kind.label),
        entry.isHidden === 1 && 'Hidden',
      )}
      onPress={() => openEntry(entry.id)}
    >
      <KindContent item={item} />
      {overlapLine}
      <CardGallery attachments={item.attachments} />
      <CardFooter tags={item.tags} replyCount={item.replyCount} />
    </Card>
  );
}

function KindContent({ item }: { item: FeedItem }) {
  const { entry } = item;
  if (item.row) return <RowCardContent entry={entry} summary={item.row} />;
  if (item.meal) return <MealCardContent summary={item.meal} />;
  if (entry.contentKind === 'checklist') {
    return <ChecklistCardContent entry={entry} summary={item.checklist} />;
  }
  return <TextCardContent entry={entry} />;
}
