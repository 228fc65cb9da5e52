import { DAY_MS } from '@harvest/domain';
import * as fc from 'fast-check';
import readWorkbook from 'read-excel-file/node';
import { expect, test } from 'vitest';

import { reason } from './in-the-office.ts';
import { figures, PIECE, startPayroll } from './payroll.ts';
import { NOW_MS, proofOf, refusal, startRig, TODAY } from './rig.ts';

const [MON, TUE, WED, THU] = ['2026-12-21', '2026-12-22', '2026-12-23', '2026-12-24'];
const NEXT_MON = '2026-12-28';
const kinds = ({ outstanding }) =>
  outstanding.map(({ kind, blocksClosing }) => kind + (blocksClosing ? '!' : ''));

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

test('a minimum wage that changes in mid-week applies from its day, and must be entered before closing', async () => {
  const {
    day,
    pay,
    close,
    office,
    team: [ann],
  } = await startPayroll(Date.parse('2027-03-03T07:00:00Z'));
  const week = ['2027-02-26', '2027-03-02'];
  for (const date of ['2027-02-26', '2027-03-01']) await (await day(date)).mark([ann]);
  expect(kinds(await pay(...week))).toContain('no_minimum_wage!');
  expect(await close(...week)).toMatchObject(refusal(409, 'cannot_close'));
  const enter = (from, hourlyCents) =>
    office.put('/pay/minimum-wages', { wages: [{ from, hourlyCents }] });
  await enter('2027-03-01', 3200);
  expect((await pay(...week)).days.map(({ totalCents }) => totalCents)).toEqual([24_184, 25_600]);
  expect((await close(...week)).status).toBe(204);
  for (const [from, cents] of [
    ['2027-03-01', 3300],
    ['2027-03-01', null],
    ['2027-01-01', 3100],
  ])
    expect(await enter(from, cents)).toMatchObject(refusal(409, 'period_closed'));
  expect((await enter('2027-03-03', 3300)).status).toBe(204);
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

test('a late bag leaves a closed sheet alone, and is adjusted on the next with its top-up worked out again', async () => {
  const {
    day,
    pay,
    close,
    office,
    team: [ann],
  } = await startPayroll();
  const phone = await day(MON);
  await phone.mark([ann]);
  await phone.pick(ann, 550);
  expect((await close(MON, THU)).status).toBe(204);
  const closed = await pay(MON, THU);
  await phone.pick(ann, 100);
  expect(await pay(MON, THU)).toEqual(closed);
  // 550 kg earned 220.00 and a top-up of 21.84. 650 kg earn 260.00 and none.
  const adjustment = [0, 100, 4000, 0, -2184, 1816];
  expect((await pay(NEXT_MON)).adjustments.map(figures)).toEqual([adjustment]);
  expect((await close(NEXT_MON)).status).toBe(204);
  expect((await pay(NEXT_MON)).adjustments.map(figures)).toEqual([adjustment]);
  expect((await pay('2026-12-29')).adjustments).toEqual([]);
  expect(await office.put('/pay/rates', { instructionIds: [phone.id], rate: PIECE })).toMatchObject(
    refusal(409, 'period_closed'),
  );
});

test('closing refuses an overlap, a day to come, and a sheet that has changed since it was shown', async () => {
  const {
    day,
    close,
    sheet,
    office,
    team: [ann],
  } = await startPayroll();
  const phone = await day(TUE);
  await phone.mark([ann]);
  const { version } = await sheet(TUE, WED);
  await phone.pick(ann, 10);
  expect(await office.post('/pay/close', { from: TUE, to: WED, version })).toMatchObject(
    refusal(409, 'already_decided'),
  );
  expect(await close(TODAY, '2027-01-07')).toMatchObject(refusal(409, 'cannot_close'));
  const both = await Promise.all([close(TUE, WED), close(WED, THU)]);
  expect(both.map(({ status }) => status).sort()).toEqual([204, 409]);
  expect(await close(MON, NEXT_MON)).toMatchObject(refusal(409, 'period_closed'));
  expect((await sheet(MON, NEXT_MON)).state).toBe('partly_closed');
});

test('the sheet lists what is outstanding, and only bags with no hours or no rate block closing', async () => {
  const { day, pay, close, office, setHours, team } = await startPayroll();
  const phone = await day(MON, { rate: null });
  await office.post('/spare-tags', { count: 1 });
  const spare = (await office.read('/workers')).workers.find((worker) => worker.spare);
  await phone.pick(team[0], 100);
  await phone.pick(spare, 20);
  await phone.pick({ id: 'nobody' }, 20);
  expect(kinds(await pay(MON))).toEqual([
    'no_rate!',
    'no_hours!',
    'no_roll_call',
    'not_handed_in',
    'held_bags',
    'spare_tag',
  ]);
  await office.put('/pay/rates', { instructionIds: [phone.id], rate: PIECE });
  expect(await close(MON)).toMatchObject(refusal(409, 'cannot_close'));
  await setHours(phone, [...team, spare], '07:00', '16:00');
  await phone.user.post(`/checkouts/${phone.checkout.id}/hand-in`, proofOf(phone.sent));
  expect(kinds(await pay(MON))).toEqual(['held_bags', 'spare_tag']);
  expect((await close(MON)).status).toBe(204);
});

test('a spare tag that is merged after closing moves its day to its worker, with one floor', async () => {
  const {
    day,
    pay,
    close,
    office,
    team: [ann],
  } = await startPayroll();
  const phone = await day(MON);
  await office.post('/spare-tags', { count: 1 });
  const spare = (await office.read('/workers')).workers.find((worker) => worker.spare);
  await phone.mark([ann]);
  await phone.pick(spare, 100);
  await close(MON);
  await office.post(`/workers/${spare.id}/merge`, { intoId: ann.id, reason });
  expect((await pay(TUE)).adjustments.map((line) => [line.workerId, ...figures(line)])).toEqual([
    [ann.id, 0, 100, 4000, 0, -4000, 0],
    [spare.id, -8, -100, -4000, 0, -20_184, -24_184],
  ]);
});

test('closed sheets plus adjustments equal a fresh calculation, whose kilograms are the bags', async () => {
  const dates = [MON, TUE, WED, THU];
  const step = fc.record({
    kind: fc.constantFrom('pick', 'pick', 'pick', 'void', 'mark', 'rain', 'hours', 'close'),
    place: fc.nat(2 * dates.length - 1),
    who: fc.nat(2),
    amount: fc.integer({ min: 1, max: 400 }),
  });
  const twins = [await startPayroll(), await startPayroll()];
  const [closing] = twins;
  const bagsOf = twins.map(() => []);
  const phonesOf = [];
  for (const farm of twins) {
    const phones = [];
    for (const date of dates) {
      const rate = { basis: 'hourly', hourlyCents: 2900, perKgCents: 33 };
      phones.push(
        await farm.day(date),
        await farm.day(date, { block: 1, rate, workdayStart: '11:00' }),
      );
    }
    for (const phone of phones) await phone.mark([farm.team[0]]);
    phonesOf.push(phones);
  }
  const sums = ({ days, adjustments }) => {
    const all = new Map();
    for (const line of [...days, ...adjustments]) {
      const key = `${line.workerNumber} ${line.date}`;
      const whole = figures(line)
        .with(0, Math.round(line.hours * 60))
        .with(1, Math.round(line.kg * 1000));
      all.set(
        key,
        whole.map((figure, index) => figure + (all.get(key)?.[index] ?? 0)),
      );
    }
    return new Map([...all].filter(([, whole]) => whole.some(Boolean)));
  };
  let closed = 0;
  const frozen = [];
  for (const [count, { kind, place, who, amount }] of (
    await fc.sample(step, { seed: 7, numRuns: 90 })
  ).entries()) {
    const time = new Date((450 + amount) * 60_000).toISOString().slice(11, 16);
    for (const [index, farm] of twins.entries()) {
      const [phone, worker] = [phonesOf[index][place], farm.team[who]];
      if (kind === 'pick') bagsOf[index].push(...(await phone.pick(worker, amount + 0.25)));
      if (kind === 'mark') await phone.mark([worker, { present: amount % 3 > 0, startTime: time }]);
      if (kind === 'rain') await phone.mark([null, { endTime: time }]);
      if (kind === 'hours') await farm.setHours(phone, [worker], '06:00', time);
      const [bag] =
        kind === 'void' ? bagsOf[index].splice(amount % (bagsOf[index].length || 1), 1) : [];
      if (bag) await farm.office.post(`/bags/${bag.id}/void`, { reason });
    }
    if (kind === 'close' && closed < dates.length && count > closed * 15) {
      // A late mark can leave bags with no hours, which the office has to give them first.
      for (const { kind: matter, date } of (await closing.pay(dates[closed])).outstanding) {
        for (const [index, farm] of matter === 'no_hours' ? twins.entries() : []) {
          const [early, late] = phonesOf[index].slice(2 * dates.indexOf(date));
          await farm.setHours(early, farm.team, '06:00', '10:00');
          await farm.setHours(late, farm.team, '11:00', '15:00');
        }
      }
      if ((await closing.close(dates[closed])).status === 204)
        frozen.push(await closing.pay(dates[closed++]));
    }
    const [withClosing, fresh] = await Promise.all(twins.map((farm) => farm.pay(MON, NEXT_MON)));
    expect(sums(withClosing)).toEqual(sums(fresh));
    expect(fresh.days.reduce((sum, { kg }) => sum + kg, 0)).toBe(
      bagsOf[1].reduce((sum, bag) => sum + bag.weightKg, 0),
    );
  }
  expect([closed > 2, frozen.some(({ adjustments }) => adjustments.length > 0)]).toEqual([
    true,
    true,
  ]);
  for (const [index, { days, adjustments }] of frozen.entries())
    expect(await closing.pay(dates[index])).toMatchObject({ days, adjustments });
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

const HOURLY = { basis: 'hourly', hourlyCents: 3100, perKgCents: 35 };

test('rain on the second block does not send a worker back to the first, but the office can', async () => {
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
  await setHours(second, [ann], null, '11:00');
  expect((await pay(MON)).days[0].hours).toBe(8);
});

test('a stray bag takes no hours from where the worker is marked, and is put before the office', async () => {
  const {
    day,
    pay,
    team: [ann],
  } = await startPayroll();
  const own = await day(MON, { rate: HOURLY });
  const other = await day(MON, { rate: HOURLY, block: 1, workdayStart: '07:30' });
  await own.mark([ann]);
  await other.mark([ann, { present: false }]);
  await own.pick(ann, 380);
  await other.pick(ann, 10);
  const sheet = await pay(MON);
  expect(sheet.days.map(figures)).toEqual([[8, 390, 24_800, 350, 0, 25_150]]);
  expect(kinds(sheet)).toEqual(expect.arrayContaining(['no_hours!', 'absent_with_bags']));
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

test('a closed sheet still says what it lacks, and the next one says what is still to come of it', async () => {
  const {
    day,
    pay,
    close,
    team: [ann, ben],
  } = await startPayroll();
  const phone = await day(MON);
  await phone.mark([ann], [ben, { startTime: '16:00' }]);
  await close(MON);
  await phone.pick({ id: 'nobody' }, 10);
  expect(kinds(await pay(MON))).toEqual(['no_roll_call', 'no_time', 'not_handed_in', 'held_bags']);
  expect(kinds(await pay(TUE))).toContain('held_bags');
});

test('a day that is passed over is named on later sheets, and an adjustment stands on one sheet only', async () => {
  const {
    day,
    pay,
    close,
    team: [ann],
  } = await startPayroll();
  const monday = await day(MON);
  await monday.mark([ann]);
  await (await day(WED)).mark([ann]);
  await close(MON);
  await monday.pick(ann, 700);
  const [next, later] = [await pay(WED), await pay(THU)];
  expect([next.adjustments.length, later.adjustments.length]).toEqual([1, 0]);
  expect(later.outstanding).toContainEqual(
    expect.objectContaining({ kind: 'not_closed', date: WED }),
  );
});

test("a planner's change to a used instruction's hours is audited, and refused once it is paid", async () => {
  const {
    day,
    close,
    office,
    team: [ann],
  } = await startPayroll();
  const phone = await day(MON);
  await phone.mark([ann]);
  const [{ teams, ...plan }] = await office.read(`/instructions?date=${MON}`);
  const end = (workdayEnd) =>
    office.put(`/instructions/${phone.id}`, { ...plan, teamIds: [teams[0].id], workdayEnd });
  await end('17:00');
  await close(MON);
  expect(await end('18:00')).toMatchObject(refusal(409, 'period_closed'));
  const { entries } = await office.read('/audit?page=1');
  expect(entries.map(({ action, subject }) => `${action} ${subject}`).sort()).toEqual([
    'rate ',
    'terms 07:00–16:00 (12:00–13:00), 400 kg → 07:00–17:00 (12:00–13:00), 400 kg',
  ]);
});

test('a new minimum wage can start inside a closed period, on days that had no work', async () => {
  const {
    day,
    close,
    office,
    team: [ann],
  } = await startPayroll();
  await (await day(MON)).mark([ann]);
  await close(MON, THU);
  expect(
    (await office.put('/pay/minimum-wages', { wages: [{ from: WED, hourlyCents: 3200 }] })).status,
  ).toBe(204);
});
