import {
  minimumWageOn,
  officeRoutes,
  type MinimumWage,
  type Period,
  type Rate,
} from '@harvest/domain/office';

import { changeFarm, lockFarm } from '../accounts/organisations.ts';
import type { Context } from '../context.ts';
import { byName } from '../database/owned.ts';
import type { InstructionRow } from '../database/tables.ts';
import { insertRows } from '../database/writing.ts';
import type { OfficeApi } from '../http/office-api.ts';
import { instructionsIn } from '../instructions/scope.ts';
import { lockInstruction, raiseRevision, type Locked } from '../instructions/writing.ts';
import { Problem } from '../problem.ts';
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

/** A bag that turns up for a closed date, on an instruction that had no rate, still has to get one. */
function isFrozen(instruction: InstructionRow, closed: Period[]): boolean {
  return (
    rateOf(instruction) !== null &&
    instruction.paidRevision !== null &&
    isWithin(closed, instruction.date)
  );
}

/** A wage can only have changed inside a period on its first day, or on a day from which a wage runs. */
function changesClosed(before: MinimumWage[], after: MinimumWage[], closed: Period[]): boolean {
  return [...closed, ...before, ...after].some(({ from: date }) => {
    const [was, is] = [before, after].map((wages) => minimumWageOn(wages, date)?.hourlyCents);
    return was !== undefined && was !== is && isWithin(closed, date);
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
  if (changesClosed(before, after, await readClosed(within, orgId)))
    throw new Problem('period_closed');
  await within.db
    .updateTable('organisations')
    .set({ usesPay: Number(after.length > 0) })
    .where('id', '=', orgId)
    .execute();
  return undefined;
}

async function setRate(locked: Locked, rate: Rate, closed: Period[]): Promise<void> {
  if (isFrozen(locked.instruction, closed)) throw new Problem('period_closed');
  const hourlyCents = rate.basis === 'hourly' ? rate.hourlyCents : null;
  await raiseRevision(locked, { hourlyCents, perKgCents: rate.perKgCents });
}

/** The minimum wage, and what each instruction pays. */
export function serveRates(api: OfficeApi, context: Context): void {
  api.serve(officeRoutes.getPaySetUp, async (_input, { orgId }) => ({
    minimumWages: await readMinimumWages(context, orgId),
    closed: await readClosed(context, orgId),
  }));

  api.serve(officeRoutes.setMinimumWages, ({ body }, { orgId }) =>
    changeFarm(context, orgId, (within) => setMinimumWages(within, orgId, body.wages)),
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

  api.serve(officeRoutes.setRate, ({ body }, { orgId }) =>
    lockFarm(context, orgId, async (within) => {
      const closed = await readClosed(within, orgId);
      for (const id of new Set(body.instructionIds))
        await lockInstruction(within, { orgId, id }, (locked) =>
          setRate(locked, body.rate, closed),
        );
      return undefined;
    }),
  );
}
