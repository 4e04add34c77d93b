/** The one row exists only while sync is on. */
export type SyncStateRow = {
  /** Names the log that this device appends its batches to. */
  logId: string;
  /** When the folder last held everything on this device, files included. */
  lastSyncedAt: number | null;
};

/** Belongs to this device, and is emptied when sync is turned off. */
export type SyncTables = { syncState: SyncStateRow };

export const SYNC_SCHEMA = [
  `create table syncState (logId text not null, lastSyncedAt integer) strict`,
];
