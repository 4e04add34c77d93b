import { generateKeyBetween } from 'fractional-indexing';

import type { ChecklistItemRow } from '@/core/database/schema/checklists';
import type { Writer } from '@/core/database/transaction';

import { validateDepth, validateItemCount, validateItemTexts } from './itemLimits';
import { parseItems, type ParsedItem } from './parseItems';

export type RowContext = Pick<Writer, 'now' | 'generateId'>;

/** Builds the rows of `parsedItems`, in the same order. Throws a `UserError` past a limit. */
export function createItemRows(
  { now, generateId }: RowContext,
  entryId: string,
  parsedItems: readonly ParsedItem[],
): ChecklistItemRow[] {
  validateItemCount(parsedItems.length);
  let lastRowByDepth: ChecklistItemRow[] = [];
  return parsedItems.map(({ text, depth, isCompleted }) => {
    validateDepth(depth);
    validateItemTexts({ text });
    const row: ChecklistItemRow = {
      id: generateId(),
      entryId,
      parentItemId: lastRowByDepth[depth - 1]?.id ?? null,
      sortKey: generateKeyBetween(lastRowByDepth[depth]?.sortKey, null),
      text,
      note: '',
      dueDay: null,
      createdAt: now,
      completedAt: isCompleted ? now : null,
    };
    lastRowByDepth = [...lastRowByDepth.slice(0, depth), row];
    return row;
  });
}

/** Builds the `checklistItems` of a new `EntryDocument` from an outline, one item a line. */
export function createItemRowsFromText(
  context: RowContext,
  entryId: string,
  text: string,
): ChecklistItemRow[] {
  return createItemRows(context, entryId, parseItems(text));
}
