import { DatabaseSync } from 'node:sqlite';

import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { proofOf } from '../api/rig.ts';
import { FAULTS, simulate } from './day.ts';
import { startSimulatedServer } from './farm.ts';

const SEEDS = Array.from({ length: 36 }, (_, index) => index + 1);

const sabotage = vi.hoisted(() => ({ ignoresUndo: false }));
vi.mock('../../packages/field/src/sync/upload.ts', async (original) => {
  const real = await original();
  const createUpload = (context) =>
    real.createUpload(sabotage.ignoresUndo ? { ...context, isUndoable: () => false } : context);
  return { ...real, createUpload };
});

let server;
beforeAll(async () => {
  server = await startSimulatedServer();
});
afterAll(() => server.server.close());

/** Whether one of the seeds has such a complaint. Trying the likely one first only saves time. */
async function complainsOf(pattern, { tamper, likely = 1 } = {}) {
  for (const seed of SEEDS.toSorted((a, b) => (b === likely) - (a === likely))) {
    const { complaints } = await simulate(server, seed, tamper);
    if (complaints.some((complaint) => pattern.test(complaint))) return true;
  }
  return false;
}

const replacing = (route, edit) => (services) => ({
  ...services,
  sync: {
    ...services.sync,
    [route]: async (input, token) => edit(await services.sync[route](input, token), input),
  },
});

test("no bag or mark is lost, doubled or leaked in a minute's worth of days, with faults of every kind", async () => {
  const [unfired, complaints] = [new Set(FAULTS), []];
  for (const seed of SEEDS) {
    const day = await simulate(server, seed);
    complaints.push(...day.complaints);
    for (const fault of day.fired) unfired.delete(fault);
  }
  expect({ complaints, unfired: [...unfired] }).toEqual({ complaints: [], unfired: [] });
}, 400_000);

test('a seed plays the same day every time', async () => {
  const [first, second] = [await simulate(server, 7), await simulate(server, 7)];
  expect(second.trace).toEqual(first.trace);
});

test('it fails if bags are uploaded while they can be undone', async ({ onTestFinished }) => {
  sabotage.ignoresUndo = true;
  onTestFinished(() => void (sabotage.ignoresUndo = false));
  expect(await complainsOf(/^Seed \d+: An undone bag/)).toBe(true);
}, 200_000);

test('it fails if any answer is taken to confirm an upload', async () => {
  const trusting = replacing('uploadBags', (reply, { body }) => {
    const results = body.bags.map(({ id, deleted }) => ({
      id,
      status: 'counted',
      deleted: !!deleted,
    }));
    return reply.ok ? reply : { ok: true, value: { results } };
  });
  expect(
    await complainsOf(/shows as uploaded a bag that the server lacks/, { tamper: trusting }),
  ).toBe(true);
}, 200_000);

test('it fails if phones do not notice a restore', async () => {
  const deaf = replacing('pullBags', (reply, { query: { cursor } }) => {
    const page = { bags: [], bins: [], cursor, more: false, detailsVersion: '' };
    return reply.value?.reset ? { ok: true, value: page } : reply;
  });
  expect(
    await complainsOf(/was lost|could not hand in|shows \d+ bags/, { tamper: deaf, likely: 2 }),
  ).toBe(true);
}, 200_000);

test('it fails if the server grants a hand-in whatever the proof', async () => {
  const { inject, context } = server.server;
  vi.spyOn(server.server, 'inject').mockImplementation(async (request) => {
    const [, checkoutId] = /^\/checkouts\/(.+)\/hand-in/.exec(request.url) ?? [];
    const bags = context.db
      .selectFrom('bags')
      .where('checkoutId', '=', checkoutId ?? '')
      .select('id');
    const proof = checkoutId && proofOf(await bags.execute().catch(() => []));
    return inject(proof ? { ...request, payload: JSON.stringify(proof) } : request);
  });
  expect(await complainsOf(/handed in with other bags/)).toBe(true);
}, 200_000);

test('it fails if a crash leaves half of a transaction behind', async () => {
  const { prepare } = DatabaseSync.prototype;
  vi.spyOn(DatabaseSync.prototype, 'prepare').mockImplementation(function (sql) {
    const isUndoing = sql === 'rollback' && this.location().endsWith('harvest.db');
    return prepare.call(this, isUndoing ? 'commit' : sql);
  });
  expect(await complainsOf(/kept totals|server's total|could not hand in/, { likely: 17 })).toBe(
    true,
  );
}, 200_000);
