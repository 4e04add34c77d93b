import { sql, type SqlBool } from 'kysely';

import type { CellValue } from '@/core/database/schema/customTables';
import type { Reader } from '@/core/database/transaction';
import { selectEntries, type EntryQuery } from '@/core/entries/entryAccess';
import type { Day } from '@/core/time/days';

import { IS_CELL_VALID } from './rowValues';

/** The field has a value, and it meets each of the tests that is given. */
export type FieldCondition = {
  fieldId: string;
  equals?: string;
  contains?: string;
  min?: CellValue;
  max?: CellValue;
};

export type RowFilter = {
  tableId: string;
  firstDay?: Day;
  lastDay?: Day;
  conditions?: FieldCondition[];
  /** Leaves out the rows that are in no figure: pending ones, and blurred ones until revealed. */
  isCountedOnly?: boolean;
};

/** The rows behind a figure. It holds no user text, so it can be part of an address. */
export type RowScope = Pick<RowFilter, 'tableId' | 'firstDay' | 'lastDay'> & {
  /** Only the rows that have a value in this field. */
  fieldId?: string;
  /** Only the rows whose choice or boolean `fieldId` has this value. */
  category?: string;
};

export function toRowFilter({
  tableId,
  firstDay,
  lastDay,
  fieldId,
  category,
}: RowScope): RowFilter {
  const conditions = fieldId ? [{ fieldId, equals: category }] : [];
  return { tableId, firstDay, lastDay, conditions, isCountedOnly: true };
}

/** The value of `fieldId` in `entry`. It is null for a blank, and for an entry that is not open. */
export function selectCellValue(fieldId: string) {
  return sql<CellValue | null>`(
    select cells.value from cells join tableFields on tableFields.id = cells.fieldId
    where cells.entryId = entry.id and cells.fieldId = ${fieldId}
      and entry.access = 'open' and ${IS_CELL_VALID})`;
}

export function selectRows(reader: Reader, filter: RowFilter): EntryQuery {
  const { tableId, firstDay, lastDay, conditions = [], isCountedOnly } = filter;
  let query = selectEntries(reader).where('entry.tableId', '=', tableId);
  if (firstDay) query = query.where('entry.day', '>=', firstDay);
  if (lastDay) query = query.where('entry.day', '<=', lastDay);
  if (isCountedOnly) {
    query = query.where('entry.isPending', '=', 0).where('entry.access', '=', 'open');
  }
  for (const condition of conditions) query = query.where(buildCondition(condition));
  return query;
}

function buildCondition({ fieldId, equals, contains, min, max }: FieldCondition) {
  const value = selectCellValue(fieldId);
  const tests = [
    equals !== undefined && sql`${value} = ${equals}`,
    contains !== undefined && sql`${value} glob ${toContainsPattern(contains)}`,
    min !== undefined && sql`${value} >= ${min}`,
    max !== undefined && sql`${value} <= ${max}`,
  ].filter((test) => test !== false);
  return sql<SqlBool>`(${tests.length > 0 ? sql.join(tests, sql` and `) : sql`${value} is not null`})`;
}

/** A GLOB pattern that ignores letter case in every script. LIKE does so only for ASCII. */
function toContainsPattern(text: string): string {
  const characterClasses = text.replace(
    /[\p{L}*?[]/gu,
    (character) => `[${character.toLowerCase()}${character.toUpperCase()}]`,
  );
  return `*${characterClasses}*`;
}
