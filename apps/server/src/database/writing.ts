import { chunks as piecesOf } from '@harvest/domain';
import { CompiledQuery, sql, type RawBuilder } from 'kysely';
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
  return piecesOf(items, size);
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
 * The condition that a row is the organisation's and has one of these texts, however many they are.
 * Subqueries hide the values from PostgreSQL's planner: for a long list, or a farm that is newer than
 * its statistics, it would otherwise read all of the farm's rows.
 */
export function isAmong(
  { dialect }: Context,
  orgId: string,
  column: string,
  texts: string[],
): RawBuilder<boolean> {
  const [name, list] = [sql.ref(column), JSON.stringify(texts)];
  return dialect === 'postgres'
    ? sql`"orgId" = (select ${orgId}::text) and ${name} = any(array(select json_array_elements_text(${list})))`
    : sql`"orgId" = ${orgId} and ${name} in (select value from json_each(${list}))`;
}

/**
 * Inserts any number of rows that have the same columns. The statement is written out here, because
 * Kysely takes longer to build it than the database takes to run it. `tail` may return some columns.
 */
export async function insertRows<Table extends keyof Tables>(
  { db, dialect }: Context,
  table: Table,
  rows: readonly Tables[Table][],
  tail = '',
): Promise<Partial<Tables[Table]>[]> {
  const columns = Object.keys(rows[0] ?? {}) as (keyof Tables[Table] & string)[];
  const names = `"${columns.join('","')}"`;
  const returned: Partial<Tables[Table]>[] = [];
  for (const some of chunks(rows)) {
    // PostgreSQL takes one long parameter far quicker than a thousand short ones.
    const [source, parameters] =
      dialect === 'postgres'
        ? [
            `select ${names} from json_populate_recordset(null::"${table}", $1)`,
            [JSON.stringify(some)],
          ]
        : [
            `values ${some.map(() => `(?${',?'.repeat(columns.length - 1)})`).join()}`,
            some.flatMap((row) => columns.map((column) => row[column])),
          ];
    const insert = CompiledQuery.raw(
      `insert into "${table}" (${names}) ${source} ${tail}`,
      parameters,
    );
    returned.push(...(await db.executeQuery<Partial<Tables[Table]>>(insert)).rows);
  }
  return returned;
}
