import { getIds } from '@/core/collections/arrays';

import type { ColumnValues, JournalRow, RowChange } from './rowChange';
import type { JournalTableName, JournalTables } from './schema/tables';
import type { Writer } from './transaction';

/** Consecutive changes that one write can revert. */
type Batch = Pick<RowChange, 'type' | 'tableName'> & {
  previousValues: ColumnValues;
  rows: JournalRow[];
};

/** Undoes `changes` with new writes. Columns that they did not touch keep their current values. */
export async function revertChanges(writer: Writer, changes: readonly RowChange[]): Promise<void> {
  for (const { type, tableName, previousValues, rows } of groupIntoBatches(
    [...changes].reverse(),
  )) {
    if (type === 'insert') await writer.deleteRows(tableName, getIds(rows));
    if (type === 'update') await writer.updateRows(tableName, getIds(rows), previousValues);
    if (type === 'delete')
      await writer.insertRows(tableName, rows as JournalTables[JournalTableName][]);
  }
}

function groupIntoBatches(changes: readonly RowChange[]): Batch[] {
  const batches: Batch[] = [];
  let lastBatchKey: string | undefined;
  for (const change of changes) {
    const { type, tableName, row } = change;
    const previousValues = getPreviousValues(change);
    const batchKey = JSON.stringify([type, tableName, previousValues]);
    if (batchKey === lastBatchKey) batches.at(-1)?.rows.push(row);
    else batches.push({ type, tableName, previousValues, rows: [row] });
    lastBatchKey = batchKey;
  }
  return batches;
}

function getPreviousValues(change: RowChange): ColumnValues {
  if (change.type !== 'update') return {};
  return Object.fromEntries(
    Object.entries(change.row).filter(([column]) => column in change.values),
  );
}
