import { sql } from 'kysely';

import type { Context } from '../context.ts';

/** An instruction's totals, only its new ones, or a worker's on every instruction. */
type Which = { instructionId: string; teamId?: null } | { subjectId: string };

/** Notes on workers' totals the team that each was in, so that a report by team needs no join. */
export async function noteTeams({ db }: Context, orgId: string, which: Which): Promise<void> {
  await db
    .updateTable('totals')
    .set({
      teamId: sql<string>`coalesce((
        select members."teamId" from workers join members
          on members."orgId" = workers."orgId" and members."instructionId" = totals."instructionId"
          and members."workerId" = coalesce(workers."mergedInto", workers.id)
        where workers."orgId" = totals."orgId" and workers.id = totals."subjectId"), '')`,
    })
    .where((where) => where.and({ orgId, kind: 'worker' as const, ...which }))
    .execute();
}
