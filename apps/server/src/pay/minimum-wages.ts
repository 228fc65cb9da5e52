import { minimumWageOn, officeRoutes, type MinimumWage } from '@harvest/domain/office';

import { changeFarm } from '../accounts/organisations.ts';
import type { Context } from '../context.ts';
import { insertRows } from '../database/writing.ts';
import type { OfficeApi } from '../http/office-api.ts';
import { Problem } from '../problem.ts';
import { audit, listNames } from '../review/audit.ts';
import { readClosed } from './periods.ts';

/** The farm's minimum wages, oldest first. */
export function readMinimumWages({ db }: Context, orgId: string): Promise<MinimumWage[]> {
  const wages = db.selectFrom('minimumWages').where('orgId', '=', orgId);
  return wages.select(['fromDate as from', 'hourlyCents']).orderBy('fromDate').execute();
}

async function changesClosed(
  within: Context,
  orgId: string,
  before: MinimumWage[],
  after: MinimumWage[],
): Promise<boolean> {
  const paid = within.db
    .selectFrom('instructions')
    .where('orgId', '=', orgId)
    .where('paidRevision', 'is not', null);
  return (await paid.select('date').distinct().execute()).some(({ date }) => {
    const [was, is] = [before, after].map((wages) => minimumWageOn(wages, date)?.hourlyCents);
    return was !== undefined && was !== is;
  });
}

/** Sets, or with null removes, the wage from each date. Throws if a closed day's would change. */
export async function setMinimumWages(
  within: Context,
  orgId: string,
  wages: readonly { from: string; hourlyCents: number | null }[],
): Promise<undefined> {
  const before = await readMinimumWages(within, orgId);
  for (const { from: fromDate, hourlyCents } of wages) {
    await within.db
      .deleteFrom('minimumWages')
      .where((where) => where.and({ orgId, fromDate }))
      .execute();
    if (hourlyCents !== null)
      await insertRows(within, 'minimumWages', [{ orgId, fromDate, hourlyCents }]);
  }
  const after = await readMinimumWages(within, orgId);
  if (await changesClosed(within, orgId, before, after)) throw new Problem('period_closed');
  await within.db
    .updateTable('organisations')
    .set({ usesPay: Number(after.length > 0) })
    .where('id', '=', orgId)
    .execute();
  return undefined;
}

/** The minimum wage, with which a farm starts to work out pay. */
export function serveMinimumWages(api: OfficeApi, context: Context): void {
  api.serve(officeRoutes.getPaySetUp, async (_input, { orgId }) => ({
    minimumWages: await readMinimumWages(context, orgId),
    closed: await readClosed(context, orgId),
  }));

  api.serve(officeRoutes.setMinimumWages, ({ body: { wages } }, caller) =>
    changeFarm(context, caller.orgId, async (within) => {
      await setMinimumWages(within, caller.orgId, wages);
      const subject = listNames(wages.map(({ from }) => from));
      return audit(within, caller, {
        action: 'minimum_wage',
        instructionId: null,
        subject,
        reason: '',
        bags: [],
      });
    }),
  );
}
