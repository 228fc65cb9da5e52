import { normaliseCode, type Bag, type Worker } from '@harvest/domain';
import { batch, computed, signal, type ReadonlySignal } from '@preact/signals-core';

import type { Roster } from '../day/roster.ts';
import { createIdMaker } from '../ids.ts';
import type { Ports } from '../ports.ts';
import type { Loads } from './loads.ts';
import { createTagsInView } from './tags-in-view.ts';

/** Hands-free, a tag names the next bag for so long after it was last seen. */
const TAG_HOLD_MS = 5000;

export interface Identified {
  kind: 'worker';
  worker: Worker;
  identifiedBy: Bag['identifiedBy'];
  /** Made here and not at Save, so that two taps are one bag. */
  bagId: string;
}

/** Who is at the scale. `lapsed` is a worker whose tag ran out before any bag was saved. */
export type Picker =
  | Identified
  | { kind: 'not_found'; code: string }
  | { kind: 'inactive' | 'lapsed'; worker: Worker }
  | { kind: 'several'; candidates: Identified[] };

export interface Pickers {
  current: ReadonlySignal<Picker | null>;
  /** The picker is there by a tag of the last 5 s, and not by anything that somebody tapped. */
  isHeld: ReadonlySignal<boolean>;
  /** Takes a typed number, or a tag when each save has its own tap. */
  identify: (roster: Roster, identifiedBy: Bag['identifiedBy'], code: string) => void;
  /** Takes every sighting by a camera that stays open. */
  sight: (roster: Roster, code: string) => void;
  /** The same while a question or a keypad is open, when nobody new can be served. */
  passOver: (roster: Roster, code: string) => void;
  /** Says that the camera runs, until the result is called. */
  watch: () => () => void;
  /** Answers who it is, when there are several. */
  choose: (workerId: string) => void;
  /** Keeps the picker until a tap, however long ago the tag was seen. */
  pin: () => void;
  clear: () => void;
}

function workersOf(picker: Picker | null): Identified[] {
  if (picker?.kind === 'several') return picker.candidates;
  return picker?.kind === 'worker' ? [picker] : [];
}

/** Follows tags and numbers, and never guesses between two people. Whoever goes unserved claims a load. */
export function createPickers(
  ports: Pick<Ports, 'clock' | 'randomBytes' | 'cue'>,
  loads: Loads,
  hasJustSaved: (workerId: string) => boolean,
): Pickers {
  const { clock } = ports;
  const current = signal<Picker | null>(null);
  const hold = signal<{ tag: string; cancel: () => void } | null>(null);
  const inView = createTagsInView(clock);

  function holdFor(tag: string | null): void {
    hold.value?.cancel();
    hold.value = tag === null ? null : { tag, cancel: clock.after(TAG_HOLD_MS, lapse) };
  }

  function show(picker: Picker | null, heldTag: string | null = null): void {
    batch(() => {
      holdFor(heldTag);
      current.value = picker;
    });
    if (picker?.kind === 'several') ports.cue('question');
    else if (picker !== null && picker.kind !== 'worker') ports.cue('refused');
  }

  function leave(): void {
    const picker = current.value;
    if (picker !== null) loads.claim('worker' in picker ? picker.worker.id : null);
  }

  function lapse(): void {
    const picker = current.value;
    leave();
    // The camera often catches a tag once more as its saved bag is lifted off.
    if (picker?.kind === 'worker' && (loads.hasUnsavedBag() || !hasJustSaved(picker.worker.id)))
      show({ kind: 'lapsed', worker: picker.worker }, '');
    else show(null);
  }

  const newBagId = createIdMaker(ports);

  function lookUp(roster: Roster, identifiedBy: Bag['identifiedBy'], code: string): Picker {
    const worker = roster.find(identifiedBy, code);
    if (worker === undefined) return { kind: 'not_found', code: code.trim() };
    if (!worker.active) return { kind: 'inactive', worker };
    const same = workersOf(current.value).find((known) => known.worker.id === worker.id);
    return { kind: 'worker', worker, identifiedBy, bagId: same?.bagId ?? newBagId() };
  }

  function takeNewTag(found: Picker, tag: string): void {
    const waiting = workersOf(current.value);
    if (found.kind !== 'worker' || waiting.every(({ bagId }) => bagId === found.bagId)) {
      const wasRefused = current.value?.kind === 'not_found' || current.value?.kind === 'inactive';
      if (wasRefused && !loads.hasUnsavedBag()) loads.claimNext(null);
      leave();
      show(found, tag);
    } else if (!waiting.some(({ bagId }) => bagId === found.bagId)) {
      show({ kind: 'several', candidates: [...waiting, found] });
    }
  }

  return {
    current,
    isHeld: computed(() => hold.value !== null),
    pin: () => holdFor(null),
    clear: () => show(null),
    identify: (roster, identifiedBy, code) => show(lookUp(roster, identifiedBy, code)),
    sight(roster, code) {
      const tag = normaliseCode(code);
      const isNew = !inView.has(tag);
      inView.note(tag);
      if (isNew) takeNewTag(lookUp(roster, 'tag', code), tag);
      else if (hold.value?.tag === tag) holdFor(tag);
    },
    passOver(roster, code) {
      const [tag, workerId] = [normaliseCode(code), roster.find('tag', code)?.id ?? null];
      if (
        inView.has(tag) ||
        workersOf(current.value).some(({ worker }) => worker.id === workerId)
      ) {
        inView.note(tag);
      } else {
        loads.claim(workerId);
        loads.claimNext(workerId);
      }
    },
    watch: inView.watch,
    choose(workerId) {
      const chosen = workersOf(current.value).find(({ worker }) => worker.id === workerId);
      if (chosen !== undefined) show(chosen, normaliseCode(chosen.worker.tagCode));
    },
  };
}
