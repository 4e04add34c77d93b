import type { Generated } from 'kysely';

import type { Flag } from './columns';

/** The one row exists only while sync is on. */
export type SyncStateRow = {
  /** Names the log that this device appends its batches to. */
  logId: string;
  /** When the directory last held everything on this device, files included. */
  lastSyncedAt: number | null;
  /** When a batch was last applied by a pull that has not finished. */
  partialPullAt: number | null;
  /** The JSON of a checkpoint that is published as soon as `syncQueue` is empty. */
  pendingCheckpoint: string | null;
};

type RowKeyColumns = { rowId: string; tableName: string };

/** These belong to this device, and are emptied when sync is turned off. */
export type SyncTables = {
  syncState: SyncStateRow;
  /** The rows to push. `changeCount` reveals a change that was made during the upload. */
  syncQueue: RowKeyColumns & { changeCount: number };
  /** How many batches of each log this journal contains. */
  syncCursors: { logId: string; batchCount: number };
  /** The batches that are downloaded and not yet applied, as JSON. */
  syncInbox: { logId: string; batchNumber: number; position: number; batch: string };
  /** The entries and templates that a batch in the inbox blurs or hides. */
  syncConcealments: { logId: string; batchNumber: number; ownerId: string; level: number };
  /** The JSON of the row groups that wait for the batch that conceals them. */
  syncDeferredGroups: { id: Generated<number>; ownerId: string; states: string };
  /** The files in the directory. `isLocal` is set while this device is known to have the file too. */
  syncFiles: { fileId: string; isLocal: Flag };
  /** The files whose rows are in the directory while they are not. Cleanup spares them. */
  syncHeldFiles: { fileId: string; heldUntil: number };
  /** The entries and recipes in which a merge kept two versions of a text. */
  syncConflicts: { rowId: string };
  /** The checklists, foods and recipes to check once a pull is complete. */
  syncRepairs: RowKeyColumns;
};

const QUEUE_CHANGED_ROW = `when exists (select 1 from syncState) begin
    insert into syncQueue values (new.rowId, new.tableName, 1)
    on conflict do update set changeCount = changeCount + 1;
  end`;

export const SYNC_SCHEMA = [
  `create table syncState (
    logId text not null,
    lastSyncedAt integer,
    partialPullAt integer,
    pendingCheckpoint text
  ) strict`,
  `create table syncQueue (
    rowId text not null,
    tableName text not null,
    changeCount integer not null,
    primary key (rowId, tableName)
  ) strict, without rowid`,
  `create trigger queueInsertedVersion after insert on rowVersions ${QUEUE_CHANGED_ROW}`,
  `create trigger queueUpdatedVersion after update on rowVersions ${QUEUE_CHANGED_ROW}`,
  `create table syncCursors (logId text primary key, batchCount integer not null) strict, without rowid`,
  `create table syncFiles (fileId text primary key, isLocal integer not null) strict, without rowid`,
  `create trigger recheckRemovedFile after delete on fileRemovals begin
    update syncFiles set isLocal = 0 where fileId = old.fileId;
  end`,
  `create table syncConflicts (rowId text primary key) strict, without rowid`,
  `create table syncRepairs (
    rowId text not null,
    tableName text not null,
    primary key (rowId, tableName)
  ) strict, without rowid`,
];

export const SYNC_INBOX_SCHEMA = [
  `create table syncInbox (
    logId text not null,
    batchNumber integer not null,
    position integer not null,
    batch text not null,
    primary key (logId, batchNumber)
  ) strict`,
  `create index syncInboxByPosition on syncInbox (position, batchNumber)`,
  `create table syncConcealments (
    logId text not null,
    batchNumber integer not null,
    ownerId text not null,
    level integer not null,
    primary key (logId, batchNumber, ownerId)
  ) strict, without rowid`,
  `create index syncConcealmentsByOwner on syncConcealments (ownerId, level)`,
  `create table syncDeferredGroups (
    id integer primary key,
    ownerId text not null,
    states text not null
  ) strict`,
  `create index syncDeferredGroupsByOwner on syncDeferredGroups (ownerId)`,
];

export const HELD_FILES_SCHEMA = [
  `create table syncHeldFiles (fileId text primary key, heldUntil integer not null) strict, without rowid`,
];
