import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { reason } from './in-the-office.ts';
import { figures, kinds, MON, NEXT_MON, PIECE, startPayroll, THU, TUE, WED } from './payroll.ts';
import { proofOf, refusal, TODAY } from './rig.ts';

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
  const { day, pay, close, office, setHours, spareTag, team } = await startPayroll();
  const phone = await day(MON, { rate: null });
  const spare = await spareTag();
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
    spareTag,
    day,
    pay,
    workerPay,
    close,
    office,
    team: [ann],
  } = await startPayroll();
  const phone = await day(MON);
  const spare = await spareTag();
  await phone.mark([ann]);
  await phone.pick(spare, 100);
  await close(MON);
  await office.post(`/workers/${spare.id}/merge`, { intoId: ann.id, reason });
  expect((await pay(TUE)).adjustments.map((line) => [line.workerId, ...figures(line)])).toEqual([
    [ann.id, 0, 100, 4000, 0, -4000, 0],
    [spare.id, -8, -100, -4000, 0, -20_184, -24_184],
  ]);
  expect((await workerPay(ann, MON, TUE)).total).toMatchObject({ kg: 100, totalCents: 24_184 });
  expect((await workerPay(spare, MON, TUE)).total).toMatchObject({ kg: 0, totalCents: 0 });
});

test("closed sheets plus adjustments equal a fresh calculation, whose kilograms are the bags, and each worker's page agrees", async () => {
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
    const { workerId, lines } = await closing.workerPay(closing.team[who], MON, NEXT_MON);
    const own = (some) => some.filter((line) => line.workerId === workerId).map(figures);
    expect(lines.toSorted((a, b) => a.isAdjustment - b.isAdjustment).map(figures)).toEqual([
      ...own(withClosing.days),
      ...own(withClosing.adjustments),
    ]);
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

test('a minimum wage below the national one blocks closing', async () => {
  const {
    day,
    pay,
    close,
    office,
    team: [ann],
  } = await startPayroll();
  await (await day(MON)).mark([ann]);
  await office.put('/pay/minimum-wages', { wages: [{ from: '2026-03-01', hourlyCents: 323 }] });
  expect(kinds(await pay(MON))).toContain('low_minimum_wage!');
  expect(await close(MON)).toMatchObject(refusal(409, 'cannot_close'));
});

test('an instruction that nobody worked on holds back no adjustment', async () => {
  const {
    day,
    pay,
    close,
    team: [ann],
  } = await startPayroll();
  const monday = await day(MON);
  await monday.mark([ann]);
  await day(THU);
  await close(MON, WED);
  await monday.pick(ann, 700);
  const next = await pay(NEXT_MON);
  expect(next.adjustments.map(figures)).toEqual([[0, 700, 28_000, 0, -24_184, 3816]]);
  expect(kinds(next)).not.toContain('not_closed');
});

test('a spare tag that is named after closing has that name on the closed sheet', async () => {
  const { day, pay, close, office, spareTag } = await startPayroll();
  const spare = await spareTag();
  await (await day(MON)).mark([spare]);
  await close(MON);
  await office.put(`/workers/${spare.id}`, { ...spare, workerNumber: '0900', name: 'Lena Maart' });
  expect((await pay(MON)).days).toMatchObject([
    { workerNumber: '0900', name: 'Lena Maart', totalCents: 24_184 },
  ]);
});
