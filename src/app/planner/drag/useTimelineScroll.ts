import { useAnimatedScrollHandler, useDerivedValue, useSharedValue } from 'react-native-reanimated';

import { useEdgeScroll } from '@/components/common/useEdgeScroll';

/** The timeline's scroll state. A drag scrolls it by setting `pointerY` near an edge. */
export function useTimelineScroll(isDragging: boolean, contentHeight: number) {
  const scrollOffset = useSharedValue(0);
  const onScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollOffset.set(contentOffset.y);
  });
  const viewportHeight = useSharedValue(0);
  const pointerY = useSharedValue<number | null>(null);

  const position = useDerivedValue(() => {
    const y = pointerY.get();
    return y === null ? null : { pointerY: y, viewportHeight: viewportHeight.get(), contentHeight };
  });
  const scrollRef = useEdgeScroll({ isDragging, position, scrollOffset });

  return { scrollRef, onScroll, scrollOffset, viewportHeight, pointerY };
}
