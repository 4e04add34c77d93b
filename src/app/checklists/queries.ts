import { useRead } from '@/app/data/useRead';
import { useWrite } from '@/app/data/useWrite';
import { setItemCompleted } from '@/core/checklists/checklistItems';
import { listDueItems, type DueRange } from '@/core/checklists/dueItems';
import type { ChecklistItemRow } from '@/core/database/schema/checklists';
import { useLocale } from '@/stores/locale';

import { describeCompletion } from './itemLabels';

export function useDueItems({ firstDay, lastDay }: DueRange) {
  const { today } = useLocale();
  return useRead(['dueItems', firstDay, lastDay, today], (reader) =>
    listDueItems(reader, { firstDay, lastDay }),
  );
}

export function useSetItemCompleted() {
  return useWrite<{ item: ChecklistItemRow; isCompleted: boolean }>(setItemCompleted, {
    getUndoMessage: ({ item, isCompleted }) => describeCompletion(item, isCompleted),
  });
}
