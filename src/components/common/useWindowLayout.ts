import { Dimensions, Platform, useWindowDimensions } from 'react-native';

import {
  BREAKPOINTS,
  CRAMPED_WIDTH,
  MIN_TABLET_SIZE,
  NARROW_WIDTH,
  SHORT_HEIGHT,
} from '@/constants/layout';

/** Depends on the device and not its window, since a change of container remounts every screen. */
function canUsePanes(): boolean {
  const { width, height } = Dimensions.get('screen');
  // In a browser, the native stack collapses covered screens, which resets their lists.
  return Platform.OS === 'web' || Math.min(width, height) >= MIN_TABLET_SIZE;
}

export function useWindowLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  const usesPanes = canUsePanes();
  return {
    usesPanes,
    isNarrow: width / fontScale < NARROW_WIDTH,
    isCramped: width / fontScale < CRAMPED_WIDTH,
    isShort: height / fontScale < SHORT_HEIGHT,
    isWide: usesPanes && width >= BREAKPOINTS.sidebar,
    hasListPane: usesPanes && width >= BREAKPOINTS.listPane,
    hasTodayPane: usesPanes && width >= BREAKPOINTS.todayPane,
  };
}
