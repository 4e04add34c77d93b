import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'app.daystrand';
const LIGHT_BACKGROUND = '#E4DFFF';
const DARK_BACKGROUND = '#05040F';
const FACE_ID_REASON = 'Face ID opens the lock and your hidden entries.';
const CAMERA_REASONS = {
  cameraPermission:
    'Daystrand uses the camera for photos and videos in your entries, and to scan codes.',
  microphonePermission: 'Daystrand records sound with the videos that you take.',
};

const config: ExpoConfig = {
  name: 'Daystrand',
  slug: 'daystrand',
  version,
  scheme: 'daystrand',
  icon: './assets/images/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
  },
  android: {
    package: APP_ID,
    // The journal must not reach the system's cloud backup.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: '#14085C',
    },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_CALENDAR',
      'android.permission.RECORD_AUDIO',
    ],
  },
  web: { output: 'single', favicon: './assets/images/favicon.png' },
  experiments: { reactCompiler: true, inlineModules: { watchedDirectories: ['native/modules'] } },
  plugins: [
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash-light.png',
        imageWidth: 160,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/images/splash-dark.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_REASON }],
    ['expo-secure-store', { faceIDPermission: FACE_ID_REASON, configureAndroidBackup: false }],
    [
      'expo-calendar',
      {
        calendarPermission:
          'Daystrand shows your events in the planner and warns of overlaps. It never changes them.',
        remindersPermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        ...CAMERA_REASONS,
        photosPermission:
          'Daystrand copies the photos and videos that you choose into your entries.',
      },
    ],
    ['expo-camera', { ...CAMERA_REASONS, recordAudioAndroid: false }],
    'expo-localization',
    'expo-sqlite',
    './plugins/withoutMlKitReporting',
  ],
};

export default config;
