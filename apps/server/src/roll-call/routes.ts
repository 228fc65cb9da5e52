import { callRoll, namedOf, sortByWorkerNumber } from '@harvest/domain';
import type { Mark, RouteInput, RouteReply } from '@harvest/domain';
import {
  hasFittingBreak,
  officeRoutes,
  type Attendee,
  type OfficeRoutes,
} from '@harvest/domain/office';

import type { Caller } from '../accounts/sessions.ts';
import { newId, type Context } from '../context.ts';
import type { InstructionRow } from '../database/tables.ts';
import { chunks } from '../database/writing.ts';
import type { OfficeApi } from '../http/office-api.ts';
import { getInstruction, instructionsOn } from '../instructions/reading.ts';
import {
  changeDetails,
  lockInstruction,
  raiseRevision,
  ROWS_PER_REVISION,
  type Locked,
} from '../instructions/writing.ts';
import { orNotFound, Problem } from '../problem.ts';
import { audit, listNames } from '../review/audit.ts';
import { readPeople, readUserNames } from '../workers/worker-rows.ts';
import {
  minutesOfShift,
  readMuster,
  readUnmarked,
  shiftsByWorker,
  type Shift,
} from './attendance.ts';
import { readCountedMarks, writeMarks } from './marks.ts';

type Body<Name extends 'correctHours' | 'correctDay' | 'decideMarks'> = RouteInput<
  OfficeRoutes[Name]
>['body'];

async function listHours(
  context: Context,
  { orgId, id, date }: InstructionRow,
): Promise<RouteReply<OfficeRoutes['listHours']>> {
  const people = await readPeople(context, orgId);
  const userNames = await readUserNames(context, orgId);
  const instructions = await instructionsOn(context, orgId, date);
  const musters = await Promise.all(instructions.map((row) => readMuster(context, row, people)));
  const own = orNotFound(musters.find(({ instruction }) => instruction.id === id));
  const byWorker = shiftsByWorker(musters);
  const named = [...own.roll.byWorker.keys(), ...own.shifts.map(({ workerId }) => workerId)];
  const workers = new Set([
    ...named.flatMap((workerId) => people.get(workerId) ?? []),
    ...(await readUnmarked(context, own, people)),
  ]);
  const attendees = sortByWorkerNumber([...workers]).map((worker): Attendee => {
    const sameDay = byWorker.get(worker.id) ?? [];
    const shift = sameDay.find(({ instruction }) => instruction.id === id);
    const mark = own.roll.byWorker.get(worker.id);
    const isAway = mark === undefined ? 'unmarked' : 'absent';
    const isByBag = Boolean(shift?.attendance) && mark?.present !== true;
    return {
      ...namedOf(worker),
      state: shift?.attendance ? 'present' : isAway,
      start: shift?.attendance?.start ?? null,
      end: shift?.attendance?.end ?? null,
      minutes: shift ? minutesOfShift(shift, sameDay) : 0,
      markedBy: mark && !isByBag ? (userNames.get(mark.markedBy) ?? '?') : null,
    };
  });
  return { rainTime: own.roll.rain?.endTime ?? null, workers: attendees };
}

/** A mark of the office's, which stands over the one that it is given. */
function overrule(
  locked: Locked,
  standing: Mark | null | undefined,
  said: Pick<Mark, 'workerId' | 'present' | 'startTime' | 'endTime'>,
): Mark {
  const markedAtMs = Math.max(
    locked.nowMs(),
    standing?.checkoutId === null ? standing.markedAtMs + 1 : 0,
  );
  return { ...said, id: newId(locked), checkoutId: null, markedAtMs };
}

async function correctDay(
  locked: Locked,
  caller: Caller,
  { rainTime, reason, ...unpaid }: Body<'correctDay'>,
): Promise<undefined> {
  const { instruction } = locked;
  if (!hasFittingBreak({ ...instruction, ...unpaid }))
    throw new Problem('invalid_request', 'The break does not lie inside the workday.');
  const { rain } = callRoll(await readCountedMarks(locked, instruction), (id) => id);
  await changeDetails(locked, unpaid);
  // With no rain on either side, a supervisor can still mark it later in the day.
  const marks =
    rain === null && rainTime === null
      ? []
      : [
          overrule(locked, rain, {
            workerId: null,
            present: true,
            startTime: null,
            endTime: rainTime,
          }),
        ];
  await writeMarks(locked, { markedBy: caller.id, status: 'counted' }, marks);
  const subject = `${unpaid.breakStart ?? ''}–${unpaid.breakEnd ?? ''}; ${rainTime ?? '–'}`;
  return audit(locked, caller, {
    action: 'day',
    reason,
    instructionId: instruction.id,
    subject,
    bags: [],
  });
}

