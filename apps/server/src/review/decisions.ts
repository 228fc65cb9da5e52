import { officeRoutes, type AuditEntry } from '@harvest/domain/office';

import type { Caller } from '../accounts/sessions.ts';
import { writeBags } from '../bags/bag-rows.ts';
import { newId, type Context } from '../context.ts';
import { updateOwned } from '../database/owned.ts';
import type { BagRow, ConflictRow } from '../database/tables.ts';
import { transact } from '../database/writing.ts';
import type { OfficeApi } from '../http/office-api.ts';
import { lockInstruction, type Locked } from '../instructions/writing.ts';
import { Problem } from '../problem.ts';
import { readPeople } from '../workers/worker-rows.ts';
import { auditBags } from './audit.ts';
import { lockBag, officeBag, voiding } from './corrections.ts';
import { canAccept, readWaiting, type Waiting } from './matters.ts';

/** Both halves of a correction take effect, or neither does. */
async function acceptHeld(locked: Locked, bag: BagRow): Promise<void> {
  const own = locked.db
    .selectFrom('bags')
    .where('orgId', '=', bag.orgId)
    .where('id', '=', bag.replaces ?? '');
  const corrected = await own.select('id').executeTakeFirst();
  if (corrected)
    await lockBag(locked, bag.orgId, corrected.id, (lockedOld, old) =>
      writeBags(lockedOld, [voiding(old)]),
    );
  await lockBag(locked, bag.orgId, bag.id, (again, before) =>
    writeBags(again, [{ before, after: { ...before, status: 'counted', reason: null } }]),
  );
}

/** A bag never changes, so the stored one is voided and what was sent becomes a new one. */
async function acceptConflict(
  within: Context,
  caller: Caller,
  { orgId, bagId, instructionId }: ConflictRow,
  sent: BagRow,
): Promise<void> {
  await lockBag(within, orgId, bagId, (locked, stored) => writeBags(locked, [voiding(stored)]));
  await lockInstruction(within, { orgId, id: instructionId }, (locked) =>
    writeBags(locked, [officeBag(locked, caller, { ...sent, id: newId(locked), replaces: bagId })]),
  );
}

async function decide(
  within: Context,
  caller: Caller,
  { kind, bag, conflict }: Waiting,
  accept: boolean,
): Promise<void> {
  if (conflict !== undefined) {
    await updateOwned(within, 'conflicts', conflict, { decided: 1 });
    if (accept) await acceptConflict(within, caller, conflict, bag);
    return;
  }
  await lockBag(within, bag.orgId, bag.id, (locked, before) => {
    // Being voided meanwhile, by an accepted correction, leaves it void whatever is decided here.
    if (before.status !== bag.status || before.voidWish !== bag.voidWish)
      throw new Problem('already_decided');
    if (kind === 'held' && accept) return acceptHeld(locked, before);
    const decided =
      kind === 'void'
        ? ({ voidWish: 'decided', deleted: accept ? 1 : before.deleted } as const)
        : ({ status: 'dismissed' } as const);
    return writeBags(locked, [{ before, after: { ...before, ...decided } }]);
  });
}

function actionOf({ kind }: Waiting, accept: boolean): AuditEntry['action'] {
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
      if (
        chosen.length < wanted.size ||
        (body.accept && !chosen.every((each) => canAccept(each, people)))
      )
        throw new Problem('already_decided');
      for (const each of chosen) await decide(within, caller, each, body.accept);
      await auditDecisions(within, caller, chosen, body);
      return undefined;
    }),
  );
}
