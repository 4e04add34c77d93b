import { joinClocks, splitClocks } from '@/core/database/hybridClock';
import type { SqlValue } from '@/core/database/sqlDriver';
import { mergeTexts } from '@/core/text/mergeTexts';

import {
  getColumnClock,
  listColumnClocks,
  type LiveState,
  type RowState,
  type Tombstone,
} from './rowState';
import { TEXT_COLUMNS } from './textColumns';
import { coversClocks, createVersionVector } from './versionVector';

type ColumnVersion = { value: SqlValue; clock: string };

/**
 * Merges two states of one row, with the same result in either order. It creates no new clock, so a
 * device that repeats an old merge cannot override what was written after it.
 */
export function mergeStates(left: RowState, right: RowState): RowState {
  const seenClocks = createVersionVector([...left.seenClocks, ...right.seenClocks]);
  return { ...mergeContents(left, right), seenClocks };
}

function mergeContents(left: RowState, right: RowState): RowState {
  if (left.row) return right.row ? mergeLiveStates(left, right) : applyDeletion(left, right);
  if (right.row) return applyDeletion(right, left);
  return left.deleteClock > right.deleteClock ? left : right;
}

function applyDeletion(state: LiveState, tombstone: Tombstone): RowState {
  if (coversClocks(tombstone.seenClocks, state.seenClocks)) return tombstone;
  const isOverruled = coversClocks(state.seenClocks, [tombstone.deleteClock]);
  const hasSeenAllValues = coversClocks(tombstone.seenClocks, listColumnClocks(state));
  return hasSeenAllValues && !isOverruled ? tombstone : state;
}

function mergeLiveStates(left: LiveState, right: LiveState): LiveState {
  const insertClock = left.insertClock > right.insertClock ? left.insertClock : right.insertClock;
  const merged: LiveState = { ...left, row: { ...left.row }, insertClock, columnClocks: {} };
  for (const column of Object.keys(left.row)) {
    const { value, clock } = mergeColumn(left, right, column);
    merged.row[column] = value;
    if (clock !== insertClock) merged.columnClocks[column] = clock;
  }
  return merged;
}

function mergeColumn(leftState: LiveState, rightState: LiveState, column: string): ColumnVersion {
  const left = getColumnVersion(leftState, column);
  const right = getColumnVersion(rightState, column);
  const isLeftSeen = coversClocks(rightState.seenClocks, splitClocks(left.clock));
  const isRightSeen = coversClocks(leftState.seenClocks, splitClocks(right.clock));
  if (isLeftSeen !== isRightSeen) return isLeftSeen ? right : left;

  const [newer, older] = isNewerVersion(left, right) ? [left, right] : [right, left];
  const textColumn = TEXT_COLUMNS[leftState.tableName];
  const isConcurrent = !isLeftSeen;
  if (!isConcurrent || textColumn?.column !== column) return newer;
  return {
    value: mergeTexts(String(newer.value), String(older.value), textColumn.separator),
    clock: joinClocks(createVersionVector([newer.clock, older.clock].flatMap(splitClocks))),
  };
}

function getColumnVersion(state: LiveState, column: string): ColumnVersion {
  return { value: state.row[column] ?? null, clock: getColumnClock(state, column) };
}

// Generated rows share `LOWEST_CLOCK` but can differ between devices, so values break ties.
function isNewerVersion(version: ColumnVersion, other: ColumnVersion): boolean {
  if (version.clock !== other.clock) return version.clock > other.clock;
  return JSON.stringify(version.value) > JSON.stringify(other.value);
}
