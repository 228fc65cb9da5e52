import { expect, test } from 'vitest';

import { keepDemoFarm } from '../../apps/server/src/demo/demo-farm.ts';
import { startRig } from './rig.ts';

test('the demo farm has its workers, two weeks of history whose totals are its bags, and work for each new day', async () => {
  const rig = await startRig({ demo: null });
  await keepDemoFarm(rig.server.context);
  const phone = await rig.phone();
  const listed = async (user, query) => (await user.get(`/instructions${query}`)).body.instructions;
  expect(
    [true, false].map((active) => phone.roster.filter((worker) => worker.active === active).length),
  ).toEqual([120, 1]);
  expect(new Set(phone.roster.map((worker) => worker.name)).size).toBe(121);
  expect(await listed(phone, '?date=2026-12-22')).toEqual([]);

  const [oldest] = await listed(phone, '?date=2026-12-23');
  const bags = [];
  for (let page = { cursor: '', more: true }; page.more; bags.push(...page.bags)) {
    page = (await phone.get(`/instructions/${oldest.id}/bags?cursor=${page.cursor}`)).body;
  }
  const { totals, belowTarget, provisional } = (
    await phone.get(`/instructions/${oldest.id}/summary`)
  ).body;
  const grams = bags.reduce((sum, bag) => sum + Math.round(bag.weightKg * 1000), 0);
  expect([oldest.status, provisional]).toEqual(['handed_in', false]);
  expect(totals).toEqual({
    bags: bags.length,
    kg: grams / 1000,
    bins: new Set(bags.map((bag) => bag.binId)).size,
    workers: 40,
  });
  expect(belowTarget.length).toBeGreaterThan(0);

  rig.clock.nowMs += 5 * 86_400_000;
  await keepDemoFarm(rig.server.context);
  await keepDemoFarm(rig.server.context);
  expect(await listed(await rig.signIn('manager'), '')).toMatchObject(
    Array(3).fill({ date: '2027-01-11', status: 'open', tareKg: 0 }),
  );
});
