import { z } from 'zod';

/** Every error that the server answers with. The message is for programmers; apps translate the code. */
export const PROBLEMS = {
  invalid_request: { status: 400, message: 'The request does not fit the schema.' },
  wrong_credentials: { status: 401, message: 'The e-mail or the password is wrong.' },
  invalid_token: { status: 401, message: 'The access token is missing, invalid or expired.' },
  session_expired: { status: 401, message: 'The session has ended. Sign in again.' },
  account_disabled: { status: 403, message: 'This account is disabled.' },
  forbidden: { status: 403, message: 'This account may not do that.' },
  not_found: { status: 404, message: 'There is no such thing.' },
  instruction_closed: { status: 409, message: 'The instruction has been handed in.' },
  bags_mismatch: { status: 409, message: 'The phone and the server hold different bags.' },
  too_large: { status: 413, message: 'The request is too large.' },
  unsupported_media: { status: 415, message: 'Send JSON, plain or gzipped.' },
  rate_limited: { status: 429, message: 'Too many tries. Wait, then try again.' },
  internal: { status: 500, message: 'The server failed. Nothing was half done.' },
  unavailable: { status: 503, message: 'The server cannot answer now. Try again.' },
} as const satisfies Record<string, { status: number; message: string }>;

export type ProblemCode = keyof typeof PROBLEMS;

export const problemSchema = z.object({ code: z.string(), message: z.string() });

/** Whether this release knows the code. A newer server may have more. */
export function isProblemCode(code: string): code is ProblemCode {
  return Object.hasOwn(PROBLEMS, code);
}
