import { binLetter, routes, type RouteInput, type Routes } from '@harvest/domain';

import { noteDevice, type Caller } from '../accounts/sessions.ts';
import { newId, type Context } from '../context.ts';
import type { CheckoutRow } from '../database/tables.ts';
import type { PhoneApi } from '../http/phone-api.ts';
import { getInstruction, readDetails } from '../instructions/reading.ts';
import { lockInstruction, type Locked } from '../instructions/writing.ts';
import { orNotFound, Problem } from '../problem.ts';
import { addCheckout, findCheckout } from './checkouts.ts';
import { honourReceipt, readReceipt, signReceipt } from './receipts.ts';

type Request = RouteInput<Routes['checkOut']>['body'];

async function findOrAdd(locked: Locked, caller: Caller, request: Request): Promise<CheckoutRow> {
  const { orgId, id: instructionId, status } = locked.instruction;
  const all = await locked.db
    .selectFrom('checkouts')
    .where('orgId', '=', orgId)
    .where('instructionId', '=', instructionId)
    .selectAll()
    .execute();
  const isOpenHere = (each: CheckoutRow): boolean =>
    each.supervisorId === caller.id &&
    each.deviceId === request.device_id &&
    each.handedInAtMs === null;
  const known = all.find(({ id }) => id === request.id) ?? all.find(isOpenHere);
  if (known !== undefined) return known;
  if (status === 'handed_in') throw new Problem('instruction_closed');
  // After a restore, replayed check-outs bring their own letters back in any order.
  let index = all.length;
  while (all.some((each) => each.binLetter === binLetter(index))) index += 1;
  const checkout: CheckoutRow = {
    orgId,
    id: request.id ?? newId(locked),
    instructionId,
    supervisorId: caller.id,
    deviceId: request.device_id,
    binLetter: binLetter(index),
    checkedOutAtMs: locked.nowMs(),
    handedInAtMs: null,
    unverified: 0,
    proof: null,
  };
  await addCheckout(locked, checkout);
  return checkout;
}

async function checkOut(context: Context, caller: Caller, request: Request): Promise<CheckoutRow> {
  const { orgId } = caller;
  const known =
    request.id === undefined ? undefined : await findCheckout(context, orgId, request.id);
  if (known !== undefined) return known;
  const receipt =
    request.receipt === undefined ? null : await readReceipt(context, request.receipt);
  if (receipt?.checkout.orgId === orgId && receipt.checkout.supervisorId === caller.id) {
    return honourReceipt(context, receipt);
  }
  return lockInstruction(context, { orgId, id: request.instruction_id }, (locked) =>
    findOrAdd(locked, caller, request),
  );
}

/** Checking out, which gives the same check-out however often it is asked. */
export function serveCheckOut(api: PhoneApi, context: Context): void {
  api.serve(routes.checkOut, async ({ body }, caller) => {
    const row = await checkOut(context, caller, body);
    if (row.supervisorId !== caller.id) throw new Problem('forbidden');
    await noteDevice(context, caller, row.deviceId);
    const instruction = await getInstruction(context, caller, row.instructionId);
    const details = await readDetails(context, caller, instruction);
    const checkout = orNotFound(details.checkouts.find(({ id }) => id === row.id));
    return { checkout, ...details, receipt: await signReceipt(context, row, instruction) };
  });
}
