import { NO_POSITION, possiblePosition, type Position } from '@harvest/domain';
import { signal, type ReadonlySignal } from '@preact/signals-core';

import type { Fix, Ports } from '../ports.ts';

const MAX_FIX_AGE_MS = 10_000;
const LATE_FIX_MS = 3000;

export type LocationAccess = 'unknown' | 'granted' | 'denied' | 'off';

/** Where the phone is, known beforehand so that a save never waits for it. */
export interface Positions {
  access: ReadonlySignal<LocationAccess>;
  /** Runs the GPS until the returned function is called. */
  watch: () => () => void;
  /** A fix of at most 10 s ago, or no position. */
  now: () => Position;
  /** The next fresh fix if it comes within 3 s, or else no position. */
  soon: () => Promise<Position>;
}

/** To a tenth of a metre, and the accuracy to a metre. Further digits are noise that would cost data. */
function rounded({ lat, lon, accuracyM }: Position): Position {
  const to = (decimals: number, value: number | null): number | null =>
    value && Number(value.toFixed(decimals));
  return { lat: to(6, lat), lon: to(6, lon), accuracyM: to(0, accuracyM) };
}

/** Keeps the latest fix while something watches. */
export function createPositions({ clock, locator }: Pick<Ports, 'clock' | 'locator'>): Positions {
  const access = signal<LocationAccess>('unknown');
  const waiters = new Set<(position: Position) => void>();
  let latest: Fix | null = null;

  function now(): Position {
    if (latest === null || Math.abs(clock.nowMs() - latest.takenAtMs) > MAX_FIX_AGE_MS) {
      return NO_POSITION;
    }
    return rounded(possiblePosition(latest));
  }

  function takeFix(fix: Fix): void {
    latest = fix;
    const position = now();
    if (position.lat !== null) for (const answer of waiters) answer(position);
  }

  function takeAccess(granted: LocationAccess): void {
    if (granted !== 'granted') latest = null;
    access.value = granted;
  }

  return {
    access,
    now,
    watch: () => locator.watch(takeFix, takeAccess),
    soon: () =>
      new Promise((resolve) => {
        const cancel = clock.after(LATE_FIX_MS, () => {
          answer(NO_POSITION);
        });
        function answer(position: Position): void {
          cancel();
          waiters.delete(answer);
          resolve(position);
        }
        waiters.add(answer);
      }),
  };
}
