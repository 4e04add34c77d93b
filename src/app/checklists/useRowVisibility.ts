import { useEffect, useEffectEvent } from 'react';

import { findRowIndex } from '@/core/checklists/outlineRows';

import type { ListRef } from './drag/useItemDrag';
import type { Outline } from './useOutline';

// Less than the distance at which FlashList recycles a row, which would unmount its input.
const MAX_EDITED_ROW_DISTANCE = 100;

/** Scrolls to the item that was added, moved or is being edited. Returns the list's `onScroll`. */
export function useRowVisibility(outline: Outline, listRef: ListRef, viewportHeight: number) {
  const { rows, cursor, scrollRequest, runCommand } = outline;
  const editedItemId = cursor?.itemId;

  /** The edges of an item's row, measured from the top of the viewport. */
  function measureRow(itemId: string) {
    const list = listRef.current;
    const index = findRowIndex(rows, itemId);
    const layout = list?.getLayout(index);
    if (!list || !layout) return null;
    const top = list.getFirstItemOffset() + layout.y - list.getAbsoluteLastScrollOffset();
    return { index, top, bottom: top + layout.height };
  }

  const revealItem = useEffectEvent((itemId: string) => {
    const row = measureRow(itemId);
    if (!row || (row.top >= 0 && row.bottom <= viewportHeight)) return;
    void listRef.current?.scrollToIndex({ index: row.index, viewPosition: row.top < 0 ? 0 : 1 });
  });

  useEffect(() => {
    if (scrollRequest) revealItem(scrollRequest.itemId);
  }, [scrollRequest]);

  // `viewportHeight` shrinks when the on-screen keyboard opens.
  useEffect(() => {
    if (editedItemId) revealItem(editedItemId);
  }, [editedItemId, viewportHeight]);

  function stopEditingOffscreenRow() {
    if (!editedItemId) return;
    const row = measureRow(editedItemId);
    const distance = row ? Math.max(-row.bottom, row.top - viewportHeight) : 0;
    if (distance > MAX_EDITED_ROW_DISTANCE) runCommand(editedItemId, 'stopEditing');
  }

  return stopEditingOffscreenRow;
}
