import { hash } from 'node:crypto';

import { sortByWorkerNumber, type Named, type PayMatter } from '@harvest/domain';
import {
  figuresOf,
  sumWages,
  totalCentsOf,
  type PaySum,
  type Period,
} from '@harvest/domain/office';
import { sql } from 'kysely';

import type { InstructionRow } from '../database/tables.ts';
import { instructionsIn } from '../instructions/scope.ts';
import { idsOfWorker } from '../workers/worker-rows.ts';
import { payDates, type PayDate, type Payroll } from './days.ts';
import { adjustmentsOf, freshLines, readClosedLines, type Line } from './lines.ts';
import { mattersOfDate, mattersOfGaps, mattersOfSheet } from './outstanding.ts';
import { closedPartsOf, isWithin, openPartsOf, readClosed } from './periods.ts';

export interface PaySheet extends Period {
  state: 'open' | 'partly_closed' | 'closed';
  /** By date. */
  lines: Line[];
  /** What blocks closing comes first. */
  outstanding: PayMatter[];
  /** Those that were worked out afresh, as they were read before their bags and marks. */
  instructions: InstructionRow[];
}

export interface WorkerSheet extends Named {
  lines: Line[];
}

/** Where each date of a sheet gets its lines from. */
interface Plan extends Period {
  state: PaySheet['state'];
  closed: Period[];
  /** Earlier dates with work, which were passed over and never closed. */
  gaps: string[];
  /** Closed dates that have changed since. */
  changed: string[];
  instructions: InstructionRow[];
}

/** An instruction that nobody worked on owes nothing, and so needs no sheet. */
const WAS_WORKED = sql<boolean>`(${sql.join(
  [sql`totals where bags > 0`, sql`marks where status = 'counted' and present = 1`].map(
    (rows) => sql`exists (select 1 from ${rows}
      and "orgId" = instructions."orgId" and "instructionId" = instructions.id)`,
  ),
  sql` or `,
)})`;

/** The dates, from the first closed one on, with work that no closed sheet has as it is now. */
async function readUnpaidDates(payroll: Payroll, closed: Period[], to: string): Promise<string[]> {
  const rows = await instructionsIn(payroll, {
    orgId: payroll.orgId,
    from: closed[0]?.from ?? to,
    to,
  })
    .where(sql<boolean>`coalesce("paidRevision" <> revision, ${WAS_WORKED})`)
    .select('date')
    .distinct()
    .orderBy('date')
    .execute();
  return rows.map(({ date }) => date);
}

function readInstructions(payroll: Payroll, period: Period): Promise<InstructionRow[]> {
  return instructionsIn(payroll, { ...period, orgId: payroll.orgId })
    .selectAll()
    .execute();
}

function stateOf({ from, to }: Period, [firstOpen]: Period[]): PaySheet['state'] {
  if (firstOpen === undefined) return 'closed';
  return firstOpen.from === from && firstOpen.to === to ? 'open' : 'partly_closed';
}

async function planSheet(payroll: Payroll, { from, to }: Period): Promise<Plan> {
  const closed = await readClosed(payroll, payroll.orgId);
  const open = openPartsOf({ from, to }, closed);
  const lastOpen = open.at(-1)?.to;
  const unpaid = lastOpen === undefined ? [] : await readUnpaidDates(payroll, closed, lastOpen);
  const gaps = unpaid.filter((date) => date < from && !isWithin(closed, date));
  const changed = unpaid.filter((date) => isWithin(closed, date) && date > (gaps.at(-1) ?? ''));
  const instructions = await readInstructions(payroll, { from, to });
  for (const date of changed.filter((each) => each < from))
    instructions.push(...(await readInstructions(payroll, { from: date, to: date })));
  return { from, to, state: stateOf({ from, to }, open), closed, gaps, changed, instructions };
}

function isDue({ changed, closed }: Plan, date: string): boolean {
  return changed.includes(date) || !isWithin(closed, date);
}

async function readLines(
  payroll: Payroll,
  plan: Plan,
  onDate?: (payDate: PayDate) => Promise<void>,
): Promise<Line[]> {
  const parts: Line[][] = [];
  for (const part of closedPartsOf(plan, plan.closed))
    parts.push(await readClosedLines(payroll, part));
  for await (const payDate of payDates(payroll, plan.instructions)) {
    if (plan.changed.includes(payDate.date)) parts.push(await adjustmentsOf(payroll, payDate));
    else if (isDue(plan, payDate.date)) parts.push(freshLines(payroll, payDate));
    await onDate?.(payDate);
  }
  return parts.flat().sort((a, b) => Date.parse(a.date) - Date.parse(b.date));
}

/**
 * The pay sheet of any dates. Closed ones are as they were closed, and the others are worked out
 * afresh. What has changed on a closed date is an adjustment on the sheet of the next open workday.
 */
export async function readSheet(payroll: Payroll, { from, to }: Period): Promise<PaySheet> {
  const plan = await planSheet(payroll, { from, to });
  const { state, closed, gaps } = plan;
  const matters: PayMatter[] = [];
  const lines = await readLines(payroll, plan, async (payDate) => {
    for (const matter of await mattersOfDate(payroll, payDate))
      matters.push({ ...matter, blocksClosing: matter.blocksClosing && isDue(plan, payDate.date) });
  });
  const first = closed[0]?.from ?? from;
  const since = state !== 'closed' && first < from ? first : from;
  matters.push(
    ...mattersOfGaps(gaps),
    ...(await mattersOfSheet(payroll, { from, to }, since, lines)),
  );
  const outstanding = matters.sort((a, b) => Number(b.blocksClosing) - Number(a.blocksClosing));
  const instructions = plan.instructions.filter(({ date }) => isDue(plan, date));
  return { from, to, state, lines, outstanding, instructions };
}

/** One worker's part of `readSheet`, without working out anybody else's. */
export async function readWorkerLines(
  payroll: Payroll,
  period: Period,
  workerId: string,
): Promise<Line[]> {
  const plan = await planSheet(payroll, period);
  const workerIds = await idsOfWorker(payroll, payroll.orgId, workerId);
  const lines = await readLines({ ...payroll, workerIds }, plan);
  return lines.filter((line) => line.workerId === workerId);
}

/** Each worker's lines, by worker number. */
export function workersOf({ lines }: PaySheet): WorkerSheet[] {
  const workers = Array.from(
    Map.groupBy(lines, ({ workerId }) => workerId),
    ([workerId, own]) => {
      const { workerNumber = '', name = '' } = own.at(-1) ?? {};
      return { workerId, workerNumber, name, lines: own };
    },
  );
  return sortByWorkerNumber(workers);
}

/** Some lines together, adjustments included. */
export function sumOf(lines: Line[]): PaySum {
  const adjustments = lines.filter(({ isAdjustment }) => isAdjustment);
  return {
    ...figuresOf(sumWages(lines.map(({ wage }) => wage))),
    days: lines.length - adjustments.length,
    adjustmentCents: totalCentsOf(sumWages(adjustments.map(({ wage }) => wage))),
  };
}

/** A text that changes with any figure, by which closing knows that it freezes what was shown. */
export function versionOf({ lines }: PaySheet): string {
  const figures = lines.map(({ workerId, date, wage }) =>
    [workerId, date, ...Object.values(wage)].join(),
  );
  return hash('sha256', figures.sort().join(' '), 'base64url');
}
