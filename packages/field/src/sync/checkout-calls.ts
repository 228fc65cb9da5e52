import { accept, proveBags, type ApiResult } from '@harvest/domain';

import type { Day } from '../day/day.ts';
import type { OwnCheckout } from '../day/records.ts';
import type { SyncContext } from './context.ts';

/** Tells a restored server of a check-out that it has lost. The receipt cannot be refused. */
export async function replayCheckout(
  { call, deviceId }: SyncContext,
  day: Day,
  { id, receipt }: OwnCheckout,
): Promise<ApiResult<void>> {
  const body = { instruction_id: day.id, device_id: deviceId, id, receipt };
  const reply = await call('checkOut', { body });
  if (!reply.ok) return reply;
  await day.change(() => ({ state: { ...day.state.value, detailsVersion: null } }));
  return accept(undefined);
}

/** Hands a check-out in, with proof of the bags and marks that the server has been heard to take. */
export async function sendHandIn(
  { call, clock }: SyncContext,
  day: Day,
  own: OwnCheckout,
): Promise<ApiResult<void>> {
  const sentIds = [...day.ledger.value.bags.values()]
    .filter((bag) => bag.checkoutId === own.id && bag.status !== null)
    .map((bag) => bag.id);
  const markCount = day.ownMarks.value.filter(
    (mark) => mark.checkoutId === own.id && mark.status !== null,
  ).length;
  const body = { ...proveBags(sentIds), markCount };
  const reply = await call('handIn', { params: { id: own.id }, body });
  if (!reply.ok) return reply;
  const { checkout } = reply.value;
  const handedInAtMs =
    checkout.handedInAt === null ? clock.nowMs() : Date.parse(checkout.handedInAt);
  await day.change(() => {
    const others = day.details.value.checkouts.filter(({ id }) => id !== own.id);
    return {
      checkouts: [{ ...own, handedInAtMs }],
      details: { ...day.details.value, checkouts: [...others, checkout] },
      // A restore to just before this moment would leave the old version looking current.
      state: { ...day.state.value, detailsVersion: null },
    };
  });
  return accept(undefined);
}
