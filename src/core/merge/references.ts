import { LOWEST_CLOCK } from '@/core/database/hybridClock';
import { OWNER_REFERENCES, type RowReference } from '@/core/database/rowOwners';

import { mergeStates } from './mergeStates';
import {
  formatRowKey,
  listColumnClocks,
  type LiveState,
  type RowState,
  type Tombstone,
} from './rowState';
import { coversClocks } from './versionVector';

/** The two inputs of one row's merge, of which one may be absent, and the result so far. */
export type RowMerge = { local?: RowState; incoming?: RowState; merged: RowState };

type Link = { source: RowMerge; target: RowMerge; reference: RowReference };

/** These rows are deleted with their target, and return with it. */
const CASCADING_REFERENCES: readonly RowReference[] = [
  ...OWNER_REFERENCES,
  { tableName: 'portions', column: 'dishId', targetTableName: 'dishes' },
  { tableName: 'tableFields', column: 'tableId', targetTableName: 'customTables' },
  { tableName: 'fieldChoices', column: 'fieldId', targetTableName: 'tableFields' },
];

/** These rows cannot be shown without their target. */
export const REQUIRED_REFERENCES: readonly RowReference[] = [
  ...CASCADING_REFERENCES,
  { tableName: 'entries', column: 'tableId', targetTableName: 'customTables' },
  { tableName: 'cells', column: 'fieldId', targetTableName: 'tableFields' },
  { tableName: 'cells', column: 'value', targetTableName: 'fieldChoices' },
  { tableName: 'portions', column: 'personId', targetTableName: 'persons' },
  { tableName: 'routines', column: 'templateId', targetTableName: 'templates' },
];

/**
 * Extends "an edit beats a deletion that had not seen it" across rows, by updating `merged`: an
 * edited part restores its owner, and a restored owner restores the parts that were deleted with it.
 */
export function resolveReferences(merges: ReadonlyMap<string, RowMerge>): void {
  const links = listLinksToDeletedRows(merges);
  let hasRestoredRow = true;
  while (hasRestoredRow) hasRestoredRow = links.map(restoreLinkedRow).includes(true);
  links.forEach(deleteOrphanedPart);
}

function listLinksToDeletedRows(merges: ReadonlyMap<string, RowMerge>): Link[] {
  const links: Link[] = [];
  for (const source of merges.values()) {
    const state = findLiveInput(source);
    for (const reference of REQUIRED_REFERENCES) {
      if (state?.tableName !== reference.tableName) continue;
      const id = String(state.row[reference.column]);
      const target = merges.get(formatRowKey({ tableName: reference.targetTableName, id }));
      if (target && findTombstoneInput(target)) links.push({ source, target, reference });
    }
  }
  return links;
}

/** Returns whether a row was restored. */
function restoreLinkedRow({ source, target, reference }: Link): boolean {
  const deletion = findTombstoneInput(target);
  if (!deletion) return false;
  if (source.merged.row) return hasUnseenEdit(source.merged, deletion) && restoreRow(target);
  const isDeletedWithTarget =
    CASCADING_REFERENCES.includes(reference) && source.merged.deleteClock === deletion.deleteClock;
  return isDeletedWithTarget && target.merged.row !== null && restoreRow(source);
}

function hasUnseenEdit(state: LiveState, deletion: Tombstone): boolean {
  const isOnlyGenerated = listColumnClocks(state).every((clock) => clock === LOWEST_CLOCK);
  return !isOnlyGenerated && !coversClocks(deletion.seenClocks, state.seenClocks);
}

/** Marks the deletion as seen, so that it loses on every device. Any other deletion still applies. */
function restoreRow(merge: RowMerge): boolean {
  const state = findLiveInput(merge);
  if (merge.merged.row || !state) return false;
  const seenClocks = [...state.seenClocks, merge.merged.deleteClock];
  merge.merged = mergeStates({ ...state, seenClocks }, merge.merged);
  return merge.merged.row !== null;
}

function deleteOrphanedPart({ source, target, reference }: Link): void {
  if (!source.merged.row || target.merged.row || !OWNER_REFERENCES.includes(reference)) return;
  const { tableName, id, seenClocks } = source.merged;
  const { deleteClock, id: ownerId } = target.merged;
  source.merged = { tableName, id, row: null, deleteClock, ownerId, seenClocks };
}

function findLiveInput({ local, incoming }: RowMerge): LiveState | null {
  if (local?.row) return local;
  return incoming?.row ? incoming : null;
}

function findTombstoneInput({ local, incoming }: RowMerge): Tombstone | null {
  if (local?.row === null) return local;
  return incoming?.row === null ? incoming : null;
}
