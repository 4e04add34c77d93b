import { Fragment } from 'react';

import { Text } from '@/components/common/Text';
import type { ChecklistItemRow } from '@/core/database/schema/checklists';
import { useLocale } from '@/stores/locale';

import { describeDueDay, getNoteExcerpt, type CaptionPart } from './itemLabels';

/** What a row says below its text. `hiddenOverdueCount` counts collapsed descendants. */
export function useCaptionParts(item: ChecklistItemRow, hiddenOverdueCount: number): CaptionPart[] {
  const locale = useLocale();
  const status =
    item.completedAt === null
      ? describeDueDay(item, locale)
      : { text: `Done ${locale.formatInstant(item.completedAt)}`, isOverdue: false };
  const noteExcerpt = getNoteExcerpt(item.note);
  return [
    status,
    hiddenOverdueCount > 0
      ? { text: `${hiddenOverdueCount} overdue inside`, isOverdue: true }
      : null,
    noteExcerpt === '' ? null : { text: noteExcerpt, isOverdue: false },
  ].filter((part) => part !== null);
}

export function ItemCaption({ parts }: { parts: readonly CaptionPart[] }) {
  if (parts.length === 0) return null;
  return (
    <Text variant="small" color="secondaryText" numberOfLines={2}>
      {parts.map(({ text, isOverdue }, index) => (
        <Fragment key={index}>
          {index > 0 && ' | '}
          <Text variant="small" color={isOverdue ? 'red' : 'secondaryText'}>
            {text}
          </Text>
        </Fragment>
      ))}
    </Text>
  );
}
