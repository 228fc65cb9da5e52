import { DUPLICATE_WINDOW_MS, isAutomaticBinNumber } from '@harvest/domain';
import {
  MAX_MATTERS_LISTED,
  officeRoutes,
  type Oddness,
  type PlacedBag,
} from '@harvest/domain/office';
import { sql } from 'kysely';

import type { Context } from '../context.ts';
import type { InstructionRow } from '../database/tables.ts';
import type { OfficeApi } from '../http/office-api.ts';
import { instructionsOn, readBins, readCheckouts } from '../instructions/reading.ts';
import { readDisputes } from '../roll-call/review.ts';
import {
  createBagLister,
  LISTED_COLUMNS,
  type BagLister,
  type ListedBag,
} from '../watching/bag-lists.ts';
import { countedBags, type Bags } from '../watching/counted-bags.ts';
import { readAfterPaper } from './paper.ts';

/** No phone's clock is exact, and this much changes nobody's day. */
const CLOCK_TOLERANCE_MS = 10 * 60_000;

/** Each search has the database sift the day's bags, since reading them all takes far longer. */
function readInOrder(bags: Bags): Promise<ListedBag[]> {
  return bags.select(LISTED_COLUMNS).orderBy('recordedAtMs').execute();
}

async function twoPhonePairs(ofPhones: Bags, lister: BagLister): Promise<Oddness['twoPhones']> {
  const shared = ofPhones
    .select('workerId')
    .groupBy('workerId')
    .having(sql<boolean>`min("checkoutId") <> max("checkoutId")`);
  const bags = await readInOrder(ofPhones.where('workerId', 'in', shared));
  const lastOf = new Map<string, ListedBag>();
  const pairs: [PlacedBag, PlacedBag][] = [];
  for (const bag of bags) {
    const last = lastOf.get(bag.workerId);
    lastOf.set(bag.workerId, bag);
    if (
      last === undefined ||
      last.checkoutId === bag.checkoutId ||
      bag.recordedAtMs - last.recordedAtMs > DUPLICATE_WINDOW_MS
    )
      continue;
    if (pairs.length < MAX_MATTERS_LISTED)
      pairs.push([await lister.describe(last), await lister.describe(bag)]);
  }
  return pairs;
}

/** Every instruction has its own A1, but a scanned number names one bin on the whole farm. */
async function repeatedBins(
  context: Context,
  instructions: InstructionRow[],
): Promise<Oddness['repeatedBins']> {
  const bins = (await Promise.all(instructions.map((row) => readBins(context, row)))).flat();
  const groups = Map.groupBy(bins, ({ numberKey, instructionId }) =>
    isAutomaticBinNumber(numberKey) ? `${instructionId} ${numberKey}` : numberKey,
  );
  return [...groups.values()]
    .filter((same) => same.length > 1)
    .map((same) => ({ binNumber: same[0]?.binNumber ?? '', count: same.length }));
}

/** A bag cannot have been recorded before its check-out, or after the server received it. */
async function wrongClocks(
  context: Context,
  instruction: InstructionRow,
): Promise<Oddness['wrongClocks']> {
  const { orgId, id: instructionId, blockName } = instruction;
  const found: Oddness['wrongClocks'] = [];
  for (const { id, supervisorName, checkedOutAt } of await readCheckouts(context, instruction)) {
    const earliestMs = Date.parse(checkedOutAt) - CLOCK_TOLERANCE_MS;
    const { bags } = await countedBags(context, orgId, [instructionId])
      .where('checkoutId', '=', id)
      .where(
        sql<boolean>`"recordedAtMs" not between ${earliestMs} and "receivedAtMs" + ${sql.lit(CLOCK_TOLERANCE_MS)}`,
      )
      .select(({ fn }) => fn.countAll<number>().as('bags'))
      .executeTakeFirstOrThrow();
    if (bags > 0) found.push({ instructionId, blockName, supervisorName, bags });
  }
  return found;
}

/** What counts as it stands, but deserves a look. */
export function serveOddness(api: OfficeApi, context: Context): void {
  api.serve(officeRoutes.listOddness, async ({ query }, { orgId }) => {
    const instructions = await instructionsOn(context, orgId, query.date);
    const ids = instructions.map(({ id }) => id);
    const ofPhones = countedBags(context, orgId, ids).where('checkoutId', 'is not', null);
    const afterPaper = await readAfterPaper(context, orgId, ids);
    const manual = await readInOrder(
      ofPhones.where('source', '=', 'manual').limit(MAX_MATTERS_LISTED),
    );
    const lister = await createBagLister(context, orgId);
    return {
      manual: await lister.list(manual),
      twoPhones: await twoPhonePairs(ofPhones, lister),
      afterPaper: await lister.list(afterPaper.slice(0, MAX_MATTERS_LISTED)),
      disputes: await readDisputes(context, { orgId, from: query.date, to: query.date }),
      repeatedBins: await repeatedBins(context, instructions),
      wrongClocks: (await Promise.all(instructions.map((row) => wrongClocks(context, row)))).flat(),
    };
  });
}
