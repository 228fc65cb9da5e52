import { accept, rankPace } from '@harvest/domain';
import type { ApiFailure, ApiResult, Pace, Result, User } from '@harvest/domain';
import { computed, type ReadonlySignal } from '@preact/signals-core';

import type { Calendar } from '../calendar.ts';
import { presentDay, type DayView } from '../day/day-view.ts';
import type { Day } from '../day/day.ts';
import type { Ports } from '../ports.ts';
import type { Sync } from '../sync/sync.ts';
import { orStorageFailed } from '../writing.ts';
import { checkOut, fetchDay, type CheckOutContext } from './check-out.ts';

export type OpenRefusal = ApiFailure | 'storage_failed';

/** The instructions on this phone, and the one that the day's screens show. */
export interface Instructions {
  active: ReadonlySignal<DayView | null>;
  /** Those checked out here and not handed in, by date. Opening one needs no signal. */
  held: ReadonlySignal<DayView[]>;
  /** The active day's ranking, of every phone's bags and this one's pending ones. */
  pace: ReadonlySignal<Pace | null>;
  /** When the active day's feed was last read to its end. */
  syncedAtMs: ReadonlySignal<number | null>;
  /** Needs signal. The instruction becomes the active one. */
  checkOut: (instructionId: string) => Promise<Result<void, OpenRefusal>>;
  /** Makes it the active one, with no check-out. */
  open: (instructionId: string) => Promise<Result<void, OpenRefusal>>;
  /** Keeps the active day as fresh as it can be, until the returned function is called. */
  watchActive: () => () => void;
}

interface InstructionsOptions extends CheckOutContext {
  ports: Ports;
  user: ReadonlySignal<User>;
  calendar: Calendar;
  sync: Sync;
}

/** A supervisor may hold several instructions, and switch between them offline. */
export function createInstructions(options: InstructionsOptions): Instructions {
  const { ports, days, sync, calendar, user } = options;

  function activate(getDay: () => Promise<ApiResult<Day>>): Promise<Result<void, OpenRefusal>> {
    return orStorageFailed(ports, async () => {
      const day = await getDay();
      if (!day.ok) return day;
      // A phone that cannot note which day is on screen can still show it.
      await days.activate(day.value).catch(ports.reportError);
      void sync.retryNow();
      return accept(undefined);
    });
  }

  return {
    active: computed(() => days.active.value && presentDay(days.active.value, user.value)),
    held: computed(() =>
      days.loaded.value
        .filter((day) => day.openCheckout.value !== null)
        .sort((a, b) => a.plan.value.startMs - b.plan.value.startMs)
        .map((day) => presentDay(day, user.value)),
    ),
    pace: computed(() => {
      const day = days.active.value;
      return day && rankPace(day.plan.value, day.ledger.value.tally.byWorker, calendar.nowMs.value);
    }),
    syncedAtMs: computed(() => days.active.value?.state.value.syncedAtMs ?? null),
    checkOut: (id) => activate(() => checkOut(options, id)),
    open: (id) => activate(() => fetchDay(options, id)),
    watchActive: () => (days.active.value ? sync.watch(days.active.value) : () => undefined),
  };
}
