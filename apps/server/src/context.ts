import type { webcrypto } from 'node:crypto';

import { v4 } from 'uuid';

import type { Database } from './database/tables.ts';

/** Time and chance, which a test can put under its own control. */
export interface Nature {
  nowMs: () => number;
  randomBytes: (length: number) => Uint8Array;
}

/** All that the server's features work with. It holds no state of its own. */
export interface Context extends Nature {
  db: Database;
  dialect: 'sqlite' | 'postgres';
  /** Signs tokens and receipts. It is made with the database, and so outlives a restore. */
  key: webcrypto.CryptoKey;
}

/** A new UUID. */
export function newId({ randomBytes }: Pick<Nature, 'randomBytes'>): string {
  return v4({ random: randomBytes(16) });
}

/** Eight characters that a restored database will not come up with again. */
export function newToken({ randomBytes }: Pick<Nature, 'randomBytes'>): string {
  return Buffer.from(randomBytes(6)).toString('base64url');
}

/** A stored moment as the wire has it. */
export function momentOf(epochMs: number): string {
  return new Date(epochMs).toISOString();
}
