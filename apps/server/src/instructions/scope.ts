import type { Period } from '@harvest/domain/office';
import type { SelectQueryBuilder } from 'kysely';

import type { Context } from '../context.ts';
import type { Tables } from '../database/tables.ts';

/** One organisation's dates. */
export interface Scope extends Period {
  orgId: string;
}

/** A query of the instructions on those dates. */
export function instructionsIn(
  { db }: Context,
  { orgId, from, to }: Scope,
): SelectQueryBuilder<Tables, 'instructions', object> {
  return db
    .selectFrom('instructions')
    .where('instructions.orgId', '=', orgId)
    .where('date', '>=', from)
    .where('date', '<=', to);
}
