import { requireNativeModule, type NativeModule } from 'expo';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';

/** Implemented in native/modules/AppSwitcherCover.swift. */
declare class AppSwitcherCoverModule extends NativeModule {
  setEnabled(isEnabled: boolean): Promise<void>;
}

/** Android blanks its preview only for a secure window, which also blocks screenshots. */
export async function setAppSwitcherCovered(isCovered: boolean): Promise<void> {
  if (Platform.OS === 'android') {
    await (isCovered ? preventScreenCaptureAsync() : allowScreenCaptureAsync());
  } else if (Platform.OS === 'ios') {
    await requireNativeModule<AppSwitcherCoverModule>('AppSwitcherCover').setEnabled(isCovered);
  }
}
