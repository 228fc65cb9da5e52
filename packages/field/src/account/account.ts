import {
  accept,
  isPassingFailure,
  MAX_EMAIL_LENGTH,
  MAX_PASSWORD_LENGTH,
  refuse,
} from '@harvest/domain';
import type { ApiFailure, Result, Session, User } from '@harvest/domain';
import { computed, signal, type ReadonlySignal } from '@preact/signals-core';

import { derivedId } from '../ids.ts';
import { createTurns } from '../in-turn.ts';
import type { StoreProblem } from '../store/open-store.ts';
import type { Workspace } from '../workspace.ts';
import { orStorageFailed } from '../writing.ts';
import { createBiometricUnlock, type BiometricUnlock } from './biometric-unlock.ts';
import { hashPassword, isPassword, OFFLINE_PASSWORD_TRIES } from './offline-password.ts';
import { bagsLeftBehind, openSeat, type Seat, type SeatOptions } from './seat.ts';
import { openVault, sessionFields, type StoredAccount } from './vault.ts';

export type AccountState =
  | { stage: 'signed_out' }
  | { stage: 'locked'; user: User; waiting: number }
  | { stage: 'store_problem'; problem: StoreProblem }
  | { stage: 'open'; workspace: Workspace };

export type SignInRefusal =
  | ApiFailure
  /** The password is not the one that last worked here, and the server cannot be asked. */
  | 'wrong_offline'
  | 'offline_tries_used'
  /** Another user's bags are still on this phone. */
  | 'bags_waiting'
  | 'storage_failed';

interface SignIn {
  email: string;
  password: string;
  /** Go ahead although the last user's bags then wait until that user signs in again. */
  despiteWaitingBags?: boolean;
}

/** Who is using the phone, for one server. */
export interface Account {
  state: ReadonlySignal<AccountState>;
  biometrics: BiometricUnlock;
  /** Signs in, or unlocks the remembered account, with or without signal. The queue is kept. */
  signIn: (entered: SignIn) => Promise<Result<void, SignInRefusal>>;
  /** Forgets the account and keeps its store. */
  signOut: () => Promise<Result<void, 'bags_waiting' | 'storage_failed'>>;
  /** Tries a store again that was in use or could not be read. */
  reopenStore: () => Promise<void>;
  /** One try at the queue, locked or not, for a background task. */
  uploadNow: () => Promise<void>;
  close: () => Promise<void>;
}

