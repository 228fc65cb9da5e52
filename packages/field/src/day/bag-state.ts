import { isCounted, type Bag } from '@harvest/domain';

import type { LocalBag } from './records.ts';

export type SyncState = 'pending' | 'uploaded' | 'failed';

/** A bag of which the server knows nothing. */
export function unsentBag(bag: Bag, instructionId: string, checkoutId: string | null): LocalBag {
  return {
    ...bag,
    instructionId,
    checkoutId,
    status: null,
    reason: null,
    deleted: false,
    voiding: 'none',
    inFeed: 'nothing',
    refusal: null,
    leftWithOffice: false,
    savedToFile: false,
  };
}

/** Whether the server has yet to hear of the bag, or of its void. */
export function isUnsent(bag: LocalBag): boolean {
  return bag.status === null || bag.voiding === 'wanted';
}

/** What the server has kept for the office to decide, as a code. Null if there is nothing. */
export function officeMatter(bag: LocalBag): string | null {
  if (isUnsent(bag) || bag.deleted || bag.status === 'dismissed') return null;
  if (bag.status === 'held') return bag.reason ?? 'held';
  return bag.voiding === 'heard' ? 'void_not_granted' : null;
}

/** Where one of this phone's own bags stands. Anything but `uploaded` is waiting. */
export function syncStateOf(bag: LocalBag): SyncState {
  if (isUnsent(bag)) return bag.refusal === null ? 'pending' : 'failed';
  return officeMatter(bag) === null || bag.leftWithOffice ? 'uploaded' : 'failed';
}

/** Whether the feed has shown all that the server was heard to take. */
export function isSeenInFeed(bag: LocalBag): boolean {
  // The feed has the other bag under a conflict's id, and perhaps in another instruction.
  if (bag.reason === 'conflict') return true;
  return bag.inFeed === 'bag_and_void' || (bag.inFeed === 'bag' && bag.voiding === 'none');
}

/** Whether the bag is void, or will be once the server hears of it. */
export function isVoided(bag: LocalBag): boolean {
  return bag.deleted || bag.voiding === 'wanted';
}

/** Whether the bag counts, taking what the server has not yet answered as granted. */
export function isExpectedToCount(bag: LocalBag): boolean {
  return isCounted({ status: bag.status ?? 'counted', deleted: isVoided(bag) });
}
