import { addDays } from '@harvest/domain';
import type { ClosedPeriod, Period } from '@harvest/domain/office';

import { momentOf, type Context } from '../context.ts';

/** The farm's closed periods, oldest first. None overlaps another. */
export async function readClosed({ db }: Context, orgId: string): Promise<ClosedPeriod[]> {
  const rows = await db
    .selectFrom('payPeriods')
    .where('orgId', '=', orgId)
    .select(['fromDate as from', 'toDate as to', 'closedAtMs', 'closedBy'])
    .orderBy('fromDate')
    .execute();
  return rows.map(({ closedAtMs, ...period }) => ({ ...period, closedAt: momentOf(closedAtMs) }));
}

/** Whether one of the periods has the date in it. */
export function isWithin(periods: Period[], date: string): boolean {
  return periods.some(({ from, to }) => from <= date && date <= to);
}

/** The stretches of a period that are closed, oldest first. */
export function closedPartsOf({ from, to }: Period, closed: Period[]): Period[] {
  return closed
    .map((each) => ({ from: each.from > from ? each.from : from, to: each.to < to ? each.to : to }))
    .filter((part) => part.from <= part.to);
}

/** The stretches of a period that are not closed, oldest first. */
export function openPartsOf({ from, to }: Period, closed: Period[]): Period[] {
  const parts: Period[] = [];
  let next = from;
  for (const period of closedPartsOf({ from, to }, closed)) {
    if (next < period.from) parts.push({ from: next, to: addDays(period.from, -1) });
    next = addDays(period.to, 1);
  }
  return next <= to ? [...parts, { from: next, to }] : parts;
}
