import type { SelectQueryBuilder } from 'kysely';

import type { Context } from '../context.ts';
import type { Tables } from '../database/tables.ts';

export type Bags = SelectQueryBuilder<Tables, 'bags', object>;

/** A query of these instructions' counted bags. There may be no instructions. */
export function countedBags({ db }: Context, orgId: string, instructionIds: string[]): Bags {
  return db
    .selectFrom('bags')
    .where('orgId', '=', orgId)
    .where('instructionId', 'in', instructionIds.length === 0 ? [''] : instructionIds)
    .where('status', '=', 'counted')
    .where('deleted', '=', 0);
}
