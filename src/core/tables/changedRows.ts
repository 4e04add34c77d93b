import { getIds } from '@/core/collections/arrays';
import type { JournalRow } from '@/core/database/rowChange';
import type { JournalTableName } from '@/core/database/schema/tables';
import type { Writer } from '@/core/database/transaction';
import { toValueList } from '@/core/database/valueList';
import { selectEntriesIncludingPrivate } from '@/core/entries/entryAccess';

const TEXT_COLUMNS = ['value', 'type', 'label', 'unit', 'name'];

/** The rows of `tableName` that were inserted, deleted, or updated in one of `columns`. */
function listWrittenRows(
  { changes }: Writer,
  tableName: JournalTableName,
  columns: readonly string[],
): JournalRow[] {
  return changes
    .filter((change) => change.tableName === tableName)
    .filter((change) => change.type !== 'update' || columns.some((name) => name in change.values))
    .map((change) => change.row);
}

/** The entries with a cell that changed in `columns`, or whose field or choice did. */
export async function listEntryIdsOfChangedCells(
  writer: Writer,
  columns: readonly string[],
): Promise<string[]> {
  const cells = listWrittenRows(writer, 'cells', columns);
  const fieldIds = getIds(listWrittenRows(writer, 'tableFields', columns));
  const choices = listWrittenRows(writer, 'fieldChoices', columns);
  const affectedFieldIds = [...fieldIds, ...choices.map((choice) => String(choice.fieldId))];
  const affectedCells =
    affectedFieldIds.length === 0
      ? []
      : await writer.db
          .selectFrom('cells')
          .select('entryId')
          .where('fieldId', 'in', toValueList(affectedFieldIds))
          .where((builder) =>
            builder.or([
              builder('fieldId', 'in', toValueList(fieldIds)),
              builder('value', 'in', toValueList(getIds(choices))),
            ]),
          )
          .execute();
  return [...new Set([...cells, ...affectedCells].map((cell) => String(cell.entryId)))];
}

/** The entries whose `formatRowText` this transaction has changed, renames included. */
export async function listChangedRowIds(writer: Writer): Promise<string[]> {
  const entryIds = await listEntryIdsOfChangedCells(writer, TEXT_COLUMNS);
  const tableIds = getIds(listWrittenRows(writer, 'customTables', TEXT_COLUMNS));
  if (tableIds.length === 0) return entryIds;

  const rows = await selectEntriesIncludingPrivate(writer)
    .select('entry.id')
    .where('entry.tableId', 'in', toValueList(tableIds))
    .execute();
  return [...new Set([...entryIds, ...getIds(rows)])];
}
