import { accept, refuse, type ApiResult, type Session, type User } from '@harvest/domain';

import type { Clock } from '../ports.ts';
import type { AuthService } from '../services/services.ts';
import { LOCAL_PASSWORD, SAMPLE_ORGANISATION, SAMPLE_USERS } from './sample-farm.ts';

function base64Url(claims: object): string {
  return btoa(JSON.stringify(claims)).replace(/=/g, '').replace(/\+/g, '-').replace(/\//g, '_');
}

/** A JWT with no signature, which no server accepts. */
function unsignedToken({ id, orgId, permissions }: User): string {
  return `${base64Url({ alg: 'none' })}.${base64Url({ sub: id, orgId, permissions })}.`;
}

/** The sample user that a local token names. */
export function userOfToken(token: string): User | undefined {
  return SAMPLE_USERS.find((user) => unsignedToken(user) === token);
}

/** Checks the bundled test accounts, and issues unsigned tokens. */
export function createLocalAuth(clock: Clock): AuthService {
  function sessionOf(user: User): ApiResult<Session> {
    if (user.disabled) return refuse('account_disabled');
    const token = unsignedToken(user);
    const issuedAt = new Date(clock.nowMs()).toISOString();
    const organisation = SAMPLE_ORGANISATION;
    return accept({ accessToken: token, refreshToken: token, user, organisation, issuedAt });
  }

  return {
    signIn({ email, password }) {
      const user = SAMPLE_USERS.find((sample) => sample.email === email);
      const isRight = user !== undefined && password === LOCAL_PASSWORD;
      return Promise.resolve(isRight ? sessionOf(user) : refuse('wrong_credentials'));
    },
    refresh(refreshToken) {
      const user = userOfToken(refreshToken);
      return Promise.resolve(user ? sessionOf(user) : refuse('session_expired'));
    },
    signOut: () => Promise.resolve(accept(undefined)),
  };
}
