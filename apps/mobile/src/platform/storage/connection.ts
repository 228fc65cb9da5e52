import type { SqlConnection } from '@harvest/field';
import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

/** Statements with a list in them differ by its length, so there is no end to their number. */
export const MAX_KEPT_STATEMENTS = 64;

/** Keeps recent statements prepared, so that saving a bag is one trip to SQLite's thread. */
export function createConnection(database: SQLiteDatabase): SqlConnection {
  /** The least recently used comes first. */
  const kept = new Map<string, SQLiteStatement>();

  async function discard(sql: string): Promise<void> {
    const statement = kept.get(sql);
    kept.delete(sql);
    // Finalising repeats the statement's last error, which its caller has already had.
    await statement?.finalizeAsync().catch(() => undefined);
  }

  async function prepare(sql: string): Promise<SQLiteStatement> {
    const statement = kept.get(sql) ?? (await database.prepareAsync(sql));
    kept.delete(sql);
    kept.set(sql, statement);
    const [oldest = sql] = kept.keys();
    if (kept.size > MAX_KEPT_STATEMENTS) await discard(oldest);
    return statement;
  }

  return {
    async query(sql, parameters) {
      const statement = await prepare(sql);
      try {
        const result = await statement.executeAsync(parameters);
        return await result.getAllAsync();
      } catch (error) {
        await discard(sql);
        throw error;
      } finally {
        // Some pragmas act when they are prepared, and would do nothing a second time.
        if (/^\s*pragma/i.test(sql)) await discard(sql);
      }
    },
    async close() {
      for (const sql of [...kept.keys()]) await discard(sql);
      await database.closeAsync();
    },
  };
}
