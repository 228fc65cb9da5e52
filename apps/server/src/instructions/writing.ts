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

/** A page of the feed ends with a revision, so none may hold more than a phone can fetch. */
export const ROWS_PER_REVISION = 100;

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
    const row = within.db
      .selectFrom('instructions')
      .where('orgId', '=', orgId)
      .where('id', '=', id)
      .selectAll();
    // SQLite has one writer at a time as it is.
    const locking = within.dialect === 'postgres' ? row.forUpdate() : row;
    return work({
      ...within,
      instruction: orNotFound(await locking.executeTakeFirst()),
      roomInRevision: 0,
    });
  });
}

async function markRevision(
  context: Context,
  { orgId, id, revision }: InstructionRow,
): Promise<void> {
  await insertRows(context, 'revisions', [
    { orgId, instructionId: id, revision, token: newToken(context) },
  ]);
}

/** Starts the next revision, with any change to the instruction's own fields, and gives its number. */
export async function raiseRevision(
  locked: Locked,
  fields: Partial<InstructionRow> = {},
): Promise<number> {
  const { orgId, id } = locked.instruction;
  const changes = { ...fields, revision: locked.instruction.revision + 1 };
  locked.instruction = { ...locked.instruction, ...changes };
  await locked.db
    .updateTable('instructions')
    .set(changes)
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .execute();
  await markRevision(locked, locked.instruction);
  return changes.revision;
}

/** The revision for so many rows that are about to be written: this transaction's own, while it has room. */
export async function revisionFor(locked: Locked, rows: number): Promise<number> {
  if (locked.roomInRevision < rows) {
    await raiseRevision(locked);
    locked.roomInRevision = ROWS_PER_REVISION;
  }
  locked.roomInRevision -= rows;
  return locked.instruction.revision;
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
    await markRevision(within, row);
    await addTeams(within, row, teamIds);
  });
}
