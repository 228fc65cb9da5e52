import { rankWorkers, type DayPlan } from './pace.ts';
import type { Load, Tally } from './tally.ts';
import { kgFromGrams } from './weight.ts';
import type { Summary } from './wire/model.ts';

function hasBags(load: Load): boolean {
  return load.bags > 0;
}

/** The day's totals, and who is below the target, nearest to it first. */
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
      .map(({ worker, grams }) => ({
        workerId: worker.id,
        workerNumber: worker.workerNumber,
        name: worker.name,
        kg: kgFromGrams(grams),
      })),
  };
}
