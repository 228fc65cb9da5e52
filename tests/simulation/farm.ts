import { StatementSync } from 'node:sqlite';

import { startTestServer } from '@harvest/server/testing';
import { CompiledQuery } from 'kysely';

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

async function readRecords({ context }, table, columns) {
  const query = `select record.id, status, ${columns},
    (select name from organisations where id = record.orgId) as org,
    (select workerNumber from workers where orgId = record.orgId and id = workerId) as workerNumber
    from ${table} as record`;
  return (await context.db.executeQuery(CompiledQuery.raw(query))).rows;
}

/** Until the result is called, the server's statements fail from the nth on, as if it had died there. */
function crashAt({ nth, countsReads }) {
  const { all, run } = StatementSync.prototype;
  let count = 0;
  const failing = (execute) =>
    function (...values) {
      // No phone's table has this column, and nor has the rollback that a restart would bring.
      if (!this.sourceSQL.includes('orgId')) return execute.apply(this, values);
      count += Number(countsReads || !this.sourceSQL.startsWith('select'));
      if (count >= nth) throw new Error('The server crashed.');
      return execute.apply(this, values);
    };
  Object.assign(StatementSync.prototype, { all: failing(all), run: failing(run) });
  return () => Object.assign(StatementSync.prototype, { all, run });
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
    rows = await readRecords(server, 'bags', 'weightGrams as grams, deleted, checkoutId');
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
    readMarkRows: () => stage.inTurn(() => readRecords(server, 'marks', 'startTime, markedAtMs')),
    instructionIds: { 'Neighbour Farm': neighbours.id },
    answer: (request, crash) =>
      stage.inTurn(async () => {
        const revive = crash && crashAt(crash);
        const reply = await server.inject(request).finally(revive || undefined);
        if (request.method === 'PUT') await look();
        const [, handedIn] = /^\/checkouts\/(.+)\/hand-in/.exec(request.url) ?? [];
        if (handedIn && reply.statusCode === 200)
          oracle.checkHandIn(handedIn, JSON.parse(request.payload), rows);
        if (revive && reply.statusCode === 500) stage.fire('server crashed before its commit');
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
          if (matters.length === 0) return;
          // A decision can outdate the rest of the list, so only the first of them has to work.
          for (let taken = 0; matters.length > 0; taken += 1) {
            const [{ matterId, canAccept: accept, kg }] = matters.splice(
              stage.dice.below(matters.length),
              1,
            );
            const refusal = await office('POST', '/review', {
              matterIds: [matterId],
              accept,
              reason: 'Seen',
            });
            stage.note(
              `office ${accept ? 'accepts' : 'dismisses'} ${matterId} ${kg} ${refusal?.code ?? ''}`,
            );
            if (refusal !== null && taken === 0)
              return stage.check(false, `Review is stuck: ${refusal.code}`);
            if (refusal !== null) break;
          }
        }
      }),
    /** What the server tells a phone of the organisation's instruction. */
    totalsOf: (org, email) =>
      stage.inTurn(async () => {
        const login = {
          method: 'POST',
          url: '/auth/login',
          payload: { email, password: PASSWORD },
        };
        const authorization = `Bearer ${(await server.inject(login)).json().accessToken}`;
        const url = `/instructions/${farm.instructionIds[org]}/summary`;
        return (await server.inject({ url, headers: { authorization } })).json().totals;
      }),
    /** The workers and bins whose kept total is not the sum of their bags. */
    readWrongTotals: () =>
      stage.inTurn(async () => {
        const bags = `weightGrams from bags where status = 'counted' and deleted = 0`;
        const query = `select subjectId from (
            select instructionId, subjectId, -bags as bags, -grams as grams from totals
            union all select instructionId, workerId, 1, ${bags}
            union all select instructionId, binId, 1, ${bags})
          group by instructionId, subjectId having sum(bags) <> 0 or sum(grams) <> 0`;
        return (await server.context.db.executeQuery(CompiledQuery.raw(query))).rows;
      }),
  };
  // Made after the first backup, so that a restore can lose it.
  farm.instructionIds['Demo Farm'] = (await office('POST', '/instructions', plan)).id;
  return farm;
}
