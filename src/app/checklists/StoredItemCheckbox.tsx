import { Checkbox } from '@/components/common/Checkbox';
import { isItemCompleted } from '@/core/checklists/itemTree';
import type { ChecklistItemRow } from '@/core/database/schema/checklists';

import { getItemName } from './itemLabels';
import { useSetItemCompleted } from './queries';

/** The distance from the edge of the checkbox's touch target to its visible box. */
export const CHECKBOX_INSET = 11;

/** Completes or reopens an item outside its checklist's screen, and offers Undo. */
export function StoredItemCheckbox({ item }: { item: ChecklistItemRow }) {
  const { mutate: setItemCompleted } = useSetItemCompleted();
  return (
    <Checkbox
      label={getItemName(item)}
      isChecked={isItemCompleted(item)}
      onChange={(isCompleted) => setItemCompleted({ item, isCompleted })}
    />
  );
}
