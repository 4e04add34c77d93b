/** The single row of backup state. It belongs to the device. */
export type BackupStateRow = {
  /** The moment that the latest backup holds. */
  lastBackupAt: number | null;
  reminderDismissedAt: number | null;
};

export type BackupStateTables = { backupState: BackupStateRow };

export const BACKUP_SCHEMA = [
  `create table backupState (lastBackupAt integer, reminderDismissedAt integer) strict`,
  `insert into backupState default values`,
  // Finds the oldest entry that is in no backup.
  `create index entriesByUpdate on entries (updatedAt)`,
];