/** Opens the remembered account, locked, if there is one. */
export async function openAccount(given: Omit<SeatOptions, 'vault'>): Promise<Account> {
  const { ports, services, preferences } = given;
  const owner = derivedId(services.address, preferences.deviceId);
  const vault = await openVault(ports.secrets, owner);
  const options = { ...given, vault };
  const seat = signal<Seat | null>(null);
  const inTurn = createTurns();

  async function reseat(accessToken: string | null, isUnlocked: boolean): Promise<void> {
    const [leaving, account] = [seat.value, vault.account.value];
    seat.value = null;
    await leaving?.close();
    const next = account && (await openSeat(options, account, accessToken));
    if (isUnlocked) next?.unlock();
    seat.value = next;
  }

  async function uploadNow(): Promise<void> {
    const workspace = seat.value?.workspace;
    if (typeof workspace === 'object') await workspace.queue.retryNow();
  }

  function endOnServer(refreshToken: string | null | undefined): void {
    if (refreshToken) void services.auth.signOut(refreshToken);
  }

  /** The try is counted before it is made, so that killing the app does not give it back. */
  async function isOfflinePassword(account: StoredAccount, password: string): Promise<boolean> {
    if (account.passwordFailures >= OFFLINE_PASSWORD_TRIES) return false;
    const note = (fields: Partial<StoredAccount>): Promise<void> =>
      vault.update(account.user.id, fields).catch(ports.reportError);
    await note({ passwordFailures: account.passwordFailures + 1 });
    if (!(await isPassword(account.password, password))) return false;
    await note({ passwordFailures: 0, biometricFailures: 0 });
    return true;
  }

  async function takeSession(session: Session, password: string): Promise<void> {
    const before = vault.account.value;
    const isSameUser = before?.user.id === session.user.id;
    const hash = await hashPassword(ports, password);
    await vault.replace(() => ({
      ...sessionFields(session),
      owner,
      password: hash,
      passwordFailures: 0,
      biometrics: isSameUser ? before.biometrics : 'unasked',
      biometricFailures: 0,
    }));
    endOnServer(before?.refreshToken);
    if (!isSameUser) return reseat(session.accessToken, true);
    seat.value?.tokens.adopt(session.accessToken);
    seat.value?.unlock();
    void uploadNow();
  }

  async function signInOnline(entered: SignIn): Promise<Result<void, SignInRefusal>> {
    const { email, password } = entered;
    const reply = await services.auth.signIn({ email, password, deviceId: preferences.deviceId });
    if (!reply.ok) return reply;
    const session = reply.value;
    if (vault.account.value?.user.id !== session.user.id && !entered.despiteWaitingBags) {
      await uploadNow();
      if (bagsLeftBehind(seat.value) > 0) {
        endOnServer(session.refreshToken);
        return refuse('bags_waiting');
      }
    }
    await takeSession(session, password);
    return accept(undefined);
  }

  async function signInAgain(
    account: StoredAccount,
    entered: SignIn,
  ): Promise<Result<void, SignInRefusal>> {
    const isLocked = seat.value?.isUnlocked.value === false;
    const matches = isLocked && (await isOfflinePassword(account, entered.password));
    // With a live session the phone does not wait for the server, which may take 15 s to fail.
    const online = matches && account.refreshToken !== null ? null : await signInOnline(entered);
    if (online?.ok) return online;
    const isUnheard = online === null || isPassingFailure(online.code);
    // Whatever the server says, the user must be able to reach their bags and save them to a file.
    if (matches && (isUnheard || bagsLeftBehind(seat.value) > 0)) {
      seat.value?.unlock();
      return accept(undefined);
    }
    if (online !== null && (!isLocked || online.code !== 'no_connection')) return online;
    const isSpent = account.passwordFailures + 1 >= OFFLINE_PASSWORD_TRIES;
    return refuse(isSpent ? 'offline_tries_used' : 'wrong_offline');
  }

  function signIn(typed: SignIn): Promise<Result<void, SignInRefusal>> {
    const entered = { ...typed, email: typed.email.trim().toLowerCase() };
    if (entered.email.length > MAX_EMAIL_LENGTH || entered.password.length > MAX_PASSWORD_LENGTH) {
      return Promise.resolve(refuse('wrong_credentials'));
    }
    const account = vault.account.value;
    const isRemembered = account?.user.email.toLowerCase() === entered.email;
    return isRemembered ? signInAgain(account, entered) : signInOnline(entered);
  }

  async function signOut(): Promise<Result<void, 'bags_waiting'>> {
    if (bagsLeftBehind(seat.value) > 0) return refuse('bags_waiting');
    const refreshToken = vault.account.value?.refreshToken;
    await vault.replace(() => null);
    endOnServer(refreshToken);
    await reseat(null, false);
    return accept(undefined);
  }

  await reseat(null, false);
  return {
    state: computed((): AccountState => {
      const [now, account] = [seat.value, vault.account.value];
      if (now === null || account === null) return { stage: 'signed_out' };
      const { workspace } = now;
      if (typeof workspace === 'string') return { stage: 'store_problem', problem: workspace };
      if (now.isUnlocked.value) return { stage: 'open', workspace };
      return { stage: 'locked', user: account.user, waiting: workspace.queue.count.value };
    }),
    biometrics: createBiometricUnlock(ports, vault, given.foreground, () => seat.value?.unlock()),
    signIn: (entered) => inTurn(() => orStorageFailed(ports, () => signIn(entered))),
    signOut: () => inTurn(() => orStorageFailed(ports, signOut)),
    reopenStore: () => inTurn(() => reseat(null, seat.value?.isUnlocked.value === true)),
    uploadNow,
    close: () => inTurn(async () => seat.value?.close()),
  };
}
