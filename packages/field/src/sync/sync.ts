import type { ApiFailure, ApiResult } from '@harvest/domain';
import { signal, type ReadonlySignal } from '@preact/signals-core';

import type { Day } from '../day/day.ts';
import { createTurns } from '../in-turn.ts';
import type { Ports } from '../ports.ts';
import { repeat } from '../repeat.ts';
import { createRetryLoop } from './retry-loop.ts';
import { createRounds, type RoundsContext } from './rounds.ts';

/** With an upload and a round trip on top, the ranking is never more than 30 s behind the server. */
const POLL_INTERVAL_MS = 27_000;
/** The line is busy once so many bags have come in so long. */
const BUSY_LINE = { bags: 6, withinMs: 10 * 60_000 };
const PROBE_INTERVAL_MS = 30_000;

export type SyncFailure = ApiFailure | 'storage_failed';

export interface SyncStatus {
  busy: boolean;
  /** What kept the last round from finishing. */
  failure: SyncFailure | null;
}

export type SyncDay = (day: Day) => Promise<ApiResult<void>>;

export interface Sync {
  status: ReadonlySignal<SyncStatus>;
  /** Says that there may be something to send. It does not cut a backoff short. */
  wake: () => void;
  /** The same for a new bag. A request costs more than several bags, so a busy line's go with the next poll. */
  wakeForBag: () => void;
  /** Uploads, and pulls the day on screen, whatever the backoff. Resolves when it has tried. */
  retryNow: () => Promise<void>;
  /** Keeps a day as fresh as it can be, until the returned function is called. */
  watch: (day: Day) => () => void;
  /** Runs a task while no round does, giving it the means to sync one day. */
  alone: <Value>(task: (syncDay: SyncDay) => Promise<Value>) => Promise<Value>;
  stop: () => Promise<void>;
}

export interface SyncOptions extends RoundsContext {
  ports: Pick<Ports, 'surroundings' | 'reportError'>;
  foreground: ReadonlySignal<boolean>;
  isReachable: () => Promise<boolean>;
  renewSession: () => Promise<unknown>;
}

/** Uploads and pulls whenever it can, until it is stopped. */
export function startSync(options: SyncOptions): Sync {
  const { clock, days, foreground, ports } = options;
  const status = signal<SyncStatus>({ busy: false, failure: null });
  const rounds = createRounds(options);
  // An upload's answer that landed during a pull would look like a bag that the feed lacks.
  const inTurn = createTurns();
  let recentBagsMs: number[] = [];

  const loop = createRetryLoop(clock, async () => {
    status.value = { ...status.value, busy: true };
    const failure = await inTurn(() => rounds.run()).catch((error: unknown) => {
      ports.reportError(error);
      return 'storage_failed' as const;
    });
    status.value = { busy: false, failure };
    if (failure !== null) return false;
    if (rounds.hasMore()) loop.wake();
    return true;
  });

  function pullActiveSoon(): void {
    if (days.active.value !== null) rounds.pullSoon(days.active.value);
  }

  function retryNow(): Promise<void> {
    pullActiveSoon();
    return loop.retryNow();
  }

  async function probe(): Promise<void> {
    const isWorthIt = loop.isBackingOff() && status.value.failure !== 'session_expired';
    if (foreground.value && isWorthIt && (await options.isReachable())) loop.tryEarly();
  }

  const stops = [
    foreground.subscribe((isForeground) => {
      // Timers may stand still in the background, so what waits for the next poll goes now.
      if (isForeground) void retryNow();
      else loop.wake();
    }),
    ports.surroundings.watchNetwork((connected) => {
      pullActiveSoon();
      // Word of a lost network is only a reason to find out.
      if (connected) void loop.retryNow();
      else loop.wake();
    }),
    repeat(clock, PROBE_INTERVAL_MS, () => void probe()),
    repeat(clock, POLL_INTERVAL_MS, () => {
      if (foreground.value) rounds.poll();
      // Nothing else would tell a phone that may not pull that its account has been enabled again.
      if (foreground.value && !options.mayPull()) void options.renewSession();
      loop.wake();
    }),
  ];
  loop.wake();

  return {
    status,
    retryNow,
    wake: () => {
      loop.wake();
    },
    wakeForBag() {
      const nowMs = clock.elapsedMs();
      recentBagsMs = [...recentBagsMs.slice(-BUSY_LINE.bags), nowMs].filter(
        (atMs) => nowMs - atMs < BUSY_LINE.withinMs,
      );
      if (recentBagsMs.length <= BUSY_LINE.bags || !foreground.value) loop.wake();
    },
    watch(day) {
      rounds.pullSoon(day);
      loop.wake();
      return rounds.watch(day);
    },
    alone: (task) => inTurn(() => task((day) => rounds.syncDay(day))),
    async stop() {
      for (const stop of stops) stop();
      await loop.stop();
      await inTurn(() => Promise.resolve());
    },
  };
}
