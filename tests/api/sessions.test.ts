import { expect, test } from 'vitest';

import { PASSWORD, refusal, startRig } from './rig.ts';

const MINUTE_MS = 60_000;
const login = (rig, email, password, headers, more) =>
  rig.send('POST', '/auth/login', { email, password }, headers, more);
const refresh = (rig, refreshToken) => rig.anybody.post('/auth/refresh', { refreshToken });
const claimsOf = (token) => JSON.parse(Buffer.from(token.split('.')[1], 'base64url'));

test("a sign-in gives the user, and a token with the organisation's id and the permissions", async () => {
  const rig = await startRig();
  const { body } = await login(rig, ' Supervisor2@Demo.example ', PASSWORD);
  const permissions = ['harvest.view', 'harvest.record'];
  expect(body.user).toMatchObject({
    email: 'supervisor2@demo.example',
    roles: ['supervisor'],
    permissions,
    locale: 'en',
  });
  expect(claimsOf(body.accessToken)).toMatchObject({ orgId: body.user.orgId, permissions });
  expect(JSON.stringify(body)).not.toMatch(/argon2|rosterVersion/);
});

test('an unknown e-mail looks like a wrong password, and only the right one shows that an account is disabled', async () => {
  const rig = await startRig();
  const wrong = await login(rig, 'supervisor@demo.example', 'guess');
  expect(wrong).toMatchObject(refusal(401, 'wrong_credentials'));
  expect((await login(rig, 'nobody@demo.example', PASSWORD)).body).toEqual(wrong.body);
  expect((await login(rig, 'disabled@demo.example', 'guess')).body).toEqual(wrong.body);
  expect(await login(rig, 'disabled@demo.example', PASSWORD)).toMatchObject(
    refusal(403, 'account_disabled'),
  );
});

test.each([
  ['another address', {}, { remoteAddress: '192.0.2.7' }],
  ['another host name', { host: 'farm.example' }],
  ['a host name that only starts like loopback', { host: 'localhost.farm.example' }],
  ['a proxy', { 'x-forwarded-for': '127.0.0.1' }],
  ['a standard proxy', { forwarded: 'for=192.0.2.7' }],
  ['a tunnel', { 'x-real-ip': '192.0.2.7' }],
])('the demo password neither works nor is shown through %s', async (_name, headers, more) => {
  const rig = await startRig();
  expect(await login(rig, 'admin@demo.example', PASSWORD, headers, more)).toMatchObject(
    refusal(401, 'wrong_credentials'),
  );
  expect((await rig.send('GET', '/', undefined, headers, more)).body).not.toContain(PASSWORD);
  expect((await rig.anybody.get('/')).body).toContain(PASSWORD);
});

test('ten wrong passwords stop that account at that address for a while, and nobody else', async () => {
  const rig = await startRig();
  const guesses = await Promise.all(
    Array.from({ length: 10 }, () => login(rig, 'manager@demo.example', 'guess')),
  );
  expect(guesses.map(({ status }) => status)).toEqual(Array(10).fill(401));
  expect(await login(rig, 'manager@demo.example', PASSWORD)).toMatchObject(
    refusal(429, 'rate_limited'),
  );
  expect((await login(rig, 'office@demo.example', PASSWORD)).status).toBe(200);
  expect(
    (await login(rig, 'manager@demo.example', PASSWORD, {}, { remoteAddress: '127.0.0.2' })).status,
  ).toBe(200);
  rig.clock.nowMs += 15 * MINUTE_MS;
  const honest = await Promise.all(
    Array.from({ length: 16 }, () => login(rig, 'manager@demo.example', PASSWORD)),
  );
  expect(honest.map(({ status }) => status)).toEqual(Array(16).fill(200));
});

test('a refresh token works until a successor is used, and using it after that leaves the session alone', async () => {
  const rig = await startRig();
  const first = (await rig.signIn('supervisor')).session.refreshToken;
  await refresh(rig, first);
  const second = (await refresh(rig, first)).body.refreshToken;
  const third = (await refresh(rig, second)).body.refreshToken;
  expect(new Set([first, second, third]).size).toBe(3);
  expect(await refresh(rig, first)).toMatchObject(refusal(401, 'session_expired'));
  await rig.anybody.post('/auth/logout', { refreshToken: first });
  expect((await refresh(rig, third)).status).toBe(200);
});

