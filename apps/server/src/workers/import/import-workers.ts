import { normaliseCode } from '@harvest/domain';
import { officeRoutes, type RosterFault, type WorkerImport } from '@harvest/domain/office';

import { changeFarm } from '../../accounts/organisations.ts';
import { newId, type Context } from '../../context.ts';
import { nameKeyOf } from '../../database/owned.ts';
import type { Tables, WorkerRow } from '../../database/tables.ts';
import { chunks, insertRows } from '../../database/writing.ts';
import type { OfficeApi } from '../../http/office-api.ts';
import { readWorkers, tagFields, workerMaker } from '../worker-rows.ts';
import type { Roster, RosterRow } from './read-roster.ts';

type TeamRow = Tables['teams'];

interface Change {
  row: RosterRow;
  before: WorkerRow | undefined;
  after: WorkerRow;
}

interface Plan {
  changes: Change[];
  teams: TeamRow[];
  newTeams: TeamRow[];
  faults: RosterFault[];
}

const COMPARED = ['name', 'teamId', 'tagKey', 'active'] as const;

function withRow(worker: WorkerRow, row: RosterRow, teamIdOf: (name: string) => string): WorkerRow {
  return {
    ...worker,
    ...(row.name !== undefined && row.name !== worker.name && { name: row.name, spare: 0 }),
    ...(row.team !== undefined && { teamId: row.team && teamIdOf(row.team) }),
    ...(row.tagCode !== undefined &&
      normaliseCode(row.tagCode) !== worker.tagKey &&
      tagFields(row.tagCode)),
    ...(row.active !== undefined && { active: Number(row.active) }),
  };
}

/** What is wrong only beside the workers that the farm already has. */
function clashes(all: Change[], workers: WorkerRow[]): RosterFault[] {
  const listed = new Set(all.map(({ after }) => after.id));
  const kept = [
    ...workers.filter(({ id }) => !listed.has(id)),
    ...all.filter(({ row }) => row.tagCode === undefined).map(({ after }) => after),
  ];
  const owners = new Map(kept.map((worker) => [worker.tagKey, worker]));
  return all.flatMap(({ row, before, after }): RosterFault[] => {
    const owner = row.tagCode === undefined ? undefined : owners.get(after.tagKey);
    if (owner !== undefined) return [{ code: 'tag_taken', rows: [row.row], value: owner.name }];
    if (before?.mergedInto)
      return [{ code: 'number_merged', rows: [row.row], value: row.workerNumber }];
    return before === undefined && row.name === undefined
      ? [{ code: 'no_name', rows: [row.row], value: row.workerNumber }]
      : [];
  });
}

async function planImport(context: Context, orgId: string, rows: RosterRow[]): Promise<Plan> {
  const workers = await readWorkers(context, orgId);
  const byNumber = new Map(workers.map((worker) => [worker.numberKey, worker]));
  const tagKeys = new Set([
    ...workers.map(({ tagKey }) => tagKey),
    ...rows.map(({ tagCode }) => normaliseCode(tagCode ?? '')),
  ]);
  const stored = await context.db
    .selectFrom('teams')
    .where('orgId', '=', orgId)
    .selectAll()
    .execute();
  const teams = new Map(stored.map((team) => [team.nameKey, team]));

  const newWorker = await workerMaker(context, orgId);

  function teamIdOf(name: string): string {
    const nameKey = nameKeyOf(name);
    const team = teams.get(nameKey) ?? { orgId, id: newId(context), name, nameKey };
    teams.set(nameKey, team);
    return team.id;
  }

  /** Tags that a farm already has mostly carry the worker's number, and then work at once. */
  function newcomer({ workerNumber }: RosterRow): WorkerRow {
    const worker = newWorker(workerNumber);
    return tagKeys.has(worker.numberKey) ? worker : { ...worker, ...tagFields(workerNumber) };
  }

  const all = rows.map((row): Change => {
    const before = byNumber.get(normaliseCode(row.workerNumber));
    return { row, before, after: withRow(before ?? newcomer(row), row, teamIdOf) };
  });
  return {
    changes: all.filter(({ before, after }) =>
      COMPARED.some((field) => before?.[field] !== after[field]),
    ),
    teams: [...teams.values()],
    newTeams: [...teams.values()].slice(stored.length),
    faults: clashes(all, workers),
  };
}

function present({ mapping, top, rows, faults }: Roster, plan: Plan): WorkerImport {
  const teamNames = new Map(plan.teams.map(({ id, name }) => [id, name]));
  const fieldsOf = ({
    name,
    teamId,
    tagCode,
    active,
  }: WorkerRow): WorkerImport['changes'][number]['after'] => ({
    name,
    team: teamNames.get(teamId ?? '') ?? null,
    tagCode,
    active: active === 1,
  });
  return {
    mapping,
    top,
    faults: [...faults, ...plan.faults].sort((a, b) => (a.rows[0] ?? 0) - (b.rows[0] ?? 0)),
    changes: plan.changes.map(({ row, before, after }) => ({
      row: row.row,
      workerNumber: after.workerNumber,
      before: before ? fieldsOf(before) : null,
      after: fieldsOf(after),
    })),
    unchanged: rows.length - plan.changes.length,
    newTeams: plan.newTeams.map((team) => team.name),
    applied: false,
  };
}

async function applyPlan(
  within: Context,
  orgId: string,
  { changes, newTeams }: Plan,
): Promise<void> {
  await insertRows(within, 'teams', newTeams);
  // Taken out and put back under the same ids, so that two workers can swap tags.
  for (const ids of chunks(changes.flatMap(({ before }) => (before ? [before.id] : [])))) {
    await within.db
      .deleteFrom('workers')
      .where('orgId', '=', orgId)
      .where('id', 'in', ids)
      .execute();
  }
  await insertRows(
    within,
    'workers',
    changes.map(({ after }) => after),
  );
}

/** Says what a worker list would change and, if asked and nothing in it is wrong, changes all of it. */
export async function importRoster(
  context: Context,
  orgId: string,
  roster: Roster,
  apply: boolean,
): Promise<WorkerImport> {
  const preview = present(roster, await planImport(context, orgId, roster.rows));
  if (!apply || preview.faults.length > 0) return preview;
  if (preview.changes.length === 0) return { ...preview, applied: true };
  return changeFarm(context, orgId, async (within) => {
    const plan = await planImport(within, orgId, roster.rows);
    if (plan.faults.length === 0) await applyPlan(within, orgId, plan);
    return { ...present(roster, plan), applied: plan.faults.length === 0 };
  });
}

/** The console's import, which is the same as the command's. */
export function serveImport(api: OfficeApi, context: Context): void {
  api.serve(officeRoutes.importWorkers, async ({ body }, { orgId }) => {
    const { readRoster } = await import('./read-roster.ts');
    return importRoster(
      context,
      orgId,
      await readRoster(Buffer.from(body.file, 'base64'), body.mapping),
      body.apply,
    );
  });
}
