import { sql, type SqlBool } from 'kysely';

import { getIds, groupByKey, indexById } from '@/core/collections/arrays';
import type { CellRow, CellValue } from '@/core/database/schema/customTables';
import type { Reader } from '@/core/database/transaction';
import { toValueList } from '@/core/database/valueList';
import type { Entry } from '@/core/entries/entry';
import { selectOpenEntries } from '@/core/entries/entryAccess';

import { listTables, type Field, type Table } from './tables';

/** A row's values by field id. A blank is absent. */
export type RowValues = Record<string, CellValue>;

export type RowSummary = { table: Table; values: RowValues };

/**
 * A condition on `cells` joined with `tableFields`. Sync can leave a value that no longer fits its
 * field, and every read treats that value as a blank.
 */
export const IS_CELL_VALID = sql<SqlBool>`(case tableFields.type
  when 'number' then typeof(cells.value) != 'text'
  when 'boolean' then cells.value in ('yes', 'no')
  when 'date' then cells.value is date(cells.value)
  when 'choice' then exists (select 1 from fieldChoices where fieldChoices.id = cells.value)
  else true end)`;

export function toRowValues(cells: readonly Pick<CellRow, 'fieldId' | 'value'>[]): RowValues {
  return Object.fromEntries(cells.map(({ fieldId, value }) => [fieldId, value]));
}

/** The fields that have a value, in the table's order. */
export function listFilledFields({
  table,
  values,
}: RowSummary): { field: Field; value: CellValue }[] {
  return table.fields.flatMap((field) => {
    const value = values[field.id];
    return value === undefined ? [] : [{ field, value }];
  });
}

/** The values of those of `entryIds` that are open and have any. */
export async function getValuesByEntry(
  reader: Reader,
  entryIds: readonly string[],
): Promise<Map<string, RowValues>> {
  const cells = await selectOpenEntries(reader)
    .innerJoin('cells', 'cells.entryId', 'entry.id')
    .innerJoin('tableFields', 'tableFields.id', 'cells.fieldId')
    .select(['cells.entryId', 'cells.fieldId', 'cells.value'])
    .where('entry.id', 'in', toValueList(entryIds))
    .where(IS_CELL_VALID)
    .execute();
  const cellGroups = [...groupByKey(cells, (cell) => cell.entryId)];
  return new Map(cellGroups.map(([entryId, group]) => [entryId, toRowValues(group)]));
}

/** The table and values of each open row among `entries`, by entry id. */
export async function getRowSummaries(
  reader: Reader,
  entries: readonly Pick<Entry, 'id' | 'tableId' | 'access'>[],
): Promise<Map<string, RowSummary>> {
  const summaries = new Map<string, RowSummary>();
  const rows = entries.filter(({ tableId, access }) => tableId !== null && access === 'open');
  if (rows.length === 0) return summaries;

  const tables = indexById(await listTables(reader));
  const valuesByEntry = await getValuesByEntry(reader, getIds(rows));
  for (const { id, tableId } of rows) {
    const table = tables.get(tableId ?? '');
    if (table) summaries.set(id, { table, values: valuesByEntry.get(id) ?? {} });
  }
  return summaries;
}
