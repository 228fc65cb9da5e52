import { hash } from 'node:crypto';

import { v4 } from 'uuid';

import type { Context } from '../context.ts';

/** Gives the id for a new account's e-mail address, or for a new worker's number. */
export type IdFor = (key: string) => string;

/**
 * Ids that follow from what people know a row by. An account or a worker that a restore has lost is
 * then the same one when it is made again, and phones' stores and bags still belong to it.
 */
export async function lastingIds(
  { db }: Context,
  table: 'users' | 'workers',
  orgId: string,
): Promise<IdFor> {
  const rows = await db.selectFrom(table).where('orgId', '=', orgId).select('id').execute();
  const taken = new Set(rows.map(({ id }) => id));
  return (key) => {
    // An id stays with its row when that gets another address or number.
    for (let earlier = 0; ; earlier += 1) {
      const id = v4({
        random: hash('sha256', JSON.stringify([orgId, table, key, earlier]), 'buffer'),
      });
      if (!taken.has(id)) return id;
    }
  };
}
