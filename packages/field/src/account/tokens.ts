import {
  accept,
  ACCESS_TOKEN_LIFETIME_MS,
  isPassingFailure,
  refuse,
  type ApiResult,
} from '@harvest/domain';
import { computed, signal, type ReadonlySignal } from '@preact/signals-core';

import type { Ports } from '../ports.ts';
import type { Services } from '../services/services.ts';
import type { Call } from '../sync/context.ts';
import { sessionFields, type Vault } from './vault.ts';

/** Renewing early spares a morning's bags being sent, refused and sent again on prepaid data. */
const RENEW_AFTER_MS = ACCESS_TOKEN_LIFETIME_MS - 60_000;

/** One user's way to the server. */
export interface Tokens {
  call: Call;
  /** The server has ended the session. It holds also where a full disk could not note that. */
  isExpired: ReadonlySignal<boolean>;
  /** Asks for a new token now, and so learns what the user may do. */
  renew: () => Promise<unknown>;
  /** Takes the access token of a password sign-in. */
  adopt: (accessToken: string) => void;
}

interface TokensOptions {
  ports: Pick<Ports, 'clock' | 'reportError'>;
  services: Services;
  vault: Vault;
  userId: string;
}

/** A 403 does too, since the refresh tells the screens what the user may still do. */
function callsForRefresh(reply: ApiResult<unknown>): boolean {
  return !reply.ok && ['invalid_token', 'forbidden', 'account_disabled'].includes(reply.code);
}

/** Renews the access token when it is old or refused, one refresh at a time. */
export function createTokens({ ports, services, vault, userId }: TokensOptions): Tokens {
  let accessToken: string | null = null;
  let renewAtMs = 0;
  const refusedToken = signal<string | null>(null);
  let refreshing: Promise<ApiResult<string>> | null = null;

  function adopt(token: string): void {
    accessToken = token;
    refusedToken.value = null;
    renewAtMs = ports.clock.elapsedMs() + RENEW_AFTER_MS;
  }

  async function refresh(): Promise<ApiResult<string>> {
    const account = vault.account.value;
    const used = account?.user.id === userId ? account.refreshToken : null;
    if (used === null) return refuse('session_expired');
    const reply = await services.auth.refresh(used);
    if (!reply.ok && reply.code !== 'session_expired') {
      return refuse(isPassingFailure(reply.code) ? reply.code : 'server_busy');
    }
    if (!reply.ok) refusedToken.value = used;
    const fields = reply.ok ? sessionFields(reply.value) : { refreshToken: null };
    // A new token that cannot be stored is never used, so the stored one goes on working.
    await vault
      .replace((now) => (now?.refreshToken === used ? { ...now, ...fields } : now))
      .catch(ports.reportError);
    if (!reply.ok) return reply;
    adopt(reply.value.accessToken);
    return accept(reply.value.accessToken);
  }

  function currentToken(): Promise<ApiResult<string>> {
    if (accessToken !== null && ports.clock.elapsedMs() < renewAtMs)
      return Promise.resolve(accept(accessToken));
    refreshing ??= refresh().finally(() => (refreshing = null));
    return refreshing;
  }

  const callOnce: Call = async (name, input) => {
    const token = await currentToken();
    if (!token.ok) return token;
    const reply = await services.sync[name](input, token.value);
    if (callsForRefresh(reply) && accessToken === token.value) accessToken = null;
    return reply;
  };

  return {
    async call(name, input) {
      const reply = await callOnce(name, input);
      return callsForRefresh(reply) ? callOnce(name, input) : reply;
    },
    isExpired: computed(() =>
      [null, refusedToken.value].some((ended) => ended === vault.account.value?.refreshToken),
    ),
    adopt,
    renew() {
      accessToken = null;
      return currentToken();
    },
  };
}
