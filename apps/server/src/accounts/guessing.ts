import { hash } from 'node:crypto';

import ipaddr from 'ipaddr.js';
import { sql } from 'kysely';

import type { Context } from '../context.ts';
import { Problem } from '../problem.ts';

const MAX_FAILURES = 10;
const FAILURE_WINDOW_MS = 15 * 60_000;
const IPV6_NETWORK_BYTES = 8;

/** One IPv6 connection comes with a whole /64, so all of its addresses count as one. */
function networkOf(address: string): string {
  if (!ipaddr.isValid(address)) return address;
  return ipaddr.process(address).toByteArray().slice(0, IPV6_NETWORK_BYTES).join('.');
}

/**
 * Runs a password check, and refuses after ten failures in 15 minutes. They are counted for each
 * account and address together, so that nobody can lock out a colleague or a shared connection.
 */
export async function limitGuessing(
  context: Context,
  who: { email: string; address: string },
  isRight: () => Promise<boolean>,
): Promise<boolean> {
  const { db } = context;
  const key = hash('sha256', JSON.stringify([who.email, networkOf(who.address)]));
  const sinceMs = context.nowMs() - FAILURE_WINDOW_MS;

  async function refuseIfSpent(): Promise<void> {
    const recent = db
      .selectFrom('signInFailures')
      .where('key', '=', key)
      .where('firstAtMs', '>', sinceMs);
    const failures = await recent.select('count').executeTakeFirst();
    if ((failures?.count ?? 0) >= MAX_FAILURES) throw new Problem('rate_limited');
  }

  await refuseIfSpent();
  const wasRight = await isRight();
  // Guesses that were all sent at once have all passed the first check.
  await refuseIfSpent();
  if (wasRight) {
    await db.deleteFrom('signInFailures').where('key', '=', key).execute();
    return true;
  }
  await db.deleteFrom('signInFailures').where('firstAtMs', '<=', sinceMs).execute();
  await db
    .insertInto('signInFailures')
    .values({ key, count: 1, firstAtMs: context.nowMs() })
    .onConflict((conflict) =>
      conflict.column('key').doUpdateSet({ count: sql`"signInFailures".count + 1` }),
    )
    .execute();
  return false;
}
