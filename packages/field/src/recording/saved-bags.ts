import { loadOf, type Load, type Position, type Worker } from '@harvest/domain';
import { batch, computed, signal, type ReadonlySignal } from '@preact/signals-core';

import { unsentBag } from '../day/bag-state.ts';
import type { Day } from '../day/day.ts';
import type { LocalBag } from '../day/records.ts';
import type { Ports } from '../ports.ts';
import type { Draft } from './draft.ts';
import type { Positions } from './positions.ts';
import type { UndoWindows } from './undo-windows.ts';

export const DUPLICATE_WINDOW_MS = 20_000;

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

export type UndoRefusal = 'too_late' | 'storage_failed';

/** Writes bags, and remembers the last few for Undo and for the duplicate question. */
export interface SavedBags {
  /** Newest first: the last bag, and any other that can still be undone. */
  recent: ReadonlySignal<SavedBag[]>;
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
    saves.value = [{ draft, atMs }, ...young];
    undoWindows.start(draft.bag.id);
  }

  return {
    recent: computed(() =>
      saves.value
        .filter((save) => save.draft.day === activeDay.value && stillCounts(save))
        .map(present)
        .filter((saved, index) => index === 0 || saved.undoEndsAtMs !== null),
    ),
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
      if (save === undefined || !undoWindows.isOpen(bagId)) return 'too_late';
      undoWindows.hold(bagId);
      try {
        await save.draft.day.change(() => ({ removedBagIds: [bagId] }));
      } catch (error) {
        ports.reportError(error);
        undoWindows.start(bagId);
        return 'storage_failed';
      }
      undoWindows.end(bagId);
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
