import { officeRoutes, type Phone } from '@harvest/domain/office';

import { momentOf, type Context } from '../context.ts';
import type { OfficeApi } from '../http/office-api.ts';
import { Problem } from '../problem.ts';

/** Each user on each phone, the most recently heard from first. */
export async function listPhones({ db }: Context, orgId: string): Promise<Phone[]> {
  const open = await db
    .selectFrom('checkouts')
    .where('orgId', '=', orgId)
    .where('handedInAtMs', 'is', null)
    .select(['supervisorId', 'deviceId'])
    .execute();
  const rows = await db
    .selectFrom('sessions')
    .innerJoin('users', (join) =>
      join.onRef('users.orgId', '=', 'sessions.orgId').onRef('users.id', '=', 'userId'),
    )
    .where('sessions.orgId', '=', orgId)
    .where('deviceId', 'is not', null)
    .groupBy(['userId', 'name', 'deviceId'])
    .select(({ fn }) => [
      'userId',
      'name',
      'deviceId',
      fn.max('lastHeardAtMs').as('heardMs'),
      fn.min('ended').as('allEnded'),
    ])
    .orderBy('heardMs', 'desc')
    .execute();
  return rows.map(({ userId, name, deviceId, heardMs, allEnded }) => ({
    userId,
    userName: name,
    deviceId: deviceId ?? '',
    lastHeardAt: momentOf(heardMs),
    signedIn: allEnded === 0,
    openCheckouts: open.filter(
      (checkout) => checkout.supervisorId === userId && checkout.deviceId === deviceId,
    ).length,
  }));
}

/** The farm's phones. */
export function servePhones(api: OfficeApi, context: Context): void {
  api.serve(officeRoutes.listPhones, async (_input, { orgId }) => ({
    now: momentOf(context.nowMs()),
    phones: await listPhones(context, orgId),
  }));

  api.serve(officeRoutes.revokePhone, async ({ body }, { orgId }) => {
    const { numUpdatedRows } = await context.db
      .updateTable('sessions')
      .set({ ended: 1 })
      .where('orgId', '=', orgId)
      .where('userId', '=', body.userId)
      .where('deviceId', '=', body.deviceId)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) throw new Problem('not_found');
    return undefined;
  });
}
