import { kgFromGrams } from '@harvest/domain';
import { AUDIT_PER_PAGE, officeRoutes } from '@harvest/domain/office';

import type { Caller } from '../accounts/sessions.ts';
import { momentOf, newId, type Context } from '../context.ts';
import type { AuditRow, BagRow } from '../database/tables.ts';
import { insertRows } from '../database/writing.ts';
import type { OfficeApi } from '../http/office-api.ts';
import type { Locked } from '../instructions/writing.ts';
import { readPeople } from '../workers/worker-rows.ts';

/** More names than this are not spelt out. The bags' ids are all kept. */
const MAX_NAMES = 5;

type AuditedBag = Pick<BagRow, 'id' | 'workerId' | 'weightGrams'>;

interface Entry extends Pick<AuditRow, 'action' | 'reason' | 'instructionId' | 'subject'> {
  bags: AuditedBag[];
}

/** Adds to the trail, in the transaction of the change. The database refuses to edit or delete it. */
export async function audit(
  within: Context,
  caller: Caller,
  { bags, ...entry }: Entry,
): Promise<undefined> {
  const grams = bags.reduce((sum, bag) => sum + bag.weightGrams, 0);
  const bagIds = bags.map((bag) => bag.id).join(' ');
  await insertRows(within, 'audit', [
    {
      orgId: caller.orgId,
      id: newId(within),
      atMs: within.nowMs(),
      userId: caller.id,
      ...entry,
      bagIds,
      grams,
    },
  ]);
  return undefined;
}

/** Some names as the trail lists them. */
export function listNames(names: string[]): string {
  return names.slice(0, MAX_NAMES).join(', ') + (names.length > MAX_NAMES ? ', …' : '');
}

/** Adds to the trail a change to an instruction's bags, under their workers' names. */
export async function auditBags(
  locked: Locked,
  caller: Caller,
  entry: Pick<Entry, 'action' | 'reason' | 'bags'>,
  toWorkerId?: string,
): Promise<undefined> {
  const people = await readPeople(locked, caller.orgId);
  const names = [...new Set(entry.bags.map(({ workerId }) => people.get(workerId)?.name ?? '?'))];
  const to = people.get(toWorkerId ?? '');
  const subject = listNames(names) + (to ? ` → ${to.name}` : '');
  return audit(locked, caller, { ...entry, instructionId: locked.instruction.id, subject });
}

/** Reading the audit trail. */
export function serveAudit(api: OfficeApi, context: Context): void {
  api.serve(officeRoutes.listAudit, async ({ query }, { orgId }) => {
    const trail = context.db.selectFrom('audit').where('audit.orgId', '=', orgId);
    const { total } = await trail
      .select(({ fn }) => fn.countAll<number>().as('total'))
      .executeTakeFirstOrThrow();
    const rows = await trail
      .innerJoin('users', (join) =>
        join.onRef('users.orgId', '=', 'audit.orgId').onRef('users.id', '=', 'userId'),
      )
      .leftJoin('instructions', (join) =>
        join
          .onRef('instructions.orgId', '=', 'audit.orgId')
          .onRef('instructions.id', '=', 'instructionId'),
      )
      .select([
        'audit.id',
        'atMs',
        'name as userName',
        'action',
        'reason',
        'subject',
        'bagIds',
        'grams',
        'instructionId',
        'date',
        'blockName',
      ])
      .orderBy('atMs', 'desc')
      .orderBy('audit.id')
      .limit(AUDIT_PER_PAGE)
      .offset((Number(query.page) - 1) * AUDIT_PER_PAGE)
      .execute();
    const entries = rows.map(
      ({ atMs, bagIds, grams, instructionId: id, date, blockName, ...entry }) => ({
        ...entry,
        at: momentOf(atMs),
        instruction: id && date && blockName ? { id, date, blockName } : null,
        bags: bagIds.split(' ').filter(Boolean).length,
        kg: kgFromGrams(grams),
      }),
    );
    return { total, entries };
  });
}
