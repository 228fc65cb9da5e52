import { existsSync, statSync } from 'node:fs';
import { mkdir, open, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join, resolve } from 'node:path';
import { backup, DatabaseSync } from 'node:sqlite';

import { messageOf } from '../problem.ts';
import { checkIntegrity } from './integrity.ts';
import { checkVersion } from './migrations.ts';
import { DATABASE_FILE } from './open.ts';
import { RESTORED_TO } from './restore-notice.ts';

const TAKEN_AT = 'backupTakenAtMs';
const JOURNALS = ['-wal', '-shm'];
const DAILY = /^harvest-\d{4}-\d\d-\d\d\.db$/;
const SQLITE_BUSY = 5;
/** In one step, because a copy in several starts again whenever the server writes. */
const ALL_PAGES = 2 ** 31 - 1;

async function sync(path: string): Promise<void> {
  await using file = await open(path, 'r');
  await file.sync();
}

/** Copies a database beside `target`, has `finish` see to the copy, and only then gives it that name. */
async function copyInto(
  source: DatabaseSync,
  target: string,
  finish: (draft: string) => Promise<void> | void,
): Promise<void> {
  const draft = `${target}.${process.pid}.partial`;
  // It holds the signing key.
  await writeFile(draft, '', { mode: 0o600 });
  try {
    await backup(source, draft, { rate: ALL_PAGES });
    await finish(draft);
    await rename(draft, target);
    await sync(dirname(target));
  } finally {
    await rm(draft, { force: true });
  }
}

/** Marks a backup with when it was taken, or a restored database with where it went back to. */
function stamp(path: string, name: string, value: number): void {
  using database = new DatabaseSync(path);
  database.exec('pragma journal_mode = delete; pragma synchronous = full');
  database.prepare('delete from server where name = ?').run(TAKEN_AT);
  database.prepare('insert or replace into server values (?, ?)').run(name, String(value));
}

function holdsFarm(database: DatabaseSync): boolean {
  return database.prepare('select 1 from organisations').get() !== undefined;
}

function isBackup(file: string): boolean {
  try {
    using database = new DatabaseSync(file, { readOnly: true });
    return database.prepare('select 1 from server where name = ?').get(TAKEN_AT) !== undefined;
  } catch {
    return false;
  }
}

/** When the backup was taken. Throws unless it is whole, and one that this program can open. */
async function checkBackup(file: string): Promise<number> {
  await checkIntegrity(file);
  using source = new DatabaseSync(file, { readOnly: true });
  const value = (sql: string): unknown => Object.values(source.prepare(sql).get() ?? {})[0];
  checkVersion(Number(value('select count(*) from versions')));
  if (!holdsFarm(source)) throw new Error('It holds no farm.');
  const takenAt = value(`select value from server where name = '${TAKEN_AT}'`);
  // A database that was copied by hand has no stamp, and was last seen alive by a session.
  return Number(takenAt ?? value('select coalesce(max("lastHeardAtMs"), 0) from sessions'));
}

function refusing(outcome: string): (cause: unknown) => never {
  return (cause) => {
    throw new Error(`${outcome}: ${messageOf(cause)}`, { cause });
  };
}

/** Writes a consistent copy of the folder's database as one file, while a server may be using it. */
export async function backUp(folder: string, file: string, nowMs: number): Promise<void> {
  const path = resolve(folder, DATABASE_FILE);
  if (!existsSync(path)) throw new Error(`There is no database in ${folder}.`);
  if (['', ...JOURNALS].some((ending) => resolve(file) === path + ending))
    throw new Error('That is the database itself. Name another file.');
  if (!existsSync(dirname(resolve(file)))) throw new Error(`There is no folder ${dirname(file)}.`);
  if (existsSync(file) && statSync(file).size > 0 && !isBackup(file))
    throw new Error(`${file} exists and is not a backup. Name another file.`);
  using source = new DatabaseSync(path, { readOnly: true, timeout: 10_000 });
  await copyInto(source, file, async (draft) => {
    stamp(draft, TAKEN_AT, nowMs);
    await checkBackup(draft);
  }).catch(refusing(`The database in ${folder} was not backed up, and no backup was replaced`));
}

/** Makes the day's backup if there is none yet, and removes all but the newest `keep`. */
export async function keepDailyBackups(folder: string, keep: number, nowMs: number): Promise<void> {
  const daily = join(folder, 'backups');
  const today = join(daily, `harvest-${new Date(nowMs).toISOString().slice(0, 10)}.db`);
  if (keep === 0 || existsSync(today)) return;
  // A new server's first backup waits for its farm, or it would stand empty for the whole day.
  using database = new DatabaseSync(join(folder, DATABASE_FILE), {
    readOnly: true,
    timeout: 10_000,
  });
  if (!holdsFarm(database)) return;
  await mkdir(daily, { recursive: true, mode: 0o700 });
  await backUp(folder, today, nowMs);
  const names = (await readdir(daily)).sort();
  const stale = names.filter((name) => DAILY.test(name)).slice(0, -keep);
  const unfinished = names.filter((name) => /\.partial(-journal)?$/.test(name));
  for (const name of [...stale, ...unfinished]) await rm(join(daily, name));
}

async function setAside(path: string, aside: string): Promise<void> {
  try {
    using database = new DatabaseSync(path);
    // Leaving write-ahead mode needs the only connection, and folds the journal into the file.
    database.exec('pragma journal_mode = delete');
  } catch (cause) {
    // One that is too damaged to open is set aside as it is.
    if (cause instanceof Error && 'errcode' in cause && cause.errcode === SQLITE_BUSY)
      throw new Error('The database is in use. Stop the server first.', { cause });
  }
  for (const ending of ['', ...JOURNALS].filter((each) => existsSync(path + each)))
    await rename(path + ending, aside + ending);
}

/** Puts a backup in the database's place. Gives its moment, and where the old database now is. */
export async function restore(
  folder: string,
  file: string,
  nowMs: number,
): Promise<{ takenAtMs: number; aside: string | null }> {
  const takenAtMs = await checkBackup(file).catch(
    refusing(`${file} cannot be restored, and nothing was changed`),
  );
  using source = new DatabaseSync(file, { readOnly: true });
  const path = resolve(folder, DATABASE_FILE);
  const moment = new Date(nowMs).toISOString().replaceAll(':', '');
  const aside = existsSync(path) ? resolve(folder, `replaced-${moment}.db`) : null;
  await mkdir(folder, { recursive: true, mode: 0o700 });
  await copyInto(source, path, async (draft) => {
    stamp(draft, RESTORED_TO, takenAtMs);
    if (aside !== null) await setAside(path, aside);
  });
  return { takenAtMs, aside };
}
