import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import { Refused, type FailureCode } from './client.ts';

const SERVER_TROUBLE = msg`The server could not do this, and nothing was changed. Try again.`;

const FAILURES: Partial<Record<FailureCode, MessageDescriptor>> = {
  no_connection: msg`The server cannot be reached. Check the connection and try again.`,
  rate_limited: msg`Too many wrong passwords. Wait 15 minutes and try again.`,
  invalid_request: msg`Something in the request is not valid. Reload the page and try again.`,
  wrong_credentials: msg`Wrong e-mail or password.`,
  session_expired: msg`Your session has ended. Sign in again.`,
  account_disabled: msg`This account is disabled. Ask your administrator.`,
  forbidden: msg`Your account may not do this. Ask your administrator.`,
  not_found: msg`This is not there, or no longer. Reload the page.`,
  too_large: msg`The file is too large. The limit is 10 MB.`,
  wrong_origin: msg`The server is reached under another address than it expects. Its proxy must pass on the Host header.`,
  setup_closed: msg`This set-up link is wrong, or has been used. Use the link that the server printed, or sign in.`,
  wrong_password: msg`The present password is wrong.`,
  email_taken: msg`Another account has this e-mail address.`,
  last_administrator: msg`This is the last administrator. Make somebody else one first.`,
  number_taken: msg`Another worker has this number.`,
  tag_taken: msg`Another worker has this tag.`,
  name_taken: msg`This name is already in use.`,
  cannot_merge: msg`Only a spare tag can be merged, into a worker who has a name.`,
  instruction_in_use: msg`The instruction is in use, so it cannot be cancelled or moved.`,
  instruction_handed_in: msg`The instruction has been handed in. Reopen it to change it.`,
  paper_differs: msg`The first try did reach the server, before you changed the form. Close this, look at the instruction's bags, and enter only what is missing.`,
  stray_quote: msg`The file has a quotation mark that is not closed. Open it in Excel, and save it again.`,
  already_decided: msg`This has changed since it was shown, and nothing was done. Reload the page.`,
  decisions_clash: msg`Those that are about the same bag cannot all be accepted, so nothing was done. Decide them one at a time, and then the rest.`,
  has_bags: msg`A worker who has a bag was present. Reassign or void the bags first.`,
  period_closed: msg`This would change a pay sheet that is closed, so nothing was done.`,
  cannot_close: msg`The sheet cannot be closed. Reload the page to see what it lacks.`,
  file_too_large: msg`The file is too large. The limit is 10 MB, or 50 MB unpacked.`,
  too_many_rows: msg`There are too many rows. An import takes 20 000.`,
  unreadable_file: msg`The file cannot be read here. It is damaged, of another kind, or from another farm.`,
  old_excel: msg`Save the workbook as .xlsx or CSV, with no password, and try again.`,
  empty_file: msg`The file has no workers in it.`,
};

/** What to tell the user of an error. */
export function failureWords(error: Error): MessageDescriptor {
  return (error instanceof Refused ? FAILURES[error.code] : undefined) ?? SERVER_TROUBLE;
}
