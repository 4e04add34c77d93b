import type { Day } from '@/core/time/days';

import type { Progress } from './checklistSummaries';
import { isItemOverdue } from './dueItems';
import { isItemCompleted, listBranch, type ItemNode, type ItemTree } from './itemTree';

/** Which items of a checklist are shown. */
export type OutlineView = { collapsedItemIds: readonly string[]; isHidingCompleted: boolean };

/** A visible item. The counts are of its descendants, visible or not. */
export type OutlineRow = Progress & { node: ItemNode; isCollapsed: boolean; overdueCount: number };

export function getProgress(nodes: readonly ItemNode[]): Progress {
  const completedCount = nodes.filter(({ item }) => isItemCompleted(item)).length;
  return { completedCount, totalCount: nodes.length };
}

export function isBranchCompleted(node: ItemNode): boolean {
  return isItemCompleted(node.item) && node.children.every(isBranchCompleted);
}

/** The visible items in display order. A completed item with an open descendant is never hidden. */
export function listOutlineRows(tree: ItemTree, view: OutlineView, today: Day): OutlineRow[] {
  const collapsedItemIds = new Set(view.collapsedItemIds);

  function listBranchRows(node: ItemNode): OutlineRow[] {
    if (view.isHidingCompleted && isBranchCompleted(node)) return [];
    const descendants = node.children.flatMap(listBranch);
    const row: OutlineRow = {
      ...getProgress(descendants),
      node,
      isCollapsed: descendants.length > 0 && collapsedItemIds.has(node.item.id),
      overdueCount: descendants.filter(({ item }) => isItemOverdue(item, today)).length,
    };
    return row.isCollapsed ? [row] : [row, ...node.children.flatMap(listBranchRows)];
  }

  return tree.roots.flatMap(listBranchRows);
}

export function findRowIndex(rows: readonly OutlineRow[], itemId: string | undefined): number {
  return rows.findIndex((row) => row.node.item.id === itemId);
}

/** The index after the last visible descendant of `rows[index]`. */
export function getBranchEndIndex(rows: readonly OutlineRow[], index: number): number {
  const depth = rows[index]?.node.depth ?? 0;
  const endIndex = rows.findIndex((row, rowIndex) => rowIndex > index && row.node.depth <= depth);
  return endIndex === -1 ? rows.length : endIndex;
}
