import { connect } from 'node:net';
import { text } from 'node:stream/consumers';

import { expect, test } from 'vitest';

import { ADMIN, commandLine, failure, INIT } from './command-line.ts';

/** A farm, spoken to as its proxy would: from loopback, with the client last in `X-Forwarded-For`. */
async function proxiedFarm(...flags) {
  const { run, serve } = commandLine();
  await run(INIT);
  const { login } = await serve(...flags);
  const signIn = async (forwardedFor, password = ADMIN.password) =>
    (await login({ ...ADMIN, password }, { 'x-forwarded-for': forwardedFor })).status;
  const guessTenTimes = (forwardedFor) =>
    Promise.all(Array.from({ length: 10 }, (_, guess) => signIn(forwardedFor(guess), 'guess')));
  return { signIn, guessTenTimes };
}

test('behind a trusted proxy, guessing stops the guesser whatever address it claims, and nobody else', async () => {
  const { signIn, guessTenTimes } = await proxiedFarm('--trust-proxy', 'loopback, 10.0.0.0/8');
  await guessTenTimes((guess) => `198.51.100.${guess}, ::ffff:192.0.2.7`);
  expect([await signIn('198.51.100.99, 192.0.2.7'), await signIn('::ffff:192.0.2.8')]).toEqual([
    429, 200,
  ]);

  await guessTenTimes((guess) => `2001:db8:0:1::${guess}`);
  expect([await signIn('2001:db8:0:1:ffff::1'), await signIn('2001:db8:0:2::1')]).toEqual([
    429, 200,
  ]);
});

test('a forwarding header from anybody who is not trusted does not get around the limit', async () => {
  const { signIn, guessTenTimes } = await proxiedFarm();
  await guessTenTimes((guess) => `198.51.100.${guess}`);
  expect(await signIn('198.51.100.99')).toBe(429);
});

test('a count of proxies is refused, since it would quietly trust none', async () => {
  expect(await commandLine().run(['serve', '--trust-proxy', '1'])).toEqual(
    failure('It takes loopback'),
  );
});

test('the demo password is not offered through an nginx that has only proxy_pass', async () => {
  const { port } = await commandLine().serve('--demo');
  function frontPage(protocol) {
    const socket = connect(port, '127.0.0.1');
    socket.write(`GET / ${protocol}\r\nHost: 127.0.0.1:${port}\r\nConnection: close\r\n\r\n`);
    return text(socket);
  }
  expect(await frontPage('HTTP/1.1')).toContain('harvest-demo');
  expect(await frontPage('HTTP/1.0')).toContain('the one that the server printed');
});
