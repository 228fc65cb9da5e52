import { proveBags, routes, type BagProof } from '@harvest/domain';

import type { Context } from '../context.ts';
import type { CheckoutRow } from '../database/tables.ts';
import type { PhoneApi } from '../http/phone-api.ts';
import { readDay, summariseDay } from '../instructions/reading.ts';
import type { Locked } from '../instructions/writing.ts';
import { orNotFound, Problem } from '../problem.ts';
import { marksOf } from '../roll-call/marks.ts';
import { closeCheckout, findCheckout, lockCheckout } from './checkouts.ts';

function textOf({ bagCount, bagDigest }: BagProof): string {
  return `${String(bagCount)}:${bagDigest.toLowerCase()}`;
}

/** The proof of every id that was sent under the check-out, whatever became of its bag. */
export async function proofOnServer(
  { db }: Locked,
  { orgId, id, instructionId }: CheckoutRow,
): Promise<string> {
  const bags = db
    .selectFrom('bags')
    .where('orgId', '=', orgId)
    .where('instructionId', '=', instructionId)
    .where('checkoutId', '=', id);
  const conflicts = db
    .selectFrom('conflicts')
    .where('orgId', '=', orgId)
    .where('checkoutId', '=', id);
  const sent = await bags.select('id').unionAll(conflicts.select('bagId as id')).execute();
  return textOf(proveBags(sent.map((bag) => bag.id)));
}

async function countMarks(locked: Locked, checkout: CheckoutRow): Promise<number> {
  const marks = marksOf(locked, locked.instruction).where('checkoutId', '=', checkout.id);
  return (await marks.select('id').execute()).length;
}

/** Handing in, which succeeds only when the phone and the server hold the same bags. */
export function serveHandIn(api: PhoneApi, context: Context): void {
  api.serve(routes.handIn, async ({ params, body }, caller) => {
    const found = orNotFound(await findCheckout(context, caller.orgId, params.id));
    if (found.supervisorId !== caller.id) throw new Problem('forbidden');
    const proof = textOf(body);
    const day = await lockCheckout(context, found, async (locked, checkout) => {
      // A repeat still succeeds when bags have come in late since.
      const isRepeat = proof === checkout.proof;
      if (!isRepeat && proof !== (await proofOnServer(locked, checkout)))
        throw new Problem('bags_mismatch');
      if ((body.markCount ?? 0) > (await countMarks(locked, checkout)))
        throw new Problem('bags_mismatch', 'The server lacks some of the roll call.');
      if (checkout.proof === null) await closeCheckout(locked, checkout, proof);
      return readDay(locked, caller, locked.instruction);
    });
    return {
      checkout: orNotFound(day.checkouts.find(({ id }) => id === found.id)),
      ...summariseDay(day),
    };
  });
}
