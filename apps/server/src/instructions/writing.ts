import { newToken, type Context } from '../context.ts';
import { rowFinder } from '../database/row-finder.ts';
import type { InstructionRow } from '../database/tables.ts';
import { chunks, insertRows, transact } from '../database/writing.ts';
import { orNotFound, Problem } from '../problem.ts';

export type InstructionKey = Pick<InstructionRow, 'orgId' | 'id'>;
export type NewInstruction = Omit<
  InstructionRow,
  'status' | 'revision' | 'paidRevision' | 'detailsVersion'
>;

export const NO_RATE = { hourlyCents: null, perKgCents: null };

/** A transaction that has one instruction to itself. */
export interface Locked extends Context {
  instruction: InstructionRow;
  /** The revisions after this one are stored when the work ends, all at once. */
  storedRevision: number;
  /** How many more rows the revision that this transaction has started can take. */
  roomInRevision: number;
}

/** Two batches with their bins. A page of the feed ends with a revision, so a phone must be able to fetch one. */
export const ROWS_PER_REVISION = 110;

const findAndLock = rowFinder(({ db, dialect }, orgId, id) => {
  const row = db
    .selectFrom('instructions')
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .selectAll();
  // SQLite has one writer at a time as it is.
  return dialect === 'postgres' ? row.forUpdate() : row;
});

/**
 * Runs work that writes to an instruction, or to anything of it, under the lock of its row. So its
 * revisions commit in order, and the feed can page by them without skipping a row.
 */
export function lockInstruction<Value>(
  context: Context,
  { orgId, id }: InstructionKey,
  work: (locked: Locked) => Promise<Value>,
): Promise<Value> {
  return transact(context, async (within) => {
    const instruction = orNotFound(await findAndLock(within, orgId, id));
    const locked = {
      ...within,
      instruction,
      storedRevision: instruction.revision,
      roomInRevision: 0,
    };
    const value = await work(locked);
    if (locked.instruction.revision > locked.storedRevision) await storeRevisions(locked, {});
    return value;
  });
}

/** Notes the instruction's latest revisions, each with a token by which a cursor tells it from a restored one. */
async function markRevisions(
  context: Context,
  { orgId, id, revision }: InstructionRow,
  count = 1,
): Promise<void> {
  const rows = Array.from({ length: count }, (_, back) => ({
    orgId,
    instructionId: id,
    revision: revision - back,
    token: newToken(context),
  }));
  await insertRows(context, 'revisions', rows);
}

async function storeRevisions(locked: Locked, fields: Partial<InstructionRow>): Promise<void> {
  const { orgId, id, revision } = locked.instruction;
  await locked.db
    .updateTable('instructions')
    .set({ ...fields, revision })
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .execute();
  await markRevisions(locked, locked.instruction, revision - locked.storedRevision);
  locked.storedRevision = revision;
}

/** Starts the next revision, with any change to the instruction's own fields. */
export async function raiseRevision(
  locked: Locked,
  fields: Partial<InstructionRow>,
): Promise<void> {
  locked.instruction = {
    ...locked.instruction,
    ...fields,
    revision: locked.instruction.revision + 1,
  };
  await storeRevisions(locked, fields);
}

/**
 * Gives rows that are about to be written their revisions: this transaction's own, and more as it fills.
 * Those with one key share a revision, and so a page of the feed.
 */
export function withRevisions<Row>(
  locked: Locked,
  rows: Row[],
  keyOf: (row: Row) => unknown = (row) => row,
): (Row & { revision: number })[] {
  let { revision } = locked.instruction;
  const placed = [...Map.groupBy(rows, keyOf).values()].flatMap((together) => {
    if (together.length > locked.roomInRevision) {
      revision += 1;
      locked.roomInRevision = ROWS_PER_REVISION;
    }
    locked.roomInRevision -= together.length;
    return together.map((row) => ({ ...row, revision }));
  });
  locked.instruction = { ...locked.instruction, revision };
  return placed;
}

/** Starts the next revision for a change that phones must fetch the instruction's details to see. */
export async function changeDetails(
  locked: Locked,
  fields: Partial<InstructionRow>,
): Promise<void> {
  await raiseRevision(locked, { ...fields, detailsVersion: newToken(locked) });
}

/** Gives an instruction these standing teams, with their members as they are now. */
export async function addTeams(
  context: Context,
  { orgId, id: instructionId }: InstructionKey,
  teamIds: string[],
): Promise<void> {
  const { db } = context;
  for (const ids of chunks([...new Set(teamIds)])) {
    const teams = await db
      .selectFrom('teams')
      .where('orgId', '=', orgId)
      .where('id', 'in', ids)
      .select(['id', 'name'])
      .execute();
    if (teams.length < ids.length) throw new Problem('not_found');
    await insertRows(
      context,
      'instructionTeams',
      teams.map((team) => ({ orgId, instructionId, ...team })),
    );
    await db
      .insertInto('members')
      .columns(['orgId', 'instructionId', 'workerId', 'teamId'])
      .expression((eb) =>
        eb
          .selectFrom('workers')
          .where('orgId', '=', orgId)
          .where('teamId', 'in', ids)
          .select([
            'orgId',
            eb.cast(eb.val(instructionId), 'text').as('instructionId'),
            'id',
            'teamId',
          ]),
      )
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

/** Creates an open instruction. */
export function createInstruction(
  context: Context,
  fields: NewInstruction,
  teamIds: string[],
): Promise<void> {
  return transact(context, async (within) => {
    const row: InstructionRow = {
      ...fields,
      status: 'open',
      revision: 0,
      paidRevision: null,
      detailsVersion: newToken(within),
    };
    await insertRows(within, 'instructions', [row]);
    await markRevisions(within, row);
    await addTeams(within, row, teamIds);
  });
}
