import { DAY_MS, farmMomentMs, minutesOf } from '@harvest/domain';

import type { Context } from '../context.ts';
import { countedBags } from '../watching/counted-bags.ts';
import { minutesOfShift, workerIdIn } from './attendance.ts';
import type { Muster, People, Shift } from './attendance.ts';

/** A bag that was picked in time can still wait so long in the line. */
const GRACE_MINUTES = 60;

/** Whether a bag alone, which may be a mistyped number, takes hours from where the worker is marked. */
export function isMovedByBag(shift: Shift, sameDay: Shift[]): boolean {
  if (shift.attendance?.isMarked !== false) return false;
  const others = sameDay.filter((other) => other !== shift);
  return others.some(
    (other) =>
      other.attendance?.isMarked && minutesOfShift(other, others) > minutesOfShift(other, sameDay),
  );
}

/** The shifts with a bag from well before or after their hours, so that a time may be marked wrong. */
export async function readOutsideHours(
  context: Context,
  { instruction, shifts }: Muster,
  { people, timeZone }: { people: People; timeZone: string },
): Promise<Shift[]> {
  const { orgId, id, date, workdayStart, workdayEnd } = instruction;
  const midnightMs = farmMomentMs(date, '00:00', timeZone);
  const momentMs = (time: string, grace: number): number =>
    midnightMs + (minutesOf(time) + grace) * 60_000;
  const shortened = shifts.flatMap((shift) => {
    const { start = workdayStart, end = workdayEnd } = shift.attendance ?? {};
    if (start <= workdayStart && end >= workdayEnd) return [];
    const fromMs = start > workdayStart ? momentMs(start, -GRACE_MINUTES) : midnightMs;
    const toMs = end < workdayEnd ? momentMs(end, GRACE_MINUTES) : midnightMs + DAY_MS;
    return { shift, fromMs, toMs };
  });
  if (shortened.length === 0) return [];
  const spans = await countedBags(context, orgId, [id])
    .where('checkoutId', 'is not', null)
    // A clock that is on another date says nothing about the hours.
    .where((where) => where.between('recordedAtMs', midnightMs, midnightMs + DAY_MS))
    .where((where) =>
      where.not(
        where.between(
          'recordedAtMs',
          Math.max(...shortened.map(({ fromMs }) => fromMs)),
          Math.min(...shortened.map(({ toMs }) => toMs)),
        ),
      ),
    )
    .select(({ fn }) => [
      'workerId',
      fn.min('recordedAtMs').as('firstMs'),
      fn.max('recordedAtMs').as('lastMs'),
    ])
    .groupBy('workerId')
    .execute();
  const workerIdOf = workerIdIn(people);
  const byWorker = Map.groupBy(spans, ({ workerId }) => workerIdOf(workerId));
  return shortened
    .filter(({ shift, fromMs, toMs }) =>
      byWorker
        .get(shift.workerId)
        ?.some(({ firstMs, lastMs }) => firstMs < fromMs || lastMs > toMs),
    )
    .map(({ shift }) => shift);
}
