import type { Context } from '../context.ts';
import { orNotFound, Problem } from '../problem.ts';
import type { Tables } from './tables.ts';

type OwnedTable = 'users' | 'workers' | 'teams' | 'blocks' | 'instructions' | 'bags' | 'conflicts';

/** One organisation's row. Throws if it has none with that id. */
export async function getOwned<Table extends OwnedTable>(
  { db }: Context,
  table: Table,
  orgId: string,
  id: string,
): Promise<Tables[Table]> {
  const rows = db.selectFrom<OwnedTable>(table).where('orgId', '=', orgId).where('id', '=', id);
  // Kysely types a query of several possible tables as if its row were of all of them at once.
  const row: unknown = orNotFound(await rows.selectAll().executeTakeFirst());
  return row as Tables[Table];
}

/** Changes one organisation's row. Throws if it has none with that id. */
export async function updateOwned<Table extends OwnedTable>(
  { db }: Context,
  table: Table,
  { orgId, id }: { orgId: string; id: string },
  fields: Partial<Tables[Table]>,
): Promise<undefined> {
  const rows = db
    .updateTable<OwnedTable>(table)
    .set(fields)
    .where('orgId', '=', orgId)
    .where('id', '=', id);
  if ((await rows.executeTakeFirstOrThrow()).numUpdatedRows === 0n) throw new Problem('not_found');
  return undefined;
}

/** The form in which a team's or a block's name is unique. */
export function nameKeyOf(name: string): string {
  return name.toUpperCase();
}

/** The fields for a name. Throws if another of the organisation's rows has it. */
export async function claimName(
  { db }: Context,
  table: 'teams' | 'blocks',
  { orgId, id }: { orgId: string; id: string },
  name: string,
): Promise<{ name: string; nameKey: string }> {
  const nameKey = nameKeyOf(name);
  const others = db
    .selectFrom(table)
    .where('orgId', '=', orgId)
    .where('nameKey', '=', nameKey)
    .where('id', '!=', id);
  if (await others.select('id').executeTakeFirst()) throw new Problem('name_taken');
  return { name, nameKey };
}

/** Orders names as people do, with Block 9 before Block 12. */
export const byName = new Intl.Collator('en', { numeric: true }).compare;
