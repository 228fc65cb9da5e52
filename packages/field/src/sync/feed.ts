import {
  accept,
  bagFromWire,
  markFromWire,
  possiblePosition,
  refuse,
  type ApiResult,
  type Details,
  type FeedBag,
  type FeedPage,
} from '@harvest/domain';

import { unsentBag } from '../day/bag-state.ts';
import type { Day } from '../day/day.ts';
import { isOwnBag, ownBags } from '../day/ledger.ts';
import { unsentMark } from '../day/mark-state.ts';
import type { DayChange, LocalBag } from '../day/records.ts';
import { mergeBin } from '../day/wire-bins.ts';
import type { SyncContext } from './context.ts';

function mergeBag(day: Day, row: FeedBag): LocalBag {
  const ledger = day.ledger.value;
  const pulled = bagFromWire(row);
  const local = ledger.bags.get(pulled.id) ?? unsentBag(pulled, day.id, row.checkoutId);
  // Another's bag under the same id is a conflict, and must not overwrite this phone's.
  if (isOwnBag(ledger, local) && local.checkoutId !== row.checkoutId) return local;
  const showsVoid = row.deleted || row.voidRequested === true;
  const voiding = showsVoid ? 'heard' : 'wanted';
  return {
    ...local,
    ...pulled,
    ...possiblePosition(local),
    checkoutId: row.checkoutId,
    status: row.status,
    reason: row.reason ?? null,
    deleted: row.deleted,
    voiding: local.voiding === 'none' ? 'none' : voiding,
    refusal: null,
    inFeed: showsVoid ? 'bag_and_void' : 'bag',
  };
}

function takePage(day: Day, page: FeedPage, nowMs: number): DayChange {
  const state = day.state.value;
  return {
    bags: page.bags.map((row) => mergeBag(day, row)),
    bins: page.bins.map((bin) => mergeBin(day.bins.value.get(bin.id), bin)),
    marks: page.marks?.map((row) => ({
      ...unsentMark(markFromWire(row, row.checkoutId), day.id),
      status: row.status,
      inFeed: true,
    })),
    state: { ...state, cursor: page.cursor, syncedAtMs: page.more ? state.syncedAtMs : nowMs },
  };
}

/** Forgets what the feed has said, so that it is read again from its start. This phone's own records all stay. */
export function forgetFeed(day: Day): Promise<void> {
  return day.change(() => {
    const ledger = day.ledger.value;
    const others = [...ledger.bags.values()].filter((bag) => !isOwnBag(ledger, bag));
    const bins = [...day.bins.value.values()];
    const ownMarks = new Set(day.ownMarks.value);
    return {
      marks: Array.from(ownMarks, (mark) => ({ ...mark, inFeed: false })),
      removedMarkIds: [...day.marks.value.values()]
        .filter((mark) => !ownMarks.has(mark))
        .map(({ id }) => id),
      state: { ...day.state.value, cursor: null, detailsVersion: null },
      bags: ownBags(ledger).map((bag) => ({ ...bag, inFeed: 'nothing' })),
      bins: bins.filter((bin) => bin.checkoutId !== null).map((bin) => ({ ...bin, inFeed: null })),
      removedBagIds: others.map((bag) => bag.id),
      removedBinIds: bins.filter((bin) => bin.checkoutId === null).map((bin) => bin.id),
    };
  });
}

/** The change that takes in an instruction's details as the server has just given them. */
export function takeDetails(day: Day, details: Details): DayChange {
  const { instruction, roster, teams, checkouts, detailsVersion } = details;
  // A hand-in whose reply was lost is learnt of here.
  const handedIn = day.checkouts.value.flatMap((own) => {
    const known = checkouts.find(({ id }) => id === own.id);
    if (own.handedInAtMs !== null || !known?.handedInAt || known.unverified) return [];
    return [{ ...own, handedInAtMs: Date.parse(known.handedInAt) }];
  });
  return {
    details: { instruction, roster, teams, checkouts },
    state: { ...day.state.value, detailsVersion },
    checkouts: handedIn,
  };
}

async function refreshDetails({ call }: SyncContext, day: Day): Promise<ApiResult<void>> {
  const reply = await call('getInstruction', { params: { id: day.id } });
  if (!reply.ok) return reply;
  await day.change(() => takeDetails(day, reply.value));
  return accept(undefined);
}

/** Reads the feed to its end, each page committed with its cursor, and then any new details. */
export async function pullFeed(
  context: SyncContext,
  day: Day,
  onRestore: () => void,
): Promise<ApiResult<void>> {
  for (;;) {
    const cursor = day.state.value.cursor ?? undefined;
    const reply = await context.call('pullBags', {
      params: { id: day.id },
      query: { cursor, brief: '1' },
    });
    if (!reply.ok) return reply;
    const page = reply.value;
    if ('reset' in page) {
      if (cursor === undefined) return refuse('server_busy');
      onRestore();
      await forgetFeed(day);
      continue;
    }
    await day.change(() => takePage(day, page, context.clock.nowMs()));
    if (page.more) continue;
    const isCurrent = page.detailsVersion === day.state.value.detailsVersion;
    return isCurrent ? accept(undefined) : refreshDetails(context, day);
  }
}
