import { officeRoutes } from '@harvest/domain/office';

import { newId, type Context } from '../context.ts';
import { byName, claimName, updateOwned } from '../database/owned.ts';
import { transact } from '../database/writing.ts';
import type { OfficeApi } from '../http/office-api.ts';

/** The farm's blocks. */
export function serveBlocks(api: OfficeApi, context: Context): void {
  api.serve(officeRoutes.listBlocks, async (_input, { orgId }) => {
    const blocks = context.db.selectFrom('blocks').where('orgId', '=', orgId);
    return (
      await blocks.select(['id', 'name', 'crop', 'cultivar', 'hectares', 'puc']).execute()
    ).sort((a, b) => byName(a.name, b.name));
  });

  api.serve(officeRoutes.addBlock, ({ body }, { orgId }) =>
    transact(context, async (within) => {
      const key = { orgId, id: newId(within) };
      await within.db
        .insertInto('blocks')
        .values({ ...key, ...body, ...(await claimName(within, 'blocks', key, body.name)) })
        .execute();
      return { id: key.id };
    }),
  );

  api.serve(officeRoutes.editBlock, ({ params: { id }, body }, { orgId }) =>
    transact(context, async (within) => {
      await updateOwned(
        within,
        'blocks',
        { orgId, id },
        { ...body, ...(await claimName(within, 'blocks', { orgId, id }, body.name)) },
      );
      // No phone has recorded for an open instruction, and each fetches it whole when it checks it out.
      await within.db
        .updateTable('instructions')
        .set({ blockName: body.name, crop: body.crop })
        .where('orgId', '=', orgId)
        .where('blockId', '=', id)
        .where('status', '=', 'open')
        .execute();
      return undefined;
    }),
  );
}
