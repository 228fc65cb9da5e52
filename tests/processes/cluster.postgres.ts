import { randomUUID } from 'node:crypto';

import { callRoute, routes } from '@harvest/domain';
import { valueOrThrow } from '@harvest/field/testing';
import { seedDemo } from '@harvest/server/testing';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';

import { proofOf } from '../api/rig.ts';
import { DEMO_PASSWORD, joinAsColleague, senderTo } from '../support/colleague.ts';
import { startPostgres } from '../support/postgres.ts';
import { startServer } from '../support/server.ts';
import { untilMoreBags, uploadWithoutPause } from './load.ts';

/** Server processes on one PostgreSQL of their own. Each call goes to the next of them. */
async function startCluster(size) {
  const postgres = await startPostgres();
  const servers = [];
  onTestFinished(() => Promise.all(servers.map(({ stop }) => stop())).then(postgres.remove));
  await seedDemo({ url: postgres.url }, { workers: 120, historyDays: 0 });
  while (servers.length < size) servers.push(await startServer({ url: postgres.url }, '--demo'));
  let calls = 0;
  const send = (request) => senderTo(servers[(calls += 1) % size].origin)(request);
  const body = { email: 'supervisor@demo.example', password: DEMO_PASSWORD };
  const { accessToken } = valueOrThrow(await callRoute(send, routes.login, { body }));
  const call = async (name, input) =>
    valueOrThrow(await callRoute(send, routes[name], input, accessToken));

  /** Gives the function that reads an instruction's feed on from where it last ended. */
  function follow(id) {
    const seen = new Set();
    let page = {};
    return async () => {
      do {
        page = await call('pullBags', { params: { id }, query: { cursor: page.cursor } });
        for (const bag of page.bags) seen.add(bag.id);
      } while (page.more);
      return seen;
    };
  }
  return { postgres, servers, call, follow };
}

test('every acknowledged bag outlives crashes of PostgreSQL, and the server carries on', async () => {
  const { postgres, servers, follow } = await startCluster(1);
  const phone = await joinAsColleague(servers[0].origin);
  const stopUploading = uploadWithoutPause(phone);
  for (let crash = 0; crash < 3; crash += 1) {
    await untilMoreBags(phone);
    await postgres.crashAndRestart();
  }
  await untilMoreBags(phone);
  await stopUploading();
  const stored = await follow(phone.instructionId)();
  expect(phone.acknowledged.filter((id) => !stored.has(id))).toEqual([]);
}, 200_000);

test("a server that freezes with an instruction's lock does not keep the other from it", async () => {
  const {
    postgres,
    servers: [frozen, other],
  } = await startCluster(2);
  const [first, second] = [
    await joinAsColleague(frozen.origin),
    await joinAsColleague(other.origin),
  ];
  const database = new pg.Client(postgres.url);
  await database.connect();
  const holders = `select 1 from pg_sleep(0.1), pg_stat_activity
    where state = 'idle in transaction' and backend_xid is not null`;
  const stopFirst = uploadWithoutPause(first);
  do {
    process.kill(frozen.pid, 'SIGCONT');
    await untilMoreBags(first);
    process.kill(frozen.pid, 'SIGSTOP');
  } while ((await database.query(holders)).rowCount === 0);
  await database.end();
  const stopSecond = uploadWithoutPause(second);
  try {
    await expect.poll(() => second.acknowledged.length, { timeout: 30_000 }).toBeGreaterThan(0);
  } finally {
    process.kill(frozen.pid, 'SIGCONT');
    await Promise.all([stopFirst(), stopSecond()]);
  }
}, 200_000);

test('200 phones on two servers end with exact totals, whole feeds and closed instructions', async () => {
  const { call, follow } = await startCluster(2);
  const { instructions } = await call('listInstructions', { query: {} });
  const phones = await Promise.all(
    Array.from({ length: 200 }, async (_, index) => {
      const { id } = instructions[index % instructions.length];
      const body = { instruction_id: id, device_id: `phone ${index}` };
      const { checkout, roster } = await call('checkOut', { body });
      const bags = roster
        .filter(({ active }) => active)
        .slice(0, 9)
        .map((worker) => ({
          id: randomUUID(),
          workerId: worker.id,
          binId: randomUUID(),
          weightKg: 12.5,
          source: 'scale',
          identifiedBy: 'tag',
          recordedAt: new Date().toISOString(),
        }));
      return { id, checkout, bags, pull: follow(id) };
    }),
  );
  await Promise.all(
    phones.map(async ({ checkout, bags, pull }) => {
      for (const from of [0, 3, 6]) {
        const body = { checkoutId: checkout.id, bags: bags.slice(from, from + 3) };
        await Promise.all([call('uploadBags', { body }), pull()]);
      }
      await call('handIn', { params: { id: checkout.id }, body: proofOf(bags) });
    }),
  );

  for (const [id, own] of Map.groupBy(phones, (phone) => phone.id)) {
    const bags = own.length * 9;
    const feeds = await Promise.all(own.map(async ({ pull }) => (await pull()).size));
    expect(new Set(feeds)).toEqual(new Set([bags]));
    expect((await call('getSummary', { params: { id } })).totals).toMatchObject({
      bags,
      kg: bags * 12.5,
    });
    expect((await call('getInstruction', { params: { id } })).instruction.status).toBe('handed_in');
  }
}, 300_000);
