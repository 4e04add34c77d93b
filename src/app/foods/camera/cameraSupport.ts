import { Camera } from 'expo-camera';
import { Linking } from 'react-native';

import type { CameraSupport } from './types';

export const cameraSupport: CameraSupport = {
  async requestAccess() {
    const { granted } = await Camera.requestCameraPermissionsAsync();
    return granted ? 'granted' : 'denied';
  },
  deniedInstructions: 'To scan, allow the camera for Daystrand in your device’s settings.',
  openSettings: () => Linking.openSettings(),
  hasTorch: true,
};
