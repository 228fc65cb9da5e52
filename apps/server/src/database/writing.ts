import { CompiledQuery } from 'kysely';
import pg from 'pg';

import type { Context } from '../context.ts';
import type { Tables } from './tables.ts';

/** Far below either database's limit on the parameters of a statement. */
const ROWS_PER_STATEMENT = 500;
/** A unique violation and a deadlock: another transaction got there first, and can now be seen. */
const LOST_RACE = ['23505', '40P01'];
const MAX_TRIES = 4;

/** Splits a list into pieces that fit one statement. */
export function chunks<Item>(items: readonly Item[], size = ROWS_PER_STATEMENT): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

/** Runs the work in a transaction, or in the one that the context is already in. */
export async function transact<Value>(
  context: Context,
  work: (within: Context) => Promise<Value>,
): Promise<Value> {
  if (context.db.isTransaction) return work(context);
  for (let tries = 1; ; tries += 1) {
    try {
      return await context.db.transaction().execute((db) => work({ ...context, db }));
    } catch (error) {
      const isRace = error instanceof pg.DatabaseError && LOST_RACE.includes(error.code ?? '');
      if (!isRace || tries === MAX_TRIES) throw error;
    }
  }
}

/**
 * Inserts any number of rows that have the same columns. The statement is written out here, because
 * Kysely takes longer to build it than SQLite takes to run it.
 */
export async function insertRows<Table extends keyof Tables>(
  { db, dialect }: Context,
  table: Table,
  rows: readonly Tables[Table][],
  onConflict = '',
): Promise<void> {
  const [first] = rows;
  if (first === undefined) return;
  const columns = Object.keys(first) as (keyof Tables[Table] & string)[];
  for (const some of chunks(rows)) {
    const values: unknown[] = [];
    const mark = (value: unknown): string => {
      const place = values.push(value);
      return dialect === 'postgres' ? `$${String(place)}` : '?';
    };
    const tuples = some.map((row) => `(${columns.map((column) => mark(row[column])).join()})`);
    const sql = `insert into "${table}" ("${columns.join('","')}") values ${tuples.join()} ${onConflict}`;
    await db.executeQuery(CompiledQuery.raw(sql, values));
  }
}
