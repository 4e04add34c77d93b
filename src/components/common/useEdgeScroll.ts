import { useEffect } from 'react';
import type Animated from 'react-native-reanimated';
import {
  clamp,
  scrollTo,
  useAnimatedRef,
  useFrameCallback,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

/** `pointerY` is measured from the top of the viewport. */
type DragPosition = { pointerY: number; viewportHeight: number; contentHeight: number };

type EdgeScrollOptions = {
  isDragging: boolean;
  /** `null` while the drag must not scroll. */
  position: DerivedValue<DragPosition | null>;
  scrollOffset: SharedValue<number>;
};

const EDGE_HEIGHT = 64;
const MAX_PIXELS_PER_MS = 1.2;

/** Pixels per millisecond, negative upwards. It grows as `pointerY` nears an edge. */
function getScrollSpeed(pointerY: number, viewportHeight: number): number {
  'worklet';
  const topRatio = clamp(1 - pointerY / EDGE_HEIGHT, 0, 1);
  const bottomRatio = clamp(1 - (viewportHeight - pointerY) / EDGE_HEIGHT, 0, 1);
  return (bottomRatio ** 2 - topRatio ** 2) * MAX_PIXELS_PER_MS;
}

/** Scrolls on the UI thread while a drag is near an edge. Returns the ref for the scroll view. */
export function useEdgeScroll({ isDragging, position, scrollOffset }: EdgeScrollOptions) {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();

  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    'worklet';
    const currentPosition = position.get();
    if (!currentPosition) return;
    const { pointerY, viewportHeight, contentHeight } = currentPosition;
    const distance = getScrollSpeed(pointerY, viewportHeight) * (timeSincePreviousFrame ?? 0);
    if (distance === 0) return;

    const offset = scrollOffset.get();
    const maxOffset = Math.max(contentHeight - viewportHeight, offset, 0);
    scrollOffset.set(clamp(offset + distance, 0, maxOffset));
    scrollTo(scrollRef, 0, scrollOffset.get(), false);
  }, false);

  useEffect(() => frameCallback.setActive(isDragging), [frameCallback, isDragging]);

  return scrollRef;
}
