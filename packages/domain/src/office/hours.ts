import { minutesOf } from '../farm-time.ts';
import type { Attendance, Workday } from '../roll-call.ts';

/** An instruction's hours, with its unpaid break. */
export interface Timetable extends Workday {
  id: string;
  breakStart: string | null;
  breakEnd: string | null;
}

/** One worker's time on one instruction. */
export interface Stint {
  timetable: Timetable;
  attendance: Attendance;
}

/** Minutes from midnight. */
type Span = [start: number, end: number];

function spanOf({ start, end }: Attendance): Span {
  return [minutesOf(start), minutesOf(end)];
}

function breaksOf({ breakStart: start, breakEnd: end }: Timetable): Span[] {
  return start === null || end === null ? [] : [spanOf({ start, end })];
}

function minutesOutside([start, end]: Span, cuts: Span[]): number {
  let [minutes, from] = [0, start];
  for (const [cutStart, cutEnd] of [...cuts].sort((a, b) => a[0] - b[0])) {
    minutes += Math.max(0, Math.min(cutStart, end) - from);
    from = Math.max(from, cutEnd);
  }
  return minutes + Math.max(0, end - from);
}

/** The paid minutes of an instruction's whole day. */
export function workdayMinutes(timetable: Timetable): number {
  const { workdayStart: start, workdayEnd: end } = timetable;
  return minutesOutside(spanOf({ start, end }), breaksOf(timetable));
}

/** Of two instructions that start together, the one that the worker came to later counts as later. */
function orderOf({ timetable, attendance }: Stint): string {
  return timetable.workdayStart + attendance.start + timetable.id;
}

/**
 * The paid minutes of one of a worker's stints of a day, up to a time if one is given. Hours that
 * overlap belong to the instruction that starts later.
 */
export function paidMinutes(stint: Stint, sameDay: Stint[], until = '24:00'): number {
  const taken = sameDay
    .filter((other) => orderOf(other) > orderOf(stint))
    .map(({ attendance }) => spanOf(attendance));
  const [start, end] = spanOf(stint.attendance);
  const span: Span = [start, Math.min(end, minutesOf(until))];
  return minutesOutside(span, [...taken, ...breaksOf(stint.timetable)]);
}
