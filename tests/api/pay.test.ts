import { DAY_MS } from '@harvest/domain';
import readWorkbook from 'read-excel-file/node';
import { expect, test } from 'vitest';

import { reason } from './in-the-office.ts';
import { figures, HOURLY, kinds, MON, NEXT_MON, startPayroll, THU, TUE, WED } from './payroll.ts';
import { NOW_MS, startRig, TODAY } from './rig.ts';

test('each day is topped up by itself, and never averaged with another', async () => {
  const {
    day,
    pay,
    sheet,
    team: [ann],
  } = await startPayroll();
  for (const [date, kg, marks] of [
    [MON, 680, [[ann]]],
    [TUE, 450, [[ann]]],
    [WED, 150, [[ann], [null, { endTime: '09:00' }]]],
    [THU, 0, [[ann, { endTime: '08:00' }]]],
  ]) {
    const phone = await day(date);
    await phone.mark(...marks);
    await phone.pick(ann, kg);
  }
  const { days } = await pay(MON, THU);
  expect(days.map(figures)).toEqual([
    [8, 680, 27_200, 0, 0, 27_200],
    [8, 450, 18_000, 0, 6184, 24_184],
    [2, 150, 6000, 0, 6092, 12_092],
    [1, 0, 0, 0, 12_092, 12_092],
  ]);
  expect(days[0]).toMatchObject({ workerId: ann.id, workerNumber: ann.workerNumber, date: MON });
  expect((await sheet(MON, TUE)).workers).toMatchObject([
    { days: 2, hours: 16, topUpCents: 6184, totalCents: 51_384 },
  ]);
});

test('two blocks in one day share their hours and one floor, and each has its cost', async () => {
  const {
    day,
    pay,
    office,
    team: [ann],
  } = await startPayroll();
  const morning = await day(MON);
  const rate = { basis: 'hourly', hourlyCents: 3100, perKgCents: 50 };
  const late = { workdayStart: '13:00', workdayEnd: '18:00', breakStart: null, breakEnd: null };
  const afternoon = await day(MON, { block: 1, rate, ...late, targetKgPerWorker: 200 });
  await morning.mark([ann]);
  await afternoon.mark([ann]);
  await morning.pick(ann, 250);
  await afternoon.pick(ann, 220);
  // 5 h for 100.00, and 5 h for 155.00 with 20 kg of bonus. The floor is 302.30.
  const { days } = await pay(MON);
  expect([figures(days[0]), days[0].overtimeHours]).toEqual([
    [10, 470, 25_500, 1000, 4730, 31_230],
    1,
  ]);
  const costs = await office.read(`/pay/block-costs?from=${MON}&to=${MON}`);
  const costOf = ({ blockId }) => costs.find((cost) => cost.blockId === blockId).perKgCents;
  expect([costOf(morning), costOf(afternoon)]).toEqual([12_365 / 250, 18_865 / 220]);
});

test('the exports have a row for each worker, number first, and say when they are not closed', async () => {
  const {
    day,
    office,
    team: [ann],
  } = await startPayroll();
  await office.put(`/workers/${ann.id}`, { ...ann, name: '=Ann; "A"' });
  const phone = await day('2026-12-27');
  await phone.mark([ann, { startTime: '07:20' }]);
  await phone.pick(ann, 450);
  const file = async (format, locale) =>
    (await office.get(`/pay/export?from=${MON}&to=${NEXT_MON}&format=${format}&locale=${locale}`))
      .reply;
  const csv = await file('semicolon', 'af');
  expect(csv.body.split('\r\n')[1]).toBe(
    `0001;"'=Ann; ""A""";1;7,6667;0;7,6667;450;180,00;0,00;51,77;231,77;0,00`,
  );
  expect(csv.headers['content-disposition']).toContain('nie-afgesluit-onvolledig.csv');
  const [{ data }] = await readWorkbook((await file('xlsx', 'en')).rawPayload);
  expect(data[1]).toEqual([
    '0001',
    '=Ann; "A"',
    1,
    7.6667,
    0,
    7.6667,
    450,
    180,
    0,
    51.77,
    231.77,
    0,
  ]);
});

