import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { describedRoutes, sendAs, thingsOf } from './requests.ts';
import { PASSWORD, startRig } from './rig.ts';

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
const NEEDS = {
  signed_in: 'GET ~/who, POST ~/password',
  'harvest.view':
    'GET /instructions, GET /instructions/:id, GET /instructions/:id/bags, GET /instructions/:id/summary',
  'harvest.record': 'POST /checkouts, PUT /bags/batch, POST /checkouts/:id/hand-in',
  'org.admin': `POST ~/restore-seen, GET ~/accounts, POST ~/accounts, PUT ~/accounts/:id,
    POST ~/accounts/:id/password, GET ~/phones, POST ~/phones/revoke`,
  'harvest.plan': `POST ~/workers, PUT ~/workers/:id, POST ~/workers/bulk, POST ~/workers/:id/tag,
    POST ~/spare-tags, POST ~/workers/:id/merge,
    POST ~/tags, POST ~/workers/import, POST ~/teams, PUT ~/teams/:id,
    POST ~/teams/:id/remove, POST ~/blocks, PUT ~/blocks/:id, POST ~/instructions,
    PUT ~/instructions/:id, POST ~/instructions/copy, POST ~/instructions/:id/cancel`,
  'harvest.plan harvest.report harvest.correct': 'GET ~/workers, GET ~/blocks, GET ~/instructions',
  'harvest.report': `GET ~/today, GET ~/workers/:id/days, GET ~/bins, GET ~/report, GET ~/export,
    GET ~/instructions/:instructionId/bins/:id, GET ~/instructions/:instructionId/bins/:id/ticket`,
  'harvest.report harvest.correct harvest.pay':
    'GET ~/instructions/:id, GET ~/instructions/:id/bags, GET ~/instructions/:id/hours',
  'harvest.correct': `GET ~/review, POST ~/review, GET ~/oddness, POST ~/bag-file, POST ~/bags/:id/void,
    POST ~/bags/:id/reassign, POST ~/instructions/:id/paper, POST ~/checkouts/:id/close,
    POST ~/instructions/:id/reopen, GET ~/audit,
    POST ~/instructions/:id/hours, POST ~/instructions/:id/marks, POST ~/instructions/:id/day`,
  'harvest.pay': `GET /pay, GET ~/pay/set-up, PUT ~/pay/minimum-wages, GET ~/pay/rates, PUT ~/pay/rates,
    GET ~/pay/sheet, GET ~/pay/workers/:id, POST ~/pay/close, GET ~/pay/export,
    GET ~/pay/statements, GET ~/pay/top-ups, GET ~/pay/block-costs`,
};
const SECRET_NAME = 'Zyx Private';
const HOLDS = {
  supervisor2: ['harvest.view', 'harvest.record'],
  manager: ['harvest.view', 'harvest.report'],
  office: ['harvest.view', 'harvest.report'],
  admin: ['view', 'record', 'report', 'plan', 'correct', 'pay']
    .map((each) => `harvest.${each}`)
    .concat('org.admin'),
};
/** Who may call each route, written apart from the route table. Any one permission will do. */
const ACCESS = new Map(
  Object.entries(NEEDS).flatMap(([needed, names]) =>
    names.split(/,\s*/).map((name) => [name.replace('~', '/office/api'), needed.split(' ')]),
  ),
);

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
  for (const permission of Object.keys(NEEDS).filter((needed) => /^\w+\.\w+$/.test(needed))) {
    const email = `${permission}@demo.example`;
    await office.post('/accounts', {
      name: permission,
      email,
      role: 'office',
      permissions: [permission],
      disabled: false,
      password: PASSWORD,
    });
    callers[permission] = await bothSessions(rig, email);
  }
  await office.editAccount('supervisor', { disabled: true });
  const wrong = [];
  for (const { name, sample } of guarded) {
    const [{ method, url }] = await sample(1, { things });
    // A body that fits no schema, so that being let in changes nothing.
    // An upload's permission turns on its check-out, so that one has to be read.
    const body = name === 'PUT /bags/batch' ? '{"checkoutId":"none","bags":[]}' : '[';
    const request = { method, url, payload: method === 'GET' ? undefined : body };
    for (const [who, headers] of Object.entries(callers)) {
      const isIn = !['nobody', 'disabled'].includes(who);
      const holds = isIn ? [...(HOLDS[who] ?? [who]), 'signed_in'] : [];
      const isAllowed = ACCESS.get(name)?.some((needed) => holds.includes(needed));
      const { status } = await sendAs(rig, headers, request);
      if ([401, 403].includes(status) !== (isAllowed === false) || isAllowed === undefined)
        wrong.push(`${name} as ${who}: ${status}`);
    }
  }
  expect([wrong, guarded.length]).toEqual([[], ACCESS.size]);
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
  for (const table of ['workers', 'users'])
    await db.updateTable(table).set({ name: SECRET_NAME }).where('orgId', '=', orgId).execute();
  const tables = (await db.introspection.getTables()).filter(({ columns }) =>
    columns.some(({ name }) => name === 'orgId'),
  );
  const ownRows = [...new Set(tables.map(({ name }) => name))]
    .map((name) => [name, 'orgId'])
    .concat([['organisations', 'id']]);
  const everything = () =>
    Promise.all(
      ownRows.map(
        async ([table, column]) =>
          (
            await sql`select * from ${sql.table(table)} where ${sql.ref(column)} = ${orgId} order by 2, 3`.execute(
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
      if (
        [...ids, SECRET_NAME].some((id) => reply.body.includes(id)) ||
        (namesOurs && status < 400)
      )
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

test.each([
  [19, 404],
  [20, 400],
  [400_000, 400],
])('a field that is nested %i deep gets %i', async (depth, expected) => {
  const { rig, phone } = await setScene();
  const payload = `{"checkoutId":"x","bags":[],"more":${'['.repeat(depth)}${']'.repeat(depth)}}`;
  const { status } = await sendAs(rig, phone.headers, {
    method: 'PUT',
    url: '/bags/batch',
    payload,
  });
  expect(status).toBe(expected);
});
