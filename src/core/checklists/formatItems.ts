import type { ChecklistItemRow } from '@/core/database/schema/checklists';

import { buildItemTree, isItemCompleted } from './itemTree';

/** The items as a Markdown task list, which `parseItems` reads back. */
export function formatItems(items: readonly ChecklistItemRow[]): string {
  return [...buildItemTree(items).nodesById.values()]
    .map(({ item, depth }) => {
      const checkbox = isItemCompleted(item) ? '[x]' : '[ ]';
      return `${'  '.repeat(depth)}- ${checkbox} ${item.text}`;
    })
    .join('\n');
}
