import { join } from 'node:path';
import { DatabaseSync, type StatementSync } from 'node:sqlite';

import type { Databases, SqlConnection } from '../ports.ts';

function connect(path: string): SqlConnection {
  const database = new DatabaseSync(path);
  const statements = new Map<string, StatementSync>();
  return {
    query: (sql, parameters) =>
      new Promise((resolve) => {
        const statement = statements.get(sql) ?? database.prepare(sql);
        statements.set(sql, statement);
        resolve(statement.all(...parameters));
      }),
    close() {
      if (database.isOpen) database.close();
      return Promise.resolve();
    },
  };
}

/** Real SQLite files in a folder, for running the engine under Node. */
export function createNodeDatabases(folder: string): Databases {
  return { open: (fileName) => Promise.resolve(connect(join(folder, fileName))) };
}
