import { kgFromGrams, planDay, rankPace, type Pace } from '@harvest/domain';
import { BAGS_PER_PAGE, officeRoutes, type Phone, type Progress } from '@harvest/domain/office';

import { listPhones } from '../accounts/phones.ts';
import { momentOf, type Context } from '../context.ts';
import { getOwned } from '../database/owned.ts';
import type { OfficeApi } from '../http/office-api.ts';
import { getInstruction, readDay, summariseDay, type Day } from '../instructions/reading.ts';
import { idsOfWorker } from '../workers/worker-rows.ts';
import { createBagLister } from './bag-lists.ts';
import { binRowsOf } from './bins.ts';

/** How far an instruction has come, by the same pace as the phones show. */
export function progressOf(day: Day, phones: Phone[], nowMs: number): Progress & { pace: Pace } {
  const pace = rankPace(planDay(day), day.tally.byWorker, nowMs);
  const workers = pace.teams.reduce((count, team) => count + team.workers.length, 0);
  const { bags, kg, bins } = summariseDay(day).totals;
  return {
    instruction: day.instruction,
    pace,
    workers,
    bins,
    picked: { bags, kg },
    targetKg: kgFromGrams(pace.targetGrams * workers),
    expectedKg: kgFromGrams(pace.expectedGrams * workers),
    checkouts: day.checkouts.map((checkout) => {
      const phone = phones.find(
        ({ userId, deviceId }) =>
          userId === checkout.supervisorId && deviceId === checkout.deviceId,
      );
      return { ...checkout, lastHeardAt: phone?.lastHeardAt ?? checkout.checkedOutAt };
    }),
  };
}

/** One instruction down to its bags, and one worker's days. */
export function serveProgress(api: OfficeApi, context: Context): void {
  const { db } = context;

  api.serve(officeRoutes.getProgress, async ({ params }, caller) => {
    const row = await getInstruction(context, caller, params.id);
    const day = await readDay(context, caller, row);
    const { pace, ...progress } = progressOf(
      day,
      await listPhones(context, caller.orgId),
      context.nowMs(),
    );
    const ranking = pace.teams.flatMap(({ team, workers }) =>
      workers.map(({ worker: { id, workerNumber, name }, grams, ...standing }) => {
        return {
          ...standing,
          workerId: id,
          workerNumber,
          name,
          kg: kgFromGrams(grams),
          team: team?.name ?? null,
        };
      }),
    );
    return {
      ...progress,
      now: momentOf(context.nowMs()),
      ranking: ranking.sort((a, b) => a.rank - b.rank),
      binRows: await binRowsOf(context, row),
    };
  });

  api.serve(officeRoutes.listBags, async ({ params, query }, caller) => {
    const { orgId, id } = await getInstruction(context, caller, params.id);
    const all = db.selectFrom('bags').where('orgId', '=', orgId).where('instructionId', '=', id);
    const bags =
      query.workerId === undefined
        ? all
        : all.where('workerId', 'in', await idsOfWorker(context, orgId, query.workerId));
    const { total } = await bags
      .select(({ fn }) => fn.countAll<number>().as('total'))
      .executeTakeFirstOrThrow();
    const page = bags
      .selectAll()
      .orderBy('recordedAtMs', 'desc')
      .orderBy('id')
      .limit(BAGS_PER_PAGE)
      .offset((Number(query.page) - 1) * BAGS_PER_PAGE);
    return {
      total,
      bags: await (await createBagLister(context, orgId)).list(await page.execute()),
    };
  });

  api.serve(officeRoutes.listWorkerDays, async ({ params }, { orgId }) => {
    const { id, workerNumber, name } = await getOwned(context, 'workers', orgId, params.id);
    const rows = await db
      .selectFrom('instructions')
      // A cross join makes SQLite go through the instructions, and look each one's total up by its key.
      .crossJoin('totals')
      .where('instructions.orgId', '=', orgId)
      .where('totals.orgId', '=', orgId)
      .whereRef('instructionId', '=', 'id')
      .where('kind', '=', 'worker')
      .where('subjectId', 'in', await idsOfWorker(context, orgId, id))
      .where('bags', '>', 0)
      .groupBy(['id', 'date', 'blockName', 'crop', 'targetGrams'])
      .select(['id as instructionId', 'date', 'blockName', 'crop', 'targetGrams'])
      .select(({ fn }) => [fn.sum<number>('bags').as('bags'), fn.sum<number>('grams').as('grams')])
      .orderBy('date', 'desc')
      .execute();
    const days = rows.map(({ grams, targetGrams, ...day }) => ({
      ...day,
      kg: kgFromGrams(grams),
      targetKg: kgFromGrams(targetGrams),
    }));
    return { workerId: id, workerNumber, name, days };
  });
}
