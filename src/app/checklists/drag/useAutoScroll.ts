import { useEffect } from 'react';
import type { ScrollView } from 'react-native';
import { scrollTo, useAnimatedRef, useFrameCallback } from 'react-native-reanimated';

import { CONTROL_HEIGHT } from '@/constants/layout';
import { clampNumber, getAutoScrollSpeed } from '@/core/checklists/dragGeometry';

import type { ItemDrag, ListRef } from './useItemDrag';

/** The space below the last row, where a drop goes to the end of the list. */
export const END_DROP_ZONE_HEIGHT = CONTROL_HEIGHT;

/** Scrolls the list on the UI thread while the dragged item is near its top or bottom edge. */
export function useAutoScroll(drag: ItemDrag, listRef: ListRef, viewportHeight: number): void {
  const { geometry, scrollOffset } = drag;
  const { translation } = drag.controls;
  const scrollViewRef = useAnimatedRef<ScrollView>();

  useEffect(() => {
    scrollViewRef(listRef.current?.getNativeScrollRef());
  }, [listRef, scrollViewRef]);

  useFrameCallback(({ timeSincePreviousFrame }) => {
    const layout = geometry.get();
    if (!layout) return;
    const travelY = translation.get().y;
    const speed = getAutoScrollSpeed(layout.originY + travelY, viewportHeight);
    // An item that is lifted near an edge scrolls the list only once it moves towards that edge.
    if (speed * travelY <= 0) return;

    const offset = scrollOffset.get();
    const endOffset = (layout.rowOffsets.at(-1) ?? 0) + END_DROP_ZONE_HEIGHT - viewportHeight;
    const distance = speed * (timeSincePreviousFrame ?? 0);
    scrollOffset.set(clampNumber(offset + distance, 0, Math.max(endOffset, offset)));
    scrollTo(scrollViewRef, 0, scrollOffset.get(), false);
  });
}
