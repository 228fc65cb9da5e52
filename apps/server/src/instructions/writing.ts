import { newToken, type Context } from '../context.ts';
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
  /** How many more rows the revision that this transaction has started can take. */
  roomInRevision: number;
}

/** Two batches with their bins. A page of the feed ends with a revision, so a phone must be able to fetch one. */
export const ROWS_PER_REVISION = 110;

/**
 * Holds an instruction's row until the transaction ends, as every write to it or to anything of it must.
 * So its revisions commit in order, and the feed can page by them without skipping a row.
 */
export async function takeLock(within: Context, { orgId, id }: InstructionKey): Promise<Locked> {
  const row = within.db
    .selectFrom('instructions')
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .selectAll();
  // SQLite has one writer at a time as it is.
  const locking = within.dialect === 'postgres' ? row.forUpdate() : row;
  return {
    ...within,
    instruction: orNotFound(await locking.executeTakeFirst()),
    roomInRevision: 0,
  };
}

/** Runs work in a transaction that holds one instruction. */
export function lockInstruction<Value>(
  context: Context,
  key: InstructionKey,
  work: (locked: Locked) => Promise<Value>,
): Promise<Value> {
  return transact(context, async (within) => work(await takeLock(within, key)));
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

/** Starts the next revision, or several, with any change to the instruction's own fields. */
export async function raiseRevision(
  locked: Locked,
  fields: Partial<InstructionRow>,
  steps = 1,
): Promise<void> {
  const { orgId, id } = locked.instruction;
  const changes = { ...fields, revision: locked.instruction.revision + steps };
  locked.instruction = { ...locked.instruction, ...changes };
  await locked.db
    .updateTable('instructions')
    .set(changes)
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .execute();
  await markRevisions(locked, locked.instruction, steps);
}

/**
 * Gives rows that are about to be written their revisions: this transaction's own, and more as it fills.
 * Those with one key share a revision, and so a page of the feed.
 */
export async function withRevisions<Row>(
  locked: Locked,
  rows: Row[],
  keyOf: (row: Row) => unknown = (row) => row,
): Promise<(Row & { revision: number })[]> {
  let { revision } = locked.instruction;
  const placed = [...Map.groupBy(rows, keyOf).values()].flatMap((together) => {
    if (together.length > locked.roomInRevision) {
      revision += 1;
      locked.roomInRevision = ROWS_PER_REVISION;
    }
    locked.roomInRevision -= together.length;
    return together.map((row) => ({ ...row, revision }));
  });
  const steps = revision - locked.instruction.revision;
  if (steps > 0) await raiseRevision(locked, {}, steps);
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
