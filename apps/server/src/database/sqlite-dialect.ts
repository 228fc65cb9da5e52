import { DatabaseSync, type SQLInputValue } from 'node:sqlite';

import { CompiledQuery, SqliteDialect, type Dialect, type SqliteStatement } from 'kysely';

/** How long to wait for another process, such as an import, to finish its write. */
const BUSY_TIMEOUT_MS = 10_000;
const MAX_KEPT_STATEMENTS = 500;

function prepare(database: DatabaseSync, sql: string): SqliteStatement {
  const statement = database.prepare(sql);
  const names = statement.columns().map(({ name }) => name);
  const blank = Object.fromEntries<unknown>(names.map((name) => [name, null]));
  // The objects that `node:sqlite` makes itself are hash tables, slow both to make and to read.
  statement.setReturnArrays(true);
  function rowOf(values: Record<number, unknown>): unknown {
    const row = { ...blank };
    names.forEach((name, place) => (row[name] = values[place]));
    return row;
  }
  // The tables' types, which Kysely has checked the query against, hold only these values.
  const valuesOf = (parameters: readonly unknown[]): SQLInputValue[] =>
    parameters as SQLInputValue[];
  return {
    reader: names.length > 0,
    all: (parameters) => statement.all(...valuesOf(parameters)).map(rowOf),
    run: (parameters) => statement.run(...valuesOf(parameters)),
    *iterate(parameters) {
      for (const values of statement.iterate(...valuesOf(parameters))) yield rowOf(values);
    },
  };
}

/** Kysely on `node:sqlite`, with every commit on disk before it returns. */
export function createSqliteDialect(path: string): Dialect {
  const database = new DatabaseSync(path, { timeout: BUSY_TIMEOUT_MS });
  database.exec('pragma journal_mode = wal; pragma synchronous = full');
  const kept = new Map<string, SqliteStatement>();
  const dialect = new SqliteDialect({
    database: {
      close: () => {
        database.close();
      },
      prepare(sql) {
        if (kept.size >= MAX_KEPT_STATEMENTS) kept.clear();
        const statement = kept.get(sql) ?? prepare(database, sql);
        kept.set(sql, statement);
        return statement;
      },
    },
  });
  const driver = dialect.createDriver();
  // A transaction that first reads would fail at its first write if another process had written since.
  driver.beginTransaction = async (connection) => {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  };
  dialect.createDriver = () => driver;
  return dialect;
}
