import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Size } from '@/core/attachments/thumbnails';

import type { Zoom } from './useZoom';

export type PagerOptions = {
  index: number;
  frame: Size;
  zoom: Zoom;
  onIndexChange: (index: number) => void;
  onDismiss: () => void;
};

type DragMode = 'pan' | 'page' | 'dismiss';

const SETTLE_ANIMATION = { duration: 200 };
/** A drag counts as far as it would travel in this time after release. */
const PROJECTION_SECONDS = 0.15;
const PAGE_DISTANCE = 80;
const DISMISS_DISTANCE = 160;
const MAX_TAP_DISTANCE = 16;
/** The scrubber of a video needs the drags that start in this area. */
const VIDEO_CONTROLS_HEIGHT = 96;

/** Swiping turns the page or dismisses. Pinching and double tapping zoom, and dragging then pans. */
export function usePagerGesture(pageCount: number, options: PagerOptions) {
  const { index, frame, zoom, onIndexChange, onDismiss } = options;
  const { transform, canZoom, panBy, zoomBy, toggleZoom } = zoom;
  /** In pages, so that it stays correct when the frame is resized. */
  const position = useSharedValue(index);
  const dismissOffset = useSharedValue(0);
  const dragMode = useSharedValue<DragMode>('page');

  useEffect(() => position.set(withTiming(index, SETTLE_ANIMATION)), [position, index]);

  function settlePage(distance: number) {
    'worklet';
    const step = Math.abs(distance) > PAGE_DISTANCE ? -Math.sign(distance) : 0;
    const targetIndex = clamp(index + step, 0, pageCount - 1);
    position.set(withTiming(targetIndex, SETTLE_ANIMATION));
    scheduleOnRN(onIndexChange, targetIndex);
  }

  function settleDismissal(distance: number) {
    'worklet';
    if (Math.abs(distance) > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
    else dismissOffset.set(withTiming(0, SETTLE_ANIMATION));
  }

  const drag = Gesture.Pan()
    .averageTouches(true)
    .hitSlop({ bottom: canZoom ? 0 : -VIDEO_CONTROLS_HEIGHT })
    .onStart(({ velocityX, velocityY, numberOfPointers }) => {
      if (transform.get().scale > 1 || numberOfPointers > 1) dragMode.set('pan');
      else dragMode.set(Math.abs(velocityY) > Math.abs(velocityX) ? 'dismiss' : 'page');
    })
    .onChange(({ changeX, changeY, translationX, translationY }) => {
      if (dragMode.get() === 'pan') panBy({ x: changeX, y: changeY });
      else if (dragMode.get() === 'page') position.set(index - translationX / frame.width);
      else dismissOffset.set(translationY);
    })
    .onEnd(({ translationX, translationY, velocityX, velocityY }) => {
      const mode = dragMode.get();
      settlePage(mode === 'page' ? translationX + velocityX * PROJECTION_SECONDS : 0);
      settleDismissal(mode === 'dismiss' ? translationY + velocityY * PROJECTION_SECONDS : 0);
    });

  const pinch = Gesture.Pinch()
    .enabled(canZoom)
    .onStart(() => dragMode.set('pan'))
    .onChange(({ scaleChange, focalX, focalY }) =>
      zoomBy(scaleChange, { x: focalX - frame.width / 2, y: focalY - frame.height / 2 }),
    );

  const doubleTap = Gesture.Tap()
    .enabled(canZoom)
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => toggleZoom({ x: x - frame.width / 2, y: y - frame.height / 2 }));

  return { gesture: Gesture.Simultaneous(drag, pinch, doubleTap), position, dismissOffset };
}
