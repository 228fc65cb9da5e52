import type { Databases } from '@harvest/field';
import { openDatabaseAsync } from 'expo-sqlite';

import { createConnection } from './connection.ts';

/** SQLite files in the app's own folder. */
export function createDatabases(): Databases {
  return {
    open: async (fileName) =>
      createConnection(await openDatabaseAsync(fileName, { useNewConnection: true })),
  };
}
