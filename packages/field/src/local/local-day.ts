import {
  admitBags,
  createTally,
  describeCheckouts,
  feedBagToWire,
  feedMarkToWire,
  isCounted,
  isOpenCheckout,
  kgFromGrams,
  markFromWire,
  markStatusOf,
  NO_LOAD,
  tallyBag,
} from '@harvest/domain';
import type { BagResult, Bin, Checkout, Details, FeedPage, KeptBag } from '@harvest/domain';
import type {
  KeptMark,
  MarkResult,
  SentBag,
  SentBin,
  SentMark,
  Tally,
  User,
} from '@harvest/domain';

import type { SampleInstruction } from './sample-farm.ts';

/** One sample instruction, with what phones have sent for it. */
export interface LocalDay extends SampleInstruction {
  checkouts: Checkout[];
  bins: Map<string, SentBin & { openedBy: string }>;
  bags: Map<string, { bag: KeptBag; checkout: Checkout }>;
  marks: Map<string, KeptMark>;
  /** The id of each new or changed bag or mark, in order. A cursor is a place in this list. */
  changes: string[];
}

/** The sums of the day's counted bags. */
export function tallyOf(day: LocalDay): Tally {
  const tally = createTally();
  for (const { bag } of day.bags.values()) if (isCounted(bag)) tallyBag(tally, bag);
  return tally;
}

function binsOf(day: LocalDay): Bin[] {
  const { byBin } = tallyOf(day);
  return Array.from(day.bins.values(), (bin) => ({
    ...bin,
    closedAt: bin.closedAt ?? null,
    instructionId: day.instruction.id,
    filledKg: kgFromGrams((byBin.get(bin.id) ?? NO_LOAD).grams),
  }));
}

/** The day as a server would describe it. */
export function detailsOf(day: LocalDay): Details {
  const { roster, teams, checkouts } = day;
  return {
    instruction: { ...day.instruction, ...describeCheckouts(checkouts) },
    roster,
    teams,
    checkouts,
    bins: binsOf(day),
    detailsVersion: JSON.stringify(checkouts.map(({ id, handedInAt }) => [id, handedInAt])),
  };
}

/** Everything that has changed since that place in the list of changes, in one page. */
export function feedOf(day: LocalDay, from: number): Omit<FeedPage, 'cursor'> {
  const changed = new Set(day.changes.slice(from));
  const { bins, detailsVersion } = detailsOf(day);
  const bags = [...day.bags.values()]
    .filter(({ bag }) => changed.has(bag.id))
    .map(({ bag, checkout }) => feedBagToWire(bag, checkout));
  const marks = [...day.marks.values()].filter(({ id }) => changed.has(id)).map(feedMarkToWire);
  return { bags, bins, marks, more: false, detailsVersion };
}

/** Stores a batch by the same rules as the server. */
export function takeBatch(
  day: LocalDay,
  checkout: Checkout,
  user: User,
  batch: { bags: SentBag[]; bins?: SentBin[] },
): BagResult[] {
  for (const bin of batch.bins ?? []) {
    const known = day.bins.get(bin.id);
    if (known?.status !== 'full')
      day.bins.set(bin.id, { ...bin, openedBy: known?.openedBy ?? user.id });
  }
  const { results, created, changed } = admitBags(
    {
      instructionId: day.instruction.id,
      heldFor: null,
      checkoutId: checkout.id,
      checkoutOpen: isOpenCheckout(checkout),
      permissions: user.permissions,
      workers: new Map(day.roster.map((worker) => [worker.id, worker])),
      related: Array.from(day.bags.values(), ({ bag }) => bag),
    },
    batch.bags,
  );
  for (const bag of [...created, ...changed.map(({ after }) => after)]) {
    day.bags.set(bag.id, { bag, checkout });
    day.changes.push(bag.id);
  }
  return results;
}

/** Stores the marks that are new. */
export function takeMarks(
  day: LocalDay,
  checkout: Checkout,
  user: User,
  sent: SentMark[],
): MarkResult[] {
  const status = markStatusOf(user, isOpenCheckout(checkout));
  return sent.map((each) => {
    const mark = markFromWire(each, checkout.id);
    const kept = day.marks.get(mark.id) ?? { ...mark, status };
    day.marks.set(kept.id, kept);
    day.changes.push(kept.id);
    return { id: kept.id, status: kept.status };
  });
}
