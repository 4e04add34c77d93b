import { getIds, groupByKey, indexById } from '@/core/collections/arrays';
import { pickChangedValues } from '@/core/database/rowChange';
import type { ChecklistItemRow } from '@/core/database/schema/checklists';
import { UNRESTRICTED_VIEWER, type Reader, type Writer } from '@/core/database/transaction';
import { getEntry, selectOpenEntries } from '@/core/entries/entryAccess';
import { UserError } from '@/core/errors/userError';

import { createItemRowsFromText } from './createItemRows';
import { applyItemEdit, type ItemEdit } from './itemEdits';

export type ChecklistEdit = { entryId: string; edits: readonly ItemEdit[] };

/** The items that the viewer may read, aliased `item` and joined to their `entry`. */
export function selectItems(reader: Reader) {
  return selectOpenEntries(reader).innerJoin('checklistItems as item', 'item.entryId', 'entry.id');
}

/** The items of a checklist, ordered by id. `buildItemTree` gives their display order. */
export function listItems(reader: Reader, entryId: string): Promise<ChecklistItemRow[]> {
  return selectItems(reader)
    .selectAll('item')
    .where('entry.id', '=', entryId)
    .orderBy('item.id')
    .execute();
}

/** Applies `edits` to the stored checklist, and writes only the columns that change. */
export async function editChecklist(
  writer: Writer,
  { entryId, edits }: ChecklistEdit,
): Promise<void> {
  // Text that was typed just before the app locked must still be saved.
  const reader = { ...writer, viewer: UNRESTRICTED_VIEWER };
  const entry = await getEntry(reader, entryId);
  if (entry?.contentKind !== 'checklist') throw new UserError('This checklist no longer exists.');

  const storedItems = await listItems(reader, entryId);
  const initialChangeCount = writer.changes.length;
  await writeDifferences(writer, storedItems, edits.reduce(applyItemEdit, storedItems));
  if (writer.changes.length > initialChangeCount) {
    await writer.updateRows('entries', [entryId], { updatedAt: writer.now });
  }
}

/** Adds an item for each line of `text` to the end of a checklist, and returns how many. */
export async function appendItems(
  writer: Writer,
  { entryId, text }: { entryId: string; text: string },
): Promise<number> {
  const rows = createItemRowsFromText(writer, entryId, text);
  await editChecklist(writer, { entryId, edits: [{ type: 'insert', rows, position: 'end' }] });
  return rows.length;
}

export function setItemCompleted(
  writer: Writer,
  { item, isCompleted }: { item: Pick<ChecklistItemRow, 'id' | 'entryId'>; isCompleted: boolean },
): Promise<void> {
  const completedAt = isCompleted ? writer.now : null;
  return editChecklist(writer, {
    entryId: item.entryId,
    edits: [{ type: 'setCompletion', itemIds: [item.id], completedAt }],
  });
}

async function writeDifferences(
  writer: Writer,
  storedItems: readonly ChecklistItemRow[],
  editedItems: readonly ChecklistItemRow[],
): Promise<void> {
  const storedById = indexById(storedItems);
  const editedById = indexById(editedItems);
  const removedItems = storedItems.filter((item) => !editedById.has(item.id));
  const addedItems = editedItems.filter((item) => !storedById.has(item.id));
  await writer.deleteRows('checklistItems', getIds(removedItems));
  await writer.insertRows('checklistItems', addedItems);

  const updates = editedItems.flatMap((item) => {
    const storedItem = storedById.get(item.id);
    if (!storedItem || storedItem === item) return [];
    return { id: item.id, values: pickChangedValues(storedItem, item) };
  });
  // Completing a branch sets the same values on many rows, which takes one statement.
  for (const group of groupByKey(updates, ({ values }) => JSON.stringify(values)).values()) {
    await writer.updateRows('checklistItems', getIds(group), group[0]?.values ?? {});
  }
}
