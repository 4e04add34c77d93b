import { sql } from 'kysely';

import type { SyncStateRow } from '@/core/database/schema/sync';
import type { Reader, Writer } from '@/core/database/transaction';
import { DAY_MS } from '@/core/time/clock';

/** The number of batches of each log, by log id. */
export type BatchCounts = Record<string, number>;

const DIRECTORY_TABLE_NAMES = [
  'syncState',
  'syncCursors',
  'syncInbox',
  'syncConcealments',
  'syncDeferredGroups',
  'syncFiles',
] as const;

const SYNC_TABLE_NAMES = [
  ...DIRECTORY_TABLE_NAMES,
  'syncQueue',
  'syncHeldFiles',
  'syncConflicts',
  'syncRepairs',
] as const;

const PARTIAL_PULL_TIMEOUT_MS = DAY_MS;

/** Returns `null` while sync is off. */
export async function getSyncState({ db }: Reader): Promise<SyncStateRow | null> {
  return (await db.selectFrom('syncState').selectAll().executeTakeFirst()) ?? null;
}

/** When the sync directory last held this whole journal. `null` if it never has, or sync is off. */
export async function getLastSyncedAt(reader: Reader): Promise<number | null> {
  return (await getSyncState(reader))?.lastSyncedAt ?? null;
}

/** While this is true, the journal may hold a routine that a later batch pauses or deletes. */
export async function isPullIncomplete(reader: Reader): Promise<boolean> {
  const partialPullAt = (await getSyncState(reader))?.partialPullAt ?? null;
  return partialPullAt !== null && reader.now - partialPullAt < PARTIAL_PULL_TIMEOUT_MS;
}

/** Forgets what the directory holds, and queues the whole journal for a new log. Returns its id. */
export async function startNewLog(writer: Writer): Promise<string> {
  const logId = writer.generateId();
  for (const tableName of DIRECTORY_TABLE_NAMES) await writer.db.deleteFrom(tableName).execute();
  await writer.db.insertInto('syncState').values({ logId }).execute();
  await queueAllRows(writer);
  return logId;
}

export async function queueAllRows({ db }: Writer): Promise<void> {
  await sql`insert or ignore into syncQueue select rowId, tableName, 1 from rowVersions`.execute(
    db,
  );
}

export async function clearSyncTables({ db }: Writer): Promise<void> {
  for (const tableName of SYNC_TABLE_NAMES) await db.deleteFrom(tableName).execute();
}

export async function getCursors({ db }: Reader): Promise<BatchCounts> {
  const cursors = await db.selectFrom('syncCursors').selectAll().execute();
  return Object.fromEntries(cursors.map(({ logId, batchCount }) => [logId, batchCount]));
}

export async function saveCursor({ db }: Writer, logId: string, batchCount: number): Promise<void> {
  await db.insertInto('syncCursors').orReplace().values({ logId, batchCount }).execute();
}

export function sumBatchCounts(batchCounts: BatchCounts): number {
  return Object.values(batchCounts).reduce((sum, batchCount) => sum + batchCount, 0);
}
