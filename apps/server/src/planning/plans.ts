import { gramsFromKg } from '@harvest/domain';
import {
  officeRoutes,
  type InstructionFields,
  type PlannedInstruction,
} from '@harvest/domain/office';

import { changeFarm } from '../accounts/organisations.ts';
import type { Caller } from '../accounts/sessions.ts';
import { noteTeams } from '../bags/team-totals.ts';
import { newId, type Context } from '../context.ts';
import { getOwned } from '../database/owned.ts';
import type { InstructionRow } from '../database/tables.ts';
import type { OfficeApi } from '../http/office-api.ts';
import { isInUse } from '../instructions/in-use.ts';
import { instructionsOn, readDay, summariseDay } from '../instructions/reading.ts';
import {
  addTeams,
  changeDetails,
  createInstruction,
  lockInstruction,
  NO_RATE,
} from '../instructions/writing.ts';
import type { InstructionKey, Locked, NewInstruction } from '../instructions/writing.ts';
import { guardPayTerms } from '../pay/terms.ts';
import { Problem } from '../problem.ts';
import { readTeams } from '../workers/teams.ts';

type Terms = Pick<
  InstructionRow,
  | 'targetGrams'
  | 'binCapacityGrams'
  | 'tareGrams'
  | 'workdayStart'
  | 'workdayEnd'
  | 'breakStart'
  | 'breakEnd'
>;

function termsOf({
  targetKgPerWorker,
  binCapacityKg,
  tareKg,
  workdayStart,
  workdayEnd,
  breakStart = null,
  breakEnd = null,
}: InstructionFields): Terms {
  const grams = {
    targetGrams: gramsFromKg(targetKgPerWorker),
    binCapacityGrams: gramsFromKg(binCapacityKg),
    tareGrams: gramsFromKg(tareKg),
  };
  return { ...grams, workdayStart, workdayEnd, breakStart, breakEnd };
}

async function placeOf(
  context: Context,
  orgId: string,
  { date, blockId }: Pick<InstructionRow, 'date' | 'blockId'>,
): Promise<Omit<NewInstruction, keyof Terms | keyof typeof NO_RATE | 'id'>> {
  const { name, crop } = await getOwned(context, 'blocks', orgId, blockId);
  return { orgId, date, blockId, blockName: name, crop, recovered: 0 };
}

async function teamIdsOf({ db }: Context, { orgId, id }: InstructionKey): Promise<string[]> {
  const teams = await db
    .selectFrom('instructionTeams')
    .where('orgId', '=', orgId)
    .where('instructionId', '=', id)
    .select('id')
    .execute();
  return teams.map((team) => team.id);
}

async function dropTeams(
  { db, instruction: { orgId, id } }: Locked,
  teamIds: string[],
): Promise<void> {
  for (const teamId of teamIds) {
    await db
      .deleteFrom('members')
      .where('orgId', '=', orgId)
      .where('instructionId', '=', id)
      .where('teamId', '=', teamId)
      .execute();
    await db
      .deleteFrom('instructionTeams')
      .where('orgId', '=', orgId)
      .where('instructionId', '=', id)
      .where('id', '=', teamId)
      .execute();
  }
}

/** Until it is used, an instruction's teams are copied afresh. After that, those that stay keep their members. */
async function edit(locked: Locked, caller: Caller, fields: InstructionFields): Promise<undefined> {
  const { instruction } = locked;
  if (instruction.status === 'handed_in' && instruction.recovered === 0)
    throw new Problem('instruction_handed_in');
  const isUsed = await isInUse(locked);
  if (isUsed && (fields.date !== instruction.date || fields.blockId !== instruction.blockId))
    throw new Problem('instruction_in_use');
  if (isUsed) await guardPayTerms(locked, caller, termsOf(fields));
  const had = await teamIdsOf(locked, instruction);
  const standing = (await readTeams(locked, instruction.orgId)).map((team) => team.id);
  const kept = had.filter(
    (id) => fields.teamIds.includes(id) && (isUsed || !standing.includes(id)),
  );
  await dropTeams(
    locked,
    had.filter((id) => !kept.includes(id)),
  );
  await addTeams(
    locked,
    instruction,
    fields.teamIds.filter((id) => !kept.includes(id)),
  );
  await noteTeams(locked, instruction.orgId, { instructionId: instruction.id });
  // Once the office has seen to a recovered instruction, its new bags count again.
  await changeDetails(locked, {
    ...termsOf(fields),
    ...(isUsed
      ? { recovered: 0 }
      : { ...(await placeOf(locked, instruction.orgId, fields)), paidRevision: null }),
  });
  return undefined;
}

