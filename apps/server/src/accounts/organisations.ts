import { DEFAULT_TIME_ZONE, PERMISSIONS, type Locale } from '@harvest/domain';

import { newId, newToken, type Context } from '../context.ts';
import type { OrganisationRow, UserRow } from '../database/tables.ts';
import { transact } from '../database/writing.ts';
import { Problem } from '../problem.ts';
import { hashPassword } from './passwords.ts';

export interface NewFarm {
  farmName: string;
  timeZone?: string;
  name: string;
  email: string;
  password: string;
  locale: Locale;
}

/** Every organisation on the server. */
export function listOrganisations({ db }: Context): Promise<OrganisationRow[]> {
  return db.selectFrom('organisations').selectAll().orderBy('name').execute();
}

/** Throws if an account other than this one has the address, in any organisation. */
export async function requireFreeEmail({ db }: Context, email: string, ownId = ''): Promise<void> {
  const others = db.selectFrom('users').where('email', '=', email).where('id', '!=', ownId);
  if (await others.select('id').executeTakeFirst()) throw new Problem('email_taken');
}

/** Creates an organisation with its administrator. */
export async function createFarm(context: Context, farm: NewFarm): Promise<UserRow> {
  const { farmName, timeZone = DEFAULT_TIME_ZONE, name, email, locale } = farm;
  const administrator: UserRow = {
    orgId: newId(context),
    id: newId(context),
    email,
    name,
    role: 'administrator',
    permissions: PERMISSIONS.join(' '),
    locale,
    passwordHash: await hashPassword(context, farm.password),
    disabled: 0,
  };
  const organisation = {
    id: administrator.orgId,
    name: farmName,
    timeZone,
    demo: 0,
    usesPay: 0,
    rosterVersion: newToken(context),
  };
  await transact(context, async (within) => {
    await requireFreeEmail(within, email);
    await within.db.insertInto('organisations').values(organisation).execute();
    await within.db.insertInto('users').values(administrator).execute();
  });
  return administrator;
}

/** Runs a change to the farm's own records, one at a time. */
export function lockFarm<Value>(
  context: Context,
  orgId: string,
  work: (within: Context) => Promise<Value>,
  fields: Partial<OrganisationRow> = { id: orgId },
): Promise<Value> {
  return transact(context, async (within) => {
    await within.db.updateTable('organisations').set(fields).where('id', '=', orgId).execute();
    return work(within);
  });
}

/** The same for a change that phones must fetch the farm's roster again to see. */
export function changeFarm<Value>(
  context: Context,
  orgId: string,
  work: (within: Context) => Promise<Value>,
): Promise<Value> {
  return lockFarm(context, orgId, work, { rosterVersion: newToken(context) });
}
