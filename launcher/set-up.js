import { rmSync } from 'node:fs';
import { delimiter, dirname, join } from 'node:path';

import { isRecentNode, NODE_ADVICE } from './node-version.js';
import { ROOT, runStep, Stop } from './processes.js';
import { findProgram } from './programs.js';
import { alone, ifChanged } from './stamps.js';

/** @import { Build } from './builds.js' */

const TOOLCHAIN = join(ROOT, '.toolchain');
const LOCKFILE = join(ROOT, 'package-lock.json');
const STAMP = '.stamp';
const PACKAGES_STAMP = join(ROOT, 'node_modules', STAMP);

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

async function install() {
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
  const args = ['ci', '--include=dev', '--no-audit', '--no-fund', '--loglevel=error'];
  await ifChanged(PACKAGES_STAMP, [LOCKFILE], () => runStep('Installing packages', 'npm', args));
}

/** @param {Build} build */
function buildIfStale({ what, app, script, uses, finish }) {
  const inputs = [LOCKFILE, ...[app, ...uses].map((folder) => join(ROOT, folder))];
  const built = join(ROOT, app, 'dist');
  return ifChanged(join(built, STAMP), inputs, async () => {
    await runStep(what, 'npm', ['run', '-s', script, '-w', app]);
    await finish?.(built);
  });
}

/**
 * Gets Node, the packages and these builds, each only if it is missing or stale. Every program that
 * is run afterwards finds that Node and the packages' commands first.
 * @param {Build[]} builds
 */
export async function setUp(builds) {
  await alone(join(TOOLCHAIN, 'install.lock'), install);
  for (const build of builds) await alone(join(TOOLCHAIN, 'build.lock'), () => buildIfStale(build));
}
