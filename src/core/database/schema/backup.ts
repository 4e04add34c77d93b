/** The single row of backup state. It belongs to the device. */
export type BackupStateRow = {
  /** The moment that the latest backup holds. */
  lastBackupAt: number | null;
  /** The first edit on this device that the latest backup lacks. */
  firstPendingEditAt: number | null;
  lastEditAt: number;
  reminderDismissedAt: number;
};

export type BackupStateTables = { backupState: BackupStateRow };

export const BACKUP_SCHEMA = [
  `create table backupState (
    lastBackupAt integer,
    firstPendingEditAt integer,
    lastEditAt integer not null default 0,
    reminderDismissedAt integer not null default 0
  ) strict`,
  `insert into backupState default values`,
];
