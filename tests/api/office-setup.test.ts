import { officeRoutes } from '@harvest/domain/office';
import { describe, expect, test } from 'vitest';

import { setUpToken } from '../../apps/server/src/accounts/set-up.ts';
import { refusal, startRig, TODAY } from './rig.ts';

const ORIGIN = { origin: 'http://localhost' };
const FARM = {
  farmName: 'Rietvlei',
  name: 'Annelie',
  email: 'Annelie@Rietvlei.example',
  password: 'long enough',
  locale: 'af',
};

describe('getting in', () => {
  test("only the holder of a new server's link can create its farm, and only once", async () => {
    const rig = await startRig({ demo: null });
    const token = await setUpToken(rig.server.context);
    const setUp = (fields) =>
      rig.send('POST', '/office/api/set-up', { ...FARM, token, ...fields }, ORIGIN);
    expect(await setUp({ token: '' })).toMatchObject(refusal(403, 'setup_closed'));
    const both = await Promise.all([setUp(), setUp({ email: 'other@rietvlei.example' })]);
    expect(both.map(({ status }) => status).sort()).toEqual([204, 403]);
    expect(both.find(({ status }) => status === 204).reply.cookies).toMatchObject([
      { httpOnly: true, sameSite: 'Strict', path: '/office/api' },
    ]);
    expect((await rig.anybody.get('/')).body).not.toContain('demo');
  });

  test("a write needs the console's own origin, and neither kind of session opens the other's routes", async () => {
    const rig = await startRig();
    const { cookie } = (await rig.office()).headers;
    const addTeam = (headers) => rig.send('POST', '/office/api/teams', { name: 'New' }, headers);
    for (const origin of [
      {},
      { origin: 'null' },
      { origin: 'http://localhost:8080' },
      { origin: 'https://other.example' },
    ]) {
      expect(await addTeam({ cookie, ...origin })).toMatchObject(refusal(403, 'wrong_origin'));
    }
    expect((await addTeam({ ...ORIGIN, ...(await rig.signIn('admin')).headers })).status).toBe(401);
    expect((await rig.send('GET', '/instructions', undefined, { cookie })).status).toBe(401);
  });

  test('every route refuses nobody, a disabled account, and an account with every permission but its own', async () => {
    const rig = await startRig();
    const [admin, manager] = [await rig.office(), await rig.office('manager')];
    const { permissions } = (await admin.read('/who')).user;
    for (const { method, path, access } of Object.values(officeRoutes).filter(
      (route) => route.access !== 'public',
    )) {
      const statusFor = async (headers) =>
        (
          await rig.send(
            method,
            path.replace(/:\w+/g, 'x'),
            method === 'GET' ? undefined : {},
            headers,
          )
        ).status;
      await admin.editAccount('manager', { permissions, disabled: true });
      expect([path, await statusFor(ORIGIN), await statusFor(manager.headers)]).toEqual([
        path,
        401,
        401,
      ]);
      await admin.editAccount('manager', {
        permissions: permissions.filter((each) => !access.includes(each)),
        disabled: false,
      });
      if (access !== 'signed_in')
        expect([path, await statusFor(manager.headers)]).toEqual([path, 403]);
    }
  });

  test("another organisation's things are as absent as unknown ones", async () => {
    const rig = await startRig();
    const [office, theirs] = [await rig.office(), await rig.phone('supervisor@neighbour.example')];
    const bag = theirs.bag();
    await theirs.upload([bag]);
    const [instruction, worker, why] = [
      `/instructions/${theirs.instruction.id}`,
      `/workers/${bag.workerId}`,
      { reason: 'Because' },
    ];
    const replies = await Promise.all([
      ...[
        instruction,
        `${instruction}/bags?page=1`,
        `${instruction}/bins/${bag.binId}`,
        `${worker}/days`,
      ].map((url) => office.get(url)),
      ...[
        `${instruction}/cancel`,
        `${instruction}/reopen`,
        `/bags/${bag.id}/void`,
        `/checkouts/${theirs.checkout.id}/close`,
        `${worker}/tag`,
      ].map((url) => office.post(url, why)),
      office.post(`/accounts/${theirs.session.user.id}/password`, { password: 'long enough' }),
      office.post('/phones/revoke', { userId: theirs.session.user.id, deviceId: 'phone' }),
      office.post('/workers/bulk', { ids: [bag.workerId], active: false }),
      office.post('/tags', { ids: [bag.workerId], locale: 'en' }),
    ]);
    expect(replies.map(({ status }) => status)).toEqual(Array(13).fill(404));
    expect((await office.read(`/report?from=${TODAY}&to=${TODAY}&by=day`)).rows).toEqual([]);
  });

  test('every route is described in the OpenAPI document', async () => {
    const { paths } = (await (await startRig()).anybody.get('/openapi.json')).body;
    const missing = Object.values(officeRoutes).filter(
      ({ method, path }) => !paths[path.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()],
    );
    expect(missing).toEqual([]);
    expect(
      paths['/bags/batch'].put.requestBody.content['application/json'].schema.properties.bags
        .maxItems,
    ).toBe(50);
  });
});

