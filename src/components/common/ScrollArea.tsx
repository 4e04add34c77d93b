import { createContext, use, useRef } from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';

import { useReducedMotionStore } from '@/stores/reducedMotion';

import { Column } from './Stack';

const ScrollIntoViewContext = createContext<(target: View) => void>(() => undefined);

/** Returns a function that scrolls the nearest `ScrollArea` until `target` is visible. */
export function useScrollIntoView() {
  return use(ScrollIntoViewContext);
}

/** A vertical `ScrollView` whose descendants can use `useScrollIntoView`. */
export function ScrollArea(props: Omit<ScrollViewProps, 'onScroll'>) {
  const frameRef = useRef<View>(null);
  const scrollViewRef = useRef<ScrollView>(null);
  const offsetRef = useRef(0);

  function scrollByDistance(distance: number) {
    const animated = !useReducedMotionStore.getState().isEnabled;
    scrollViewRef.current?.scrollTo({ y: offsetRef.current + distance, animated });
  }

  function scrollIntoView(target: View) {
    frameRef.current?.measureInWindow((_frameLeft, frameTop, _frameWidth, frameHeight) => {
      target.measureInWindow((_left, top, _width, height) => {
        const bottomOverflow = Math.max(0, top + height - (frameTop + frameHeight));
        scrollByDistance(Math.min(top - frameTop, bottomOverflow));
      });
    });
  }

  return (
    <Column ref={frameRef} collapsable={false} isFlexible>
      <ScrollIntoViewContext value={scrollIntoView}>
        <ScrollView
          {...props}
          ref={scrollViewRef}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) => {
            offsetRef.current = nativeEvent.contentOffset.y;
          }}
        />
      </ScrollIntoViewContext>
    </Column>
  );
}
