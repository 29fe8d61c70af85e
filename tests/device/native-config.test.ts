import { execFileSync } from 'node:child_process';
import path from 'node:path';

import packageJson from '@/package.json';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const LANGUAGE_CODES = ['en', 'es', 'fr', 'pt', 'it', 'de', 'nl', 'ko'];

function runExpoTool(modulePath, parameters) {
  const output = execFileSync(
    process.execPath,
    [require.resolve(modulePath), ...parameters, '--json'],
    {
      cwd: PROJECT_ROOT,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      encoding: 'utf8',
    },
  );
  return JSON.parse(output);
}

let config;
let android;
let ios;

beforeAll(() => {
  config = runExpoTool('expo/bin/cli', ['config', '--type', 'introspect']);
  ({ android, ios } = config._internal.modResults);
});

describe('Android', () => {
  const getApplication = () => android.manifest.manifest.application[0];
  const getGradleProperty = (key) =>
    android.gradleProperties.find((item) => item.key === key).value;

  function getPermissions(mergeRule) {
    return android.manifest.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] === mergeRule)
      .map(({ $ }) => $['android:name'])
      .sort();
  }

  test('requests only the needed permissions', () => {
    expect(getPermissions(undefined)).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.RECORD_AUDIO',
      'android.permission.VIBRATE',
      'com.android.vending.BILLING',
    ]);
  });

  test('removes the permissions that libraries add', () => {
    expect(getPermissions('remove')).toEqual([
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'com.google.android.gms.permission.AD_ID',
    ]);
  });

  test('turns backup and device transfer off', () => {
    expect(getApplication().$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test('declares no background service', () => {
    expect(getApplication().service).toBeUndefined();
  });

  test('raises the storage limit to 256 MB', () => {
    expect(getGradleProperty('AsyncStorage_db_size_in_MB')).toBe('256');
  });

  test('builds expo-camera without ML Kit, which its prebuilt library contains', () => {
    expect(getGradleProperty('expo.camera.barcode-scanner-enabled')).toBe('false');
    expect(packageJson.expo.autolinking.android.buildFromSource).toContain('expo-camera');
  });

  test('removes the download of the barcode scanner', () => {
    expect(getApplication()['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.mlkit.vision.DEPENDENCIES', 'tools:node': 'remove' },
    });
  });
});

describe('iOS', () => {
  test('describes only the camera, the microphone and the development launcher', () => {
    // expo-dev-launcher's build phase strips its local network entry from release builds.
    expect(
      Object.keys(ios.infoPlist)
        .filter((key) => key.endsWith('UsageDescription'))
        .sort(),
    ).toEqual([
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSMicrophoneUsageDescription',
    ]);
  });

  test('declares no background mode', () => {
    expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
  });

  test('declares no tracking and no collected data in the privacy manifest', () => {
    expect(config.ios.privacyManifests).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test('declares the eight languages', () => {
    expect(ios.infoPlist.CFBundleLocalizations).toEqual(LANGUAGE_CODES);
  });

  test.each(['NSCameraUsageDescription', 'NSMicrophoneUsageDescription'])(
    'has a different %s in each language',
    (key) => {
      const texts = LANGUAGE_CODES.map((language) => config.locales[language].ios[key]);

      expect(new Set(texts.filter(Boolean)).size).toBe(8);
    },
  );

  test('allows landscape on iPad only', () => {
    expect(ios.infoPlist.UISupportedInterfaceOrientations).not.toContain(
      'UIInterfaceOrientationLandscapeLeft',
    );
    expect(ios.infoPlist['UISupportedInterfaceOrientations~ipad']).toContain(
      'UIInterfaceOrientationLandscapeLeft',
    );
  });
});

test.each(['apple', 'android'])('autolinking resolves both local modules for %s', (platform) => {
  const { modules } = runExpoTool('expo/bin/autolinking', ['resolve', '--platform', platform]);

  expect(modules.map((module) => module.packageName)).toEqual(
    expect.arrayContaining(['frame-reader', 'store-billing']),
  );
});
