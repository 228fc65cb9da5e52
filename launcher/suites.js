import { EVERYTHING, SERVER } from './builds.js';
import { run, say, Stop } from './processes.js';
import { findChromium, findPostgres, findProgram } from './programs.js';

/**
 * @typedef {object} Suite
 * @property {string[]} command
 * @property {{ find: () => string | undefined, how: string }} [needs]
 * @property {typeof EVERYTHING} [builds]
 */

/** @param {string} project */
const vitest = (project) => ['npm', 'exec', '--', 'vitest', 'run', '--project', project];

/** @type {Record<string, Suite>} */
export const TESTS = {
  unit: { command: vitest('unit'), builds: [SERVER] },
  hermes: { command: vitest('hermes') },
  postgres: {
    command: vitest('postgres'),
    builds: [SERVER],
    needs: {
      find: findPostgres,
      how: 'install PostgreSQL (on Debian: apt-get install postgresql)',
    },
  },
  traced: {
    command: vitest('traced'),
    builds: [SERVER],
    needs: {
      find: () => findProgram('strace') && findPostgres(),
      how: 'install strace and PostgreSQL (on Debian: apt-get install strace postgresql)',
    },
  },
  native: {
    command: ['npm', 'run', '-s', 'test:native', '-w', 'apps/mobile', '--'],
    builds: [SERVER],
  },
  browser: {
    command: ['npm', 'exec', '--', 'playwright', 'test'],
    needs: {
      find: () => findProgram('pdftoppm') && findChromium(),
      how: 'install Chromium and Poppler (on Debian: apt-get install chromium-headless-shell poppler-utils)',
    },
    builds: EVERYTHING,
  },
  package: { command: vitest('package'), builds: EVERYTHING },
};

/** @type {Record<string, Suite>} */
export const CHECKS = {
  format: { command: ['npm', 'exec', '--', 'prettier', '--check', '--log-level=warn', '.'] },
  lint: { command: ['npm', 'exec', '--', 'eslint', '--max-warnings=0'] },
  types: {
    command: [
      'npm',
      'run',
      '-s',
      'typecheck',
      '--workspaces',
      '--include-workspace-root',
      '--if-present',
    ],
  },
  imports: { command: ['npm', 'exec', '--', 'depcruise', 'apps', 'packages'] },
  unused: { command: ['npm', 'exec', '--', 'knip'] },
  messages: { command: ['npm', 'run', '-s', 'check:messages', '--workspaces', '--if-present'] },
  bundles: { command: ['npm', 'run', '-s', 'check:bundles', '-w', 'apps/mobile'] },
};

/**
 * All the suites, or the one that is named.
 * @param {Record<string, Suite>} suites
 * @param {string | undefined} name
 */
export function choose(suites, name) {
  const chosen = Object.entries(suites).filter(([each]) => name === undefined || each === name);
  if (chosen.length === 0)
    throw new Stop(`There is no ${name ?? ''}. Choose from: ${Object.keys(suites).join(', ')}.`);
  return chosen;
}

/**
 * Runs each suite, and ends with a line for each. In CI one that has to be left out is a failure.
 * @param {[string, Suite][]} suites
 * @param {string[]} args
 * @returns {Promise<number>} the exit code
 */
export async function runSuites(suites, args) {
  const lines = [];
  let hasFailed = false;
  for (const [name, { command, needs }] of suites) {
    if (needs !== undefined && needs.find() === undefined) {
      lines.push(`${name}: LEFT OUT. To run it, ${needs.how}.`);
      hasFailed ||= process.env.CI === 'true';
      continue;
    }
    say(`\n== ${name}`);
    const [program = '', ...own] = command;
    const startedMs = Date.now();
    const isPass = (await run(program, [...own, ...args])) === 0;
    lines.push(
      `${name}: ${isPass ? 'passed' : 'FAILED'} in ${String(Math.round((Date.now() - startedMs) / 1000))} s`,
    );
    hasFailed ||= !isPass;
  }
  say(['', ...lines].join('\n'));
  return Number(hasFailed);
}
