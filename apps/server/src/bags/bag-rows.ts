import {
  ancestorsOf,
  createTally,
  isCounted,
  tallyBag,
  type KeptBag,
  type Load,
} from '@harvest/domain';

import type { BagRow, Tables } from '../database/tables.ts';
import { insertRows } from '../database/writing.ts';
import { withRevisions, type Locked } from '../instructions/writing.ts';
import { noteTeams } from './team-totals.ts';

/** A bag to store. `before` is how it is stored now, if it is. */
export interface BagWrite {
  before?: BagRow;
  after: Omit<BagRow, 'revision'>;
}

const CHANGE_STANDING = `on conflict ("orgId", id) do update
  set status = excluded.status, reason = excluded.reason, deleted = excluded.deleted,
    "voidWish" = excluded."voidWish", revision = excluded.revision`;
const ADD_TO_TOTALS = `on conflict ("orgId", "instructionId", kind, "subjectId")
  do update set bags = totals.bags + excluded.bags, grams = totals.grams + excluded.grams
  returning kind, "teamId"`;

/** A stored bag as the rules take it. */
export function keptBagOf(row: BagWrite['after']): KeptBag {
  return { ...row, deleted: row.deleted === 1, voidRequested: row.voidWish !== null };
}

/** A new bag as it is stored. Its fields are spelt out, which is several times as fast as spreading them. */
export function newBagRow(locked: Locked, supervisorId: string, bag: KeptBag): BagWrite['after'] {
  return {
    orgId: locked.instruction.orgId,
    id: bag.id,
    instructionId: bag.instructionId,
    checkoutId: bag.checkoutId,
    workerId: bag.workerId,
    binId: bag.binId,
    weightGrams: bag.weightGrams,
    tareGrams: bag.tareGrams,
    scaleName: bag.scaleName,
    source: bag.source,
    identifiedBy: bag.identifiedBy,
    recordedAtMs: bag.recordedAtMs,
    lat: bag.lat,
    lon: bag.lon,
    accuracyM: bag.accuracyM,
    replaces: bag.replaces,
    status: bag.status,
    reason: bag.reason,
    supervisorId,
    receivedAtMs: locked.nowMs(),
    deleted: Number(bag.deleted),
    voidWish: bag.voidRequested ? 'open' : null,
  };
}

async function keepTotals(locked: Locked, writes: BagWrite[]): Promise<void> {
  const difference = createTally();
  const counts = (row: BagWrite['after']): boolean =>
    isCounted({ status: row.status, deleted: row.deleted === 1 });
  for (const { before, after } of writes) {
    if (before !== undefined && counts(before)) tallyBag(difference, before, -1);
    if (counts(after)) tallyBag(difference, after);
  }
  const { orgId, id: instructionId } = locked.instruction;
  const rowsOf = (kind: 'worker' | 'bin', loads: Map<string, Load>): Tables['totals'][] =>
    Array.from(loads, ([subjectId, load]) => ({
      orgId,
      instructionId,
      kind,
      subjectId,
      teamId: null,
      ...load,
    }));
  const rows = [...rowsOf('worker', difference.byWorker), ...rowsOf('bin', difference.byBin)];
  const totals = await insertRows(locked, 'totals', rows, ADD_TO_TOTALS);
  if (totals.some(({ kind, teamId }) => kind === 'worker' && teamId === null))
    await noteTeams(locked, orgId, { instructionId, teamId: null });
}

/** The one way in which bags are written, which keeps the feed and the totals true. */
export async function writeBags(locked: Locked, writes: BagWrite[]): Promise<void> {
  const byId = new Map(writes.map(({ after }) => [after.id, after]));
  // Both halves of a correction go on one page of the feed, or a phone could count the bag twice for a while.
  const firstFormOf = (bag: BagWrite['after']): unknown => ancestorsOf(byId, bag).at(-1) ?? bag;
  const rows = withRevisions(locked, [...byId.values()], firstFormOf);
  const storedIds = new Set(writes.map(({ before }) => before?.id));
  const { fresh = [], stored = [] } = Object.groupBy(rows, ({ id }) =>
    storedIds.has(id) ? 'stored' : 'fresh',
  );
  // A new id that another instruction has just taken must fail, so that it is decided again as a conflict.
  await insertRows(locked, 'bags', fresh);
  await insertRows(locked, 'bags', stored, CHANGE_STANDING);
  await keepTotals(locked, writes);
}
