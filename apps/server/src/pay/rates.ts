import { officeRoutes, type Period, type Rate } from '@harvest/domain/office';

import { lockFarm } from '../accounts/organisations.ts';
import type { Caller } from '../accounts/sessions.ts';
import type { Context } from '../context.ts';
import { byName } from '../database/owned.ts';
import type { InstructionRow } from '../database/tables.ts';
import type { OfficeApi } from '../http/office-api.ts';
import { instructionsIn } from '../instructions/scope.ts';
import { lockInstruction, raiseRevision, type Locked } from '../instructions/writing.ts';
import { Problem } from '../problem.ts';
import { audit } from '../review/audit.ts';
import { isWithin, readClosed } from './periods.ts';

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

async function setRate(
  locked: Locked,
  caller: Caller,
  rate: Rate,
  closed: Period[],
): Promise<void> {
  if (isFrozen(locked.instruction, closed)) throw new Problem('period_closed');
  const hourlyCents = rate.basis === 'hourly' ? rate.hourlyCents : null;
  await raiseRevision(locked, { hourlyCents, perKgCents: rate.perKgCents });
  // The trail is read by people who may not see wages, so it says who changed one and not to what.
  const instructionId = locked.instruction.id;
  await audit(locked, caller, { action: 'rate', instructionId, subject: '', reason: '', bags: [] });
}

/** What each instruction pays. */
export function serveRates(api: OfficeApi, context: Context): void {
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
