import { kgFromGrams, sortByWorkerNumber } from '@harvest/domain';
import type { Outstanding, ReportGroup, ReportRow } from '@harvest/domain/office';

import type { Context } from '../context.ts';
import { byName } from '../database/owned.ts';
import { instructionsIn, type Scope } from '../instructions/scope.ts';
import { openConflicts, waitingBags } from '../review/matters.ts';
import { readMonthSums } from './month-sums.ts';
import type { Sum } from './sums.ts';

/** Gives a report's rows their names, and their order. */
type Describe = (context: Context, scope: Scope, rows: ReportRow[]) => Promise<ReportRow[]>;

function rowOf([id, sums]: [string, Sum[]]): ReportRow {
  const total = (field: 'days' | 'bags' | 'grams'): number =>
    sums.reduce((all, sum) => all + sum[field], 0);
  return {
    id,
    label: id,
    days: total('days'),
    bags: total('bags'),
    kg: kgFromGrams(total('grams')),
    workerNumber: null,
    hectares: null,
    tonsPerHectare: null,
  };
}

/** Of several names for one id, the last stands. */
function named(rows: ReportRow[], names: { id: string; name: string }[]): ReportRow[] {
  const labels = new Map(names.map(({ id, name }) => [id, name]));
  return rows
    .map((row) => ({ ...row, label: labels.get(row.id) ?? '' }))
    .sort((a, b) => byName(a.label, b.label));
}

const describeWorkers: Describe = async ({ db }, { orgId }, rows) => {
  const workers = db
    .selectFrom('workers')
    .where('orgId', '=', orgId)
    .select(['id', 'name', 'workerNumber']);
  const byId = new Map((await workers.execute()).map((worker) => [worker.id, worker]));
  return sortByWorkerNumber(
    rows.map((row) => {
      const { name = '?', workerNumber = '' } = byId.get(row.id) ?? {};
      return { ...row, label: name, workerNumber };
    }),
  );
};

const describeTeams: Describe = async (context, scope, rows) => {
  const names = instructionsIn(context, scope)
    .innerJoin('instructionTeams as teams', (join) =>
      join
        .onRef('teams.orgId', '=', 'instructions.orgId')
        .onRef('instructionId', '=', 'instructions.id'),
    )
    .select(['teams.id', 'name'])
    .orderBy('date');
  return named(rows, await names.execute());
};

const describeBlocks: Describe = async (context, scope, rows) => {
  const blocks = await context.db
    .selectFrom('blocks')
    .where('orgId', '=', scope.orgId)
    .select(['id', 'hectares'])
    .execute();
  const names = instructionsIn(context, scope)
    .select(['blockId as id', 'blockName as name'])
    .orderBy('date');
  return named(rows, await names.execute()).map((row) => {
    const hectares = blocks.find(({ id }) => id === row.id)?.hectares ?? null;
    return {
      ...row,
      hectares,
      tonsPerHectare: hectares && Math.round(row.kg / hectares / 10) / 100,
    };
  });
};

const DESCRIBERS = { worker: describeWorkers, team: describeTeams, block: describeBlocks };

/** What was picked on those dates, for each worker, team, block or day that has a counted bag. */
export async function readReport(
  context: Context,
  scope: Scope,
  by: ReportGroup,
): Promise<ReportRow[]> {
  const sums = await readMonthSums(context, scope, by);
  const rows = Array.from(
    Map.groupBy(sums, ({ id }) => id),
    rowOf,
  );
  return by === 'day'
    ? rows.sort((a, b) => byName(a.id, b.id))
    : DESCRIBERS[by](context, scope, rows);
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
