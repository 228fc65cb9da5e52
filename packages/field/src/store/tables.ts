import type { Kysely } from 'kysely';

import type { DayState, LocalBag, LocalBin, OwnCheckout } from '../day/records.ts';

/** SQLite has no booleans. */
type Row<Record> = { [Key in keyof Record]: Record[Key] extends boolean ? number : Record[Key] };

export interface Tables {
  days: Row<DayState>;
  details: { instructionId: string; json: string };
  checkouts: OwnCheckout;
  bins: LocalBin;
  bags: Row<LocalBag>;
  settings: { name: 'activeInstructionId'; value: string };
}

export type Database = Kysely<Tables>;

/** A bag as it is stored. */
export function rowOfBag(bag: LocalBag): Tables['bags'] {
  return {
    ...bag,
    deleted: Number(bag.deleted),
    leftWithOffice: Number(bag.leftWithOffice),
    savedToFile: Number(bag.savedToFile),
  };
}

/** A bag as it was stored. */
export function bagOfRow(row: Tables['bags']): LocalBag {
  return {
    ...row,
    deleted: row.deleted === 1,
    leftWithOffice: row.leftWithOffice === 1,
    savedToFile: row.savedToFile === 1,
  };
}
