import { startTestServer } from '@harvest/server/testing';

import { ORIGIN } from './network.ts';
import { createDice, START_MS } from './stage.ts';

export const PASSWORD = 'harvest-demo';
const TODAY = '2027-01-06';

/** The real server, which many seeds use one after another, each from the same first database. */
export async function startSimulatedServer() {
  const nature = { nowMs: () => START_MS, dice: createDice('the farm') };
  const server = await startTestServer({
    nowMs: () => nature.nowMs(),
    randomBytes: (length) => nature.dice.bytes(length),
  });
  await server.context.db
    .updateTable('users')
    .set({ permissions: 'harvest.view harvest.record harvest.manual_weight harvest.void_bag' })
    .where('email', '=', 'supervisor2@demo.example')
    .execute();
  await server.context.db.updateTable('organisations').set({ usesPay: 1 }).execute();
  return { server, nature, first: await server.backUp() };
}

function readRows({ context }) {
  return context.db
    .selectFrom('bags')
    .innerJoin('organisations', 'organisations.id', 'bags.orgId')
    .leftJoin('workers', (join) =>
      join.onRef('workers.orgId', '=', 'bags.orgId').onRef('workers.id', '=', 'workerId'),
    )
    .select(['bags.id', 'organisations.name as org', 'weightGrams as grams', 'workerNumber'])
    .select(['status', 'deleted', 'checkoutId'])
    .execute();
}

function readMarkRows({ context }) {
  return context.db
    .selectFrom('marks')
    .innerJoin('organisations', 'organisations.id', 'marks.orgId')
    .innerJoin('workers', (join) =>
      join.onRef('workers.orgId', '=', 'marks.orgId').onRef('workers.id', '=', 'workerId'),
    )
    .select([
      'marks.id',
      'organisations.name as org',
      'workerNumber',
      'startTime',
      'markedAtMs',
      'status',
    ])
    .execute();
}

/** Until the result is called, every query from the nth on fails, as if the process had died there. */
function crashAt({ context }, nth) {
  const { db } = context;
  let queries = 0;
  context.db = db.withPlugin({
    transformQuery({ node }) {
      if ((queries += 1) >= nth) throw new Error('The server crashed.');
      return node;
    },
    transformResult: async ({ result }) => result,
  });
  return () => (context.db = db);
}

/** The server and its office, for one seed. */
export async function openFarm({ server, nature, first }, stage, oracle) {
  nature.nowMs = () => START_MS + stage.timers.elapsedMs();
  nature.dice = createDice(`server ${stage.seed}`);
  await first();
  const backups = [first];
  let cookie = '';
  let rows = [];

  async function inject(request) {
    const reply = await server.inject(request);
    if (request.method !== 'GET') await look();
    return reply;
  }

  async function look() {
    rows = await readRows(server);
    oracle.checkServer(rows);
  }

  async function office(method, path, payload) {
    const request = { method, url: `/office/api${path}`, payload };
    const reply = await inject({ ...request, headers: { origin: ORIGIN, cookie } });
    if (reply.statusCode !== 401) return reply.body === '' ? null : reply.json();
    const credentials = { email: 'admin@demo.example', password: PASSWORD };
    const signIn = { method: 'POST', url: '/office/api/sign-in', payload: credentials };
    const [{ name, value }] = (await inject({ ...signIn, headers: { origin: ORIGIN } })).cookies;
    cookie = `${name}=${value}`;
    return office(method, path, payload);
  }

  const [{ blockId, teams, ...terms }] = await office('GET', `/instructions?date=${TODAY}`);
  const plan = { ...terms, blockId, teamIds: teams.map(({ id }) => id) };
  const neighbours = await server.context.db
    .selectFrom('instructions')
    .innerJoin('organisations', 'organisations.id', 'orgId')
    .where('name', '=', 'Neighbour Farm')
    .where('date', '=', TODAY)
    .select('instructions.id')
    .orderBy('blockName')
    .executeTakeFirst();

  const farm = {
    get rows() {
      return rows;
    },
    readMarkRows: () => stage.inTurn(() => readMarkRows(server)),
    instructionIds: { 'Neighbour Farm': neighbours.id },
    answer: (request, crashAtQuery) =>
      stage.inTurn(async () => {
        const revive = crashAtQuery && crashAt(server, crashAtQuery);
        const reply = await server.inject(request).finally(revive || undefined);
        if (request.method === 'PUT') await look();
        stage.check(reply.statusCode !== 500 || revive, `${request.url} gave a 500.`);
        return { status: reply.statusCode, text: reply.body };
      }),
    backUp: () => stage.inTurn(async () => backups.push(await server.backUp())),
    restore: () =>
      stage.inTurn(async () => {
        const place = stage.dice.below(backups.length);
        stage.fire(place === 0 ? 'restore to before the instruction' : 'restore');
        await backups[place]();
        oracle.restored();
        await look();
      }),
    setDisabled: (email, disabled) =>
      stage.inTurn(async () => {
        const account = (await office('GET', '/accounts')).find((each) => each.email === email);
        await office('PUT', `/accounts/${account.id}`, { ...account, disabled });
      }),
    closeACheckout: () =>
      stage.inTurn(async () => {
        const { checkouts = [] } = await office(
          'GET',
          `/instructions/${farm.instructionIds['Demo Farm']}`,
        );
        const open = stage.dice.pick(checkouts.filter(({ handedInAt }) => handedInAt === null));
        if (open === undefined) return;
        stage.fire('check-out closed by the office');
        await office('POST', `/checkouts/${open.id}/close`, { reason: 'Thought to be lost' });
      }),
    /** The office accepts what it can, one matter at a time, and dismisses the rest. */
    review: () =>
      stage.inTurn(async () => {
        for (;;) {
          const { matters, rollCalls } = await office('GET', '/review');
          for (const { instructionId, marks } of rollCalls) {
            const decision = { markIds: marks.map(({ id }) => id), accept: true, reason: 'Seen' };
            await office('POST', `/instructions/${instructionId}/marks`, decision);
          }
          const matter = stage.dice.pick(matters);
          if (matter === undefined) return;
          const { matterId, canAccept: accept } = matter;
          const refusal = await office('POST', '/review', {
            matterIds: [matterId],
            accept,
            reason: 'Seen',
          });
          stage.note(`office ${accept ? 'accepts' : 'dismisses'} ${matterId} ${matter.kg}`);
          if (refusal !== null) return stage.check(false, `Review is stuck: ${refusal.code}`);
        }
      }),
    totalsOf: (org) =>
      stage.inTurn(() =>
        server.context.db
          .selectFrom('totals')
          .where('instructionId', '=', farm.instructionIds[org])
          .where('kind', '=', 'worker')
          .select(({ fn }) => [fn.sum('bags').as('bags'), fn.sum('grams').as('grams')])
          .executeTakeFirst(),
      ),
  };
  // Made after the first backup, so that a restore can lose it.
  farm.instructionIds['Demo Farm'] = (await office('POST', '/instructions', plan)).id;
  return farm;
}
