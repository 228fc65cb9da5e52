import { accept, farmDate, farmTime, refuse } from '@harvest/domain';
import type { Instruction, Result, User } from '@harvest/domain';
import { computed, type ReadonlySignal } from '@preact/signals-core';

import { newestFirst, presentBag, type BagView } from '../bags/corrections.ts';
import { officeMatter } from '../day/bag-state.ts';
import type { Day } from '../day/day.ts';
import type { Days } from '../day/days.ts';
import type { LocalBag, LocalMark } from '../day/records.ts';
import type { Ports } from '../ports.ts';
import type { UndoWindows } from '../recording/undo-windows.ts';
import type { Sync } from '../sync/sync.ts';
import { orStorageFailed } from '../writing.ts';
import { makeBagFile } from './bag-file.ts';

export interface QueuedBag extends BagView {
  instruction: Instruction;
  /** The server has it, and only the office can make it count. */
  isHeld: boolean;
}

export type ConfirmFile = () => Promise<Result<void, 'storage_failed'>>;

export interface QueuedRollCall {
  instruction: Instruction;
  /** The code with which the server turned it away. */
  refusal: string | null;
}

/** Every bag of this user's, of any day, that is pending or failed, and every unsent roll call. */
export interface Queue {
  /** A roll call is one, however many marks it has. */
  count: ReadonlySignal<number>;
  hasFailed: ReadonlySignal<boolean>;
  /** Those that would be left behind by signing out, because no file has them either. */
  unsavedCount: ReadonlySignal<number>;
  /** Failed ones first. */
  bags: ReadonlySignal<QueuedBag[]>;
  rollCalls: ReadonlySignal<QueuedRollCall[]>;
  /** Tries at once, refused bags included. */
  retryNow: () => Promise<Result<void, 'storage_failed'>>;
  /** Takes the bags that the server holds for the office off the count. */
  leaveWithOffice: () => Promise<Result<void, 'storage_failed'>>;
  /** Gives the action that says that the file is safe, since no phone tells whether it was kept. */
  saveToFile: () => Promise<Result<ConfirmFile, 'cancelled' | 'storage_failed'>>;
}

interface QueueOptions {
  ports: Ports;
  user: ReadonlySignal<User>;
  timeZone: string;
  deviceId: string;
  days: Days;
  sync: Sync;
  undoWindows: UndoWindows;
}

function waitingOf(day: Day): LocalBag[] {
  return [...day.ledger.value.waiting.values()];
}

/** The upload queue of one workspace. */
export function createQueue(options: QueueOptions): Queue {
  const { ports, user, days, sync } = options;

  function editWaiting(
    applies: (bag: LocalBag) => boolean,
    edit: Partial<LocalBag>,
    appliesToMark: (mark: LocalMark) => boolean = () => false,
  ): Promise<Result<void, 'storage_failed'>> {
    return orStorageFailed<void, never>(ports, async () => {
      for (const day of days.loaded.value) {
        await day.change(() => {
          const bags = waitingOf(day).filter(applies);
          const marks = day.unsentMarks.value.filter(appliesToMark);
          const edited = <Item>(item: Item): Item => ({ ...item, ...edit });
          return bags.length + marks.length === 0
            ? null
            : { bags: bags.map(edited), marks: marks.map(edited) };
        });
      }
      return accept(undefined);
    });
  }

  function listQueued(day: Day): QueuedBag[] {
    return waitingOf(day).map((bag) => ({
      ...presentBag(day, bag, user.value),
      instruction: day.details.value.instruction,
      isHeld: officeMatter(bag) !== null,
    }));
  }

  async function saveToFile(): Promise<Result<ConfirmFile, 'cancelled' | 'storage_failed'>> {
    // A bag that is in a file could otherwise still be undone, and then be taken in from it.
    options.undoWindows.endAll();
    const nowMs = ports.clock.nowMs();
    const voidingAtSave = new Map(
      days.loaded.value.flatMap(waitingOf).map((bag) => [bag.id, bag.voiding]),
    );
    const markIds = new Set(days.loaded.value.flatMap((day) => [...day.marks.value.keys()]));
    const file = makeBagFile(days.loaded.value, user.value, options.deviceId, nowMs);
    const time = farmTime(nowMs, options.timeZone).replace(':', '');
    const fileName = `bags-${farmDate(nowMs, options.timeZone)}-${time}.json`;
    if (!(await ports.files.save(fileName, JSON.stringify(file)))) return refuse('cancelled');
    return accept(() =>
      editWaiting(
        (bag) => voidingAtSave.get(bag.id) === bag.voiding,
        { savedToFile: true },
        ({ id }) => markIds.has(id),
      ),
    );
  }

  const rollCalls = computed(() =>
    days.loaded.value
      .filter((day) => day.unsentMarks.value.length > 0)
      .map((day) => ({
        instruction: day.details.value.instruction,
        refusal: day.unsentMarks.value.find(({ refusal }) => refusal !== null)?.refusal ?? null,
      })),
  );
  const isUnsaved = ({ savedToFile }: LocalBag | LocalMark): boolean => !savedToFile;
  const isPending = (bag: QueuedBag): number => Number(bag.syncState === 'pending');
  return {
    rollCalls,
    count: computed(() =>
      days.loaded.value.reduce(
        (sum, day) => sum + day.ledger.value.waiting.size,
        rollCalls.value.length,
      ),
    ),
    hasFailed: computed(
      () =>
        days.loaded.value.some((day) => day.ledger.value.failed.size > 0) ||
        rollCalls.value.some(({ refusal }) => refusal !== null),
    ),
    unsavedCount: computed(
      () =>
        days.loaded.value.flatMap(waitingOf).filter(isUnsaved).length +
        days.loaded.value.filter((day) => day.unsentMarks.value.some(isUnsaved)).length,
    ),
    bags: computed(() =>
      days.loaded.value
        .flatMap(listQueued)
        .sort((a, b) => isPending(a) - isPending(b) || newestFirst(a, b)),
    ),
    async retryNow() {
      const cleared = await editWaiting(
        (bag) => bag.refusal !== null,
        { refusal: null },
        (mark) => mark.refusal !== null,
      );
      await sync.retryNow();
      return cleared;
    },
    async leaveWithOffice() {
      const left = await editWaiting((bag) => officeMatter(bag) !== null, { leftWithOffice: true });
      void sync.retryNow();
      return left;
    },
    saveToFile: () => orStorageFailed(ports, saveToFile),
  };
}
