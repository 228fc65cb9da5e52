import { normaliseCode, type Bag, type Worker } from '@harvest/domain';
import { signal, type ReadonlySignal } from '@preact/signals-core';

import type { Roster } from '../day/roster.ts';
import { randomId } from '../ids.ts';
import type { Ports } from '../ports.ts';

/** Hands-free, a tag names the next bag for so long after it was last seen. */
export const TAG_HOLD_MS = 5000;
/** A camera misses frames, so a tag has left the view only after so long without it. */
export const TAG_GONE_MS = 1500;

export interface Identified {
  kind: 'worker';
  worker: Worker;
  identifiedBy: Bag['identifiedBy'];
  /** Made here and not at Save, so that two taps are one bag. */
  bagId: string;
}

/** Who is at the scale. */
export type Picker =
  | Identified
  | { kind: 'not_found'; code: string }
  | { kind: 'inactive'; worker: Worker }
  | { kind: 'several'; candidates: Identified[] };

export interface Pickers {
  current: ReadonlySignal<Picker | null>;
  /** Takes a typed number, or a tag when each save has its own tap. */
  identify: (roster: Roster, identifiedBy: Bag['identifiedBy'], code: string) => void;
  /** Takes every sighting of a tag by a camera that stays open. */
  sight: (roster: Roster, code: string) => void;
  /** Answers who it is, when there are several. */
  choose: (workerId: string) => void;
  /** Keeps the picker until the save, however long ago the tag was seen. */
  pin: () => void;
  clear: () => void;
}

function workersOf(picker: Picker | null): Identified[] {
  if (picker?.kind === 'several') return picker.candidates;
  return picker?.kind === 'worker' ? [picker] : [];
}

/** Follows tags and numbers, and never guesses between two people. */
export function createPickers(ports: Pick<Ports, 'clock' | 'randomBytes' | 'cue'>): Pickers {
  const { clock } = ports;
  const current = signal<Picker | null>(null);
  const lastSeenMs = new Map<string, number>();
  let hold: { tag: string; cancel(): void } | null = null;

  function pin(): void {
    hold?.cancel();
    hold = null;
  }

  function show(picker: Picker | null, heldTag?: string): void {
    if (heldTag === undefined) pin();
    else holdFor(heldTag);
    current.value = picker;
    if (picker?.kind === 'several') ports.cue('question');
    else if (picker !== null && picker.kind !== 'worker') ports.cue('refused');
  }

  function holdFor(tag: string): void {
    pin();
    hold = {
      tag,
      cancel: clock.after(TAG_HOLD_MS, () => {
        show(null);
      }),
    };
  }

  function lookUp(roster: Roster, identifiedBy: Bag['identifiedBy'], code: string): Picker {
    const worker = roster.find(identifiedBy, code);
    if (worker === undefined) return { kind: 'not_found', code: code.trim() };
    if (!worker.active) return { kind: 'inactive', worker };
    const same = workersOf(current.value).find((known) => known.worker.id === worker.id);
    return { kind: 'worker', worker, identifiedBy, bagId: same?.bagId ?? randomId(ports) };
  }

  /** Notes the sighting, and says whether the tag had been out of view. */
  function isNewInView(tag: string): boolean {
    const nowMs = clock.elapsedMs();
    for (const [seen, atMs] of lastSeenMs) if (nowMs - atMs >= TAG_GONE_MS) lastSeenMs.delete(seen);
    const isNew = !lastSeenMs.has(tag);
    lastSeenMs.set(tag, nowMs);
    return isNew;
  }

  function takeNewTag(found: Picker, tag: string): void {
    const waiting = workersOf(current.value);
    // A tag that cannot be paid displaces whoever was waiting, since the bag may well be its owner's.
    if (found.kind !== 'worker' || waiting.every(({ bagId }) => bagId === found.bagId)) {
      show(found, tag);
    } else if (!waiting.some(({ bagId }) => bagId === found.bagId)) {
      show({ kind: 'several', candidates: [...waiting, found] });
    }
  }

  return {
    current,
    pin,
    identify(roster, identifiedBy, code) {
      show(lookUp(roster, identifiedBy, code));
    },
    sight(roster, code) {
      const tag = normaliseCode(code);
      if (isNewInView(tag)) takeNewTag(lookUp(roster, 'tag', code), tag);
      else if (hold?.tag === tag) holdFor(tag);
    },
    choose(workerId) {
      const chosen = workersOf(current.value).find(({ worker }) => worker.id === workerId);
      if (chosen !== undefined) show(chosen);
    },
    clear() {
      show(null);
    },
  };
}
