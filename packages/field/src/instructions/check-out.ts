import { accept, isOpenCheckout, type ApiResult, type Details } from '@harvest/domain';

import type { Day } from '../day/day.ts';
import type { Days } from '../day/days.ts';
import type { DayChange, OwnCheckout } from '../day/records.ts';
import { mergeBin } from '../day/wire-bins.ts';
import { derivedId } from '../ids.ts';
import type { SyncContext } from '../sync/context.ts';
import { takeDetails } from '../sync/feed.ts';

export interface CheckOutContext extends Pick<SyncContext, 'call' | 'deviceId'> {
  days: Days;
  userId: string;
}

async function keepDetails(days: Days, details: Details, checkouts: OwnCheckout[]): Promise<Day> {
  const { instruction, roster, teams } = details;
  const day = await days.loadOrAdd({ instruction, roster, teams, checkouts: details.checkouts });
  await day.change((): DayChange => {
    const taken = takeDetails(day, details);
    // Only the feed may say what it has shown, or a restore could go unnoticed.
    const newBins = details.bins.filter((bin) => !day.bins.value.has(bin.id));
    return {
      ...taken,
      checkouts: [...(taken.checkouts ?? []), ...checkouts],
      bins: newBins.map((bin) => ({ ...mergeBin(undefined, bin), inFeed: null })),
    };
  });
  return day;
}

/** Checks an instruction out to this phone, and stores all that recording needs. */
export async function checkOut(
  { call, days, deviceId, userId }: CheckOutContext,
  instructionId: string,
): Promise<ApiResult<Day>> {
  const known = await days.load(instructionId);
  if (known?.openCheckout.value) return accept(known);
  // Every try sends the same id, so one that arrives after hand-in cannot open a ghost check-out.
  for (let earlier = known?.checkouts.value.length ?? 0; ; earlier += 1) {
    const id = derivedId(deviceId, userId, instructionId, earlier);
    const body = { instruction_id: instructionId, device_id: deviceId, id };
    const reply = await call('checkOut', { body });
    if (!reply.ok) return reply;
    const { checkout, receipt } = reply.value;
    // A phone that has lost its store meets its closed check-outs first.
    if (!isOpenCheckout(checkout)) continue;
    const { binLetter } = checkout;
    const own = { id: checkout.id, instructionId, binLetter, receipt, handedInAtMs: null };
    return accept(await keepDetails(days, reply.value, [own]));
  }
}

/** Gives an instruction to look at: from the store if it is there, and else from the server. */
export async function fetchDay(
  { call, days }: CheckOutContext,
  instructionId: string,
): Promise<ApiResult<Day>> {
  const known = await days.load(instructionId);
  if (known !== null) return accept(known);
  const reply = await call('getInstruction', { params: { id: instructionId } });
  return reply.ok ? accept(await keepDetails(days, reply.value, [])) : reply;
}
