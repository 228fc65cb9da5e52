import { signal, type ReadonlySignal } from '@preact/signals-core';

import type { Clock } from '../ports.ts';

export const UNDO_WINDOW_MS = 10_000;

/** The bags that are kept from the upload so that Undo can delete them. A restart ends them all. */
export interface UndoWindows {
  /** When each window ends, by `Clock.elapsedMs`. */
  endsAtMs: ReadonlySignal<ReadonlyMap<string, number>>;
  isOpen: (bagId: string) => boolean;
  /** Keeps a bag back with no end in sight, while it is being written or deleted. */
  hold: (bagId: string) => void;
  start: (bagId: string) => void;
  end: (bagId: string) => void;
  endAll: () => void;
}

/** `onEnd` is told when a bag has become free to upload. */
export function createUndoWindows(clock: Clock, onEnd: () => void): UndoWindows {
  const endsAtMs = signal(new Map<string, number>());
  const cancels = new Map<string, () => void>();

  function set(bagId: string, endMs: number | null): void {
    cancels.get(bagId)?.();
    cancels.delete(bagId);
    const next = new Map(endsAtMs.value);
    if (endMs === null) next.delete(bagId);
    else next.set(bagId, endMs);
    endsAtMs.value = next;
  }

  function end(bagId: string): void {
    set(bagId, null);
    onEnd();
  }

  return {
    endsAtMs,
    end,
    // Timers stand still in the background, so the time decides and not the timer.
    isOpen: (bagId) => clock.elapsedMs() < (endsAtMs.value.get(bagId) ?? -Infinity),
    hold(bagId) {
      set(bagId, Infinity);
    },
    start(bagId) {
      set(bagId, clock.elapsedMs() + UNDO_WINDOW_MS);
      cancels.set(
        bagId,
        clock.after(UNDO_WINDOW_MS, () => {
          end(bagId);
        }),
      );
    },
    endAll() {
      for (const bagId of [...cancels.keys()]) end(bagId);
    },
  };
}
