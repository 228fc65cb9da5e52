import type { FastifyRequest } from 'fastify';

import type { Context } from '../context.ts';
import type { UserRow } from '../database/tables.ts';
import { isDemoSignIn } from '../demo/accounts.ts';
import { Problem } from '../problem.ts';
import { limitGuessing } from './guessing.ts';
import { verifyPassword } from './passwords.ts';

/** The account with this e-mail and password. An unknown e-mail looks just like a wrong password. */
export async function checkCredentials(
  context: Context,
  request: FastifyRequest,
  typed: { email: string; password: string },
): Promise<UserRow> {
  const email = typed.email.trim().toLowerCase();
  const user = await context.db
    .selectFrom('users')
    .innerJoin('organisations', 'organisations.id', 'orgId')
    .where('email', '=', email)
    .selectAll('users')
    .select('demo')
    .executeTakeFirst();
  const isRight = await limitGuessing(
    context,
    { email, address: request.ip },
    async () =>
      (user?.demo === 1 && isDemoSignIn(request, email, typed.password)) ||
      verifyPassword(user?.passwordHash, typed.password),
  );
  if (user === undefined || !isRight) throw new Problem('wrong_credentials');
  if (user.disabled === 1) throw new Problem('account_disabled');
  return user;
}
