const { version } = require('./package.json');

const APPLICATION_ID = process.env.FLAREPATH_APPLICATION_ID ?? 'app.flarepath';
const BRAND_COLOR = '#003F75';
const CAMERA_PERMISSION_TEXT =
  'Flarepath uses the camera to scan airport codes and serial numbers, and to photograph lights.';
const PHOTOS_PERMISSION_TEXT =
  'Flarepath attaches the photos that you choose to inspections and fault reports.';
const LOCATION_PERMISSION_TEXT =
  'Flarepath shows your position on the airfield and lists the nearest lights. It is never stored or sent.';

// Declared by Expo's template or by a library, for features that the app does not use.
const UNUSED_ANDROID_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'RECORD_AUDIO',
  'SYSTEM_ALERT_WINDOW',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
];

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Flarepath',
  slug: 'flarepath',
  scheme: 'flarepath',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  // Read here and not inlined by Metro, whose cache would keep the value of an earlier build.
  extra: { apiUrl: process.env.EXPO_PUBLIC_API_URL },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    infoPlist: { NSLocationWhenInUseUsageDescription: LOCATION_PERMISSION_TEXT },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // A backup would copy maintenance records to a personal cloud account.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
  },
  plugins: [
    '@maplibre/maplibre-react-native',
    '@react-native-community/datetimepicker',
    '@react-native-vector-icons/material-design-icons',
    [
      'expo-camera',
      { cameraPermission: CAMERA_PERMISSION_TEXT, microphonePermission: false, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PERMISSION_TEXT,
        photosPermission: PHOTOS_PERMISSION_TEXT,
        microphonePermission: false,
      },
    ],
    'expo-localization',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
    './plugins/withAsyncStorageSize',
    './plugins/withLegacyCameraStorage',
  ],
};
