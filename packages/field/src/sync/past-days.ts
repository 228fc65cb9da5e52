import { accept, DAY_MS, type ApiResult } from '@harvest/domain';

import type { Day } from '../day/day.ts';
import type { Days } from '../day/days.ts';
import type { SettledDay } from '../store/store.ts';
import type { Call } from './context.ts';

/** For so long after hand-in a phone can still give a restored server its bags again. */
const KEEP_HANDED_IN_MS = 30 * DAY_MS;
const KEEP_VIEWED_MS = 2 * DAY_MS;

export interface PastDays {
  call: Call;
  days: Days;
  /** By the server's clock, so that a phone set to the wrong year throws nothing away. */
  serverTimeMs: () => number;
}

/**
 * Asks the server whether a settled day still stands, and removes it if so and it is old enough.
 * Gives the day, loaded, if it needs a closer look.
 */
export async function checkPastDay(
  context: PastDays,
  past: SettledDay,
): Promise<ApiResult<Day | null>> {
  const { call, days } = context;
  const id = past.instructionId;
  if (past.handedInAtMs === null) {
    if (context.serverTimeMs() - (past.syncedAtMs ?? 0) > KEEP_VIEWED_MS) await days.prune(id);
    return accept(null);
  }
  const query = { cursor: past.cursor ?? undefined, brief: '1' } as const;
  const reply = await call('pullBags', { params: { id }, query });
  if (!reply.ok && reply.code !== 'not_found') return reply;
  // A cursor that the server knows proves that it has everything up to it, the hand-in included.
  if (!reply.ok || 'reset' in reply.value) return accept(await days.load(id));
  // Asking again from here costs less, and proves no less.
  past.cursor = reply.value.cursor;
  if (context.serverTimeMs() - past.handedInAtMs > KEEP_HANDED_IN_MS) await days.prune(id);
  return accept(null);
}
