import { attendanceOf, callRoll, NO_LOAD } from '@harvest/domain';
import type { Attendance, Load, RollCall, WorkerIdOf } from '@harvest/domain';
import { paidMinutes, type Stint } from '@harvest/domain/office';

import type { Context } from '../context.ts';
import type { InstructionRow, WorkerRow } from '../database/tables.ts';
import { readCountedMarks, type SignedMark } from './marks.ts';

export type People = ReadonlyMap<string, WorkerRow>;

/** What is known of one worker on one instruction. */
export interface Shift extends Load {
  instruction: InstructionRow;
  workerId: string;
  attendance: Attendance | null;
}

/** One instruction's roll call, beside its bags. */
export interface Muster {
  instruction: InstructionRow;
  marks: SignedMark[];
  roll: RollCall<SignedMark>;
  /** Of everybody who has a bag or was present. */
  shifts: Shift[];
}

/** Leads from a merged spare tag to its worker. */
export function workerIdIn(people: People): WorkerIdOf {
  return (id) => people.get(id)?.id ?? id;
}

async function readLoads(
  { db }: Context,
  { orgId, id }: InstructionRow,
  workerIdOf: WorkerIdOf,
  workerIds?: string[],
): Promise<Map<string, Load>> {
  const all = db
    .selectFrom('totals')
    .where('orgId', '=', orgId)
    .where('instructionId', '=', id)
    .where('kind', '=', 'worker')
    .where('bags', '>', 0)
    .select(['subjectId', 'bags', 'grams']);
  const totals = await (workerIds ? all.where('subjectId', 'in', workerIds) : all).execute();
  const loads = new Map<string, Load>();
  for (const { subjectId, bags, grams } of totals) {
    const before = loads.get(workerIdOf(subjectId)) ?? NO_LOAD;
    loads.set(workerIdOf(subjectId), { bags: before.bags + bags, grams: before.grams + grams });
  }
  return loads;
}

/** Reads who worked on an instruction, from its marks and its kept totals. With `workerIds`, it is true of those alone. */
export async function readMuster(
  context: Context,
  instruction: InstructionRow,
  people: People,
  workerIds?: string[],
): Promise<Muster> {
  const workerIdOf = workerIdIn(people);
  const loads = await readLoads(context, instruction, workerIdOf, workerIds);
  const marks = await readCountedMarks(context, instruction, workerIds);
  const roll = callRoll(marks, workerIdOf);
  const shifts = Array.from(new Set([...loads.keys(), ...roll.byWorker.keys()]), (workerId) => {
    const { bags, grams } = loads.get(workerId) ?? NO_LOAD;
    const attendance = attendanceOf(instruction, roll, workerId, bags > 0);
    return { instruction, workerId, bags, grams, attendance };
  });
  // A phone can mark a worker whom a restore has lost. Bags of such a one are held.
  const isWork = ({ workerId, bags, attendance }: Shift): boolean =>
    bags > 0 || (attendance !== null && people.has(workerId));
  return { instruction, marks, roll, shifts: shifts.filter(isWork) };
}

/** The active members of an instruction's teams who have neither a mark nor a bag. */
export async function readUnmarked(
  { db }: Context,
  { instruction, roll, shifts }: Muster,
  people: People,
): Promise<WorkerRow[]> {
  const members = await db
    .selectFrom('members')
    .where('orgId', '=', instruction.orgId)
    .where('instructionId', '=', instruction.id)
    .select('workerId')
    .execute();
  const known = new Set([...roll.byWorker.keys(), ...shifts.map(({ workerId }) => workerId)]);
  return [...new Set(members.flatMap(({ workerId }) => people.get(workerId) ?? []))].filter(
    ({ id, active }) => active === 1 && !known.has(id),
  );
}

function stintsOf(shifts: Shift[]): Stint[] {
  return shifts.flatMap(({ instruction: timetable, attendance, grams }) =>
    attendance === null ? [] : [{ timetable, attendance, grams }],
  );
}

/** The paid minutes of one of a worker's shifts of a day, up to a time if one is given. */
export function minutesOfShift(shift: Shift, sameDay: Shift[], until?: string): number {
  const [stint] = stintsOf([shift]);
  return stint === undefined ? 0 : paidMinutes(stint, stintsOf(sameDay), until);
}

/** One date's shifts, by worker. */
export function shiftsByWorker(musters: Muster[]): Map<string, Shift[]> {
  return Map.groupBy(
    musters.flatMap(({ shifts }) => shifts),
    ({ workerId }) => workerId,
  );
}
