import { officeRoutes, type StandingTeam } from '@harvest/domain/office';

import { changeFarm } from '../accounts/organisations.ts';
import { newId, type Context } from '../context.ts';
import { byName, claimName, getOwned, updateOwned } from '../database/owned.ts';
import type { OfficeApi } from '../http/office-api.ts';

/** The farm's standing teams, by name. */
export async function readTeams({ db }: Context, orgId: string): Promise<StandingTeam[]> {
  const teams = await db
    .selectFrom('teams')
    .where('orgId', '=', orgId)
    .select(['id', 'name'])
    .execute();
  return teams.sort((a, b) => byName(a.name, b.name));
}

/** The standing teams, from which each instruction copies its own. */
export function serveTeams(api: OfficeApi, context: Context): void {
  api.serve(officeRoutes.addTeam, ({ body }, { orgId }) =>
    changeFarm(context, orgId, async (within) => {
      const key = { orgId, id: newId(within) };
      await within.db
        .insertInto('teams')
        .values({ ...key, ...(await claimName(within, 'teams', key, body.name)) })
        .execute();
      return { id: key.id };
    }),
  );

  api.serve(officeRoutes.renameTeam, ({ params: { id }, body }, { orgId }) =>
    changeFarm(context, orgId, async (within) =>
      updateOwned(
        within,
        'teams',
        { orgId, id },
        await claimName(within, 'teams', { orgId, id }, body.name),
      ),
    ),
  );

  api.serve(officeRoutes.removeTeam, ({ params }, { orgId }) =>
    changeFarm(context, orgId, async (within) => {
      const { id } = await getOwned(within, 'teams', orgId, params.id);
      await within.db
        .updateTable('workers')
        .set({ teamId: null })
        .where('orgId', '=', orgId)
        .where('teamId', '=', id)
        .execute();
      await within.db.deleteFrom('teams').where('orgId', '=', orgId).where('id', '=', id).execute();
      return undefined;
    }),
  );
}
