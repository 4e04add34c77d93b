import { sql } from 'kysely';

import { getIds, indexById } from '@/core/collections/arrays';
import type { Database } from '@/core/database/database';
import type { CellValue } from '@/core/database/schema/customTables';
import type { Reader, Viewer } from '@/core/database/transaction';
import { toValueList } from '@/core/database/valueList';
import type { Entry } from '@/core/entries/entry';
import { selectEntries } from '@/core/entries/entryAccess';

import { selectCellValue, selectRows, type RowFilter } from './rowFilter';
import { getValuesByEntry, type RowValues } from './rowValues';
import type { Field } from './tables';

/** `values` is empty for a blurred row. */
export type TableRow = { entry: Entry; values: RowValues };

/** Without `field`, rows are sorted by their day and time. Blanks come last in both directions. */
export type RowSort = { field?: Pick<Field, 'id' | 'type'>; direction: 'asc' | 'desc' };

export type RowRequest = { filter: RowFilter; sort: RowSort; limit: number };

type RowCursor = CellValue[];

export type RowPage = { rows: TableRow[]; nextCursor: RowCursor | null };

export const NEWEST_FIRST: RowSort = { direction: 'desc' };

// SQLite orders every number before every text.
const BLANK_SORT_VALUES = { asc: '\u{10FFFF}', desc: -Number.MAX_VALUE };

const SCAN_PAGE_SIZE = 1_000;

/** Leaves room for the rows that a filter removes, and for ties on earlier pages. */
const LEADING_PAGE_COUNT = 20;

export async function getRowPage(
  reader: Reader,
  { filter, sort, limit }: RowRequest,
  cursor: RowCursor | null,
): Promise<RowPage> {
  const sortValue = buildSortValue(sort);
  const indexColumns = ['entry.day', 'entry.time', 'entry.id'].map((column) => sql.ref(column));
  const keys = sort.field ? [sql.ref('sortValue'), ...indexColumns] : indexColumns;
  const [operator, order] = sort.direction === 'asc' ? [sql`>`, sql`asc`] : [sql`<`, sql`desc`];

  // Sorting by a field visits every row, so it reads only columns that the index has.
  let query = selectRows(reader, filter)
    .select(['entry.id', 'entry.day', 'entry.time'])
    .select(sortValue.as('sortValue'));
  if (cursor)
    query = query.where(sql<boolean>`(${sql.join(keys)}) ${operator} (${sql.join(cursor)})`);
  query = query.orderBy(sql.join(keys.map((key) => sql`${key} ${order}`))).limit(limit);

  // The rows with the next values usually fill the page, which saves visiting all the others.
  const leadingIds = selectLeadingEntryIds(reader, { sort, limit }, cursor);
  const leadingResults = leadingIds
    ? await query.where('entry.id', 'in', leadingIds).execute()
    : [];
  const lastValue = leadingResults[limit - 1]?.sortValue ?? BLANK_SORT_VALUES[sort.direction];
  const results =
    lastValue === BLANK_SORT_VALUES[sort.direction] ? await query.execute() : leadingResults;

  const entryIds = getIds(results);
  const entriesById = indexById(
    await selectEntries(reader)
      .selectAll('entry')
      .where('entry.id', 'in', toValueList(entryIds))
      .execute(),
  );
  const valuesByEntry = await getValuesByEntry(reader, entryIds);
  const last = results[limit - 1];
  return {
    rows: entryIds
      .flatMap((entryId) => entriesById.get(entryId) ?? [])
      .map((entry) => ({ entry, values: valuesByEntry.get(entry.id) ?? {} })),
    nextCursor: last ? [last.sortValue, last.day, last.time, last.id].slice(-keys.length) : null,
  };
}

/** The entries with the next values after `cursor`, ties included. `null` if no index has that order. */
function selectLeadingEntryIds(
  { db }: Reader,
  { sort: { field, direction }, limit }: Omit<RowRequest, 'filter'>,
  cursor: RowCursor | null,
) {
  if (field?.type !== 'number' && field?.type !== 'date') return null;
  const [fromOperator, toOperator] =
    direction === 'asc' ? (['>=', '<='] as const) : (['<=', '>='] as const);
  const fieldCells = db.selectFrom('cells').where('fieldId', '=', field.id);
  const cells =
    cursor?.[0] === undefined ? fieldCells : fieldCells.where('value', fromOperator, cursor[0]);
  const lastValue = cells
    .select('value')
    .orderBy('value', direction)
    .limit(1)
    .offset(limit * LEADING_PAGE_COUNT);
  return cells.select('entryId').where('value', toOperator, lastValue);
}

function buildSortValue({ field, direction }: RowSort) {
  if (!field) return sql<CellValue>`entry.day`;
  const value = selectCellValue(field.id);
  const blankValue = BLANK_SORT_VALUES[direction];
  if (field.type === 'text') return sql<CellValue>`coalesce(lower(${value}), ${blankValue})`;
  if (field.type !== 'choice') return sql<CellValue>`coalesce(${value}, ${blankValue})`;
  return sql<CellValue>`coalesce(
    (select choice.sortKey from fieldChoices choice where choice.id = ${value}), ${blankValue})`;
}

/** Calls `visitRows` with each page of the rows that match `filter`, oldest first. */
export async function scanRows(
  database: Database,
  { filter, viewer }: { filter: RowFilter; viewer: Viewer },
  visitRows: (rows: TableRow[]) => void | Promise<void>,
): Promise<void> {
  const request: RowRequest = { filter, sort: { direction: 'asc' }, limit: SCAN_PAGE_SIZE };
  const readPage = (cursor: RowCursor | null) =>
    database.read((reader) => getRowPage(reader, request, cursor), { viewer });

  let cursor: RowCursor | null = null;
  do {
    const page: RowPage = await readPage(cursor);
    if (page.rows.length > 0) await visitRows(page.rows);
    cursor = page.nextCursor;
  } while (cursor);
}

/** The number of counted rows that match `filter`, and their sum and average of `numberFieldId`. */
export function getFilterTotals(reader: Reader, filter: RowFilter, numberFieldId?: string) {
  const value = numberFieldId ? selectCellValue(numberFieldId) : sql`null`;
  return selectRows(reader, { ...filter, isCountedOnly: true })
    .select([
      sql<number>`count(*)`.as('rowCount'),
      sql<number>`total(${value})`.as('sum'),
      sql<number | null>`avg(${value})`.as('average'),
    ])
    .executeTakeFirstOrThrow();
}
