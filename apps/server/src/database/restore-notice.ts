import type { Context } from '../context.ts';

export const RESTORED_TO = 'restoredToMs';

async function read({ db }: Context, name: string): Promise<string | undefined> {
  const row = db.selectFrom('server').where('name', '=', name).select('value');
  return (await row.executeTakeFirst())?.value;
}

async function write({ db }: Context, name: string, value: string): Promise<undefined> {
  await db
    .insertInto('server')
    .values({ name, value })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
    .execute();
  return undefined;
}

/** Records that the database went back to a moment, for every organisation's console to say. */
export function noteRestore(context: Context, toMs: number): Promise<undefined> {
  return write(context, RESTORED_TO, String(toMs));
}

/** The moment that the database went back to, until the organisation has acknowledged it. */
export async function unseenRestoreMs(context: Context, orgId: string): Promise<number | null> {
  const toMs = await read(context, RESTORED_TO);
  const isSeen = toMs === undefined || toMs === (await read(context, `restoreSeen ${orgId}`));
  return isSeen ? null : Number(toMs);
}

/** Ends the notice for one organisation. */
export async function acknowledgeRestore(context: Context, orgId: string): Promise<undefined> {
  return write(context, `restoreSeen ${orgId}`, (await read(context, RESTORED_TO)) ?? '');
}
