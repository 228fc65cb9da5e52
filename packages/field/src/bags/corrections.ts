import { may, refuse, type Result, type User, type Worker } from '@harvest/domain';
import { computed, type ReadonlySignal } from '@preact/signals-core';

import {
  isVoided,
  officeMatter,
  syncStateOf,
  unsentBag,
  type SyncState,
} from '../day/bag-state.ts';
import type { Day } from '../day/day.ts';
import { ownBags } from '../day/ledger.ts';
import type { DayChange, LocalBag } from '../day/records.ts';
import { randomId } from '../ids.ts';
import type { Ports } from '../ports.ts';
import type { UndoWindows } from '../recording/undo-windows.ts';
import { tryChange } from '../writing.ts';

/** One of this phone's bags, for a list. */
export interface BagView {
  bag: LocalBag;
  /** Undefined if a restored server no longer knows the worker. */
  worker: Worker | undefined;
  binNumber: string | undefined;
  syncState: SyncState;
  /** `moved` is a bag that a correction has replaced. */
  standing: 'counted' | 'voided' | 'moved' | 'with_office' | 'dismissed';
  /** The code of what keeps it waiting, or of what the office has to decide. */
  problem: string | null;
  canCorrect: boolean;
}

export type CorrectionRefusal =
  'not_permitted' | 'not_correctable' | 'same_worker' | 'not_found' | 'inactive' | 'storage_failed';

/** The bags that this phone has recorded for the active day, and their mending. */
export interface OwnBags {
  /** Newest first. */
  all: ReadonlySignal<BagView[]>;
  voidBag: (bagId: string) => Promise<Result<void, CorrectionRefusal>>;
  /** Gives the bag to the right worker, as a new bag that replaces it. */
  move: (bagId: string, workerId: string) => Promise<Result<void, CorrectionRefusal>>;
}

function standingOf(day: Day, bag: LocalBag): BagView['standing'] {
  if (day.ledger.value.replacedBy.has(bag.id)) return 'moved';
  if (isVoided(bag)) return 'voided';
  if (bag.status === 'dismissed') return 'dismissed';
  return officeMatter(bag) === null ? 'counted' : 'with_office';
}

function isCorrectable(day: Day, bag: LocalBag): boolean {
  const isStanding = ['counted', 'with_office'].includes(standingOf(day, bag));
  // Only a bag's newest form is corrected, or the office would be left with two rival wishes.
  const isNewest = !day.ledger.value.inQuestion.has(bag.id);
  return (
    isStanding &&
    isNewest &&
    bag.voiding === 'none' &&
    bag.checkoutId === day.openCheckout.value?.id
  );
}

/** Describes one of this phone's bags. */
export function presentBag(day: Day, bag: LocalBag, user: User): BagView {
  const syncState = syncStateOf(bag);
  return {
    bag,
    worker: day.roster.value.byId.get(bag.workerId),
    binNumber: day.bins.value.get(bag.binId)?.binNumber,
    syncState,
    standing: standingOf(day, bag),
    problem: officeMatter(bag) ?? (syncState === 'failed' ? bag.refusal : null),
    canCorrect: may(user, 'harvest.void_bag') && isCorrectable(day, bag),
  };
}

/** Orders a list of bags as the screens show them. */
export function newestFirst(a: BagView, b: BagView): number {
  return b.bag.recordedAtMs - a.bag.recordedAtMs;
}

interface OwnBagsOptions {
  ports: Ports;
  user: ReadonlySignal<User>;
  activeDay: ReadonlySignal<Day | null>;
  undoWindows: UndoWindows;
  wakeSync: () => void;
}

/** Corrections work with no signal, on bags that are uploaded or not. */
export function createOwnBags({
  ports,
  user,
  activeDay,
  undoWindows,
  wakeSync,
}: OwnBagsOptions): OwnBags {
  async function correct(
    bagId: string,
    decide: (day: Day, bag: LocalBag) => DayChange | CorrectionRefusal,
  ): Promise<Result<void, CorrectionRefusal>> {
    const day = activeDay.value;
    if (day === null || !may(user.value, 'harvest.void_bag')) return refuse('not_permitted');
    const result = await tryChange(ports, day, () => {
      const bag = day.ledger.value.bags.get(bagId);
      return bag !== undefined && isCorrectable(day, bag) ? decide(day, bag) : 'not_correctable';
    });
    if (result.ok) undoWindows.end(bagId);
    wakeSync();
    return result;
  }

  return {
    all: computed(() => {
      const day = activeDay.value;
      if (day === null) return [];
      return ownBags(day.ledger.value)
        .map((bag) => presentBag(day, bag, user.value))
        .sort(newestFirst);
    }),
    voidBag: (bagId) =>
      correct(bagId, (_day, bag) => ({
        bags: [
          { ...bag, voiding: 'wanted', refusal: null, leftWithOffice: false, savedToFile: false },
        ],
      })),
    move: (bagId, workerId) =>
      correct(bagId, (day, bag) => {
        const worker = day.roster.value.byId.get(workerId);
        if (worker === undefined) return 'not_found';
        if (!worker.active) return 'inactive';
        if (workerId === bag.workerId) return 'same_worker';
        if (bag.source === 'manual' && !may(user.value, 'harvest.manual_weight')) {
          return 'not_permitted';
        }
        const moved = { ...bag, id: randomId(ports), workerId, replaces: bagId };
        return { bags: [unsentBag({ ...moved, identifiedBy: 'number' }, day.id, bag.checkoutId)] };
      }),
  };
}
