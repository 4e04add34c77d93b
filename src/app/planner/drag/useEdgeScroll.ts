import { useEffect } from 'react';
import type Animated from 'react-native-reanimated';
import {
  clamp,
  scrollTo,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';

const EDGE_SIZE = 48;
const MAX_PIXELS_PER_MS = 0.7;

/** Scrolls while `isActive` and `pointerY`, measured from the viewport's top, is near an edge. */
export function useEdgeScroll(isActive: boolean, contentHeight: number) {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const scrollOffset = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollOffset.set(contentOffset.y);
  });
  const viewportHeight = useSharedValue(0);
  const pointerY = useSharedValue<number | null>(null);

  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    'worklet';
    const y = pointerY.get();
    if (y === null) return;
    const topDepth = clamp(1 - y / EDGE_SIZE, 0, 1);
    const bottomDepth = clamp(1 - (viewportHeight.get() - y) / EDGE_SIZE, 0, 1);
    const distance = (bottomDepth - topDepth) * MAX_PIXELS_PER_MS * (timeSincePreviousFrame ?? 0);
    if (distance === 0) return;

    const offset = clamp(
      scrollOffset.get() + distance,
      0,
      Math.max(contentHeight - viewportHeight.get(), 0),
    );
    scrollOffset.set(offset);
    scrollTo(scrollRef, 0, offset, false);
  }, false);

  useEffect(() => frameCallback.setActive(isActive), [frameCallback, isActive]);

  return { scrollRef, onScroll, scrollOffset, viewportHeight, pointerY };
}
