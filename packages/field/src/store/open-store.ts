import { accept, refuse, type Result } from '@harvest/domain';
import { Kysely, sql } from 'kysely';

import { derivedId } from '../ids.ts';
import type { Databases } from '../ports.ts';
import { createDialect } from './dialect.ts';
import { migrate, readVersion, STORE_VERSION } from './migrations.ts';
import { createStore, type Store } from './store.ts';
import type { Tables } from './tables.ts';

/** Why a store cannot be used. In each case the file is left as it is. */
export type StoreProblem = 'in_use' | 'newer' | 'unreadable';

/** Each server and user has a file of their own, so that nobody is shown another's queue. */
export function storeFileName(serverAddress: string, userId: string): string {
  return `bags-${derivedId(serverAddress, userId)}.db`;
}

/** Opens a store so that each commit is on disk before it returns. Rejects if it is damaged. */
export async function openStore(
  databases: Databases,
  fileName: string,
): Promise<Result<Store, StoreProblem>> {
  const connection = await databases.open(fileName);
  if (connection === 'in_use') return refuse('in_use');
  const database = new Kysely<Tables>({ dialect: createDialect(connection) });
  let store: Store | null = null;
  try {
    const version = await readVersion(database);
    if (version > STORE_VERSION) return refuse('newer');
    await sql`pragma journal_mode = wal`.execute(database);
    await sql`pragma synchronous = full`.execute(database);
    await migrate(database, version);
    store = createStore(database);
    return accept(store);
  } finally {
    if (store === null) await connection.close();
  }
}
