import { selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

import { useReducedMotionStore } from '@/stores/reducedMotion';

/** The feedback for lift, drop and check. */
export function playHapticTick(): void {
  if (Platform.OS === 'web' || useReducedMotionStore.getState().isEnabled) return;
  void selectionAsync();
}
