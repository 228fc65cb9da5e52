import { rmSync } from 'node:fs';
import { delimiter, dirname, join } from 'node:path';

import { ROOT, runStep, Stop } from './processes.js';
import { findProgram } from './programs.js';
import { alone, ifChanged } from './stamps.js';

const TOOLCHAIN = join(ROOT, '.toolchain');
const STAMP = '.stamp';

const BUILDS = [
  {
    what: 'Building the phone app for browsers',
    app: 'apps/mobile',
    script: 'build:web',
    uses: ['packages'],
  },
  {
    what: 'Building the office console',
    app: 'apps/office',
    script: 'build',
    uses: ['packages/domain'],
  },
];

/**
 * Node 24.7 is the first with argon2.
 * @param {string} version
 */
export function isRecentNode(version) {
  const [major = 0, minor = 0] = version.split('.').map(Number);
  return major > 24 || (major === 24 && minor >= 7);
}

/** @returns {Promise<string>} the path of a Node that can run the project */
async function provideNode() {
  if (isRecentNode(process.versions.node)) return process.execPath;
  const prefix = join(TOOLCHAIN, 'node');
  await ifChanged(join(prefix, STAMP), [], async () => {
    if (findProgram('micromamba') === undefined) {
      throw new Stop(
        `Install Node 24.7 or later from https://nodejs.org (this is ${process.version}).`,
      );
    }
    rmSync(prefix, { recursive: true, force: true });
    const args = [
      'create',
      '--yes',
      '--quiet',
      '--prefix',
      prefix,
      '--channel',
      'conda-forge',
      'nodejs>=24.7,<25',
    ];
    await runStep('Getting Node 24 from conda-forge', 'micromamba', args);
  });
  return join(prefix, 'bin', 'node');
}

/**
 * Gets Node, the packages and, if asked, the browser builds, each only if it is missing or stale.
 * Every program that is run afterwards finds that Node and the packages' commands first.
 * @param {{ build: boolean }} needs
 */
export function setUp({ build }) {
  return alone(join(TOOLCHAIN, 'lock'), async () => {
    const folders = [
      dirname(await provideNode()),
      join(ROOT, 'node_modules', '.bin'),
      process.env.PATH,
    ];
    Object.assign(process.env, {
      PATH: folders.join(delimiter),
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    });
    const lockfile = join(ROOT, 'package-lock.json');
    await ifChanged(join(ROOT, 'node_modules', STAMP), [lockfile], () =>
      runStep('Installing packages', 'npm', [
        'ci',
        '--include=dev',
        '--no-audit',
        '--no-fund',
        '--loglevel=error',
      ]),
    );
    for (const { what, app, script, uses } of build ? BUILDS : []) {
      const inputs = [lockfile, ...[app, ...uses].map((folder) => join(ROOT, folder))];
      await ifChanged(join(ROOT, app, 'dist', STAMP), inputs, () =>
        runStep(what, 'npm', ['run', '-s', script, '-w', app]),
      );
    }
  });
}
