import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { at, reason } from './in-the-office.ts';
import { startPayroll } from './payroll.ts';
import { proofOf, refusal, TODAY } from './rig.ts';

async function atRollCall() {
  const farm = await startPayroll();
  const phone = await farm.day(TODAY);
  const hours = async () =>
    Object.fromEntries((await farm.pay(TODAY)).days.map((day) => [day.workerId, day.hours]));
  return { ...farm, phone, hours };
}

test('an absent worker is listed apart, unless she has a bag', async () => {
  const {
    phone,
    hours,
    team: [ann, ben, cas],
  } = await atRollCall();
  await phone.mark([ann, { present: false }], [ben, { present: false }]);
  await phone.pick(ben, 10);
  const { absent, belowTarget } = (await phone.user.get(`/instructions/${phone.id}/summary`)).body;
  const ids = (list) => list.map(({ workerId }) => workerId);
  expect([ids(absent), ids(belowTarget), await hours()]).toEqual([
    [ann.id],
    [ben.id, cas.id],
    { [ben.id]: 8 },
  ]);
});

test('the later mark stands in whichever order they arrive, and Review shows the two', async () => {
  const {
    phone,
    checkOut,
    office,
    hours,
    setHours,
    team: [ann, ben],
  } = await atRollCall();
  const other = await checkOut(phone.id, 'supervisor2');
  await other.mark([ann, { startTime: '09:00', markedAt: at(5) }], [ben]);
  await phone.mark([ann, { present: false, markedAt: at(1) }], [ben]);
  expect(await hours()).toEqual({ [ann.id]: 6, [ben.id]: 8 });
  const disputes = async () => (await office.read(`/oddness?date=${TODAY}`)).disputes;
  expect(await disputes()).toMatchObject([
    { worker: { workerId: ann.id }, marks: [{ present: false }, { startTime: '09:00' }] },
  ]);
  await setHours(phone, [ann], '08:00', '16:00');
  expect(await disputes()).toEqual([]);
});

test("the office's hours need a reason, are audited, and stand over rain and later marks", async () => {
  const {
    phone,
    office,
    hours,
    setHours,
    team: [ann, ben],
  } = await atRollCall();
  await phone.pick(ben, 10);
  expect(await setHours(phone, [ben], '07:00', '16:00', false)).toMatchObject(
    refusal(409, 'has_bags'),
  );
  expect((await setHours(phone, [ann], '09:00', '08:00')).status).toBe(400);
  await setHours(phone, [ann], '07:00', '10:00');
  await setHours(phone, [ann], '06:00', '18:00');
  await phone.mark([ann, { present: false, markedAt: at(999) }], [null, { endTime: '10:00' }]);
  expect(await hours()).toEqual({ [ann.id]: 11, [ben.id]: 3 });
  expect((await office.read('/audit?page=1')).entries).toContainEqual(
    expect.objectContaining({
      action: 'hours',
      reason,
      subject: `${ann.name} 07:00–10:00 → 06:00–18:00`,
    }),
  );
});

test('a mark that is sent again changes nothing, and one that comes after hand-in waits for the office', async () => {
  const {
    phone,
    office,
    hours,
    team: [ann, ben],
  } = await atRollCall();
  const [id, lateId] = [randomUUID(), randomUUID()];
  await phone.mark([ann, { id }]);
  const handIn = (markCount) =>
    phone.user.post(`/checkouts/${phone.checkout.id}/hand-in`, { ...proofOf([]), markCount });
  expect(await handIn(2)).toMatchObject(refusal(409, 'bags_mismatch'));
  expect((await handIn(1)).status).toBe(200);
  const { marks } = await phone.mark([ann, { id, present: false }], [ben, { id: lateId }]);
  expect([marks.map(({ status }) => status), await hours()]).toEqual([
    ['counted', 'held'],
    { [ann.id]: 8 },
  ]);
  expect((await office.read('/review')).rollCalls).toMatchObject([
    { marks: [{ id: lateId, name: ben.name }] },
  ]);
  const accept = () =>
    office.post(`/instructions/${phone.id}/marks`, { markIds: [lateId], accept: true, reason });
  expect([(await accept()).status, (await accept()).status]).toEqual([204, 409]);
  expect(await hours()).toEqual({ [ann.id]: 8, [ben.id]: 8 });
});

test('a break has to lie inside the workday', async () => {
  const { office } = await startPayroll();
  const [{ id, teams, ...plan }] = await office.read(`/instructions?date=${TODAY}`);
  const statusWith = async (breakStart, breakEnd) =>
    (
      await office.put(`/instructions/${id}`, {
        ...plan,
        teamIds: teams.map((team) => team.id),
        breakStart,
        breakEnd,
      })
    ).status;
  const tries = [
    ['12:00', null],
    ['13:00', '12:00'],
    ['15:30', '16:30'],
    ['10:00', '10:30'],
    [null, null],
  ];
  expect(await Promise.all(tries.map((times) => statusWith(...times)))).toEqual([
    400, 400, 400, 204, 204,
  ]);
});

test('correcting an arrival leaves the end of the day to the rain', async () => {
  const {
    phone,
    hours,
    setHours,
    team: [ann],
  } = await atRollCall();
  await setHours(phone, [ann], '08:00', null);
  await phone.mark([null, { endTime: '10:00' }]);
  expect(await hours()).toEqual({ [ann.id]: 2 });
});

test('the office settles rain and a forgotten break, also after hand-in', async () => {
  const {
    phone,
    checkOut,
    office,
    hours,
    team: [ann],
  } = await atRollCall();
  await phone.mark([ann], [null, { endTime: '11:00' }]);
  await (await checkOut(phone.id, 'supervisor2')).mark([null, { endTime: '11:05' }]);
  await phone.user.post(`/checkouts/${phone.checkout.id}/hand-in`, proofOf([]));
  await office.post(`/instructions/${phone.id}/day`, {
    breakStart: '09:00',
    breakEnd: '09:30',
    rainTime: '11:30',
    reason,
  });
  expect([await hours(), (await office.read(`/oddness?date=${TODAY}`)).disputes]).toEqual([
    { [ann.id]: 4 },
    [],
  ]);
});
