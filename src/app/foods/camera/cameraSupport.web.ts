import { Camera, CameraView } from 'expo-camera';

import type { CameraSupport } from './types';

export const cameraSupport: CameraSupport = {
  async requestAccess() {
    if (!(await CameraView.isAvailableAsync())) return 'unavailable';
    const { granted } = await Camera.requestCameraPermissionsAsync();
    if (!granted) return 'denied';

    // expo-camera decodes with this package, which by default loads its WebAssembly from a CDN.
    const { prepareZXingModule } = await import('barcode-detector');
    prepareZXingModule({ overrides: { locateFile } });
    return 'granted';
  },
  deniedInstructions: 'To scan, allow the camera in this site’s settings, next to the address bar.',
  hasTorch: false,
};

function locateFile(fileName: string): string {
  return `/generated/${fileName}`;
}
