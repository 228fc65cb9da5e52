import { execFileSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from '@jest/globals';
import { Platform } from 'react-native';

const APP = path.join(__dirname, '..');
const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

function expo(...command) {
  return JSON.parse(
    execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...command], {
      cwd: APP,
      env,
      encoding: 'utf8',
    }),
  );
}

const config = expo('config', '--type', 'introspect', '--json');
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

/** Gradle adds these to the app's own, so the generated manifest alone does not tell all. */
function librariesPermissions() {
  const names = Object.keys(require('../package.json').dependencies).join(',');
  return globSync(`../../node_modules/{${names}}/android/src/main/AndroidManifest.xml`, {
    cwd: APP,
  })
    .flatMap((file) => [
      ...readFileSync(path.join(APP, file), 'utf8').matchAll(
        /<uses-permission[^>]*android:name="([^"]+)"/g,
      ),
    ])
    .map(([, name]) => name);
}

if (Platform.OS === 'android') {
  test('Android is asked for exactly the permissions that the app uses', () => {
    const own = [...manifest['uses-permission'], ...(manifest['uses-permission-sdk-23'] ?? [])].map(
      ({ $ }) => $,
    );
    const asked = new Set([...own.map((each) => each['android:name']), ...librariesPermissions()]);
    for (const each of own) if (each['tools:node'] === 'remove') asked.delete(each['android:name']);
    expect([...asked].map((name) => name.replace('android.permission.', '')).sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'CAMERA',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECEIVE_BOOT_COMPLETED',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  test('the Bluetooth plugin does not cap location at Android 11', () => {
    expect(manifest['uses-permission-sdk-23']).toBeUndefined();
  });

  test('Android backup is off', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });
} else {
  const PROMPTS = [
    'NSBluetoothAlwaysUsageDescription',
    'NSCameraUsageDescription',
    'NSFaceIDUsageDescription',
    'NSLocationWhenInUseUsageDescription',
  ];

  test('iOS is asked for exactly the permissions that the app uses', () => {
    const asked = Object.keys(ios.infoPlist).filter((key) => key.includes('UsageDescription'));
    // The development client adds this one, and a build phase of its own takes it out of a release.
    expect(asked.sort()).toEqual([...PROMPTS, 'NSLocalNetworkUsageDescription'].sort());
    expect(ios.infoPlist.UIBackgroundModes).toEqual(['fetch', 'processing']);
    expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });

  test.each(PROMPTS)('%s is in English and in Afrikaans', (key) => {
    expect(config.locales.en.ios[key]).toBe(ios.infoPlist[key]);
    expect(config.locales.af.ios[key]).toContain('Field Harvest');
    expect(config.locales.af.ios[key]).not.toBe(ios.infoPlist[key]);
  });
}
