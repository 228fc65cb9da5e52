import type { Ports } from '@harvest/field';
import { getRandomValues } from 'expo-crypto';

import type { BiometricPrompt } from './biometric-prompt.ts';
import { createBiometrics } from '@/platform/biometrics';
import { createBluetooth } from '@/platform/bluetooth/transport';
import { clock } from './clock.ts';
import { createCue } from '@/platform/cue';
import { files } from '@/platform/files';
import { createLocator } from '@/platform/locator';
import { watchNetwork } from '@/platform/network';
import { watchForeground } from './foreground.ts';
import { reportError } from './report-error.ts';
import { createDatabases } from '@/platform/storage/databases';
import { preferences, secrets } from '@/platform/storage/text-stores';

/** This device, as the engine sees it. Nothing is asked of the user until a port is used. */
export function createPorts(options: { biometricPrompt: BiometricPrompt }): Ports {
  return {
    clock,
    randomBytes: (length) => getRandomValues(new Uint8Array(length)),
    databases: createDatabases(),
    preferences,
    secrets,
    biometrics: createBiometrics(options.biometricPrompt),
    locator: createLocator(),
    surroundings: { watchNetwork, watchForeground },
    bluetooth: createBluetooth(),
    files,
    cue: createCue(),
    reportError,
  };
}
