import {
  ROSTER_FIELDS,
  type ColumnMapping,
  type RosterFault,
  type RosterField,
} from '@harvest/domain/office';

import type { Sheet } from './sheets.ts';

/** Headings are looked for in so many rows, and those rows are shown for mapping by hand. */
export const TOP_ROWS = 20;

const PERSON =
  '(worker|employee|emp|staff|picker|payroll|pay|clock(card)?|pers(onnel)?|werkers?|werknemers?|plukkers?|personeel|klok(kaart)?|loon)s?';
const OWNER = `(${PERSON}(se)?)?`;
const NUMBER = '(number|num|no|nr|nommer|code|kode|id|ref|#)';
const AND = '(and|en)?';

/** Matched without case, accents, spaces or punctuation. An `ID number` is a national one, and no match. */
const HEADINGS: Record<RosterField, string> = {
  workerNumber: `${PERSON}(se)?${NUMBER}`,
  name: `${OWNER}(full|volle)?(names?|naam)|(name|naam)(of|van)${PERSON}|(names?|naam|initials|voorletters)${AND}(surname|van)|(surname|van)${AND}(names?|naam|initials|voorletters)`,
  firstName: `${OWNER}((first|given|fore)names?|voorna(am|me)|eerstenaam|noemnaam|knownas)`,
  surname: `${OWNER}(surname|lastname|familyname|familienaam|van)`,
  team: `(pick(ing)?|harvest|work|pluk|oes|werk)?(team|span|crew|gang|group|groep|ploeg)(name|naam|${NUMBER})?`,
  tagCode: `(tag|card|badge|rfid|qr|kaart|kaartjie|etiket|plaatjie)${NUMBER}?|barcode|strepieskode`,
  active: `${OWNER}((is|still|nog)?(active|aktief|employed|indiens)|status)(yn|jn|yesno|janee|status)?`,
};

/** These can also head a mere count of rows or a lesser name, and so yield to a plainer heading. */
const WEAK_HEADINGS: Partial<Record<RosterField, string>> = {
  workerNumber: '(number|num|no|nr|nommer|code|kode)',
  name: PERSON,
  firstName: 'initials|voorletters',
};

function fieldOf(cell: string, headings: Partial<Record<RosterField, string>>): RosterField | null {
  // `Name / Naam` says one thing in two languages.
  const keys = [cell, ...cell.split('/')].map((text) =>
    text
      .normalize('NFD')
      .toLowerCase()
      .replace(/\(.*\)|[^a-z#]/g, ''),
  );
  const fields = keys.map((key) =>
    ROSTER_FIELDS.find(
      (field) => headings[field] !== undefined && new RegExp(`^(${headings[field]})$`).test(key),
    ),
  );
  return fields.find(Boolean) ?? null;
}

/** Whether the heading of a name leaves open which part of it the column has. */
function isBareName(heading = ''): boolean {
  return !/full|volle|surname|van/i.test(heading);
}

function columnsOf(row: string[]): ColumnMapping['columns'] {
  const plain = row.map((cell) => fieldOf(cell, HEADINGS));
  const has = (field: RosterField | null): boolean =>
    plain.includes(field) ||
    (field === 'name' && plain.includes('firstName')) ||
    (field === 'firstName' && plain.includes('name'));
  const columns = row.map(
    (cell, index) =>
      plain[index] ?? [fieldOf(cell, WEAK_HEADINGS)].find((field) => !has(field)) ?? null,
  );
  // A lone `No` is more likely somebody's answer to `Active` than a heading.
  if (!plain.some(Boolean) && columns.filter(Boolean).length < 2) return plain;
  // `Naam` beside `Van` is a first name.
  const isSplit = columns.includes('surname') && !columns.includes('firstName');
  return columns.map((field, index) =>
    isSplit && field === 'name' && isBareName(row[index]) ? 'firstName' : field,
  );
}

function recognised({ columns }: ColumnMapping): number {
  return columns.filter((field) => field !== null).length;
}

/** Finds the row with the most known headings, whatever stands above it. */
export function recogniseColumns(sheet: Sheet): ColumnMapping {
  const tried = sheet
    .slice(0, TOP_ROWS)
    .map((row, index) => ({ headingRow: index + 1, columns: columnsOf(row) }));
  const [best] = tried.sort((a, b) => recognised(b) - recognised(a));
  return best === undefined || recognised(best) === 0 ? { headingRow: 0, columns: [] } : best;
}

/** What the headings leave in doubt, while some column that may hold the answer is not understood. */
export function doubtsAbout(sheet: Sheet, mapping: ColumnMapping): RosterFault[] {
  if (ignoredHeadings(sheet, mapping).length === 0) return [];
  const { headingRow, columns } = mapping;
  const headings = sheet[headingRow - 1] ?? [];
  const place = columns.indexOf('workerNumber');
  const numbers = sheet
    .slice(headingRow)
    .map((row) => row[place])
    .filter(Boolean);
  const isRowCount =
    fieldOf(headings[place] ?? '', HEADINGS) === null &&
    numbers
      .slice(0, TOP_ROWS)
      .every((number, index) => number?.replace(/\.$/, '') === String(index + 1));
  const isHalfName =
    !columns.includes('name') && columns.includes('firstName') !== columns.includes('surname');
  return [
    ...(isRowCount
      ? [{ code: 'row_count', rows: [], value: headings[place] ?? '' } satisfies RosterFault]
      : []),
    ...(isHalfName ? [{ code: 'half_name', rows: [], value: '' } satisfies RosterFault] : []),
  ];
}

/** How well a CSV has been split: by its known headings, and with none by the rows that have split at all. */
export function fitness(sample: Sheet): number {
  return (
    recognised(recogniseColumns(sample)) * sample.length +
    sample.filter((row) => row.length > 1).length
  );
}

/** The headings of the columns that are left out. */
export function ignoredHeadings(sheet: Sheet, { headingRow, columns }: ColumnMapping): string[] {
  return (sheet[headingRow - 1] ?? []).filter(
    (heading, index) => heading !== '' && !columns[index],
  );
}
