import { hash } from 'node:crypto';

import { admitBags, relatedBagIds } from '@harvest/domain';
import type { Admission, Circumstances, KeptBag, SentBag } from '@harvest/domain';

import type { CheckoutRow, ConflictRow, WorkerRow } from '../database/tables.ts';
import { insertRows, isAmong } from '../database/writing.ts';
import type { Locked } from '../instructions/writing.ts';
import { orNotFound } from '../problem.ts';
import { keptBagOf, newBagRow, writeBags, type BagWrite } from './bag-rows.ts';
import { readLineages } from './lineages.ts';

/** Who sends a batch, as far as the rules care. */
export type Sender = Pick<Circumstances, 'permissions' | 'heldFor'>;

interface Batch {
  checkout: CheckoutRow;
  sender: Sender;
  bags: SentBag[];
}

async function readWorkers(locked: Locked, sent: SentBag[]): Promise<Circumstances['workers']> {
  const read = (ids: string[]): Promise<Pick<WorkerRow, 'id' | 'active' | 'mergedInto'>[]> =>
    locked.db
      .selectFrom('workers')
      .where(isAmong(locked, locked.instruction.orgId, 'id', [...new Set(ids)]))
      .select(['id', 'active', 'mergedInto'])
      .execute();
  const rows = await read(sent.map((bag) => bag.workerId));
  // A merged spare tag is as active as its worker.
  const ownerIds = rows.flatMap((row) => row.mergedInto ?? []);
  const owners = ownerIds.length === 0 ? [] : await read(ownerIds);
  return new Map(
    rows.map((row) => {
      const owner = owners.find(({ id }) => id === row.mergedInto) ?? row;
      return [row.id, { active: owner.active === 1 }];
    }),
  );
}

function conflictRow(
  locked: Locked,
  { orgId, id: checkoutId, instructionId }: CheckoutRow,
  bag: Admission['conflicts'][number],
): ConflictRow {
  const content = [
    checkoutId,
    bag.id,
    bag.workerId,
    bag.binId,
    bag.weightGrams,
    bag.source,
    bag.recordedAtMs,
  ];
  const id = hash('sha256', JSON.stringify(content));
  return {
    orgId,
    id,
    instructionId,
    checkoutId,
    bagId: bag.id,
    json: JSON.stringify(bag),
    receivedAtMs: locked.nowMs(),
    decided: 0,
  };
}

async function keepConflicts(
  locked: Locked,
  { checkout }: Batch,
  { conflicts }: Admission,
): Promise<void> {
  for (const bag of conflicts) {
    const ifKnown = bag.voidRequested ? 'update set json = excluded.json' : 'nothing';
    const row = conflictRow(locked, checkout, bag);
    await insertRows(locked, 'conflicts', [row], `on conflict ("orgId", id) do ${ifKnown}`);
  }
}

function changedRow(row: BagWrite['after'], bag: KeptBag): BagWrite['after'] {
  const voidWish = row.voidWish ?? (bag.voidRequested ? 'open' : null);
  return { ...row, deleted: Number(bag.deleted), voidWish };
}

/** Decides batches by the domain's rules, one after another, and stores all that comes of them at once. */
export async function takeBags(locked: Locked, batches: Batch[]): Promise<Admission[]> {
  const sent = batches.flatMap(({ bags }) => bags);
  const stored = await readLineages(locked, locked.instruction.orgId, relatedBagIds(sent));
  const workers = sent.length === 0 ? new Map() : await readWorkers(locked, sent);
  const related = new Map(Array.from(stored, ([id, row]) => [id, keptBagOf(row)]));
  const writes = new Map<string, BagWrite>();
  const admissions: Admission[] = [];
  for (const batch of batches) {
    const { id: checkoutId, instructionId, handedInAtMs, supervisorId } = batch.checkout;
    const place = { instructionId, checkoutId, checkoutOpen: handedInAtMs === null };
    const admission = admitBags(
      { ...batch.sender, ...place, workers, related: related.values() },
      batch.bags,
    );
    for (const bag of admission.created) {
      related.set(bag.id, bag);
      writes.set(bag.id, { after: newBagRow(locked, supervisorId, bag) });
    }
    for (const { after: bag } of admission.changed) {
      const before = stored.get(bag.id);
      related.set(bag.id, bag);
      writes.set(bag.id, {
        before,
        after: changedRow(orNotFound(writes.get(bag.id)?.after ?? before), bag),
      });
    }
    await keepConflicts(locked, batch, admission);
    admissions.push(admission);
  }
  await writeBags(locked, [...writes.values()]);
  return admissions;
}
