import { DAY_MS, type Organisation, type User } from '@harvest/domain';
import { z } from 'zod';

import { newToken, type Context } from '../context.ts';
import { rowFinder } from '../database/row-finder.ts';
import type { SessionRow, UserRow } from '../database/tables.ts';

/** A session ends when it has not been heard from for so long. A phone may lie in a drawer for weeks. */
const IDLE_LIMITS_MS = { phone: 90 * DAY_MS, console: 14 * DAY_MS };
/** Noting every request would make each poll a write. */
const HEARD_PRECISION_MS = 60_000;

export const sessionClaimsSchema = z.object({ orgId: z.string(), sid: z.string() });
export type SessionClaims = z.infer<typeof sessionClaimsSchema>;

/** Who is making a request, as the database has them at this moment. */
export interface Caller extends User {
  organisation: Organisation;
  rosterVersion: string;
  usesPay: boolean;
  session: Pick<SessionRow, 'id' | 'deviceId' | 'generation'>;
}

/** Starts a session for a user whose password has been checked. */
export async function startSession(
  context: Context,
  user: Pick<UserRow, 'orgId' | 'id'>,
  place: Pick<SessionRow, 'kind' | 'deviceId'>,
): Promise<SessionClaims> {
  const { orgId, id: userId } = user;
  const id = newToken(context) + newToken(context);
  await context.db
    .insertInto('sessions')
    .values({
      orgId,
      id,
      userId,
      ...place,
      generation: 0,
      lastHeardAtMs: context.nowMs(),
      ended: 0,
    })
    .execute();
  return { orgId, sid: id };
}

/** Changes a session. */
export async function updateSession(
  { db }: Context,
  { orgId, sid }: SessionClaims,
  fields: Partial<SessionRow>,
): Promise<void> {
  await db
    .updateTable('sessions')
    .set(fields)
    .where('orgId', '=', orgId)
    .where('id', '=', sid)
    .execute();
}

/** Ties a session that named no phone to the one that it works for, so that revoking that phone ends it. */
export async function noteDevice(
  context: Context,
  { orgId, session }: Caller,
  deviceId: string,
): Promise<void> {
  if (session.deviceId === null)
    await updateSession(context, { orgId, sid: session.id }, { deviceId });
}

/** Ends all of a user's sessions, but for the one that is named. */
export async function endSessionsOf(
  { db }: Context,
  user: Pick<UserRow, 'orgId' | 'id'>,
  exceptId = '',
): Promise<void> {
  await db
    .updateTable('sessions')
    .set({ ended: 1 })
    .where('orgId', '=', user.orgId)
    .where('userId', '=', user.id)
    .where('id', '!=', exceptId)
    .execute();
}

const findSession = rowFinder(({ db }, orgId, sid) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', (join) =>
      join.onRef('users.orgId', '=', 'sessions.orgId').onRef('users.id', '=', 'userId'),
    )
    .innerJoin('organisations', 'organisations.id', 'sessions.orgId')
    .where('sessions.orgId', '=', orgId)
    .where('sessions.id', '=', sid)
    .select([
      'kind',
      'deviceId',
      'generation',
      'lastHeardAtMs',
      'ended',
      'userId',
      'email',
      'users.name',
      'role',
    ])
    .select([
      'permissions',
      'locale',
      'disabled',
      'organisations.name as farmName',
      'timeZone',
      'demo',
      'rosterVersion',
      'usesPay',
    ]),
);

/** The user of a session that has not ended. A disabled one has no permissions. */
export async function findCaller(context: Context, claims: SessionClaims): Promise<Caller | null> {
  const { orgId, sid } = claims;
  const row = await findSession(context, orgId, sid);
  if (row === undefined || row.ended === 1) return null;
  const idleMs = context.nowMs() - row.lastHeardAtMs;
  if (idleMs > IDLE_LIMITS_MS[row.kind]) return null;
  if (idleMs > HEARD_PRECISION_MS)
    await updateSession(context, claims, { lastHeardAtMs: context.nowMs() });
  return {
    id: row.userId,
    email: row.email,
    name: row.name,
    orgId,
    roles: [row.role],
    permissions: row.disabled === 1 ? [] : row.permissions.split(' ').filter(Boolean),
    locale: row.locale,
    biometricEnabled: false,
    disabled: row.disabled === 1,
    organisation: { id: orgId, name: row.farmName, timeZone: row.timeZone, demo: row.demo === 1 },
    rosterVersion: row.rosterVersion,
    usesPay: row.usesPay === 1,
    session: { id: sid, deviceId: row.deviceId, generation: row.generation },
  };
}
