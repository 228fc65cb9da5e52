import { randomBytes } from 'node:crypto';
import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';

import { CompiledQuery, Kysely, PostgresDialect, type Dialect } from 'kysely';
import pg from 'pg';

import type { Context, Nature } from '../context.ts';
import { migrate } from './migrations.ts';
import { createSqliteDialect } from './sqlite-dialect.ts';
import type { Database, Tables } from './tables.ts';

export const DATABASE_FILE = 'harvest.db';
const CONNECT_TIMEOUT_MS = 10_000;

const POSTGRES_SETTINGS = [
  // A host may have turned this off, but a reply promises that the bags are on disk.
  `select set_config('synchronous_commit', 'on', false)
    where current_setting('synchronous_commit') = 'off'`,
  // A server that freezes must not keep the others from an instruction, by its lock or by its place in the queue.
  `set idle_in_transaction_session_timeout = '10s'`,
  `set lock_timeout = '9s'`,
];

export type Storage = { folder: string } | { url: string };

const REAL_NATURE: Nature = { nowMs: Date.now, randomBytes };

function postgresDialect(url: string): Dialect {
  const types = new pg.TypeOverrides();
  // Moments and sums are 64-bit, and far inside what a JavaScript number holds exactly.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({
    connectionString: url,
    types,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  // A connection that breaks is dropped from the pool, and fails the query that is using it, if any.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));
  return new PostgresDialect({
    pool,
    async onCreateConnection(connection) {
      for (const setting of POSTGRES_SETTINGS)
        await connection.executeQuery(CompiledQuery.raw(setting));
    },
  });
}

function sqliteDialect(folder: string): Dialect {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const path = join(folder, DATABASE_FILE);
  // It holds the signing key, and SQLite gives its journal the same mode.
  closeSync(openSync(path, 'a', 0o600));
  return createSqliteDialect(path);
}

async function loadKey(db: Database, nature: Nature): Promise<Context['key']> {
  const made = Buffer.from(nature.randomBytes(32)).toString('base64');
  await db
    .insertInto('server')
    .values({ name: 'signingKey', value: made })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const kept = db.selectFrom('server').where('name', '=', 'signingKey').select('value');
  const bytes = Buffer.from((await kept.executeTakeFirstOrThrow()).value, 'base64');
  return crypto.subtle.importKey('raw', bytes, { name: 'HMAC', hash: 'SHA-256' }, false, [
    'sign',
    'verify',
  ]);
}

/** Opens the database, or makes it, and brings it up to date. End it with `db.destroy()`. */
export async function openContext(storage: Storage, nature = REAL_NATURE): Promise<Context> {
  const dialect = 'url' in storage ? 'postgres' : 'sqlite';
  const db = new Kysely<Tables>({
    dialect: 'url' in storage ? postgresDialect(storage.url) : sqliteDialect(storage.folder),
  });
  try {
    await migrate({ db, dialect });
    return { ...nature, db, dialect, key: await loadKey(db, nature) };
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