function hoursByWorker(shifts: Shift[]): Map<string, string | null> {
  return new Map(
    shifts.map(({ workerId, attendance }) => [
      workerId,
      attendance && `${attendance.start}–${attendance.end}`,
    ]),
  );
}

async function correctHours(
  locked: Locked,
  caller: Caller,
  { workerIds, reason, ...hours }: Body<'correctHours'>,
): Promise<undefined> {
  const people = await readPeople(locked, caller.orgId);
  const workers = new Set(workerIds.map((id) => orNotFound(people.get(id))));
  const { roll, shifts } = await readMuster(locked, locked.instruction, people);
  const pickers = new Set(shifts.filter(({ bags }) => bags > 0).map(({ workerId }) => workerId));
  if (!hours.present && [...workers].some(({ id }) => pickers.has(id)))
    throw new Problem('has_bags');
  const marks = Array.from(workers, ({ id: workerId }) => {
    const standing = roll.byWorker.get(workerId);
    const timeOf = (edge: 'startTime' | 'endTime'): string | null =>
      hours.present ? (hours[edge] ?? standing?.[edge] ?? null) : null;
    return overrule(locked, standing, {
      workerId,
      present: hours.present,
      startTime: timeOf('startTime'),
      endTime: timeOf('endTime'),
    });
  });
  await writeMarks(locked, { markedBy: caller.id, status: 'counted' }, marks);
  const corrected = await readMuster(locked, locked.instruction, people);
  const [before, after] = [hoursByWorker(shifts), hoursByWorker(corrected.shifts)];
  const subject = listNames(
    Array.from(
      workers,
      ({ id, name }) => `${name} ${before.get(id) ?? '–'} → ${after.get(id) ?? '–'}`,
    ),
  );
  const instructionId = locked.instruction.id;
  return audit(locked, caller, { action: 'hours', reason, instructionId, subject, bags: [] });
}

async function decideMarks(
  locked: Locked,
  caller: Caller,
  { markIds, accept, reason }: Body<'decideMarks'>,
): Promise<undefined> {
  const { orgId, id: instructionId } = locked.instruction;
  const people = await readPeople(locked, orgId);
  const names = new Set<string>();
  for (const ids of chunks([...new Set(markIds)], ROWS_PER_REVISION)) {
    await raiseRevision(locked, {});
    const decided = await locked.db
      .updateTable('marks')
      .set({
        status: accept ? 'counted' : 'dismissed',
        revision: locked.instruction.revision,
      })
      .where((where) => where.and({ orgId, instructionId, status: 'held' as const }))
      .where('id', 'in', ids)
      .returning('workerId')
      .execute();
    if (decided.length < ids.length) throw new Problem('already_decided');
    for (const { workerId } of decided) if (workerId) names.add(people.get(workerId)?.name ?? '?');
  }
  const action = accept ? 'accept_marks' : 'dismiss_marks';
  return audit(locked, caller, {
    action,
    reason,
    instructionId,
    subject: listNames([...names]),
    bags: [],
  });
}

/** Hours in the office: seeing them, and putting them right. */
export function serveHours(api: OfficeApi, context: Context): void {
  api.serve(officeRoutes.listHours, async ({ params }, caller) =>
    listHours(context, await getInstruction(context, caller, params.id)),
  );

  api.serve(officeRoutes.correctHours, ({ params: { id }, body }, caller) =>
    lockInstruction(context, { orgId: caller.orgId, id }, (locked) =>
      correctHours(locked, caller, body),
    ),
  );

  api.serve(officeRoutes.correctDay, ({ params: { id }, body }, caller) =>
    lockInstruction(context, { orgId: caller.orgId, id }, (locked) =>
      correctDay(locked, caller, body),
    ),
  );

  api.serve(officeRoutes.decideMarks, ({ params: { id }, body }, caller) =>
    lockInstruction(context, { orgId: caller.orgId, id }, (locked) =>
      decideMarks(locked, caller, body),
    ),
  );
}
