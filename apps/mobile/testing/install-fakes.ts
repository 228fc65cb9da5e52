// Runs before each test file, so that the real adapters meet the fakes in place of native code.
import path from 'node:path';

import { afterAll, beforeEach, jest } from '@jest/globals';

import { bleManager } from './fakes/ble-manager.ts';
import { expoCamera } from './fakes/camera.tsx';
import { expoFileSystem, expoSharing } from './fakes/files.ts';
import { expoLocalAuthentication } from './fakes/local-authentication.ts';
import { expoLocation } from './fakes/location.ts';
import { netInfo } from './fakes/net-info.ts';
import { expoSecureStore } from './fakes/secure-store.ts';
import { expoAudio } from './fakes/speaker.ts';
import { nativeSqlite, removeDisk } from './fakes/sqlite.ts';
import { systemModules } from './fakes/system.ts';
import { resetPhone } from './phone.ts';

const FAKES = {
  ...systemModules,
  'react-native-ble-manager': bleManager,
  '@react-native-community/netinfo': netInfo,
  // expo-sqlite would otherwise dial a development server.
  'expo/devtools': { getDevToolsPluginClientAsync: () => new Promise(() => undefined) },
  // The app uses neither, but expo-router's test library would have both compiled.
  'react-native-gesture-handler/jestSetup': {},
  'react-native-reanimated': {},
  'react-native-reanimated/mock': {},
  'expo-audio': expoAudio,
  'expo-camera': expoCamera,
  'expo-file-system': expoFileSystem,
  'expo-local-authentication': expoLocalAuthentication,
  'expo-location': expoLocation,
  'expo-secure-store': expoSecureStore,
  'expo-sharing': expoSharing,
  // Only the native half, so that the library's own statements and key-value store are tested too.
  [path.join(require.resolve('expo-sqlite'), '../ExpoSQLite.js')]: nativeSqlite,
};

for (const [name, fake] of Object.entries(FAKES)) {
  jest.doMock(name, () => ({ __esModule: true, ...fake }));
}

resetPhone();
beforeEach(resetPhone);
afterAll(removeDisk);
