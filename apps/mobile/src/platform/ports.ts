import type { Ports } from '@harvest/field';
import { getRandomValues } from 'expo-crypto';

import type { BiometricPrompt } from './biometric-prompt.ts';
import { createBiometrics } from './biometrics';
import { createBluetooth } from './bluetooth/transport';
import { clock } from './clock.ts';
import { createCue } from './cue';
import { files } from './files';
import { createLocator } from './locator';
import { watchNetwork } from './network';
import { watchForeground } from './foreground.ts';
import { reportError } from './report-error.ts';
import { createDatabases } from './storage/databases';
import { preferences, secrets } from './storage/text-stores';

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
