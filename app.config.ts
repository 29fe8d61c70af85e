import type { ExpoConfig } from 'expo/config';

import permissionTexts from './constants/permission-texts.json';

const APPLICATION_ID = 'com.sayfari.app';
const SKY_COLOR = '#5C94FC';

const cameraPermission = permissionTexts.en.ios.NSCameraUsageDescription;
const microphonePermission = permissionTexts.en.ios.NSMicrophoneUsageDescription;

const config: ExpoConfig = {
  name: 'Sayfari',
  slug: 'sayfari',
  version: '1.0.0',
  // Applies to phones. Tablets rotate: see `supportsTablet` and with-android-tablet-rotation.
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: permissionTexts,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
      // The reasons that the privacy manifests of React Native and the linked modules declare.
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
          NSPrivacyAccessedAPITypeReasons: ['CA92.1'],
        },
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryFileTimestamp',
          NSPrivacyAccessedAPITypeReasons: ['C617.1', '0A2A.1', '3B52.1'],
        },
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategorySystemBootTime',
          NSPrivacyAccessedAPITypeReasons: ['35F9.1'],
        },
        {
          NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
          NSPrivacyAccessedAPITypeReasons: ['E174.1', '85F4.1'],
        },
      ],
    },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: SKY_COLOR },
    allowBackup: false,
    permissions: ['android.permission.ACCESS_NETWORK_STATE', 'com.android.vending.BILLING'],
    // Added by the project template or by a library, and not used by the app.
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.gms.permission.AD_ID',
    ],
  },
  plugins: [
    ['expo-camera', { cameraPermission, microphonePermission, barcodeScannerEnabled: false }],
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
    ['expo-localization', { supportedLocales: Object.keys(permissionTexts), supportsRTL: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 200, backgroundColor: SKY_COLOR },
    ],
    // Absolute paths, because the project root in dev/ loads this file too.
    require.resolve('./plugins/with-android-backup-disabled'),
    require.resolve('./plugins/with-android-barcode-download-disabled'),
    require.resolve('./plugins/with-android-storage-limit'),
    require.resolve('./plugins/with-android-tablet-rotation'),
    require.resolve('./plugins/with-classifier-check'),
  ],
};

export default config;
