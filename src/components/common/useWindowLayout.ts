import { useWindowDimensions } from 'react-native';

import { BREAKPOINTS, NARROW_WIDTH, SHORT_HEIGHT } from '@/constants/layout';

export function useWindowLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isNarrow: width / fontScale < NARROW_WIDTH,
    isShort: height / fontScale < SHORT_HEIGHT,
    isWide: width >= BREAKPOINTS.sidebar,
    hasListPane: width >= BREAKPOINTS.listPane,
    hasTodayPane: width >= BREAKPOINTS.todayPane,
  };
}
