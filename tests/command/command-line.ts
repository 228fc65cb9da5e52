import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, onTestFinished } from 'vitest';

import { COMMAND } from '../support/server.ts';

export const ADMIN = { email: 'annelie@rietvlei.example', password: 'a long password' };
export const INIT = ['init', '--org', 'Rietvlei', '--admin', ADMIN.email];

/** The command, as real processes on a folder of their own. */
export function commandLine(main = COMMAND) {
  const folder = mkdtempSync(join(tmpdir(), 'harvest-command-'));
  const data = join(folder, 'data');
  const options = (env) => ({
    cwd: folder,
    env: {
      ...process.env,
      DATABASE_URL: undefined,
      HARVEST_ADMIN_PASSWORD: ADMIN.password,
      ...env,
    },
  });
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return {
    folder,
    data,
    run: (args, env) =>
      new Promise((resolve) => {
        execFile(
          process.execPath,
          [main, ...args, '--data', data],
          options(env),
          (error, stdout, stderr) => resolve({ code: error?.code ?? 0, stdout, stderr }),
        );
      }),
    async serve(...args) {
      const child = spawn(
        process.execPath,
        [main, 'serve', '--port', '0', '--data', data, ...args],
        options(),
      );
      onTestFinished(() => void child.kill('SIGKILL'));
      const logs = child.stderr.setEncoding('utf8').toArray();
      const [printed] = await once(child.stdout.setEncoding('utf8'), 'data');
      const [origin, port] = /http:\/\/127\.0\.0\.1:(\d+)/.exec(printed);
      const login = (body, headers) =>
        fetch(`${origin}/auth/login`, {
          method: 'POST',
          headers: { 'content-type': 'application/json', ...headers },
          body: JSON.stringify(body),
        });
      async function stop() {
        child.kill('SIGTERM');
        return { exit: await once(child, 'exit'), logs: (await logs).join('') };
      }
      return { printed, origin, port, login, stop };
    },
  };
}

export const failure = (words) => ({
  code: 1,
  stdout: '',
  stderr: expect.stringMatching(new RegExp(`^[^\\n]*${words}[^\\n]*\\n$`)),
});
