import { expect, test } from 'vitest';

import { callRoute } from './client.ts';
import { routes } from './routes.ts';

const upload = (reply) =>
  callRoute(async () => reply, routes.uploadBags, { body: { checkoutId: 'c', bags: [] } }, 'token');

const problem = (code) => JSON.stringify({ code, message: '' });

test.each([
  ['no reply', null, 'no_connection'],
  ["a portal's page", { status: 200, text: '<html>Buy data</html>' }, 'no_connection'],
  ["a proxy's JSON", { status: 200, text: '{"ok":true}' }, 'no_connection'],
  ['a reply cut short', { status: 200, text: '{"results":[' }, 'no_connection'],
  ['an empty success', { status: 204, text: '' }, 'no_connection'],
  ["a proxy's refusal", { status: 403, text: 'Blocked' }, 'no_connection'],
  ['a time-out', { status: 408, text: '' }, 'server_busy'],
  ['a gateway that is down', { status: 502, text: 'Bad gateway' }, 'server_busy'],
  ['too many requests', { status: 429, text: '' }, 'rate_limited'],
  ['our own refusal', { status: 403, text: problem('forbidden') }, 'forbidden'],
  ["a newer server's refusal", { status: 422, text: problem('toString') }, 'refused'],
  ["a newer server's 401", { status: 401, text: problem('token_revoked') }, 'invalid_token'],
])('%s is not taken for success', async (_name, reply, code) => {
  expect(await upload(reply)).toEqual({ ok: false, code });
});

test('ids and cursors stay text in the address', async () => {
  const paths = [];
  const send = async ({ path }) => {
    paths.push(path);
    return null;
  };
  await callRoute(send, routes.pullBags, { params: { id: '../a?b' }, query: { cursor: '1&x=2' } });
  await callRoute(send, routes.listInstructions, { query: { date: undefined } });
  expect(paths).toEqual(['/instructions/..%2Fa%3Fb/bags?cursor=1%26x%3D2', '/instructions']);
});

test('a route with no reply succeeds with 204', async () => {
  const send = async () => ({ status: 204, text: '' });
  expect((await callRoute(send, routes.logout, { body: { refreshToken: 'r' } })).ok).toBe(true);
});
