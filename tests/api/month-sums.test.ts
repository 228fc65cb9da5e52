import { keepMonthSums } from '@harvest/server/testing';
import { expect, test } from 'vitest';

import { reason } from './in-the-office.ts';
import { startRig } from './rig.ts';

/** Its history runs from December into January. */
async function farmWithHistory() {
  const rig = await startRig({ demo: { workers: 18, historyDays: 9, effort: 0.1 } });
  const office = await rig.office();
  const report = (by, from = '2026-12-01') =>
    office.read(`/report?from=${from}&to=2027-01-31&by=${by}`);
  const reports = (from) =>
    Promise.all(['worker', 'team', 'block', 'day'].map((by) => report(by, from)));
  return { rig, office, report, reports, context: rig.server.context };
}

test('reports are the same from kept months, and whole months then need no totals', async () => {
  const { context, reports } = await farmWithHistory();
  const [whole, partial] = [await reports(), await reports('2026-12-31')];
  expect(whole[3].rows).toHaveLength(9);
  expect(whole[2].rows.reduce((days, block) => days + block.days, 0)).toBe(9 * 3);
  expect(partial[3].rows).toHaveLength(6);

  await keepMonthSums(context);
  expect(await reports('2026-12-31')).toEqual(partial);
  await context.db.deleteFrom('totals').execute();
  expect(await reports()).toEqual(whole);
});

test('a bag, a void and a merged spare tag show at once in a month that was kept', async () => {
  const { rig, context, office, report } = await farmWithHistory();
  const [spareId] = (await office.post('/spare-tags', { count: 1 })).body.ids;
  const phone = await rig.phone();
  const [{ id: workerId }, bag] = [phone.pickers[0], phone.bag({ workerId: spareId })];
  const bagsOf = async (id) => (await report('worker')).rows.find((row) => row.id === id)?.bags;
  const before = await bagsOf(workerId);

  await keepMonthSums(context);
  await phone.upload([bag]);
  expect(await bagsOf(spareId)).toBe(1);

  await keepMonthSums(context);
  await office.post(`/workers/${spareId}/merge`, { intoId: workerId, reason });
  expect([await bagsOf(spareId), await bagsOf(workerId)]).toEqual([undefined, before + 1]);

  await keepMonthSums(context);
  await phone.upload([{ ...bag, deleted: true }]);
  expect(await bagsOf(workerId)).toBe(before);
});
