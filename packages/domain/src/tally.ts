export interface Load {
  bags: number;
  grams: number;
}

export const NO_LOAD: Readonly<Load> = { bags: 0, grams: 0 };

/** An instruction's counted bags, summed by worker and by bin. */
export interface Tally {
  byWorker: Map<string, Load>;
  byBin: Map<string, Load>;
}

interface TalliedBag {
  workerId: string;
  binId: string;
  weightGrams: number;
}

/** A tally of no bags. */
export function createTally(): Tally {
  return { byWorker: new Map(), byBin: new Map() };
}

function adjust(loads: Map<string, Load>, id: string, grams: number, sign: 1 | -1): void {
  const before = loads.get(id) ?? NO_LOAD;
  loads.set(id, { bags: before.bags + sign, grams: before.grams + sign * grams });
}

/** Adds a bag to the tally, or with -1 takes it out again. */
export function tallyBag(tally: Tally, bag: TalliedBag, sign: 1 | -1 = 1): void {
  adjust(tally.byWorker, bag.workerId, bag.weightGrams, sign);
  adjust(tally.byBin, bag.binId, bag.weightGrams, sign);
}

/** Whether a bag is part of totals, pace and pay. */
export function isCounted(bag: { status: string; deleted: boolean }): boolean {
  return bag.status === 'counted' && !bag.deleted;
}
