import { useWindowDimensions } from 'react-native';

import { BREAKPOINTS } from '@/constants/layout';

export function useWindowLayout() {
  const { width } = useWindowDimensions();
  return {
    isWide: width >= BREAKPOINTS.sidebar,
    hasListPane: width >= BREAKPOINTS.listPane,
    hasTodayPane: width >= BREAKPOINTS.todayPane,
  };
}
