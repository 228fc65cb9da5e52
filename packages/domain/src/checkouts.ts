import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import type { Checkout, Instruction } from './wire/model.ts';

export interface BagProof {
  bagCount: number;
  bagDigest: string;
}

/** What phone and server compare at hand-in to know that they hold the same bags. */
export function proveBags(bagIds: Iterable<string>): BagProof {
  const ids = [...new Set(Array.from(bagIds, (id) => id.toLowerCase()))].sort();
  return { bagCount: ids.length, bagDigest: bytesToHex(sha256(utf8ToBytes(ids.join('\n')))) };
}

/** Whether a check-out still takes bags. */
export function isOpenCheckout(checkout: { handedInAt: unknown }): boolean {
  return checkout.handedInAt === null;
}

/** An instruction's status after a check-out or hand-in: the last hand-in closes the day. */
export function statusFromCheckouts(
  checkouts: readonly { handedInAt: unknown }[],
): Instruction['status'] {
  if (checkouts.length === 0) return 'open';
  return checkouts.some(isOpenCheckout) ? 'checked_out' : 'handed_in';
}

/** What an instruction says of its check-outs. A supervisor with two phones is listed once. */
export function describeCheckouts(
  checkouts: readonly Pick<Checkout, 'supervisorId' | 'supervisorName' | 'handedInAt'>[],
): Pick<Instruction, 'status' | 'supervisorIds' | 'supervisors'> {
  const names = new Map(checkouts.map((each) => [each.supervisorId, each.supervisorName]));
  const stillOut = new Set(checkouts.filter(isOpenCheckout).map((each) => each.supervisorId));
  return {
    status: statusFromCheckouts(checkouts),
    supervisorIds: [...names.keys()],
    supervisors: Array.from(names, ([id, name]) => ({ id, name, handedIn: !stillOut.has(id) })),
  };
}
