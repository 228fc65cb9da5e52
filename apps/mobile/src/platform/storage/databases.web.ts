import type { Databases } from '@harvest/field';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { pause } from '../clock.ts';
import { createConnection } from './connection.ts';

/** After a reload, the old page takes a moment to let go of its lock and then of its files. */
const HANDOVER_MS = 2000;
const OPEN_TRIES = 10;
const SPARE_FILES = 24;

/** expo-sqlite's worker holds every file until the page ends, so the lock is held as long. */
function claimFiles(): Promise<boolean> {
  return new Promise((resolve) => {
    navigator.locks
      .request('harvest-stores', { signal: AbortSignal.timeout(HANDOVER_MS) }, () => {
        resolve(true);
        return new Promise<never>(() => undefined);
      })
      .catch(() => {
        resolve(false);
      });
  });
}

/**
 * expo-sqlite keeps databases and their journals in a pool of six files, too few for a phone that
 * several people share. It adopts any empty file that it finds in the pool's folder.
 */
async function enlargeFilePool(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const pool = await root.getDirectoryHandle('expo-sqlite', { create: true });
  const names = Array.from({ length: SPARE_FILES }, (_, index) => `slot-${String(index)}`);
  await Promise.all(names.map((name) => pool.getFileHandle(name, { create: true })));
}

async function openPatiently(fileName: string, triesLeft: number): Promise<SQLiteDatabase> {
  try {
    return await openDatabaseAsync(fileName, { useNewConnection: true });
  } catch (error) {
    if (triesLeft === 1) throw error;
    await pause(HANDOVER_MS / OPEN_TRIES);
    return openPatiently(fileName, triesLeft - 1);
  }
}

/** SQLite files in the browser's private file system, for one tab at a time. */
export function createDatabases(): Databases {
  let hasFiles = false;
  return {
    async open(fileName) {
      hasFiles ||= await claimFiles();
      if (!hasFiles) return 'in_use';
      await enlargeFilePool();
      const database = await openPatiently(fileName, OPEN_TRIES);
      // There is no shared memory here, and without it SQLite keeps a WAL only in this mode.
      await database.execAsync('pragma locking_mode = exclusive');
      return createConnection(database);
    },
  };
}
