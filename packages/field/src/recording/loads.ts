import { computed, signal, type ReadonlySignal } from '@preact/signals-core';

import { isUnloaded, type Weighing } from './weighing.ts';

/** Tells one load on the scale from the next, so that one bag is not saved for the wrong picker. */
export interface Loads {
  current: () => number;
  /** Whether a bag has been saved from what is on the scale now. */
  isUsed: ReadonlySignal<boolean>;
  use: (load: number) => void;
  /** After an undo, the load is nobody's again if it is still there. */
  release: (load: number) => void;
  /** Notes that somebody was at the scale with what is on it now, and left it unsaved. */
  leave: (workerId: string | null) => void;
  /** Whether anybody else has left it, so that it may well be theirs. */
  isInDoubtFor: (workerId: string) => boolean;
  stop: () => void;
}

/** A new load begins when the scale is seen empty, or sends its next single value. */
export function trackLoads(weighing: ReadonlySignal<Weighing>): Loads {
  const current = signal(0);
  const used = signal<number | null>(null);
  const left = signal<{ load: number; workerId: string | null }[]>([]);
  const leftHere = computed(() => left.value.filter(({ load }) => load === current.value));
  // A scale at rest sends nothing new, so what is noted of an empty one would stick to the next bag.
  const isLoaded = (): boolean => !isUnloaded(weighing.value);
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
      if (isLoaded()) used.value = load;
    },
    release(load) {
      if (used.value !== load) return;
      used.value = null;
      left.value = [];
    },
    leave(workerId) {
      if (isLoaded()) left.value = [...leftHere.value, { load: current.value, workerId }];
    },
    isInDoubtFor: (workerId) => leftHere.value.some((each) => each.workerId !== workerId),
  };
}
