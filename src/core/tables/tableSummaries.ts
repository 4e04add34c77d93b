import { sql } from 'kysely';

import type { Reader } from '@/core/database/transaction';
import type { Day } from '@/core/time/days';

import { selectTotals } from './rowTotals';
import { listTables, type Table } from './tables';

/** `rowCount` and `lastDay` cover the counted rows. */
export type TableSummary = { table: Table; rowCount: number; lastDay: Day | null };

export async function listTableSummaries(reader: Reader): Promise<TableSummary[]> {
  const summaries: TableSummary[] = [];
  for (const table of await listTables(reader)) {
    const totals = await selectTotals(reader, { tableId: table.id })
      .select([
        sql<number>`total(rowCount)`.as('rowCount'),
        sql<Day | null>`max(day)`.as('lastDay'),
      ])
      .executeTakeFirstOrThrow();
    summaries.push({ table, ...totals });
  }
  return summaries;
}
