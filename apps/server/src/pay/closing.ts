import type { Period } from '@harvest/domain/office';

import { lockFarm } from '../accounts/organisations.ts';
import type { Caller } from '../accounts/sessions.ts';
import type { Context } from '../context.ts';
import type { WorkerRow } from '../database/tables.ts';
import { insertRows } from '../database/writing.ts';
import { Problem } from '../problem.ts';
import { openPayroll } from './days.ts';
import { freezeLines } from './lines.ts';
import { readSheet, versionOf } from './sheet.ts';

/** Freezes a sheet as it was shown. A bag that arrives meanwhile is past the noted revision, and so is adjusted. */
export function closeSheet(
  context: Context,
  caller: Caller,
  { from, to, version }: Period & { version: string },
): Promise<undefined> {
  const { orgId } = caller;
  return lockFarm(context, orgId, async (within) => {
    const payroll = await openPayroll(within, orgId);
    if (from > to || to > payroll.today) throw new Problem('cannot_close');
    const sheet = await readSheet(payroll, { from, to });
    if (sheet.state !== 'open') throw new Problem('period_closed');
    if (sheet.outstanding.some(({ blocksClosing }) => blocksClosing))
      throw new Problem('cannot_close');
    if (versionOf(sheet) !== version) throw new Problem('already_decided');
    const closing = { closedAtMs: within.nowMs(), closedBy: caller.name };
    await insertRows(within, 'payPeriods', [{ orgId, fromDate: from, toDate: to, ...closing }]);
    await freezeLines(payroll, sheet, sheet.lines);
    for (const { id, revision } of sheet.instructions) {
      await within.db
        .updateTable('instructions')
        .set({ paidRevision: revision })
        .where((where) => where.and({ orgId, id }))
        .execute();
    }
    return undefined;
  });
}

/** Has the closed days of a spare tag worked out again, now that they are another worker's. */
export async function adjustForMerge({ db }: Context, { orgId, id }: WorkerRow): Promise<void> {
  const paid = db.selectFrom('payLines').where((where) => where.and({ orgId, workerId: id }));
  await db
    .updateTable('instructions')
    // No revision is ever this, and unlike null it leaves the rate frozen.
    .set({ paidRevision: -1 })
    .where('orgId', '=', orgId)
    .where('paidRevision', 'is not', null)
    .where('date', 'in', paid.select('date'))
    .execute();
}
