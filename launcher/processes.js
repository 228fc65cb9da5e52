import { spawn } from 'node:child_process';
import { constants } from 'node:os';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

const SIGNALS = /** @type {const} */ (['SIGINT', 'SIGTERM', 'SIGHUP']);
const PARENT_CHECK_MS = 250;

/** Ends the launcher with one line, or with none, and an exit code. */
export class Stop extends Error {
  /**
   * @param {string} message
   * @param {number} [exitCode]
   */
  constructor(message, exitCode = 1) {
    super(message);
    this.exitCode = exitCode;
  }
}

/**
 * Shows progress, away from the command's own output.
 * @param {string} text
 */
export function say(text) {
  process.stderr.write(`${text}\n`);
}

/**
 * npm runs a script through a shell, which on Debian dies of a signal without passing it on.
 * @param {() => void} onOrphaned
 */
function watchParent(onOrphaned) {
  const parent = process.ppid;
  const isUnderNpm = process.env.npm_lifecycle_event !== undefined;
  return setInterval(() => {
    if (isUnderNpm && process.ppid !== parent) onOrphaned();
  }, PARENT_CHECK_MS);
}

/**
 * Runs a program with signals passed on, and waits for it. After a signal nothing more is run.
 * @param {string} program
 * @param {string[]} args
 * @param {import('node:child_process').SpawnOptions} [options]
 * @returns {Promise<number>} its exit code
 */
export function run(program, args, options = {}) {
  // On Windows npm is a batch file, which only a shell can start.
  const shell = process.platform === 'win32' && program === 'npm';
  const child = spawn(program, args, { cwd: ROOT, stdio: 'inherit', shell, ...options });
  let wasSignalled = false;
  /** @param {NodeJS.Signals} [signal] */
  function passOn(signal = 'SIGTERM') {
    wasSignalled = true;
    child.kill(signal);
  }
  for (const signal of SIGNALS) process.on(signal, passOn);
  const watch = watchParent(passOn);
  return new Promise((resolve, reject) => {
    child.on('error', reject);
    child.on('exit', (code, signal) => {
      const exitCode = code ?? 128 + constants.signals[signal ?? 'SIGTERM'];
      if (wasSignalled) reject(new Stop('', exitCode));
      else resolve(exitCode);
    });
  }).finally(() => {
    clearInterval(watch);
    for (const signal of SIGNALS) process.off(signal, passOn);
  });
}

/**
 * Runs a step of the set-up, with all its output on standard error. Throws if it fails.
 * @param {string} what
 * @param {string} program
 * @param {string[]} args
 */
export async function runStep(what, program, args) {
  say(`${what}…`);
  if ((await run(program, args, { stdio: ['ignore', 2, 2] })) !== 0)
    throw new Stop(`${what} failed.`);
}
