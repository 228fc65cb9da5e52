import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import { expect, test, vi } from 'vitest';

import { startRig } from './rig.ts';

/** Holds back the first commit, so that all of a test's uploads wait together, in a known order. */
const gate = vi.hoisted(() => ({ opened: undefined, waiting: 0, groups: [] }));

vi.mock('../../apps/server/src/database/group-commit.ts', async (original) => {
  const { groupCommits } = await original();
  return {
    groupCommits(commit) {
      const join = groupCommits((jobs) => (gate.groups.push(jobs.length), commit(jobs)));
      return async (key, job) => {
        gate.waiting += 1;
        await gate.opened;
        return join(key, job);
      };
    },
  };
});

async function together(uploads, meanwhile) {
  const { promise, resolve } = Promise.withResolvers();
  Object.assign(gate, { opened: promise, waiting: 0, groups: [] });
  const replies = [];
  for (const upload of uploads) {
    replies.push(upload());
    while (gate.waiting < replies.length) await setTimeout(1);
  }
  await meanwhile?.();
  resolve();
  const results = (await Promise.all(replies)).map(({ body }) => body.results);
  expect(gate.groups).toEqual([uploads.length]);
  return results.map((some) => some.map((bag) => bag.reason ?? (bag.deleted ? 'void' : 'counted')));
}

test('uploads that share a commit are decided as if one came after another', async () => {
  const rig = await startRig();
  const [phone, other] = [await rig.phone(), await rig.phone('supervisor2', { deviceId: 'other' })];
  const [kept, voided, wrong] = [10, 11, 12].map((weightKg) => phone.bag({ weightKg }));
  const moved = { ...wrong, id: randomUUID(), workerId: phone.pickers[1].id, replaces: wrong.id };
  const full = { ...phone.bin, status: 'full', binNumber: 'renamed' };
  expect(
    await together([
      () => phone.upload([kept, voided, wrong]),
      () => phone.upload([kept, { ...voided, deleted: true }, moved]),
      () =>
        other.upload(
          [kept, other.bag({ source: 'manual' }), other.bag({ weightKg: 20 })],
          [full, other.bin],
        ),
      () => phone.upload([voided, wrong, { ...moved, id: randomUUID() }]),
    ]),
  ).toEqual([
    ['counted', 'counted', 'counted'],
    ['counted', 'void', 'counted'],
    ['conflict', 'not_permitted', 'counted'],
    ['void', 'void', 'already_replaced'],
  ]);
  expect(await phone.totals()).toEqual({ bags: 3, kg: 42, bins: 2, workers: 2 });
  const { bags, bins } = await phone.page();
  expect(
    bags
      .filter((bag) => bag.deleted)
      .map(({ weightKg }) => weightKg)
      .sort(),
  ).toEqual([11, 12]);
  expect(bags.find((bag) => bag.weightKg === 20).supervisorId).toBe(other.session.user.id);
  expect(bins.find(({ id }) => id === phone.bin.id)).toMatchObject({
    binNumber: 'A1',
    status: 'full',
    openedBy: phone.session.user.id,
    filledKg: 22,
  });
});

test('a shared commit of 400 bags reaches the feed whole', async () => {
  const phone = await (await startRig()).phone();
  const batch = () => Array.from({ length: 50 }, () => phone.bag({ weightKg: 10 }));
  await together(Array.from({ length: 8 }, () => () => phone.upload(batch())));
  expect((await phone.feed()).size).toBe(400);
  expect(await phone.totals()).toMatchObject({ bags: 400, kg: 4000 });
});

test('a check-out that is closed while its upload waits has that upload held', async () => {
  const phone = await (await startRig()).phone();
  const results = await together([() => phone.upload([phone.bag()])], () => phone.handIn([]));
  expect(results).toEqual([['checkout_closed']]);
});

test('a correction and the void of its bag come on one page, however large their commit', async () => {
  const phone = await (await startRig()).phone();
  const batches = Array.from({ length: 8 }, () => Array.from({ length: 50 }, () => phone.bag()));
  const [[wrong], [right]] = [batches[0], batches[7]];
  right.replaces = wrong.id;
  await together(batches.map((batch) => () => phone.upload(batch)));
  const halvesOn = ({ bags }) => bags.filter(({ id }) => id === wrong.id || id === right.id).length;
  expect((await phone.pages()).map(halvesOn)).toEqual([2, 0]);
});

test('a commit of 400 corrections is spread over small pages, each with both halves of its own', async () => {
  const phone = await (await startRig()).phone();
  const batches = Array.from({ length: 8 }, () => Array.from({ length: 50 }, () => phone.bag()));
  await together(batches.map((batch) => () => phone.upload(batch)));
  const { cursor } = (await phone.pages()).at(-1);
  const correct = (batch) => batch.map(({ id }) => phone.bag({ replaces: id }));
  await together(batches.map((batch) => () => phone.upload(correct(batch))));
  const pages = await phone.pages(cursor);
  expect(pages.flatMap(({ bags }) => bags)).toHaveLength(800);
  for (const { bags } of pages) {
    const voided = bags.filter(({ deleted }) => deleted).map(({ id }) => id);
    expect(bags.flatMap(({ replaces }) => replaces ?? []).sort()).toEqual(voided.sort());
    expect(JSON.stringify(bags).length).toBeLessThan(130_000);
  }
});

test('no bag comes on an earlier page than its bin', async () => {
  const phone = await (await startRig()).phone();
  const batch = () => Array.from({ length: 50 }, () => phone.bag());
  await together(Array.from({ length: 8 }, () => () => phone.upload(batch())));
  const { body } = await phone.get(`/instructions/${phone.instruction.id}/bags?brief=1`);
  expect(body).toMatchObject({ more: true, bins: [{ id: phone.bin.id }] });
});
