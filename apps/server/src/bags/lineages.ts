import type { Context } from '../context.ts';
import type { BagRow } from '../database/tables.ts';
import { isAmong } from '../database/writing.ts';

/** The stored bags with these ids, and all that corrections link to them, by id. */
export async function readLineages(
  context: Context,
  orgId: string,
  ids: string[],
): Promise<Map<string, BagRow>> {
  const bags = context.db.selectFrom('bags').selectAll();
  const found = new Map<string, BagRow>();
  const asked = new Set<string>();
  let wanted = ids;
  while (wanted.length > 0) {
    const replacing = bags
      .where('replaces', 'is not', null)
      .where(isAmong(context, orgId, 'replaces', wanted));
    const rows = await bags
      .where(isAmong(context, orgId, 'id', wanted))
      .unionAll(replacing)
      .execute();
    for (const id of wanted) asked.add(id);
    for (const row of rows) found.set(row.id, row);
    wanted = rows
      .flatMap(({ id, replaces }) => [id, replaces ?? id])
      .filter((id) => !asked.has(id));
  }
  return found;
}
