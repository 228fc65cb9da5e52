import type { Named } from '@harvest/domain';
import {
  addWage,
  NO_WAGE,
  sumWages,
  type Period,
  type Wage,
  type Working,
} from '@harvest/domain/office';
import { sql, type SelectQueryBuilder } from 'kysely';

import type { PayLineRow, Tables } from '../database/tables.ts';
import { insertRows } from '../database/writing.ts';
import type { People } from '../roll-call/attendance.ts';
import type { PayDate, Payroll } from './days.ts';

/** A line of a pay sheet: a worker's day, or the difference that has come to it since it was closed. */
export interface Line extends Named {
  date: string;
  isAdjustment: boolean;
  wage: Wage;
  working: Working;
}

function lineOf(people: People, row: PayLineRow): Line {
  const { workerId, date } = row;
  const now = people.get(workerId);
  // A spare tag has its number for a name, and payroll has to know whom it has turned out to be.
  const { workerNumber, name } = row.name === row.workerNumber && now?.id === workerId ? now : row;
  const working = JSON.parse(row.working) as Working;
  return {
    workerId,
    workerNumber,
    name,
    date,
    isAdjustment: row.sheetDate !== date,
    wage: sumWages([row]),
    working,
  };
}

/** A date's lines as they are now. */
export function freshLines({ people }: Payroll, { date, minimumWage, workers }: PayDate): Line[] {
  return workers.map(({ workerId, works, wage }) => {
    const { workerNumber = '', name = '?' } = people.get(workerId) ?? {};
    const parts = works.map(
      ({ shift: { instruction }, minutes, grams, rate, targetGrams, workdayMinutes }) => ({
        targetGrams: Math.round((targetGrams * minutes) / workdayMinutes),
        instructionId: instruction.id,
        blockName: instruction.blockName,
        minutes,
        grams,
        rate,
      }),
    );
    const working = { minimumHourlyCents: minimumWage?.hourlyCents ?? 0, parts };
    return { workerId, workerNumber, name, date, isAdjustment: false, wage, working };
  });
}

function paidLines({
  db,
  orgId,
  workerIds,
}: Payroll): SelectQueryBuilder<Tables, 'payLines', PayLineRow> {
  const all = db.selectFrom('payLines').where('orgId', '=', orgId).selectAll();
  return workerIds ? all.where('workerId', 'in', workerIds) : all;
}

/** What closed sheets show under those dates. */
export async function readClosedLines(payroll: Payroll, { from, to }: Period): Promise<Line[]> {
  const rows = paidLines(payroll).where('sheetDate', '>=', from).where('sheetDate', '<=', to);
  return (await rows.execute()).map((row) => lineOf(payroll.people, row));
}

/** All that has been paid for one date, by worker. The second condition is written as its index has it. */
async function readPaid(payroll: Payroll, date: string): Promise<Map<string, Line[]>> {
  const lines = paidLines(payroll).where('date', '=', date);
  const adjustments = lines.where(sql<boolean>`"sheetDate" <> date`);
  const rows = await lines.where('sheetDate', '=', date).unionAll(adjustments).execute();
  return Map.groupBy(
    rows.map((row) => lineOf(payroll.people, row)),
    ({ workerId }) => workerId,
  );
}

/** How a closed date, worked out again, differs from all that has been paid for it. */
export async function adjustmentsOf(payroll: Payroll, payDate: PayDate): Promise<Line[]> {
  const paid = await readPaid(payroll, payDate.date);
  const lines = new Map(freshLines(payroll, payDate).map((line) => [line.workerId, line]));
  for (const line of [...paid.values()].flat()) {
    const working = { ...line.working, parts: [] };
    if (!lines.has(line.workerId)) lines.set(line.workerId, { ...line, wage: NO_WAGE, working });
  }
  return Array.from(lines.values(), (line) => {
    const before = sumWages((paid.get(line.workerId) ?? []).map(({ wage }) => wage));
    return { ...line, isAdjustment: true, wage: addWage(line.wage, before, -1) };
  }).filter(({ wage }) => Object.values(wage).some((figure) => figure !== 0));
}

/** Keeps the lines of a period that is being closed. */
export async function freezeLines(payroll: Payroll, { to }: Period, lines: Line[]): Promise<void> {
  const rows = lines.map(({ wage, working, isAdjustment, ...line }) => ({
    ...line,
    ...wage,
    orgId: payroll.orgId,
    sheetDate: isAdjustment ? to : line.date,
    working: JSON.stringify(working),
  }));
  await insertRows(payroll, 'payLines', rows);
}
