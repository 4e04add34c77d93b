import { useEffect } from 'react';
import { useDerivedValue } from 'react-native-reanimated';

import { useEdgeScroll } from '@/components/common/useEdgeScroll';
import { CONTROL_HEIGHT } from '@/constants/layout';

import type { ItemDrag, ListRef } from './useItemDrag';

/** The space below the last row, where a drop goes to the end of the list. */
export const END_DROP_ZONE_HEIGHT = CONTROL_HEIGHT;

/** Connects the list and its dragged item to `useEdgeScroll`. */
export function useAutoScroll(drag: ItemDrag, listRef: ListRef, viewportHeight: number): void {
  const { geometry, scrollOffset } = drag;
  const { translation } = drag.controls;

  const position = useDerivedValue(() => {
    const layout = geometry.get();
    if (!layout) return null;
    const travelY = translation.get().y;
    const pointerY = layout.originY + travelY;
    const contentHeight = (layout.rowOffsets.at(-1) ?? 0) + END_DROP_ZONE_HEIGHT;
    // An item that is lifted near an edge scrolls the list only once it moves towards that edge.
    const isTowardsEdge = pointerY < viewportHeight / 2 ? travelY < 0 : travelY > 0;
    return isTowardsEdge ? { pointerY, viewportHeight, contentHeight } : null;
  });
  const scrollRef = useEdgeScroll({ isDragging: true, position, scrollOffset });

  useEffect(() => {
    scrollRef(listRef.current?.getNativeScrollRef());
  }, [listRef, scrollRef]);
}
