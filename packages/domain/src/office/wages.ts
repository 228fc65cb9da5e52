import { kgFromGrams } from '../weight.ts';
import type { PayFigures } from '../wire/pay.ts';

/** Fewer hours than four are paid as four. */
const LEAST_PAID_MINUTES = 4 * 60;
const ORDINARY_MINUTES = 9 * 60;

/** What an hour's work must come to, from a date on. */
export interface MinimumWage {
  from: string;
  hourlyCents: number;
}

/** South Africa's national minimum wage, which a farm starts from. It changes every 1 March. */
export const NATIONAL_MINIMUM_WAGES: readonly MinimumWage[] = [
  { from: '2023-03-01', hourlyCents: 2542 },
  { from: '2024-03-01', hourlyCents: 2758 },
  { from: '2025-03-01', hourlyCents: 2879 },
  { from: '2026-03-01', hourlyCents: 3023 },
];

export type Rate =
  | { basis: 'piece'; perKgCents: number }
  /** `perKgCents` is the bonus, for each kilogram above the target for the hours worked. */
  | { basis: 'hourly'; hourlyCents: number; perKgCents: number };

/** What one worker did on one instruction. */
export interface Work {
  minutes: number;
  grams: number;
  /** With none, the work earns nothing yet. */
  rate: Rate | null;
  /** The instruction's target, and the paid minutes of the whole day that it is for. */
  targetGrams: number;
  workdayMinutes: number;
}

/** A worker's day, in whole units that can be added up and taken from one another. */
export const NO_WAGE = {
  minutes: 0,
  overtimeMinutes: 0,
  sundayMinutes: 0,
  grams: 0,
  earnedCents: 0,
  bonusCents: 0,
  topUpCents: 0,
};
export type Wage = typeof NO_WAGE;

/** An exact amount of cents. */
type Fraction = [numerator: bigint, denominator: bigint];

const NOTHING: Fraction = [0n, 1n];

function earningsOf({ rate, grams, minutes }: Work): Fraction {
  if (rate === null) return NOTHING;
  return rate.basis === 'piece'
    ? [BigInt(grams) * BigInt(rate.perKgCents), 1000n]
    : [BigInt(minutes * rate.hourlyCents), 60n];
}

function bonusOf({ rate, grams, minutes, targetGrams, workdayMinutes }: Work): Fraction {
  const above = grams * workdayMinutes - targetGrams * minutes;
  if (rate?.basis !== 'hourly' || above <= 0) return NOTHING;
  return [BigInt(above) * BigInt(rate.perKgCents), BigInt(workdayMinutes * 1000)];
}

/** Adds exactly, and then rounds to the nearest cent, a half upwards. */
function roundedSum(amounts: Fraction[]): number {
  const [numerator, denominator] = amounts.reduce(
    ([a, b], [c, d]) => [a * d + c * b, b * d],
    NOTHING,
  );
  return Number((2n * numerator + denominator) / (2n * denominator));
}

/** The least that so many minutes of one day may be paid. It is rounded up, so that nobody gets less. */
export function floorCentsOf(minutes: number, minimumHourlyCents: number): number {
  if (minutes === 0) return 0;
  return Math.ceil((Math.max(minutes, LEAST_PAID_MINUTES) * minimumHourlyCents) / 60);
}

/** One worker's wage for one day, across all of its instructions. No money is rounded anywhere else. */
export function wageOf(date: string, works: Work[], minimumHourlyCents: number): Wage {
  const minutes = works.reduce((sum, work) => sum + work.minutes, 0);
  const earnedCents = roundedSum(works.map(earningsOf));
  const isSunday = new Date(date).getUTCDay() === 0;
  return {
    minutes,
    overtimeMinutes: isSunday ? 0 : Math.max(0, minutes - ORDINARY_MINUTES),
    sundayMinutes: isSunday ? minutes : 0,
    grams: works.reduce((sum, work) => sum + work.grams, 0),
    earnedCents,
    bonusCents: roundedSum(works.map(bonusOf)),
    topUpCents: Math.max(0, floorCentsOf(minutes, minimumHourlyCents) - earnedCents),
  };
}

/** One wage plus another, or with -1 less the other. */
export function addWage(a: Wage, b: Wage, sign: 1 | -1 = 1): Wage {
  return {
    minutes: a.minutes + sign * b.minutes,
    overtimeMinutes: a.overtimeMinutes + sign * b.overtimeMinutes,
    sundayMinutes: a.sundayMinutes + sign * b.sundayMinutes,
    grams: a.grams + sign * b.grams,
    earnedCents: a.earnedCents + sign * b.earnedCents,
    bonusCents: a.bonusCents + sign * b.bonusCents,
    topUpCents: a.topUpCents + sign * b.topUpCents,
  };
}

/** Any number of wages together. */
export function sumWages(wages: Wage[]): Wage {
  return wages.reduce((sum, wage) => addWage(sum, wage), NO_WAGE);
}

/** What a wage comes to. */
export function totalCentsOf({ earnedCents, bonusCents, topUpCents }: Wage): number {
  return earnedCents + bonusCents + topUpCents;
}

/** A wage in the units that leave the program. */
export function figuresOf(wage: Wage): PayFigures {
  return {
    hours: wage.minutes / 60,
    overtimeHours: wage.overtimeMinutes / 60,
    sundayHours: wage.sundayMinutes / 60,
    kg: kgFromGrams(wage.grams),
    earnedCents: wage.earnedCents,
    bonusCents: wage.bonusCents,
    topUpCents: wage.topUpCents,
    totalCents: totalCentsOf(wage),
  };
}

/** The minimum wage in force on a date, from a list in order of date. */
export function minimumWageOn(
  wages: readonly MinimumWage[],
  date: string,
): MinimumWage | undefined {
  return wages.filter(({ from }) => from <= date).at(-1);
}

/** The date on which a minimum wage has stood for a year, so that a newer one is due. */
export function dueDateOf({ from }: MinimumWage): string {
  const date = new Date(from);
  date.setUTCFullYear(date.getUTCFullYear() + 1);
  return date.toISOString().slice(0, 10);
}

/** Whether an amount for an hour on that date is less than the law allows, as far as it is known. */
export function isBelowNational(date: string, hourlyCents: number): boolean {
  return hourlyCents < (minimumWageOn(NATIONAL_MINIMUM_WAGES, date)?.hourlyCents ?? 0);
}
