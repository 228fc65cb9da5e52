import { readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';

import { expect, test } from 'vitest';

import { ADMIN, commandLine, failure, INIT } from './command-line.ts';

test('a real farm is made by init, served, logged without secrets, stopped cleanly, and keeps its sessions', async () => {
  const { run, serve, data } = commandLine();
  expect(await run(INIT)).toMatchObject({ code: 0, stderr: '' });
  expect(statSync(join(data, 'harvest.db')).mode & 0o777).toBe(0o600);
  const server = await serve();
  const { accessToken, refreshToken } = await (await server.login(ADMIN)).json();
  await fetch(`${server.origin}/instructions/secret-id?cursor=secret-cursor`, {
    headers: { authorization: `Bearer ${accessToken}` },
  });
  expect(await run(['serve', '--port', server.port])).toEqual(failure('Cannot listen'));

  const { exit, logs } = await server.stop();
  expect([exit, server.printed.includes('set-up')]).toEqual([[0, null], false]);
  expect(
    logs
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line)),
  ).toContainEqual(expect.objectContaining({ route: '/auth/login', status: 200 }));
  for (const secret of [ADMIN.email, ADMIN.password, accessToken, refreshToken, 'secret-'])
    expect(logs).not.toContain(secret);
  const again = await serve();
  expect(
    (
      await fetch(`${again.origin}/instructions`, {
        headers: { authorization: `Bearer ${accessToken}` },
      })
    ).status,
  ).toBe(200);
});

test('the demo farm prints a password that works from anywhere, and is never mixed with a real farm', async () => {
  const [demo, real] = [commandLine(), commandLine()];
  const server = await demo.serve('--demo');
  const [, password] = /from anywhere: +(\S+)/.exec(server.printed);
  expect(
    (
      await server.login(
        { email: 'admin@demo.example', password },
        { 'x-forwarded-for': '192.0.2.7' },
      )
    ).status,
  ).toBe(200);
  expect(await demo.run(INIT)).toEqual(failure('demo farm'));
  await real.run(INIT);
  expect(await real.run(['serve', '--demo'])).toEqual(failure('real farm'));
});

test('a failure is one clear line', async () => {
  const { run, data } = commandLine();
  expect(await run(INIT, { HARVEST_ADMIN_PASSWORD: undefined })).toEqual(
    failure('HARVEST_ADMIN_PASSWORD'),
  );
  expect(await run(INIT, { HARVEST_ADMIN_PASSWORD: 'short' })).toEqual(failure('8 to'));
  expect(await run([...INIT.slice(0, -1), 'annelie'])).toEqual(failure('not an e-mail address'));
  expect(await run(['serve', '--port', 'eighty'])).toEqual(failure('A port is a number'));
  expect(await run(['serve'], { DATABASE_URL: `postgres:///harvest?host=${data}` })).toEqual(
    failure('DATABASE_URL'),
  );
  const database = new DatabaseSync(join(data, 'harvest.db'));
  database.exec('insert into versions values (2)');
  database.close();
  const before = readFileSync(join(data, 'harvest.db'));
  expect(await run(['serve'])).toEqual(failure('newer Field Harvest'));
  expect(readFileSync(join(data, 'harvest.db')).equals(before)).toBe(true);
});

test('a forgotten password is reset', async () => {
  const { run, serve } = commandLine();
  await run(INIT);
  await run(['reset-password', ADMIN.email], { HARVEST_NEW_PASSWORD: 'another password' });
  const { login } = await serve();
  expect([
    (await login(ADMIN)).status,
    (await login({ ...ADMIN, password: 'another password' })).status,
  ]).toEqual([401, 200]);
});

test('import-workers prints what it read, imports once, and names the rows of what it refuses', async () => {
  const { run, folder } = commandLine();
  writeFileSync(join(folder, 'list.csv'), 'Nommer;Naam;Span\n0042;Dawid Cele;Bo\n');
  writeFileSync(join(folder, 'twice.csv'), 'Nommer;Naam\n0042;Dawid\n7;Anele\n42;Lerato\n');
  const { stdout } = await run(['import-workers', 'list.csv', '--dry-run', '--json']);
  expect(JSON.parse(stdout)).toEqual({
    workers: [
      { workerNumber: '0042', name: 'Dawid Cele', team: 'Bo', tagCode: null, active: true },
    ],
  });
  await run(INIT);
  await run(['init', '--org', 'Bergsig', '--admin', 'koos@bergsig.example']);
  expect(await run(['import-workers', 'list.csv'])).toEqual(failure('Bergsig, Rietvlei'));
  const imported = async (...args) =>
    (await run(['import-workers', '--org', 'rietvlei', ...args])).stdout;
  expect([
    await imported('list.csv', '--dry-run'),
    await imported('list.csv'),
    await imported('list.csv'),
  ]).toEqual([
    'Would import: 1 new, 0 changed, 0 unchanged.\n',
    'Imported: 1 new, 0 changed, 0 unchanged.\n',
    'Imported: 0 new, 0 changed, 1 unchanged.\n',
  ]);
  expect(await run(['import-workers', 'twice.csv'])).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Rows 2 and 4: The worker number 0042'),
  });
});
