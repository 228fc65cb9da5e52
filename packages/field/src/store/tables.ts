import type { Kysely } from 'kysely';

import type { DayState, LocalBag, LocalBin, LocalMark, OwnCheckout } from '../day/records.ts';

/** SQLite has no booleans. */
type Row<Record> = { [Key in keyof Record]: Record[Key] extends boolean ? number : Record[Key] };

export interface Tables {
  days: Row<DayState>;
  details: { instructionId: string; json: string };
  checkouts: OwnCheckout;
  bins: LocalBin;
  bags: Row<LocalBag>;
  marks: Row<LocalMark>;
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

/** A mark as it is stored. */
export function rowOfMark(mark: LocalMark): Tables['marks'] {
  const { present, inFeed, savedToFile } = mark;
  return {
    ...mark,
    present: Number(present),
    inFeed: Number(inFeed),
    savedToFile: Number(savedToFile),
  };
}

/** A mark as it was stored. */
export function markOfRow(row: Tables['marks']): LocalMark {
  const { present, inFeed, savedToFile } = row;
  return { ...row, present: present === 1, inFeed: inFeed === 1, savedToFile: savedToFile === 1 };
}