test('Today foresees a top-up from the pace so far, with or without a roll call', async () => {
  const {
    day,
    office,
    team: [slow, quick, late],
  } = await startPayroll();
  const phone = await day(TODAY);
  await phone.pick(slow, 100);
  await phone.pick(quick, 170);
  // At 09:00, 100 kg in two hours of eight become 400 kg, or 160.00 of the 241.84 that is owed.
  const expected = [{ workerId: slow.id, kg: 100, expectedKg: 400, topUpCents: 8184 }];
  expect((await office.read(`/pay/top-ups?date=${TODAY}`)).workers).toMatchObject(expected);
  await phone.mark([late, { startTime: '08:45' }]);
  expect((await office.read(`/pay/top-ups?date=${TODAY}`)).workers).toMatchObject(expected);
});

test('no wage reaches a phone, and a farm with no rates has no roll call', async () => {
  const {
    day,
    rig,
    team: [ann],
  } = await startPayroll();
  const phone = await day(TODAY);
  await phone.mark([ann]);
  const url = `/instructions/${phone.id}`;
  const replies = await Promise.all(
    ['/instructions', url, `${url}/bags`, `${url}/summary`].map(phone.user.get),
  );
  const out = await phone.user.post('/checkouts', {
    instruction_id: phone.id,
    device_id: 'supervisor',
  });
  const receipt = Buffer.from(out.body.receipt.split('.')[1], 'base64url').toString();
  expect(JSON.stringify([...replies, out].map(({ body }) => body)) + receipt).not.toMatch(
    /cents|wage|"rate/i,
  );
  const neighbour = await rig.phone('supervisor@neighbour.example');
  expect([out.body.instruction.takesRollCall, neighbour.instruction.takesRollCall]).toEqual([
    true,
    false,
  ]);
});

test("each week of the demo farm's history has days above the floor, top-ups and a rained-off day", async () => {
  const admin = await (await startRig({ demo: { workers: 18, historyDays: 14 } })).signIn('admin');
  const ago = (days) => new Date(NOW_MS - days * DAY_MS).toISOString().slice(0, 10);
  for (const last of [1, 8]) {
    const { days, outstanding } = (await admin.get(`/pay?from=${ago(last + 6)}&to=${ago(last)}`))
      .body;
    const has = (isSo) => days.some(isSo);
    expect([
      has((day) => day.topUpCents === 0),
      has((day) => day.topUpCents > 0),
      has((day) => day.hours < 4),
      has((day) => day.bonusCents > 0),
      outstanding,
    ]).toEqual([true, true, true, true, []]);
  }
});

test('a worker goes back to the first block only if somebody says when she left it', async () => {
  const {
    day,
    pay,
    setHours,
    team: [ann],
  } = await startPayroll();
  const [first, second] = [await day(MON), await day(MON, { block: 1, workdayStart: '10:00' })];
  await first.mark([ann]);
  await second.mark([ann], [null, { endTime: '11:00' }]);
  expect((await pay(MON)).days.map(figures)).toEqual([[4, 0, 0, 0, 12_092, 12_092]]);
  await setHours(second, [ann], '10:15', '11:00');
  expect((await pay(MON)).days[0].hours).toBe(4);
  await setHours(first, [ann], null, '16:00');
  expect((await pay(MON)).days[0].hours).toBe(8);
});

test('a bag on a later block takes the hours from its start, and the sheet says so', async () => {
  const {
    day,
    pay,
    team: [ann, ben],
  } = await startPayroll();
  const own = await day(MON, { rate: HOURLY });
  const other = await day(MON, { block: 1, workdayStart: '11:00' });
  await own.mark([ann]);
  await other.mark([ben]);
  await other.pick(ann, 300);
  const sheet = await pay(MON);
  // Four hours at 31.00, and 300 kg at 0.40.
  expect(figures(sheet.days[0])).toEqual([8, 300, 24_400, 0, 0, 24_400]);
  expect(sheet.outstanding.filter(({ kind }) => kind === 'moved_by_bag')).toMatchObject([
    { instructionId: other.id, count: 1 },
  ]);
});

