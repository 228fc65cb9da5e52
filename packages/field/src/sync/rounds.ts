import { accept, type ApiFailure, type ApiResult } from '@harvest/domain';

import type { Day } from '../day/day.ts';
import type { SettledDay, Store } from '../store/store.ts';
import type { SyncContext } from './context.ts';
import { checkPastDay, type PastDays } from './past-days.ts';
import { isAllOnServer, reconcile, requeueAll, type Reconciling } from './reconcile.ts';
import { createUpload, leavesBagsPending } from './upload.ts';

/** An open check-out that is not on screen is pulled at every twelfth poll. */
const IDLE_POLLS = 12;
/** The last day that was handed in is asked after about every quarter of an hour. */
const PAST_POLLS = 32;

export interface RoundsContext extends SyncContext, PastDays {
  store: Store;
  mayPull: () => boolean;
}

/** What there is to do on the network, and in which order: bags first, always. */
export interface Rounds {
  /** Gives the failure that calls for another try, if there was one. */
  run: () => Promise<ApiFailure | null>;
  hasMore: () => boolean;
  /** Uploads and pulls one day at once. */
  syncDay: (day: Day) => Promise<ApiResult<void>>;
  pullSoon: (day: Day) => void;
  /** Marks the days whose turn it is to be pulled. */
  poll: () => void;
  /** Until the returned function is called, each upload of the day is followed by a pull. */
  watch: (day: Day) => () => void;
}

/** Plans the rounds of one workspace. The first one also looks at every day of the last 30. */
export function createRounds(context: RoundsContext): Rounds {
  const { days, store } = context;
  const duePulls = new Set(days.loaded.value);
  const watchers = new Set<{ day: Day }>();
  const resentUnseen = new Set<Day>();
  let uncheckedPast: SettledDay[] | null = null;
  let lastHandedIn: SettledDay | undefined;
  let isPastDue = false;
  let polls = 0;

  const upload = createUpload(context);
  const reconciling: Reconciling = {
    ...context,
    upload,
    onRestore() {
      [uncheckedPast, lastHandedIn] = [null, undefined];
      for (const day of days.loaded.value) duePulls.add(day);
    },
  };

  async function uploadDay(day: Day): Promise<ApiResult<unknown>> {
    if (context.mayPull()) {
      resentUnseen.delete(day);
    } else if (day.openCheckout.value !== null && !resentUnseen.has(day)) {
      await requeueAll(day);
      resentUnseen.add(day);
    }
    const uploaded = await upload(day);
    const isWatched = [...watchers].some((watcher) => watcher.day === day);
    if (uploaded.ok && uploaded.value && isWatched) duePulls.add(day);
    return uploaded;
  }

  async function pullDay(day: Day): Promise<ApiResult<void>> {
    if (!context.mayPull()) return accept(undefined);
    duePulls.delete(day);
    const pulled = await reconcile(reconciling, day);
    if (!pulled.ok && leavesBagsPending(pulled.code)) duePulls.add(day);
    return pulled;
  }

  /** A restore that has lost any handed-in day has lost the last one, so only that is asked after. */
  async function queueLastHandedIn(unchecked: SettledDay[]): Promise<void> {
    isPastDue = false;
    const [last] = await store.readSettledDays();
    if (last?.handedInAtMs !== lastHandedIn?.handedInAtMs) lastHandedIn = last;
    if (lastHandedIn !== undefined && unchecked.length === 0) unchecked.push(lastHandedIn);
  }

  /** One a round, so that a month of them never keeps a new bag waiting. */
  async function checkOnePastDay(): Promise<ApiResult<unknown>> {
    const unchecked = (uncheckedPast ??= await store.readSettledDays());
    if (isPastDue) await queueLastHandedIn(unchecked);
    const [past] = unchecked;
    if (past === undefined || !context.mayPull()) return accept(undefined);
    const checked = await checkPastDay(context, past);
    if (checked.ok && checked.value !== null) duePulls.add(checked.value);
    if (checked.ok || !leavesBagsPending(checked.code)) unchecked.shift();
    return checked;
  }

  function* steps(): Generator<Promise<ApiResult<unknown>>> {
    for (const day of days.loaded.value) yield uploadDay(day);
    for (const day of [...duePulls]) yield pullDay(day);
    yield checkOnePastDay();
  }

  return {
    async run() {
      let failure: ApiFailure | null = null;
      for (const step of steps()) {
        const result = await step;
        if (result.ok || !leavesBagsPending(result.code)) continue;
        if (result.code === 'no_connection' || result.code === 'session_expired')
          return result.code;
        // One day's trouble does not keep the others' bags from the server.
        failure = result.code;
      }
      return failure;
    },
    hasMore: () => context.mayPull() && (duePulls.size > 0 || uncheckedPast?.length !== 0),
    async syncDay(day) {
      const uploaded = await upload(day);
      return uploaded.ok ? pullDay(day) : uploaded;
    },
    pullSoon: (day) => void duePulls.add(day),
    poll() {
      polls += 1;
      isPastDue ||= polls % PAST_POLLS === 0;
      for (const day of days.loaded.value) {
        const isIdleTurn = polls % IDLE_POLLS === 0 && !day.state.value.settled;
        if (day === days.active.value || !isAllOnServer(day) || isIdleTurn) duePulls.add(day);
      }
    },
    watch(day) {
      const watcher = { day };
      watchers.add(watcher);
      return () => void watchers.delete(watcher);
    },
  };
}
