import {
  minimumWageOn,
  officeRoutes,
  type MinimumWage,
  type Period,
  type Rate,
} from '@harvest/domain/office';

import { changeFarm, lockFarm } from '../accounts/organisations.ts';
import type { Caller } from '../accounts/sessions.ts';
import type { Context } from '../context.ts';
import { byName } from '../database/owned.ts';
import type { InstructionRow } from '../database/tables.ts';
import { insertRows } from '../database/writing.ts';
import type { OfficeApi } from '../http/office-api.ts';
import { instructionsIn } from '../instructions/scope.ts';
import { lockInstruction, raiseRevision, type Locked } from '../instructions/writing.ts';
import { Problem } from '../problem.ts';
import { audit, listNames } from '../review/audit.ts';
import { isWithin, readClosed } from './periods.ts';

/** The farm's minimum wages, oldest first. */
export function readMinimumWages({ db }: Context, orgId: string): Promise<MinimumWage[]> {
  const wages = db.selectFrom('minimumWages').where('orgId', '=', orgId);
  return wages.select(['fromDate as from', 'hourlyCents']).orderBy('fromDate').execute();
}

/** An instruction's rate, if it has been given one. */
export function rateOf({ hourlyCents, perKgCents }: InstructionRow): Rate | null {
  if (perKgCents === null) return null;
  return hourlyCents === null
    ? { basis: 'piece', perKgCents }
    : { basis: 'hourly', hourlyCents, perKgCents };
}

/** The trail is read by people who may not see wages, so it says who changed one and not to what. */
function auditPay(
  within: Context,
  caller: Caller,
  action: 'rate' | 'minimum_wage',
  instructionId: string | null,
  subject: string,
): Promise<undefined> {
  return audit(within, caller, { action, instructionId, subject, reason: '', bags: [] });
}

/** A bag that turns up for a closed date, on an instruction that had no rate, still has to get one. */
function isFrozen(instruction: InstructionRow, closed: Period[]): boolean {
  return (
    rateOf(instruction) !== null &&
    instruction.paidRevision !== null &&
    isWithin(closed, instruction.date)
  );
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

async function setRate(
  locked: Locked,
  caller: Caller,
  rate: Rate,
  closed: Period[],
): Promise<void> {
  if (isFrozen(locked.instruction, closed)) throw new Problem('period_closed');
  const hourlyCents = rate.basis === 'hourly' ? rate.hourlyCents : null;
  await raiseRevision(locked, { hourlyCents, perKgCents: rate.perKgCents });
  await auditPay(locked, caller, 'rate', locked.instruction.id, '');
}

/** The minimum wage, and what each instruction pays. */
export function serveRates(api: OfficeApi, context: Context): void {
  api.serve(officeRoutes.getPaySetUp, async (_input, { orgId }) => ({
    minimumWages: await readMinimumWages(context, orgId),
    closed: await readClosed(context, orgId),
  }));

  api.serve(officeRoutes.setMinimumWages, ({ body: { wages } }, caller) =>
    changeFarm(context, caller.orgId, async (within) => {
      await setMinimumWages(within, caller.orgId, wages);
      return auditPay(
        within,
        caller,
        'minimum_wage',
        null,
        listNames(wages.map(({ from }) => from)),
      );
    }),
  );

  api.serve(officeRoutes.listRates, async ({ query }, { orgId }) => {
    const closed = await readClosed(context, orgId);
    const rows = await instructionsIn(context, { orgId, ...query })
      .selectAll()
      .execute();
    return rows
      .sort((a, b) => a.date.localeCompare(b.date) || byName(a.blockName, b.blockName))
      .map((row) => {
        const { id, date, blockName, crop } = row;
        return { id, date, blockName, crop, rate: rateOf(row), frozen: isFrozen(row, closed) };
      });
  });

  api.serve(officeRoutes.setRate, ({ body }, caller) =>
    lockFarm(context, caller.orgId, async (within) => {
      const { orgId } = caller;
      const closed = await readClosed(within, orgId);
      for (const id of new Set(body.instructionIds))
        await lockInstruction(within, { orgId, id }, (locked) =>
          setRate(locked, caller, body.rate, closed),
        );
      return undefined;
    }),
  );
}
