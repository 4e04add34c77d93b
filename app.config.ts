import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import { version } from './package.json';

const APP_ID = 'app.daystrand';
const APP_GROUP_ID = `group.${APP_ID}`;
const LIGHT_BACKGROUND = '#E4DFFF';
const DARK_BACKGROUND = '#05040F';
const FACE_ID_REASON = 'Face ID opens the lock and your hidden entries.';
const CAMERA_REASONS = {
  cameraPermission:
    'Daystrand uses the camera for photos and videos in your entries, and to scan codes.',
  microphonePermission: 'Daystrand records sound with the videos that you take.',
};

const TODAY_WIDGET = {
  name: 'Today',
  label: 'Today',
  description: 'Your next blocks, due items and calories',
};
const QUICK_ADD_WIDGET = { name: 'QuickAdd', label: 'Quick add', description: 'Start an entry' };

const IOS_WIDGET_OPTIONS = {
  bundleIdentifier: `${APP_ID}.widgets`,
  groupIdentifier: APP_GROUP_ID,
  widgets: [
    { ...TODAY_WIDGET, supportedFamilies: ['systemSmall', 'systemMedium', 'systemLarge'] },
    { ...QUICK_ADD_WIDGET, supportedFamilies: ['systemSmall', 'systemMedium'] },
  ].map(({ label, supportedFamilies, ...widget }) => ({
    ...widget,
    displayName: label,
    ios: { supportedFamilies },
  })),
};

const ANDROID_WIDGET_OPTIONS: WithAndroidWidgetsParams = {
  fonts: [
    './node_modules/@expo-google-fonts/oxanium/400Regular/Oxanium_400Regular.ttf',
    './node_modules/@expo-google-fonts/oxanium/600SemiBold/Oxanium_600SemiBold.ttf',
  ],
  widgets: [
    {
      ...TODAY_WIDGET,
      minWidth: '250dp',
      minHeight: '110dp',
      targetCellWidth: 4,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
      updatePeriodMillis: 30 * 60_000,
    },
    {
      ...QUICK_ADD_WIDGET,
      minWidth: '110dp',
      minHeight: '56dp',
      targetCellWidth: 4,
      targetCellHeight: 1,
      resizeMode: 'horizontal',
    },
  ],
};

// Android's shares go to native/modules/CaptureActivity.kt, which also keeps captions and text files.
const SHARING_OPTIONS = {
  ios: {
    enabled: true,
    extensionBundleIdentifier: `${APP_ID}.share`,
    appGroupId: APP_GROUP_ID,
    activationRule: {
      supportsText: true,
      supportsWebUrlWithMaxCount: 1,
      supportsImageWithMaxCount: 200,
      supportsMovieWithMaxCount: 200,
      supportsFileWithMaxCount: 200,
    },
  },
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
    infoPlist: {
      NSLocalNetworkUsageDescription: 'Daystrand connects to a sync server on this network.',
    },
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
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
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
    'expo-background-task',
    './plugins/withCaptureActivity',
    './plugins/withLauncherShortcuts',
    './plugins/withoutMlKitReporting',
    './plugins/withoutPushEntitlement',
    './plugins/withPrivateWidgetImages',
    ['expo-sharing', SHARING_OPTIONS],
    ['expo-widgets', IOS_WIDGET_OPTIONS],
    ['react-native-android-widget', ANDROID_WIDGET_OPTIONS],
  ],
};

export default config;
