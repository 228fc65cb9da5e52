import type { PayMatter } from '@harvest/domain';
import { dueDateOf, isBelowNational, type Period } from '@harvest/domain/office';

import { unseenRestoreMs } from '../database/restore-notice.ts';
import { instructionsIn } from '../instructions/scope.ts';
import { readOutstanding } from '../reports/report.ts';
import { readAfterPaper } from '../review/paper.ts';
import { readUnmarked, type Muster, type Shift } from '../roll-call/attendance.ts';
import { isMovedByBag, readOutsideHours } from '../roll-call/doubts.ts';
import { heldMarks } from '../roll-call/marks.ts';
import { disputesAmong } from '../roll-call/review.ts';
import { lacksHours, type PayDate, type Payroll, type WorkerDay } from './days.ts';
import type { Line } from './lines.ts';
import { rateOf } from './rates.ts';

function matter(kind: PayMatter['kind'], facts: Partial<PayMatter> = {}): PayMatter {
  const nothing = { date: null, instructionId: null, blockName: null, name: null, count: null };
  return { kind, blocksClosing: false, ...nothing, ...facts };
}

async function mattersOfMuster(
  payroll: Payroll,
  days: ReadonlyMap<string, WorkerDay>,
  muster: Muster,
): Promise<PayMatter[]> {
  const { instruction, shifts, marks, roll } = muster;
  if (instruction.date > payroll.today && shifts.length === 0) return [];
  const place = {
    instructionId: instruction.id,
    date: instruction.date,
    blockName: instruction.blockName,
  };
  const counted = (kind: PayMatter['kind'], { length: count }: unknown[]): PayMatter[] =>
    count === 0 ? [] : [matter(kind, { ...place, count, blocksClosing: kind === 'no_hours' })];
  const sameDayOf = ({ workerId }: Shift): Shift[] =>
    days.get(workerId)?.works.map(({ shift }) => shift) ?? [];
  const hourless = shifts.filter((shift) => {
    const day = days.get(shift.workerId);
    return day?.works.some((work) => work.shift === shift && lacksHours(work, day));
  });
  const isUnrated = rateOf(instruction) === null && shifts.length > 0;
  const hasBags = shifts.some(({ bags }) => bags > 0);
  const unknown = shifts.filter(({ attendance }) => attendance === null);
  return [
    ...(isUnrated ? [matter('no_rate', { ...place, blocksClosing: hasBags })] : []),
    ...counted('no_hours', hourless),
    ...counted('no_roll_call', [
      ...unknown,
      ...(await readUnmarked(payroll, muster, payroll.people)),
    ]),
    ...counted(
      'no_time',
      shifts.filter(({ workerId }) => !days.has(workerId)),
    ),
    ...counted(
      'absent_with_bags',
      shifts.filter(({ workerId }) => roll.byWorker.get(workerId)?.present === false),
    ),
    ...counted(
      'moved_by_bag',
      shifts.filter((shift) => isMovedByBag(shift, sameDayOf(shift))),
    ),
    ...counted('bags_outside_hours', await readOutsideHours(payroll, muster, payroll)),
    ...counted('after_paper', await readAfterPaper(payroll, payroll.orgId, [instruction.id])),
    ...counted('disputed_marks', disputesAmong(marks, payroll.people)),
  ];
}

function wageFaultOf({ date, minimumWage, workers }: PayDate): PayMatter['kind'] | null {
  if (workers.length === 0) return null;
  if (minimumWage === undefined || date >= dueDateOf(minimumWage)) return 'no_minimum_wage';
  return isBelowNational(date, minimumWage.hourlyCents) ? 'low_minimum_wage' : null;
}

/** What one date lacks. */
export async function mattersOfDate(payroll: Payroll, payDate: PayDate): Promise<PayMatter[]> {
  const { date, workers, musters } = payDate;
  const fault = wageFaultOf(payDate);
  const matters = fault === null ? [] : [matter(fault, { date, blocksClosing: true })];
  const days = new Map(workers.map((day) => [day.workerId, day]));
  for (const muster of musters) matters.push(...(await mattersOfMuster(payroll, days, muster)));
  return matters;
}

/** The dates before a sheet that no closed sheet has paid, although an earlier one has been closed. */
export function mattersOfGaps(dates: string[]): PayMatter[] {
  return dates.map((date) => matter('not_closed', { date }));
}

/** What could still change a sheet, apart from what its dates lack. From `since` on, it would come as an adjustment. */
export async function mattersOfSheet(
  payroll: Payroll,
  { from, to }: Period,
  since: string,
  lines: Line[],
): Promise<PayMatter[]> {
  const scope = { from: since, to, orgId: payroll.orgId };
  const { phones, heldBags } = await readOutstanding(payroll, scope);
  const withHeldMarks = await instructionsIn(payroll, scope)
    .where('id', 'in', heldMarks(payroll, payroll.orgId).select('instructionId'))
    .select(['id as instructionId', 'date', 'blockName'])
    .execute();
  const spares = new Set(
    lines
      .flatMap(({ workerId }) => payroll.people.get(workerId) ?? [])
      .filter(({ spare }) => spare === 1),
  );
  const isRestored = (await unseenRestoreMs(payroll, payroll.orgId)) !== null;
  return [
    ...(isRestored ? [matter('restore')] : []),
    ...phones
      .filter(({ date, unverified }) => date >= from || !unverified)
      .map(({ supervisorName: name, unverified, ...place }) =>
        matter(unverified ? 'unverified' : 'not_handed_in', { ...place, name }),
      ),
    ...(heldBags > 0 ? [matter('held_bags', { count: heldBags })] : []),
    ...withHeldMarks.map((place) => matter('held_marks', place)),
    ...Array.from(spares, ({ workerNumber }) => matter('spare_tag', { name: workerNumber })),
  ];
}
