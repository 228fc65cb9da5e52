import { normaliseCode, sortByWorkerNumber } from '@harvest/domain';

import type { Context, Nature } from '../context.ts';
import { lastingIds } from '../database/lasting-ids.ts';
import type { WorkerRow } from '../database/tables.ts';

/** No letter here can be taken for a digit, or is typed differently on another keyboard. */
const TAG_CHARACTERS = 'BCDFGHJKLNPRSTVX';
const TAG_LENGTH = 8;

/** All of a farm's workers by number, merged spare tags included. */
export async function readWorkers({ db }: Context, orgId: string): Promise<WorkerRow[]> {
  return sortByWorkerNumber(
    await db.selectFrom('workers').where('orgId', '=', orgId).selectAll().execute(),
  );
}

/** Who each worker id stands for. A merged spare tag's id leads to the worker whose it was. */
export async function readPeople(context: Context, orgId: string): Promise<Map<string, WorkerRow>> {
  const rows = await context.db
    .selectFrom('workers')
    .where('orgId', '=', orgId)
    .selectAll()
    .execute();
  const byId = new Map(rows.map((row) => [row.id, row]));
  return new Map(rows.map((row) => [row.id, byId.get(row.mergedInto ?? '') ?? row]));
}

/** The names of a farm's accounts, by id. */
export async function readUserNames({ db }: Context, orgId: string): Promise<Map<string, string>> {
  const users = db.selectFrom('users').where('orgId', '=', orgId).select(['id', 'name']);
  return new Map((await users.execute()).map(({ id, name }) => [id, name]));
}

/** A worker's id, and those of the spare tags that were merged into them. */
export async function idsOfWorker({ db }: Context, orgId: string, id: string): Promise<string[]> {
  const merged = await db
    .selectFrom('workers')
    .where('orgId', '=', orgId)
    .where('mergedInto', '=', id)
    .select('id')
    .execute();
  return [id, ...merged.map((spare) => spare.id)];
}

/** A tag's code that nobody has had before. */
export function newTagCode({ randomBytes }: Nature): string {
  return Array.from(randomBytes(TAG_LENGTH), (byte) =>
    TAG_CHARACTERS.charAt(byte % TAG_CHARACTERS.length),
  ).join('');
}

/** The fields for a tag. */
export function tagFields(tagCode: string): Pick<WorkerRow, 'tagCode' | 'tagKey'> {
  return { tagCode, tagKey: normaliseCode(tagCode) };
}

/** Makes an active worker with no team and a new tag, whose name is still their number. */
export type NewWorker = (workerNumber: string) => WorkerRow;

/** The maker of one farm's new workers. */
export async function workerMaker(context: Context, orgId: string): Promise<NewWorker> {
  const idFor = await lastingIds(context, 'workers', orgId);
  return (workerNumber) => {
    const numberKey = normaliseCode(workerNumber);
    const unset = { teamId: null, active: 1, spare: 0, mergedInto: null };
    const tag = tagFields(newTagCode(context));
    return {
      orgId,
      id: idFor(numberKey),
      workerNumber,
      numberKey,
      ...tag,
      name: workerNumber,
      ...unset,
    };
  };
}
