import { groupByKey, indexById } from '@/core/collections/arrays';
import { compareBySortKey } from '@/core/collections/sortKeys';
import type { ChecklistItemRow } from '@/core/database/schema/checklists';

export type ItemNode = {
  item: ChecklistItemRow;
  /** 0 at the top level. */
  depth: number;
  parent: ItemNode | null;
  children: ItemNode[];
};

export type ItemTree = {
  roots: ItemNode[];
  /** Iterates in display order: each item, then its descendants. */
  nodesById: Map<string, ItemNode>;
};

/** Among the children of `parentItemId`: after `previousItemId`, or first if that is `null`. */
export type ItemPosition = { parentItemId: string | null; previousItemId: string | null };

/** Every item appears exactly once, even if its parent is missing or its ancestors form a cycle. */
export function buildItemTree(items: readonly ChecklistItemRow[]): ItemTree {
  const sortedItems = [...items].sort(compareBySortKey);
  const rootIds = findRootIds(sortedItems);
  const itemsByParentId = groupByKey(sortedItems, (item) =>
    rootIds.has(item.id) ? null : item.parentItemId,
  );
  const nodesById = new Map<string, ItemNode>();

  function buildChildren(parent: ItemNode | null): ItemNode[] {
    return (itemsByParentId.get(parent?.item.id ?? null) ?? []).map((item) => {
      const node: ItemNode = { item, depth: parent ? parent.depth + 1 : 0, parent, children: [] };
      nodesById.set(item.id, node);
      node.children = buildChildren(node);
      return node;
    });
  }

  return { roots: buildChildren(null), nodesById };
}

/** The items without an existing parent, and one item of each parent cycle. */
function findRootIds(items: readonly ChecklistItemRow[]): Set<string> {
  const itemsById = indexById(items);
  const rootIds = new Set<string>();
  const visitedIds = new Set<string>();
  for (const firstItem of items) {
    const pathIds = new Set<string>();
    let item: ChecklistItemRow | undefined = firstItem;
    while (item && !visitedIds.has(item.id)) {
      visitedIds.add(item.id);
      pathIds.add(item.id);
      const parent = itemsById.get(item.parentItemId ?? '');
      if (!parent || pathIds.has(parent.id)) rootIds.add(item.id);
      item = parent;
    }
  }
  return rootIds;
}

/** `node` and all its descendants, in display order. */
export function listBranch(node: ItemNode): ItemNode[] {
  return [node, ...node.children.flatMap(listBranch)];
}

/** `node` and all its ancestors, nearest first. */
export function listPath(node: ItemNode | null): ItemNode[] {
  return node ? [node, ...listPath(node.parent)] : [];
}

export function getItemIds(nodes: readonly ItemNode[]): string[] {
  return nodes.map((node) => node.item.id);
}

export function findNode(tree: ItemTree, itemId: string | null): ItemNode | null {
  return itemId === null ? null : (tree.nodesById.get(itemId) ?? null);
}

export function getPositionAfter(node: ItemNode): ItemPosition {
  return { parentItemId: node.parent?.item.id ?? null, previousItemId: node.item.id };
}

export function isItemCompleted(item: Pick<ChecklistItemRow, 'completedAt'>): boolean {
  return item.completedAt !== null;
}
