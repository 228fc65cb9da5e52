import { ancestorsOf, kgFromGrams, MAX_BAG_GRAMS, type Admission } from '@harvest/domain';
import { MAX_MATTERS_LISTED, officeRoutes, type Matter } from '@harvest/domain/office';
import { sql, type SelectQueryBuilder } from 'kysely';

import { readLineages } from '../bags/lineages.ts';
import { findCheckout } from '../checkouts/checkouts.ts';
import { type Context } from '../context.ts';
import { getOwned } from '../database/owned.ts';
import type { BagRow, ConflictRow, Tables } from '../database/tables.ts';
import type { OfficeApi } from '../http/office-api.ts';
import { orNotFound } from '../problem.ts';
import { heldMarks } from '../roll-call/marks.ts';
import { readHeldRollCalls } from '../roll-call/review.ts';
import { createBagLister } from '../watching/bag-lists.ts';
import { countedBags, type Bags } from '../watching/counted-bags.ts';
import { readPeople } from '../workers/worker-rows.ts';
import { readPaper } from './paper.ts';

/** Something that waits for the office, with the bag that it is about. */
export interface Waiting extends Pick<Matter, 'matterId' | 'kind'> {
  bag: BagRow;
  conflict?: ConflictRow;
}

/** Held bags, and voids that a phone asked for. The condition is written as its index has it. */
export function waitingBags({ db }: Context, orgId: string): Bags {
  return db
    .selectFrom('bags')
    .where('orgId', '=', orgId)
    .where(sql<boolean>`deleted = 0 and (status = 'held' or "voidWish" = 'open')`);
}

/** Bags that came under another bag's id, and are not yet decided. */
export function openConflicts(
  { db }: Context,
  orgId: string,
): SelectQueryBuilder<Tables, 'conflicts', object> {
  return db.selectFrom('conflicts').where('orgId', '=', orgId).where('decided', '=', 0);
}

/** How many things wait in Review. An instruction's held marks are one. */
export async function countReview(context: Context, orgId: string): Promise<number> {
  const rollCalls = await heldMarks(context, orgId).select('instructionId').distinct().execute();
  return rollCalls.length + (await countMatters(context, orgId));
}

async function countMatters(context: Context, orgId: string): Promise<number> {
  const count = sql<number>`count(*)`.as('count');
  const bags = await waitingBags(context, orgId).select(count).executeTakeFirstOrThrow();
  return (
    bags.count + (await openConflicts(context, orgId).select(count).executeTakeFirstOrThrow()).count
  );
}

function ofBag(bag: BagRow): Waiting {
  const kind = bag.voidWish === 'open' ? 'void' : 'held';
  return { matterId: `${kind}:${bag.id}`, kind, bag };
}

async function ofConflict(context: Context, conflict: ConflictRow): Promise<Waiting> {
  const { orgId, instructionId, checkoutId } = conflict;
  const stored = await getOwned(context, 'bags', orgId, conflict.bagId);
  const supervisorId = (await findCheckout(context, orgId, checkoutId))?.supervisorId ?? '';
  const { voidRequested, ...sent } = JSON.parse(conflict.json) as Admission['conflicts'][number];
  const reason = voidRequested ? 'voided_conflict' : 'conflict';
  const place = { instructionId, checkoutId, supervisorId };
  const bag: BagRow = { ...stored, ...sent, ...place, status: 'held', reason, deleted: 0 };
  return { matterId: `conflict:${conflict.id}`, kind: 'conflict', bag, conflict };
}

/** As many as Review lists, oldest first. */
export async function readWaiting(context: Context, orgId: string): Promise<Waiting[]> {
  const bags = await waitingBags(context, orgId)
    .selectAll()
    .orderBy('receivedAtMs')
    .orderBy('recordedAtMs')
    .limit(MAX_MATTERS_LISTED)
    .execute();
  const conflicts = await openConflicts(context, orgId)
    .selectAll()
    .orderBy('receivedAtMs')
    .limit(MAX_MATTERS_LISTED - bags.length)
    .execute();
  return [
    ...bags.map(ofBag),
    ...(await Promise.all(conflicts.map((conflict) => ofConflict(context, conflict)))),
  ];
}

/** The earlier forms of a waiting bag, nearest first. A conflict's is the bag that has its id. */
export function earlierBags(
  lineages: ReadonlyMap<string, BagRow>,
  { bag, kind }: Waiting,
): BagRow[] {
  return kind === 'conflict' ? [orNotFound(lineages.get(bag.id))] : ancestorsOf(lineages, bag);
}

/** The office may count a bag that is somewhat overweight, but not a slip of the decimal point. */
export function isPayableWeight(grams: number): boolean {
  return grams > 0 && grams <= 2 * MAX_BAG_GRAMS;
}

/** Whether accepting would pay a known worker for a real bag, which nothing else has voided or replaced. */
export function canAccept(
  { kind, bag }: Waiting,
  earlier: BagRow[],
  people: ReadonlyMap<string, unknown>,
): boolean {
  const settled = earlier.find(({ status, deleted }) => status === 'counted' || deleted === 1);
  const isSuperseded = bag.reason === 'already_replaced' || settled?.deleted === 1;
  const isPayable = people.has(bag.workerId) && isPayableWeight(bag.weightGrams);
  return kind === 'void' || (isPayable && !isSuperseded);
}

async function listMatters(context: Context, orgId: string): Promise<Matter[]> {
  const waiting = await readWaiting(context, orgId);
  const people = await readPeople(context, orgId);
  const instructionIds = [...new Set(waiting.map(({ bag }) => bag.instructionId))];
  const paperOf = await readPaper(context, orgId, countedBags(context, orgId, instructionIds));
  const lister = await createBagLister(context, orgId);
  const lineages = await readLineages(
    context,
    orgId,
    waiting.map(({ bag }) => bag.id),
  );
  return Promise.all(
    waiting.map(async (each) => {
      const { matterId, kind, bag } = each;
      const earlier = earlierBags(lineages, each);
      const counting = earlier.find(({ status, deleted }) => status === 'counted' && deleted === 0);
      const paperKg = kgFromGrams(
        paperOf(bag).reduce((sum, { weightGrams }) => sum + weightGrams, 0),
      );
      return {
        ...(await lister.describe(bag)),
        matterId,
        kind,
        reason: bag.reason,
        paperKg,
        canAccept: canAccept(each, earlier, people),
        voids: counting ? await lister.describe(counting) : null,
      };
    }),
  );
}

/** What the server has kept and not counted, for the office to see. */
export function serveMatters(api: OfficeApi, context: Context): void {
  api.serve(officeRoutes.listMatters, async (_input, { orgId }) => ({
    total: await countMatters(context, orgId),
    matters: await listMatters(context, orgId),
    rollCalls: await readHeldRollCalls(context, orgId),
  }));
}
