import { sql } from 'kysely';

import type { BackupStateRow } from '@/core/database/schema/backup';
import type { Reader, Writer } from '@/core/database/transaction';
import { getLastSyncedAt } from '@/core/sync/syncState';
import { DAY_MS } from '@/core/time/clock';

export const REMINDER_DELAY_MS = 30 * DAY_MS;

export function getBackupState({ db }: Reader): Promise<BackupStateRow> {
  return db.selectFrom('backupState').selectAll().executeTakeFirstOrThrow();
}

/** A commit hook. Merged rows do not count, since they came from a backup or another device. */
export async function recordEditTime({ db, now, changes }: Writer): Promise<void> {
  if (changes.every((change) => change.isMerged)) return;
  await db
    .updateTable('backupState')
    .set({ lastEditAt: now, firstPendingEditAt: sql`coalesce(firstPendingEditAt, ${now})` })
    .execute();
}

/** Records a saved backup of the journal as it was at `snapshotAt`. */
export async function recordBackup({ db }: Writer, snapshotAt: number): Promise<void> {
  const firstPendingEditAt = sql<number>`iif(lastEditAt > ${snapshotAt}, ${snapshotAt}, null)`;
  await db
    .updateTable('backupState')
    .set({ lastBackupAt: snapshotAt, firstPendingEditAt })
    .execute();
}

/** When to remind the user to back up. `null` if a backup or the sync directory has every edit. */
export async function getReminderTime(reader: Reader): Promise<number | null> {
  const { firstPendingEditAt, lastEditAt, reminderDismissedAt } = await getBackupState(reader);
  const lastSyncedAt = (await getLastSyncedAt(reader)) ?? 0;
  if (firstPendingEditAt === null || lastEditAt <= lastSyncedAt) return null;
  return Math.max(firstPendingEditAt, lastSyncedAt, reminderDismissedAt) + REMINDER_DELAY_MS;
}

export async function dismissReminder({ db, now }: Writer): Promise<void> {
  await db.updateTable('backupState').set({ reminderDismissedAt: now }).execute();
}