describe('accounts', () => {
  test('a new account signs in, and a reset or a change of its password ends its other sessions', async () => {
    const rig = await startRig();
    const office = await rig.office();
    const account = {
      name: 'Zoë',
      email: 'zoe@demo.example',
      role: 'supervisor',
      permissions: ['harvest.view'],
      disabled: false,
      password: 'first password',
    };
    const { id } = (await office.post('/accounts', account)).body;
    expect(await office.post('/accounts', { ...account, email: 'ZOE@demo.example' })).toMatchObject(
      refusal(409, 'email_taken'),
    );
    expect((await rig.signIn('zoe')).session.code).toBe('wrong_credentials');
    const first = await rig.signIn('zoe', 'first password');
    await office.post(`/accounts/${id}/password`, { password: 'second password' });
    const [second, own] = [
      await rig.signIn('zoe', 'second password'),
      await rig.office('zoe', 'second password'),
    ];
    expect([
      (await first.get('/instructions')).status,
      (await second.get('/instructions')).status,
    ]).toEqual([401, 200]);
    expect(
      await own.post('/password', { present: 'guess', password: 'third password' }),
    ).toMatchObject(refusal(403, 'wrong_password'));
    await own.post('/password', { present: 'second password', password: 'third password' });
    expect([(await second.get('/instructions')).status, (await own.get('/who')).status]).toEqual([
      401, 200,
    ]);
  });

  test('the last administrator cannot be removed, even by two at once', async () => {
    const rig = await startRig();
    const office = await rig.office();
    expect(await office.editAccount('admin', { disabled: true })).toMatchObject(
      refusal(409, 'last_administrator'),
    );
    await office.editAccount('manager', { permissions: ['org.admin'] });
    const other = await rig.office('manager');
    const replies = await Promise.all([
      office.editAccount('admin', { permissions: [] }),
      other.editAccount('manager', { permissions: [] }),
    ]);
    expect(replies.map(({ status }) => status).sort()).toEqual([204, 409]);
  });

  test('a phone is listed with when it was last heard from, and revoking it ends it at once', async () => {
    const rig = await startRig();
    const [phone, other, office] = [
      await rig.phone(),
      await rig.phone('supervisor', { deviceId: 'other' }),
      await rig.office(),
    ];
    rig.clock.nowMs += 5 * 60_000;
    await other.page();
    await office.post('/phones/revoke', { userId: phone.session.user.id, deviceId: 'phone' });
    expect([(await phone.upload([])).status, (await other.upload([])).status]).toEqual([401, 200]);
    expect((await office.read('/phones')).phones).toMatchObject([
      {
        deviceId: 'other',
        lastHeardAt: '2027-01-06T07:05:00.000Z',
        signedIn: true,
        openCheckouts: 1,
      },
      { deviceId: 'phone', lastHeardAt: '2027-01-06T07:00:00.000Z', signedIn: false },
    ]);
  });
});

