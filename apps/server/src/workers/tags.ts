import { officeRoutes } from '@harvest/domain/office';

import { changeFarm } from '../accounts/organisations.ts';
import { noteTeams } from '../bags/team-totals.ts';
import type { Context } from '../context.ts';
import { updateOwned } from '../database/owned.ts';
import type { BagRow, WorkerRow } from '../database/tables.ts';
import { insertRows } from '../database/writing.ts';
import { offerFile, type OfficeApi } from '../http/office-api.ts';
import { adjustForMerge } from '../pay/closing.ts';
import { Problem } from '../problem.ts';
import { audit } from '../review/audit.ts';
import { countedBags } from '../watching/counted-bags.ts';
import { newTagCode, readWorkers, tagFields, workerMaker } from './worker-rows.ts';
import { getWorker } from './workers.ts';

/** Spare tags are numbered S1, S2 and so on, around any such numbers that workers have. */
async function newSpares(
  context: Context,
  orgId: string,
  workers: WorkerRow[],
  count: number,
): Promise<WorkerRow[]> {
  const newWorker = await workerMaker(context, orgId);
  const taken = new Set(workers.map((worker) => worker.numberKey));
  const spares: WorkerRow[] = [];
  for (let number = 1; spares.length < count; number += 1) {
    if (!taken.has(`S${number}`)) spares.push({ ...newWorker(`S${number}`), spare: 1 });
  }
  return spares;
}

/** The kept totals say on which instructions to look. */
async function bagsOfWorker(
  context: Context,
  { orgId, id }: WorkerRow,
): Promise<Pick<BagRow, 'id' | 'workerId' | 'weightGrams'>[]> {
  const days = await context.db
    .selectFrom('totals')
    .where('orgId', '=', orgId)
    .where('kind', '=', 'worker')
    .where('subjectId', '=', id)
    .select('instructionId')
    .execute();
  return countedBags(
    context,
    orgId,
    days.map((day) => day.instructionId),
  )
    .where('workerId', '=', id)
    .select(['id', 'workerId', 'weightGrams'])
    .execute();
}

/** Replacing, adding, merging and printing tags. */
export function serveTags(api: OfficeApi, context: Context): void {
  api.serve(officeRoutes.replaceTag, ({ params, body }, { orgId }) =>
    changeFarm(context, orgId, async (within) => {
      const worker = await getWorker(within, orgId, params.id);
      const tag = tagFields(body.tagCode ?? newTagCode(within));
      const others = within.db
        .selectFrom('workers')
        .where('orgId', '=', orgId)
        .where('id', '!=', worker.id);
      if (await others.where('tagKey', '=', tag.tagKey).select('id').executeTakeFirst())
        throw new Problem('tag_taken');
      return updateOwned(within, 'workers', worker, tag);
    }),
  );

  api.serve(officeRoutes.addSpareTags, ({ body }, { orgId }) =>
    changeFarm(context, orgId, async (within) => {
      const spares = await newSpares(within, orgId, await readWorkers(within, orgId), body.count);
      await insertRows(within, 'workers', spares);
      return { ids: spares.map((spare) => spare.id) };
    }),
  );

  api.serve(officeRoutes.mergeWorker, ({ params, body }, caller) =>
    changeFarm(context, caller.orgId, async (within) => {
      const spare = await getWorker(within, caller.orgId, params.id);
      const worker = await getWorker(within, caller.orgId, body.intoId);
      if (spare.spare === 0 || worker.spare === 1) throw new Problem('cannot_merge');
      await audit(within, caller, {
        action: 'merge',
        reason: body.reason,
        instructionId: null,
        subject: `${spare.name} → ${worker.name}`,
        bags: await bagsOfWorker(within, spare),
      });
      await updateOwned(within, 'workers', spare, {
        mergedInto: worker.id,
        teamId: null,
        active: 1,
      });
      await noteTeams(within, caller.orgId, { subjectId: spare.id });
      await adjustForMerge(within, spare);
      return undefined;
    }),
  );

  api.serve(officeRoutes.printTags, async ({ body }, { orgId, organisation }, reply) => {
    const ids = new Set(body.ids);
    const workers = (await readWorkers(context, orgId)).filter(({ id }) => ids.has(id));
    if (workers.length < ids.size) throw new Problem('not_found');
    const { tagsPdf } = await import('../printing/tags-pdf.ts');
    offerFile(reply, 'tags.pdf', 'application/pdf');
    return tagsPdf(workers, organisation.name, body.locale);
  });
}
