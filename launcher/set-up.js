import { rmSync } from 'node:fs';
import { delimiter, dirname, join } from 'node:path';

import { isRecentNode, NODE_ADVICE } from './node-version.js';
import { ROOT, runStep, Stop } from './processes.js';
import { findProgram } from './programs.js';
import { alone, ifChanged } from './stamps.js';

const TOOLCHAIN = join(ROOT, '.toolchain');
const LOCKFILE = join(ROOT, 'package-lock.json');
const STAMP = '.stamp';
const PACKAGES_STAMP = join(ROOT, 'node_modules', STAMP);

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

/** Only the package needs it. A checkout runs the server from its source. */
const BUNDLE = {
  what: 'Bundling the server',
  app: 'apps/server',
  script: 'build',
  uses: ['packages/domain'],
};

/** @returns {Promise<string>} the path of a Node that can run the project */
async function provideNode() {
  if (isRecentNode(process.versions.node)) return process.execPath;
  const prefix = join(TOOLCHAIN, 'node');
  await ifChanged(join(prefix, STAMP), [], async () => {
    if (findProgram('micromamba') === undefined) throw new Stop(NODE_ADVICE);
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

/** Takes what npm has just installed as complete. On an old Node it may have left out optional packages. */
export async function adoptPackages() {
  if (isRecentNode(process.versions.node))
    await ifChanged(PACKAGES_STAMP, [LOCKFILE], () => Promise.resolve());
}

/**
 * Gets Node, the packages and, if asked, the browser builds and the server's bundle, each only if
 * it is missing or stale. Every program that is run afterwards finds that Node and the packages'
 * commands first.
 * @param {{ build: boolean, bundle?: boolean }} needs
 */
export function setUp({ build, bundle = false }) {
  return alone(join(TOOLCHAIN, 'lock'), async () => {
    const folders = [
      dirname(await provideNode()),
      join(ROOT, 'node_modules', '.bin'),
      process.env.PATH,
    ];
    Object.assign(process.env, {
      PATH: folders.join(delimiter),
      NODE_COMPILE_CACHE: join(TOOLCHAIN, 'compile-cache'),
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    });
    await ifChanged(PACKAGES_STAMP, [LOCKFILE], () =>
      runStep('Installing packages', 'npm', [
        'ci',
        '--include=dev',
        '--no-audit',
        '--no-fund',
        '--loglevel=error',
      ]),
    );
    const builds = [...(build ? BUILDS : []), ...(bundle ? [BUNDLE] : [])];
    for (const { what, app, script, uses } of builds) {
      const inputs = [LOCKFILE, ...[app, ...uses].map((folder) => join(ROOT, folder))];
      await ifChanged(join(ROOT, app, 'dist', STAMP), inputs, () =>
        runStep(what, 'npm', ['run', '-s', script, '-w', app]),
      );
    }
  });
}
