import { getIds, indexById } from '@/core/collections/arrays';
import { pickChangedValues } from '@/core/database/rowChange';
import type { EntryRow } from '@/core/database/schema/entries';
import { UNRESTRICTED_VIEWER, type Writer } from '@/core/database/transaction';
import { mergeTexts } from '@/core/text/mergeTexts';

import {
  getDocument,
  insertDocuments,
  PART_TABLE_NAMES,
  type EntryDocument,
  type PartRow,
  type PartTableName,
} from './entryDocument';
import { validateEntry } from './validateEntry';

/** An edited `document`, and the `base` revision that the editing began from. */
export type EntryEdit = { base: EntryDocument; document: EntryDocument };

const TITLE_CONFLICT_SEPARATOR = ' / ';

/**
 * Writes only what differs from `edit.base`, so concurrent changes to the entry are kept. Inserts
 * the entry if it is new or was deleted meanwhile.
 */
export async function saveEdit(writer: Writer, edit: EntryEdit): Promise<void> {
  const { entry } = edit.document;
  const stored = await getDocument({ ...writer, viewer: UNRESTRICTED_VIEWER }, entry.id);
  if (!stored) return insertDocuments(writer, [edit.document]);

  validateEntry(entry);
  const initialChangeCount = writer.changes.length;
  await writer.updateRows('entries', [entry.id], mergeEntryValues(edit, stored.entry));
  for (const tableName of PART_TABLE_NAMES) await savePartRows(writer, tableName, edit, stored);
  if (writer.changes.length > initialChangeCount) {
    await writer.updateRows('entries', [entry.id], { updatedAt: writer.now });
  }
}

function mergeEntryValues({ base, document }: EntryEdit, stored: EntryRow): Partial<EntryRow> {
  const values: Partial<EntryRow> = pickChangedValues(base.entry, document.entry);
  if (values.body !== undefined && stored.body !== base.entry.body) {
    values.body = mergeTexts(values.body, stored.body);
  }
  if (values.title !== undefined && stored.title !== base.entry.title) {
    values.title = mergeTexts(values.title, stored.title, TITLE_CONFLICT_SEPARATOR);
  }
  return values;
}

async function savePartRows(
  writer: Writer,
  tableName: PartTableName,
  { base, document }: EntryEdit,
  stored: EntryDocument,
): Promise<void> {
  const baseRows = indexById<PartRow>(base[tableName]);
  const editedRows = indexById<PartRow>(document[tableName]);
  const storedIds = new Set(getIds(stored[tableName]));

  const removedIds = [...baseRows.keys()].filter((id) => !editedRows.has(id));
  await writer.deleteRows(tableName, removedIds);

  const addedRows: PartRow[] = [];
  for (const row of editedRows.values()) {
    const baseRow = baseRows.get(row.id);
    const values = baseRow ? pickChangedValues(baseRow, row) : row;
    if (Object.keys(values).length === 0) continue;
    if (storedIds.has(row.id)) await writer.updateRows(tableName, [row.id], values);
    else addedRows.push(row);
  }
  await writer.insertRows(tableName, addedRows);
}
