import { batch, computed, signal, type ReadonlySignal } from '@preact/signals-core';

import { isUnloaded, type Weighing } from './weighing.ts';

/** A bag that settles further does not change by this much. */
const OTHER_BAG_GRAMS = 500;

/** Null is somebody whom the app cannot name. */
type Claimant = string | null;

/** Tells one load on the scale from the next, so that one bag is not saved for the wrong picker. */
export interface Loads {
  current: () => number;
  /** Whether a bag has been saved since the scale was last empty. */
  isUsed: ReadonlySignal<boolean>;
  /** The same, but it now weighs something else: the next bag came too soon, or there is mud on it. */
  isSwapped: ReadonlySignal<boolean>;
  hasUnsavedBag: () => boolean;
  use: (load: number, grams: number) => void;
  /** After an undo, the load is free again. False if it is no longer on the scale. */
  release: (load: number, workerId: string) => boolean;
  /** Notes that what is on the scale now may be this worker's. */
  claim: (by: Claimant) => void;
  /** The same for the next bag that is hung. */
  claimNext: (by: Claimant) => void;
  /** Whether it may well be somebody else's. */
  isInDoubtFor: (workerId: string) => boolean;
  stop: () => void;
}

/** A new load begins when the scale is seen empty, or sends its next single value. */
export function trackLoads(weighing: ReadonlySignal<Weighing>): Loads {
  const current = signal(0);
  const used = signal<{ load: number; grams: number } | null>(null);
  // What hangs there when the app starts may have been saved before it stopped.
  const claims = signal(new Set<Claimant>([null]));
  let nextClaims = new Set<Claimant>();
  const isUsed = computed(() => used.value?.load === current.value);
  const isEmpty = computed(() => isUnloaded(weighing.value));
  const singleValue = computed(() =>
    'weighing' in weighing.value ? weighing.value.weighing : null,
  );

  function beginLoad(): void {
    batch(() => {
      current.value += 1;
      [claims.value, nextClaims] = [nextClaims, new Set()];
    });
  }

  function addClaim(by: Claimant): void {
    if (!claims.value.has(by)) claims.value = new Set([...claims.value, by]);
  }

  const stops = [
    isEmpty.subscribe((hasEmptied) => {
      if (hasEmptied) beginLoad();
    }),
    singleValue.subscribe((value) => {
      if (value !== null) beginLoad();
    }),
  ];
  return {
    current: () => current.value,
    isUsed,
    isSwapped: computed(() => {
      const now = weighing.value;
      if (!isUsed.value || now.state !== 'ready') return false;
      return Math.abs(now.netGrams - (used.value?.grams ?? 0)) > OTHER_BAG_GRAMS;
    }),
    hasUnsavedBag: () => 'netGrams' in weighing.value && !isEmpty.value && !isUsed.value,
    use(load, grams) {
      // An empty scale has the number of the load that is to come.
      if (!isEmpty.value) used.value = { load, grams };
    },
    release(load, workerId) {
      if (!isUsed.value || load !== current.value) return false;
      used.value = null;
      // A scale that sends single values does not say whether the bag has been taken off since.
      claims.value = new Set(singleValue.value === null ? [] : [workerId]);
      return true;
    },
    claim(by) {
      if (!isEmpty.value) addClaim(by);
    },
    claimNext(by) {
      if (isEmpty.value) addClaim(by);
      else nextClaims.add(by);
    },
    isInDoubtFor: (workerId) => [...claims.value].some((by) => by !== workerId),
    stop() {
      for (const stop of stops) stop();
    },
  };
}
