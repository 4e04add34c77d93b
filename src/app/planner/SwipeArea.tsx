import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { FADE_DURATION_MS } from '@/constants/motion';

import { rejectMouse } from './drag/pointerFilters';

const ACTIVATION_DISTANCE = 20;
const COMMIT_DISTANCE = 50;
const FOLLOW_RATIO = 0.4;

/** A flick counts as if it continued for this long. */
const PROJECTION_SECONDS = 0.1;

type SwipeAreaProps = Pick<ViewProps, 'onLayout'> & {
  onSwipe: (stepCount: 1 | -1) => void;
  children: ReactNode;
};

/** The root of the planner's gestures. A horizontal swipe by touch steps between periods. */
export function SwipeArea({ onSwipe, onLayout, children }: SwipeAreaProps) {
  const offset = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  const swipe = Gesture.Pan()
    .withTestId('plannerSwipe')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onTouchesDown(rejectMouse)
    .onUpdate(({ translationX }) => {
      'worklet';
      offset.set(translationX * FOLLOW_RATIO);
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      'worklet';
      offset.set(withTiming(0, { duration: FADE_DURATION_MS }));
      const distance = translationX + velocityX * PROJECTION_SECONDS;
      if (isCompleted && Math.abs(distance) >= COMMIT_DISTANCE) {
        scheduleOnRN(onSwipe, distance < 0 ? 1 : -1);
      }
    });

  return (
    <GestureHandlerRootView onLayout={onLayout} style={styles.root}>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[styles.content, offsetStyle]}>{children}</Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, overflow: 'hidden' }, content: { flex: 1 } });