test('a stray bag on a block with the same hours takes none from where the worker is marked', async () => {
  const {
    day,
    pay,
    team: [ann],
  } = await startPayroll();
  const own = await day(MON, { rate: HOURLY });
  const other = await day(MON, { rate: HOURLY, block: 1 });
  await own.mark([ann]);
  await other.mark([ann, { present: false }]);
  await other.pick(ann, 10);
  const sheet = await pay(MON);
  expect(sheet.days.map(figures)).toEqual([[8, 10, 24_800, 350, 0, 25_150]]);
  expect(kinds(sheet)).toEqual(expect.arrayContaining(['no_hours!', 'absent_with_bags']));
});

test('bags from over an hour outside the marked hours are pointed out', async () => {
  const {
    day,
    pay,
    team: [ann, ben, cas],
  } = await startPayroll();
  const phone = await day(MON);
  const counts = async () =>
    (await pay(MON)).outstanding.flatMap(({ kind, count }) =>
      kind === 'bags_outside_hours' ? count : [],
    );
  await phone.mark([ann, { endTime: '08:00' }], [ben, { startTime: '11:00' }], [cas]);
  await phone.pick(ann, 10, `${MON}T08:59:00+02:00`);
  await phone.pick(ben, 10, `${MON}T10:01:00+02:00`);
  await phone.pick(cas, 10, `${MON}T15:30:00+02:00`);
  expect(await counts()).toEqual([]);
  await phone.pick(ann, 10, `${MON}T09:01:00+02:00`);
  await phone.pick(ben, 10, `${MON}T09:59:00+02:00`);
  expect(await counts()).toEqual([2]);
});

test.each([
  ['all day', {}],
  ['until she lost her tag', { endTime: '11:00' }],
])(
  'a worker who is marked %s keeps those hours when a spare tag is merged into her',
  async (_when, own) => {
    const {
      day,
      pay,
      office,
      spareTag,
      setHours,
      team: [ann],
    } = await startPayroll();
    const [phone, spare] = [await day(MON), await spareTag()];
    await phone.mark([ann], [spare, { startTime: '11:00' }], ...(own.endTime ? [[ann, own]] : []));
    await phone.pick(spare, 200);
    await office.post(`/workers/${spare.id}/merge`, { intoId: ann.id, reason });
    expect((await pay(MON)).days.map(figures)).toEqual([[8, 200, 8000, 0, 16_184, 24_184]]);
    await setHours(phone, [ann], null, '12:00');
    expect((await pay(MON)).days[0].hours).toBe(5);
    const { entries } = await office.read('/audit?page=1');
    expect(entries.find(({ action }) => action === 'hours').subject).toBe(
      `${ann.name} 07:00–16:00 → 07:00–12:00`,
    );
  },
);

test("a phone's bags that come after the same ones from paper keep the sheet from being complete", async () => {
  const {
    day,
    pay,
    office,
    team: [ann],
  } = await startPayroll();
  const phone = await day(MON);
  await phone.mark([ann]);
  const bags = [{ id: crypto.randomUUID(), workerId: ann.id, weightKg: 50 }];
  await office.post(`/instructions/${phone.id}/paper`, { bags, binNumber: 'P1', reason });
  expect(kinds(await pay(MON))).not.toContain('after_paper');
  await phone.pick(ann, 50);
  expect(kinds(await pay(MON))).toContain('after_paper');
});

test('of two blocks with the same hours, the one with more kilograms has them', async () => {
  const {
    day,
    office,
    team: [ann, ben],
  } = await startPayroll();
  const blocks = [await day(MON), await day(MON, { block: 1 })];
  for (const [index, phone] of blocks.entries()) {
    await phone.mark([ann], [ben]);
    await phone.pick(index === 0 ? ann : ben, 50);
  }
  const { workers } = await office.read(`/instructions/${blocks[0].id}/hours`);
  expect(workers.slice(0, 2).map(({ minutes }) => minutes)).toEqual([480, 0]);
});

test("an unmarked picker's own page takes her hours from the others' roll call and from the rain", async () => {
  const {
    day,
    workerPay,
    team: [ann, ben],
  } = await startPayroll();
  const phone = await day(MON);
  await phone.pick(ann, 100);
  const lines = async () => (await workerPay(ann, MON)).lines.map(figures);
  expect((await lines())[0].slice(0, 3)).toEqual([0, 100, 4000]);
  await phone.mark([ben], [null, { endTime: '12:00' }]);
  // Five hours at 30.23.
  expect(await lines()).toEqual([[5, 100, 4000, 0, 11_115, 15_115]]);
});
