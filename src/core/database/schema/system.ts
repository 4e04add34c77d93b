/** The clocks of one journal row. It outlives the row as a tombstone without content. */
export type RowVersionRow = {
  rowId: string;
  tableName: string;
  /** The clock of every column that is absent from `columnClocks`. */
  insertClock: string;
  /** A JSON object that maps each updated column to the clock of its last update. */
  columnClocks: string;
  deleteClock: string | null;
  /** The row's version vector at its last merge, which later updates of a column do not erase. */
  mergedClocks: string;
  /** Set on the tombstone of a part, so that it is synced together with its owner. */
  ownerId: string | null;
};

export type SystemTables = {
  rowVersions: RowVersionRow;
  deviceState: { deviceId: string; lastClock: string };
};

export const SYSTEM_SCHEMA = [
  `create table rowVersions (
    rowId text not null,
    tableName text not null,
    insertClock text not null,
    columnClocks text not null,
    deleteClock text,
    mergedClocks text not null default '',
    ownerId text,
    primary key (rowId, tableName)
  ) strict, without rowid`,
  `create index tombstonesByOwner on rowVersions (ownerId) where ownerId is not null`,
  `create table deviceState (deviceId text not null, lastClock text not null) strict`,
  `insert into deviceState values (lower(hex(randomblob(6))), '')`,
];
