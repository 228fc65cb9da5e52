import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';

import { joinAsColleague } from '../support/colleague.ts';
import { startPostgres } from '../support/postgres.ts';
import { startServer } from '../support/server.ts';

const CALLS = 'trace=write,writev,pwrite64,fsync,fdatasync';
const JOURNAL = /harvest\.db-wal|pg_wal/;

function stepOf(line) {
  if (line.includes('HTTP/1.1 200')) return 'reply';
  if (!JOURNAL.test(line)) return [];
  return line.includes('sync(') ? 'sync' : 'write';
}

/** What these processes do to a journal, and when they reply, in the order in which the calls end. */
async function stepsDuring(pids, work) {
  const attach = pids.flatMap((pid) => ['-p', pid]);
  const strace = spawn('strace', ['-y', '--successful-only', '-e', CALLS, ...attach]);
  for (let said = ''; said.split('attached').length <= pids.length;)
    said += await once(strace.stderr, 'data');
  const output = text(strace.stderr);
  await work();
  strace.kill('SIGINT');
  return (await output).split('\n').flatMap(stepOf).join(' ');
}

function embedded() {
  const folder = mkdtempSync(join(tmpdir(), 'harvest-synced-'));
  return { storage: folder, pids: () => [], remove: () => rmSync(folder, { recursive: true }) };
}

async function postgres() {
  const { url, remove } = await startPostgres();
  async function pids() {
    const client = new pg.Client(url);
    await client.connect();
    const writers = `select pid from pg_stat_activity
      where backend_type in ('client backend', 'walwriter') and pid <> pg_backend_pid()`;
    const { rows } = await client.query(writers).finally(() => client.end());
    return rows.map(({ pid }) => pid);
  }
  return { storage: { url }, pids, remove };
}

test.each([
  ['SQLite', embedded],
  ['PostgreSQL', postgres],
])('on %s each upload is written and synced before its reply', async (_name, open) => {
  const { storage, pids, remove } = await open();
  const server = await startServer(storage, '--demo', '--keep-backups', '0');
  onTestFinished(() => server.stop().then(remove));
  const phone = await joinAsColleague(server.origin);
  const steps = await stepsDuring([server.pid, ...(await pids())], async () => {
    await phone.upload(250);
    // By the time that this is answered, the last reply has been traced.
    await fetch(`${server.origin}/nowhere`);
  });
  const uploads = steps.split('reply').slice(0, -1);
  expect(uploads).toEqual(Array(5).fill(expect.stringMatching(/write (sync )+$/)));
});
