import { farmTime, kgFromGrams, planDay, rankPace } from '@harvest/domain';
import { officeRoutes, type Progress, type Today } from '@harvest/domain/office';
import { sql, type RawBuilder } from 'kysely';

import { listPhones } from '../accounts/phones.ts';
import { momentOf, type Context } from '../context.ts';
import type { OfficeApi } from '../http/office-api.ts';
import { instructionsOn, readDay } from '../instructions/reading.ts';
import { countedBags, type Bags } from './counted-bags.ts';
import { progressOf } from './progress.ts';

const STEP_MS = 15 * 60_000;
/** Bags are gathered into squares of about 5 m, which is as well as a phone knows where it is. */
const SQUARES_PER_DEGREE = 20_000;
const MAX_PLACES = 4000;

/** What had been picked, and what should have been, at each quarter of an hour of the workday and now. */
async function curveOf(
  bags: Bags,
  all: Progress[],
  nowMs: number,
  timeZone: string,
): Promise<Today['curve']> {
  if (all.length === 0) return [];
  const plans = all.map(({ instruction, workers }) => ({
    ...planDay({ instruction, roster: [], teams: [] }),
    workers,
  }));
  const [startMs, endMs] = [
    Math.min(...plans.map((plan) => plan.startMs)),
    Math.max(...plans.map((plan) => plan.endMs)),
  ];
  const steps = await bags
    .select(({ fn }) => [
      sql<number>`"recordedAtMs" / ${sql.lit(STEP_MS)}`.as('step'),
      fn.sum<number>('weightGrams').as('grams'),
    ])
    .groupBy('step')
    .execute();
  const marks = Array.from(
    { length: Math.ceil((endMs - startMs) / STEP_MS) },
    (_, index) => startMs + index * STEP_MS,
  );
  const moments = [...new Set([...marks, endMs, Math.min(Math.max(nowMs, startMs), endMs)])].sort(
    (a, b) => a - b,
  );
  return moments.map((atMs) => {
    // The last point has every bag, whatever its phone's clock said.
    const isLast = atMs >= Math.min(nowMs, endMs);
    const picked = steps
      .filter(({ step }) => isLast || (step + 1) * STEP_MS <= atMs)
      .reduce((sum, { grams }) => sum + grams, 0);
    const expected = plans.reduce(
      (sum, plan) => sum + rankPace(plan, new Map(), atMs).expectedGrams * plan.workers,
      0,
    );
    return {
      atMs,
      time: farmTime(atMs, timeZone),
      pickedKg: atMs > nowMs ? null : kgFromGrams(picked),
      targetKg: kgFromGrams(expected),
    };
  });
}

async function placesOf(bags: Bags): Promise<Today['places']> {
  const square = (column: 'lat' | 'lon'): RawBuilder<number> =>
    sql<number>`round(${sql.ref(column)} * ${sql.lit(SQUARES_PER_DEGREE)})`;
  const rows = await bags
    .where('lat', 'is not', null)
    .select(({ fn }) => [
      'instructionId',
      square('lat').as('north'),
      square('lon').as('east'),
      fn.countAll<number>().as('bags'),
    ])
    .groupBy(['instructionId', 'north', 'east'])
    .orderBy('bags', 'desc')
    .limit(MAX_PLACES)
    .execute();
  return rows.map(({ north, east, ...place }) => ({
    ...place,
    lat: north / SQUARES_PER_DEGREE,
    lon: east / SQUARES_PER_DEGREE,
  }));
}

/** One date's harvest at a glance. */
export function serveToday(api: OfficeApi, context: Context): void {
  api.serve(officeRoutes.getToday, async ({ query }, caller) => {
    const nowMs = context.nowMs();
    const rows = await instructionsOn(context, caller.orgId, query.date);
    const phones = await listPhones(context, caller.orgId);
    const days = await Promise.all(rows.map((row) => readDay(context, caller, row)));
    const instructions = days.map((day) => ({
      ...progressOf(day, phones, nowMs),
      pace: undefined,
    }));
    const bags = countedBags(
      context,
      caller.orgId,
      rows.map((row) => row.id),
    );
    return {
      now: momentOf(nowMs),
      instructions,
      curve: await curveOf(bags, instructions, nowMs, caller.organisation.timeZone),
      places: await placesOf(bags),
    };
  });
}
