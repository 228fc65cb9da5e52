import { accept, isOpenCheckout, type ApiResult, type Checkout } from '@harvest/domain';

import { isUnsent, syncStateOf } from '../day/bag-state.ts';
import type { Day } from '../day/day.ts';
import { ownBags } from '../day/ledger.ts';
import { pendingMarks } from '../day/mark-state.ts';
import type { LocalBag, OwnCheckout } from '../day/records.ts';
import { isUnconfirmed } from '../day/wire-bins.ts';
import { replayCheckout, sendHandIn } from './checkout-calls.ts';
import type { SyncContext } from './context.ts';
import { forgetFeed, pullFeed } from './feed.ts';
import type { Upload } from './upload.ts';

/** A restore takes three passes to mend: the check-out, the bags and hand-in, and a last look. */
const MAX_PASSES = 4;

export interface Reconciling extends SyncContext {
  upload: Upload;
  /** Told when the server turns out to have gone back in time. */
  onRestore: () => void;
}

function onServer(day: Day, own: OwnCheckout): Checkout | undefined {
  return day.details.value.checkouts.find(({ id }) => id === own.id);
}

function isHandInLost(day: Day, own: OwnCheckout): boolean {
  const known = onServer(day, own);
  return own.handedInAtMs !== null && (!known || isOpenCheckout(known) || known.unverified);
}

function requeued(bag: LocalBag): LocalBag {
  const voiding = bag.voiding === 'none' ? 'none' : 'wanted';
  if (bag.inFeed !== 'nothing') return { ...bag, voiding };
  return { ...bag, voiding, status: null, reason: null, deleted: false };
}

/** Queues again whatever the server took and a complete pull did not show. */
async function requeueLost(day: Day): Promise<void> {
  await day.change(() => {
    const bags = [...day.ledger.value.unseen.values()].filter((bag) => !isUnsent(bag));
    const bins = [...day.bins.value.values()].filter((bin) => bin.confirmed !== bin.inFeed);
    const marks = day.ownMarks.value.filter(({ status, inFeed }) => status !== null && !inFeed);
    if (bags.length + bins.length + marks.length === 0) return null;
    return {
      marks: marks.map((mark) => ({ ...mark, status: null })),
      bags: bags.map(requeued),
      bins: bins.map((bin) => ({ ...bin, confirmed: bin.inFeed })),
    };
  });
}

/** A pull has gone through, so the account is no longer disabled. */
function requeueRefused(day: Day): Promise<void> {
  const requeue = <Item extends { refusal: string | null }>(items: Item[]): Item[] =>
    items
      .filter(({ refusal }) => refusal === 'account_disabled')
      .map((item) => ({ ...item, refusal: null }));
  return day.change(() => {
    const bags = requeue([...day.ledger.value.failed.values()]);
    const marks = requeue(day.unsentMarks.value);
    return bags.length + marks.length === 0 ? null : { bags, marks };
  });
}

/** After a mismatch nothing that was heard before is trusted, so the next pull compares all. */
export async function startOver(day: Day): Promise<void> {
  await forgetFeed(day);
  await day.change(() => ({
    bags: ownBags(day.ledger.value)
      .filter((bag) => bag.reason === 'conflict')
      .map(requeued),
  }));
}

/** A phone that may not read the feed cannot tell what a restore has lost, and so sends it all again. */
export async function requeueAll(day: Day): Promise<void> {
  await forgetFeed(day);
  await requeueLost(day);
}

async function replayCheckouts(
  context: Reconciling,
  day: Day,
  lost: OwnCheckout[],
): Promise<ApiResult<boolean>> {
  for (const checkout of lost) {
    const replayed = await replayCheckout(context, day, checkout);
    if (!replayed.ok) return replayed;
  }
  context.onRestore();
  return accept(true);
}

async function replayHandIn(context: Reconciling, day: Day): Promise<ApiResult<boolean>> {
  const waiting = [...day.ledger.value.waiting.values()];
  const hasPending = ({ id }: OwnCheckout): boolean =>
    pendingMarks(day).some((mark) => mark.checkoutId === id) ||
    waiting.some((bag) => bag.checkoutId === id && syncStateOf(bag) === 'pending');
  const lost = day.checkouts.value.find((own) => isHandInLost(day, own) && !hasPending(own));
  if (lost === undefined) return accept(false);
  const handedIn = await sendHandIn(context, day, lost);
  if (handedIn.ok) return accept(true);
  if (handedIn.code === 'bags_mismatch') await startOver(day);
  return handedIn;
}

/** Pulls, and gives the server whatever it turns out to lack. True means that there was something. */
async function reconcileOnce(context: Reconciling, day: Day): Promise<ApiResult<boolean>> {
  const pulled = await pullFeed(context, day, context.onRestore);
  if (!pulled.ok) {
    const isInstructionLost = pulled.code === 'not_found' && day.checkouts.value.length > 0;
    return isInstructionLost ? replayCheckouts(context, day, day.checkouts.value) : pulled;
  }
  const lost = day.checkouts.value.filter((own) => onServer(day, own) === undefined);
  if (lost.length > 0) return replayCheckouts(context, day, lost);
  await requeueLost(day);
  await requeueRefused(day);
  const uploaded = await context.upload(day);
  return !uploaded.ok || uploaded.value ? uploaded : replayHandIn(context, day);
}

/** Whether the feed has shown all of this phone's bags, bins and marks as they are here. */
export function isAllOnServer(day: Day): boolean {
  const bins = [...day.bins.value.values()].filter((bin) => bin.checkoutId !== null);
  return (
    day.ledger.value.unseen.size === 0 &&
    day.ownMarks.value.every(({ inFeed }) => inFeed) &&
    bins.every((bin) => !isUnconfirmed(bin) && bin.inFeed === bin.status) &&
    !day.checkouts.value.some((own) => isHandInLost(day, own))
  );
}

function settle(day: Day): Promise<void> {
  return day.change(() => {
    const isOver = day.openCheckout.value === null && day.ledger.value.waiting.size === 0;
    const settles = isOver && isAllOnServer(day) && !day.state.value.settled;
    return settles ? { state: { ...day.state.value, settled: true } } : null;
  });
}

/** Brings phone and server to agree on one instruction, in both directions. */
export async function reconcile(context: Reconciling, day: Day): Promise<ApiResult<void>> {
  for (let pass = 1; pass <= MAX_PASSES; pass += 1) {
    const mended = await reconcileOnce(context, day);
    if (!mended.ok) return mended;
    if (mended.value) continue;
    await settle(day);
    break;
  }
  return accept(undefined);
}
