import { isItemOverdue } from '@/core/checklists/dueItems';
import { listBranch, type ItemNode } from '@/core/checklists/itemTree';
import type { ChecklistItemRow } from '@/core/database/schema/checklists';
import { formatCount } from '@/core/text/formatCount';
import { truncateText } from '@/core/text/truncateText';
import type { Locale } from '@/stores/locale';

export type CaptionPart = { text: string; isOverdue: boolean };

type NamedItem = Pick<ChecklistItemRow, 'text'>;

const MAX_QUOTED_LENGTH = 40;
const NOTE_EXCERPT_LENGTH = 300;

/** What to call `item` in a list or an accessible name. It is never empty. */
export function getItemName(item: NamedItem): string {
  return item.text.trim() || 'Untitled item';
}

/** The name of `item` in quotation marks, shortened to fit a toast. */
export function quoteItemName(item: NamedItem): string {
  return `“${truncateText(getItemName(item), MAX_QUOTED_LENGTH)}”`;
}

export function describeCompletion(item: NamedItem, isCompleted: boolean): string {
  return `${isCompleted ? 'Ticked' : 'Unticked'} ${quoteItemName(item)}`;
}

export function describeRemoval(node: ItemNode): string {
  const descendantCount = listBranch(node).length - 1;
  const suffix = descendantCount > 0 ? ` and ${formatCount(descendantCount, 'item')} inside` : '';
  return `Removed ${quoteItemName(node.item)}${suffix}`;
}

export function getDetailsLabel(item: NamedItem): string {
  return `Details of ${getItemName(item)}`;
}

/** "Due tomorrow", or "Was due Mon 4 Jan" where the date alone would not show that it is past. */
export function describeDueDay(item: ChecklistItemRow, locale: Locale): CaptionPart | null {
  if (item.dueDay === null) return null;
  const isOverdue = isItemOverdue(item, locale.today);
  const dayName = locale.formatRelativeDay(item.dueDay);
  const isAbsoluteDate = dayName === locale.formatDay(item.dueDay);
  return { text: `${isOverdue && isAbsoluteDate ? 'Was due' : 'Due'} ${dayName}`, isOverdue };
}

/** The start of `note` on one line. */
export function getNoteExcerpt(note: string): string {
  return note.trim().slice(0, NOTE_EXCERPT_LENGTH).replace(/\s+/g, ' ');
}
