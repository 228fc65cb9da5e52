import { MAX_IMPORT_ROWS } from '@harvest/domain/office';

import { Problem } from '../../problem.ts';

/** Room for titles, headings and empty rows. */
export const MAX_SHEET_ROWS = 2 * MAX_IMPORT_ROWS + 100;

/** The refusal of a list that is too long. */
export function tooManyRows(): Problem {
  return new Problem('too_many_rows', `The file has more than ${MAX_IMPORT_ROWS} rows.`);
}

/** Throws if there are more workers than the stated limit. */
export function checkRowCount(count: number): void {
  if (count > MAX_IMPORT_ROWS) throw tooManyRows();
}
