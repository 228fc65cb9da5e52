import { argon2, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

import type { Nature } from '../context.ts';

/** 19 MiB and two passes. Each hash names its own, so these can rise. */
const COST = { memory: 19_456, passes: 2, parallelism: 1 };
const FORMAT = /^\$argon2id\$v=19\$m=(\d+),t=(\d+),p=(\d+)\$([^$]+)\$([^$]+)$/;

function derive(password: string, nonce: Uint8Array, cost: typeof COST): Promise<Buffer> {
  // A phone and a desk can type é in two ways.
  const message = password.normalize('NFKC');
  return promisify(argon2)('argon2id', { ...cost, message, nonce, tagLength: 32 });
}

/** The argon2id hash of a password, in the usual text form. */
export async function hashPassword({ randomBytes }: Nature, password: string): Promise<string> {
  const salt = Buffer.from(randomBytes(16));
  const encoded = [salt, await derive(password, salt, COST)].map((bytes) =>
    bytes.toString('base64').replace(/=/g, ''),
  );
  const cost = `m=${String(COST.memory)},t=${String(COST.passes)},p=${String(COST.parallelism)}`;
  return ['', 'argon2id', 'v=19', cost, ...encoded].join('$');
}

/** Whether the password has that hash. With no hash it takes as long to say no. */
export async function verifyPassword(
  stored: string | undefined,
  password: string,
): Promise<boolean> {
  const [, memory, passes, parallelism, salt, hash] = FORMAT.exec(stored ?? '') ?? [];
  if (salt === undefined || hash === undefined) {
    await derive(password, Buffer.alloc(16), COST);
    return false;
  }
  const cost = { memory: Number(memory), passes: Number(passes), parallelism: Number(parallelism) };
  return timingSafeEqual(
    await derive(password, Buffer.from(salt, 'base64'), cost),
    Buffer.from(hash, 'base64'),
  );
}
