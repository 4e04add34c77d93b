import type { JournalTableName } from './schema/tables';
import type { SqlValue } from './sqlDriver';

export type ColumnValues = Record<string, SqlValue>;

/** A row of any journal table. */
export type JournalRow = ColumnValues & { id: string };

/** One write to a journal row. `row` is the new row of an insert, and otherwise the previous row. */
export type RowChange = {
  tableName: JournalTableName;
  row: JournalRow;
  /** Set if the write came from another device or a backup. */
  isMerged?: boolean;
} & ({ type: 'insert' } | { type: 'update'; values: ColumnValues } | { type: 'delete' });

/** Returns the defined `values` that differ from those of `row`. */
export function pickChangedValues<Row extends ColumnValues>(
  row: Row,
  values: Partial<Row>,
): Partial<Row> & ColumnValues {
  const changedEntries = Object.entries(values).filter(
    ([column, value]) => value !== undefined && value !== row[column],
  );
  return Object.fromEntries(changedEntries) as Partial<Row> & ColumnValues;
}
