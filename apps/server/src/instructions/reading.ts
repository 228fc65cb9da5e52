import {
  createTally,
  describeCheckouts,
  isOpenCheckout,
  kgFromGrams,
  NO_LOAD,
} from '@harvest/domain';
import { planDay, sortByWorkerNumber, summarise } from '@harvest/domain';
import type {
  Bin,
  Checkout,
  Details,
  Instruction,
  Mark,
  Summary,
  Tally,
  Worker,
} from '@harvest/domain';

import type { Caller } from '../accounts/sessions.ts';
import { momentOf, type Context } from '../context.ts';
import { byName, getOwned } from '../database/owned.ts';
import type { BinRow, InstructionRow } from '../database/tables.ts';
import { readCountedMarks } from '../roll-call/marks.ts';
import type { InstructionKey } from './writing.ts';

/** One of the caller's organisation's instructions. Throws if there is no such one. */
export function getInstruction(
  context: Context,
  { orgId }: Caller,
  id: string,
): Promise<InstructionRow> {
  return getOwned(context, 'instructions', orgId, id);
}

/** One date's instructions, by block. */
export async function instructionsOn(
  { db }: Context,
  orgId: string,
  date: string,
): Promise<InstructionRow[]> {
  const rows = await db
    .selectFrom('instructions')
    .where('orgId', '=', orgId)
    .where('date', '=', date)
    .selectAll()
    .orderBy('id')
    .execute();
  return rows.sort(
    (a, b) => byName(a.blockName, b.blockName) || a.workdayStart.localeCompare(b.workdayStart),
  );
}

/** An instruction's check-outs, in the order in which they were made. */
export async function readCheckouts(
  { db }: Context,
  { orgId, id }: InstructionKey,
): Promise<Checkout[]> {
  const rows = await db
    .selectFrom('checkouts')
    .leftJoin('users', (join) =>
      join.onRef('users.orgId', '=', 'checkouts.orgId').onRef('users.id', '=', 'supervisorId'),
    )
    .where('checkouts.orgId', '=', orgId)
    .where('instructionId', '=', id)
    .select([
      'checkouts.id',
      'instructionId',
      'supervisorId',
      'name as supervisorName',
      'deviceId',
      'binLetter',
    ])
    .select(['checkedOutAtMs', 'handedInAtMs', 'unverified'])
    .orderBy('checkedOutAtMs')
    .orderBy('binLetter')
    .execute();
  return rows.map(({ checkedOutAtMs, handedInAtMs, unverified, ...rest }) => ({
    ...rest,
    // A restore can lose an account whose bags then come back in a file.
    supervisorName: rest.supervisorName ?? '?',
    checkedOutAt: momentOf(checkedOutAtMs),
    handedInAt: handedInAtMs === null ? null : momentOf(handedInAtMs),
    unverified: unverified === 1,
  }));
}

/** An instruction as the wire has it. */
export function presentInstruction(
  caller: Caller,
  row: InstructionRow,
  checkouts: Checkout[],
): Instruction {
  const { id, orgId, date, blockId, blockName, crop } = row;
  const { workdayStart, workdayEnd, breakStart, breakEnd } = row;
  return {
    ...{
      id,
      orgId,
      date,
      blockId,
      blockName,
      crop,
      workdayStart,
      workdayEnd,
      breakStart,
      breakEnd,
    },
    takesRollCall: caller.usesPay,
    targetKgPerWorker: kgFromGrams(row.targetGrams),
    binCapacityKg: kgFromGrams(row.binCapacityGrams),
    tareKg: kgFromGrams(row.tareGrams),
    timeZone: caller.organisation.timeZone,
    recovered: row.recovered === 1,
    ...describeCheckouts(checkouts),
    // The office can reopen what its check-outs have closed.
    status: row.status,
  };
}

