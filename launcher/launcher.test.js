import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { expect, onTestFinished, test, vi } from 'vitest';

import { isRecentNode } from './node-version.js';
import { alone, ifChanged } from './stamps.js';
import { runSuites } from './suites.js';

function scratch() {
  const folder = mkdtempSync(join(tmpdir(), 'harvest-launcher-'));
  mkdirSync(join(folder, 'src'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

test('Node must be 24.7 or later', () => {
  expect(['20.20.2', '24.6.0', '24.7.0', '26.0.0'].map(isRecentNode)).toEqual([
    false,
    false,
    true,
    true,
  ]);
});

test('work is done again when an input changes or it was cut short, and not when a test changes', async () => {
  const folder = scratch();
  const work = vi.fn(async () => undefined);
  const build = async (file, text) => {
    writeFileSync(join(folder, 'src', file), text);
    await ifChanged(join(folder, 'stamp'), [join(folder, 'src')], work).catch(() => undefined);
    return work.mock.calls.length;
  };
  expect([
    await build('a.ts', 'one'),
    await build('a.ts', 'one'),
    await build('a.test.ts', 'x'),
  ]).toEqual([1, 1, 1]);
  work.mockRejectedValueOnce(new Error('interrupted'));
  expect([await build('a.ts', 'two'), await build('a.ts', 'one')]).toEqual([2, 3]);
});

test.each([true, false])(
  "two launchers take turns, and take over a dead one's lock, empty or not: %s",
  async (isEmpty) => {
    const lock = join(scratch(), 'lock');
    const dead = spawn(process.execPath, ['--version']);
    await once(dead, 'exit');
    writeFileSync(lock, isEmpty ? '' : String(dead.pid));
    const events = [];
    const work = async () => {
      events.push('in');
      await setTimeout(20);
      events.push('out');
    };
    await Promise.all([alone(lock, work), alone(lock, work)]);
    expect(events).toEqual(['in', 'out', 'in', 'out']);
  },
);

test.each([
  ['', 0],
  ['true', 1],
])(
  'with CI=%s a suite that is left out is named, and gives the exit code %i',
  async (ci, exitCode) => {
    vi.stubEnv('CI', ci);
    const write = vi.spyOn(process.stderr, 'write').mockReturnValue(true);
    const suite = { command: ['unused'], needs: { find: () => undefined, how: 'install it' } };
    expect(await runSuites([['browser', suite]], [])).toBe(exitCode);
    expect(write.mock.calls.join()).toContain('browser: LEFT OUT. To run it, install it.');
  },
);

test('a signal is passed on, and the launcher ends as its program does', async () => {
  const program = `process.on('SIGTERM', () => process.exit(7)); console.log('up'); setTimeout(() => {}, 20000)`;
  const script = `import { run } from ${JSON.stringify(import.meta.resolve('./processes.js'))};
    await run(process.execPath, ['-e', ${JSON.stringify(program)}]).catch((stop) => process.exit(stop.exitCode));`;
  const launcher = spawn(process.execPath, ['--input-type=module', '-e', script]);
  await once(launcher.stdout, 'data');
  launcher.kill('SIGTERM');
  expect(await once(launcher, 'exit')).toEqual([7, null]);
});
