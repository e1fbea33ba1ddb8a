import type { ExpoConfig } from 'expo/config';

const API_URL = process.env.API_URL;
const APP_ID = process.env.APP_ID ?? 'app.keepsight';

if (API_URL && !API_URL.startsWith('https://')) throw new Error(`API_URL=${API_URL} must start with https://`);

const DARK_BACKGROUND = '#090B11';
const LIGHT_BACKGROUND = '#F5F7FC';
const BRAND_COLOR = '#6B96FF';

/** Permissions that the template or a library declares for a feature that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'com.google.android.c2dm.permission.RECEIVE',
];

const config: ExpoConfig = {
  name: 'Keepsight',
  slug: 'keepsight',
  scheme: 'keepsight',
  version: '1.0.0',
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      // Only a development build, which has no API_URL, may reach a dev server over HTTP.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: !API_URL },
      RCTAsyncStorageExcludeFromBackup: true,
    },
  },
  android: {
    package: APP_ID,
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: DARK_BACKGROUND,
    },
  },
  plugins: [
    'expo-router',
    './plugins/withYandexMapsLite',
    './plugins/withoutRemotePush',
    ['expo-build-properties', { android: { minSdkVersion: 26, usesCleartextTraffic: false } }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 120,
        backgroundColor: LIGHT_BACKGROUND,
        dark: { image: './assets/splash-dark.png', backgroundColor: DARK_BACKGROUND },
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-camera', { cameraPermission: 'Keepsight uses the camera to scan a device label.' }],
    [
      'expo-audio',
      {
        microphonePermission: 'Keepsight uses the microphone to record the voice messages that you send.',
        enableBackgroundPlayback: false,
      },
    ],
    ['expo-image-picker', { photosPermission: 'Keepsight uses the photo that you choose for your pet’s profile.' }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Keepsight shows where you are on the map, and the way from you to your device.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'react-native-audio-api',
      {
        iosBackgroundMode: false,
        androidForegroundService: false,
        androidPermissions: [],
        disableFFmpeg: true,
        disableStaticExternalLibs: true,
      },
    ],
  ],
  extra: { apiUrl: API_URL, sentryDsn: process.env.SENTRY_DSN, yandexMapsApiKey: process.env.YANDEX_MAPS_API_KEY },
};

export default config;
