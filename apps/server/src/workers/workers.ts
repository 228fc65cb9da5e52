import { normaliseCode } from '@harvest/domain';
import { officeRoutes, type FarmWorker } from '@harvest/domain/office';

import { changeFarm } from '../accounts/organisations.ts';
import type { Context } from '../context.ts';
import { getOwned, updateOwned } from '../database/owned.ts';
import type { WorkerRow } from '../database/tables.ts';
import { chunks } from '../database/writing.ts';
import type { OfficeApi } from '../http/office-api.ts';
import { Problem } from '../problem.ts';
import { readTeams } from './teams.ts';
import { readWorkers, workerMaker } from './worker-rows.ts';

type Fields = Pick<FarmWorker, 'workerNumber' | 'name' | 'teamId' | 'active'>;

async function withFields(within: Context, row: WorkerRow, fields: Fields): Promise<WorkerRow> {
  const numberKey = normaliseCode(fields.workerNumber);
  const others = within.db
    .selectFrom('workers')
    .where('orgId', '=', row.orgId)
    .where('id', '!=', row.id);
  if (await others.where('numberKey', '=', numberKey).select('id').executeTakeFirst())
    throw new Problem('number_taken');
  if (fields.teamId !== null) await getOwned(within, 'teams', row.orgId, fields.teamId);
  const isStillSpare = row.spare === 1 && fields.name === row.name;
  return {
    ...row,
    ...fields,
    numberKey,
    active: Number(fields.active),
    spare: Number(isStillSpare),
  };
}

/** A worker who can be changed, which a merged spare tag no longer is. */
export async function getWorker(context: Context, orgId: string, id: string): Promise<WorkerRow> {
  const row = await getOwned(context, 'workers', orgId, id);
  if (row.mergedInto !== null) throw new Problem('not_found');
  return row;
}

/** The farm's workers. None is ever deleted, because bags name them. */
export function serveWorkers(api: OfficeApi, context: Context): void {
  api.serve(officeRoutes.listWorkers, async (_input, { orgId }) => ({
    teams: await readTeams(context, orgId),
    workers: (await readWorkers(context, orgId))
      .filter(({ mergedInto }) => mergedInto === null)
      .map(({ id, workerNumber, name, teamId, tagCode, active, spare }) => {
        return {
          id,
          workerNumber,
          name,
          teamId,
          tagCode,
          active: active === 1,
          spare: spare === 1,
        };
      }),
  }));

  api.serve(officeRoutes.addWorker, ({ body }, { orgId }) =>
    changeFarm(context, orgId, async (within) => {
      const newWorker = await workerMaker(within, orgId);
      const row = await withFields(within, newWorker(body.workerNumber), body);
      await within.db.insertInto('workers').values(row).execute();
      return { id: row.id };
    }),
  );

  api.serve(officeRoutes.editWorker, ({ params, body }, { orgId }) =>
    changeFarm(context, orgId, async (within) => {
      const row = await withFields(within, await getWorker(within, orgId, params.id), body);
      return updateOwned(within, 'workers', row, row);
    }),
  );

  api.serve(officeRoutes.editWorkers, ({ body: { ids, teamId, active } }, { orgId }) =>
    changeFarm(context, orgId, async (within) => {
      if (teamId) await getOwned(within, 'teams', orgId, teamId);
      const fields = { orgId, teamId, active: active === undefined ? undefined : Number(active) };
      for (const some of chunks([...new Set(ids)])) {
        const chosen = within.db
          .updateTable('workers')
          .set(fields)
          .where('orgId', '=', orgId)
          .where('id', 'in', some);
        if ((await chosen.executeTakeFirstOrThrow()).numUpdatedRows < some.length)
          throw new Problem('not_found');
      }
      return undefined;
    }),
  );
}
