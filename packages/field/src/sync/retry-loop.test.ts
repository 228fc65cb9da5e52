import { createFakeTimers } from '@harvest/scale/testing';
import { expect, test } from 'vitest';

import { createRetryLoop } from './retry-loop.ts';

function failingLoop() {
  const timers = createFakeTimers();
  const triesAt = [];
  const loop = createRetryLoop(timers, async () => {
    triesAt.push(timers.elapsedMs() / 1000);
    return false;
  });
  loop.wake();
  return { timers, triesAt, loop };
}

test('the wait after a failure doubles from 5 s up to 5 min', async () => {
  const { timers, triesAt } = failingLoop();
  await timers.advance(1_000_000);
  expect(triesAt).toEqual([0, 5, 15, 35, 75, 155, 315, 615, 915]);
});

test('a new bag does not cut the wait short, and Retry now starts it over', async () => {
  const { timers, triesAt, loop } = failingLoop();
  await timers.advance(40_000);
  loop.wake();
  await timers.advance(1000);
  await loop.retryNow();
  await timers.advance(6000);
  expect(triesAt).toEqual([0, 5, 15, 35, 41, 46]);
});
