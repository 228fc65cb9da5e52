import { officeRoutes } from '@harvest/domain/office';

import type { Caller } from '../accounts/sessions.ts';
import { writeBags } from '../bags/bag-rows.ts';
import { newId, type Context } from '../context.ts';
import { updateOwned } from '../database/owned.ts';
import type { BagRow, ConflictRow } from '../database/tables.ts';
import { transact } from '../database/writing.ts';
import type { OfficeApi } from '../http/office-api.ts';
import { lockInstruction } from '../instructions/writing.ts';
import { Problem } from '../problem.ts';
import { readPeople } from '../workers/worker-rows.ts';
import { auditBags } from './audit.ts';
import { lockBag, officeBag, voiding } from './corrections.ts';
import { canAccept, earlierBags, readWaiting, type Waiting } from './matters.ts';

type People = ReadonlyMap<string, unknown>;

const OUTCOMES = {
  accept: { status: 'counted', reason: null },
  dismiss: { status: 'dismissed' },
  void: { voidWish: 'decided', deleted: 1 },
  keep: { voidWish: 'decided' },
} as const;

/** A bag never changes, so what was sent under a stored bag's id becomes a new one. */
async function acceptConflict(
  within: Context,
  caller: Caller,
  { orgId, bagId, instructionId }: ConflictRow,
  sent: BagRow,
): Promise<void> {
  await lockInstruction(within, { orgId, id: instructionId }, (locked) =>
    writeBags(locked, [officeBag(locked, caller, { ...sent, id: newId(locked), replaces: bagId })]),
  );
}

/** Voids the earlier forms of a bag that is being accepted, and gives those that counted. */
async function voidEarlier(within: Context, waiting: Waiting, people: People): Promise<BagRow[]> {
  const earlier = await earlierBags(within, waiting);
  if (!canAccept(waiting, earlier, people)) throw new Problem('already_decided');
  const live = earlier.filter(({ deleted }) => deleted === 0);
  for (const { orgId, id } of live)
    await lockBag(within, orgId, id, (locked, bag) => writeBags(locked, [voiding(bag)]));
  return live.filter(({ status }) => status === 'counted');
}

/** Gives the counted bags that the decision has voided in passing. */
async function decide(
  within: Context,
  caller: Caller,
  waiting: Waiting,
  { accept, people }: { accept: boolean; people: People },
): Promise<BagRow[]> {
  const { bag, conflict } = waiting;
  return lockBag(within, bag.orgId, bag.id, async (locked, before) => {
    if (conflict !== undefined) {
      await updateOwned(within, 'conflicts', conflict, { decided: 1 });
      const voided = accept ? await voidEarlier(locked, waiting, people) : [];
      if (accept) await acceptConflict(within, caller, conflict, bag);
      return voided;
    }
    if (before.status !== bag.status || before.voidWish !== bag.voidWish)
      throw new Problem('already_decided');
    // A later correction of it, accepted in the same go, has settled it.
    if (before.deleted === 1) return [];
    const voided = accept ? await voidEarlier(locked, waiting, people) : [];
    const after = { ...before, ...OUTCOMES[actionOf(waiting, accept)] };
    await lockInstruction(locked, locked.instruction, (again) =>
      writeBags(again, [{ before, after }]),
    );
    return voided;
  });
}

function actionOf({ kind }: Waiting, accept: boolean): keyof typeof OUTCOMES {
  if (kind === 'void') return accept ? 'void' : 'keep';
  return accept ? 'accept' : 'dismiss';
}

async function auditDecisions(
  within: Context,
  caller: Caller,
  chosen: Waiting[],
  { accept, reason }: { accept: boolean; reason: string },
): Promise<void> {
  for (const [id, ofInstruction] of Map.groupBy(chosen, ({ bag }) => bag.instructionId)) {
    for (const [action, group] of Map.groupBy(ofInstruction, (each) => actionOf(each, accept))) {
      await lockInstruction(within, { orgId: caller.orgId, id }, (locked) =>
        auditBags(locked, caller, { action, reason, bags: group.map(({ bag }) => bag) }),
      );
    }
  }
}

/** Accepting and dismissing, of all that was chosen or of none. */
export function serveDecisions(api: OfficeApi, context: Context): void {
  api.serve(officeRoutes.decideMatters, ({ body }, caller) =>
    transact(context, async (within) => {
      const wanted = new Set(body.matterIds);
      const chosen = (await readWaiting(within, caller.orgId)).filter(({ matterId }) =>
        wanted.has(matterId),
      );
      const people = await readPeople(within, caller.orgId);
      if (chosen.length < wanted.size) throw new Problem('already_decided');
      const voided: Waiting[] = [];
      for (const each of chosen) {
        for (const bag of await decide(within, caller, each, { ...body, people }))
          voided.push({ ...each, kind: 'void', bag });
      }
      await auditDecisions(within, caller, [...chosen, ...voided], body);
      return undefined;
    }),
  );
}
