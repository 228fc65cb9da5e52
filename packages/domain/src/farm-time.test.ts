import { expect, test } from 'vitest';

import { addDays, farmDate, farmMomentMs, farmTime } from './farm-time.ts';

test("the farm's day turns at its own midnight", () => {
  const midnight = Date.parse('2027-01-05T22:00:00Z');
  expect(farmDate(midnight - 1, 'Africa/Johannesburg')).toBe('2027-01-05');
  expect(farmDate(midnight, 'Africa/Johannesburg')).toBe('2027-01-06');
  expect(farmTime(midnight, 'Africa/Johannesburg')).toBe('00:00');
});

test.each([
  ['2027-01-06', '07:00', 'Africa/Johannesburg', '2027-01-06T05:00:00.000Z'],
  ['2027-03-14', '06:00', 'America/Los_Angeles', '2027-03-14T13:00:00.000Z'],
  ['2027-01-06', '07:00', 'Asia/Kolkata', '2027-01-06T01:30:00.000Z'],
])('%s %s in %s is %s', (date, time, zone, moment) => {
  expect(new Date(farmMomentMs(date, time, zone)).toISOString()).toBe(moment);
});

test('days are added across months and years', () => {
  expect(addDays('2027-01-01', -1)).toBe('2026-12-31');
  expect(addDays('2028-02-28', 1)).toBe('2028-02-29');
});
