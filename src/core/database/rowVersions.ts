import { sql, type Kysely } from 'kysely';

import { LOWEST_CLOCK, type HybridClock } from './hybridClock';
import type { JournalRow } from './rowChange';
import { getOwnerId } from './rowOwners';
import type { JournalTableName, Schema } from './schema/tables';
import { toValueList } from './valueList';

type VersionStamp = { tableName: JournalTableName; rowIds: readonly string[]; clock: HybridClock };

/** Also replaces the tombstone of a row that is inserted again, as Undo does. */
export async function stampInsert(db: Kysely<Schema>, { tableName, rowIds, clock }: VersionStamp) {
  // SQLite needs the `where` to parse an upsert that follows a `select`.
  await sql`
    insert into rowVersions (rowId, tableName, insertClock, columnClocks)
    select value, ${tableName}, ${clock}, '{}' from ${toValueList(rowIds)} where true
    on conflict do update set
      insertClock = excluded.insertClock, columnClocks = '{}', deleteClock = null, ownerId = null
  `.execute(db);
}

export async function stampUpdate(db: Kysely<Schema>, stamp: VersionStamp, columns: string[]) {
  const patch = JSON.stringify(Object.fromEntries(columns.map((column) => [column, stamp.clock])));
  await db
    .updateTable('rowVersions')
    .set({ columnClocks: sql`json_patch(columnClocks, ${patch})` })
    .where('rowId', 'in', toValueList(stamp.rowIds))
    .where('tableName', '=', stamp.tableName)
    .execute();
}

export async function stampDelete(
  db: Kysely<Schema>,
  { tableName, clock }: Omit<VersionStamp, 'rowIds'>,
  rows: readonly JournalRow[],
) {
  const ownerIds = Object.fromEntries(rows.map((row) => [row.id, getOwnerId(tableName, row)]));
  await sql`
    insert into rowVersions (rowId, tableName, insertClock, columnClocks, deleteClock, ownerId)
    select key, ${tableName}, ${LOWEST_CLOCK}, '{}', ${clock}, value
    from json_each(${JSON.stringify(ownerIds)}) where true
    on conflict do update set deleteClock = excluded.deleteClock, ownerId = excluded.ownerId
  `.execute(db);
}
