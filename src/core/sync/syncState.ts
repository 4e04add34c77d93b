import type { Reader } from '@/core/database/transaction';

/** When the sync folder last held this whole journal. `null` if it never has, or sync is off. */
export async function getLastSyncedAt({ db }: Reader): Promise<number | null> {
  const state = await db.selectFrom('syncState').select('lastSyncedAt').executeTakeFirst();
  return state?.lastSyncedAt ?? null;
}
