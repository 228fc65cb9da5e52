import type { Clock } from './ports.ts';

/** Runs the action after each interval, until the returned function is called. */
export function repeat(clock: Clock, intervalMs: number, action: () => void): () => void {
  let cancel = clock.after(intervalMs, tick);
  function tick(): void {
    cancel = clock.after(intervalMs, tick);
    action();
  }
  return () => {
    cancel();
  };
}
