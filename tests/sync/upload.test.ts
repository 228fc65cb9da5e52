import { expect, test } from 'vitest';

import { createWorld, typeBags } from './world.ts';

const waiting = (phone) =>
  phone.app.queue.bags.value.map(({ syncState, problem }) => problem ?? syncState);
const answer = (status, body) => ({
  status,
  text: async () => (typeof body === 'string' ? body : JSON.stringify(body)),
});
const onUploads = (phone, carry) => {
  phone.link.carry = (request) =>
    request.path === '/bags/batch' ? carry(request) : request.deliver();
};

test('bags go up in batches of 50, within a minute of signal that nobody announced', async () => {
  const world = await createWorld();
  const phone = await world.phoneAtScale();
  phone.link.hasSignal = false;
  await typeBags(phone, 120);
  await world.advance(20 * 60_000);
  phone.link.requests.length = 0;
  phone.link.hasSignal = true;
  await world.advance(31_000);
  expect(phone.uploads().map(({ body }) => body.bags.length)).toEqual([50, 50, 20]);
  expect([waiting(phone), (await world.serverView(phone)).totals.kg]).toEqual([[], 1200]);
});

test('word of a network, and coming to the foreground, each end the backoff', async () => {
  const world = await createWorld();
  const phone = await world.phoneAtScale();
  for (const prompt of [
    () => phone.hardware.reportNetwork(true),
    () => phone.hardware.setForeground(true),
  ]) {
    phone.link.hasSignal = false;
    await typeBags(phone, 1);
    phone.hardware.setForeground(false);
    await world.advance(200_000);
    phone.link.hasSignal = true;
    prompt();
    await world.advance(0);
    expect(waiting(phone)).toEqual([]);
  }
});

test.each([
  ["a portal's page", () => answer(200, '<html>Buy data</html>')],
  ['a success that names no bag', () => answer(200, { results: [] })],
  [
    'a success that names another bag',
    () => answer(200, { results: [{ id: 'other', status: 'counted', deleted: false }] }),
  ],
  ["a proxy's 403", () => answer(403, 'Blocked')],
  ['408', () => answer(408, '')],
  ['429', () => answer(429, { code: 'rate_limited', message: '' })],
  ['500', () => answer(500, { code: 'internal', message: '' })],
  ['401 after 401', () => answer(401, { code: 'invalid_token', message: '' })],
  [
    'a reply that is lost',
    async (request) => (await request.deliver(), new Promise(() => undefined)),
  ],
])('%s leaves the bag pending, and it then counts once', async (_name, carry) => {
  const world = await createWorld();
  const phone = await world.phoneAtScale();
  onUploads(phone, carry);
  await typeBags(phone, 1);
  await world.advance(12_000);
  expect(waiting(phone)).toEqual(['pending']);
  await world.advance(120_000);
  expect(phone.app.handIn.view.value.totals.bags).toBe(1);
  onUploads(phone, (request) => request.deliver());
  await world.advance(60_000);
  expect([waiting(phone), (await world.serverView(phone)).totals.bags]).toEqual([[], 1]);
  expect(phone.uploads().length).toBeLessThan(30);
});

test('a request is given up after 15 s, and tried again 5 s later', async () => {
  const world = await createWorld();
  const phone = await world.phoneAtScale();
  onUploads(phone, () => new Promise(() => undefined));
  phone.hardware.setForeground(false);
  await typeBags(phone, 1);
  await world.advance(31_000);
  const [first, second] = phone.uploads();
  expect(second.atMs - first.atMs).toBe(20_000);
});

test('a link too thin for several batches at once still drains', async () => {
  const world = await createWorld();
  const phone = await world.phoneAtScale();
  let sharing = 0;
  onUploads(phone, async (request) => {
    sharing += 1;
    await Promise.resolve();
    await new Promise((resolve) => world.timers.after(sharing * 9000, resolve));
    return request.deliver();
  });
  const { carry } = phone.link;
  phone.link.carry = (request) => (world.timers.after(1, () => (sharing = 0)), carry(request));
  await typeBags(phone, 200);
  await phone.launch();
  await phone.signIn();
  await world.advance(120_000);
  expect(waiting(phone)).toEqual([]);
});

test('any other refusal fails the bags until Retry now', async () => {
  const world = await createWorld();
  const phone = await world.phoneAtScale();
  onUploads(phone, () => answer(400, { code: 'invalid_request', message: '' }));
  await typeBags(phone, 1);
  await world.advance(11_000);
  onUploads(phone, (request) => request.deliver());
  await world.advance(600_000);
  expect([waiting(phone), phone.uploads().length]).toEqual([['invalid_request'], 1]);
  await phone.app.queue.retryNow();
  expect(waiting(phone)).toEqual([]);
});

test('an expired token is refreshed once for all the batches, and a lost refresh reply signs nobody out', async () => {
  const world = await createWorld();
  const phone = await world.phoneAtScale();
  phone.link.hasSignal = false;
  await typeBags(phone, 200);
  await world.advance(20 * 60_000);
  phone.link.requests.length = 0;
  phone.link.hasSignal = true;
  phone.link.carry = async (request) => {
    const reply = await request.deliver();
    if (request.path !== '/auth/refresh') return reply;
    phone.link.carry = (next) => next.deliver();
    throw new TypeError('Network request failed');
  };
  await world.advance(60_000);
  expect(phone.link.requests.filter(({ path }) => path === '/auth/refresh')).toHaveLength(2);
  expect([waiting(phone), phone.app.isSessionExpired.value]).toEqual([[], false]);
});

