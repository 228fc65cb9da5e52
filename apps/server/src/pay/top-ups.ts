import { attendanceOf, farmDate, farmTime, kgFromGrams, namedOf } from '@harvest/domain';
import type { RouteReply } from '@harvest/domain';
import { minimumWageOn, wageOf, type OfficeRoutes, type Work } from '@harvest/domain/office';

import type { Caller } from '../accounts/sessions.ts';
import type { Context } from '../context.ts';
import { instructionsOn } from '../instructions/reading.ts';
import {
  minutesOfShift,
  readMuster,
  shiftsByWorker,
  type Muster,
  type Shift,
} from '../roll-call/attendance.ts';
import { openPayroll, workOf } from './days.ts';
import { rateOf } from './rates.ts';

/** A pace over less time than this says little. */
const LEAST_MINUTES = 60;

type TopUps = RouteReply<OfficeRoutes['listTopUps']>;

/** The warning cannot wait for the roll call, so until then whoever has a bag is taken to be there all day. */
function assumeRollCall(muster: Muster): Muster {
  const roll = { ...muster.roll, isTaken: true };
  const shifts = muster.shifts.map((shift) => ({
    ...shift,
    attendance: attendanceOf(muster.instruction, roll, shift.workerId, shift.bags > 0),
  }));
  return { ...muster, shifts };
}

/** A shift as it will end at its pace so far. One that has hardly begun is taken to earn just its minimum. */
function foresee(shift: Shift, sameDay: Shift[], time: string, hourlyCents: number): Work {
  const work = workOf(shift, sameDay);
  const minutesSoFar = minutesOfShift(shift, sameDay, time);
  if (minutesSoFar === work.minutes) return work;
  if (minutesSoFar < LEAST_MINUTES && work.rate?.basis === 'piece')
    return { ...work, rate: { basis: 'hourly', hourlyCents, perKgCents: 0 } };
  return { ...work, grams: Math.round((work.grams * work.minutes) / Math.max(minutesSoFar, 1)) };
}

function timeOn(date: string, nowMs: number, timeZone: string): string {
  const today = farmDate(nowMs, timeZone);
  if (date === today) return farmTime(nowMs, timeZone);
  return date < today ? '24:00' : '00:00';
}

/** Who is heading for a top-up on a date, dearest first. */
export async function readTopUps(context: Context, caller: Caller, date: string): Promise<TopUps> {
  const { people, minimumWages } = await openPayroll(context, caller.orgId);
  const hourlyCents = minimumWageOn(minimumWages, date)?.hourlyCents ?? 0;
  const time = timeOn(date, context.nowMs(), caller.organisation.timeZone);
  const instructions = await instructionsOn(context, caller.orgId, date);
  const musters = await Promise.all(instructions.map((row) => readMuster(context, row, people)));
  const workers = [...shiftsByWorker(musters.map(assumeRollCall))].flatMap(([id, shifts]) => {
    const worker = people.get(id);
    if (worker === undefined || shifts.some(({ instruction }) => rateOf(instruction) === null))
      return [];
    const works = shifts.map((shift) => foresee(shift, shifts, time, hourlyCents));
    const { grams, topUpCents } = wageOf(date, works, hourlyCents);
    if (topUpCents === 0) return [];
    return {
      ...namedOf(worker),
      blockName: shifts.map(({ instruction }) => instruction.blockName).join(', '),
      kg: kgFromGrams(shifts.reduce((sum, shift) => sum + shift.grams, 0)),
      expectedKg: kgFromGrams(grams),
      topUpCents,
    };
  });
  return {
    workers: workers.sort((a, b) => b.topUpCents - a.topUpCents),
    unrated: instructions.filter((row) => rateOf(row) === null).map(({ blockName }) => blockName),
  };
}
