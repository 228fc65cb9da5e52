// expo-sqlite's native half, on real files through node:sqlite.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { DatabaseSync, type SQLInputValue, type StatementSync } from 'node:sqlite';

const root = mkdtempSync(path.join(tmpdir(), 'harvest-phone-'));
const connections = new Map<NativeDatabase, DatabaseSync>();
let folder = root;

export const disk = {
  /** While it is full, every write fails. */
  isFull: false,
  /** Calls to the native side. */
  trips: 0,
  /** Statements that are prepared and not yet finalised. */
  statements: 0,
  reset(): void {
    // The key-value store never closes its connection, so it is emptied in place.
    const keyValue = [...connections].find(([{ file }]) => file.endsWith('ExpoSQLiteStorage'));
    const table = keyValue?.[1].prepare("select 1 from sqlite_master where name = 'storage'").get();
    if (table) keyValue?.[1].exec('delete from storage');
    folder = mkdtempSync(path.join(root, 'disk-'));
    Object.assign(disk, { isFull: false, trips: 0, statements: 0 });
  },
};

/** Closes and deletes every database. */
export function removeDisk(): void {
  for (const connection of connections.values()) connection.close();
  connections.clear();
  rmSync(root, { recursive: true });
}

function reach(database: NativeDatabase): DatabaseSync {
  const connection = connections.get(database);
  if (connection === undefined) throw new Error('Access to closed resource');
  disk.trips += 1;
  return connection;
}

class NativeStatement {
  prepared: StatementSync | null = null;
  rows: unknown[][] = [];
  lastError: unknown = null;

  async runAsync(database: NativeDatabase, parameters: Record<string, SQLInputValue>) {
    const connection = reach(database);
    if (this.prepared === null) throw new Error('Access to closed resource');
    try {
      const isWrite = /^\s*(insert|update|delete)/i.test(this.prepared.sourceSQL);
      if (disk.isFull && isWrite) throw new Error('database or disk is full');
      this.rows = this.prepared.all(...Object.values(parameters)).map((row) => Object.values(row));
      this.lastError = null;
    } catch (error) {
      this.lastError = error;
      throw error;
    }
    const counts = connection
      .prepare('select changes() changes, last_insert_rowid() lastInsertRowId')
      .get();
    return { ...counts, firstRowValues: this.rows.shift() ?? [] };
  }

  async stepAsync(database: NativeDatabase) {
    reach(database);
    return this.rows.shift() ?? null;
  }

  async getAllAsync(database: NativeDatabase) {
    reach(database);
    return this.rows.splice(0);
  }

  async getColumnNamesAsync() {
    disk.trips += 1;
    return this.prepared?.columns().map(({ name }) => name);
  }

  /** As in SQLite, this repeats the error of the statement's last run. */
  async finalizeAsync(database: NativeDatabase) {
    reach(database);
    this.prepared = null;
    disk.statements -= 1;
    if (this.lastError !== null) throw this.lastError;
  }
}

class NativeDatabase {
  readonly file: string;

  constructor(databasePath: string) {
    this.file = path.join(folder, path.basename(databasePath));
  }

  async initAsync() {
    connections.set(this, new DatabaseSync(this.file));
  }

  async execAsync(sql: string) {
    reach(this).exec(sql);
  }

  async prepareAsync(statement: NativeStatement, sql: string) {
    statement.prepared = reach(this).prepare(sql);
    disk.statements += 1;
  }

  async isInTransactionAsync() {
    return reach(this).isTransaction;
  }

  async closeAsync() {
    reach(this).close();
    connections.delete(this);
  }
}

export const nativeSqlite = {
  default: {
    NativeDatabase,
    NativeStatement,
    defaultDatabaseDirectory: '/SQLite',
    ensureDatabasePathExistsAsync: async () => undefined,
  },
};
