import { hash } from 'node:crypto';

import { admitBags, markFromWire, markStatusOf, may, relatedBagIds, routes } from '@harvest/domain';
import type { Admission, Circumstances, SentBag } from '@harvest/domain';

import { noteDevice } from '../accounts/sessions.ts';
import { findCheckout, lockCheckout } from '../checkouts/checkouts.ts';
import type { Context } from '../context.ts';
import type { BagRow, CheckoutRow, ConflictRow } from '../database/tables.ts';
import { insertRows, isAmong } from '../database/writing.ts';
import { notPermitted, type PhoneApi } from '../http/phone-api.ts';
import type { Locked } from '../instructions/writing.ts';
import { orNotFound, Problem } from '../problem.ts';
import { writeMarks } from '../roll-call/marks.ts';
import { keptBagOf, newBagRow, writeBags, type BagWrite } from './bag-rows.ts';
import { writeBins } from './bins.ts';
import { readLineages } from './lineages.ts';

/** Who sends a batch, as far as the rules care. */
export type Sender = Pick<Circumstances, 'permissions' | 'heldFor'>;

async function readWorkers(locked: Locked, sent: SentBag[]): Promise<Circumstances['workers']> {
  const rows = await locked.db
    .selectFrom('workers')
    .leftJoin('workers as owner', (join) =>
      join.onRef('owner.orgId', '=', 'workers.orgId').onRef('owner.id', '=', 'workers.mergedInto'),
    )
    .where('workers.orgId', '=', locked.instruction.orgId)
    .where(isAmong(locked, 'workers.id', [...new Set(sent.map((bag) => bag.workerId))]))
    .select(['workers.id', 'workers.active', 'owner.active as ownerActive'])
    .execute();
  // A merged spare tag is as active as its worker.
  return new Map(rows.map((row) => [row.id, { active: (row.ownerActive ?? row.active) === 1 }]));
}

function conflictRow(
  locked: Locked,
  { orgId, id: checkoutId, instructionId }: CheckoutRow,
  bag: Admission['conflicts'][number],
): ConflictRow {
  const content = [
    checkoutId,
    bag.id,
    bag.workerId,
    bag.binId,
    bag.weightGrams,
    bag.source,
    bag.recordedAtMs,
  ];
  const id = hash('sha256', JSON.stringify(content));
  return {
    orgId,
    id,
    instructionId,
    checkoutId,
    bagId: bag.id,
    json: JSON.stringify(bag),
    receivedAtMs: locked.nowMs(),
    decided: 0,
  };
}

function changeOf(related: Map<string, BagRow>, { after }: Admission['changed'][number]): BagWrite {
  const before = orNotFound(related.get(after.id));
  const voidWish = before.voidWish ?? (after.voidRequested ? 'open' : null);
  return { before, after: { ...before, deleted: Number(after.deleted), voidWish } };
}

/** Decides up to a batch of bags by the domain's rules, and stores all that comes of it. */
export async function takeBags(
  locked: Locked,
  checkout: CheckoutRow,
  sender: Sender,
  sent: SentBag[],
): Promise<Admission> {
  const related = await readLineages(locked, checkout.orgId, relatedBagIds(sent));
  const circumstances: Circumstances = {
    ...sender,
    instructionId: checkout.instructionId,
    checkoutId: checkout.id,
    checkoutOpen: checkout.handedInAtMs === null,
    workers: sent.length === 0 ? new Map() : await readWorkers(locked, sent),
    related: Array.from(related.values(), keptBagOf),
  };
  const admission = admitBags(circumstances, sent);
  await writeBags(locked, [
    ...admission.created.map((bag) => ({ after: newBagRow(locked, checkout.supervisorId, bag) })),
    ...admission.changed.map((change) => changeOf(related, change)),
  ]);
  for (const bag of admission.conflicts) {
    const ifKnown = bag.voidRequested ? 'update set json = excluded.json' : 'nothing';
    const row = conflictRow(locked, checkout, bag);
    await insertRows(locked, 'conflicts', [row], `on conflict ("orgId", id) do ${ifKnown}`);
  }
  return admission;
}

/** The upload. Its reply is sent only once all that it reports has been committed. */
export function serveUpload(api: PhoneApi, context: Context): void {
  api.serve(routes.uploadBags, async ({ body }, caller) => {
    const found = await findCheckout(context, caller.orgId, body.checkoutId);
    const isOwn = found?.supervisorId === caller.id;
    const mayDeliver = isOwn && !(caller.disabled && found.handedInAtMs !== null);
    if (!may(caller, 'harvest.record') && !mayDeliver) throw notPermitted(caller);
    if (found === undefined || !isOwn) throw new Problem(found ? 'forbidden' : 'not_found');
    await noteDevice(context, caller, found.deviceId);
    return lockCheckout(context, found, async (locked, checkout) => {
      const heldFor = locked.instruction.recovered === 1 ? 'instruction_recovered' : null;
      await writeBins(
        locked,
        caller.id,
        body.bins ?? [],
        may(caller, 'harvest.record') ? 'any' : 'own',
      );
      const sender = { permissions: caller.permissions, heldFor } as const;
      const { results } = await takeBags(locked, checkout, sender, body.bags);
      if (body.marks === undefined) return { results };
      const status = markStatusOf(caller, checkout.handedInAtMs === null);
      const marks = body.marks.map((mark) => markFromWire(mark, checkout.id));
      return { results, marks: await writeMarks(locked, { markedBy: caller.id, status }, marks) };
    });
  });
}
