import { sql, type Kysely } from 'kysely';

import { chunkArray, getIds, groupByKey } from '@/core/collections/arrays';

import type { HybridClock } from './hybridClock';
import { pickChangedValues, type ColumnValues, type JournalRow, type RowChange } from './rowChange';
import { stampDelete, stampInsert, stampUpdate } from './rowVersions';
import type { JournalTableName, JournalTables, Schema } from './schema/tables';
import { toValueList } from './valueList';

/** The only way to change journal rows. Each call versions the rows and logs a `RowChange`. */
export type RowWriter = {
  insertRows: <Name extends JournalTableName>(
    tableName: Name,
    rows: readonly JournalTables[Name][],
  ) => Promise<void>;
  /** Sets `values` on each row. Unchanged columns and missing rows are skipped. */
  updateRows: <Name extends JournalTableName>(
    tableName: Name,
    rowIds: readonly string[],
    values: Partial<JournalTables[Name]>,
  ) => Promise<void>;
  /** Records the present values of `columns` as new edits, so that they win a later merge. */
  restampRows: (
    tableName: JournalTableName,
    rowIds: readonly string[],
    columns: string[],
  ) => Promise<void>;
  deleteRows: (tableName: JournalTableName, rowIds: readonly string[]) => Promise<void>;
};

// Keeps a statement well under SQLite's limit of 32,766 parameters.
export const ROWS_PER_INSERT = 1_000;

/** Creates a `RowWriter` that stamps rows with `getClock()` and appends to `changes`. */
export function createRowWriter(
  db: Kysely<Schema>,
  getClock: () => Promise<HybridClock>,
  changes: RowChange[],
): RowWriter {
  async function selectRows(tableName: JournalTableName, rowIds: readonly string[]) {
    if (rowIds.length === 0) return [];
    const { rows } = await sql<JournalRow>`
      select * from ${sql.table(tableName)} where id in ${toValueList(rowIds)}`.execute(db);
    return rows;
  }

  async function insertRows(tableName: JournalTableName, rows: readonly JournalRow[]) {
    if (rows.length === 0) return;
    for (const chunk of chunkArray(rows, ROWS_PER_INSERT)) {
      await db.insertInto(tableName).values(chunk).execute();
    }
    await stampInsert(db, { tableName, rowIds: getIds(rows), clock: await getClock() });
    for (const row of rows) changes.push({ type: 'insert', tableName, row });
  }

  async function updateRows(
    tableName: JournalTableName,
    rowIds: readonly string[],
    values: Partial<ColumnValues>,
  ) {
    const updates = (await selectRows(tableName, rowIds))
      .map((row) => ({ row, values: pickChangedValues<ColumnValues>(row, values) }))
      .filter((update) => Object.keys(update.values).length > 0);

    const updatesByColumns = groupByKey(updates, (update) => Object.keys(update.values).join());
    for (const [columns, group] of updatesByColumns) {
      const changedIds = group.map(({ row }) => row.id);
      await db
        .updateTable(tableName)
        .set(values)
        .where('id', 'in', toValueList(changedIds))
        .execute();
      await restampRows(tableName, changedIds, columns.split(','));
    }
    for (const update of updates) changes.push({ type: 'update', tableName, ...update });
  }

  async function restampRows(
    tableName: JournalTableName,
    rowIds: readonly string[],
    columns: string[],
  ) {
    await stampUpdate(db, { tableName, rowIds, clock: await getClock() }, columns);
  }

  async function deleteRows(tableName: JournalTableName, rowIds: readonly string[]) {
    const rows = await selectRows(tableName, rowIds);
    if (rows.length === 0) return;
    await db.deleteFrom(tableName).where('id', 'in', toValueList(rowIds)).execute();
    await stampDelete(db, { tableName, clock: await getClock() }, rows);
    for (const row of rows) changes.push({ type: 'delete', tableName, row });
  }

  return { insertRows, updateRows, restampRows, deleteRows };
}
