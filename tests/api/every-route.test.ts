import { routes } from '@harvest/domain';
import { officeRoutes } from '@harvest/domain/office';
import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { describedRoutes, sendAs, thingsOf } from './requests.ts';
import { startRig } from './rig.ts';

const PUBLIC = [
  'GET /health',
  'GET /openapi.json',
  'POST /auth/login',
  'POST /auth/refresh',
  'POST /auth/logout',
  'POST /office/api/set-up',
  'POST /office/api/sign-in',
  'POST /office/api/sign-out',
];
const HOLDS = {
  supervisor2: ['harvest.view', 'harvest.record'],
  manager: ['harvest.view', 'harvest.report'],
  office: ['harvest.view', 'harvest.report'],
  admin: ['view', 'record', 'report', 'plan', 'correct', 'pay']
    .map((each) => `harvest.${each}`)
    .concat('org.admin'),
};
const ACCESS = new Map(
  [...Object.values(routes), ...Object.values(officeRoutes)].map(({ method, path, access }) => [
    `${method} ${path}`,
    [access === 'delivery' ? 'harvest.record' : access].flat(),
  ]),
);
const FARM_TABLES =
  'users workers teams blocks instructions members checkouts bins bags totals audit marks minimumWages payPeriods payLines';

async function bothSessions(rig, login) {
  return { ...(await rig.signIn(login)).headers, ...(await rig.office(login)).headers };
}

async function setScene() {
  const rig = await startRig();
  const [phone, office] = [await rig.phone(), await rig.office()];
  const all = await describedRoutes(rig);
  const guarded = all.filter(({ name }) => !PUBLIC.includes(name));
  return { rig, phone, office, all, guarded, things: await thingsOf(phone, office) };
}

test('every route lets in each role that holds its permission, and nobody else', async () => {
  const { rig, office, guarded, things } = await setScene();
  const callers = { nobody: {}, disabled: await bothSessions(rig, 'supervisor') };
  for (const login of Object.keys(HOLDS)) callers[login] = await bothSessions(rig, login);
  await office.editAccount('supervisor', { disabled: true });
  const wrong = [];
  for (const { name, sample } of guarded) {
    const [{ method, url }] = await sample(1, { things });
    // A body that fits no schema, so that being let in changes nothing.
    const request = { method, url, payload: method === 'GET' ? undefined : '[' };
    for (const [who, headers] of Object.entries(callers)) {
      const holds = who in HOLDS ? [...HOLDS[who], 'signed_in'] : [];
      const isDelivery = name === 'PUT /bags/batch' && who !== 'nobody';
      const isAllowed = isDelivery || ACCESS.get(name).some((needed) => holds.includes(needed));
      const { status } = await sendAs(rig, headers, request);
      if ([401, 403].includes(status) === isAllowed) wrong.push(`${name} as ${who}: ${status}`);
    }
  }
  expect([wrong, guarded.length]).toEqual([[], ACCESS.size + 1 - PUBLIC.length]);
});

test("no route shows or changes anything of another organisation's, even to its administrator", async () => {
  const { rig, phone, guarded, things } = await setScene();
  const { db } = rig.server.context;
  const orgId = (
    await db
      .selectFrom('users')
      .where('id', '=', phone.session.user.id)
      .selectAll()
      .executeTakeFirst()
  ).orgId;
  await db
    .updateTable('users')
    .set({ permissions: HOLDS.admin.join(' ') })
    .where('orgId', '!=', orgId)
    .execute();
  const everything = () =>
    Promise.all(
      FARM_TABLES.split(' ').map(
        async (table) =>
          (
            await sql`select * from ${sql.table(table)} where "orgId" = ${orgId} order by 2, 3`.execute(
              db,
            )
          ).rows,
      ),
    );
  const before = await everything();
  const ids = before.flat().flatMap(({ id }) => id ?? []);
  const headers = await bothSessions(rig, 'supervisor@neighbour.example');
  const [leaks, statuses] = [[], new Set()];
  for (const { name, sample } of guarded) {
    for (const request of await sample(3, { things })) {
      const { status, reply } = await sendAs(rig, headers, request);
      statuses.add(status);
      const namesOurs = ids.some((id) => request.url.split('?')[0].includes(id));
      if (ids.some((id) => reply.body.includes(id)) || (namesOurs && status < 400))
        leaks.push(name);
    }
  }
  expect(leaks).toEqual([]);
  expect(await everything()).toEqual(before);
  expect([statuses.has(200), statuses.has(404), statuses.has(401)]).toEqual([true, true, false]);
});

test('no input gives a 500', async () => {
  const { rig, all, things } = await setScene();
  let headers = await bothSessions(rig, 'admin');
  const body = { instruction_id: things.instructions, device_id: 'desk' };
  const { checkout } = (await rig.send('POST', '/checkouts', body, headers)).body;
  const own = { ...things, checkouts: checkout.id, checkoutId: checkout.id };
  const [failures, succeeded] = [[], new Set()];
  for (const { name, sample } of all) {
    for (const request of await sample(name.includes('/bags/batch') ? 300 : 40, {
      things: own,
      spoil: true,
    })) {
      const { status } = await sendAs(rig, headers, request);
      if (status >= 500) failures.push(`${request.url} ${request.payload}`.slice(0, 600));
      if (status < 300) succeeded.add(name);
      if (status === 204 && name.endsWith('sign-out')) headers = await bothSessions(rig, 'admin');
    }
  }
  expect(failures).toEqual([]);
  // Or the requests would be too wrong to reach anything behind the schemas.
  expect(succeeded.size).toBeGreaterThan(all.length * 0.7);
}, 180_000);

test('a body that is nested without end is refused', async () => {
  const { rig, phone } = await setScene();
  const payload = `{"checkoutId":"x","bags":${'['.repeat(400_000)}${']'.repeat(400_000)}}`;
  const { status } = await sendAs(rig, phone.headers, {
    method: 'PUT',
    url: '/bags/batch',
    payload,
  });
  expect(status).toBe(400);
});

test('a commit is synced to disk before it returns', async () => {
  const { db, dialect } = (await startRig()).server.context;
  const setting = dialect === 'sqlite' ? sql`pragma synchronous` : sql`show synchronous_commit`;
  expect(Object.values((await setting.execute(db)).rows[0])).toEqual([
    dialect === 'sqlite' ? 2 : 'on',
  ]);
});
