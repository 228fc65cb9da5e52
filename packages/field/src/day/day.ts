import { planDay, type DayPlan } from '@harvest/domain';
import { batch, computed, signal, type ReadonlySignal, type Signal } from '@preact/signals-core';

import type { Store } from '../store/store.ts';
import { createLedger, putBag, removeBag, type Ledger } from './ledger.ts';
import type {
  DayChange,
  DayDetails,
  DayRecords,
  DayState,
  LocalBin,
  LocalMark,
  OwnCheckout,
} from './records.ts';
import { indexRoster, type Roster } from './roster.ts';

/** One instruction on this phone. What it shows has always been committed first. */
export interface Day {
  id: string;
  state: ReadonlySignal<DayState>;
  details: ReadonlySignal<DayDetails>;
  plan: ReadonlySignal<DayPlan>;
  roster: ReadonlySignal<Roster>;
  checkouts: ReadonlySignal<OwnCheckout[]>;
  openCheckout: ReadonlySignal<OwnCheckout | null>;
  bins: ReadonlySignal<ReadonlyMap<string, LocalBin>>;
  ledger: ReadonlySignal<Ledger>;
  marks: ReadonlySignal<ReadonlyMap<string, LocalMark>>;
  /** Those made on this phone, and of them those that the server has yet to name. */
  ownMarks: ReadonlySignal<LocalMark[]>;
  unsentMarks: ReadonlySignal<LocalMark[]>;
  /**
   * Calls `decide` when no other write is under way, commits what it returns, and then shows it.
   * Rejects, with nothing changed, if the store fails.
   */
  change: (decide: () => DayChange | null) => Promise<void>;
}

function byId<Item extends { id: string }>(...lists: Iterable<Item>[]): Map<string, Item> {
  return new Map(lists.flatMap((list) => Array.from(list, (item) => [item.id, item] as const)));
}

function showChanged<Item extends { id: string }>(
  items: Signal<Map<string, Item>>,
  changed: Item[] = [],
  removedIds: string[] = [],
): void {
  if (changed.length + removedIds.length === 0) return;
  const next = byId(items.value.values(), changed);
  for (const id of removedIds) next.delete(id);
  items.value = next;
}

/** Brings an instruction's stored records to life. */
export function createDay(store: Store, records: DayRecords): Day {
  const id = records.state.instructionId;
  const state = signal(records.state);
  const details = signal(records.details);
  const checkouts = signal(records.checkouts);
  const bins = signal(byId(records.bins));
  const ownIds = (): string[] => checkouts.value.map((checkout) => checkout.id);
  const marks = signal(byId(records.marks));
  const ownMarks = computed(() =>
    [...marks.value.values()].filter(({ checkoutId }) => ownIds().includes(checkoutId ?? '')),
  );
  // As with bags, what the server has not yet answered is taken as granted.
  const countedMarks = computed(() =>
    [...marks.value.values()].filter(({ status }) => (status ?? 'counted') === 'counted'),
  );
  const ledger = signal(createLedger(records.bags, ownIds()));

  function showBags({ bags = [], removedBagIds = [] }: DayChange): void {
    for (const bagId of removedBagIds) removeBag(ledger.value, bagId);
    for (const bag of bags) putBag(ledger.value, bag);
    // The maps are changed in place, so only a new wrapper tells the screens.
    if (bags.length + removedBagIds.length > 0) ledger.value = { ...ledger.value };
  }

  function showCheckouts(changed: OwnCheckout[]): void {
    checkouts.value = [...byId(checkouts.value, changed).values()];
    if (checkouts.value.length === ledger.value.ownCheckoutIds.size) return;
    // Pulled bags of a check-out that turns out to be this phone's are its own from now on.
    ledger.value = createLedger(ledger.value.bags.values(), ownIds());
  }

  function show(change: DayChange): void {
    if (change.state) state.value = change.state;
    if (change.details) details.value = change.details;
    if (change.checkouts) showCheckouts(change.checkouts);
    showChanged(bins, change.bins, change.removedBinIds);
    showChanged(marks, change.marks, change.removedMarkIds);
    showBags(change);
  }

  /** Launch skips a settled day, so whatever else is written must unsettle it in the same commit. */
  function unsettling(change: DayChange): DayChange {
    if (!state.value.settled) return change;
    return { ...change, state: { ...(change.state ?? state.value), settled: false } };
  }

  return {
    id,
    state,
    details,
    checkouts,
    bins,
    ledger,
    marks,
    ownMarks,
    unsentMarks: computed(() => ownMarks.value.filter(({ status }) => status === null)),
    plan: computed(() => planDay({ ...details.value, marks: countedMarks.value })),
    roster: computed(() => indexRoster(details.value)),
    openCheckout: computed(() => checkouts.value.find((own) => own.handedInAtMs === null) ?? null),
    change: (decide) =>
      store.inTurn(async () => {
        const decided = decide();
        if (decided === null) return;
        const change = unsettling(decided);
        await store.write(id, change);
        batch(() => {
          show(change);
        });
      }),
  };
}
