import type { Fix, Locator } from '@harvest/field';

import { clock, pause } from './clock.ts';
import { reportError } from './report-error.ts';

const CHECK_EVERY_MS = 2000;
/** With a check's delay and the new fix's own, this stays under the 10 s that a fix is good for. */
const MAX_SILENCE_MS = 4000;

export type Access = Parameters<Parameters<Locator['watch']>[1]>[0];

export interface PositionSource {
  /** Asks the user only if they have not been asked yet. */
  access(): Promise<Access>;
  /** Reports fixes until the function that it gives is called. */
  start(onFix: (fix: Fix) => void): Promise<() => void>;
}

/**
 * Runs the source whenever it is allowed to, and notices when that changes. Some systems report
 * only movement, so one that falls silent is started again, which makes it say where it is.
 */
export function watchPositions(source: PositionSource): Locator['watch'] {
  return (onFix, onAccess) => {
    const watching = new AbortController();
    const { signal } = watching;
    let reported: Access | null = null;
    let stop: (() => void) | null = null;
    /** Null until this run's first fix, so that a cold GPS is left to find its satellites. */
    let heardAtMs: number | null = null;

    function halt(): void {
      stop?.();
      stop = null;
      heardAtMs = null;
    }

    function takeFix(fix: Fix): void {
      heardAtMs = clock.elapsedMs();
      if (!signal.aborted) onFix(fix);
    }

    async function check(): Promise<void> {
      const access = await source.access();
      if (signal.aborted) return;
      if (access !== reported) onAccess(access);
      reported = access;
      const isSilent = heardAtMs !== null && clock.elapsedMs() - heardAtMs >= MAX_SILENCE_MS;
      if (access !== 'granted' || isSilent) halt();
      if (access === 'granted') stop ??= await source.start(takeFix);
    }

    async function run(): Promise<void> {
      while (!signal.aborted) {
        await check().catch(reportError);
        await pause(CHECK_EVERY_MS, signal);
      }
      halt();
    }

    void run();
    return () => {
      watching.abort();
    };
  };
}
