import { sql, type SqlBool } from 'kysely';

import { groupByKey } from '@/core/collections/arrays';
import type { RowChange } from '@/core/database/rowChange';
import { DEFAULT_VIEWER, type Reader, type Writer } from '@/core/database/transaction';
import { toValueList } from '@/core/database/valueList';
import { selectEntriesIncludingPrivate, type EntryQuery } from '@/core/entries/entryAccess';
import type { Day } from '@/core/time/days';

import { listEntryIdsOfChangedCells } from './changedRows';
import { selectRows, type RowScope } from './rowFilter';
import { IS_CELL_VALID } from './rowValues';

type TableDay = { tableId: string | null; day: Day };

const FIRST_DAY = '1000-01-01';
const LAST_DAY = '9999-12-31';

const TOTAL_COLUMNS = ['tableId', 'day', 'fieldId', 'category', 'rowCount', 'valueSum'] as const;

// Spelled as in `sensitiveRowsByTable`, so that SQLite can use that partial index.
const IS_SENSITIVE = sql<SqlBool>`entry.isBlurred | entry.isHidden = 1`;

function aggregateRows(rows: EntryQuery) {
  return rows
    .groupBy('entry.day')
    .select([
      sql<string>`entry.tableId`.as('tableId'),
      'entry.day',
      sql<string>`''`.as('fieldId'),
      sql<string>`''`.as('category'),
      sql<number>`count(*)`.as('rowCount'),
      sql<number | null>`null`.as('valueSum'),
    ]);
}

function aggregateCells(rows: EntryQuery) {
  const category = sql<string>`iif(tableFields.type in ('choice', 'boolean'), cells.value, '')`;
  // A cross join fixes the join order. SQLite would otherwise start from all cells of a field.
  return rows
    .crossJoin('cells')
    .crossJoin('tableFields')
    .whereRef('cells.entryId', '=', 'entry.id')
    .whereRef('tableFields.id', '=', 'cells.fieldId')
    .where(IS_CELL_VALID)
    .select([
      sql<string>`entry.tableId`.as('tableId'),
      'entry.day',
      'cells.fieldId',
      category.as('category'),
      sql<number>`count(*)`.as('rowCount'),
      sql<number | null>`iif(tableFields.type = 'number', total(cells.value), null)`.as('valueSum'),
    ])
    .groupBy(['entry.day', 'cells.fieldId', 'category']);
}

/**
 * The daily totals of the counted rows in `scope`, aliased `total`. Blurred and hidden rows are
 * never stored in `rowTotals`, so those that are open to the viewer are aggregated here.
 */
export function selectTotals(reader: Reader, scope: RowScope) {
  const { tableId, fieldId, category, firstDay = FIRST_DAY, lastDay = LAST_DAY } = scope;
  const filter = { tableId, firstDay, lastDay, isCountedOnly: true };
  const sensitiveRows = selectRows(reader, filter).where(IS_SENSITIVE);
  const sensitiveTotals = fieldId
    ? aggregateCells(sensitiveRows).where('cells.fieldId', '=', fieldId)
    : aggregateRows(sensitiveRows);
  const storedTotals = reader.db
    .selectFrom('rowTotals')
    .select(TOTAL_COLUMNS)
    .where('tableId', '=', tableId)
    .where('fieldId', '=', fieldId ?? '')
    .where('day', '>=', firstDay)
    .where('day', '<=', lastDay);
  const totals = reader.db.selectFrom(storedTotals.unionAll(sensitiveTotals).as('total'));
  return category ? totals.where('total.category', '=', category) : totals;
}

/** The rows that figures over `scope` leave out until they are revealed. */
export async function countBlurredRows(reader: Reader, scope: RowScope): Promise<number> {
  const { tableId, firstDay, lastDay } = scope;
  const { rowCount } = await selectRows(reader, { tableId, firstDay, lastDay })
    .select(sql<number>`count(*)`.as('rowCount'))
    .where('entry.isPending', '=', 0)
    .where('entry.access', '=', 'blurred')
    .where(IS_SENSITIVE)
    .executeTakeFirstOrThrow();
  return rowCount;
}

/** A commit hook that recomputes `rowTotals` for each day whose rows changed. */
export async function updateRowTotals(writer: Writer): Promise<void> {
  const tableDays = [
    ...writer.changes.flatMap(listEntryDays),
    ...(await listChangedCellDays(writer)),
  ];
  for (const [tableId, group] of groupByKey(tableDays, (tableDay) => tableDay.tableId)) {
    if (tableId) await recomputeDays(writer, tableId, [...new Set(group.map(({ day }) => day))]);
  }
}

/** The table and day of an entry, before and after `change`. */
function listEntryDays(change: RowChange): TableDay[] {
  if (change.tableName !== 'entries') return [];
  const { row } = change;
  return (change.type === 'update' ? [row, { ...row, ...change.values }] : [row]).flatMap(
    ({ tableId, day }) => (typeof tableId === 'string' ? [{ tableId, day: String(day) }] : []),
  );
}

async function listChangedCellDays(writer: Writer): Promise<TableDay[]> {
  const entryIds = await listEntryIdsOfChangedCells(writer, ['value', 'type']);
  if (entryIds.length === 0) return [];
  return selectEntriesIncludingPrivate(writer)
    .select(['entry.tableId', 'entry.day'])
    .where('entry.id', 'in', toValueList(entryIds))
    .execute();
}

async function recomputeDays(writer: Writer, tableId: string, days: Day[]): Promise<void> {
  const { db } = writer;
  // Without statistics, SQLite would scan all totals of the table through the primary key.
  await sql`
    delete from rowTotals indexed by rowTotalsByDay
    where tableId = ${tableId} and day in ${toValueList(days)}`.execute(db);

  const rows = selectRows(
    { ...writer, viewer: DEFAULT_VIEWER },
    { tableId, isCountedOnly: true },
  ).where('entry.day', 'in', toValueList(days));
  for (const totals of [aggregateRows(rows), aggregateCells(rows)]) {
    await db.insertInto('rowTotals').columns(TOTAL_COLUMNS).expression(totals).execute();
  }
}
