import { splitClocks, type HybridClock } from '@/core/database/hybridClock';
import type { JournalRow } from '@/core/database/rowChange';
import { getOwnerKey, getOwnerReference, type RowKey } from '@/core/database/rowOwners';

import type { VersionVector } from './versionVector';

export type LiveState = RowKey & {
  row: JournalRow;
  /** The clock of every column that is absent from `columnClocks`. */
  insertClock: HybridClock;
  /** A text that combines concurrent edits has their clocks, newest first, joined by spaces. */
  columnClocks: Record<string, string>;
  /** The edits that this state has taken into account, and the deletions that it was restored from. */
  seenClocks: VersionVector;
};

export type Tombstone = RowKey & {
  row: null;
  /** Shared by all rows that one transaction deleted. */
  deleteClock: HybridClock;
  /** Set on a deleted part. */
  ownerId: string | null;
  /** The inserts and updates of the row that the deletion had seen. */
  seenClocks: VersionVector;
};

/** A journal row with its versions, as JSON-safe data. Sync and backups carry these. */
export type RowState = LiveState | Tombstone;

export function formatRowKey({ tableName, id }: RowKey): string {
  return `${tableName}/${id}`;
}

/** The key of the owner of the row group that `state` belongs to. */
export function getGroupKey(state: RowState): RowKey {
  if (state.row) return getOwnerKey(state.tableName, state.row);
  const tableName = getOwnerReference(state.tableName)?.targetTableName ?? state.tableName;
  return { tableName, id: state.ownerId ?? state.id };
}

export function getColumnClock(state: LiveState, column: string): string {
  return state.columnClocks[column] ?? state.insertClock;
}

/** The clocks of the edits whose values the row holds. */
export function listColumnClocks(state: LiveState): HybridClock[] {
  return [state.insertClock, ...Object.values(state.columnClocks)].flatMap(splitClocks);
}

/** Compares two states of the same row. */
export function areStatesEqual(left: RowState, right: RowState): boolean {
  if (left === right) return true;
  if (left.seenClocks.join() !== right.seenClocks.join()) return false;
  if (!left.row || !right.row) {
    return !left.row && !right.row && left.deleteClock === right.deleteClock;
  }
  return Object.keys(left.row).every(
    (column) =>
      left.row[column] === right.row[column] &&
      getColumnClock(left, column) === getColumnClock(right, column),
  );
}
