import type { Bag } from '@harvest/domain';
import { officeRoutes } from '@harvest/domain/office';

import type { Caller } from '../accounts/sessions.ts';
import { newBagRow, writeBags, type BagWrite } from '../bags/bag-rows.ts';
import { closeCheckout, findCheckout, lockCheckout } from '../checkouts/checkouts.ts';
import { newId, type Context } from '../context.ts';
import { getOwned } from '../database/owned.ts';
import type { BagRow } from '../database/tables.ts';
import type { OfficeApi } from '../http/office-api.ts';
import { readCheckouts } from '../instructions/reading.ts';
import { changeDetails, lockInstruction, type Locked } from '../instructions/writing.ts';
import { orNotFound, Problem } from '../problem.ts';
import { getWorker } from '../workers/workers.ts';
import { audit, auditBags } from './audit.ts';
import { isPayableWeight } from './matters.ts';

/** A counted bag that the office makes. It belongs to no check-out, and so to no phone's proof. */
export function officeBag(locked: Locked, caller: Caller, bag: Bag): BagWrite {
  const place = { instructionId: locked.instruction.id, checkoutId: null };
  return {
    after: newBagRow(locked, caller.id, {
      ...bag,
      ...place,
      status: 'counted',
      reason: null,
      deleted: false,
      voidRequested: false,
    }),
  };
}

/** The write that voids a stored bag. Throws if it is void already. */
function voiding(before: BagRow): BagWrite {
  if (before.deleted === 1) throw new Problem('already_decided');
  return { before, after: { ...before, deleted: 1 } };
}

/** Runs work under the lock of a bag's instruction, with the bag as it is by then. */
async function lockBag<Value>(
  context: Context,
  orgId: string,
  id: string,
  work: (locked: Locked, bag: BagRow) => Promise<Value>,
): Promise<Value> {
  const { instructionId } = await getOwned(context, 'bags', orgId, id);
  return lockInstruction(context, { orgId, id: instructionId }, async (locked) =>
    work(locked, await getOwned(locked, 'bags', orgId, id)),
  );
}

/** The office's own changes to bags, check-outs and instructions. */
export function serveCorrections(api: OfficeApi, context: Context): void {
  api.serve(officeRoutes.voidBag, ({ params, body: { reason } }, caller) =>
    lockBag(context, caller.orgId, params.id, async (locked, bag) => {
      if (bag.status !== 'counted') throw new Problem('already_decided');
      await writeBags(locked, [voiding(bag)]);
      return auditBags(locked, caller, { action: 'void', reason, bags: [bag] });
    }),
  );

  api.serve(officeRoutes.reassignBag, ({ params, body: { reason, workerId } }, caller) =>
    lockBag(context, caller.orgId, params.id, async (locked, bag) => {
      await getWorker(locked, caller.orgId, workerId);
      // A held correction's old bag still counts, and would be paid beside this one.
      const isHeldCorrection = bag.status === 'held' && bag.replaces !== null;
      if (!isPayableWeight(bag.weightGrams) || bag.status === 'dismissed' || isHeldCorrection)
        throw new Problem('already_decided');
      const moved = officeBag(locked, caller, {
        ...bag,
        id: newId(locked),
        workerId,
        replaces: bag.id,
      });
      await writeBags(locked, [voiding(bag), moved]);
      return auditBags(locked, caller, { action: 'reassign', reason, bags: [bag] }, workerId);
    }),
  );

  api.serve(officeRoutes.closeCheckout, async ({ params, body: { reason } }, caller) =>
    lockCheckout(
      context,
      orNotFound(await findCheckout(context, caller.orgId, params.id)),
      async (locked, checkout) => {
        if (checkout.handedInAtMs !== null) throw new Problem('already_decided');
        await closeCheckout(locked, checkout, null);
        const subject =
          (await readCheckouts(locked, locked.instruction)).find(({ id }) => id === checkout.id)
            ?.supervisorName ?? '';
        return audit(locked, caller, {
          action: 'close_checkout',
          reason,
          instructionId: checkout.instructionId,
          subject,
          bags: [],
        });
      },
    ),
  );

  api.serve(officeRoutes.reopenInstruction, ({ params: { id }, body: { reason } }, caller) =>
    lockInstruction(context, { orgId: caller.orgId, id }, async (locked) => {
      if (locked.instruction.status !== 'handed_in') throw new Problem('already_decided');
      await changeDetails(locked, { status: 'open' });
      return audit(locked, caller, {
        action: 'reopen',
        reason,
        instructionId: id,
        subject: '',
        bags: [],
      });
    }),
  );
}
