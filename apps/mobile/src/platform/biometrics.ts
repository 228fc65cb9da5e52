import type { Biometrics } from '@harvest/field';
import {
  authenticateAsync,
  hasHardwareAsync,
  isEnrolledAsync,
  type LocalAuthenticationError,
} from 'expo-local-authentication';

import type { BiometricPrompt } from './biometric-prompt.ts';
import { reportError } from './report-error.ts';

const CANCELLATIONS: readonly LocalAuthenticationError[] = [
  'user_cancel',
  'user_fallback',
  'system_cancel',
  'app_cancel',
];

/** The phone's face or fingerprint check. */
export function createBiometrics(prompt: BiometricPrompt): Biometrics {
  async function verify(): ReturnType<Biometrics['verify']> {
    try {
      const { message, cancel } = prompt();
      const answer = await authenticateAsync({
        promptMessage: message,
        cancelLabel: cancel,
        // A farm phone's passcode is known to more people than its supervisor.
        disableDeviceFallback: true,
        fallbackLabel: '',
      });
      if (answer.success) return 'verified';
      return CANCELLATIONS.includes(answer.error) ? 'cancelled' : 'failed';
    } catch (error) {
      reportError(error);
      return 'failed';
    }
  }

  return {
    isAvailable: async () => (await hasHardwareAsync()) && isEnrolledAsync(),
    enrol: async () => (await verify()) === 'verified',
    verify,
  };
}
