import { hash } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { REPORT_GROUPS, type ReportGroup } from '@harvest/domain/office';

import type { Context } from '../context.ts';
import { insertRows } from '../database/writing.ts';
import { instructionsIn, type Scope } from '../instructions/scope.ts';
import { countMerges, sumTotals, type Sum } from './sums.ts';

const ALL_DATES = { from: '0000-01-01', to: '9999-12-31' };
const REPLACE = `on conflict ("orgId", month, kind) do update set stamp = excluded.stamp, json = excluded.json`;

/** A scope's dates in one month. The stamp differs whenever what they add up to may. */
interface Month extends Scope {
  month: string;
  stamp: string;
}

async function monthsOf(context: Context, scope: Scope): Promise<Month[]> {
  const merges = await countMerges(context, scope.orgId);
  const instructions = await instructionsIn(context, scope)
    .select(['date', 'id', 'revision'])
    .orderBy('date')
    .orderBy('id')
    .execute();
  const byMonth = Map.groupBy(instructions, ({ date }) => date.slice(0, 'YYYY-MM'.length));
  return Array.from(byMonth, ([month, own]) => ({
    month,
    orgId: scope.orgId,
    from: own[0]?.date ?? scope.from,
    to: own.at(-1)?.date ?? scope.to,
    stamp: hash('sha256', JSON.stringify([merges, own])),
  }));
}

async function findKept(
  { db }: Context,
  { orgId, month, stamp }: Month,
  kind: ReportGroup,
): Promise<Sum[] | undefined> {
  const row = await db
    .selectFrom('monthSums')
    .where((where) => where.and({ orgId, month, kind, stamp }))
    .select('json')
    .executeTakeFirst();
  return row && (JSON.parse(row.json) as Sum[]);
}

/** The sums of those dates, month by month. A month is added up afresh if it is partial or has changed. */
export async function readMonthSums(
  context: Context,
  scope: Scope,
  by: ReportGroup,
): Promise<Sum[]> {
  const sums: Sum[][] = [];
  for (const month of await monthsOf(context, scope))
    sums.push((await findKept(context, month, by)) ?? (await sumTotals(context, month, by)));
  return sums.flat();
}

async function keepMonth(context: Context, whole: Month): Promise<void> {
  const { orgId, month, stamp } = whole;
  for (const kind of REPORT_GROUPS) {
    if ((await findKept(context, whole, kind)) !== undefined) continue;
    // What changes meanwhile outdates the stamp, so these sums are then never read.
    const json = JSON.stringify(await sumTotals(context, whole, kind));
    await insertRows(context, 'monthSums', [{ orgId, month, kind, stamp, json }], REPLACE);
    await setImmediate();
  }
}

/** Stores the sums of every month that has changed. Reports are right without it, and long ones quicker with it. */
export async function keepMonthSums(context: Context): Promise<void> {
  for (const { id } of await context.db.selectFrom('organisations').select('id').execute()) {
    for (const month of await monthsOf(context, { orgId: id, ...ALL_DATES }))
      await keepMonth(context, month);
  }
}
