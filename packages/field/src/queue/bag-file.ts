import { bagToWire, markToWire, type BagFile, type User } from '@harvest/domain';

import type { Day } from '../day/day.ts';
import { ownBags } from '../day/ledger.ts';
import { binToWire } from '../day/wire-bins.ts';

/** All of this phone's bags and marks of these days, uploaded or not, as they would be sent. */
export function makeBagFile(days: Day[], user: User, deviceId: string, nowMs: number): BagFile {
  const checkouts = days.flatMap((day) =>
    day.checkouts.value.map(({ id, instructionId, receipt }) => {
      const bags = ownBags(day.ledger.value).filter((bag) => bag.checkoutId === id);
      const binIds = new Set(bags.map((bag) => bag.binId));
      return {
        checkoutId: id,
        instructionId,
        receipt,
        bags: bags.map((bag) => bagToWire(bag, bag.voiding !== 'none')),
        bins: [...day.bins.value.values()].filter((bin) => binIds.has(bin.id)).map(binToWire),
        marks: day.ownMarks.value.filter((mark) => mark.checkoutId === id).map(markToWire),
      };
    }),
  );
  return {
    format: 'field-harvest-bags',
    version: 1,
    orgId: user.orgId,
    supervisorId: user.id,
    deviceId,
    savedAt: new Date(nowMs).toISOString(),
    checkouts,
  };
}
