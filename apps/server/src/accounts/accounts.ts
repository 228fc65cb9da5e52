import { PERMISSIONS } from '@harvest/domain';
import { officeRoutes, type Account } from '@harvest/domain/office';

import type { Context } from '../context.ts';
import { lastingIds } from '../database/lasting-ids.ts';
import { updateOwned } from '../database/owned.ts';
import type { UserRow } from '../database/tables.ts';
import { transact } from '../database/writing.ts';
import type { OfficeApi } from '../http/office-api.ts';
import { Problem } from '../problem.ts';
import { changeFarm, requireFreeEmail } from './organisations.ts';
import { hashPassword } from './passwords.ts';
import { endSessionsOf } from './sessions.ts';

type Fields = Pick<UserRow, 'name' | 'email' | 'role' | 'permissions' | 'disabled'>;

function fieldsOf({ name, email, role, permissions, disabled }: Omit<Account, 'id'>): Fields {
  return {
    name,
    email,
    role,
    permissions: [...new Set(permissions)].join(' '),
    disabled: Number(disabled),
  };
}

async function listAccounts({ db }: Context, orgId: string): Promise<Account[]> {
  const rows = await db
    .selectFrom('users')
    .where('orgId', '=', orgId)
    .select(['id', 'name', 'email', 'role', 'permissions', 'disabled'])
    .orderBy('name')
    .execute();
  return rows.map((row) => ({
    ...row,
    permissions: PERMISSIONS.filter((permission) =>
      row.permissions.split(' ').includes(permission),
    ),
    disabled: row.disabled === 1,
  }));
}

/** Gives a user a new password, and ends every session of theirs but the one that is named. */
export async function setPassword(
  context: Context,
  user: Pick<UserRow, 'orgId' | 'id'>,
  password: string,
  keptSessionId?: string,
): Promise<undefined> {
  const passwordHash = await hashPassword(context, password);
  await transact(context, async (within) => {
    await updateOwned(within, 'users', user, { passwordHash });
    await endSessionsOf(within, user, keptSessionId);
  });
  return undefined;
}

/** The farm's accounts. None is ever deleted, because bags and the audit trail name them. */
export function serveAccounts(api: OfficeApi, context: Context): void {
  api.serve(officeRoutes.listAccounts, (_input, { orgId }) => listAccounts(context, orgId));

  api.serve(officeRoutes.addAccount, async ({ body }, { orgId, locale }) => {
    const passwordHash = await hashPassword(context, body.password);
    return transact(context, async (within) => {
      await requireFreeEmail(within, body.email);
      const id = (await lastingIds(within, 'users', orgId))(body.email);
      await within.db
        .insertInto('users')
        .values({ orgId, id, locale, passwordHash, ...fieldsOf(body) })
        .execute();
      return { id };
    });
  });

  api.serve(officeRoutes.editAccount, ({ params: { id }, body }, { orgId }) =>
    changeFarm(context, orgId, async (within) => {
      await requireFreeEmail(within, body.email, id);
      await updateOwned(within, 'users', { orgId, id }, fieldsOf(body));
      const accounts = await listAccounts(within, orgId);
      if (
        accounts.some(({ disabled, permissions }) => !disabled && permissions.includes('org.admin'))
      )
        return undefined;
      throw new Problem('last_administrator');
    }),
  );

  api.serve(officeRoutes.resetPassword, ({ params: { id }, body }, { orgId, session }) =>
    setPassword(context, { orgId, id }, body.password, session.id),
  );
}
