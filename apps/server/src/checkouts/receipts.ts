import { z } from 'zod';

import { sign, verify } from '../accounts/signing.ts';
import type { Context } from '../context.ts';
import type { CheckoutRow, InstructionRow } from '../database/tables.ts';
import { transact } from '../database/writing.ts';
import { isInUse } from '../instructions/in-use.ts';
import {
  changeDetails,
  createInstruction,
  lockInstruction,
  NO_RATE,
} from '../instructions/writing.ts';
import { addCheckout, findCheckout } from './checkouts.ts';

const receiptSchema = z.object({
  checkout: z.object({
    orgId: z.string(),
    id: z.string(),
    instructionId: z.string(),
    supervisorId: z.string(),
    deviceId: z.string(),
    binLetter: z.string(),
    checkedOutAtMs: z.number(),
  }),
  instruction: z.object({
    date: z.string(),
    blockId: z.string(),
    blockName: z.string(),
    crop: z.string(),
    targetGrams: z.number(),
    workdayStart: z.string(),
    workdayEnd: z.string(),
    breakStart: z.string().nullable(),
    breakEnd: z.string().nullable(),
    binCapacityGrams: z.number(),
    tareGrams: z.number(),
  }),
});

export type Receipt = z.infer<typeof receiptSchema>;

/** Enough to make the check-out and its instruction again, should a restore lose them. */
export function signReceipt(
  context: Context,
  checkout: CheckoutRow,
  instruction: InstructionRow,
): Promise<string> {
  return sign(context, 'receipt', receiptSchema.parse({ checkout, instruction }));
}

/** What a receipt of this database's says. Null for any other text. */
export function readReceipt(context: Context, receipt: string): Promise<Receipt | null> {
  return verify(context, 'receipt', receipt, receiptSchema);
}

/** Gives the receipt's check-out, having made again whatever of it is missing. */
export function honourReceipt(
  context: Context,
  { checkout, instruction }: Receipt,
): Promise<CheckoutRow> {
  const key = { orgId: checkout.orgId, id: checkout.instructionId };
  const { date, blockId, blockName, crop } = instruction;
  return transact(context, async (within) => {
    const instructions = within.db
      .selectFrom('instructions')
      .where('orgId', '=', key.orgId)
      .where('id', '=', key.id);
    if (!(await instructions.select('id').executeTakeFirst())) {
      await createInstruction(within, { ...key, ...instruction, ...NO_RATE, recovered: 1 }, []);
    }
    return lockInstruction(within, key, async (locked) => {
      const known = await findCheckout(locked, checkout.orgId, checkout.id);
      // The backup is from before the instruction was used, when its date and block could still change.
      if (!(await isInUse(locked)))
        await changeDetails(locked, { date, blockId, blockName, crop, paidRevision: null });
      const replayed = { ...checkout, handedInAtMs: null, unverified: 0, proof: null };
      if (known === undefined) await addCheckout(locked, replayed);
      return known ?? replayed;
    });
  });
}
