import type { Secrets, TextStore } from '@harvest/field';
import { openDB, type DBSchema, type IDBPDatabase } from 'idb';

interface Schema extends DBSchema {
  texts: { key: string; value: string };
}

/** IndexedDB with strict durability, because localStorage loses recent writes if the browser is killed. */
function createTextStore(name: string): TextStore {
  // A connection for each use, since a browser may close one that is kept while the app is away.
  async function withDatabase<Value>(
    work: (database: IDBPDatabase<Schema>) => Promise<Value>,
  ): Promise<Value> {
    const database = await openDB<Schema>(name, 1, {
      upgrade: (created) => created.createObjectStore('texts'),
    });
    return work(database).finally(() => {
      database.close();
    });
  }

  const write = (key: string, text: string | null): Promise<void> =>
    withDatabase(async (database) => {
      const { store, done } = database.transaction('texts', 'readwrite', { durability: 'strict' });
      await Promise.all([text === null ? store.delete(key) : store.put(text, key), done]);
    });

  return {
    get: (key) => withDatabase(async (database) => (await database.get('texts', key)) ?? null),
    set: write,
    remove: (key) => write(key, null),
  };
}

export const preferences = createTextStore('harvest-preferences');

/** A browser has no secure storage, so the password's hash has only its cost to guard it. */
export const secrets: Secrets = {
  ...createTextStore('harvest-secrets'),
  passwordHashCost: 2 ** 16,
};
