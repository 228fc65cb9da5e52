import { signal, computed, type ReadonlySignal } from '@preact/signals-core';

import type { Ports } from '../ports.ts';
import type { Preferences } from '../preferences.ts';
import type { Services } from '../services/services.ts';
import { openStore, storeFileName, type StoreProblem } from '../store/open-store.ts';
import { openWorkspace, type Workspace } from '../workspace.ts';
import { createTokens, type Tokens } from './tokens.ts';
import type { StoredAccount, Vault } from './vault.ts';

export interface SeatOptions {
  ports: Ports;
  services: Services;
  preferences: Preferences;
  foreground: ReadonlySignal<boolean>;
  vault: Vault;
}

/** The remembered user's place on this phone. It uploads their bags even while the app is locked. */
export interface Seat {
  tokens: Tokens;
  workspace: Workspace | StoreProblem;
  isUnlocked: ReadonlySignal<boolean>;
  unlock: () => void;
  close: () => Promise<void>;
}

/** Opens the account's store. A store that cannot be used is reported, and left as it is. */
export async function openSeat(
  options: SeatOptions,
  first: StoredAccount,
  accessToken: string | null,
): Promise<Seat> {
  const { ports, services, vault } = options;
  const userId = first.user.id;
  const tokens = createTokens({ ...options, userId });
  if (accessToken !== null) tokens.adopt(accessToken);
  const isUnlocked = signal(false);
  const account = computed(() => {
    const now = vault.account.value;
    return now?.user.id === userId ? now : first;
  });

  async function open(): Promise<Workspace | StoreProblem> {
    const store = await openStore(ports.databases, storeFileName(services.address, userId));
    if (!store.ok) return store.code;
    try {
      const { call, renew: renewSession, isExpired: isSessionExpired } = tokens;
      return await openWorkspace({
        ...options,
        store: store.value,
        call,
        renewSession,
        isSessionExpired,
        account,
        isUnlocked,
      });
    } catch (error) {
      await store.value.close();
      throw error;
    }
  }

  const workspace = await open().catch((error: unknown) => {
    ports.reportError(error);
    return 'unreadable' as const;
  });
  return {
    tokens,
    workspace,
    isUnlocked,
    unlock() {
      isUnlocked.value = true;
    },
    close: () => (typeof workspace === 'string' ? Promise.resolve() : workspace.close()),
  };
}

/** How many bags would stay behind if this user left the phone. */
export function bagsLeftBehind(seat: Seat | null): number {
  return seat === null || typeof seat.workspace === 'string'
    ? 0
    : seat.workspace.queue.unsavedCount.value;
}
