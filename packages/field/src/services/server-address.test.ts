import { expect, test } from 'vitest';

import { parseServerAddress } from './server-address.ts';

test.each([
  [' Farm.Example ', 'https://farm.example'],
  ['https://farm.example/app/', 'https://farm.example'],
  ['farm.example:8443', 'https://farm.example:8443'],
  ['http://localhost:3000', 'http://localhost:3000'],
  ['http://127.0.0.1:3000/', 'http://127.0.0.1:3000'],
])('"%s" is the server %s', (text, origin) => {
  expect(parseServerAddress(text, false)).toEqual({ ok: true, value: origin });
});

test.each([
  ['', 'not_an_address'],
  ['the farm', 'not_an_address'],
  ['petro@farm.example', 'not_an_address'],
  ['https://farm.example@other.example', 'not_an_address'],
  ['ftp://farm.example', 'not_an_address'],
  ['http://farm.example', 'not_https'],
  ['http://127.0.0.1.other.example', 'not_https'],
])('"%s" is refused as %s', (text, code) => {
  expect(parseServerAddress(text, false)).toEqual({ ok: false, code });
});

test('a development build takes plain HTTP', () => {
  expect(parseServerAddress('http://laptop.example:3000', true).value).toBe(
    'http://laptop.example:3000',
  );
});
