import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { v4 } from 'uuid';

import type { Ports } from './ports.ts';

/** A UUID that no other phone will make. */
export function randomId(ports: Pick<Ports, 'randomBytes'>): string {
  return v4({ random: ports.randomBytes(16) });
}

const IDS_PER_STEM = 0x1_0000;

/**
 * Makes UUIDs that share a random stem of 74 bits, and end in a count and 32 more random bits. No
 * two are alike, none can be guessed, and a batch of them packs far smaller than wholly random ones.
 */
export function createIdMaker(ports: Pick<Ports, 'randomBytes'>): () => string {
  let [stem, count] = ['', 0];
  return () => {
    if (count % IDS_PER_STEM === 0) stem = randomId(ports).slice(0, -12);
    const place = (count % IDS_PER_STEM).toString(16).padStart(4, '0');
    count += 1;
    return stem + place + bytesToHex(ports.randomBytes(4));
  };
}

/** A UUID that is the same whenever the parts are, so that it need not be remembered. */
export function derivedId(...parts: (string | number)[]): string {
  return v4({ random: sha256(utf8ToBytes(JSON.stringify(parts))) });
}