async function cancel(locked: Locked): Promise<undefined> {
  const { orgId, id } = locked.instruction;
  if (await isInUse(locked)) throw new Problem('instruction_in_use');
  await dropTeams(locked, await teamIdsOf(locked, locked.instruction));
  await locked.db
    .deleteFrom('revisions')
    .where('orgId', '=', orgId)
    .where('instructionId', '=', id)
    .execute();
  await locked.db
    .deleteFrom('instructions')
    .where('orgId', '=', orgId)
    .where('id', '=', id)
    .execute();
  return undefined;
}

async function copy(
  within: Context,
  orgId: string,
  from: string,
  to: string,
): Promise<{ copied: number; skipped: number }> {
  const [sources, there] = [
    await instructionsOn(within, orgId, from),
    await instructionsOn(within, orgId, to),
  ];
  const standing = (await readTeams(within, orgId)).map((team) => team.id);
  const isThere = (source: InstructionRow): boolean =>
    there.some(
      ({ blockId, workdayStart }) =>
        blockId === source.blockId && workdayStart === source.workdayStart,
    );
  const wanted = sources.filter((source) => source.recovered === 0 && !isThere(source));
  for (const source of wanted) {
    const place = await placeOf(within, orgId, { date: to, blockId: source.blockId });
    const teamIds = (await teamIdsOf(within, source)).filter((id) => standing.includes(id));
    await createInstruction(within, { ...source, ...place, id: newId(within) }, teamIds);
  }
  return { copied: wanted.length, skipped: sources.length - wanted.length };
}

async function present(
  context: Context,
  caller: Caller,
  row: InstructionRow,
): Promise<PlannedInstruction> {
  const day = await readDay(context, caller, row);
  const { bags, kg } = summariseDay(day).totals;
  const sizeOf = (teamId: string): number =>
    day.roster.filter((worker) => worker.active && worker.teamId === teamId).length;
  return {
    ...day.instruction,
    picked: { bags, kg },
    teams: day.teams.map(({ id, name }) => ({ id, name, workers: sizeOf(id) })),
  };
}

/** Planning the days' instructions. */
export function servePlans(api: OfficeApi, context: Context): void {
  api.serve(officeRoutes.listPlanned, async ({ query }, caller) =>
    Promise.all(
      (await instructionsOn(context, caller.orgId, query.date)).map((row) =>
        present(context, caller, row),
      ),
    ),
  );

  api.serve(officeRoutes.addInstruction, async ({ body }, { orgId }) => {
    const id = newId(context);
    await createInstruction(
      context,
      { id, ...(await placeOf(context, orgId, body)), ...termsOf(body), ...NO_RATE },
      body.teamIds,
    );
    return { id };
  });

  api.serve(officeRoutes.editInstruction, ({ params: { id }, body }, caller) =>
    lockInstruction(context, { orgId: caller.orgId, id }, (locked) => edit(locked, caller, body)),
  );

  api.serve(officeRoutes.cancelInstruction, ({ params: { id } }, { orgId }) =>
    lockInstruction(context, { orgId, id }, cancel),
  );

  api.serve(officeRoutes.copyInstructions, ({ body }, { orgId }) =>
    changeFarm(context, orgId, (within) => copy(within, orgId, body.from, body.to)),
  );
}
