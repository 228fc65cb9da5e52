import { rankWorkers, type DayPlan } from './pace.ts';
import type { Load, Tally } from './tally.ts';
import { kgFromGrams } from './weight.ts';
import type { Summary } from './wire/model.ts';

function loadsWithBags(loads: ReadonlyMap<string, Load>): Load[] {
  return [...loads.values()].filter((load) => load.bags > 0);
}

/** The day's totals, and who is below the target, nearest to it first. */
export function summarise(plan: DayPlan, tally: Tally): Omit<Summary, 'provisional'> {
  const workerLoads = loadsWithBags(tally.byWorker);
  return {
    totals: {
      bags: workerLoads.reduce((sum, load) => sum + load.bags, 0),
      kg: kgFromGrams(workerLoads.reduce((sum, load) => sum + load.grams, 0)),
      bins: loadsWithBags(tally.byBin).length,
      workers: workerLoads.length,
    },
    belowTarget: rankWorkers(plan, tally.byWorker)
      .filter(({ grams }) => grams < plan.targetGrams)
      .map(({ worker, grams }) => ({
        workerId: worker.id,
        workerNumber: worker.workerNumber,
        name: worker.name,
        kg: kgFromGrams(grams),
      })),
  };
}
