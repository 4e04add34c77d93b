import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

const FULL_BLUR_INTENSITY = 1;

/** Android blanks its preview only for a secure window, which also blocks screenshots. */
export async function setAppSwitcherCovered(isCovered: boolean): Promise<void> {
  if (Platform.OS === 'android') {
    await (isCovered ? preventScreenCaptureAsync() : allowScreenCaptureAsync());
  } else if (Platform.OS === 'ios') {
    await (isCovered
      ? enableAppSwitcherProtectionAsync(FULL_BLUR_INTENSITY)
      : disableAppSwitcherProtectionAsync());
  }
}
