import type { RowChange } from './rowChange';
import type { JournalTableName, JournalTables } from './schema/tables';
import type { Writer } from './transaction';

/** Undoes `changes` with new writes. Columns that they did not touch keep their current values. */
export async function revertChanges(writer: Writer, changes: readonly RowChange[]): Promise<void> {
  for (const change of [...changes].reverse()) {
    const { tableName, row } = change;
    switch (change.type) {
      case 'insert':
        await writer.deleteRows(tableName, [row.id]);
        break;
      case 'delete':
        await writer.insertRows(tableName, [row as JournalTables[JournalTableName]]);
        break;
      case 'update': {
        const previousEntries = Object.entries(row).filter(([column]) => column in change.values);
        await writer.updateRows(tableName, [row.id], Object.fromEntries(previousEntries));
        break;
      }
    }
  }
}
