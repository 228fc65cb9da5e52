import { farmDate } from '@harvest/domain';
import { computed, signal, type ReadonlySignal } from '@preact/signals-core';

import type { Clock } from './ports.ts';
import { repeat } from './repeat.ts';

const TICK_MS = 15_000;

/** The time as a signal, coarse enough for pace and dates. */
export interface Calendar {
  nowMs: ReadonlySignal<number>;
  /** On the farm, by the phone's clock. */
  today: ReadonlySignal<string>;
  stop: () => void;
}

/** Follows the clock, and catches up at once when the app comes back to the foreground. */
export function startCalendar(
  clock: Clock,
  timeZone: string,
  foreground: ReadonlySignal<boolean>,
): Calendar {
  const nowMs = signal(clock.nowMs());
  const tick = (): void => {
    nowMs.value = clock.nowMs();
  };
  const stops = [repeat(clock, TICK_MS, tick), foreground.subscribe(tick)];
  return {
    nowMs,
    today: computed(() => farmDate(nowMs.value, timeZone)),
    stop() {
      for (const stop of stops) stop();
    },
  };
}
