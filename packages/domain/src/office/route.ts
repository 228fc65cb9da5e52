import { z } from 'zod';

import type { Permission } from '../permissions.ts';
import { idSchema, MAX_NAME_LENGTH, textSchema } from '../wire/model.ts';
import type { ProblemCode } from '../wire/problems.ts';
import type { Endpoint } from '../wire/routes.ts';

/** The errors that only the console meets. */
export const OFFICE_PROBLEMS = {
  wrong_origin: { status: 403, message: "The request did not come from the console's own pages." },
  setup_closed: { status: 403, message: 'The set-up link is wrong, or has been used.' },
  wrong_password: { status: 403, message: 'The present password is wrong.' },
  email_taken: { status: 409, message: 'Another account has this e-mail address.' },
  last_administrator: { status: 409, message: 'The farm would be left with no administrator.' },
  number_taken: { status: 409, message: 'Another worker has this number.' },
  tag_taken: { status: 409, message: 'Another worker has this tag.' },
  name_taken: { status: 409, message: 'This name is already in use.' },
  cannot_merge: { status: 409, message: 'Only a spare tag can be merged, into a named worker.' },
  instruction_in_use: { status: 409, message: 'The instruction has been checked out.' },
  instruction_handed_in: { status: 409, message: 'Reopen the instruction to change it.' },
  paper_differs: { status: 409, message: 'These ids were entered before, as other bags.' },
  already_decided: { status: 409, message: 'This has been changed since it was shown.' },
  decisions_clash: { status: 409, message: 'Some are about one bag, and cannot all be accepted.' },
  has_bags: { status: 409, message: 'A worker who has a bag was present.' },
  period_closed: { status: 409, message: 'The pay sheet of some of these dates is closed.' },
  cannot_close: { status: 409, message: 'A date is still to come, or bags lack hours or a rate.' },
  file_too_large: { status: 413, message: 'The file is over 10 MB, or 50 MB unpacked.' },
  too_many_rows: { status: 413, message: 'There are more rows than the limit.' },
  unreadable_file: { status: 422, message: 'The file is not of a kind that can be read here.' },
  stray_quote: { status: 422, message: 'A quotation mark is not closed.' },
  old_excel: { status: 422, message: 'Save the workbook as .xlsx or CSV, with no password.' },
  empty_file: { status: 422, message: 'The file has no rows.' },
} as const satisfies Record<string, { status: number; message: string }>;

export type OfficeProblemCode = keyof typeof OFFICE_PROBLEMS;

/** One of the console's routes. They take a session cookie, and never an access token. */
export interface OfficeRoute extends Endpoint {
  summary: string;
  /** Any one of the listed permissions will do. */
  access: 'public' | 'signed_in' | readonly Permission[];
  problems: readonly (ProblemCode | OfficeProblemCode)[];
}

export { officeDateSchema } from '../wire/model.ts';

export const MAX_REASON_LENGTH = 500;
/** As many as the longest worker list has, so that anything can be done to all at once. */
export const MAX_IDS = 20_000;

export const nameSchema = textSchema(MAX_NAME_LENGTH).trim().min(1);
export const reasonSchema = textSchema(MAX_REASON_LENGTH).trim().min(1);
export const idsSchema = z.array(idSchema).min(1).max(MAX_IDS);
export const byId = z.object({ id: idSchema });
export const done = z.undefined();
/** Marks a reply that is a file to download. */
export const fileReply = z.unknown().describe('A file.');

export const loadSchema = z.object({ bags: z.int(), kg: z.number() });
