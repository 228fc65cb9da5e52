import { computed, signal, type ReadonlySignal } from '@preact/signals-core';

import { isUnloaded, type Weighing } from './weighing.ts';

/** Tells one load on the scale from the next, so that one bag is not saved for two pickers. */
export interface Loads {
  current: () => number;
  /** Whether a bag has been saved from what is on the scale now. */
  isUsed: ReadonlySignal<boolean>;
  use: (load: number) => void;
  /** After an undo, the load may be saved again if it is still there. */
  release: (load: number) => void;
  stop: () => void;
}

/** A new load begins when the scale is seen empty, or sends its next single value. */
export function trackLoads(weighing: ReadonlySignal<Weighing>): Loads {
  const current = signal(0);
  const used = signal<number | null>(null);
  let lastValue: number | null = null;
  const stop = weighing.subscribe((now) => {
    const value = 'weighing' in now ? now.weighing : null;
    if (isUnloaded(now) || (value !== null && value !== lastValue)) current.value += 1;
    lastValue = value ?? lastValue;
  });
  return {
    stop,
    current: () => current.value,
    isUsed: computed(() => used.value === current.value),
    use(load) {
      used.value = load;
    },
    release(load) {
      if (used.value === load) used.value = null;
    },
  };
}
