import { createTally, tallyBag, type Tally } from '@harvest/domain';

import { isExpectedToCount, isSeenInFeed, syncStateOf } from './bag-state.ts';
import type { LocalBag } from './records.ts';

/**
 * One instruction's bags, local and pulled, as one set by id. Its sums and lists are kept up as
 * each bag comes and goes, so that a save costs the same at the end of the day as at its start.
 */
export interface Ledger {
  bags: Map<string, LocalBag>;
  ownCheckoutIds: ReadonlySet<string>;
  tally: Tally;
  /** The bags in the tally, as they were when they were added. */
  counted: Map<string, LocalBag>;
  /** This phone's bags that are pending or failed. */
  waiting: Map<string, LocalBag>;
  failed: Map<string, LocalBag>;
  /** This phone's bags that the feed has yet to show. */
  unseen: Map<string, LocalBag>;
  /** The id of the correction that stands, by the id of the bag that it corrects. */
  replacedBy: Map<string, string>;
  /** The same for this phone's corrections that the office has yet to decide. */
  inQuestion: Map<string, string>;
}

/** Whether the bag was recorded under one of this phone's check-outs. */
export function isOwnBag(ledger: Ledger, bag: LocalBag): boolean {
  return bag.checkoutId !== null && ledger.ownCheckoutIds.has(bag.checkoutId);
}

/** This phone's bags. */
export function ownBags(ledger: Ledger): LocalBag[] {
  return [...ledger.bags.values()].filter((bag) => isOwnBag(ledger, bag));
}

function recount(ledger: Ledger, id: string): void {
  const before = ledger.counted.get(id);
  if (before !== undefined) tallyBag(ledger.tally, before, -1);
  ledger.counted.delete(id);
  const bag = ledger.bags.get(id);
  if (bag === undefined || !isExpectedToCount(bag) || ledger.replacedBy.has(id)) return;
  tallyBag(ledger.tally, bag);
  ledger.counted.set(id, bag);
}

function keepIf(isMember: boolean, list: Map<string, LocalBag>, bag: LocalBag): void {
  if (isMember) list.set(bag.id, bag);
  else list.delete(bag.id);
}

/** Takes a bag out of the ledger and its sums. */
export function removeBag(ledger: Ledger, id: string): void {
  const replaces = ledger.bags.get(id)?.replaces ?? null;
  ledger.bags.delete(id);
  ledger.waiting.delete(id);
  ledger.failed.delete(id);
  ledger.unseen.delete(id);
  recount(ledger, id);
  if (replaces !== null && ledger.inQuestion.get(replaces) === id)
    ledger.inQuestion.delete(replaces);
  if (replaces === null || ledger.replacedBy.get(replaces) !== id) return;
  ledger.replacedBy.delete(replaces);
  recount(ledger, replaces);
}

/** Puts a bag in the ledger, in place of any with its id. */
export function putBag(ledger: Ledger, bag: LocalBag): void {
  if (bag.replaces !== null) removeBag(ledger, bag.id);
  const isOwn = isOwnBag(ledger, bag);
  ledger.bags.set(bag.id, bag);
  const syncState = isOwn ? syncStateOf(bag) : 'uploaded';
  keepIf(syncState !== 'uploaded', ledger.waiting, bag);
  keepIf(syncState === 'failed', ledger.failed, bag);
  keepIf(isOwn && !isSeenInFeed(bag), ledger.unseen, bag);
  recount(ledger, bag.id);
  if (isOwn && bag.replaces !== null && bag.status === 'held')
    ledger.inQuestion.set(bag.replaces, bag.id);
  // The feed says for itself what others have corrected. A held correction changes nothing.
  if (!isOwn || bag.replaces === null || (bag.status ?? 'counted') !== 'counted') return;
  ledger.replacedBy.set(bag.replaces, bag.id);
  recount(ledger, bag.replaces);
}

/** A ledger of these bags. */
export function createLedger(bags: Iterable<LocalBag>, ownCheckoutIds: string[]): Ledger {
  const ledger: Ledger = {
    bags: new Map(),
    ownCheckoutIds: new Set(ownCheckoutIds),
    tally: createTally(),
    counted: new Map(),
    waiting: new Map(),
    failed: new Map(),
    unseen: new Map(),
    replacedBy: new Map(),
    inQuestion: new Map(),
  };
  for (const bag of bags) putBag(ledger, bag);
  return ledger;
}
