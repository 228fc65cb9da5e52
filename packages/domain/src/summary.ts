import { isMarkedAbsent, loadOf, rankWorkers, type DayPlan } from './pace.ts';
import type { Load, Tally } from './tally.ts';
import { kgFromGrams } from './weight.ts';
import type { Named, Summary, Worker } from './wire/model.ts';

function hasBags(load: Load): boolean {
  return load.bags > 0;
}

/** A worker as lists name them. */
export function namedOf({
  id,
  workerNumber,
  name,
}: Pick<Worker, 'id' | 'workerNumber' | 'name'>): Named {
  return { workerId: id, workerNumber, name };
}

/** The day's totals, who is below the target, nearest to it first, and who was absent. */
export function summarise(plan: DayPlan, tally: Tally): Omit<Summary, 'provisional'> {
  const binLoads = [...tally.byBin.values()].filter(hasBags);
  const standings = rankWorkers(plan, tally.byWorker);
  return {
    totals: {
      bags: binLoads.reduce((sum, load) => sum + load.bags, 0),
      kg: kgFromGrams(binLoads.reduce((sum, load) => sum + load.grams, 0)),
      bins: binLoads.length,
      workers: standings.filter(hasBags).length,
    },
    belowTarget: standings
      .filter(({ grams }) => grams < plan.targetGrams)
      .map(({ worker, grams }) => ({ ...namedOf(worker), kg: kgFromGrams(grams) })),
    absent: plan.roster
      .filter(({ id }) => isMarkedAbsent(plan, id) && !hasBags(loadOf(plan, tally.byWorker, id)))
      .map(namedOf),
  };
}
