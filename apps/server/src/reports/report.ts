import { kgFromGrams, sortByWorkerNumber, type Load } from '@harvest/domain';
import type { Outstanding, ReportGroup, ReportRow } from '@harvest/domain/office';
import { sql, type SelectQueryBuilder } from 'kysely';

import type { Context } from '../context.ts';
import { byName } from '../database/owned.ts';
import type { Tables } from '../database/tables.ts';
import { instructionsIn, type Scope } from '../instructions/scope.ts';
import { openConflicts, waitingBags } from '../review/matters.ts';
import { readPeople } from '../workers/worker-rows.ts';

/** What one group picked on one instruction. */
interface Part extends Load {
  id: string;
  label: string;
  date: string;
}

/** The kept totals of the scope's workers. Reports read nothing else, and so never scan the bags. */
function workerTotals(
  context: Context,
  scope: Scope,
): SelectQueryBuilder<Tables, 'instructions' | 'totals', object> {
  return (
    instructionsIn(context, scope)
      // A cross join makes SQLite start from the dates, and not from every total that there is.
      .crossJoin('totals')
      .where('totals.orgId', '=', scope.orgId)
      .whereRef('totals.instructionId', '=', 'instructions.id')
      .where('kind', '=', 'worker')
      .where('bags', '>', 0)
  );
}

const SUMS = [sql<number>`sum(bags)`.as('bags'), sql<number>`sum(grams)`.as('grams')] as const;

function rowOf(id: string, label: string, days: number, { bags, grams }: Load): ReportRow {
  return {
    id,
    label,
    days,
    bags,
    kg: kgFromGrams(grams),
    workerNumber: null,
    hectares: null,
    tonsPerHectare: null,
  };
}

function gather(parts: Part[]): ReportRow[] {
  const rows = Array.from(
    Map.groupBy(parts, ({ id }) => id),
    ([id, own]) => {
      const sum = (field: keyof Load): number => own.reduce((all, part) => all + part[field], 0);
      return rowOf(id, own.at(-1)?.label ?? '', new Set(own.map(({ date }) => date)).size, {
        bags: sum('bags'),
        grams: sum('grams'),
      });
    },
  );
  return rows.sort((a, b) => byName(a.label, b.label));
}

/** A merged spare tag's totals are its worker's. Few farms have any, and the others pay nothing for it. */
async function workerIdOf(
  context: Context,
  orgId: string,
): Promise<ReturnType<typeof sql<string>>> {
  const merged = context.db
    .selectFrom('workers')
    .where('orgId', '=', orgId)
    .where('mergedInto', 'is not', null);
  if (!(await merged.select('id').limit(1).executeTakeFirst())) return sql`"subjectId"`;
  return sql`coalesce((select "mergedInto" from workers where workers."orgId" = totals."orgId" and workers.id = "subjectId"), "subjectId")`;
}

async function byWorker(context: Context, scope: Scope): Promise<ReportRow[]> {
  const people = await readPeople(context, scope.orgId);
  const workerId = await workerIdOf(context, scope.orgId);
  const sums = await workerTotals(context, scope)
    .select([workerId.as('workerId'), sql<number>`count(distinct date)`.as('days'), ...SUMS])
    .groupBy('workerId')
    .execute();
  return sortByWorkerNumber(
    sums.map((sum) => {
      const { name = '?', workerNumber = '' } = people.get(sum.workerId) ?? {};
      return { ...rowOf(sum.workerId, name, sum.days, sum), workerNumber };
    }),
  );
}

async function byTeam(context: Context, scope: Scope): Promise<ReportRow[]> {
  const sums = await workerTotals(context, scope)
    .select(['teamId', 'date', ...SUMS])
    .groupBy(['date', 'teamId'])
    .orderBy('date')
    .execute();
  const names = await instructionsIn(context, scope)
    .innerJoin('instructionTeams as teams', (join) =>
      join
        .onRef('teams.orgId', '=', 'instructions.orgId')
        .onRef('instructionId', '=', 'instructions.id'),
    )

    .select(['teams.id', 'name'])
    .orderBy('date')
    .execute();
  const latestNames = new Map(names.map(({ id, name }) => [id, name]));
  return gather(
    sums.map(({ teamId, ...sum }) => ({
      ...sum,
      id: teamId ?? '',
      label: latestNames.get(teamId ?? '') ?? '',
    })),
  );
}

function byInstruction(
  context: Context,
  scope: Scope,
): Promise<
  (Record<'date' | 'blockId' | 'blockName', string> & Record<'bags' | 'grams', number>)[]
> {
  const columns = ['date', 'blockId', 'blockName'] as const;
  return workerTotals(context, scope)
    .select([...columns, ...SUMS])
    .groupBy(columns)
    .orderBy('date')
    .execute();
}

async function byBlock(context: Context, scope: Scope): Promise<ReportRow[]> {
  const blocks = await context.db
    .selectFrom('blocks')
    .where('orgId', '=', scope.orgId)
    .select(['id', 'hectares'])
    .execute();
  const parts = (await byInstruction(context, scope)).map((sum) => ({
    ...sum,
    id: sum.blockId,
    label: sum.blockName,
  }));
  return gather(parts).map((row) => {
    const hectares = blocks.find(({ id }) => id === row.id)?.hectares ?? null;
    return {
      ...row,
      hectares,
      tonsPerHectare: hectares && Math.round(row.kg / hectares / 10) / 100,
    };
  });
}

async function byDay(context: Context, scope: Scope): Promise<ReportRow[]> {
  return gather(
    (await byInstruction(context, scope)).map((sum) => ({ ...sum, id: sum.date, label: sum.date })),
  );
}

const REPORTS = { worker: byWorker, team: byTeam, block: byBlock, day: byDay };

/** What was picked on those dates, for each worker, team, block or day that has a counted bag. */
export function readReport(context: Context, scope: Scope, by: ReportGroup): Promise<ReportRow[]> {
  return REPORTS[by](context, scope);
}

/** Whatever could still change a report of those dates. With nothing, it is complete. */
export async function readOutstanding(context: Context, scope: Scope): Promise<Outstanding> {
  const { orgId } = scope;
  const instructions = instructionsIn(context, scope);
  const phones = await instructions
    .innerJoin('checkouts', (join) =>
      join
        .onRef('checkouts.orgId', '=', 'instructions.orgId')
        .onRef('instructionId', '=', 'instructions.id'),
    )
    .leftJoin('users', (join) =>
      join.onRef('users.orgId', '=', 'checkouts.orgId').onRef('users.id', '=', 'supervisorId'),
    )
    .where('proof', 'is', null)
    .select(['instructionId', 'date', 'blockName', 'name', 'unverified'])
    .orderBy('date')
    .execute();
  const ids = new Set((await instructions.select('id').execute()).map(({ id }) => id));
  const waiting = await waitingBags(context, orgId)
    .select('instructionId')
    .unionAll(openConflicts(context, orgId).select('instructionId'))
    .execute();
  return {
    phones: phones.map(({ name, unverified, ...phone }) => ({
      ...phone,
      supervisorName: name ?? '?',
      unverified: unverified === 1,
    })),
    heldBags: waiting.filter(({ instructionId }) => ids.has(instructionId)).length,
  };
}