describe('workers', () => {
  test('numbers and tags are unique in their normal form, and a change reaches the phones', async () => {
    const rig = await startRig();
    const [office, phone] = [await rig.office(), await rig.phone()];
    const [first, second] = phone.pickers;
    expect(
      await office.post('/workers', {
        workerNumber: '1',
        name: 'Again',
        teamId: null,
        active: true,
      }),
    ).toMatchObject(refusal(409, 'number_taken'));
    expect(
      await office.post(`/workers/${first.id}/tag`, {
        tagCode: ` ${second.tagCode.toLowerCase()}`,
      }),
    ).toMatchObject(refusal(409, 'tag_taken'));
    expect((await phone.page()).detailsVersion).toBe(phone.detailsVersion);
    await office.post(`/workers/${first.id}/tag`, {});
    expect((await phone.page()).detailsVersion).not.toBe(phone.detailsVersion);
    expect((await phone.details()).roster[0].tagCode).toMatch(/^[A-Z]{8}$/);
  });

  test("moving workers or removing their team does not rewrite an instruction's teams", async () => {
    const rig = await startRig();
    const [office, phone] = [await rig.office(), await rig.phone()];
    await office.post('/workers/bulk', { ids: phone.pickers.map(({ id }) => id), teamId: null });
    await office.post(`/teams/${phone.teams[0].id}/remove`);
    expect(await phone.details()).toMatchObject({ roster: phone.roster, teams: phone.teams });
  });

  test("a spare tag's bags, before and after the merge, become the worker's everywhere", async () => {
    const rig = await startRig();
    const office = await rig.office();
    const [spareId] = (await office.post('/spare-tags', { count: 2 })).body.ids;
    const phone = await rig.phone();
    const [picker, other] = phone.pickers;
    const early = phone.bag({ workerId: spareId, weightKg: 10 });
    await phone.upload([early, phone.bag({ weightKg: 1 })]);
    expect(
      await office.post(`/workers/${other.id}/merge`, {
        intoId: picker.id,
        reason: 'Left her tag at home',
      }),
    ).toMatchObject(refusal(409, 'cannot_merge'));
    await office.post(`/workers/${spareId}/merge`, {
      intoId: picker.id,
      reason: 'Left her tag at home',
    });
    expect(
      await phone.results([early, phone.bag({ workerId: spareId, weightKg: 5 })]),
    ).toMatchObject([{ status: 'counted' }, { status: 'counted' }]);

    const whole = { bags: 3, kg: 16 };
    const report = async (by) =>
      (await office.read(`/report?from=${TODAY}&to=${TODAY}&by=${by}`)).rows;
    expect(await phone.totals()).toEqual({ ...whole, bins: 1, workers: 1 });
    expect(await report('worker')).toMatchObject([{ id: picker.id, days: 1, ...whole }]);
    expect(await report('team')).toMatchObject([{ label: 'North team', ...whole }]);
    expect((await office.read(`/workers/${picker.id}/days`)).days).toMatchObject([whole]);
    expect(
      (await office.read(`/instructions/${phone.instruction.id}/bins/${phone.bin.id}`)).pickers,
    ).toMatchObject([{ name: picker.name, ...whole }]);
  });
});

describe('instructions', () => {
  async function planned(rig, fields) {
    const office = await rig.office();
    const [blocks, { teams }] = [await office.read('/blocks'), await office.read('/workers')];
    const terms = {
      targetKgPerWorker: 304,
      workdayStart: '06:30',
      workdayEnd: '15:00',
      binCapacityKg: 350,
      tareKg: 0.45,
    };
    const body = {
      date: TODAY,
      blockId: blocks.at(-1).id,
      teamIds: [teams[0].id],
      ...terms,
      ...fields,
    };
    return { office, body, teams, reply: await office.post('/instructions', body) };
  }

  test('one that the office makes reaches the phone, and once it is in use it can change but not move or go', async () => {
    const rig = await startRig();
    const { office, body, teams, reply } = await planned(rig);
    const url = `/instructions/${reply.body.id}`;
    const phone = await rig.phone('supervisor', { index: 3 });
    expect(phone.instruction).toMatchObject({
      blockName: 'Block 15',
      crop: 'Apples',
      targetKgPerWorker: 304,
      tareKg: 0.45,
      binCapacityKg: 350,
    });
    expect(await office.post(`${url}/cancel`)).toMatchObject(refusal(409, 'instruction_in_use'));
    expect(await office.put(url, { ...body, date: '2027-01-07' })).toMatchObject(
      refusal(409, 'instruction_in_use'),
    );
    await office.put(url, { ...body, targetKgPerWorker: 200, teamIds: [teams[1].id] });
    expect(await phone.details()).toMatchObject({
      instruction: { targetKgPerWorker: 200 },
      teams: [teams[1]],
    });
  });

  test('hours must run forwards', async () => {
    expect((await planned(await startRig(), { workdayEnd: '06:30' })).reply).toMatchObject(
      refusal(400, 'invalid_request'),
    );
  });

  test('a day is copied once however often it is asked, and an unused copy can be cancelled', async () => {
    const office = await (await startRig()).office();
    const copies = await Promise.all(
      [1, 2].map(() => office.post('/instructions/copy', { from: TODAY, to: '2027-02-01' })),
    );
    expect(copies.map(({ body }) => body.copied).sort()).toEqual([0, 3]);
    const [first, ...others] = await office.read('/instructions?date=2027-02-01');
    expect(first).toMatchObject({
      status: 'open',
      teams: [
        { name: 'North team', workers: 3 },
        { name: 'South team', workers: 3 },
      ],
    });
    await office.post(`/instructions/${first.id}/cancel`);
    expect(await office.read('/instructions?date=2027-02-01')).toEqual(others);
  });
});
