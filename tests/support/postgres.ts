import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { findPostgres } from '../../launcher/programs.js';

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  server.close();
  return port;
}

/** Starts a PostgreSQL of its own for a vitest project, and gives the function that removes it. */
export default async function startPostgres() {
  const folder = mkdtempSync(join(tmpdir(), 'harvest-postgres-'));
  const data = join(folder, 'data');
  const port = await freePort();
  // PostgreSQL refuses to run as root.
  const asUser = process.getuid?.() === 0 ? ['runuser', '-u', 'postgres', '--'] : [];
  chmodSync(folder, 0o777);
  function run(name, ...args) {
    const [program, ...rest] = [...asUser, join(findPostgres(), name), '-D', data, ...args];
    execFileSync(program, rest, { cwd: folder, stdio: ['ignore', 'ignore', 'inherit'] });
  }
  run('initdb', '--auth=trust', '--username=harvest', '--encoding=UTF8', '--no-sync');
  run(
    'pg_ctl',
    'start',
    '--wait',
    '-l',
    join(folder, 'log'),
    '-o',
    `-h 127.0.0.1 -p ${port} -k ${folder}`,
  );
  process.env.TEST_DATABASE_URL = `postgres://harvest@127.0.0.1:${port}/postgres`;
  return () => {
    run('pg_ctl', 'stop', '--wait', '-m', 'immediate');
    rmSync(folder, { recursive: true });
  };
}
