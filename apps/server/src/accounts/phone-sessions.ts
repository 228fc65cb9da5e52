import { ACCESS_TOKEN_LIFETIME_MS, routes, userSchema, type Session } from '@harvest/domain';
import { z } from 'zod';

import { momentOf, newToken, type Context } from '../context.ts';
import type { PhoneApi } from '../http/phone-api.ts';
import { Problem } from '../problem.ts';
import { checkCredentials } from './credentials.ts';
import {
  findCaller,
  sessionClaimsSchema,
  startSession,
  updateSession,
  type Caller,
} from './sessions.ts';
import { sign, verify } from './signing.ts';

const refreshClaimsSchema = sessionClaimsSchema.extend({ generation: z.int() });

async function issueTokens(context: Context, caller: Caller, generation: number): Promise<Session> {
  const claims = { orgId: caller.orgId, sid: caller.session.id };
  // It goes with every request on prepaid data, so it has no claim that it can do without.
  const access = { ...claims, permissions: caller.permissions };
  return {
    accessToken: await sign(context, 'at+jwt', access, ACCESS_TOKEN_LIFETIME_MS),
    refreshToken: await sign(context, 'refresh', { ...claims, generation, jti: newToken(context) }),
    user: userSchema.parse(caller),
    organisation: caller.organisation,
    issuedAt: momentOf(context.nowMs()),
  };
}

async function hasOpenCheckout({ db }: Context, caller: Caller): Promise<boolean> {
  const { deviceId } = caller.session;
  const open = await db
    .selectFrom('checkouts')
    .where('orgId', '=', caller.orgId)
    .where('supervisorId', '=', caller.id)
    .where('handedInAtMs', 'is', null)
    .select('deviceId')
    .execute();
  return open.some((checkout) => deviceId === null || checkout.deviceId === deviceId);
}

/** Retires every older refresh token of the session. False if this one has been retired itself. */
async function useGeneration(
  { db }: Context,
  claims: z.infer<typeof refreshClaimsSchema>,
): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('sessions')
    .set({ generation: claims.generation })
    .where('orgId', '=', claims.orgId)
    .where('id', '=', claims.sid)
    .where('generation', '<=', claims.generation)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

/** Signing in, refreshing and signing out, for phones and outside programs. */
export function servePhoneSessions(api: PhoneApi, context: Context): void {
  api.open(routes.login, async ({ body }, request) => {
    const user = await checkCredentials(context, request, body);
    const claims = await startSession(context, user, {
      kind: 'phone',
      deviceId: body.deviceId ?? null,
    });
    const caller = await findCaller(context, claims);
    if (caller === null) throw new Problem('wrong_credentials');
    return issueTokens(context, caller, 0);
  });

  api.open(routes.refresh, async ({ body }) => {
    const claims = await verify(context, 'refresh', body.refreshToken, refreshClaimsSchema);
    const caller = claims && (await findCaller(context, claims));
    if (claims === null || caller === null) throw new Problem('session_expired');
    // A disabled account's session lasts only for as long as it may have bags to deliver.
    const isOver = caller.disabled && !(await hasOpenCheckout(context, caller));
    if (isOver || !(await useGeneration(context, claims))) throw new Problem('session_expired');
    return issueTokens(context, caller, claims.generation + 1);
  });

  api.open(routes.logout, async ({ body }) => {
    const claims = await verify(context, 'refresh', body.refreshToken, refreshClaimsSchema);
    if (claims !== null && (await useGeneration(context, claims)))
      await updateSession(context, claims, { ended: 1 });
    return undefined;
  });
}
