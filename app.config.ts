import type { ExpoConfig } from 'expo/config';
import packageJson from './package.json';

const APPLICATION_ID = 'app.farstride.mobile';
const BACKGROUND_COLOR = '#0e0e0e';
const GPX_TYPE_IDENTIFIER = 'com.topografix.gpx';

const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_API_KEY;
const androidGoogleMapsApiKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY;

const PERMISSION_TEXTS = {
  location:
    'Farstride uses your position to guide you along a route and record your run. It stays on this phone.',
  motion: 'Farstride counts your steps to show your cadence after a run.',
  healthRead:
    'The coach reads your sleep, heart rate, HRV and VO2 Max to plan your next run. They stay on this phone.',
  // Never shown. App Store validation requires it because the HealthKit library links the write APIs.
  healthWrite: 'Farstride does not write health data.',
  bluetooth: 'Farstride connects to your heart-rate sensor during a run.',
};

const ios: ExpoConfig['ios'] = {
  bundleIdentifier: APPLICATION_ID,
  config: { usesNonExemptEncryption: false },
  infoPlist: {
    // The location, audio and background task plugins add their own modes.
    UIBackgroundModes: ['bluetooth-central'],
    // Many podcast feeds and episodes are served only over http.
    NSAppTransportSecurity: { NSAllowsArbitraryLoads: true },
    // iOS then hands over a copy, which needs no security-scoped access.
    LSSupportsOpeningDocumentsInPlace: false,
    CFBundleDocumentTypes: [
      {
        CFBundleTypeName: 'GPX route',
        CFBundleTypeRole: 'Viewer',
        LSHandlerRank: 'Alternate',
        LSItemContentTypes: [GPX_TYPE_IDENTIFIER],
      },
    ],
    UTImportedTypeDeclarations: [
      {
        UTTypeIdentifier: GPX_TYPE_IDENTIFIER,
        UTTypeDescription: 'GPX route',
        UTTypeConformsTo: ['public.xml'],
        UTTypeTagSpecification: {
          'public.filename-extension': ['gpx'],
          'public.mime-type': ['application/gpx+xml'],
        },
      },
    ],
  },
};

const android: ExpoConfig['android'] = {
  package: APPLICATION_ID,
  adaptiveIcon: {
    foregroundImage: './assets/images/adaptive-icon.png',
    monochromeImage: './assets/images/adaptive-icon-monochrome.png',
    backgroundColor: BACKGROUND_COLOR,
  },
  allowBackup: false,
  permissions: [
    'android.permission.VIBRATE',
    'android.permission.health.READ_HEALTH_DATA_IN_BACKGROUND',
    'android.permission.health.READ_HEART_RATE',
    'android.permission.health.READ_HEART_RATE_VARIABILITY',
    'android.permission.health.READ_RESTING_HEART_RATE',
    'android.permission.health.READ_SLEEP',
    'android.permission.health.READ_VO2_MAX',
  ],
  // Added by the project template or by libraries, for features that the app does not use.
  blockedPermissions: [
    'android.permission.ACCESS_NOTIFICATION_POLICY',
    'android.permission.ACCESS_WIFI_STATE',
    'android.permission.BROADCAST_CLOSE_SYSTEM_DIALOGS',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.RECORD_AUDIO',
    'android.permission.SCHEDULE_EXACT_ALARM',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ],
  intentFilters: [
    {
      action: 'VIEW',
      category: ['DEFAULT'],
      // Providers label GPX files inconsistently, and their URIs rarely include the extension.
      data: [
        'application/gpx+xml',
        'application/gpx',
        'application/xml',
        'text/xml',
        'application/octet-stream',
      ].map((mimeType) => ({ scheme: 'content', mimeType })),
    },
  ],
};

const plugins: ExpoConfig['plugins'] = [
  'expo-router',
  'expo-background-task',
  [
    'expo-splash-screen',
    { image: './assets/images/splash.png', imageWidth: 180, backgroundColor: BACKGROUND_COLOR },
  ],
  // Health Connect needs API level 26.
  ['expo-build-properties', { android: { minSdkVersion: 26, usesCleartextTraffic: true } }],
  ['expo-audio', { enableBackgroundPlayback: true, microphonePermission: false, recordAudioAndroid: false }],
  [
    'expo-location',
    {
      locationWhenInUsePermission: PERMISSION_TEXTS.location,
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      locationFullAccuracyPermission: false,
      motionUsagePermission: PERMISSION_TEXTS.motion,
      isIosBackgroundLocationEnabled: true,
      isAndroidForegroundServiceEnabled: true,
      androidForegroundServiceIcon: './assets/images/notification-icon.png',
    },
  ],
  ['expo-sensors', { motionPermission: PERMISSION_TEXTS.motion }],
  ['react-native-maps', { iosGoogleMapsApiKey, androidGoogleMapsApiKey }],
  ['react-native-ble-manager', { bluetoothAlwaysPermission: PERMISSION_TEXTS.bluetooth }],
  [
    '@kingstinct/react-native-healthkit',
    {
      NSHealthShareUsageDescription: PERMISSION_TEXTS.healthRead,
      NSHealthUpdateUsageDescription: PERMISSION_TEXTS.healthWrite,
      background: false,
    },
  ],
  'react-native-health-connect',
  './plugins/withNotifee',
  './plugins/withDataExtractionRules',
  './plugins/withoutBackgroundFetch',
];

const config: ExpoConfig = {
  name: 'Farstride',
  slug: 'farstride',
  scheme: 'farstride',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/images/icon.png',
  ios,
  android,
  plugins,
  // Mounting a Google map without a key crashes, so the app must know which platforms have one.
  extra: { googleMaps: { ios: Boolean(iosGoogleMapsApiKey), android: Boolean(androidGoogleMapsApiKey) } },
};

export default config;
