import { getPositionAfter, listPath, type ItemNode, type ItemPosition } from './itemTree';
import type { OutlineRow } from './outlineRows';

export type MoveDirection = 'outdent' | 'indent' | 'up' | 'down';

/** The gap before `rows[gapIndex]`, and the depth that the dropped item gets there. */
export type DropTarget = { gapIndex: number; depth: number };

type Rows = readonly OutlineRow[];

/**
 * Where one step in `direction` takes `node`, or `null` if there is no such position. It skips
 * hidden siblings, and from either end of its siblings it enters the neighbouring branch.
 */
export function getMovePosition(
  rows: Rows,
  node: ItemNode,
  direction: MoveDirection,
): ItemPosition | null {
  switch (direction) {
    case 'outdent':
      return node.parent && getPositionAfter(node.parent);
    case 'indent': {
      const previous = findVisibleSibling(rows, node, -1);
      return previous && getLastChildPosition(previous);
    }
    case 'up': {
      const previous = findVisibleSibling(rows, node, -1);
      if (previous) return getPositionBefore(rows, previous);
      const previousBranch = node.parent && findVisibleSibling(rows, node.parent, -1);
      return previousBranch && getLastChildPosition(previousBranch);
    }
    case 'down': {
      const next = findVisibleSibling(rows, node, 1);
      if (next) return getPositionAfter(next);
      const nextBranch = node.parent && findVisibleSibling(rows, node.parent, 1);
      return nextBranch && getFirstChildPosition(nextBranch);
    }
  }
}

/** Where dropping `node` on `target` puts it. The result is never inside its own branch. */
export function getDropPosition(rows: Rows, node: ItemNode, target: DropTarget): ItemPosition {
  const rowAbove = rows
    .slice(0, target.gapIndex)
    .findLast((row) => !listPath(row.node).includes(node));
  if (!rowAbove) return getFirstChildPosition(null);

  const previous = listPath(rowAbove.node).find(({ depth }) => depth === target.depth);
  if (previous) return getPositionAfter(previous);
  return rowAbove.isCollapsed
    ? getLastChildPosition(rowAbove.node)
    : getFirstChildPosition(rowAbove.node);
}

export function getPositionBefore(rows: Rows, node: ItemNode): ItemPosition {
  const previous = findVisibleSibling(rows, node, -1);
  return previous ? getPositionAfter(previous) : getFirstChildPosition(node.parent);
}

export function getFirstChildPosition(parent: ItemNode | null): ItemPosition {
  return { parentItemId: parent?.item.id ?? null, previousItemId: null };
}

function getLastChildPosition(parent: ItemNode): ItemPosition {
  return { parentItemId: parent.item.id, previousItemId: parent.children.at(-1)?.item.id ?? null };
}

function findVisibleSibling(rows: Rows, node: ItemNode, offset: -1 | 1): ItemNode | null {
  const siblings = rows.map((row) => row.node).filter(({ parent }) => parent === node.parent);
  return siblings[siblings.indexOf(node) + offset] ?? null;
}
