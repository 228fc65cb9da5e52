import { z } from 'zod';

import { momentOf } from '../context.ts';
import { backUp, restore } from '../database/backups.ts';
import { noteRestore } from '../database/restore-notice.ts';
import { storageOf, withStorage, type StorageFlags } from './storage.ts';

function folderOf(flags: StorageFlags): string {
  const storage = storageOf(flags);
  if ('folder' in storage) return storage.folder;
  throw new Error('DATABASE_URL is set. Use pg_dump and pg_restore for PostgreSQL.');
}

/** The `backup` command. */
export async function backUpTo(file: string, flags: StorageFlags): Promise<void> {
  await backUp(folderOf(flags), file, Date.now());
  console.log(`The backup is in ${file}.`);
}

/** The `restore` command. */
export async function restoreFrom(file: string, flags: StorageFlags): Promise<void> {
  const { takenAtMs, aside } = await restore(folderOf(flags), file, Date.now());
  console.log(`The database is back at ${momentOf(takenAtMs)}. Phones will send what it lacks.`);
  if (aside !== null) console.log(`The one that it replaces is now ${aside}.`);
}

/** The `note-restore` command. */
export function noteRestoreTo(moment: string, flags: StorageFlags): Promise<void> {
  if (!z.iso.datetime({ offset: true }).safeParse(moment).success)
    throw new Error('Give the moment with its time zone, such as 2027-01-05T22:00:00+02:00.');
  return withStorage(flags, async (context) => {
    await noteRestore(context, Date.parse(moment));
    console.log('The console will tell the office.');
  });
}
