import { computed, signal, type ReadonlySignal } from '@preact/signals-core';

import { createTurns } from '../in-turn.ts';
import type { Store } from '../store/store.ts';
import { createDay, type Day } from './day.ts';
import type { DayDetails, DayRecords } from './records.ts';

/** The instructions that are in memory: every unsettled one, and any that was asked for since. */
export interface Days {
  loaded: ReadonlySignal<Day[]>;
  /** The one that the day's screens show. */
  active: ReadonlySignal<Day | null>;
  /** Null if the store has nothing of that instruction. */
  load: (instructionId: string) => Promise<Day | null>;
  loadOrAdd: (details: DayDetails) => Promise<Day>;
  activate: (day: Day) => Promise<void>;
  /** Removes a settled day from the disk, unless it is in memory. */
  prune: (instructionId: string) => Promise<void>;
}

function newRecords(details: DayDetails): DayRecords {
  return {
    details,
    checkouts: [],
    bins: [],
    bags: [],
    marks: [],
    state: {
      instructionId: details.instruction.id,
      cursor: null,
      detailsVersion: null,
      syncedAtMs: null,
      currentBinId: null,
      otherDateAgreedOn: null,
      settled: false,
    },
  };
}

/** Loads the days that still have work in them, and the one that was last on screen. */
export async function openDays(store: Store): Promise<Days> {
  const loaded = signal<Day[]>([]);
  const activeId = signal(await store.readActiveId());
  // Two days in memory for one instruction would each miss the other's bags.
  const inTurn = createTurns();
  const find = (id: string | null): Day | null => loaded.value.find((day) => day.id === id) ?? null;

  function keep(records: DayRecords): Day {
    const day = createDay(store, records);
    loaded.value = [...loaded.value, day];
    return day;
  }

  async function load(id: string): Promise<Day | null> {
    if (find(id) !== null) return find(id);
    const records = await store.inTurn(() => store.readDay(id));
    return records === null ? null : keep(records);
  }

  async function add(details: DayDetails): Promise<Day> {
    const records = newRecords(details);
    await store.inTurn(() => store.write(details.instruction.id, records));
    return keep(records);
  }

  for (const id of await store.readUnsettledIds()) await load(id);
  if (activeId.value !== null) await load(activeId.value);

  return {
    loaded,
    active: computed(() => find(activeId.value)),
    load: (id) => inTurn(() => load(id)),
    loadOrAdd: (details) =>
      inTurn(async () => (await load(details.instruction.id)) ?? add(details)),
    prune: (id) =>
      inTurn(async () => {
        if (find(id) === null) await store.inTurn(() => store.removeSettledDay(id));
      }),
    async activate(day) {
      if (activeId.value === day.id) return;
      activeId.value = day.id;
      await store.inTurn(() => store.writeActiveId(day.id));
    },
  };
}
