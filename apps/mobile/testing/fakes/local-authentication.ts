import type {
  LocalAuthenticationError,
  LocalAuthenticationOptions,
} from 'expo-local-authentication';

export const biometrics = {
  isEnrolled: true,
  /** How the next prompts end. After these, the finger matches. */
  errors: [] as LocalAuthenticationError[],
  /** The message of each prompt that was shown. */
  prompts: [] as (string | undefined)[],
  reset(): void {
    Object.assign(biometrics, { isEnrolled: true, errors: [], prompts: [] });
  },
};

export const expoLocalAuthentication = {
  hasHardwareAsync: async () => true,
  isEnrolledAsync: async () => biometrics.isEnrolled,
  async authenticateAsync({ promptMessage, disableDeviceFallback }: LocalAuthenticationOptions) {
    biometrics.prompts.push(promptMessage);
    const error = biometrics.isEnrolled ? biometrics.errors.shift() : 'not_enrolled';
    // Unless told not to, the system goes on to the passcode, which the whole team knows.
    const usesPasscode = error === 'authentication_failed' && !disableDeviceFallback;
    return error === undefined || usesPasscode ? { success: true } : { success: false, error };
  },
};
