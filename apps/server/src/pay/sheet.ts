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
import { mattersOfDate, mattersOfSheet } from './outstanding.ts';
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

/** Every instruction of each closed date, before this one, on which anything has changed since it was paid. */
async function readChanged(
  payroll: Payroll,
  closed: Period[],
  before: string,
): Promise<InstructionRow[]> {
  const { orgId } = payroll;
  const changed = await instructionsIn(payroll, {
    orgId,
    from: closed[0]?.from ?? before,
    to: before,
  })
    .where(sql<boolean>`coalesce("paidRevision", -1) <> revision`)
    .select('date')
    .distinct()
    .execute();
  const instructions: InstructionRow[] = [];
  for (const { date } of changed.filter((each) => isWithin(closed, each.date)))
    instructions.push(
      ...(await instructionsIn(payroll, { orgId, from: date, to: date }).selectAll().execute()),
    );
  return instructions;
}

function stateOf({ from, to }: Period, [firstOpen]: Period[]): PaySheet['state'] {
  if (firstOpen === undefined) return 'closed';
  return firstOpen.from === from && firstOpen.to === to ? 'open' : 'partly_closed';
}

/**
 * The pay sheet of any dates. Closed ones are as they were closed, and the others are worked out
 * afresh. What has changed on a closed date is an adjustment on each later sheet, until one is closed.
 */
export async function readSheet(payroll: Payroll, { from, to }: Period): Promise<PaySheet> {
  const { orgId } = payroll;
  const closed = await readClosed(payroll, orgId);
  const open = openPartsOf({ from, to }, closed);
  const lastOpen = open.at(-1)?.to;
  const instructions = lastOpen === undefined ? [] : await readChanged(payroll, closed, lastOpen);
  for (const part of open)
    instructions.push(
      ...(await instructionsIn(payroll, { orgId, ...part })
        .selectAll()
        .execute()),
    );
  const parts: Line[][] = [];
  for (const part of closedPartsOf({ from, to }, closed))
    parts.push(await readClosedLines(payroll, part));
  const matters: PayMatter[] = [];
  for await (const payDate of payDates(payroll, instructions)) {
    const isClosed = isWithin(closed, payDate.date);
    parts.push(isClosed ? await adjustmentsOf(payroll, payDate) : freshLines(payroll, payDate));
    matters.push(...(await mattersOfDate(payroll, payDate)));
  }
  const lines = parts.flat().sort((a, b) => Date.parse(a.date) - Date.parse(b.date));
  matters.push(...(await mattersOfSheet(payroll, { from, to }, lines)));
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
