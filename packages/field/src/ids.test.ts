import { randomBytes } from 'node:crypto';

import { validate } from 'uuid';
import { expect, test } from 'vitest';

import { createIdMaker } from './ids.ts';

test('ids stay apart past the end of their count, even if every random ending is the same', () => {
  const ports = {
    randomBytes: (length) => (length === 4 ? new Uint8Array(4) : randomBytes(length)),
  };
  const ids = Array.from({ length: 70_000 }, createIdMaker(ports));
  expect([new Set(ids).size, ids.every(validate)]).toEqual([70_000, true]);
});

test('two runs of the app share no id', () => {
  const run = () => Array.from({ length: 100 }, createIdMaker({ randomBytes }));
  expect(new Set([...run(), ...run()].map((id) => id.slice(0, -8))).size).toBe(200);
});
