import { kgFromGrams } from '@harvest/domain';
import type { PlacedBag } from '@harvest/domain/office';

import { momentOf, type Context } from '../context.ts';
import { getOwned } from '../database/owned.ts';
import type { BagRow } from '../database/tables.ts';
import { readBins } from '../instructions/reading.ts';
import { readPeople, readUserNames } from '../workers/worker-rows.ts';

/** What is read of a bag to list it. */
export const LISTED_COLUMNS = [
  'id',
  'instructionId',
  'checkoutId',
  'supervisorId',
  'workerId',
  'binId',
  'weightGrams',
  'source',
  'recordedAtMs',
  'status',
  'deleted',
] as const;

export type ListedBag = Pick<BagRow, (typeof LISTED_COLUMNS)[number]>;

type Describe = (bag: ListedBag) => PlacedBag;

/** Gives bags the names that people know their workers, bins and supervisors by. */
export interface BagLister {
  /** Gives the function that describes one instruction's bags. */
  of: (instructionId: string) => Promise<Describe>;
  describe: (bag: ListedBag) => Promise<PlacedBag>;
  list: (bags: ListedBag[]) => Promise<PlacedBag[]>;
}

/** Reads the farm's names once, for any number of bags. */
export async function createBagLister(context: Context, orgId: string): Promise<BagLister> {
  const people = await readPeople(context, orgId);
  const userNames = await readUserNames(context, orgId);

  const of: BagLister['of'] = async (instructionId) => {
    const instruction = await getOwned(context, 'instructions', orgId, instructionId);
    const binNumbers = new Map(
      (await readBins(context, instruction)).map((bin) => [bin.id, bin.binNumber]),
    );
    return (bag) => {
      const worker = people.get(bag.workerId);
      return {
        id: bag.id,
        instructionId,
        date: instruction.date,
        blockName: instruction.blockName,
        workerId: worker?.id ?? bag.workerId,
        workerNumber: worker?.workerNumber ?? '',
        name: worker?.name ?? '?',
        recordedAt: momentOf(bag.recordedAtMs),
        kg: kgFromGrams(bag.weightGrams),
        binNumber: binNumbers.get(bag.binId) ?? null,
        supervisorName: userNames.get(bag.supervisorId) ?? '?',
        source: bag.checkoutId === null ? 'office' : bag.source,
        state: bag.deleted === 1 ? 'voided' : bag.status,
      };
    };
  };

  const describers = new Map<string, Promise<Describe>>();
  async function describe(bag: ListedBag): Promise<PlacedBag> {
    const describer = describers.get(bag.instructionId) ?? of(bag.instructionId);
    describers.set(bag.instructionId, describer);
    return (await describer)(bag);
  }

  return { of, describe, list: (bags) => Promise.all(bags.map(describe)) };
}
