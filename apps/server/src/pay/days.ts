import { setImmediate } from 'node:timers/promises';

import { farmDate } from '@harvest/domain';
import { minimumWageOn, wageOf, workdayMinutes } from '@harvest/domain/office';
import type { MinimumWage, Wage, Work } from '@harvest/domain/office';

import type { Context } from '../context.ts';
import type { InstructionRow } from '../database/tables.ts';
import { minutesOfShift, readMuster, shiftsByWorker } from '../roll-call/attendance.ts';
import type { Muster, People, Shift } from '../roll-call/attendance.ts';
import { readPeople } from '../workers/worker-rows.ts';
import { readMinimumWages } from './minimum-wages.ts';
import { rateOf } from './rates.ts';

/** What all of a farm's days are worked out with. */
export interface Payroll extends Context {
  orgId: string;
  timeZone: string;
  today: string;
  people: People;
  minimumWages: MinimumWage[];
  /** One worker's id, and their merged spare tags'. Nobody else's figures are then to be used. */
  workerIds?: string[];
}

export interface PaidShift extends Work {
  shift: Shift;
}

export interface WorkerDay {
  workerId: string;
  works: PaidShift[];
  wage: Wage;
}

/** One date, worked out afresh. */
export interface PayDate {
  date: string;
  minimumWage: MinimumWage | undefined;
  musters: Muster[];
  workers: WorkerDay[];
}

/** Reads what all of a farm's days are worked out with. */
export async function openPayroll(context: Context, orgId: string): Promise<Payroll> {
  const people = await readPeople(context, orgId);
  const farm = context.db.selectFrom('organisations').where('id', '=', orgId).select('timeZone');
  const { timeZone } = await farm.executeTakeFirstOrThrow();
  const today = farmDate(context.nowMs(), timeZone);
  const minimumWages = await readMinimumWages(context, orgId);
  return { ...context, orgId, timeZone, today, people, minimumWages };
}

/** One of a worker's shifts of a day, as the wage rules take it. */
export function workOf(shift: Shift, sameDay: Shift[]): PaidShift {
  const { instruction, grams } = shift;
  return {
    shift,
    grams,
    minutes: minutesOfShift(shift, sameDay),
    rate: rateOf(instruction),
    targetGrams: instruction.targetGrams,
    workdayMinutes: workdayMinutes(instruction),
  };
}

/** Whether a worker's bags lack hours: in the whole day, or on their own instruction where an hourly rate turns on it. */
export function lacksHours({ shift, minutes }: PaidShift, { wage, works }: WorkerDay): boolean {
  const isHourly = works.some(({ rate }) => rate?.basis === 'hourly');
  return shift.bags > 0 && (shift.attendance === null || (isHourly ? minutes : wage.minutes) === 0);
}

/** Works out whole dates, one at a time, so that a season's memory stays flat and uploads go on. */
export async function* payDates(
  payroll: Payroll,
  instructions: InstructionRow[],
): AsyncGenerator<PayDate> {
  const byDate = Map.groupBy(instructions, ({ date }) => date);
  for (const date of [...byDate.keys()].sort()) {
    await setImmediate();
    const musters: Muster[] = [];
    for (const row of byDate.get(date) ?? [])
      musters.push(await readMuster(payroll, row, payroll.people, payroll.workerIds));
    const minimumWage = minimumWageOn(payroll.minimumWages, date);
    const workers = Array.from(shiftsByWorker(musters), ([workerId, shifts]) => {
      const works = shifts.map((shift) => workOf(shift, shifts));
      return { workerId, works, wage: wageOf(date, works, minimumWage?.hourlyCents ?? 0) };
    });
    yield {
      date,
      minimumWage,
      musters,
      workers: workers.filter(({ wage }) => wage.minutes + wage.grams > 0),
    };
  }
}
