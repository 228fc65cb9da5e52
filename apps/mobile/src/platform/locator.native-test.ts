import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';

import { phone } from '../../testing/phone.ts';
import { createLocator } from './locator';

const ORCHARD = { lat: -33.37, lon: 19.31 };

let fixes;
let accesses;
let stop;

async function watch() {
  stop = createLocator().watch(
    (fix) => fixes.push(fix),
    (access) => accesses.push(access),
  );
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  jest.useFakeTimers();
  fixes = [];
  accesses = [];
  phone.gps.moveTo(ORCHARD);
});
afterEach(() => stop());

test('a step of a metre is reported, and the GPS stops with the watch', async () => {
  await watch();
  phone.gps.moveTo({ lat: -33.37001, lon: 19.31 });
  expect(fixes.at(-1)).toEqual({ lat: -33.37001, lon: 19.31, accuracyM: 5, takenAtMs: Date.now() });
  stop();
  await jest.advanceTimersByTimeAsync(0);
  expect([accesses, phone.gps.isWatched()]).toEqual([['granted'], false]);
});

test('a phone that stands still always has a fix younger than 10 s', async () => {
  await watch();
  for (let second = 0; second < 60; second += 1) {
    await jest.advanceTimersByTimeAsync(1000);
    expect(Date.now() - fixes.at(-1).takenAtMs).toBeLessThan(10_000);
  }
});

test('a cached fix keeps its age', async () => {
  phone.gps.moveTo({ ...ORCHARD, ageMs: 3_600_000 });
  await watch();
  expect(fixes[0].takenAtMs).toBe(Date.now() - 3_600_000);
});

test('a refusal is reported once, and a later grant in settings is noticed', async () => {
  phone.permissions.refuses.add('location');
  await watch();
  await jest.advanceTimersByTimeAsync(10_000);
  expect([accesses, fixes]).toEqual([['denied'], []]);
  phone.permissions.set('location', true);
  await jest.advanceTimersByTimeAsync(2000);
  expect(accesses).toEqual(['denied', 'granted']);
  expect(fixes).toMatchObject([ORCHARD]);
});

test('location switched off and on again is noticed', async () => {
  await watch();
  for (const isOn of [false, true]) {
    phone.gps.isOn = isOn;
    await jest.advanceTimersByTimeAsync(2000);
    expect(phone.gps.isWatched()).toBe(isOn);
  }
  expect(accesses).toEqual(['granted', 'off', 'granted']);
});

test('a watch that is stopped while it starts leaves the GPS off', async () => {
  const starting = watch();
  stop();
  await starting;
  expect([fixes, accesses, phone.gps.isWatched()]).toEqual([[], [], false]);
});
