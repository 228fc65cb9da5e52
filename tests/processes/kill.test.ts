import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import { setTimeout } from 'node:timers/promises';

import { seedDemoFolder } from '@harvest/server/testing';
import { expect, test } from 'vitest';

import { joinAsColleague } from '../support/colleague.ts';
import { startServer } from '../support/server.ts';
import { untilMoreBags, uploadWithoutPause } from './load.ts';

test('every acknowledged bag outlives fifty kills of the server under upload', async ({
  onTestFinished,
}) => {
  const folder = mkdtempSync(join(tmpdir(), 'harvest-kill-'));
  await seedDemoFolder(folder, { workers: 120, historyDays: 0 });
  let server = await startServer(folder, '--demo');
  onTestFinished(() => server.stop().then(() => rmSync(folder, { recursive: true })));
  const phone = await joinAsColleague(server.origin);
  const stopUploading = uploadWithoutPause(phone);
  for (let kill = 0; kill < 50; kill += 1) {
    await untilMoreBags(phone);
    await setTimeout((kill * 7) % 40);
    await server.stop('SIGKILL');
    server = await startServer(folder, '--demo', '--port', new URL(server.origin).port);
  }
  await stopUploading();

  using database = new DatabaseSync(join(folder, 'harvest.db'), { readOnly: true });
  const read = (query) => database.prepare(`${query} "instructionId" = ?`).all(phone.instructionId);
  const stored = new Set(read('select id from bags where').map(({ id }) => id));
  expect(phone.acknowledged.filter((id) => !stored.has(id))).toEqual([]);
  expect(read("select sum(bags) as bags from totals where kind = 'worker' and")).toEqual([
    { bags: stored.size },
  ]);
  expect(database.prepare('pragma integrity_check').get()).toEqual({ integrity_check: 'ok' });
}, 400_000);
