import {
  accept,
  ancestorsOf,
  bagToWire,
  isPassingFailure,
  MAX_BATCH_BAGS,
  MAX_BATCH_BINS,
  refuse,
  type ApiFailure,
  type ApiResult,
  type BagResult,
} from '@harvest/domain';

import { syncStateOf } from '../day/bag-state.ts';
import type { Day } from '../day/day.ts';
import type { DayChange, LocalBag, LocalBin, OwnCheckout } from '../day/records.ts';
import { binToWire, isUnconfirmed } from '../day/wire-bins.ts';
import { REQUEST_TIMEOUT_MS } from '../services/http.ts';
import { chunks } from '../store/statements.ts';
import { replayCheckout } from './checkout-calls.ts';
import type { SyncContext } from './context.ts';

/** Enough to keep a link busy whose round trip is longer than a batch takes to send. */
const BATCHES_IN_FLIGHT = 4;

interface Batch {
  checkout: OwnCheckout;
  bags: LocalBag[];
  bins: LocalBin[];
}

/** Sends what is due of one day, and says whether there was anything. */
export type Upload = (day: Day) => Promise<ApiResult<boolean>>;

/** Whether a failure says nothing against the bags, which then stay pending. */
export function leavesBagsPending(code: ApiFailure): boolean {
  return isPassingFailure(code) || code === 'invalid_token' || code === 'session_expired';
}

/**
 * A correction of a correction goes with the ones between. A restored server may have lost those,
 * and would count it beside the first form of its bag.
 */
function packBags(day: Day, due: LocalBag[]): LocalBag[][] {
  const batches: Set<LocalBag>[] = [];
  for (const bag of due) {
    const between = ancestorsOf(day.ledger.value.bags, bag).filter(
      (each) => each.replaces !== null,
    );
    const together = [...between.reverse(), bag].slice(-MAX_BATCH_BAGS);
    const last = batches.at(-1);
    if (last === undefined || last.size + together.length > MAX_BATCH_BAGS)
      batches.push(new Set(together));
    else for (const each of together) last.add(each);
  }
  return batches.map((batch) => [...batch]);
}

function bagBatches(context: SyncContext, day: Day): Batch[] {
  const due = [...day.ledger.value.waiting.values()]
    .filter((bag) => syncStateOf(bag) === 'pending' && !context.isUndoable(bag.id))
    .sort((a, b) => a.recordedAtMs - b.recordedAtMs);
  const unconfirmed = [...day.bins.value.values()].filter(isUnconfirmed);
  return day.checkouts.value.flatMap((checkout) => {
    const own = due.filter((bag) => bag.checkoutId === checkout.id);
    return packBags(day, own).map((bags) => {
      const binIds = new Set(bags.map((bag) => bag.binId));
      return { checkout, bags, bins: unconfirmed.filter((bin) => binIds.has(bin.id)) };
    });
  });
}

function binBatches(day: Day): Batch[] {
  const unconfirmed = [...day.bins.value.values()].filter(isUnconfirmed);
  return day.checkouts.value.flatMap((checkout) => {
    const own = unconfirmed.filter((bin) => bin.checkoutId === checkout.id);
    return chunks(own, MAX_BATCH_BINS).map((bins) => ({ checkout, bags: [], bins }));
  });
}

/** The batch's bags as they are now, since a void may have come while it was away. */
function revise(
  day: Day,
  sent: LocalBag[],
  edit: (now: LocalBag, sent: LocalBag) => LocalBag,
): LocalBag[] {
  return sent.map((bag) => edit(day.ledger.value.bags.get(bag.id) ?? bag, bag));
}

function confirm(day: Day, batch: Batch, results: ReadonlyMap<string, BagResult>): DayChange {
  return {
    bags: revise(day, batch.bags, (bag, sent) => {
      const result = results.get(bag.id);
      if (result === undefined) return bag;
      const { status, deleted, reason = null } = result;
      const voiding = sent.voiding === 'none' ? bag.voiding : 'heard';
      return { ...bag, status, deleted, reason, voiding, refusal: null };
    }),
    bins: batch.bins.map((sent) => {
      const bin = day.bins.value.get(sent.id) ?? sent;
      return { ...bin, confirmed: sent.status };
    }),
  };
}

async function put(context: SyncContext, day: Day, batch: Batch): Promise<ApiResult<BagResult[]>> {
  const body = {
    checkoutId: batch.checkout.id,
    bags: batch.bags.map((bag) => bagToWire(bag, bag.voiding !== 'none')),
    ...(batch.bins.length > 0 && { bins: batch.bins.map(binToWire) }),
  };
  let reply = await context.call('uploadBags', { body });
  if (!reply.ok && reply.code === 'not_found') {
    const replayed = await replayCheckout(context, day, batch.checkout);
    if (!replayed.ok) return replayed;
    reply = await context.call('uploadBags', { body });
    // A second restore between the two calls is no fault of the bags.
    if (!reply.ok && reply.code === 'not_found') return refuse('server_busy');
  }
  return reply.ok ? accept(reply.value.results) : reply;
}

/** Gives the failure that should stop the upload for now, or null. */
async function sendBatch(context: SyncContext, day: Day, batch: Batch): Promise<ApiFailure | null> {
  const reply = await put(context, day, batch);
  if (!reply.ok) {
    if (leavesBagsPending(reply.code)) return reply.code;
    await day.change(() => ({
      bags: revise(day, batch.bags, (bag) => ({ ...bag, refusal: reply.code })),
    }));
    return null;
  }
  const results = new Map(reply.value.map((result) => [result.id.toLowerCase(), result]));
  await day.change(() => confirm(day, batch, results));
  return batch.bags.every((bag) => results.has(bag.id)) ? null : 'no_connection';
}

/** Uploads in batches of 50, several at a time, and commits each answer as it comes. */
export function createUpload(context: SyncContext): Upload {
  let inFlight = BATCHES_IN_FLIGHT;

  /** On a link too thin for four batches in 15 s, all four would time out for ever. */
  function adaptToLink(tookMs: number): void {
    if (tookMs >= REQUEST_TIMEOUT_MS) inFlight = 1;
    else if (tookMs < REQUEST_TIMEOUT_MS / BATCHES_IN_FLIGHT) inFlight = BATCHES_IN_FLIGHT;
  }

  async function sendAll(day: Day, batches: Batch[]): Promise<ApiFailure | null> {
    const queue = batches.values();
    const failures: ApiFailure[] = [];
    async function sendInTurn(): Promise<void> {
      for (const batch of queue) {
        if (failures.length > 0) return;
        const startedMs = context.clock.elapsedMs();
        const failure = await sendBatch(context, day, batch);
        adaptToLink(context.clock.elapsedMs() - startedMs);
        if (failure !== null) failures.push(failure);
      }
    }
    const lanes = Array.from({ length: inFlight }, sendInTurn);
    // Even when a write throws, no answer may still be on its way once the pull begins.
    await Promise.allSettled(lanes);
    await Promise.all(lanes);
    return failures[0] ?? null;
  }

  return async (day) => {
    const ofBags = bagBatches(context, day);
    const bagFailure = await sendAll(day, ofBags);
    if (bagFailure !== null) return refuse(bagFailure);
    const ofBins = binBatches(day);
    const binFailure = await sendAll(day, ofBins);
    return binFailure === null ? accept(ofBags.length + ofBins.length > 0) : refuse(binFailure);
  };
}
