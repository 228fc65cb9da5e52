import { PROBLEMS, type ProblemCode } from '@harvest/domain';
import { OFFICE_PROBLEMS, type OfficeProblemCode } from '@harvest/domain/office';

const ALL_PROBLEMS = { ...PROBLEMS, ...OFFICE_PROBLEMS };

/** An expected refusal. It is thrown, so that it also rolls back the transaction that it is in. */
export class Problem extends Error {
  readonly code: ProblemCode | OfficeProblemCode;
  readonly status: number;

  constructor(code: ProblemCode | OfficeProblemCode, message: string = ALL_PROBLEMS[code].message) {
    super(message);
    this.code = code;
    this.status = ALL_PROBLEMS[code].status;
  }
}

/** The row, which is as absent for another organisation's id as for an unknown one. */
export function orNotFound<Row>(row: Row | undefined): Row {
  if (row === undefined) throw new Problem('not_found');
  return row;
}

/** What went wrong, in one line. A failure to connect has only a code. */
export function messageOf(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.message === '' && 'code' in error ? String(error.code) : error.message;
}
