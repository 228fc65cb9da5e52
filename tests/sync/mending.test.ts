import { expect, test } from 'vitest';

import { createWorld, typeBags } from './world.ts';

const bagsOnServer = ({ rig }) =>
  rig.server.context.db.selectFrom('bags').select(['status', 'weightGrams']).execute();

async function withOneBag() {
  const world = await createWorld();
  const phone = await world.phoneAtScale();
  await phone.record('1', 10);
  await world.advance(40_000);
  const { ownBags, instructions } = phone.app;
  const workers = [...instructions.active.value.roster.byId.values()].filter(
    ({ active, workerNumber }) => active && workerNumber !== '0001',
  );
  const correctable = () => ownBags.all.value.filter(({ canCorrect }) => canCorrect);
  const move = (place) => ownBags.move(correctable()[0].bag.id, workers[place].id);
  return { world, phone, correctable, move, office: await world.rig.office() };
}

test('a phone finds out by itself that its account has been enabled again', async () => {
  const { world, phone, office } = await withOneBag();
  const isRecording = () => phone.app.instructions.active.value.isRecording;
  await office.editAccount('supervisor', { disabled: true });
  await world.advance(30_000);
  expect(isRecording()).toBe(false);
  await office.editAccount('supervisor', { disabled: false });
  await world.advance(30_000);
  expect(isRecording()).toBe(true);
});

test('while a correction is held, only that newest form of the bag can be corrected', async () => {
  const { world, phone, office, correctable, move } = await withOneBag();
  const [{ id }] = phone.app.instructions.active.value.checkouts;
  await office.post(`/checkouts/${id}/close`, { reason: 'Thought to be lost' });
  await move(0);
  await world.advance(1000);
  expect(correctable().map(({ bag }) => bag.status)).toEqual(['held']);
});

test('a second correction takes the first along to a server that has lost it', async () => {
  const { world, phone, move } = await withOneBag();
  const restore = await world.rig.server.backUp();
  await move(0);
  await world.advance(1000);
  await restore();
  phone.link.carry = (request) => (request.body ? request.deliver() : Promise.reject(new Error()));
  await move(1);
  await world.advance(1000);
  expect(phone.uploads().at(-1).body.bags).toHaveLength(2);
  expect((await world.serverView(phone)).totals).toMatchObject({ bags: 1, kg: 10 });
});

test('an ended session is shown although the disk is too full to note it', async () => {
  const { world, phone, office } = await withOneBag();
  phone.hardware.beforeWrite = () => {
    throw Object.assign(new Error('The disk is full.'), { isPlanned: true });
  };
  const [{ userId, deviceId }] = (await office.read('/phones')).phones;
  await office.post('/phones/revoke', { userId, deviceId });
  await world.advance(30_000);
  expect(phone.app.isSessionExpired.value).toBe(true);
  phone.hardware.beforeWrite = () => undefined;
  await phone.signIn();
  expect(phone.app.isSessionExpired.value).toBe(false);
});

test('a phone that is never restarted brings back a day that it has handed in', async () => {
  const world = await createWorld();
  const phone = await world.newPhone();
  await phone.signIn();
  const restore = await world.rig.server.backUp();
  await phone.checkOut();
  await phone.record('1', 10);
  expect((await phone.app.handIn.confirm()).ok).toBe(true);
  await world.advance(30_000);
  await restore();
  await phone.checkOut(1);
  await world.advance(16 * 60_000);
  expect(await bagsOnServer(world)).toEqual([{ status: 'counted', weightGrams: 10_000 }]);
});

test('an account and a worker that a restore lost get their bags back once they are made again', async () => {
  const world = await createWorld();
  const restore = await world.rig.server.backUp();
  const account = { name: 'New', email: 'new@demo.example', role: 'supervisor', disabled: false };
  async function setUp() {
    const office = await world.rig.office();
    await office.post('/accounts', {
      ...account,
      permissions: ['harvest.view', 'harvest.record'],
      password: 'harvest-demo',
    });
    await office.post('/workers', {
      workerNumber: '777',
      name: 'Liezl',
      teamId: null,
      active: true,
    });
  }
  await setUp();
  const phone = await world.phoneAtScale('new');
  await phone.record('777', 10);
  await world.advance(40_000);
  await restore();
  await setUp();
  await phone.launch();
  await phone.signIn();
  await world.advance(60_000);
  await phone.signIn();
  await world.advance(60_000);
  expect(await bagsOnServer(world)).toEqual([{ status: 'counted', weightGrams: 10_000 }]);
});

test('a void on a busy line does not wait for the poll', async () => {
  const world = await createWorld();
  const phone = await world.phoneAtScale();
  await typeBags(phone, 10);
  await world.advance(60_000);
  await phone.app.ownBags.voidBag(phone.app.ownBags.all.value[0].bag.id);
  await world.advance(100);
  expect((await world.serverView(phone)).totals.bags).toBe(9);
});

test('an account that is disabled after a restore still brings its bags back, as held', async () => {
  const world = await createWorld();
  const phone = await world.phoneAtScale();
  const restore = await world.rig.server.backUp();
  await phone.record('1', 10);
  await world.advance(40_000);
  await restore();
  await (await world.rig.office()).editAccount('supervisor', { disabled: true });
  await world.advance(60_000);
  expect(await bagsOnServer(world)).toEqual([{ status: 'held', weightGrams: 10_000 }]);
});

test('if that restore has lost its check-out too, they come once the account is enabled again', async () => {
  const world = await createWorld();
  const phone = await world.newPhone();
  await phone.signIn();
  const restore = await world.rig.server.backUp();
  await phone.checkOut();
  await phone.record('1', 10);
  await world.advance(40_000);
  await restore();
  await (await world.rig.office()).editAccount('supervisor', { disabled: true });
  await world.advance(60_000);
  expect(phone.app.isSessionExpired.value).toBe(true);
  await (await world.rig.office()).editAccount('supervisor', { disabled: false });
  await phone.signIn();
  await world.advance(60_000);
  expect(await bagsOnServer(world)).toEqual([{ status: 'counted', weightGrams: 10_000 }]);
});

test('bags that were refused while the account was disabled go by themselves once it is not', async () => {
  const world = await createWorld();
  // This earlier check-out keeps the disabled account's session alive.
  const phone = await world.phoneAtScale('supervisor', 1);
  const restore = await world.rig.server.backUp();
  await phone.checkOut();
  await phone.record('1', 10);
  await restore();
  await (await world.rig.office()).editAccount('supervisor', { disabled: true });
  await world.advance(20_000);
  expect(phone.app.queue.bags.value).toMatchObject([{ syncState: 'failed' }]);
  await (await world.rig.office()).editAccount('supervisor', { disabled: false });
  await world.advance(60_000);
  expect(await bagsOnServer(world)).toEqual([{ status: 'counted', weightGrams: 10_000 }]);
});
