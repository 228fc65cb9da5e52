import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { say } from './processes.js';

/** What a build makes, and what cannot change what it makes. */
const NOT_AN_INPUT = /^(\.|dist|node_modules$|testing$|android$|ios$|expo-env)|[.-]test\.\w+$/;
const LOCK_POLL_MS = 200;

/**
 * @param {string} path
 * @returns {string[]}
 */
function filesUnder(path) {
  if (!statSync(path).isDirectory()) return [path];
  const names = readdirSync(path).filter((name) => !NOT_AN_INPUT.test(name));
  return names.sort().flatMap((name) => filesUnder(join(path, name)));
}

/**
 * @param {string} path
 * @returns {string | null}
 */
function contentOf(path) {
  return existsSync(path) ? readFileSync(path, 'utf8') : null;
}

/** @param {string} lock */
function isAbandoned(lock) {
  try {
    const pid = Number(contentOf(lock));
    // A full disk or a power cut leaves a lock with nothing in it.
    if (!(pid > 0)) return Date.now() - statSync(lock).mtimeMs > LOCK_POLL_MS;
    return !process.kill(pid, 0);
  } catch (error) {
    return error instanceof Error && 'code' in error && error.code === 'ESRCH';
  }
}

/**
 * Keeps two launchers from installing or building over each other.
 * @param {string} lock
 * @param {() => Promise<void>} work
 */
export async function alone(lock, work) {
  mkdirSync(dirname(lock), { recursive: true });
  for (let polls = 0; ; polls += 1) {
    try {
      writeFileSync(lock, String(process.pid), { flag: 'wx' });
      break;
    } catch (error) {
      if (!(error instanceof Error && 'code' in error && error.code === 'EEXIST')) throw error;
      if (isAbandoned(lock)) rmSync(lock, { force: true });
      else if (polls === 1) say('Waiting for another launcher to finish setting up…');
      await setTimeout(LOCK_POLL_MS);
    }
  }
  await work().finally(() => {
    rmSync(lock, { force: true });
  });
}

/**
 * Does the work unless it was finished with these very inputs. The stamp lies among the work's
 * output, so that deleting the output or interrupting the work has it done again.
 * @param {string} stamp
 * @param {string[]} inputs files and folders
 * @param {() => Promise<void>} work
 */
export async function ifChanged(stamp, inputs, work) {
  const hash = createHash('sha256');
  for (const file of inputs.flatMap(filesUnder)) hash.update(file).update(readFileSync(file));
  const fingerprint = hash.digest('hex');
  if (contentOf(stamp) === fingerprint) return;
  rmSync(stamp, { force: true });
  await work();
  writeFileSync(stamp, fingerprint);
}
