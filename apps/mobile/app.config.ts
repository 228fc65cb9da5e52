import type { ExpoConfig } from 'expo/config';

import afrikaansPrompts from './prompts/af.json';
import englishPrompts from './prompts/en.json';

const APP_ID = 'za.fieldharvest.app';
const GREEN = '#14632f';
const prompts = englishPrompts.ios;

const config: ExpoConfig = {
  name: 'Field Harvest',
  slug: 'field-harvest',
  scheme: 'fieldharvest',
  version: '0.1.0',
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  locales: { en: englishPrompts, af: afrikaansPrompts },
  experiments: { baseUrl: '/app', reactCompiler: true },
  web: { output: 'single', favicon: './assets/favicon.png' },
  ios: {
    bundleIdentifier: APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      CFBundleAllowMixedLocalizations: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_ID,
    // A restored copy would be a second phone with the same identity and the same queue.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: GREEN,
    },
    // The template and the libraries' own manifests ask for these, and nothing here uses them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    // One bundle, so that no screen waits for a download.
    ['expo-router', { asyncRoutes: false }],
    'expo-background-task',
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: GREEN }],
    ['expo-localization', { supportedLocales: ['en', 'af'] }],
    [
      'expo-camera',
      {
        cameraPermission: prompts.NSCameraUsageDescription,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: prompts.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: prompts.NSFaceIDUsageDescription }],
    [
      'expo-secure-store',
      { faceIDPermission: prompts.NSFaceIDUsageDescription, configureAndroidBackup: false },
    ],
    [
      'react-native-ble-manager',
      {
        bluetoothAlwaysPermission: prompts.NSBluetoothAlwaysUsageDescription,
        neverForLocation: true,
      },
    ],
  ],
};

export default config;