test('signing out ends both tokens, and can be repeated', async () => {
  const rig = await startRig();
  const user = await rig.signIn('supervisor');
  const { refreshToken } = user.session;
  for (const token of [refreshToken, refreshToken, 'nonsense']) {
    expect((await rig.anybody.post('/auth/logout', { refreshToken: token })).status).toBe(204);
  }
  expect(await refresh(rig, refreshToken)).toMatchObject(refusal(401, 'session_expired'));
  expect(await user.get('/instructions')).toMatchObject(refusal(401, 'invalid_token'));
});

test('an access token lasts 15 minutes, and a session 90 days from when it was last heard', async () => {
  const rig = await startRig();
  const user = await rig.signIn('supervisor');
  rig.clock.nowMs += 16 * MINUTE_MS;
  expect(await user.get('/instructions')).toMatchObject(refusal(401, 'invalid_token'));
  const statuses = [];
  for (const days of [89, 89, 91]) {
    rig.clock.nowMs += days * 24 * 60 * MINUTE_MS;
    statuses.push((await refresh(rig, user.session.refreshToken)).status);
  }
  expect(statuses).toEqual([200, 200, 401]);
});

test("unsigned, altered and other servers' tokens are refused, and so is one that was signed for something else", async () => {
  const [rig, other] = [await startRig(), await startRig()];
  const { session, receipt } = await rig.phone();
  const [header, claims, signature] = session.accessToken.split('.');
  const encoded = (json) => Buffer.from(JSON.stringify(json)).toString('base64url');
  const tokens = [
    `${encoded({ alg: 'none', typ: 'at+jwt' })}.${claims}.`,
    `${header}.${encoded({ ...claimsOf(session.accessToken), permissions: ['org.admin'] })}.${signature}`,
    (await other.signIn('supervisor')).session.accessToken,
    session.refreshToken,
    receipt,
    '',
  ];
  for (const token of tokens) {
    expect(
      await rig.send('GET', '/instructions', undefined, { authorization: `Bearer ${token}` }),
    ).toMatchObject(refusal(401, 'invalid_token'));
  }
  expect((await refresh(rig, session.accessToken)).status).toBe(401);
});

test('a disabled account loses everything at once, but can deliver the bags of its open check-out, as held', async () => {
  const rig = await startRig();
  const [phone, idle, office] = [
    await rig.phone(),
    await rig.signIn('supervisor', PASSWORD, 'other phone'),
    await rig.office(),
  ];
  await office.editAccount('supervisor', { disabled: true });
  expect(await phone.get('/instructions')).toMatchObject(refusal(403, 'account_disabled'));
  expect((await refresh(rig, idle.session.refreshToken)).status).toBe(401);
  expect((await refresh(rig, phone.session.refreshToken)).body.user).toMatchObject({
    disabled: true,
    permissions: [],
  });
  expect(await phone.results([phone.bag()])).toMatchObject([
    { status: 'held', reason: 'not_permitted' },
  ]);

  await office.post(`/checkouts/${phone.checkout.id}/close`, { reason: 'Left the farm' });
  expect((await phone.upload([phone.bag()])).status).toBe(403);
  expect((await refresh(rig, phone.session.refreshToken)).status).toBe(401);
});

test('a permission that is taken away is gone at the next request, whatever the token says', async () => {
  const rig = await startRig();
  const phone = await rig.phone();
  await (await rig.office()).editAccount('supervisor', { permissions: ['harvest.view'] });
  expect(await phone.results([phone.bag()])).toMatchObject([
    { status: 'held', reason: 'not_permitted' },
  ]);
  expect(await phone.handIn([])).toMatchObject(refusal(403, 'forbidden'));
});

test("a disabled account cannot close a colleague's bin", async () => {
  const rig = await startRig();
  const [phone, colleague] = [await rig.phone(), await rig.phone('supervisor2')];
  await colleague.upload([]);
  await (await rig.office()).editAccount('supervisor', { disabled: true });
  await phone.upload([], [{ ...colleague.bin, status: 'full' }]);
  expect((await colleague.details()).bins).toMatchObject([{ status: 'filling' }]);
});

test('revoking a phone also ends a session that only uploaded for it', async () => {
  const rig = await startRig();
  const [{ checkout }, later] = [await rig.phone(), await rig.signIn('supervisor')];
  const upload = async () =>
    (await later.put('/bags/batch', { checkoutId: checkout.id, bags: [] })).status;
  expect(await upload()).toBe(200);
  await (
    await rig.office()
  ).post('/phones/revoke', { userId: checkout.supervisorId, deviceId: 'phone' });
  expect(await upload()).toBe(401);
});
