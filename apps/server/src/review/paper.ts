import type { Context } from '../context.ts';
import type { BagRow } from '../database/tables.ts';
import { LISTED_COLUMNS, type ListedBag } from '../watching/bag-lists.ts';
import { countedBags, type Bags } from '../watching/counted-bags.ts';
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

/** The counted bags that may also have been written down, since their phone had been given up for the day. */
export async function readAfterPaper(
  context: Context,
  orgId: string,
  instructionIds: string[],
): Promise<ListedBag[]> {
  const withPaper = await countedBags(context, orgId, instructionIds)
    .where('checkoutId', 'is', null)
    .select('instructionId')
    .distinct()
    .execute();
  const ids = withPaper.map(({ instructionId }) => instructionId);
  if (ids.length === 0) return [];
  const counted = countedBags(context, orgId, ids);
  const paperOf = await readPaper(context, orgId, counted);
  const bags = await counted
    .where('checkoutId', 'is not', null)
    .select([...LISTED_COLUMNS, 'receivedAtMs'])
    .orderBy('recordedAtMs')
    .execute();
  // Weighed before the paper was entered, and unknown to the office at the time.
  return bags.filter((bag) =>
    paperOf(bag).some(
      ({ receivedAtMs }) => bag.recordedAtMs <= receivedAtMs && receivedAtMs <= bag.receivedAtMs,
    ),
  );
}
