import { totalCentsOf, wageOf } from '@harvest/domain/office';

import type { Context } from '../context.ts';
import { instructionsIn, type Scope } from '../instructions/scope.ts';
import { lacksHours, openPayroll, payDates, type PaidShift, type WorkerDay } from './days.ts';

export interface BlockCost {
  blockId: string;
  /** Null while some of its bags lack a rate or hours, or if it has none. */
  perKgCents: number | null;
}

/** What was earned there, and the day's top-up in proportion to the hours. */
function centsOf(date: string, work: PaidShift, { works, wage }: WorkerDay): number {
  if (works.length === 1) return totalCentsOf(wage);
  const share = wage.minutes === 0 ? 0 : work.minutes / wage.minutes;
  return totalCentsOf(wageOf(date, [work], 0)) + wage.topUpCents * share;
}

/** Each block's wages for each kilogram, by the hours and bags as they stand now. */
export async function readBlockCosts(context: Context, scope: Scope): Promise<BlockCost[]> {
  const payroll = await openPayroll(context, scope.orgId);
  const instructions = await instructionsIn(context, scope).selectAll().execute();
  const sums = new Map<string, { cents: number; grams: number; isKnown: boolean }>();
  for await (const { date, workers } of payDates(payroll, instructions)) {
    for (const day of workers) {
      for (const work of day.works) {
        const { blockId } = work.shift.instruction;
        const { cents, grams, isKnown } = sums.get(blockId) ?? {
          cents: 0,
          grams: 0,
          isKnown: true,
        };
        const isLacking = lacksHours(work, day) || (work.rate === null && work.grams > 0);
        sums.set(blockId, {
          cents: cents + centsOf(date, work, day),
          grams: grams + work.grams,
          isKnown: isKnown && !isLacking,
        });
      }
    }
  }
  return Array.from(sums, ([blockId, { cents, grams, isKnown }]) => ({
    blockId,
    perKgCents: isKnown && grams > 0 ? (cents * 1000) / grams : null,
  }));
}
