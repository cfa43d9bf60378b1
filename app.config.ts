import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';

import { URL_SCHEME } from './domain/links/links';
import { version } from './package.json';
import { COLORS } from './src/theme/colors';
import { WIDGET_NAME } from './src/widgets/widgetName';

/** The iOS bundle identifier and the Android package. It must match the Firebase config files. */
const APP_ID = 'com.basin.skincare';
const APP_GROUP = `group.${APP_ID}`;

const WIDGET_TITLE = 'Routine and streak';
const WIDGET_DESCRIPTION = "Your streak, today's progress and the routine that's next.";

const permissionTexts = {
  cameraPermission: 'Basin uses the camera to scan your skin and to read ingredient labels.',
  microphonePermission: false,
};

const iosWidgets = {
  bundleIdentifier: `${APP_ID}.widgets`,
  groupIdentifier: APP_GROUP,
  widgets: [
    {
      name: WIDGET_NAME,
      displayName: WIDGET_TITLE,
      description: WIDGET_DESCRIPTION,
      ios: {
        supportedFamilies: [
          'systemSmall',
          'systemMedium',
          'accessoryCircular',
          'accessoryRectangular',
          'accessoryInline',
        ],
      },
    },
  ],
};

const androidWidgets: WithAndroidWidgetsParams = {
  fonts: [
    './node_modules/@expo-google-fonts/instrument-serif/400Regular/InstrumentSerif_400Regular.ttf',
  ],
  widgets: [
    {
      name: WIDGET_NAME,
      label: WIDGET_TITLE,
      description: WIDGET_DESCRIPTION,
      previewImage: './assets/widget-preview.png',
      minWidth: '140dp',
      minHeight: '140dp',
      targetCellWidth: 4,
      targetCellHeight: 2,
      resizeMode: 'horizontal',
      // The shortest period that Android allows.
      updatePeriodMillis: 30 * 60 * 1000,
    },
  ],
};

const config: ExpoConfig = {
  name: 'Basin',
  slug: 'basin',
  scheme: URL_SCHEME,
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    // The phone holds the only copy of the history, so it belongs in the device backup.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#0E1A30',
    },
  },
  plugins: [
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: COLORS.light.background,
        dark: { image: './assets/splash-icon.png', backgroundColor: COLORS.dark.background },
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: COLORS.light.accent }],
    [
      'expo-camera',
      { ...permissionTexts, recordAudioAndroid: false, barcodeScannerEnabled: false },
    ],
    [
      'expo-image-picker',
      {
        ...permissionTexts,
        photosPermission: 'Basin uses the photo you choose to scan your skin or to read a label.',
      },
    ],
    ['./plugins/withAsyncStorageLimit.ts', { sizeMb: 100 }],
    // A plugin runs after those listed below it. Xcode reports a dependency cycle unless the
    // dSYM upload phase follows the phase that embeds the widget extension.
    [
      './plugins/withCrashlytics.ts',
      {
        iosConfigFile: process.env.GOOGLE_SERVICE_INFO_PLIST ?? './GoogleService-Info.plist',
        androidConfigFile: process.env.GOOGLE_SERVICES_JSON ?? './google-services.json',
      },
    ],
    ['./plugins/withSiriIntents.ts', { appGroup: APP_GROUP }],
    './plugins/withAndroidShortcuts.ts',
    './plugins/withoutRepeatedLaunchLink.ts',
    ['expo-widgets', iosWidgets],
    ['react-native-android-widget', androidWidgets],
  ],
};

export default config;
