import type { Context } from '../context.ts';
import type { BagRow } from '../database/tables.ts';
import type { Bags } from '../watching/counted-bags.ts';
import { readPeople } from '../workers/worker-rows.ts';

type Placed = Pick<BagRow, 'instructionId' | 'workerId'>;

/** Gives what was entered from paper for a bag's worker on its instruction, also if it was moved since. */
export async function readPaper(
  context: Context,
  orgId: string,
  counted: Bags,
): Promise<(bag: Placed) => Pick<BagRow, 'weightGrams' | 'receivedAtMs'>[]> {
  const people = await readPeople(context, orgId);
  const keyOf = (bag: Placed): string =>
    `${bag.instructionId} ${people.get(bag.workerId)?.id ?? ''}`;
  const paper = await counted
    .where('checkoutId', 'is', null)
    .where('source', '=', 'manual')
    .select(['instructionId', 'workerId', 'weightGrams', 'receivedAtMs'])
    .execute();
  if (paper.length === 0) return () => [];
  const byKey = Map.groupBy(paper, keyOf);
  return (bag) => byKey.get(keyOf(bag)) ?? [];
}
