import { useState } from 'react';

import { useServices } from '@/app/data/services';
import { useStableCallback } from '@/components/common/useStableCallback';
import { createItemRowsFromText } from '@/core/checklists/createItemRows';
import type { EditBatch } from '@/core/checklists/editQueue';
import { applyItemEdit, type ItemEdit, type ItemValues } from '@/core/checklists/itemEdits';
import {
  buildItemTree,
  isItemCompleted,
  type ItemNode,
  type ItemPosition,
} from '@/core/checklists/itemTree';
import {
  getEndCursor,
  isNodeBlank,
  resolveLineBreaks,
  type ItemCursor,
} from '@/core/checklists/lineBreaks';
import { getMovePosition } from '@/core/checklists/movePositions';
import { findRowIndex, listOutlineRows } from '@/core/checklists/outlineRows';
import { splitLines } from '@/core/checklists/parseItems';
import type { ChecklistItemRow } from '@/core/database/schema/checklists';
import { useLocale } from '@/stores/locale';
import { showErrorToast } from '@/stores/toast';

import type { ItemCommand } from './itemCommands';
import { describeCompletion, describeRemoval, quoteItemName } from './itemLabels';
import { setItemCollapsed, useOutlineView } from './outlineViews';

/** The items to edit: those of a stored checklist, or those of a draft. */
export type OutlineSource = {
  entryId: string;
  items: readonly ChecklistItemRow[];
  onEdit: (batch: EditBatch) => void;
};

export type Outline = ReturnType<typeof useOutline>;

/** Runs `action` and shows its error, such as an exceeded limit. Returns whether it succeeded. */
export function runWithErrorToast(action: () => void): boolean {
  try {
    action();
    return true;
  } catch (error) {
    showErrorToast(error);
    return false;
  }
}

function useOutlineRows(entryId: string, items: readonly ChecklistItemRow[]) {
  const { today } = useLocale();
  const view = useOutlineView(entryId);
  const tree = buildItemTree(items);
  return { view, tree, rows: listOutlineRows(tree, view, today) };
}

/** The visible rows of a checklist, its editing state, and the commands that change them. */
export function useOutline({ entryId, items, onEdit }: OutlineSource) {
  const { clock, generateId } = useServices();
  const { view, tree, rows } = useOutlineRows(entryId, items);
  const [cursor, setCursor] = useState<ItemCursor | null>(null);
  const [detailsItemId, setDetailsItemId] = useState<string | null>(null);
  // A new object for each request, so that the same item can be requested twice.
  const [scrollRequest, setScrollRequest] = useState<{ itemId: string } | null>(null);

  /** Throws a `UserError`, and changes nothing, if an edit is invalid. */
  function applyEdits(edits: ItemEdit[], undoMessage?: string) {
    edits.reduce(applyItemEdit, items);
    onEdit({ edits, undoMessage });
  }

  function moveCursor(nextCursor: ItemCursor | null) {
    const editedNode = cursor && tree.nodesById.get(cursor.itemId);
    if (editedNode && isNodeBlank(editedNode)) {
      applyEdits([{ type: 'remove', itemIds: [editedNode.item.id] }]);
    }
    setCursor(nextCursor);
    setScrollRequest(nextCursor);
  }

  function moveItem(node: ItemNode, position: ItemPosition) {
    const itemId = node.item.id;
    const undoMessage = isNodeBlank(node) ? undefined : `Moved ${quoteItemName(node.item)}`;
    runWithErrorToast(() => {
      applyEdits([{ type: 'move', itemId, position }], undoMessage);
      if (position.parentItemId) setItemCollapsed(entryId, position.parentItemId, false);
      setScrollRequest({ itemId });
    });
  }

  function updateItem(itemId: string, values: ItemValues) {
    runWithErrorToast(() => applyEdits([{ type: 'update', itemId, values }]));
  }

  function appendText(text: string): boolean {
    return runWithErrorToast(() => {
      const newRows = createItemRowsFromText({ now: clock.now(), generateId }, entryId, text);
      applyEdits([{ type: 'insert', rows: newRows, position: 'end' }]);
      setScrollRequest(getEndCursor(newRows.at(-1)));
    });
  }

  const changeText = useStableCallback((itemId: string, text: string) => {
    const node = tree.nodesById.get(itemId);
    if (!node || splitLines(text).length === 1) return updateItem(itemId, { text });
    runWithErrorToast(() => {
      const change = resolveLineBreaks({ now: clock.now(), generateId }, { rows, node, text });
      applyEdits(change.edits);
      setCursor(change.cursor);
      setScrollRequest(change.cursor);
    });
  });

  const runCommand = useStableCallback((itemId: string, command: ItemCommand) => {
    const index = findRowIndex(rows, itemId);
    const row = rows[index];
    if (!row) return;
    const { node } = row;

    switch (command) {
      case 'toggleCompletion': {
        // The edited row may be about to be hidden, and its input would not report a blur.
        if (view.isHidingCompleted) moveCursor(null);
        const completedAt = isItemCompleted(node.item) ? null : clock.now();
        const undoMessage = describeCompletion(node.item, completedAt !== null);
        return applyEdits([{ type: 'setCompletion', itemIds: [itemId], completedAt }], undoMessage);
      }
      case 'toggleCollapse':
        moveCursor(null);
        return setItemCollapsed(entryId, itemId, !row.isCollapsed);
      case 'openDetails':
        setCursor(null);
        return setDetailsItemId(itemId);
      case 'remove':
        setDetailsItemId(null);
        return applyEdits([{ type: 'remove', itemIds: [itemId] }], describeRemoval(node));
      case 'startEditing':
        return moveCursor(getEndCursor(node.item));
      case 'stopEditing':
        // The previous input's blur can arrive after the cursor has moved on.
        if (cursor?.itemId === itemId) moveCursor(null);
        return;
      case 'editPrevious':
      case 'editNext': {
        const adjacentRow = rows[command === 'editNext' ? index + 1 : index - 1];
        if (adjacentRow) moveCursor(getEndCursor(adjacentRow.node.item));
        return;
      }
      default: {
        const position = getMovePosition(rows, node, command);
        if (position) moveItem(node, position);
      }
    }
  });

  return {
    entryId,
    items,
    view,
    tree,
    rows,
    cursor,
    editedRow: rows[findRowIndex(rows, cursor?.itemId)],
    detailsItemId,
    scrollRequest,
    applyEdits,
    appendText,
    changeText,
    moveItem,
    updateItem,
    runCommand,
    closeDetails: () => setDetailsItemId(null),
  };
}
