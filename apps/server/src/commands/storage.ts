import { resolve } from 'node:path';

import type { Context } from '../context.ts';
import { openContext, type Storage } from '../database/open.ts';
import { messageOf } from '../problem.ts';

export interface StorageFlags {
  data?: string;
  demo?: boolean;
}

/** PostgreSQL if `DATABASE_URL` is set, and otherwise the embedded database. */
export function storageOf({ data, demo }: StorageFlags): Storage {
  const url = process.env.DATABASE_URL;
  return url ? { url } : { folder: resolve(data ?? (demo ? '.data/demo' : '.data/farm')) };
}

async function openStorage(storage: Storage): Promise<Context> {
  try {
    return await openContext(storage);
  } catch (cause) {
    const where = 'url' in storage ? 'at DATABASE_URL' : `in ${storage.folder}`;
    throw new Error(`Cannot open the database ${where}: ${messageOf(cause)}`, { cause });
  }
}

/** Runs a command on the database, and closes it whatever happens. */
export async function withStorage(
  flags: StorageFlags,
  run: (context: Context) => Promise<void>,
): Promise<void> {
  const context = await openStorage(storageOf(flags));
  await run(context).finally(() => context.db.destroy());
}
