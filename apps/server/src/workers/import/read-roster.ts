import { normaliseCode } from '@harvest/domain';
import { nameSchema, ROSTER_FIELDS } from '@harvest/domain/office';
import type { ColumnMapping, RosterFault, RosterField } from '@harvest/domain/office';

import { Problem } from '../../problem.ts';
import { doubtsAbout, fitness, recogniseColumns, TOP_ROWS } from './headings.ts';
import { checkRowCount } from './limits.ts';
import { readSheets, type Sheet } from './sheets.ts';

const YES = /^(y|yes|j|ja|true|waar|1|x|active|aktief)\.?$/i;
const NO = /^(n|no|nee|false|onwaar|vals|0|inactive|not active|onaktief|nie aktief( nie)?)\.?$/i;
/** What Excel makes of a long number, a fraction or something that looks like a date. */
const MANGLED = /^(\d+([.,]\d+)?e[+-]\d+|\d+[.,]\d+|\d{4}[-/]\d\d[-/]\d\d|#.*[!?]|#N\/A)$/i;

/** What a formula that has failed leaves, and what DOS or Mac accents become when read as Windows ones. */
const BROKEN_TEXT = /^#(N\/A|[A-Z/0]+[!?])$|[\ufffd\p{Cc}‚ƒ„…†‡ˆ‰‹]/u;
const NOTHING = /^([-–—]+|n\/?a|n\.?v\.?t\.?|none|geen)?$/i;
const FOOTER =
  /^((grand |sub-?)?total|(groot|sub)?totaal|count|number of|aantal|printed|gedruk|page|bladsy)\b/i;
/** Words, where a worker's number should be. */
const REMARK = /^\D*[ :]\D*$/;

/** One row of a worker list. What the file does not say is undefined, and is left alone. */
export interface RosterRow {
  /** As the spreadsheet numbers it. */
  row: number;
  workerNumber: string;
  name: string | undefined;
  team: string | null | undefined;
  tagCode: string | undefined;
  active: boolean | undefined;
}

export interface Roster {
  mapping: ColumnMapping;
  top: Sheet;
  rows: RosterRow[];
  faults: RosterFault[];
}

/** Without the marks by which a spreadsheet keeps a number's zeros, or the `.0` and thousands' space that it adds. */
function codeText(cell: string): string {
  return cell
    .replace(/^="(.*)"$|^'(.*)$/, '$1$2')
    .replace(/^(\d+)[.,]00?$/, '$1')
    .replace(/^(\d{1,3}) (\d{3})$/, '$1$2');
}

type CellOf = (field: RosterField) => string | undefined;

function cellsBy(columns: ColumnMapping['columns'], cells: string[]): CellOf {
  return (field) => (columns.includes(field) ? (cells[columns.indexOf(field)] ?? '') : undefined);
}

/** A `Name` beside a first name or a surname may or may not have that in it. */
function wholeName(cell: CellOf): string | undefined {
  const [name, surname] = [cell('name'), cell('surname')];
  const firstName = name !== undefined && surname !== undefined ? undefined : cell('firstName');
  if ((name ?? firstName ?? surname) === undefined) return undefined;
  const wordsOf = (text = ''): string => ` ${text.toLowerCase().replaceAll(',', '')} `;
  const unlessInName = (part = ''): string => (wordsOf(name).includes(wordsOf(part)) ? '' : part);
  return [unlessInName(firstName), name, unlessInName(surname)].filter(Boolean).join(' ');
}

/** A team can be called `Total Labour`, so a row with a number and a name is never one. */
function isFooter(columns: ColumnMapping['columns'], cells: string[]): boolean {
  if (!FOOTER.test(cells.find(Boolean) ?? '')) return false;
  const cell = cellsBy(columns, cells);
  return !/\d/.test(cell('workerNumber') ?? '') || !/\p{L}/u.test(wholeName(cell) ?? '');
}

function readRow(
  cells: string[],
  row: number,
  columns: ColumnMapping['columns'],
  faults: RosterFault[],
): RosterRow {
  const fault = (code: RosterFault['code'], value = ''): void =>
    void faults.push({ code, rows: [row], value: value.slice(0, 40) });
  const cell = cellsBy(columns, cells);
  const name = wholeName(cell);
  const [workerNumber, tagCode] = [
    codeText(cell('workerNumber') ?? ''),
    codeText(cell('tagCode') ?? ''),
  ];
  const [team, active = ''] = [cell('team'), cell('active')];
  if (workerNumber === '') fault('no_number', name);
  else if (REMARK.test(workerNumber)) fault('not_a_number', workerNumber);
  else if (name === '') fault('no_name', workerNumber);
  for (const code of [workerNumber, tagCode]) if (MANGLED.test(code)) fault('mangled_number', code);
  for (const text of [workerNumber, name, team, tagCode]) {
    if (text && (BROKEN_TEXT.test(text) || !nameSchema.safeParse(text).success))
      fault('bad_text', text);
  }
  if (name?.startsWith('"') && !name.includes('"', 1)) fault('bad_text', name);
  if (active !== '' && !YES.test(active) && !NO.test(active)) fault('bad_active', active);
  return {
    row,
    workerNumber,
    name,
    team: team !== undefined && NOTHING.test(team) ? null : team,
    tagCode: NOTHING.test(tagCode) ? undefined : tagCode,
    active: active === '' ? undefined : YES.test(active),
  };
}

function duplicates(
  rows: RosterRow[],
  field: 'workerNumber' | 'tagCode',
  code: RosterFault['code'],
): RosterFault[] {
  const byCode = Map.groupBy(
    rows.filter((row) => row[field]),
    (row) => normaliseCode(row[field] ?? ''),
  );
  return [...byCode.values()]
    .filter((same) => same.length > 1)
    .map((same) => ({ code, rows: same.map(({ row }) => row), value: same[0]?.[field] ?? '' }));
}

function mappingFaults({ headingRow, columns }: ColumnMapping, sheet: Sheet): RosterFault[] {
  if (!columns.includes('workerNumber')) return [{ code: 'no_number_column', rows: [], value: '' }];
  const headingsOf = (field: RosterField): string[] =>
    columns.flatMap((each, index) =>
      each === field ? [sheet[headingRow - 1]?.[index] ?? ''] : [],
    );
  return ROSTER_FIELDS.map(headingsOf)
    .filter((headings) => headings.length > 1)
    .map((headings) => ({ code: 'two_columns', rows: [], value: headings.join(', ') }));
}

function readRows(
  sheet: Sheet,
  { headingRow, columns }: ColumnMapping,
  faults: RosterFault[],
): RosterRow[] {
  const headings = sheet[headingRow - 1]?.join();
  const filled = sheet
    .map((cells, index) => ({ cells, row: index + 1 }))
    // A printed list repeats its headings on each page.
    .filter(({ cells, row }) => row > headingRow && cells.join() !== headings)
    .filter(({ cells }) => cells.some((cell, index) => cell !== '' && columns[index]))
    .filter(({ cells }) => !isFooter(columns, cells));
  checkRowCount(filled.length);
  // An unquoted `Smit, Jan` pushes every later cell into the wrong column.
  const width = sheet[headingRow - 1]?.length ?? Infinity;
  for (const { cells, row } of filled)
    if (cells.slice(width).some(Boolean))
      faults.push({ code: 'extra_cells', rows: [row], value: '' });
  return filled.map(({ cells, row }) => readRow(cells, row, columns, faults));
}

/** Reads a worker list, by its own headings or a given mapping, and notes all that is wrong in it. */
export async function readRoster(bytes: Buffer, given?: ColumnMapping): Promise<Roster> {
  const sheets = (await readSheets(bytes, fitness)).filter((each) =>
    each.some((row) => row.some(Boolean)),
  );
  const has = (each: Sheet, ...fields: RosterField[]): boolean =>
    recogniseColumns(each).columns.some((field) => field !== null && fields.includes(field));
  const named = sheets.filter((each) => has(each, 'name', 'firstName', 'surname'));
  const lists = (named.length > 0 ? named : sheets).filter((each) => has(each, 'workerNumber'));
  const sheet = lists[0] ?? named[0] ?? sheets.toSorted((a, b) => b.length - a.length)[0];
  if (sheet === undefined) throw new Problem('empty_file');
  const mapping = given ?? recogniseColumns(sheet);
  const faults = mappingFaults(mapping, sheet);
  if (given === undefined && faults.length === 0) faults.push(...doubtsAbout(sheet, mapping));
  if (lists.length > 1) faults.push({ code: 'several_sheets', rows: [], value: '' });
  const rows = faults.length === 0 ? readRows(sheet, mapping, faults) : [];
  const repeats = [
    ...duplicates(rows, 'workerNumber', 'duplicate_number'),
    ...duplicates(rows, 'tagCode', 'duplicate_tag'),
  ];
  if (faults.length === 0 && rows.length === 0) throw new Problem('empty_file');
  return { mapping, top: sheet.slice(0, TOP_ROWS), rows, faults: [...faults, ...repeats] };
}
