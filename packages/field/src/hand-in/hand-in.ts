import { accept, isOpenCheckout, refuse, summarise } from '@harvest/domain';
import type { ApiFailure, Result, Summary } from '@harvest/domain';
import { computed, signal, type ReadonlySignal, type Signal } from '@preact/signals-core';

import type { Calendar } from '../calendar.ts';
import { isUnsent, isVoided, syncStateOf } from '../day/bag-state.ts';
import type { Day } from '../day/day.ts';
import { ownBags } from '../day/ledger.ts';
import { pendingMarks } from '../day/mark-state.ts';
import type { LocalBag, LocalMark } from '../day/records.ts';
import type { Ports } from '../ports.ts';
import type { Recording } from '../recording/recording.ts';
import type { UndoWindows } from '../recording/undo-windows.ts';
import { sendHandIn } from '../sync/checkout-calls.ts';
import type { SyncContext } from '../sync/context.ts';
import { startOver } from '../sync/reconcile.ts';
import type { Sync, SyncDay, SyncFailure } from '../sync/sync.ts';
import { orStorageFailed } from '../writing.ts';

/** One try, one after a mismatch, and one in case the server changed again meanwhile. */
const MAX_TRIES = 3;

export type HandInStage =
  /** Uploading, or comparing this phone's bags with the server's. */
  | { stage: 'checking'; pending: number }
  | { stage: 'blocked'; pending: number; failure: SyncFailure }
  /** Bags that need Retry now or Leave with office. With none, it is the roll call that does. */
  | { stage: 'failed_bags'; failed: number }
  | { stage: 'ready' | 'confirming' | 'done' | 'viewing' };

export interface HandInView extends Summary {
  progress: HandInStage;
  targetGrams: number;
  /** How many bags this phone has recorded and not voided. */
  ownBagCount: number;
  /** Who else still has the instruction checked out. With nobody, confirming closes the day. */
  stillOut: string[];
  /** The workday has not ended, and rain has not stopped it. */
  isEarly: boolean;
}

export type HandInRefusal = ApiFailure | 'bags_waiting' | 'storage_failed';

/** The end of the active day. */
export interface HandIn {
  view: ReadonlySignal<HandInView | null>;
  /** Ends the undo windows, uploads and keeps the totals fresh, until the result is called. */
  begin: () => () => void;
  confirm: () => Promise<Result<void, HandInRefusal>>;
}

interface HandInOptions extends SyncContext {
  ports: Ports;
  activeDay: ReadonlySignal<Day | null>;
  sync: Sync;
  calendar: Calendar;
  recording: Pick<Recording, 'written' | 'clear'>;
  undoWindows: UndoWindows;
  /** Stops saves, which would miss the proof and then be held. */
  isHandingIn: Signal<boolean>;
}

/** A bag that the server turned away and a file now carries no longer stands in the way. */
function blockingBags(day: Day): LocalBag[] {
  const isInFile = (bag: LocalBag): boolean =>
    isUnsent(bag) && bag.refusal !== null && bag.savedToFile;
  return [...day.ledger.value.waiting.values()].filter((bag) => !isInFile(bag));
}

function blockingMarks(day: Day): LocalMark[] {
  return day.unsentMarks.value.filter(
    ({ refusal, savedToFile }) => refusal === null || !savedToFile,
  );
}

/** Hand-in succeeds only when the server has been shown to hold exactly this phone's bags. */
export function createHandIn(options: HandInOptions): HandIn {
  const { ports, activeDay, sync, undoWindows, isHandingIn } = options;
  const checksUnderWay = signal(0);

  function stageOf(day: Day): HandInStage {
    if (day.openCheckout.value === null) {
      return { stage: day.checkouts.value.length === 0 ? 'viewing' : 'done' };
    }
    if (isHandingIn.value) return { stage: 'confirming' };
    const blocking = blockingBags(day);
    const pending = blocking.filter((bag) => syncStateOf(bag) === 'pending').length;
    const { failure } = sync.status.value;
    if (failure !== null) return { stage: 'blocked', pending, failure };
    if (pending + pendingMarks(day).length + checksUnderWay.value > 0)
      return { stage: 'checking', pending };
    return blocking.length + blockingMarks(day).length > 0
      ? { stage: 'failed_bags', failed: blocking.length }
      : { stage: 'ready' };
  }

  function present(day: Day): HandInView {
    const progress = stageOf(day);
    const ledger = day.ledger.value;
    const stillOut = day.details.value.checkouts
      .filter((checkout) => isOpenCheckout(checkout) && !ledger.ownCheckoutIds.has(checkout.id))
      .map((checkout) => checkout.supervisorName);
    const isUnsure = ['checking', 'blocked', 'failed_bags'].includes(progress.stage);
    const { endMs, roll } = day.plan.value;
    return {
      ...summarise(day.plan.value, ledger.tally),
      provisional: isUnsure || stillOut.length > 0,
      progress,
      targetGrams: day.plan.value.targetGrams,
      ownBagCount: ownBags(ledger).filter((bag) => !isVoided(bag) && !ledger.replacedBy.has(bag.id))
        .length,
      stillOut: [...new Set(stillOut)],
      isEarly: options.calendar.nowMs.value < endMs && !roll.rain?.endTime,
    };
  }

  async function tryOnce(day: Day, syncDay: SyncDay): Promise<Result<void, HandInRefusal>> {
    const synced = await syncDay(day);
    const checkout = day.openCheckout.value;
    if (checkout === null) return accept(undefined);
    if (!synced.ok) return synced;
    if (blockingBags(day).length + blockingMarks(day).length > 0) return refuse('bags_waiting');
    return sendHandIn(options, day, checkout);
  }

  async function handIn(day: Day, syncDay: SyncDay): Promise<Result<void, HandInRefusal>> {
    for (let tries = 1; ; tries += 1) {
      const result = await tryOnce(day, syncDay);
      const isMendable = !result.ok && ['bags_mismatch', 'not_found'].includes(result.code);
      if (!isMendable || tries === MAX_TRIES) return result;
      await startOver(day);
    }
  }

  return {
    view: computed(() => activeDay.value && present(activeDay.value)),
    begin() {
      const day = activeDay.value;
      if (day === null) return () => undefined;
      undoWindows.endAll();
      checksUnderWay.value += 1;
      void sync.retryNow().then(() => (checksUnderWay.value -= 1));
      return sync.watch(day);
    },
    async confirm() {
      const day = activeDay.value;
      if (day === null) return refuse('not_found');
      isHandingIn.value = true;
      await options.recording.written();
      options.recording.clear();
      undoWindows.endAll();
      const result = await orStorageFailed(ports, () =>
        sync.alone((syncDay) => handIn(day, syncDay)),
      );
      isHandingIn.value = false;
      void sync.retryNow();
      return result;
    },
  };
}
