import type { LockSettingsRow } from '@/core/database/schema/lock';
import type { Reader, Writer } from '@/core/database/transaction';

export type LockSettings = LockSettingsRow;

export function getLockSettings({ db }: Reader): Promise<LockSettings> {
  return db.selectFrom('lockSettings').selectAll().executeTakeFirstOrThrow();
}

export async function updateLockSettings(
  { db }: Writer,
  values: Partial<LockSettings>,
): Promise<void> {
  await db.updateTable('lockSettings').set(values).execute();
}

export function hasUnlockMethod({ credentialId, passcodeHash }: LockSettings): boolean {
  return credentialId !== null || passcodeHash !== null;
}
