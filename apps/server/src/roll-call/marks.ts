import type { KeptMark, Mark, MarkResult } from '@harvest/domain';
import { sql, type SelectQueryBuilder } from 'kysely';

import type { Context } from '../context.ts';
import type { MarkRow, Tables } from '../database/tables.ts';
import { chunks, insertRows } from '../database/writing.ts';
import { withRevisions, type InstructionKey, type Locked } from '../instructions/writing.ts';

export type Marks = SelectQueryBuilder<Tables, 'marks', object>;
export type SignedMark = KeptMark & Pick<MarkRow, 'markedBy'>;

/** A query of one instruction's marks. */
export function marksOf({ db }: Context, { orgId, id }: InstructionKey): Marks {
  return db.selectFrom('marks').where('orgId', '=', orgId).where('instructionId', '=', id);
}

/** A query of the marks that wait for the office. The condition is written as its index has it. */
export function heldMarks({ db }: Context, orgId: string): Marks {
  return db
    .selectFrom('marks')
    .where('orgId', '=', orgId)
    .where(sql<boolean>`status = 'held'`);
}

/** Runs a query of marks. */
export async function readMarks(marks: Marks): Promise<SignedMark[]> {
  const rows = await marks
    .select(['id', 'workerId', 'present', 'startTime', 'endTime', 'markedAtMs'])
    .select(['checkoutId', 'status', 'markedBy'])
    .execute();
  return rows.map((row) => ({ ...row, present: row.present === 1 }));
}

/** The marks that the roll call is settled from: all of it, or enough for these workers' hours. */
export function readCountedMarks(
  context: Context,
  key: InstructionKey,
  workerIds?: string[],
): Promise<SignedMark[]> {
  const counted = marksOf(context, key).where('status', '=', 'counted');
  if (workerIds === undefined) return readMarks(counted);
  // One of a supervisor's marks, of anybody, shows that the roll was called.
  const called = counted.where('workerId', 'is not', null).where('checkoutId', 'is not', null);
  return readMarks(
    counted.where((mark) =>
      mark('workerId', 'in', workerIds)
        .or('workerId', 'is', null)
        .or('id', '=', called.select('id').limit(1)),
    ),
  );
}

/** Stores the marks that are new, and gives what stands stored of each. A mark never changes. */
export async function writeMarks(
  locked: Locked,
  signature: Pick<MarkRow, 'markedBy' | 'status'>,
  marks: Mark[],
): Promise<MarkResult[]> {
  const { orgId, id: instructionId } = locked.instruction;
  const results: MarkResult[] = [];
  for (const some of chunks(marks)) {
    const ids = some.map(({ id }) => id);
    const stored = await marksOf(locked, locked.instruction)
      .where('id', 'in', ids)
      .select(['id', 'status'])
      .execute();
    const statuses = new Map(stored.map(({ id, status }) => [id, status]));
    results.push(...ids.map((id) => ({ id, status: statuses.get(id) ?? signature.status })));
    const fresh = some.filter(({ id }) => !statuses.has(id));
    const rows = fresh.map((mark) => ({
      ...mark,
      orgId,
      instructionId,
      ...signature,
      present: Number(mark.present),
    }));
    await insertRows(locked, 'marks', withRevisions(locked, rows), 'on conflict do nothing');
  }
  return results;
}
