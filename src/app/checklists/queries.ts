import { useWrite } from '@/app/data/useWrite';
import { setItemCompleted } from '@/core/checklists/checklistItems';
import type { ChecklistItemRow } from '@/core/database/schema/checklists';

import { describeCompletion } from './itemLabels';

export function useSetItemCompleted() {
  return useWrite<{ item: ChecklistItemRow; isCompleted: boolean }>(setItemCompleted, {
    getUndoMessage: ({ item, isCompleted }) => describeCompletion(item, isCompleted),
  });
}
