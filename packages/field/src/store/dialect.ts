// Kysely sorts with toSorted, which Hermes lacks.
import 'core-js/actual/array/to-sorted.js';

import {
  CompiledQuery,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
} from 'kysely';

import type { SqlConnection, SqlValue } from '../ports.ts';

function createDriver(sqlite: SqlConnection): Driver {
  const connection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
      // The tables' types, which Kysely has checked the query against, hold only these values.
      return { rows: (await sqlite.query(sql, parameters as SqlValue[])) as Row[] };
    },
    streamQuery() {
      throw new Error('The store does not stream.');
    },
  };
  const run = (sql: string) => async (): Promise<void> => {
    await connection.executeQuery(CompiledQuery.raw(sql));
  };
  return {
    init: () => Promise.resolve(),
    acquireConnection: () => Promise.resolve(connection),
    releaseConnection: () => Promise.resolve(),
    beginTransaction: run('begin immediate'),
    commitTransaction: run('commit'),
    rollbackTransaction: run('rollback'),
    destroy: () => sqlite.close(),
  };
}

/** Kysely over the one connection. Its SQLite adapter lets one query or transaction run at a time. */
export function createDialect(sqlite: SqlConnection): Dialect {
  return {
    createDriver: () => createDriver(sqlite),
    createAdapter: () => new SqliteAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (database) => new SqliteIntrospector(database),
  };
}
