import { computed, type ReadonlySignal } from '@preact/signals-core';

import type { Cue, Ports } from '../ports.ts';
import type { SaveBlocker } from './draft.ts';
import type { Loads } from './loads.ts';
import type { Pickers } from './pickers.ts';
import type { SaveStage } from './saving.ts';

const REFUSED_WEIGHTS: (SaveBlocker | null)[] = ['too_heavy', 'overload', 'count', 'error'];

/** Decides when a bag saves itself. */
export interface HandsFree {
  needsTap: ReadonlySignal<boolean>;
  /** Drawing the form for the moment in which it saves itself would take longer than the save. */
  stillWhileSaving: <Value>(source: ReadonlySignal<Value>) => ReadonlySignal<Value>;
  stop: () => void;
}

interface HandsFreeOptions {
  ports: Pick<Ports, 'cue'>;
  isOn: ReadonlySignal<boolean>;
  isAttended: ReadonlySignal<boolean>;
  isWeightTyped: ReadonlySignal<boolean>;
  blocker: ReadonlySignal<SaveBlocker | null>;
  stage: ReadonlySignal<SaveStage>;
  pickers: Pickers;
  loads: Loads;
  save: () => unknown;
}

/** Only a tag that was just shown, over a load that nobody else has a claim to, is sure enough. */
export function startHandsFree(options: HandsFreeOptions): HandsFree {
  const { isOn, blocker, pickers, loads } = options;
  const stage = computed(() => options.stage.value.stage);
  const isUnsure = computed(() => {
    const picker = pickers.current.value;
    if (picker?.kind !== 'worker') return false;
    if (!pickers.isHeld.value) return true;
    return loads.isUsed.value ? loads.isSwapped.value : loads.isInDoubtFor(picker.worker.id);
  });
  const needsTap = computed(
    () =>
      !isOn.value ||
      stage.value === 'failed' ||
      (stage.value === 'idle' && (isUnsure.value || options.isWeightTyped.value)),
  );
  const isDue = computed(() => {
    const isFree = !needsTap.value && options.isAttended.value && stage.value === 'idle';
    return isFree && blocker.value === null && !loads.isUsed.value;
  });
  const isSaving = computed(() => isDue.value || (isOn.value && stage.value === 'writing'));

  /** Nobody is looking at the screen, so whatever stops the line is heard. */
  function cueWhen(cue: Cue, isSo: () => boolean): () => void {
    return computed(() => isOn.value && pickers.isHeld.value && isSo()).subscribe((hasBegun) => {
      if (hasBegun) options.ports.cue(cue);
    });
  }

  const stops = [
    cueWhen('question', () => needsTap.value && blocker.value === null),
    cueWhen('refused', () => REFUSED_WEIGHTS.includes(blocker.value)),
    isDue.subscribe((hasComeDue) => {
      // One camera frame can hold two tags, which are reported one straight after the other.
      if (hasComeDue) void Promise.resolve().then(() => (isDue.value ? options.save() : null));
    }),
  ];

  return {
    needsTap,
    stillWhileSaving(source) {
      let shown = source.peek();
      return computed(() => (isSaving.value ? shown : (shown = source.value)));
    },
    stop() {
      for (const stop of stops) stop();
    },
  };
}
