import { useRead } from '@/app/data/useRead';
import { useWrite } from '@/app/data/useWrite';
import { dismissReminder, getBackupState, getReminderTime } from '@/core/backup/backupState';
import type { BackupStateRow } from '@/core/database/schema/backup';
import { listDrafts } from '@/core/drafts/drafts';
import type { Formatter } from '@/core/time/formatter';
import { useCurrentMinute } from '@/stores/locale';

export function useBackupState() {
  return useRead(['backupState'], getBackupState);
}

export function useDraftCount() {
  return useRead(['draftCount'], async (reader) => (await listDrafts(reader)).length);
}

export function formatLastBackup({ lastBackupAt }: BackupStateRow, { formatInstant }: Formatter) {
  return lastBackupAt === null ? 'No backup yet' : `Last backup ${formatInstant(lastBackupAt)}`;
}

export function useIsReminderDue(): boolean {
  const { data: reminderTime = null } = useRead(['backupReminderTime'], getReminderTime);
  const currentMinute = useCurrentMinute();
  return reminderTime !== null && reminderTime <= currentMinute;
}

export function useDismissReminder() {
  return useWrite(dismissReminder);
}
