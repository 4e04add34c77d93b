import { chunkArray } from '@/core/collections/arrays';
import type { Database } from '@/core/database/database';
import { UNRESTRICTED_VIEWER } from '@/core/database/transaction';
import { insertDocuments } from '@/core/entries/entryDocument';
import { UserError } from '@/core/errors/userError';
import { toDay, toLocalTime } from '@/core/time/days';

import { createRowDocument } from '../rowDocument';
import { scanRows } from '../rowPages';
import { saveTable } from '../saveTable';
import { getTable, type Table } from '../tables';
import type { ImportRow } from './parseRecord';

export type ImportResult = { addedCount: number; duplicateCount: number };

const CELLS_PER_TRANSACTION = 1_000;
const TABLE_CHANGED_MESSAGE = 'The table was changed meanwhile. Open the file again.';

/**
 * Saves `table` and adds `rows` in short transactions. Rows that the table already has are skipped,
 * so an interrupted import can be repeated.
 */
export async function runImport(
  database: Database,
  { table, rows }: { table: Table; rows: readonly ImportRow[] },
  onProgress: (fraction: number) => void = () => undefined,
): Promise<ImportResult> {
  const now = await database.write(async (writer) => {
    const { status } = await saveTable(writer, { table });
    if (status !== 'saved') throw new UserError(TABLE_CHANGED_MESSAGE);
    return writer.now;
  });

  const newRows = await removeStoredRows(
    database,
    table,
    rows.map((row) => applyDefaultTime(row, now)),
  );
  const rowsPerTransaction = Math.ceil(CELLS_PER_TRANSACTION / (table.fields.length + 1));
  const slices = chunkArray(newRows, rowsPerTransaction);
  for (const [index, slice] of slices.entries()) {
    await database.write(async (writer) => {
      if (!(await getTable(writer, table.id))) throw new UserError(TABLE_CHANGED_MESSAGE);
      const documents = slice.map(({ entry, values }) =>
        createRowDocument(writer.generateId(), writer.now, { ...entry, tableId: table.id }, values),
      );
      await insertDocuments(writer, documents);
    });
    onProgress((index + 1) / slices.length);
  }
  return { addedCount: newRows.length, duplicateCount: rows.length - newRows.length };
}

function applyDefaultTime({ entry, values }: ImportRow, now: number): ImportRow {
  const defaults = entry.day ? { time: '00:00' } : { day: toDay(now), time: toLocalTime(now) };
  return { entry: { ...defaults, ...entry }, values };
}

/** Each stored row cancels one equal row, so rows that the file itself repeats are kept. */
async function removeStoredRows(
  database: Database,
  table: Table,
  rows: ImportRow[],
): Promise<ImportRow[]> {
  const getRowKey = ({ entry: { day, time, title = '', body = '' }, values }: ImportRow) =>
    JSON.stringify([
      day,
      time,
      title.trim(),
      body.trim(),
      table.fields.map(({ id }) => values[id]),
    ]);

  const storedCounts = new Map<string, number>();
  const filter = { tableId: table.id, isCountedOnly: true };
  // Hidden rows are compared too, or an old export would bring back visible copies of them.
  await scanRows(database, { filter, viewer: UNRESTRICTED_VIEWER }, (storedRows) => {
    for (const key of storedRows.map(getRowKey))
      storedCounts.set(key, (storedCounts.get(key) ?? 0) + 1);
  });

  return rows.filter((row) => {
    const key = getRowKey(row);
    const storedCount = storedCounts.get(key) ?? 0;
    if (storedCount > 0) storedCounts.set(key, storedCount - 1);
    return storedCount === 0;
  });
}
