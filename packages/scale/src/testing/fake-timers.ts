import { setImmediate } from 'node:timers/promises';

import type { Timers } from '../timers.ts';

export interface FakeTimers extends Timers {
  /** Runs the timers that fall due, in order, and lets what each one starts settle before the next. */
  advance: (ms: number) => Promise<void>;
}

/** Time that a test moves. `settle` waits for whatever real work a timer may have started. */
export function createFakeTimers(settle: () => Promise<unknown> = setImmediate): FakeTimers {
  const pending = new Set<{ atMs: number; action: () => void }>();
  let nowMs = 0;
  return {
    elapsedMs: () => nowMs,
    after(delayMs, action) {
      const timer = { atMs: nowMs + delayMs, action };
      pending.add(timer);
      return () => void pending.delete(timer);
    },
    async advance(ms) {
      const untilMs = nowMs + ms;
      for (;;) {
        await settle();
        const [next] = [...pending].sort((a, b) => a.atMs - b.atMs);
        if (next === undefined || next.atMs > untilMs) break;
        pending.delete(next);
        nowMs = next.atMs;
        next.action();
      }
      nowMs = untilMs;
    },
  };
}
