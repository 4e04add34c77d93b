import { sql } from 'kysely';

import { getIds } from '@/core/collections/arrays';
import type { Database } from '@/core/database/database';
import type { Reader, Writer } from '@/core/database/transaction';
import { deleteEntries } from '@/core/entries/deleteEntries';
import { selectEntriesIncludingPrivate } from '@/core/entries/entryAccess';

import { replaceSchema } from './saveTable';
import { getTable } from './tables';

const ROWS_PER_TRANSACTION = 250;

function selectAllRows(reader: Reader, tableId: string) {
  return selectEntriesIncludingPrivate(reader).where('entry.tableId', '=', tableId);
}

/** The number of rows that `deleteTable` would delete, hidden ones included. */
export async function countRowsToDelete(reader: Reader, tableId: string): Promise<number> {
  const query = selectAllRows(reader, tableId).select(sql<number>`count(*)`.as('rowCount'));
  return (await query.executeTakeFirstOrThrow()).rowCount;
}

/** Deletes a table with its rows and widgets. The schema goes last, so no row is ever orphaned. */
export async function deleteTable(database: Database, tableId: string): Promise<void> {
  let isDeleted = false;
  while (!isDeleted) isDeleted = await database.write((writer) => deleteSlice(writer, tableId));
}

/** Returns true once the table itself is deleted. */
async function deleteSlice(writer: Writer, tableId: string): Promise<boolean> {
  const rows = await selectAllRows(writer, tableId)
    .select('entry.id')
    .limit(ROWS_PER_TRANSACTION)
    .execute();
  await deleteEntries(writer, getIds(rows));
  if (rows.length === ROWS_PER_TRANSACTION) return false;

  const widgets = await writer.db
    .selectFrom('dashboardWidgets')
    .select('id')
    .where('tableId', '=', tableId)
    .execute();
  await writer.deleteRows('dashboardWidgets', getIds(widgets));
  await replaceSchema(writer, await getTable(writer, tableId), null);
  return true;
}
