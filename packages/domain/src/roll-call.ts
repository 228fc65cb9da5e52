import { may } from './permissions.ts';
import type { BagStatus, FeedMark, SentMark } from './wire/model.ts';

/** What somebody said of a worker's hours. It never changes: a later mark takes its place. */
export interface Mark {
  id: string;
  /** Null speaks for everybody, and then `endTime` is when rain stopped work. */
  workerId: string | null;
  present: boolean;
  /** Null stands for the instruction's own start, or end. */
  startTime: string | null;
  endTime: string | null;
  markedAtMs: number;
  /** Null for a correction by the office. */
  checkoutId: string | null;
}

/** A mark as the server keeps it. */
export interface KeptMark extends Mark {
  status: BagStatus;
}

/** The marks that stand on one instruction. */
export interface RollCall<Kept extends Mark = Mark> {
  byWorker: ReadonlyMap<string, Kept>;
  /** Its `endTime` is when rain stopped work, if it did. */
  rain: Kept | null;
  /** A supervisor has marked somebody. */
  isTaken: boolean;
}

/** When a worker was at work, as `hh:mm`. */
export interface Attendance {
  start: string;
  end: string;
  /** Somebody has said so, and it does not only follow from a bag. */
  isMarked: boolean;
  /** Somebody has said when this worker left, and so has seen them there until then. */
  isEndMarked: boolean;
}

export interface Workday {
  workdayStart: string;
  workdayEnd: string;
}

/** Leads from a merged spare tag's id to its worker's. */
export type WorkerIdOf = (id: string) => string;

/** Orders marks so that the last one stands: by time, and the office's after every supervisor's. */
export function byPrecedence(a: Mark, b: Mark): number {
  return (
    Number(a.checkoutId === null) - Number(b.checkoutId === null) ||
    a.markedAtMs - b.markedAtMs ||
    (a.id < b.id ? -1 : 1)
  );
}

function earlier(time: string, other: string | null): string {
  return other !== null && other < time ? other : time;
}

function later(time: string, other: string | null): string {
  return other !== null && other > time ? other : time;
}

/** A worker who was also marked under a spare tag was there for the hours of both. */
function joined<Kept extends Mark>(first: Kept, second: Kept): Kept {
  if (!first.present || !second.present) return first.present ? first : second;
  return {
    ...second,
    startTime: first.startTime && second.startTime && earlier(first.startTime, second.startTime),
    endTime: first.endTime && second.endTime && later(first.endTime, second.endTime),
  };
}

/** Settles counted marks, in whatever order they came. */
export function callRoll<Kept extends Mark>(marks: Kept[], workerIdOf: WorkerIdOf): RollCall<Kept> {
  const lasts = new Map([...marks].sort(byPrecedence).map((mark) => [mark.workerId, mark]));
  const byWorker = new Map<string, Kept>();
  for (const mark of [...lasts.values()].sort(byPrecedence)) {
    if (mark.workerId === null) continue;
    const workerId = workerIdOf(mark.workerId);
    const isCorrection = mark.checkoutId === null && mark.workerId === workerId;
    const other = isCorrection ? undefined : byWorker.get(workerId);
    byWorker.set(workerId, other === undefined ? mark : joined(other, mark));
  }
  const isTaken = marks.some((mark) => mark.workerId !== null && mark.checkoutId !== null);
  return { byWorker, rain: lasts.get(null) ?? null, isTaken };
}

/**
 * When a worker was there, or null for one who was absent or of whom nothing is known. Once the
 * roll has been called, a worker with a bag was present. The office's times stand as they are.
 */
export function attendanceOf(
  { workdayStart, workdayEnd }: Workday,
  roll: RollCall,
  workerId: string,
  hasBags: boolean,
): Attendance | null {
  const mark = roll.byWorker.get(workerId);
  const isMarked = mark?.present === true;
  if (!isMarked && !(hasBags && roll.isTaken)) return null;
  const [startTime, endTime] = isMarked ? [mark.startTime, mark.endTime] : [null, null];
  const [officeStart, officeEnd] = mark?.checkoutId === null ? [startTime, endTime] : [null, null];
  const start = officeStart ?? later(workdayStart, startTime);
  const end = later(
    start,
    officeEnd ?? earlier(earlier(workdayEnd, roll.rain?.endTime ?? null), endTime),
  );
  return { start, end, isMarked, isEndMarked: endTime !== null };
}

/** A new mark counts if a bag of its sender's would. If not, it is kept for the office to decide. */
export function markStatusOf(
  sender: { permissions: readonly string[] },
  checkoutOpen: boolean,
): BagStatus {
  return checkoutOpen && may(sender, 'harvest.record') ? 'counted' : 'held';
}

/** Whether two marks say the same of a worker's hours. */
export function saySame(a: Mark, b: Mark): boolean {
  return a.present === b.present && a.startTime === b.startTime && a.endTime === b.endTime;
}

/** Reads a mark off the wire. */
export function markFromWire(sent: SentMark, checkoutId: string | null): Mark {
  return {
    id: sent.id.toLowerCase(),
    workerId: sent.workerId,
    present: sent.present,
    startTime: sent.startTime ?? null,
    endTime: sent.endTime ?? null,
    markedAtMs: Date.parse(sent.markedAt),
    checkoutId,
  };
}

/** Writes a mark for the wire, leaving out the times that it does not have. */
export function markToWire({
  id,
  workerId,
  present,
  startTime,
  endTime,
  markedAtMs,
}: Mark): SentMark {
  return {
    id,
    workerId,
    present,
    markedAt: new Date(markedAtMs).toISOString(),
    ...(startTime !== null && { startTime }),
    ...(endTime !== null && { endTime }),
  };
}

/** Writes a kept mark for the feed. */
export function feedMarkToWire(mark: KeptMark): FeedMark {
  return { ...markToWire(mark), checkoutId: mark.checkoutId, status: mark.status };
}
