import { statusFromCheckouts } from '@harvest/domain';

import type { Context } from '../context.ts';
import { rowFinder } from '../database/row-finder.ts';
import type { CheckoutRow } from '../database/tables.ts';
import { readCheckouts } from '../instructions/reading.ts';
import { changeDetails, lockInstruction, type Locked } from '../instructions/writing.ts';
import { orNotFound } from '../problem.ts';

/** One of the organisation's check-outs, whoever's it is. */
export const findCheckout = rowFinder(({ db }, orgId, id) =>
  db.selectFrom('checkouts').where('orgId', '=', orgId).where('id', '=', id).selectAll(),
);

/** Runs work under the lock of a check-out's instruction, with the check-out as it is by then. */
export function lockCheckout<Value>(
  context: Context,
  { orgId, id, instructionId }: CheckoutRow,
  work: (locked: Locked, checkout: CheckoutRow) => Promise<Value>,
): Promise<Value> {
  return lockInstruction(context, { orgId, id: instructionId }, async (locked) =>
    work(locked, orNotFound(await findCheckout(locked, orgId, id))),
  );
}

async function followCheckouts(locked: Locked): Promise<void> {
  const checkouts = await readCheckouts(locked, locked.instruction);
  await changeDetails(locked, { status: statusFromCheckouts(checkouts) });
}

/** Stores a new check-out, which also reopens its instruction. */
export async function addCheckout(locked: Locked, checkout: CheckoutRow): Promise<void> {
  await locked.db.insertInto('checkouts').values(checkout).execute();
  await followCheckouts(locked);
}

/** Closes a check-out, with the phone's proof or without. The last one closes its instruction. */
export async function closeCheckout(
  locked: Locked,
  checkout: CheckoutRow,
  proof: string | null,
): Promise<void> {
  await locked.db
    .updateTable('checkouts')
    .set({
      handedInAtMs: checkout.handedInAtMs ?? locked.nowMs(),
      unverified: Number(proof === null),
      proof,
    })
    .where('orgId', '=', checkout.orgId)
    .where('id', '=', checkout.id)
    .execute();
  // A late proof for what the office has closed leaves alone an instruction that it has reopened.
  await (checkout.handedInAtMs === null ? followCheckouts(locked) : changeDetails(locked, {}));
}
