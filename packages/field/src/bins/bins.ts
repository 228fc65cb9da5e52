import {
  gramsFromKg,
  isAtCapacity,
  nextBinNumber,
  NO_LOAD,
  normaliseCode,
  refuse,
  sentBinSchema,
  type Result,
} from '@harvest/domain';
import { computed, type ReadonlySignal } from '@preact/signals-core';

import type { Day } from '../day/day.ts';
import type { DayChange, LocalBin, OwnCheckout } from '../day/records.ts';
import { randomId } from '../ids.ts';
import type { Ports } from '../ports.ts';
import { tryChange } from '../writing.ts';

export interface BinView extends Pick<LocalBin, 'id' | 'binNumber' | 'capacityGrams' | 'status'> {
  filledGrams: number;
  bags: number;
  isAtCapacity: boolean;
  isCurrent: boolean;
}

export type BinRefusal =
  'no_checkout' | 'bad_number' | 'same_bin' | 'bin_empty' | 'bin_full' | 'storage_failed';

/** The active day's bins. */
export interface Bins {
  /** The one that this phone's bags go into. */
  current: ReadonlySignal<BinView | null>;
  /** The current one first, then those that are filling, newest first. */
  all: ReadonlySignal<BinView[]>;
  nextNumber: ReadonlySignal<string | null>;
  /** Closes the current bin as full, if it has bags, and opens the next or the scanned number. */
  change: (scannedNumber?: string) => Promise<Result<void, BinRefusal>>;
  /** Puts this phone's bags into another bin that is filling, and leaves the current one open. */
  fill: (binId: string) => Promise<Result<void, BinRefusal>>;
}

/** The bin that this phone is filling, unless somebody has closed it. */
export function currentBin(day: Day): LocalBin | null {
  const bin = day.bins.value.get(day.state.value.currentBinId ?? '');
  return bin?.status === 'filling' ? bin : null;
}

function present(day: Day, bin: LocalBin): BinView {
  const { id, binNumber, capacityGrams, status } = bin;
  const { bags, grams } = day.ledger.value.tally.byBin.get(id) ?? NO_LOAD;
  return {
    id,
    binNumber,
    capacityGrams,
    status,
    bags,
    filledGrams: grams,
    isAtCapacity: isAtCapacity(grams, capacityGrams),
    isCurrent: bin === currentBin(day),
  };
}

function listBins(day: Day): BinView[] {
  const place = (bin: BinView): number => Number(!bin.isCurrent) + Number(bin.status === 'full');
  return [...day.bins.value.values()]
    .sort((a, b) => b.openedAtMs - a.openedAtMs)
    .map((bin) => present(day, bin))
    .sort((a, b) => place(a) - place(b));
}

function nextNumberOf(day: Day, { binLetter }: OwnCheckout): string {
  const taken = Array.from(day.bins.value.values(), (bin) => bin.binNumber);
  return nextBinNumber(binLetter, taken);
}

function isEmpty(day: Day, bin: LocalBin): boolean {
  return present(day, bin).bags === 0;
}

function openNext(ports: Ports, day: Day, checkout: OwnCheckout, binNumber: string): DayChange {
  const nowMs = Math.round(ports.clock.nowMs());
  const closing = currentBin(day);
  const opened: LocalBin = {
    id: randomId(ports),
    instructionId: day.id,
    binNumber,
    capacityGrams: gramsFromKg(day.details.value.instruction.binCapacityKg),
    status: 'filling',
    openedAtMs: nowMs,
    closedAtMs: null,
    checkoutId: checkout.id,
    confirmed: null,
    inFeed: null,
  };
  return {
    bins:
      closing && !isEmpty(day, closing)
        ? [{ ...closing, status: 'full', closedAtMs: nowMs }, opened]
        : [opened],
    state: { ...day.state.value, currentBinId: opened.id },
  };
}

/** `onChange` is told when there is a bin to upload. */
export function createBins(
  ports: Ports,
  activeDay: ReadonlySignal<Day | null>,
  onChange: () => void,
): Bins {
  async function act(
    decide: (day: Day, checkout: OwnCheckout) => DayChange | BinRefusal,
  ): Promise<Result<void, BinRefusal>> {
    const day = activeDay.value;
    const checkout = day?.openCheckout.value;
    if (!day || !checkout) return refuse('no_checkout');
    const result = await tryChange(ports, day, () => decide(day, checkout));
    onChange();
    return result;
  }

  return {
    current: computed(() => {
      const day = activeDay.value;
      const bin = day && currentBin(day);
      return bin && present(day, bin);
    }),
    all: computed(() => (activeDay.value === null ? [] : listBins(activeDay.value))),
    nextNumber: computed(() => {
      const day = activeDay.value;
      return day?.openCheckout.value ? nextNumberOf(day, day.openCheckout.value) : null;
    }),
    change: (scannedNumber) =>
      act((day, checkout) => {
        const filling = currentBin(day);
        const binNumber = scannedNumber?.trim() ?? nextNumberOf(day, checkout);
        // A second tap would otherwise close the bin that the first has just opened.
        if (filling !== null && scannedNumber === undefined && isEmpty(day, filling))
          return 'bin_empty';
        if (!sentBinSchema.shape.binNumber.safeParse(binNumber).success) return 'bad_number';
        if (normaliseCode(filling?.binNumber ?? '') === normaliseCode(binNumber)) return 'same_bin';
        return openNext(ports, day, checkout, binNumber);
      }),
    fill: (binId) =>
      act((day, checkout) => {
        const bin = day.bins.value.get(binId);
        if (bin?.status !== 'filling') return 'bin_full';
        return {
          bins: [{ ...bin, checkoutId: checkout.id }],
          state: { ...day.state.value, currentBinId: binId },
        };
      }),
  };
}
