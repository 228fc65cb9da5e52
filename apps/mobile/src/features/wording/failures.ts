import type { ApiFailure } from '@harvest/domain';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

/** What can go wrong with any action that calls the server or writes to the phone. */
export type Failure = ApiFailure | 'storage_failed';

const NOT_UNDERSTOOD = msg`The server did not accept the request. Update the app, or tell the office.`;
const SERVER_TROUBLE = msg`The server is not working at the moment. Try again soon.`;
const SESSION_ENDED = msg`Your session has ended. Sign in again.`;

export const FAILURES: Record<Failure, MessageDescriptor> = {
  no_connection: msg`No connection. Find signal and try again.`,
  server_busy: SERVER_TROUBLE,
  internal: SERVER_TROUBLE,
  unavailable: SERVER_TROUBLE,
  rate_limited: msg`Too many tries. Wait a few minutes and try again.`,
  invalid_request: NOT_UNDERSTOOD,
  too_large: NOT_UNDERSTOOD,
  unsupported_media: NOT_UNDERSTOOD,
  refused: NOT_UNDERSTOOD,
  wrong_credentials: msg`Wrong e-mail or password.`,
  invalid_token: SESSION_ENDED,
  session_expired: SESSION_ENDED,
  account_disabled: msg`This account is disabled. Ask your administrator.`,
  forbidden: msg`Your account may not do this. Ask your administrator.`,
  not_found: msg`The server does not know this instruction. Ask the office.`,
  instruction_closed: msg`This instruction has been handed in. Ask the office to reopen it.`,
  bags_mismatch: msg`This phone and the server do not yet agree on the bags. Try again.`,
  storage_failed: msg`The phone could not save this. Free some space and try again. Earlier bags are safe.`,
};

/** The words for a code, from a table that has them for each. No code gives no words. */
export function useWords<Code extends string>(
  table: Record<Code, MessageDescriptor>,
  code: Code | null,
): string | null {
  const { t } = useLingui();
  return code === null ? null : t(table[code]);
}
