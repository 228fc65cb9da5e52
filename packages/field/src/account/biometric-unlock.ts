import { accept, refuse, type Result } from '@harvest/domain';
import { computed, signal, type ReadonlySignal } from '@preact/signals-core';

import type { Ports } from '../ports.ts';
import type { Vault } from './vault.ts';

const MAX_BIOMETRIC_FAILURES = 3;

/** `needs_password` follows three failures or an expired session. */
type BiometricState = 'unavailable' | 'unasked' | 'off' | 'on' | 'needs_password';
export type BiometricRefusal = 'failed' | 'cancelled' | 'needs_password';

/** Face or fingerprint in place of the password. It needs no signal. */
export interface BiometricUnlock {
  state: ReadonlySignal<BiometricState>;
  /** Turning it on asks for the face or finger once. Gives whether it is now on. */
  setEnabled: (enabled: boolean) => Promise<boolean>;
  unlock: () => Promise<Result<void, BiometricRefusal>>;
}

/** `onVerified` opens the remembered account. */
export function createBiometricUnlock(
  ports: Pick<Ports, 'biometrics' | 'reportError'>,
  vault: Vault,
  foreground: ReadonlySignal<boolean>,
  onVerified: () => void,
): BiometricUnlock {
  const { biometrics } = ports;
  const isAvailable = signal(false);
  // A finger can be enrolled or removed in the system's settings at any time.
  foreground.subscribe(() => {
    biometrics
      .isAvailable()
      .then((available) => (isAvailable.value = available), ports.reportError);
  });

  const state = computed((): BiometricState => {
    const account = vault.account.value;
    if (account === null || !isAvailable.value) return 'unavailable';
    if (account.biometrics !== 'on') return account.biometrics;
    const isSpent = account.biometricFailures >= MAX_BIOMETRIC_FAILURES;
    return isSpent || account.refreshToken === null ? 'needs_password' : 'on';
  });

  return {
    state,
    async setEnabled(enabled) {
      const user = vault.account.value?.user;
      if (user === undefined || (enabled && !(await biometrics.enrol(user.email)))) return false;
      const fields = { biometrics: enabled ? 'on' : 'off', biometricFailures: 0 } as const;
      await vault.update(user.id, fields).catch(ports.reportError);
      return vault.account.value?.biometrics === 'on';
    },
    async unlock() {
      const account = vault.account.value;
      if (account === null || state.value !== 'on') return refuse('needs_password');
      const answer = await biometrics.verify();
      if (answer === 'cancelled') return refuse(answer);
      const biometricFailures = answer === 'verified' ? 0 : account.biometricFailures + 1;
      await vault.update(account.user.id, { biometricFailures }).catch(ports.reportError);
      if (answer === 'failed') {
        return refuse(biometricFailures < MAX_BIOMETRIC_FAILURES ? 'failed' : 'needs_password');
      }
      onVerified();
      return accept(undefined);
    },
  };
}
