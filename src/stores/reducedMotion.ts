import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** Mirrors the system's Reduce Motion setting. */
export const useReducedMotionStore = create<{ isEnabled: boolean }>((set) => {
  const setEnabled = (isEnabled: boolean) => set({ isEnabled });
  void AccessibilityInfo.isReduceMotionEnabled().then(setEnabled);
  AccessibilityInfo.addEventListener('reduceMotionChanged', setEnabled);
  return { isEnabled: false };
});
