import { scryptAsync } from '@noble/hashes/scrypt.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { z } from 'zod';

import type { Ports } from '../ports.ts';

/** Enough for wet fingers, and far too few for guessing. The server's yes restores them. */
export const OFFLINE_PASSWORD_TRIES = 10;

export const passwordHashSchema = z.object({ salt: z.string(), cost: z.int(), hash: z.string() });
export type PasswordHash = z.infer<typeof passwordHashSchema>;

async function derive(password: string, salt: string, cost: number): Promise<string> {
  return bytesToHex(
    await scryptAsync(password, hexToBytes(salt), { N: cost, r: 8, p: 1, dkLen: 32 }),
  );
}

/** A salted, slow hash by which the password can be checked with no signal. */
export async function hashPassword(
  ports: Pick<Ports, 'randomBytes' | 'secrets'>,
  password: string,
): Promise<PasswordHash> {
  const salt = bytesToHex(ports.randomBytes(16));
  const cost = ports.secrets.passwordHashCost;
  return { salt, cost, hash: await derive(password, salt, cost) };
}

/** Whether this is the password that was hashed. */
export async function isPassword(
  { salt, cost, hash }: PasswordHash,
  password: string,
): Promise<boolean> {
  return (await derive(password, salt, cost)) === hash;
}
