// What the npm scripts run. It needs nothing installed, and no Node later than 20.
import { join } from 'node:path';

import { EVERYTHING, SERVER } from './builds.js';
import { prepare } from './packing.js';
import { ROOT, run, say, Stop } from './processes.js';
import { setUp } from './set-up.js';
import { CHECKS, choose, runSuites, TESTS } from './suites.js';

/**
 * Runs one of the project's programs in the folder where the user typed the command.
 * @param {string} file
 * @param {string[]} args
 * @param {typeof EVERYTHING} builds
 */
async function runProgram(file, args, builds) {
  await setUp(builds);
  return run('node', [join(ROOT, file), ...args], { cwd: process.env.INIT_CWD ?? process.cwd() });
}

/**
 * @param {typeof TESTS} suites
 * @param {string[]} words
 */
async function runChosen(suites, [name, ...args]) {
  const chosen = choose(suites, name);
  // Tests make their own databases, and must never find a real one.
  delete process.env.DATABASE_URL;
  const runnable = chosen.filter(([, { needs }]) => needs === undefined || needs.find());
  await setUp([...new Set(runnable.flatMap(([, { builds = [] }]) => builds))]);
  return runSuites(chosen, args);
}

/** @param {string[]} words */
function launch([script, ...args]) {
  if (script === 'test') return runChosen(TESTS, args);
  if (script === 'check') return runChosen(CHECKS, args);
  if (script === 'prepare') return prepare();
  if (script === 'run') return runProgram(args[0] ?? '', args.slice(1), EVERYTHING);
  return runProgram('launcher/installed.js', args, args[0] === 'serve' ? EVERYTHING : [SERVER]);
}

try {
  process.exitCode = await launch(process.argv.slice(2));
} catch (error) {
  if (!(error instanceof Stop)) throw error;
  if (error.message !== '') say(error.message);
  process.exitCode = error.exitCode;
}
