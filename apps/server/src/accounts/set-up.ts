import { hash } from 'node:crypto';

import type { Context } from '../context.ts';
import type { UserRow } from '../database/tables.ts';
import { transact } from '../database/writing.ts';
import { Problem } from '../problem.ts';
import { createFarm, listOrganisations, type NewFarm } from './organisations.ts';

/** The secret of the set-up link. It follows from the database's key, and is null once there is a farm. */
export async function setUpToken(context: Context): Promise<string | null> {
  if ((await listOrganisations(context)).length > 0) return null;
  return Buffer.from(await crypto.subtle.sign('HMAC', context.key, Buffer.from('set-up'))).toString(
    'base64url',
  );
}

/** Creates a new server's first farm, for the holder of its set-up link and only once. */
export function setUpFarm(context: Context, token: string, farm: NewFarm): Promise<UserRow> {
  return transact(context, async (within) => {
    const expected = await setUpToken(within);
    // Comparing hashes tells nothing of the token by the time that it takes.
    if (expected === null || hash('sha256', token) !== hash('sha256', expected))
      throw new Problem('setup_closed');
    // Of two requests at once, the second fails on this row's key and then finds the farm.
    await within.db.insertInto('server').values({ name: 'firstFarm', value: '' }).execute();
    return createFarm(within, farm);
  });
}
