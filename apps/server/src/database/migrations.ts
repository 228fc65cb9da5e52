import { sql } from 'kysely';

import type { Context } from '../context.ts';
import { firstSchema } from './first-schema.ts';

/** The statements that lead from each format version to the next. A released one never changes. */
const MIGRATIONS = [firstSchema];
export const DATABASE_VERSION = MIGRATIONS.length;

/** Any number that no other program on the same PostgreSQL locks. */
const MIGRATION_LOCK = 4_827_301;

/** Throws if a database's format is newer than this program's. */
export function checkVersion(version: number): void {
  if (version > DATABASE_VERSION)
    throw new Error('The database was written by a newer Field Harvest. Upgrade this program.');
}

/** Brings the database up to date, all or nothing. Throws, and changes nothing, if it is newer. */
export async function migrate({ db, dialect }: Pick<Context, 'db' | 'dialect'>): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    if (dialect === 'postgres') {
      await sql`set local lock_timeout = 0`.execute(transaction);
      await sql`select pg_advisory_xact_lock(${sql.lit(MIGRATION_LOCK)})`.execute(transaction);
    }
    await sql`create table if not exists versions (version integer primary key)`.execute(
      transaction,
    );
    const { rows } = await sql`select version from versions`.execute(transaction);
    checkVersion(rows.length);
    for (const [index, statementsFor] of MIGRATIONS.entries()) {
      if (index < rows.length) continue;
      for (const statement of statementsFor(dialect)) await sql.raw(statement).execute(transaction);
      await sql`insert into versions values (${sql.lit(index + 1)})`.execute(transaction);
    }
  });
}
