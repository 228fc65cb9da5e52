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
  grams: number;
}

/** Minutes from midnight. */
type Span = [start: number, end: number];

function spanOf({ start, end }: Pick<Attendance, 'start' | 'end'>): Span {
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

/** Whether there is no break, or one that lies inside the workday. */
export function hasFittingBreak(
  times: Workday & Partial<Pick<Timetable, 'breakStart' | 'breakEnd'>>,
): boolean {
  const { workdayStart, workdayEnd, breakStart, breakEnd } = times;
  if (!breakStart || !breakEnd) return !breakStart && !breakEnd;
  return workdayStart < breakStart && breakStart < breakEnd && breakEnd < workdayEnd;
}

/** The paid minutes of an instruction's whole day. */
export function workdayMinutes(timetable: Timetable): number {
  const { workdayStart: start, workdayEnd: end } = timetable;
  return minutesOutside(spanOf({ start, end }), breaksOf(timetable));
}

/**
 * Whether overlapping hours are the first stint's. Of two instructions that start together, it is
 * the one where the worker is marked, or came later, or picked more.
 */
function outranks(a: Stint, b: Stint): boolean {
  const ranksOf = ({ timetable, attendance, grams }: Stint): number[] => [
    minutesOf(timetable.workdayStart),
    Number(attendance.isMarked),
    minutesOf(attendance.start),
    grams,
  ];
  const [ours, theirs] = [ranksOf(a), ranksOf(b)];
  const lead = ours
    .map((rank, place) => rank - (theirs[place] ?? 0))
    .find((difference) => difference !== 0);
  return lead === undefined ? a.timetable.id > b.timetable.id : lead > 0;
}

/** A worker who left the later instruction early went home, unless somebody saw them back on this one. */
function takenFrom(stint: Stint, { attendance, timetable }: Stint): Span {
  const [start, end] = spanOf(attendance);
  const isBack = stint.attendance.isEndMarked;
  return [start, isBack ? end : Math.max(end, minutesOf(timetable.workdayEnd))];
}

/**
 * The paid minutes of one of a worker's stints of a day, up to a time if one is given. Hours that
 * overlap belong to the instruction that starts later.
 */
export function paidMinutes(stint: Stint, sameDay: Stint[], until = '24:00'): number {
  const taken = sameDay
    .filter((other) => other.timetable !== stint.timetable && outranks(other, stint))
    .map((other) => takenFrom(stint, other));
  const [start, end] = spanOf(stint.attendance);
  const span: Span = [start, Math.min(end, minutesOf(until))];
  return minutesOutside(span, [...taken, ...breaksOf(stint.timetable)]);
}
