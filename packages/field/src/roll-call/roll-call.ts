import { attendanceOf, farmTime, isInTeam, loadOf, may, refuse } from '@harvest/domain';
import type { Mark, Result, Team, User, Worker } from '@harvest/domain';
import { computed, type ReadonlySignal } from '@preact/signals-core';

import type { Day } from '../day/day.ts';
import { unsentMark } from '../day/mark-state.ts';
import { createIdMaker } from '../ids.ts';
import type { Ports } from '../ports.ts';
import { tryChange } from '../writing.ts';

/** What a supervisor says of one worker. */
export type Marking = Pick<Mark, 'present' | 'startTime' | 'endTime'>;

export interface Attendee extends Pick<Mark, 'startTime' | 'endTime'> {
  worker: Worker;
  state: 'present' | 'absent' | 'unmarked';
  hasBags: boolean;
  /** The office has set these hours, and no mark from a phone can change them. */
  isCorrected: boolean;
}

export interface RollCallView {
  /** Null gathers those who are here without being in one of the instruction's teams. */
  teams: { team: Team | null; attendees: Attendee[] }[];
  present: number;
  unmarked: number;
  absent: number;
  rainTime: string | null;
  isRainCorrected: boolean;
}

export type MarkRefusal = 'not_recording' | 'storage_failed';
type Marked = Promise<Result<void, MarkRefusal>>;

/** Who is at work on the active day. Marks are stored and sent as bags are. */
export interface RollCall {
  /** Null on a farm that works out no pay. */
  view: ReadonlySignal<RollCallView | null>;
  /** Marks everybody, or one team's workers, present for the whole day, unless they have a mark. */
  markRestPresent: (teamId?: string) => Marked;
  mark: (workerId: string, marking: Marking) => Marked;
  /** Says when rain stopped work, or with null that it did not. */
  markRain: (time: string | null) => Marked;
  /** When a worker's first and last bags were weighed, or with null anybody's. */
  bagTimesOf: (workerId: string | null) => { first: string; last: string } | null;
}

interface RollCallOptions {
  ports: Ports;
  user: ReadonlySignal<User>;
  activeDay: ReadonlySignal<Day | null>;
  isHandingIn: ReadonlySignal<boolean>;
  wakeSync: () => void;
}

const ALL_DAY: Marking = { present: true, startTime: null, endTime: null };

function attendeesOf(day: Day): Attendee[] {
  const plan = day.plan.value;
  return plan.roster.flatMap((worker) => {
    const mark = plan.roll.byWorker.get(worker.id);
    const hasBags = loadOf(plan, day.ledger.value.tally.byWorker, worker.id).bags > 0;
    if (!isInTeam(worker) && !hasBags && mark === undefined) return [];
    const isThere =
      attendanceOf(day.details.value.instruction, plan.roll, worker.id, hasBags) !== null;
    const away = mark === undefined ? 'unmarked' : 'absent';
    const { startTime, endTime } = mark ?? ALL_DAY;
    const isCorrected = mark?.checkoutId === null;
    return { worker, state: isThere ? 'present' : away, startTime, endTime, hasBags, isCorrected };
  });
}

function viewOf(day: Day): RollCallView {
  const attendees = attendeesOf(day);
  const { rain } = day.plan.value.roll;
  const count = (wanted: Attendee['state']): number =>
    attendees.filter(({ state }) => state === wanted).length;
  const teams = [...day.plan.value.teams, null].map((team) => ({
    team,
    attendees: attendees.filter(({ worker }) => worker.teamId === (team?.id ?? null)),
  }));
  return {
    teams: teams.filter((team) => team.attendees.length > 0),
    present: count('present'),
    unmarked: count('unmarked'),
    absent: count('absent'),
    rainTime: rain?.endTime ?? null,
    isRainCorrected: rain?.checkoutId === null,
  };
}

/** An outsider is present by her bag alone, so that a mistyped number costs no wage once the bag is moved. */
function restOf(day: Day): Worker[] {
  const { byWorker, isTaken } = day.plan.value.roll;
  const rest = attendeesOf(day)
    .map(({ worker }) => worker)
    .filter(({ id }) => !byWorker.has(id));
  return isTaken || rest.some(isInTeam) ? rest.filter(isInTeam) : rest;
}

function bagTimesOf(day: Day, workerId: string | null): ReturnType<RollCall['bagTimesOf']> {
  const moments = [...day.ledger.value.counted.values()]
    .filter((bag) => bag.checkoutId !== null && bag.workerId === (workerId ?? bag.workerId))
    .map((bag) => bag.recordedAtMs)
    .sort((a, b) => a - b);
  const [firstMs, lastMs] = [moments[0], moments.at(-1)];
  if (firstMs === undefined || lastMs === undefined) return null;
  const { timeZone } = day.details.value.instruction;
  return { first: farmTime(firstMs, timeZone), last: farmTime(lastMs, timeZone) };
}

/** The roll call of one workspace. */
export function createRollCall(options: RollCallOptions): RollCall {
  const { ports, activeDay, user } = options;
  const newMarkId = createIdMaker(ports);

  async function write(decide: (day: Day) => (Marking & Pick<Mark, 'workerId'>)[]): Marked {
    const day = activeDay.value;
    if (day === null) return refuse('not_recording');
    const written = await tryChange<'not_recording'>(ports, day, () => {
      const checkoutId = day.openCheckout.value?.id;
      if (
        checkoutId === undefined ||
        options.isHandingIn.value ||
        !may(user.value, 'harvest.record')
      )
        return 'not_recording';
      // Whatever this phone's clock says, its mark comes after every one that it has seen.
      const markedAtMs = [...day.marks.value.values()].reduce(
        (latest, mark) => Math.max(latest, mark.markedAtMs + 1),
        ports.clock.nowMs(),
      );
      const made = decide(day).map((said) => ({
        ...said,
        id: newMarkId(),
        checkoutId,
        markedAtMs,
      }));
      return { marks: made.map((mark) => unsentMark(mark, day.id)) };
    });
    options.wakeSync();
    return written;
  }

  return {
    view: computed(() => {
      const day = activeDay.value;
      return day?.details.value.instruction.takesRollCall ? viewOf(day) : null;
    }),
    markRestPresent: (teamId) =>
      write((day) =>
        restOf(day)
          .filter((worker) => worker.teamId === (teamId ?? worker.teamId))
          .map(({ id }) => ({ ...ALL_DAY, workerId: id })),
      ),
    mark: (workerId, { present, startTime, endTime }) =>
      write(() => [{ workerId, present, startTime, endTime }]),
    markRain: (endTime) => write(() => [{ ...ALL_DAY, workerId: null, endTime }]),
    bagTimesOf: (workerId) => activeDay.value && bagTimesOf(activeDay.value, workerId),
  };
}
