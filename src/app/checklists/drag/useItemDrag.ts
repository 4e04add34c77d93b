import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState, type RefObject } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { playHapticTick } from '@/components/common/haptics';
import { useStableCallback } from '@/components/common/useStableCallback';
import { findDropTarget, type DragGeometry, type Point } from '@/core/checklists/dragGeometry';
import { getDropPosition } from '@/core/checklists/movePositions';
import { findRowIndex, getBranchEndIndex, type OutlineRow } from '@/core/checklists/outlineRows';

import type { Outline } from '../useOutline';

export type ListRef = RefObject<FlashListRef<OutlineRow> | null>;

export type ItemDrag = ReturnType<typeof useItemDrag>;

type ActiveDrag = { itemId: string; originY: number };

function measureRowOffsets(list: FlashListRef<OutlineRow>, rowCount: number): number[] {
  const rowOffsets = [list.getFirstItemOffset()];
  let offset = list.getFirstItemOffset();
  for (let index = 0; index < rowCount; index++) {
    offset += list.getLayout(index)?.height ?? 0;
    rowOffsets.push(offset);
  }
  return rowOffsets;
}

/** The state of a drag. The JavaScript thread only measures the rows and applies the drop. */
export function useItemDrag({ rows, cursor, moveItem, runCommand }: Outline, listRef: ListRef) {
  const [draggedItemId, setDraggedItemId] = useState<string>();
  // A quick drag can end before the state above has rendered.
  const activeDrag = useRef<ActiveDrag | null>(null);
  const isPressSuppressed = useRef(false);
  const pointerOrigin = useSharedValue({ x: 0, y: 0, rowY: 0 });
  const translation = useSharedValue<Point>({ x: 0, y: 0 });
  const scrollOffset = useSharedValue(0);
  const geometry = useSharedValue<DragGeometry | null>(null);

  function measureGeometry(): DragGeometry | null {
    if (!listRef.current || !activeDrag.current) return null;
    const startIndex = findRowIndex(rows, activeDrag.current.itemId);
    return {
      rowOffsets: measureRowOffsets(listRef.current, rows.length),
      rowDepths: rows.map((row) => row.node.depth),
      startIndex,
      endIndex: getBranchEndIndex(rows, startIndex),
      originY: activeDrag.current.originY,
    };
  }

  const startDrag = useStableCallback((itemId: string, rowY: number) => {
    const list = listRef.current;
    const layout = list?.getLayout(findRowIndex(rows, itemId));
    if (!list || !layout) return;
    const listOffset = list.getAbsoluteLastScrollOffset();
    activeDrag.current = {
      itemId,
      originY: list.getFirstItemOffset() + layout.y + rowY - listOffset,
    };
    scrollOffset.set(listOffset);
    geometry.set(measureGeometry());
    setDraggedItemId(itemId);
    if (cursor) runCommand(cursor.itemId, 'stopEditing');
    playHapticTick();
  });

  const endDrag = useStableCallback((isDropped: boolean) => {
    // A browser also reports the end of a mouse drag as a click, in the same task.
    isPressSuppressed.current = true;
    setTimeout(() => {
      isPressSuppressed.current = false;
    });

    const finalGeometry = measureGeometry();
    activeDrag.current = null;
    setDraggedItemId(undefined);
    const node = finalGeometry && rows[finalGeometry.startIndex]?.node;
    if (!isDropped || !node) return;

    playHapticTick();
    const target = findDropTarget(finalGeometry, translation.get(), scrollOffset.get());
    const hasMoved = target.gapIndex !== finalGeometry.startIndex || target.depth !== node.depth;
    if (hasMoved) moveItem(node, getDropPosition(rows, node, target));
  });

  const openDetails = useStableCallback((itemId: string) => {
    if (!isPressSuppressed.current) runCommand(itemId, 'openDetails');
  });

  /** Rows have estimated heights until they are first shown, so scrolling changes the geometry. */
  function refreshGeometry() {
    if (activeDrag.current) geometry.set(measureGeometry());
  }

  return {
    draggedItemId,
    geometry,
    scrollOffset,
    refreshGeometry,
    controls: { pointerOrigin, translation, startDrag, endDrag, openDetails },
  };
}
