import {
  DUPLICATE_WINDOW_MS,
  loadOf,
  type Load,
  type Position,
  type Worker,
} from '@harvest/domain';
import { batch, computed, signal, type ReadonlySignal } from '@preact/signals-core';

import { unsentBag } from '../day/bag-state.ts';
import type { Day } from '../day/day.ts';
import type { LocalBag } from '../day/records.ts';
import type { Ports } from '../ports.ts';
import type { Draft } from './draft.ts';
import type { Positions } from './positions.ts';
import type { UndoWindows } from './undo-windows.ts';

/** A bag that was saved moments ago. */
export interface SavedBag {
  bagId: string;
  worker: Worker;
  weightGrams: number;
  /** The worker's day so far, from every phone. */
  total: Load;
  /** By `Clock.elapsedMs`. Null once it can no longer be undone. */
  undoEndsAtMs: number | null;
}

/** What the picker at the scale is shown, until the next one is identified. */
export type LastOutcome =
  ({ kind: 'saved' } & SavedBag) | { kind: 'undone'; worker: Worker; weightGrams: number };

/** `too_soon` is a tap that came just as the buttons moved, and was meant for another. */
export type UndoRefusal = 'too_soon' | 'too_late' | 'storage_failed';

/** Longer than a double tap, or a thumb that is already on its way down. */
const SETTLE_MS = 500;

/** Writes bags, and remembers the last few for Undo and for the duplicate question. */
export interface SavedBags {
  /** Newest first. */
  undoable: ReadonlySignal<SavedBag[]>;
  last: ReadonlySignal<LastOutcome | null>;
  forgetLast: () => void;
  /** Rejects, with nothing changed, if the store fails. `onSaved` is shown in the same frame. */
  commit: (draft: Draft, onSaved: () => void) => Promise<void>;
  /** Gives the draft of the bag that it has deleted. */
  undo: (bagId: string) => Promise<Draft | UndoRefusal>;
  /** How long ago the worker's last bag was saved, if that is within 20 s. */
  duplicateAgeMs: (workerId: string) => number | null;
}

interface Save {
  draft: Draft;
  atMs: number;
}

interface SavedBagsOptions {
  ports: Pick<Ports, 'clock' | 'reportError'>;
  activeDay: ReadonlySignal<Day | null>;
  undoWindows: UndoWindows;
  positions: Positions;
}

function bagOf({ day, bag, checkoutId }: Draft): LocalBag {
  return unsentBag(bag, day.id, checkoutId);
}

function stillCounts({ draft }: Save): boolean {
  return draft.day.ledger.value.counted.has(draft.bag.id);
}

/** The saves of one run of the app. */
export function createSavedBags(options: SavedBagsOptions): SavedBags {
  const { ports, activeDay, undoWindows, positions } = options;
  const saves = signal<Save[]>([]);
  const lastSave = signal<{ save: Save; isUndone: boolean } | null>(null);
  let changedAtMs = -Infinity;

  function present({ draft: { bag, day, worker } }: Save): SavedBag {
    const endsAtMs = undoWindows.endsAtMs.value.get(bag.id) ?? Infinity;
    return {
      bagId: bag.id,
      worker,
      weightGrams: bag.weightGrams,
      total: loadOf(day.plan.value, day.ledger.value.tally.byWorker, worker.id),
      undoEndsAtMs: endsAtMs === Infinity ? null : endsAtMs,
    };
  }

  function attach({ day, bag: { id } }: Draft, position: Position): Promise<void> {
    return day.change(() => {
      const bag = day.ledger.value.bags.get(id);
      return bag === undefined || position.lat === null
        ? null
        : { bags: [{ ...bag, ...position }] };
    });
  }

  function remember(draft: Draft): void {
    const atMs = ports.clock.elapsedMs();
    const young = saves.value.filter((save) => atMs - save.atMs < DUPLICATE_WINDOW_MS);
    const save = { draft, atMs };
    saves.value = [save, ...young];
    lastSave.value = { save, isUndone: false };
    changedAtMs = atMs;
    undoWindows.start(draft.bag.id);
  }

  return {
    undoable: computed(() =>
      saves.value
        .filter((save) => save.draft.day === activeDay.value && stillCounts(save))
        .map(present)
        .filter((saved) => saved.undoEndsAtMs !== null),
    ),
    last: computed((): LastOutcome | null => {
      const { save, isUndone } = lastSave.value ?? {};
      if (save?.draft.day !== activeDay.value) return null;
      if (isUndone)
        return {
          kind: 'undone',
          worker: save.draft.worker,
          weightGrams: save.draft.bag.weightGrams,
        };
      return stillCounts(save) ? { kind: 'saved', ...present(save) } : null;
    }),
    forgetLast() {
      lastSave.value = null;
    },
    async commit(draft, onSaved) {
      const lateFix = draft.bag.lat === null ? positions.soon() : null;
      undoWindows.hold(draft.bag.id);
      try {
        await draft.day.change(() => ({ bags: [bagOf(draft)] }));
      } catch (error) {
        undoWindows.end(draft.bag.id);
        throw error;
      }
      batch(() => {
        remember(draft);
        onSaved();
      });
      lateFix?.then((position) => attach(draft, position)).catch(ports.reportError);
    },
    async undo(bagId) {
      const save = saves.value.find(({ draft }) => draft.bag.id === bagId);
      if (ports.clock.elapsedMs() - changedAtMs < SETTLE_MS) return 'too_soon';
      if (save === undefined || !undoWindows.isOpen(bagId)) return 'too_late';
      undoWindows.hold(bagId);
      changedAtMs = ports.clock.elapsedMs();
      try {
        await save.draft.day.change(() => ({ removedBagIds: [bagId] }));
      } catch (error) {
        ports.reportError(error);
        undoWindows.start(bagId);
        return 'storage_failed';
      }
      undoWindows.end(bagId);
      lastSave.value = { save, isUndone: true };
      changedAtMs = ports.clock.elapsedMs();
      return save.draft;
    },
    duplicateAgeMs(workerId) {
      const last = saves.value.find(
        (save) => save.draft.worker.id === workerId && stillCounts(save),
      );
      const ageMs = last === undefined ? Infinity : ports.clock.elapsedMs() - last.atMs;
      return ageMs < DUPLICATE_WINDOW_MS ? ageMs : null;
    },
  };
}