/** The kept sums of an instruction's counted bags. */
export async function readTally({ db }: Context, { orgId, id }: InstructionKey): Promise<Tally> {
  const tally = createTally();
  const totals = db.selectFrom('totals').where('orgId', '=', orgId).where('instructionId', '=', id);
  for (const { kind, subjectId, ...load } of await totals
    .select(['kind', 'subjectId', 'bags', 'grams'])
    .execute()) {
    (kind === 'worker' ? tally.byWorker : tally.byBin).set(subjectId, load);
  }
  return tally;
}

/** An instruction's bins, oldest first. */
export function readBins({ db }: Context, { orgId, id }: InstructionKey): Promise<BinRow[]> {
  const bins = db.selectFrom('bins').where('orgId', '=', orgId).where('instructionId', '=', id);
  return bins.selectAll().orderBy('openedAtMs').orderBy('id').execute();
}

/** A bin as the wire has it. */
export function presentBin(row: BinRow, { byBin }: Tally): Bin {
  const { id, instructionId, binNumber, status, openedBy } = row;
  return {
    ...{ id, instructionId, binNumber, status, openedBy },
    capacityKg: kgFromGrams(row.capacityGrams),
    filledKg: kgFromGrams((byBin.get(id) ?? NO_LOAD).grams),
    openedAt: momentOf(row.openedAtMs),
    closedAt: row.closedAtMs === null ? null : momentOf(row.closedAtMs),
  };
}

/** All the farm's workers, each with the team that they are in on this instruction. */
async function readRoster({ db }: Context, { orgId, id }: InstructionKey): Promise<Worker[]> {
  const rows = await db
    .selectFrom('workers')
    .leftJoin('members', (join) =>
      join
        .onRef('members.orgId', '=', 'workers.orgId')
        .on('instructionId', '=', id)
        .onRef('workerId', '=', 'workers.id'),
    )
    .where('workers.orgId', '=', orgId)
    .select(['id', 'workerNumber', 'tagCode', 'name', 'members.teamId', 'active', 'mergedInto'])
    .execute();
  return rows.map(({ active, mergedInto, ...rest }) => ({
    ...rest,
    orgId,
    active: active === 1,
    ...(mergedInto !== null && { mergedInto }),
  }));
}

export interface Day extends Omit<Details, 'bins' | 'detailsVersion'> {
  tally: Tally;
  marks: Mark[];
}

/** What pace and totals are worked out from. */
export async function readDay(context: Context, caller: Caller, row: InstructionRow): Promise<Day> {
  const checkouts = await readCheckouts(context, row);
  const teams = context.db
    .selectFrom('instructionTeams')
    .where('orgId', '=', row.orgId)
    .where('instructionId', '=', row.id);
  return {
    instruction: presentInstruction(caller, row, checkouts),
    roster: await readRoster(context, row),
    teams: await teams.select(['id', 'name', 'instructionId']).orderBy('name').execute(),
    checkouts,
    tally: await readTally(context, row),
    marks: await readCountedMarks(context, row),
  };
}

/** It is read before what it stands for, so a change in between is fetched again and never missed. */
export function detailsVersionOf(caller: Caller, row: InstructionRow): string {
  return row.detailsVersion + caller.rosterVersion;
}

/** All that a phone needs of an instruction besides its bags. */
export async function readDetails(
  context: Context,
  caller: Caller,
  row: InstructionRow,
): Promise<Details> {
  const { tally, instruction, roster, teams, checkouts } = await readDay(context, caller, row);
  const bins = (await readBins(context, row)).map((bin) => presentBin(bin, tally));
  return {
    instruction,
    teams,
    checkouts,
    roster: sortByWorkerNumber(roster),
    bins,
    detailsVersion: detailsVersionOf(caller, row),
  };
}

/** The day's totals, and who is below target. */
export function summariseDay(day: Day): Summary {
  return { ...summarise(planDay(day), day.tally), provisional: day.checkouts.some(isOpenCheckout) };
}
