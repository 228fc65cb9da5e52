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
import { payDates, type Payroll } from './days.ts';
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

/**
 * The pay sheet of any dates. Closed ones are as they were closed, and the others are worked out
 * afresh. What has changed on a closed date is an adjustment on the sheet of the next open workday.
 */
export async function readSheet(payroll: Payroll, { from, to }: Period): Promise<PaySheet> {
  const closed = await readClosed(payroll, payroll.orgId);
  const open = openPartsOf({ from, to }, closed);
  const lastOpen = open.at(-1)?.to;
  const unpaid = lastOpen === undefined ? [] : await readUnpaidDates(payroll, closed, lastOpen);
  const gaps = unpaid.filter((date) => date < from && !isWithin(closed, date));
  const changed = unpaid.filter((date) => isWithin(closed, date) && date > (gaps.at(-1) ?? ''));
  const read = await readInstructions(payroll, { from, to });
  for (const date of changed.filter((each) => each < from))
    read.push(...(await readInstructions(payroll, { from: date, to: date })));
  const isDue = (date: string): boolean => changed.includes(date) || !isWithin(closed, date);

  const parts: Line[][] = [];
  for (const part of closedPartsOf({ from, to }, closed))
    parts.push(await readClosedLines(payroll, part));
  const matters: PayMatter[] = [];
  for await (const payDate of payDates(payroll, read)) {
    const { date } = payDate;
    if (changed.includes(date)) parts.push(await adjustmentsOf(payroll, payDate));
    else if (isDue(date)) parts.push(freshLines(payroll, payDate));
    for (const matter of await mattersOfDate(payroll, payDate))
      matters.push({ ...matter, blocksClosing: matter.blocksClosing && isDue(date) });
  }
  const instructions = read.filter(({ date }) => isDue(date));
  const first = closed[0]?.from ?? from;
  const since = lastOpen !== undefined && first < from ? first : from;
  const lines = parts.flat().sort((a, b) => Date.parse(a.date) - Date.parse(b.date));
  matters.push(
    ...mattersOfGaps(gaps),
    ...(await mattersOfSheet(payroll, { from, to }, since, lines)),
  );
  const outstanding = matters.sort((a, b) => Number(b.blocksClosing) - Number(a.blocksClosing));
  return { from, to, state: stateOf({ from, to }, open), lines, outstanding, instructions };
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
