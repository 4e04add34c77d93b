import { useWindowDimensions } from 'react-native';

import { BREAKPOINTS, NARROW_WIDTH } from '@/constants/layout';

export function useWindowLayout() {
  const { width, fontScale } = useWindowDimensions();
  return {
    isNarrow: width / fontScale < NARROW_WIDTH,
    isWide: width >= BREAKPOINTS.sidebar,
    hasListPane: width >= BREAKPOINTS.listPane,
    hasTodayPane: width >= BREAKPOINTS.todayPane,
  };
}
