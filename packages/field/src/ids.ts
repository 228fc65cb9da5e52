import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import { v4 } from 'uuid';

import type { Ports } from './ports.ts';

/** A UUID that no other phone will make. */
export function randomId(ports: Pick<Ports, 'randomBytes'>): string {
  return v4({ random: ports.randomBytes(16) });
}

/** A UUID that is the same whenever the parts are, so that it need not be remembered. */
export function derivedId(...parts: (string | number)[]): string {
  return v4({ random: sha256(utf8ToBytes(JSON.stringify(parts))) });
}
