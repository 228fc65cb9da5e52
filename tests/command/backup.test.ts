import { mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';

import { expect, test } from 'vitest';

import { DEMO_PASSWORD, joinAsColleague } from '../support/colleague.ts';
import { commandLine, INIT } from './command-line.ts';

function countIn(file, instructionId) {
  using database = new DatabaseSync(file, { readOnly: true });
  const bags = database.prepare('select count(*) as count from bags where "instructionId" = ?');
  return bags.get(instructionId).count;
}

async function consoleOf(origin) {
  const headers = { origin, 'content-type': 'application/json' };
  const body = JSON.stringify({ email: 'admin@demo.example', password: DEMO_PASSWORD });
  const reply = await fetch(`${origin}/office/api/sign-in`, { method: 'POST', headers, body });
  const signedIn = { origin, cookie: reply.headers.get('set-cookie').split(';')[0] };
  return {
    restoredTo: async () =>
      (await (await fetch(`${origin}/office/api/who`, { headers: signedIn })).json()).restoredTo,
    acknowledge: () =>
      fetch(`${origin}/office/api/restore-seen`, { method: 'POST', headers: signedIn }),
  };
}

test('a backup of a running server comes back once it is stopped, and the console says to when', async () => {
  const { run, serve, folder, data } = commandLine();
  const [file, live] = [join(folder, 'copy.db'), join(data, 'harvest.db')];
  const server = await serve('--demo');
  const { upload, instructionId } = await joinAsColleague(server.origin);
  await upload(70);
  const beforeMs = Date.now();
  expect((await run(['backup', file])).code).toBe(0);
  const afterMs = Date.now();
  await upload(30);
  expect(await run(['restore', file])).toMatchObject({
    code: 1,
    stderr: 'The database is in use. Stop the server first.\n',
  });
  await upload(1);
  await server.stop();

  expect((await run(['restore', file])).code).toBe(0);
  const aside = readdirSync(data).find((name) => name.startsWith('replaced-'));
  expect([live, join(data, aside)].map((each) => countIn(each, instructionId))).toEqual([70, 101]);
  expect([file, live].map((each) => statSync(each).mode & 0o777)).toEqual([0o600, 0o600]);
  const office = await consoleOf((await serve('--demo')).origin);
  expect(Date.parse(await office.restoredTo())).toSatisfy((ms) => beforeMs <= ms && ms <= afterMs);
  await office.acknowledge();
  expect(await office.restoredTo()).toBeNull();
}, 120_000);

test('a file that is damaged, foreign, missing or newer is refused, and the database is untouched', async () => {
  const { run, folder, data } = commandLine();
  await run(INIT);
  const path = (name) => join(folder, name);
  await run(['backup', path('newer')]);
  const whole = readFileSync(path('newer'));
  writeFileSync(path('cut'), whole.subarray(0, whole.length / 2));
  writeFileSync(path('text'), 'Number,Name');
  writeFileSync(path('empty'), '');
  {
    using newer = new DatabaseSync(path('newer'));
    newer.exec('insert into versions values (999)');
  }
  const before = readFileSync(join(data, 'harvest.db'));
  for (const name of ['cut', 'text', 'empty', 'missing', 'newer']) {
    expect(await run(['restore', path(name)]), name).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('cannot be restored, and nothing was changed'),
    });
  }
  expect((await run(['backup', join(data, 'harvest.db')])).code).toBe(1);
  expect(readFileSync(join(data, 'harvest.db')).equals(before)).toBe(true);
}, 120_000);

test('a database too damaged to open is set aside by a restore', async () => {
  const { run, folder, data } = commandLine();
  await run(INIT);
  await run(['backup', join(folder, 'copy.db')]);
  writeFileSync(join(data, 'harvest.db'), 'what a failing disk left'.repeat(100));
  expect((await run(['restore', join(folder, 'copy.db')])).code).toBe(0);
  expect(countIn(join(data, 'harvest.db'), 'none')).toBe(0);
  const aside = readdirSync(data).find((name) => /^replaced-.*\.db$/.test(name));
  expect(readFileSync(join(data, aside), 'utf8')).toContain('what a failing disk left');
});

test("the server makes the day's backup, and keeps only the newest", async () => {
  const { run, serve, data } = commandLine();
  await run(INIT);
  const daily = join(data, 'backups');
  mkdirSync(daily);
  for (const name of ['harvest-2020-01-01.db', 'harvest-2020-01-02.db', 'my-own.db'])
    writeFileSync(join(daily, name), '');
  await (await serve('--keep-backups', '2')).stop();
  const [older, today, own, ...others] = readdirSync(daily).sort();
  expect([older, own, others]).toEqual(['harvest-2020-01-02.db', 'my-own.db', []]);
  expect(countIn(join(daily, today), 'none')).toBe(0);
});

test('a server with no farm yet takes no daily backup, and such a database is neither backed up nor restored', async () => {
  const { run, serve, folder, data } = commandLine();
  await (await serve()).stop();
  expect(readdirSync(data)).not.toContain('backups');
  for (const words of [
    ['backup', join(folder, 'empty.db')],
    ['restore', join(data, 'harvest.db')],
  ])
    expect((await run(words)).stderr).toContain('It holds no farm.');
});

test('a backup replaces an earlier backup, and no other file', async () => {
  const { run, folder } = commandLine();
  await run(INIT);
  const [list, copy] = [join(folder, 'workers.csv'), join(folder, 'copy.db')];
  writeFileSync(list, 'Number,Name');
  const codes = [];
  for (const file of [copy, copy, list]) codes.push((await run(['backup', file])).code);
  expect([codes, readFileSync(list, 'utf8')]).toEqual([[0, 0, 1], 'Number,Name']);
  expect((await run(['backup', join(folder, 'none', 'copy.db')])).stderr).toMatch(
    /^There is no folder/,
  );
});

test('a damaged database replaces no good backup, by hand or by the day', async () => {
  const { run, serve, folder, data } = commandLine();
  const [live, good, daily] = [
    join(data, 'harvest.db'),
    join(folder, 'good.db'),
    join(data, 'backups'),
  ];
  await run(INIT);
  await run(['backup', good]);
  const before = readFileSync(good);
  mkdirSync(daily);
  writeFileSync(join(daily, 'harvest-2020-01-01.db'), before);
  using copy = new DatabaseSync(good, { readOnly: true });
  const { rootpage } = copy.prepare("select rootpage from sqlite_schema where name = 'bags'").get();
  writeFileSync(live, readFileSync(live).fill(7, (rootpage - 1) * 4096, rootpage * 4096));
  expect(await run(['backup', good])).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('no backup was replaced'),
  });
  await (await serve('--keep-backups', '1')).stop();
  expect([readFileSync(good).equals(before), readdirSync(daily)]).toEqual([
    true,
    ['harvest-2020-01-01.db'],
  ]);
});
