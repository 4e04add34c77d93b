import { sql, type Kysely } from 'kysely';

import type { HybridClock } from './hybridClock';
import type { JournalTableName, Schema } from './schema/tables';
import { toValueList } from './valueList';

type VersionStamp = { tableName: JournalTableName; rowIds: readonly string[]; clock: HybridClock };

/** Also replaces the tombstone of a row that is inserted again, as Undo does. */
export async function stampInsert(db: Kysely<Schema>, { tableName, rowIds, clock }: VersionStamp) {
  await sql`
    insert or replace into rowVersions (rowId, tableName, insertClock, columnClocks)
    select value, ${tableName}, ${clock}, '{}' from ${toValueList(rowIds)}`.execute(db);
}

export async function stampUpdate(db: Kysely<Schema>, stamp: VersionStamp, columns: string[]) {
  const patch = JSON.stringify(Object.fromEntries(columns.map((column) => [column, stamp.clock])));
  await updateVersions(db, stamp)
    .set({ columnClocks: sql`json_patch(columnClocks, ${patch})` })
    .execute();
}

export async function stampDelete(db: Kysely<Schema>, stamp: VersionStamp) {
  await updateVersions(db, stamp).set({ deleteClock: stamp.clock }).execute();
}

function updateVersions(db: Kysely<Schema>, { tableName, rowIds }: VersionStamp) {
  return db
    .updateTable('rowVersions')
    .where('rowId', 'in', toValueList(rowIds))
    .where('tableName', '=', tableName);
}
