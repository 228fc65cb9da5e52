import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { paidMinutes, workdayMinutes } from './hours.ts';
import { dueDateOf, minimumWageOn, NATIONAL_MINIMUM_WAGES, totalCentsOf, wageOf } from './wages.ts';

const [WEDNESDAY, SUNDAY] = ['2027-01-06', '2027-01-10'];
const PIECE = { basis: 'piece', perKgCents: 40 };
const work = (hours, kg, rate = PIECE) => ({
  minutes: hours * 60,
  grams: Math.round(kg * 1000),
  rate,
  targetGrams: 400_000,
  workdayMinutes: 480,
});
const centsOf = (works, minimum = 3023) => {
  const wage = wageOf(WEDNESDAY, works, minimum);
  return [wage.earnedCents, wage.bonusCents, wage.topUpCents, totalCentsOf(wage)];
};

test.each([
  [8, 680, [27_200, 0, 0, 27_200]],
  [8, 450, [18_000, 0, 6184, 24_184]],
  [2, 150, [6000, 0, 6092, 12_092]],
  [1, 0, [0, 0, 12_092, 12_092]],
])('%d hours and %d kg at 40 c come to the minimum wage or more', (hours, kg, cents) => {
  expect(centsOf([work(hours, kg)])).toEqual(cents);
});

test('a bonus is for the kilograms above the target of the hours worked, and leaves the top-up alone', () => {
  const rate = { basis: 'hourly', hourlyCents: 2500, perKgCents: 50 };
  // Six hours have a target of 300 kg. 6 × 25.00 = 150.00, and the floor is 6 × 30.23 = 181.38.
  expect(centsOf([work(6, 420, rate)])).toEqual([15_000, 6000, 3138, 24_138]);
  expect(centsOf([work(6, 300, rate)])).toEqual([15_000, 0, 3138, 18_138]);
});

test('two blocks share one floor of four hours, and are rounded together', () => {
  // 4.004 + 4.004 is 8.01, where rounding each would give 8.00.
  expect(centsOf([work(1, 10.01), work(2, 10.01)])).toEqual([801, 0, 11_291, 12_092]);
});

test('hours above nine and on Sundays are shown apart, and none in both', () => {
  const apart = (date) => {
    const { overtimeMinutes, sundayMinutes } = wageOf(date, [work(6, 0), work(4.5, 0)], 3023);
    return [overtimeMinutes, sundayMinutes];
  };
  expect([apart(WEDNESDAY), apart(SUNDAY)]).toEqual([
    [90, 0],
    [0, 630],
  ]);
});

test('the minimum wage changes on 1 March, when the next one is due', () => {
  const on = (date) => minimumWageOn(NATIONAL_MINIMUM_WAGES, date);
  expect([on('2026-02-28').hourlyCents, on('2026-03-01').hourlyCents, on('2023-02-28')]).toEqual([
    2879,
    3023,
    undefined,
  ]);
  expect(dueDateOf(on('2027-01-06'))).toBe('2027-03-01');
});

test('no day falls below the floor without its bonus, and no top-up is a cent more than it takes', () => {
  const cents = (max) => fc.integer({ min: 0, max });
  const works = fc.array(
    fc.record({
      minutes: fc.integer({ min: 1, max: 400 }),
      grams: cents(2_000_000),
      targetGrams: cents(900_000),
      workdayMinutes: fc.integer({ min: 1, max: 720 }),
      rate: fc.option(
        fc.record({
          basis: fc.constantFrom('piece', 'hourly'),
          perKgCents: cents(90),
          hourlyCents: cents(5000),
        }),
      ),
    }),
    { minLength: 1, maxLength: 3 },
  );
  fc.assert(
    fc.property(works, fc.integer({ min: 1, max: 5000 }), (day, minimum) => {
      const { minutes, earnedCents, topUpCents } = wageOf(WEDNESDAY, day, minimum);
      const owedSixtieths = Math.max(minutes, 240) * minimum;
      expect((earnedCents + topUpCents) * 60).toBeGreaterThanOrEqual(owedSixtieths);
      if (topUpCents > 0) expect((earnedCents + topUpCents - 1) * 60).toBeLessThan(owedSixtieths);
    }),
    { seed: 7, numRuns: 1000 },
  );
});

const stint = (id, [workdayStart, workdayEnd], [start, end] = [workdayStart, workdayEnd]) => ({
  timetable: { id, workdayStart, workdayEnd, breakStart: '12:00', breakEnd: '13:00' },
  attendance: { start, end, isMarked: true, isEndMarked: true },
  grams: 0,
});

test('only the part of the break that a worker was there for is taken off', () => {
  const until = (end) => paidMinutes(stint('a', ['07:00', '16:00'], ['07:00', end]), []);
  expect([until('11:00'), until('12:30'), until('16:00')]).toEqual([240, 300, 480]);
  expect(workdayMinutes(stint('a', ['07:00', '16:00']).timetable)).toBe(480);
});

test('hours that overlap belong to the instruction that starts later', () => {
  const day = [stint('z', ['07:00', '16:00']), stint('a', ['10:00', '14:00'])];
  expect(day.map((each) => paidMinutes(each, day))).toEqual([300, 180]);
});

test('no minute of a day is paid twice, or left out', () => {
  const time = (minutes) => new Date(minutes * 60_000).toISOString().slice(11, 16);
  const span = fc.tuple(fc.nat(1439), fc.nat(1439)).map((ends) => ends.sort((a, b) => a - b));
  fc.assert(
    fc.property(fc.array(fc.tuple(span, span), { maxLength: 4 }), (spans) => {
      const day = spans.map(([planned, there], id) =>
        stint(String(id), planned.map(time), there.map(time)),
      );
      const isWorked = (minute) =>
        (minute < 720 || minute >= 780) &&
        spans.some(([, [from, to]]) => from <= minute && minute < to);
      const worked = Array.from({ length: 1440 }, (_, minute) => minute).filter(isWorked);
      expect(day.reduce((sum, each) => sum + paidMinutes(each, day), 0)).toBe(worked.length);
    }),
    { seed: 7, numRuns: 200 },
  );
});
