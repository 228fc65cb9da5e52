import { createHash, randomUUID } from 'node:crypto';

import { startTestServer } from '@harvest/server/testing';
import { expect, onTestFinished } from 'vitest';

export const NOW_MS = Date.parse('2027-01-06T07:00:00Z');
export const TODAY = '2027-01-06';
export const PASSWORD = 'harvest-demo';
export const emailOf = (login) => (login.includes('@') ? login : `${login}@demo.example`);

export const proofOf = (bags) => ({
  bagCount: bags.length,
  bagDigest: createHash('sha256')
    .update(
      bags
        .map((bag) => bag.id.toLowerCase())
        .sort()
        .join('\n'),
    )
    .digest('hex'),
});

/** A server for one test, spoken to over HTTP. Each call gives `{ status, body }`. */
export async function startRig(options) {
  const clock = { nowMs: NOW_MS };
  const server = await startTestServer({ nowMs: () => clock.nowMs, ...options });
  onTestFinished(server.close);

  async function send(method, url, payload, headers, more) {
    const reply = await server.inject({ method, url, payload, headers, ...more });
    const isJson =
      reply.headers['content-type']?.includes('json') && !reply.headers['content-encoding'];
    return { status: reply.statusCode, body: isJson ? reply.json() : reply.body, reply };
  }

  const callerWith = (headers) => ({
    headers,
    get: (url) => send('GET', url, undefined, headers),
    post: (url, body) => send('POST', url, body, headers),
    put: (url, body) => send('PUT', url, body, headers),
  });

  async function signIn(login, password = PASSWORD, deviceId) {
    const { body } = await send('POST', '/auth/login', {
      email: emailOf(login),
      password,
      deviceId,
    });
    return { ...callerWith({ authorization: `Bearer ${body.accessToken}` }), session: body };
  }

  /** A supervisor's phone with today's nth instruction checked out. */
  async function phone(login = 'supervisor', { index = 0, deviceId = 'phone', password } = {}) {
    const user = await signIn(login, password, deviceId);
    const { id } = (await user.get('/instructions')).body.instructions[index];
    const { status, body: out } = await user.post('/checkouts', {
      instruction_id: id,
      device_id: deviceId,
    });
    expect(status).toBe(200);
    const pickers = out.roster.filter((worker) => worker.active && worker.teamId !== null);
    const bin = {
      id: randomUUID(),
      binNumber: `${out.checkout.binLetter}1`,
      capacityKg: 400,
      status: 'filling',
      openedAt: new Date(NOW_MS).toISOString(),
      closedAt: null,
    };
    const upload = (bags, bins = [bin]) =>
      user.put('/bags/batch', { checkoutId: out.checkout.id, bags, bins });
    return {
      ...user,
      ...out,
      pickers,
      bin,
      upload,
      results: async (bags) => (await upload(bags)).body.results,
      bag: (fields) => ({
        id: randomUUID(),
        workerId: pickers[0].id,
        binId: bin.id,
        weightKg: 12.4,
        source: 'scale',
        identifiedBy: 'tag',
        recordedAt: new Date(NOW_MS).toISOString(),
        lat: -33.93,
        lon: 18.86,
        accuracyM: 5,
        deleted: false,
        ...fields,
      }),
      handIn: (bags) => user.post(`/checkouts/${out.checkout.id}/hand-in`, proofOf(bags)),
      totals: async () => (await user.get(`/instructions/${id}/summary`)).body.totals,
      details: async () => (await user.get(`/instructions/${id}`)).body,
      page: async (cursor) =>
        (await user.get(`/instructions/${id}/bags?cursor=${encodeURIComponent(cursor ?? '')}`))
          .body,
      async pages(cursor) {
        const page = await this.page(cursor);
        return page.more ? [page, ...(await this.pages(page.cursor))] : [page];
      },
      async feed(cursor) {
        const bags = (await this.pages(cursor)).flatMap((page) => page.bags);
        return new Map(bags.map((bag) => [bag.id, bag]));
      },
    };
  }

  /** Somebody at the console. Addresses are those under `/office/api`. */
  async function office(login = 'admin', password = PASSWORD) {
    const origin = { origin: 'http://localhost' };
    const { reply } = await send(
      'POST',
      '/office/api/sign-in',
      { email: emailOf(login), password },
      origin,
    );
    const caller = callerWith({
      ...origin,
      cookie: reply.cookies.map(({ name, value }) => `${name}=${value}`).join(),
    });
    const under = (call) => (url, body) => call(`/office/api${url}`, body);
    const user = {
      headers: caller.headers,
      get: under(caller.get),
      post: under(caller.post),
      put: under(caller.put),
    };
    return {
      ...user,
      read: async (url) => (await user.get(url)).body,
      async editAccount(target, fields) {
        const account = (await user.get('/accounts')).body.find(
          ({ email }) => email === emailOf(target),
        );
        return user.put(`/accounts/${account.id}`, { ...account, ...fields });
      },
    };
  }

  return { server, clock, send, anybody: callerWith({}), signIn, phone, office };
}

/** What a refusal looks like. */
export const refusal = (status, code) => ({ status, body: { code, message: expect.any(String) } });
