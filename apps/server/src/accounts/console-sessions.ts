import { farmDate, may, userSchema } from '@harvest/domain';
import { officeRoutes, type Who } from '@harvest/domain/office';
import type { FastifyReply } from 'fastify';

import { momentOf, type Context } from '../context.ts';
import { acknowledgeRestore, unseenRestoreMs } from '../database/restore-notice.ts';
import type { UserRow } from '../database/tables.ts';
import { cookieClaims, SESSION_COOKIE, type OfficeApi } from '../http/office-api.ts';
import { Problem } from '../problem.ts';
import { countReview } from '../review/matters.ts';
import { setPassword } from './accounts.ts';
import { checkCredentials } from './credentials.ts';
import { startSession, updateSession, type Caller } from './sessions.ts';
import { setUpFarm } from './set-up.ts';
import { sign } from './signing.ts';

const COOKIE = { path: '/office/api', httpOnly: true, sameSite: 'strict' } as const;

async function letIn(context: Context, user: UserRow, reply: FastifyReply): Promise<undefined> {
  const claims = await startSession(context, user, { kind: 'console', deviceId: null });
  // The origin has been checked, and tells of HTTPS also where a proxy has taken that off.
  const secure = reply.request.headers.origin?.startsWith('https:') === true;
  reply.setCookie(SESSION_COOKIE, await sign(context, 'console', claims), { ...COOKIE, secure });
  return undefined;
}

async function progressOf({ db }: Context, { orgId }: Caller): Promise<Who['progress']> {
  const any = (
    table: 'workers' | 'blocks' | 'users' | 'instructions' | 'checkouts',
  ): Promise<unknown[]> =>
    db.selectFrom(table).where('orgId', '=', orgId).select('id').limit(2).execute();
  return {
    workers: (await any('workers')).length > 0,
    blocks: (await any('blocks')).length > 0,
    supervisors: (await any('users')).length > 1,
    instructions: (await any('instructions')).length > 0,
    phones: (await any('checkouts')).length > 0,
  };
}

async function restoredTo(context: Context, { orgId }: Caller): Promise<string | null> {
  const toMs = await unseenRestoreMs(context, orgId);
  return toMs === null ? null : momentOf(toMs);
}

/** Getting into the console, and out of it. */
export function serveConsoleSessions(
  api: OfficeApi,
  context: Context,
  mapTiles: string | null,
): void {
  api.open(officeRoutes.setUp, async ({ body }, _request, reply) =>
    letIn(context, await setUpFarm(context, body.token, body), reply),
  );

  api.open(officeRoutes.signIn, async ({ body }, request, reply) =>
    letIn(context, await checkCredentials(context, request, body), reply),
  );

  api.open(officeRoutes.signOut, async (_input, request, reply) => {
    const claims = await cookieClaims(context, request);
    if (claims !== null) await updateSession(context, claims, { ended: 1 });
    reply.clearCookie(SESSION_COOKIE, COOKIE);
    return undefined;
  });

  api.serve(officeRoutes.who, async (_input, caller) => ({
    user: userSchema.parse(caller),
    organisation: caller.organisation,
    today: farmDate(context.nowMs(), caller.organisation.timeZone),
    mapTiles,
    usesPay: caller.usesPay,
    reviewCount: may(caller, 'harvest.correct') ? await countReview(context, caller.orgId) : 0,
    restoredTo: await restoredTo(context, caller),
    progress: await progressOf(context, caller),
  }));

  api.serve(officeRoutes.acknowledgeRestore, (_input, { orgId }) =>
    acknowledgeRestore(context, orgId),
  );

  api.serve(officeRoutes.changePassword, async ({ body }, caller, { request }) => {
    await checkCredentials(context, request, { email: caller.email, password: body.present }).catch(
      (error: unknown) => {
        throw error instanceof Problem && error.code === 'wrong_credentials'
          ? new Problem('wrong_password')
          : error;
      },
    );
    await setPassword(context, caller, body.password, caller.session.id);
    return undefined;
  });
}
