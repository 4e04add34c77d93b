import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

import { ScreenFocusContext } from './screenFocus';

/** Makes Android's Back call `onBack` instead of leaving the screen, unless it is `undefined`. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  const isEnabled = use(ScreenFocusContext) && onBack !== undefined && Platform.OS === 'android';
  const handleBack = useEffectEvent(() => {
    onBack?.();
    return true;
  });

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, [isEnabled]);
}
