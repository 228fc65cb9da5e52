import { DUPLICATE_WINDOW_MS, isAutomaticBinNumber } from '@harvest/domain';
import {
  MAX_MATTERS_LISTED,
  officeRoutes,
  type Oddness,
  type PlacedBag,
} from '@harvest/domain/office';

import type { Context } from '../context.ts';
import type { BagRow, InstructionRow } from '../database/tables.ts';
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
import { readPaper } from './paper.ts';

/** No phone's clock is exact, and this much changes nobody's day. */
const CLOCK_TOLERANCE_MS = 10 * 60_000;

type PhoneBag = ListedBag & Pick<BagRow, 'receivedAtMs'>;

async function twoPhonePairs(bags: PhoneBag[], lister: BagLister): Promise<Oddness['twoPhones']> {
  const lastOf = new Map<string, PhoneBag>();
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

/** A phone that was given up for the day may come back with the bags that were also written down. */
async function afterPaper(
  context: Context,
  orgId: string,
  counted: Bags,
  bags: PhoneBag[],
): Promise<PhoneBag[]> {
  const paperOf = await readPaper(context, orgId, counted);
  // Weighed before the paper was entered, and unknown to the office at the time.
  const overlaps = (bag: PhoneBag): boolean =>
    paperOf(bag).some(
      ({ receivedAtMs }) => bag.recordedAtMs <= receivedAtMs && receivedAtMs <= bag.receivedAtMs,
    );
  return bags.filter(overlaps).slice(0, MAX_MATTERS_LISTED);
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
  byCheckout: Map<string | null, PhoneBag[]>,
): Promise<Oddness['wrongClocks']> {
  return (await readCheckouts(context, instruction)).flatMap(
    ({ id, instructionId, supervisorName, checkedOutAt }) => {
      const earliestMs = Date.parse(checkedOutAt) - CLOCK_TOLERANCE_MS;
      const wrong = (byCheckout.get(id) ?? []).filter(
        (bag) =>
          bag.recordedAtMs < earliestMs || bag.recordedAtMs > bag.receivedAtMs + CLOCK_TOLERANCE_MS,
      );
      return wrong.length === 0
        ? []
        : [{ instructionId, blockName: instruction.blockName, supervisorName, bags: wrong.length }];
    },
  );
}

/** What counts as it stands, but deserves a look. */
export function serveOddness(api: OfficeApi, context: Context): void {
  api.serve(officeRoutes.listOddness, async ({ query }, { orgId }) => {
    const instructions = await instructionsOn(context, orgId, query.date);
    const counted = countedBags(
      context,
      orgId,
      instructions.map(({ id }) => id),
    );
    const bags = await counted
      .where('checkoutId', 'is not', null)
      .select([...LISTED_COLUMNS, 'receivedAtMs'])
      .orderBy('recordedAtMs')
      .execute();
    const lister = await createBagLister(context, orgId);
    const byCheckout = Map.groupBy(bags, (bag) => bag.checkoutId);
    return {
      manual: await lister.list(
        bags.filter((bag) => bag.source === 'manual').slice(0, MAX_MATTERS_LISTED),
      ),
      twoPhones: await twoPhonePairs(bags, lister),
      afterPaper: await lister.list(await afterPaper(context, orgId, counted, bags)),
      disputes: await readDisputes(context, { orgId, from: query.date, to: query.date }),
      repeatedBins: await repeatedBins(context, instructions),
      wrongClocks: (
        await Promise.all(instructions.map((row) => wrongClocks(context, row, byCheckout)))
      ).flat(),
    };
  });
}
