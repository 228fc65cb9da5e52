import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { findPostgres } from '../../launcher/programs.js';

async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  server.close();
  return port;
}

/** A PostgreSQL of a test's own. Like some hosts', it does not wait for the disk unless it is asked to. */
export async function startPostgres(settings = '') {
  const folder = mkdtempSync(join(tmpdir(), 'harvest-postgres-'));
  const data = join(folder, 'data');
  const port = await freePort();
  // PostgreSQL refuses to run as root.
  const asUser = process.getuid?.() === 0 ? ['runuser', '-u', 'postgres', '--'] : [];
  chmodSync(folder, 0o777);
  function run(name: string, ...args: string[]): Promise<unknown> {
    const [program = '', ...rest] = [
      ...asUser,
      join(findPostgres() ?? '', name),
      '-D',
      data,
      ...args,
    ];
    return promisify(execFile)(program, rest, { cwd: folder });
  }
  const options = `-h 127.0.0.1 -p ${port} -k ${folder} -c synchronous_commit=off ${settings}`;
  const start = () => run('pg_ctl', 'start', '--wait', '-l', join(folder, 'log'), '-o', options);
  const crash = () => run('pg_ctl', 'stop', '--wait', '-m', 'immediate');
  await run('initdb', '--auth=trust', '--username=harvest', '--encoding=UTF8', '--no-sync');
  await start();
  return {
    url: `postgres://harvest@127.0.0.1:${port}/postgres`,
    crashAndRestart: () => crash().then(start),
    remove: () => crash().then(() => rmSync(folder, { recursive: true })),
  };
}

/** Gives a vitest project's servers a PostgreSQL. Each test makes all the tables anew, and none crashes it. */
export async function setup() {
  const { url, remove } = await startPostgres('-c fsync=off');
  process.env.TEST_DATABASE_URL = url;
  return remove;
}
