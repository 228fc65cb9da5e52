import type { Load } from '@harvest/domain';
import type { ReportGroup } from '@harvest/domain/office';
import { sql } from 'kysely';

import type { Context } from '../context.ts';
import { instructionsIn, type Scope } from '../instructions/scope.ts';

/** What one worker, team, block or day picked, and on how many days. */
export interface Sum extends Load {
  id: string;
  days: number;
}

const COLUMNS = { worker: 'subjectId', team: 'teamId', block: 'blockId', day: 'date' };
const OWNER = sql<string>`coalesce((select "mergedInto" from workers
  where workers."orgId" = totals."orgId" and workers.id = "subjectId"), "subjectId")`;

/** How many spare tags have been merged into workers. It only ever rises. */
export async function countMerges({ db }: Context, orgId: string): Promise<number> {
  const { count } = await db
    .selectFrom('workers')
    .where('orgId', '=', orgId)
    .select(({ fn }) => fn.count<number>('mergedInto').as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

/** Adds up the workers' kept totals of those dates, and so never scans the bags. */
export async function sumTotals(context: Context, scope: Scope, by: ReportGroup): Promise<Sum[]> {
  // A merged spare tag's totals are its worker's. Few farms have any, and the others pay nothing for it.
  const hasOwners = by === 'worker' && (await countMerges(context, scope.orgId)) > 0;
  return (
    instructionsIn(context, scope)
      // A cross join makes SQLite start from the dates, and not from every total that there is.
      .crossJoin('totals')
      .where('totals.orgId', '=', scope.orgId)
      .whereRef('totals.instructionId', '=', 'instructions.id')
      .where('kind', '=', 'worker')
      .where('bags', '>', 0)
      .select([
        (hasOwners ? OWNER : sql.ref<string>(COLUMNS[by])).as('id'),
        sql<number>`count(distinct date)`.as('days'),
        sql<number>`sum(bags)`.as('bags'),
        sql<number>`sum(grams)`.as('grams'),
      ])
      .groupBy(sql`1`)
      .execute()
  );
}