test('a void that is made while its bag is on the way is not lost', async () => {
  const world = await createWorld();
  const phone = await world.phoneAtScale();
  const bagId = await phone.record('1', 12.4);
  onUploads(phone, async (request) => {
    await phone.app.ownBags.voidBag(bagId);
    return request.deliver();
  });
  await world.advance(11_000);
  expect([waiting(phone), (await world.serverView(phone)).totals.bags]).toEqual([[], 0]);
});

test('a full disk during the upload loses and doubles nothing', async () => {
  const world = await createWorld();
  const phone = await world.phoneAtScale();
  await typeBags(phone, 60);
  phone.hardware.beforeWrite = () => {
    throw Object.assign(new Error('disk is full'), { isPlanned: true });
  };
  await world.advance(60_000);
  expect([phone.app.queue.count.value, phone.app.syncStatus.value.failure]).toEqual([
    60,
    'storage_failed',
  ]);
  phone.hardware.beforeWrite = () => undefined;
  await world.advance(60_000);
  expect([waiting(phone), (await world.serverView(phone)).totals.bags]).toEqual([[], 60]);
});

test('a held bag blocks hand-in until it is left with the office, and counts on the phone once that accepts it', async () => {
  const world = await createWorld();
  const phone = await world.phoneAtScale();
  const { queue, handIn, instructions } = phone.app;
  const office = await world.rig.office();
  phone.link.hasSignal = false;
  await phone.record('1', 12.4);
  await phone.record('2', 10);
  await office.post('/workers/bulk', {
    ids: [instructions.active.value.roster.find('number', '1').id],
    active: false,
  });
  phone.link.hasSignal = true;
  expect((await handIn.confirm()).code).toBe('bags_waiting');
  expect([waiting(phone), handIn.view.value.totals.kg]).toEqual([['worker_inactive'], 10]);
  await queue.leaveWithOffice();
  expect((await handIn.confirm()).ok).toBe(true);

  const { matters } = await office.read('/review');
  await office.post('/review', {
    matterIds: matters.map(({ matterId }) => matterId),
    accept: true,
    reason: 'She did pick',
  });
  await world.advance(30_000);
  expect(handIn.view.value).toMatchObject({ totals: { kg: 22.4 }, progress: { stage: 'done' } });
});

test("a disabled account's bags reach the office, and its phone can then be signed out", async () => {
  const world = await createWorld();
  const phone = await world.phoneAtScale();
  phone.link.hasSignal = false;
  await phone.record('1', 12.4);
  await (await world.rig.office()).editAccount('supervisor', { disabled: true });
  await world.advance(20 * 60_000);
  phone.link.hasSignal = true;
  await world.advance(60_000);
  expect([waiting(phone), phone.app.recording.blocker.value]).toEqual([
    ['not_permitted'],
    'not_permitted',
  ]);
  await phone.app.queue.leaveWithOffice();
  expect((await phone.account.signOut()).ok).toBe(true);
});

test("a revoked phone's bags reach the office in a file, and do not double when the phone is let back in", async () => {
  const world = await createWorld();
  const phone = await world.phoneAtScale();
  const office = await world.rig.office();
  await phone.record('1', 12.4);
  await world.advance(11_000);
  await office.post('/phones/revoke', {
    userId: phone.app.user.value.id,
    deviceId: phone.device.preferences.deviceId,
  });
  await phone.record('2', 10);
  await world.advance(60_000);
  expect([waiting(phone), phone.app.isSessionExpired.value]).toEqual([['pending'], true]);

  await phone.app.queue.saveToFile();
  const file = JSON.parse([...phone.hardware.savedFiles.values()][0]);
  expect((await office.post('/bag-file', { file, reason: 'Phone revoked' })).body).toEqual({
    held: 1,
    known: 1,
  });
  const { matters } = await office.read('/review');
  await office.post('/review', {
    matterIds: matters.map(({ matterId }) => matterId),
    accept: true,
    reason: 'Checked',
  });
  await phone.signIn();
  await world.advance(30_000);
  expect([waiting(phone), (await world.serverView(phone)).totals.kg]).toEqual([[], 22.4]);
});

test("a busy line's bags share requests, and none waits longer than its undo and a poll", async () => {
  const world = await createWorld();
  const phone = await world.phoneAtScale();
  for (let bag = 0; bag < 60; bag += 1) {
    await typeBags(phone, 1);
    await world.advance(5000);
    expect(phone.app.queue.count.value).toBeLessThanOrEqual(8);
  }
  await world.advance(37_000);
  expect([phone.app.queue.count.value, phone.uploads().length < 20]).toEqual([0, true]);
});

test('a link that breaks after carrying some batches is tried again at once, with the rest only', async () => {
  const world = await createWorld();
  const phone = await world.phoneAtScale();
  phone.link.hasSignal = false;
  await typeBags(phone, 150);
  await world.advance(11_000);
  Object.assign(phone.link, { hasSignal: true, requests: [] });
  phone.link.carry = (request) =>
    phone.uploads().indexOf(request) === 1
      ? Promise.reject(new TypeError('Reset'))
      : request.deliver();
  phone.hardware.reportNetwork(true);
  await world.advance(100);
  expect([phone.app.queue.count.value, phone.uploads().length]).toEqual([0, 4]);
});
