import { expect, test } from 'vitest';

import { createWorld } from './world.ts';

const ABSENT = { present: false, startTime: null, endTime: null };
const attendees = (phone) => phone.app.rollCall.view.value.teams.flatMap((team) => team.attendees);

test('a roll call made with no signal outlives a kill, blocks hand-in and sign-out, and then arrives', async () => {
  const world = await createWorld();
  const phone = await world.phoneAtScale();
  const [{ worker }] = attendees(phone);
  phone.link.hasSignal = false;
  await phone.app.rollCall.markRestPresent();
  await phone.app.rollCall.mark(worker.id, ABSENT);
  await phone.launch();
  await phone.signIn();
  expect(phone.app.rollCall.view.value).toMatchObject({ present: 5, absent: 1, unmarked: 0 });
  expect(phone.app.queue.count.value).toBe(1);
  expect([(await phone.app.handIn.confirm()).ok, (await phone.account.signOut()).ok]).toEqual([
    false,
    false,
  ]);
  phone.link.hasSignal = true;
  const handedIn = phone.app.handIn.confirm();
  await world.advance(1000);
  expect((await handedIn).ok).toBe(true);
  expect((await world.serverView(phone)).absent).toMatchObject([{ workerId: worker.id }]);
});

test("an absent worker leaves her team's pace on every phone", async () => {
  const world = await createWorld();
  const [phone, other] = [await world.phoneAtScale(), await world.phoneAtScale('supervisor2')];
  const [first, second] = attendees(phone).map(({ worker }) => worker);
  await phone.record(first.workerNumber, 30);
  await world.advance(40_000);
  const pace = () => other.app.instructions.pace.value;
  const meanKg = () => (pace().teams[0].pace * pace().expectedGrams) / 1000;
  expect(meanKg()).toBeCloseTo(10);
  await phone.app.rollCall.mark(second.id, ABSENT);
  await world.advance(30_000);
  expect(meanKg()).toBeCloseTo(15);
});

test('a mark overrules one that the phone has seen, even after its clock was set back', async () => {
  const phone = await (await createWorld()).phoneAtScale();
  await phone.app.rollCall.markRestPresent();
  phone.hardware.epochMs -= 3_600_000;
  await phone.app.rollCall.mark(attendees(phone)[0].worker.id, ABSENT);
  expect(attendees(phone)[0].state).toBe('absent');
});

test('a roll call that the server turns away goes to the office in a file', async () => {
  const world = await createWorld();
  const phone = await world.phoneAtScale();
  const forbid = { status: 403, text: async () => '{"code":"forbidden","message":""}' };
  phone.link.carry = (request) => (request.body?.marks ? forbid : request.deliver());
  await phone.app.rollCall.markRestPresent();
  await world.advance(1000);
  expect(phone.app.handIn.view.value.progress.stage).toBe('failed_bags');
  await (await phone.app.queue.saveToFile()).value();
  expect([phone.app.handIn.view.value.progress.stage, phone.app.queue.unsavedCount.value]).toEqual([
    'ready',
    0,
  ]);
  const office = await world.rig.office();
  await office.post('/bag-file', {
    file: JSON.parse([...phone.hardware.savedFiles.values()][0]),
    reason: 'By WhatsApp',
  });
  expect((await office.read('/review')).rollCalls[0].marks).toHaveLength(6);
});

test('a mistyped number earns no hours once its bag has been moved', async () => {
  const world = await createWorld();
  const phone = await world.phoneAtScale();
  const [{ worker }] = attendees(phone);
  const bagId = await phone.record('17', 10);
  await phone.app.rollCall.markRestPresent();
  await phone.app.ownBags.move(bagId, worker.id);
  expect(phone.app.rollCall.view.value.present).toBe(6);
});
