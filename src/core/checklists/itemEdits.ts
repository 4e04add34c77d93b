import { generateNKeysBetween } from 'fractional-indexing';

import { indexById } from '@/core/collections/arrays';
import type { ChecklistItemRow } from '@/core/database/schema/checklists';
import { UserError } from '@/core/errors/userError';

import { validateDepth, validateItemCount, validateItemTexts } from './itemLimits';
import {
  buildItemTree,
  findNode,
  getItemIds,
  isItemCompleted,
  listBranch,
  listPath,
  type ItemNode,
  type ItemPosition,
  type ItemTree,
} from './itemTree';

export type ItemValues = Partial<Pick<ChecklistItemRow, 'text' | 'note' | 'dueDay'>>;

/** `'end'` is after the last top-level item. */
type TargetPosition = ItemPosition | 'end';

/** A change to a checklist. Every type but `update` includes the descendants of its items. */
export type ItemEdit =
  | { type: 'insert'; rows: readonly ChecklistItemRow[]; position: TargetPosition }
  | { type: 'update'; itemId: string; values: ItemValues }
  | { type: 'move'; itemId: string; position: TargetPosition }
  | { type: 'setCompletion'; itemIds: readonly string[]; completedAt: number | null }
  | { type: 'remove'; itemIds: readonly string[] };

type Items = readonly ChecklistItemRow[];

/**
 * Returns `items` with `edit` applied; unchanged rows keep their identity. It is idempotent, so a
 * screen can apply a pending edit to rows that may already include it.
 */
export function applyItemEdit(items: Items, edit: ItemEdit): ChecklistItemRow[] {
  switch (edit.type) {
    case 'insert':
      return insertItems(items, edit.rows, edit.position);
    case 'update':
      validateItemTexts(edit.values);
      return items.map((item) => (item.id === edit.itemId ? { ...item, ...edit.values } : item));
    case 'move':
      return moveItem(items, edit.itemId, edit.position);
    case 'setCompletion':
      return setCompletion(items, edit.itemIds, edit.completedAt);
    case 'remove': {
      const removedIds = new Set(getItemIds(findNodes(items, edit.itemIds).flatMap(listBranch)));
      return items.filter((item) => !removedIds.has(item.id));
    }
  }
}

function insertItems(items: Items, rows: Items, position: TargetPosition): ChecklistItemRow[] {
  const allItems = upsertRows(items, rows);
  validateItemCount(allItems.length);
  const newRoots = buildItemTree(rows).roots;
  return upsertRows(allItems, attachBranches(buildItemTree(items), newRoots, position));
}

function moveItem(items: Items, itemId: string, position: TargetPosition): ChecklistItemRow[] {
  const tree = buildItemTree(items);
  const node = findNode(tree, itemId);
  return upsertRows(items, node ? attachBranches(tree, [node], position) : []);
}

/** Reopening an item also reopens its ancestors. Completed items keep their `completedAt`. */
function setCompletion(items: Items, itemIds: readonly string[], completedAt: number | null) {
  const nodes = findNodes(items, itemIds);
  const ancestors = completedAt === null ? nodes.flatMap((node) => listPath(node.parent)) : [];
  const affectedNodes = [...nodes.flatMap(listBranch), ...ancestors];
  return upsertRows(items, getCompletionChanges(affectedNodes, completedAt));
}

function getCompletionChanges(nodes: readonly ItemNode[], completedAt: number | null): Items {
  return nodes
    .filter(({ item }) => isItemCompleted(item) !== isItemCompleted({ completedAt }))
    .map(({ item }) => ({ ...item, completedAt }));
}

/** Returns the rows that change when `branches` are put at `position` in `tree`. */
function attachBranches(tree: ItemTree, branches: ItemNode[], position: TargetPosition): Items {
  const branchIds = new Set(getItemIds(branches));
  const parent = position === 'end' ? null : findNode(tree, position.parentItemId);
  const ancestors = listPath(parent);
  if (ancestors.some(({ item }) => branchIds.has(item.id))) {
    throw new UserError('An item cannot be moved inside itself.');
  }
  for (const branch of branches) {
    for (const node of listBranch(branch))
      validateDepth(ancestors.length + node.depth - branch.depth);
  }

  const siblings = (parent?.children ?? tree.roots)
    .map((node) => node.item)
    .filter((item) => !branchIds.has(item.id));
  const rows = branches.map(({ item }) => ({ ...item, parentItemId: parent?.item.id ?? null }));
  const hasOpenItem = branches.flatMap(listBranch).some(({ item }) => !isItemCompleted(item));
  return [
    ...assignSortKeys(rows, siblings, getInsertionIndex(siblings, position)),
    ...(hasOpenItem ? getCompletionChanges(ancestors, null) : []),
  ];
}

/** Falls back to the end if `position.previousItemId` was moved or removed concurrently. */
function getInsertionIndex(siblings: Items, position: TargetPosition): number {
  if (position === 'end') return siblings.length;
  if (position.previousItemId === null) return 0;
  const previousIndex = siblings.findIndex((item) => item.id === position.previousItemId);
  return previousIndex === -1 ? siblings.length : previousIndex + 1;
}

/** No key fits between two equal keys, so following siblings that tie get new keys too. */
function assignSortKeys(rows: Items, siblings: Items, index: number): Items {
  const lowerKey = siblings[index - 1]?.sortKey;
  const tiedSiblings = siblings.slice(index).filter((item) => item.sortKey === lowerKey);
  const upperKey = siblings[index + tiedSiblings.length]?.sortKey;
  const keyedRows = [...rows, ...tiedSiblings];
  const sortKeys = generateNKeysBetween(lowerKey, upperKey, keyedRows.length);
  return keyedRows.map((row, rowIndex) => ({ ...row, sortKey: sortKeys[rowIndex] ?? row.sortKey }));
}

function findNodes(items: Items, itemIds: readonly string[]): ItemNode[] {
  const tree = buildItemTree(items);
  return itemIds.flatMap((itemId) => findNode(tree, itemId) ?? []);
}

function upsertRows(items: Items, rows: Items): ChecklistItemRow[] {
  return [...indexById([...items, ...rows]).values()];
}
