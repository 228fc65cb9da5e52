import type { Clock } from '../ports.ts';

const FIRST_BACKOFF_MS = 5000;
const LONGEST_BACKOFF_MS = 300_000;

export interface RetryLoop {
  /** Runs a round soon, unless the loop is backing off. */
  wake: () => void;
  /** Forgets the backoff and runs a round. Resolves when one that began after the call has ended. */
  retryNow: () => Promise<void>;
  /** Cuts the present wait short. If that round fails too, the next wait is longer still. */
  tryEarly: () => void;
  isBackingOff: () => boolean;
  /** Resolves when the round that is under way has ended. */
  stop: () => Promise<void>;
}

/** Runs one round at a time, waiting from 5 s to 5 min after one that fails. A round never rejects. */
export function createRetryLoop(clock: Clock, round: () => Promise<boolean>): RetryLoop {
  let failures = 0;
  let cancelBackoff: (() => void) | null = null;
  let running: Promise<void> = Promise.resolve();
  let next: Promise<void> | null = null;
  let isRetryAsked = false;
  let isStopped = false;

  function endBackoff(): void {
    cancelBackoff?.();
    cancelBackoff = null;
  }

  function backOff(): void {
    const delayMs = Math.min(FIRST_BACKOFF_MS * 2 ** failures, LONGEST_BACKOFF_MS);
    failures += 1;
    cancelBackoff = clock.after(delayMs, () => {
      cancelBackoff = null;
      void schedule();
    });
  }

  async function runRound(): Promise<void> {
    next = null;
    if (isRetryAsked) {
      endBackoff();
      failures = 0;
      isRetryAsked = false;
    }
    if (isStopped || cancelBackoff !== null) return;
    if (await round()) failures = 0;
    else backOff();
  }

  function schedule(): Promise<void> {
    if (next === null) running = next = running.then(runRound);
    return next;
  }

  return {
    wake: () => void schedule(),
    retryNow() {
      isRetryAsked = true;
      return schedule();
    },
    tryEarly() {
      endBackoff();
      void schedule();
    },
    isBackingOff: () => cancelBackoff !== null,
    async stop() {
      isStopped = true;
      await running;
      endBackoff();
    },
  };
}
