import { officeRoutes } from '@harvest/domain/office';

import type { Caller } from '../accounts/sessions.ts';
import { writeBags, type BagWrite } from '../bags/bag-rows.ts';
import { readLineages } from '../bags/lineages.ts';
import { newId, type Context } from '../context.ts';
import type { BagRow } from '../database/tables.ts';
import { isAmong, transact } from '../database/writing.ts';
import type { OfficeApi } from '../http/office-api.ts';
import { lockInstruction, type Locked } from '../instructions/writing.ts';
import { orNotFound, Problem } from '../problem.ts';
import { readPeople } from '../workers/worker-rows.ts';
import { auditBags } from './audit.ts';
import { officeBag } from './corrections.ts';
import { canAccept, earlierBags, readWaiting, type Waiting } from './matters.ts';

const OUTCOMES = {
  accept: { status: 'counted', reason: null },
  dismiss: { status: 'dismissed' },
  void: { voidWish: 'decided', deleted: 1 },
  keep: { voidWish: 'decided' },
} as const;

type Action = keyof typeof OUTCOMES;

/** The matters of one request are decided here one after another, and then stored together. */
interface Desk {
  caller: Caller;
  people: ReadonlyMap<string, unknown>;
  locks: Map<string, Locked>;
  /** The chosen bags and all their other forms, as they were before any decision. */
  stored: ReadonlyMap<string, BagRow>;
  /** The same, as the decisions so far leave them. */
  bags: Map<string, BagRow>;
  writes: Map<string, BagWrite>;
  trail: { action: Action; bag: BagRow }[];
}

/** Runs work while it holds every instruction that the matters touch. An earlier form of a bag can be on another. */
async function lockMatters(
  within: Context,
  orgId: string,
  chosen: Waiting[],
  work: (held: Pick<Desk, 'locks' | 'stored'>) => Promise<void>,
): Promise<void> {
  const locks = new Map<string, Locked>();
  const ids = chosen.map(({ bag }) => bag.id);
  const firstUnlocked = (bags: BagRow[]): string | undefined =>
    bags.find(({ instructionId }) => !locks.has(instructionId))?.instructionId;
  async function lockRest(known: BagRow[]): Promise<void> {
    const id = firstUnlocked(known);
    if (id !== undefined) {
      return lockInstruction(within, { orgId, id }, (locked) => {
        locks.set(id, locked);
        return lockRest(known);
      });
    }
    const stored = await readLineages(within, orgId, ids);
    const all = [...stored.values()];
    return firstUnlocked(all) === undefined ? work({ locks, stored }) : lockRest(all);
  }
  return lockRest(chosen.map(({ bag }) => bag));
}

function change({ stored, bags, writes }: Desk, bag: BagRow, fields: Partial<BagRow>): void {
  const after = { ...bag, ...fields };
  bags.set(bag.id, after);
  writes.set(bag.id, { before: orNotFound(stored.get(bag.id)), after });
}

function voidEarlier(desk: Desk, waiting: Waiting): void {
  const earlier = earlierBags(desk.bags, waiting);
  if (!canAccept(waiting, earlier, desk.people)) {
    const isGoodAlone = canAccept(waiting, earlierBags(desk.stored, waiting), desk.people);
    throw new Problem(isGoodAlone ? 'decisions_clash' : 'already_decided');
  }
  for (const bag of earlier.filter(({ deleted }) => deleted === 0)) {
    change(desk, bag, { deleted: 1 });
    if (bag.status === 'counted') desk.trail.push({ action: 'void', bag });
  }
}

/** A bag never changes, so what was sent under a stored bag's id becomes a new one. */
function acceptConflict(desk: Desk, waiting: Waiting): void {
  const { bag: sent } = waiting;
  const locked = orNotFound(desk.locks.get(sent.instructionId));
  const id = newId(locked);
  voidEarlier(desk, waiting);
  desk.writes.set(id, officeBag(locked, desk.caller, { ...sent, id, replaces: sent.id }));
}

function decideBag(desk: Desk, waiting: Waiting, accept: boolean): void {
  const { bag: listed } = waiting;
  const bag = orNotFound(desk.bags.get(listed.id));
  if (bag.status !== listed.status || bag.voidWish !== listed.voidWish)
    throw new Problem('already_decided');
  // A later correction of it, accepted in the same go, has settled it.
  if (bag.deleted === 1) return;
  if (accept) voidEarlier(desk, waiting);
  change(desk, bag, OUTCOMES[actionOf(waiting, accept)]);
}

function actionOf({ kind }: Waiting, accept: boolean): Action {
  if (kind === 'void') return accept ? 'void' : 'keep';
  return accept ? 'accept' : 'dismiss';
}

function decide(desk: Desk, waiting: Waiting, accept: boolean): void {
  if (waiting.kind !== 'conflict') decideBag(desk, waiting, accept);
  else if (accept) acceptConflict(desk, waiting);
  desk.trail.push({ action: actionOf(waiting, accept), bag: waiting.bag });
}

async function closeConflicts(within: Context, orgId: string, chosen: Waiting[]): Promise<void> {
  const ids = chosen.flatMap(({ conflict }) => conflict?.id ?? []);
  const { numUpdatedRows } = await within.db
    .updateTable('conflicts')
    .set({ decided: 1 })
    .where(isAmong(within, orgId, 'id', ids))
    .where('decided', '=', 0)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows < ids.length) throw new Problem('already_decided');
}

async function store({ caller, locks, writes, trail }: Desk, reason: string): Promise<void> {
  for (const [id, locked] of locks) {
    await writeBags(
      locked,
      [...writes.values()].filter(({ after }) => after.instructionId === id),
    );
    const own = trail.filter(({ bag }) => bag.instructionId === id);
    for (const [action, entries] of Map.groupBy(own, (entry) => entry.action))
      await auditBags(locked, caller, { action, reason, bags: entries.map(({ bag }) => bag) });
  }
}

/** Accepting and dismissing, of all that was chosen or of none. */
export function serveDecisions(api: OfficeApi, context: Context): void {
  api.serve(officeRoutes.decideMatters, ({ body: { matterIds, accept, reason } }, caller) =>
    transact(context, async (within) => {
      const wanted = new Set(matterIds);
      const waiting = await readWaiting(within, caller.orgId);
      const chosen = waiting.filter(({ matterId }) => wanted.has(matterId));
      if (chosen.length < wanted.size) throw new Problem('already_decided');
      const people = await readPeople(within, caller.orgId);
      await lockMatters(within, caller.orgId, chosen, async (held) => {
        const bags = new Map(held.stored);
        const desk: Desk = { ...held, bags, caller, people, writes: new Map(), trail: [] };
        await closeConflicts(within, caller.orgId, chosen);
        for (const each of chosen) decide(desk, each, accept);
        await store(desk, reason);
      });
      return undefined;
    }),
  );
}
