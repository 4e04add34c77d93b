import type { ChecklistItemRow } from '@/core/database/schema/checklists';

type NamedItem = Pick<ChecklistItemRow, 'text'>;

const MAX_QUOTED_LENGTH = 40;

/** What to call `item` in a list or an accessible name. It is never empty. */
export function getItemName(item: NamedItem): string {
  return item.text.trim() || 'Untitled item';
}

/** The name of `item` in quotation marks, shortened to fit a toast. */
export function quoteItemName(item: NamedItem): string {
  const characters = [...getItemName(item)];
  const ellipsis = characters.length > MAX_QUOTED_LENGTH ? '…' : '';
  return `“${characters.slice(0, MAX_QUOTED_LENGTH).join('')}${ellipsis}”`;
}

export function describeCompletion(item: NamedItem, isCompleted: boolean): string {
  return `${isCompleted ? 'Ticked' : 'Unticked'} ${quoteItemName(item)}`;
}
