import { organisationSchema, userSchema, type Session } from '@harvest/domain';
import { signal, type ReadonlySignal } from '@preact/signals-core';
import { z } from 'zod';

import { createTurns } from '../in-turn.ts';
import type { Secrets } from '../ports.ts';
import { readJson } from '../preferences.ts';
import { passwordHashSchema } from './offline-password.ts';

const KEY = 'account';

const storedAccountSchema = z.object({
  /** The server and the install. An iPhone's keychain outlives an uninstall. */
  owner: z.string(),
  user: userSchema,
  organisation: organisationSchema,
  /** Null once the server has declared the session expired. */
  refreshToken: z.string().nullable(),
  serverTimeMs: z.number(),
  password: passwordHashSchema,
  passwordFailures: z.int(),
  biometrics: z.enum(['unasked', 'on', 'off']),
  biometricFailures: z.int(),
});

export type StoredAccount = z.infer<typeof storedAccountSchema>;

/** The one account that this phone remembers, in secure storage. */
export interface Vault {
  account: ReadonlySignal<StoredAccount | null>;
  /** Stores what `edit` makes of the account, and only then shows it. Rejects if it cannot. */
  replace: (edit: (account: StoredAccount | null) => StoredAccount | null) => Promise<void>;
  /** The same for some fields, if that user's account is still the one that is remembered. */
  update: (userId: string, fields: Partial<StoredAccount>) => Promise<void>;
}

/** The fields that every sign-in and refresh renews. */
export function sessionFields(
  session: Session,
): Pick<StoredAccount, 'user' | 'organisation' | 'refreshToken' | 'serverTimeMs'> {
  const { user, organisation, refreshToken, issuedAt } = session;
  return { user, organisation, refreshToken, serverTimeMs: Date.parse(issuedAt) };
}

/** Reads the remembered account, unless it is another server's or an earlier install's. */
export async function openVault(secrets: Secrets, owner: string): Promise<Vault> {
  const stored = await readJson(secrets, KEY, storedAccountSchema);
  const account = signal(stored?.owner === owner ? stored : null);
  const inTurn = createTurns();

  const replace: Vault['replace'] = (edit) =>
    inTurn(async () => {
      const next = edit(account.value);
      if (next === account.value) return;
      await (next === null ? secrets.remove(KEY) : secrets.set(KEY, JSON.stringify(next)));
      account.value = next;
    });

  return {
    account,
    replace,
    update: (userId, fields) =>
      replace((now) => (now?.user.id === userId ? { ...now, ...fields } : now)),
  };
}
