import { useEffect, useState } from 'react';
import { Animated, Platform, type ViewProps } from 'react-native';

import { FADE_DURATION_MS } from '@/constants/motion';
import { useReducedMotionStore } from '@/stores/reducedMotion';

/** Fades in on mount while rising by `offsetY`. */
export function FadeIn({ offsetY = 0, style, ...props }: ViewProps & { offsetY?: number }) {
  const isMotionReduced = useReducedMotionStore((state) => state.isEnabled);
  const [progress] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));

  useEffect(() => {
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: FADE_DURATION_MS,
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return () => animation.stop();
  }, [progress]);

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [offsetY, 0] });
  return (
    <Animated.View {...props} style={[style, { opacity: progress, transform: [{ translateY }] }]} />
  );
}
