import type { Biometrics } from '@harvest/field';

import type { BiometricPrompt } from './biometric-prompt.ts';
import { secrets } from '@/platform/storage/text-stores';

const CREDENTIAL_KEY = 'webauthn-credential';
const ES256 = -7;
const RS256 = -257;

/** No server checks the answer, so the challenge and the user's id only have to be there. */
function randomId(): Uint8Array<ArrayBuffer> {
  return crypto.getRandomValues(new Uint8Array(32));
}

async function enrol(accountName: string): Promise<boolean> {
  const credential = await navigator.credentials.create({
    publicKey: {
      challenge: randomId(),
      rp: { name: document.title },
      user: { id: randomId(), name: accountName, displayName: accountName },
      pubKeyCredParams: [ES256, RS256].map((alg) => ({ type: 'public-key', alg })),
      authenticatorSelection: {
        authenticatorAttachment: 'platform',
        residentKey: 'discouraged',
        userVerification: 'required',
      },
    },
  });
  if (!(credential instanceof PublicKeyCredential)) return false;
  await secrets.set(CREDENTIAL_KEY, new Uint8Array(credential.rawId).join(','));
  return true;
}

async function verify(): Promise<boolean> {
  const stored = await secrets.get(CREDENTIAL_KEY);
  if (stored === null) return false;
  const id = Uint8Array.from(stored.split(','), Number);
  const credential = await navigator.credentials.get({
    publicKey: {
      challenge: randomId(),
      allowCredentials: [{ type: 'public-key', id, transports: ['internal'] }],
      userVerification: 'required',
    },
  });
  return credential !== null;
}

/**
 * The device's own lock, through WebAuthn. The browser words its own prompt, and by design gives
 * one error for a cancelled prompt and a wrong finger, so both count as a failure.
 */
export const createBiometrics: (prompt: BiometricPrompt) => Biometrics = () => ({
  isAvailable: async () =>
    'PublicKeyCredential' in window &&
    PublicKeyCredential.isUserVerifyingPlatformAuthenticatorAvailable(),
  enrol: (accountName) => enrol(accountName).catch(() => false),
  verify: async () => ((await verify().catch(() => false)) ? 'verified' : 'failed'),
});
