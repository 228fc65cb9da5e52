import {
  accept,
  ancestorsOf,
  bagToWire,
  chunks,
  isPassingFailure,
  markToWire,
  MAX_BATCH_BAGS,
  MAX_BATCH_BINS,
  MAX_BATCH_MARKS,
  refuse,
  type ApiFailure,
  type ApiResult,
  type RouteReply,
  type Routes,
} from '@harvest/domain';

import { syncStateOf } from '../day/bag-state.ts';
import type { Day } from '../day/day.ts';
import { pendingMarks } from '../day/mark-state.ts';
import type { DayChange, LocalBag, LocalBin, LocalMark, OwnCheckout } from '../day/records.ts';
import { binToWire, isUnconfirmed } from '../day/wire-bins.ts';
import { REQUEST_TIMEOUT_MS } from '../services/http.ts';
import { replayCheckout } from './checkout-calls.ts';
import type { SyncContext } from './context.ts';

/** Enough to keep a link busy whose round trip is longer than a batch takes to send. */
const BATCHES_IN_FLIGHT = 4;

interface Batch {
  checkout: OwnCheckout;
  bags: LocalBag[];
  bins: LocalBin[];
  marks: LocalMark[];
}

type Reply = RouteReply<Routes['uploadBags']>;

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
      return { checkout, bags, bins: unconfirmed.filter((bin) => binIds.has(bin.id)), marks: [] };
    });
  });
}

/** What is left once the bags have gone: bins that no bag names, and the roll call. */
function otherBatches(day: Day): Batch[] {
  const unconfirmed = [...day.bins.value.values()].filter(isUnconfirmed);
  return day.checkouts.value.flatMap((checkout) => {
    const isOwn = ({ checkoutId }: LocalBin | LocalMark): boolean => checkoutId === checkout.id;
    const empty = { checkout, bags: [], bins: [], marks: [] };
    return [
      ...chunks(unconfirmed.filter(isOwn), MAX_BATCH_BINS).map((bins) => ({ ...empty, bins })),
      ...chunks(pendingMarks(day).filter(isOwn), MAX_BATCH_MARKS).map((marks) => ({
        ...empty,
        marks,
      })),
    ];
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

function byId<Result extends { id: string }>(results: Result[] = []): Map<string, Result> {
  return new Map(results.map((result) => [result.id.toLowerCase(), result]));
}

function namesAll(sent: { id: string }[], results?: { id: string }[]): boolean {
  const named = byId(results);
  return sent.every(({ id }) => named.has(id));
}

function confirm(day: Day, batch: Batch, reply: Reply): DayChange {
  const [results, markResults] = [byId(reply.results), byId(reply.marks)];
  return {
    marks: batch.marks.map((mark) => ({
      ...mark,
      status: markResults.get(mark.id)?.status ?? null,
    })),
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

async function put(context: SyncContext, day: Day, batch: Batch): Promise<ApiResult<Reply>> {
  const body = {
    checkoutId: batch.checkout.id,
    bags: batch.bags.map((bag) => bagToWire(bag, bag.voiding !== 'none')),
    ...(batch.bins.length > 0 && { bins: batch.bins.map(binToWire) }),
    ...(batch.marks.length > 0 && { marks: batch.marks.map(markToWire) }),
  };
  let reply = await context.call('uploadBags', { body });
  if (!reply.ok && reply.code === 'not_found') {
    const replayed = await replayCheckout(context, day, batch.checkout);
    if (!replayed.ok) return replayed;
    reply = await context.call('uploadBags', { body });
    // A second restore between the two calls is no fault of the bags.
    if (!reply.ok && reply.code === 'not_found') return refuse('server_busy');
  }
  return reply;
}

/** Gives the failure that should stop the upload for now, or null. */
async function sendBatch(context: SyncContext, day: Day, batch: Batch): Promise<ApiFailure | null> {
  const reply = await put(context, day, batch);
  if (!reply.ok) {
    if (leavesBagsPending(reply.code)) return reply.code;
    await day.change(() => ({
      bags: revise(day, batch.bags, (bag) => ({ ...bag, refusal: reply.code })),
      marks: batch.marks.map((mark) => ({ ...mark, refusal: reply.code })),
    }));
    return null;
  }
  await day.change(() => confirm(day, batch, reply.value));
  const isWhole =
    namesAll(batch.bags, reply.value.results) && namesAll(batch.marks, reply.value.marks);
  return isWhole ? null : 'no_connection';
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

  /** A link that broke after it had carried something is tried again at once, and not backed off from. */
  async function sendDue(day: Day, dueNow: () => Batch[]): Promise<ApiResult<boolean>> {
    const sizeOf = (batches: Batch[]): number =>
      batches.flatMap(({ bags, bins, marks }) => [...bags, ...bins, ...marks]).length;
    for (let due = dueNow(); ;) {
      const failure = await sendAll(day, due);
      if (failure === null) return accept(due.length > 0);
      const left = dueNow();
      if (failure !== 'no_connection' || sizeOf(left) >= sizeOf(due)) return refuse(failure);
      due = left;
    }
  }

  return async (day) => {
    const bags = await sendDue(day, () => bagBatches(context, day));
    if (!bags.ok) return bags;
    const others = await sendDue(day, () => otherBatches(day));
    return others.ok ? accept(bags.value || others.value) : others;
  };
}
