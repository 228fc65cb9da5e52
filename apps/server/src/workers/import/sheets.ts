import { MAX_IMPORT_BYTES, MAX_IMPORT_COLUMNS, MAX_IMPORT_ROWS } from '@harvest/domain/office';
import { analyse } from 'chardet';
import { Unzip, UnzipInflate } from 'fflate';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/node';

import { Problem } from '../../problem.ts';

const MAX_UNPACKED_BYTES = 50_000_000;
/** Room for titles, headings and empty rows. */
const MAX_SHEET_ROWS = 2 * MAX_IMPORT_ROWS + 100;
/** Small enough that one piece cannot unpack to much beyond the limit. */
const PIECE_BYTES = 8192;
const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_ROWS = 50;
/** What Excel, LibreOffice and Notepad write in this part of the world. */
const ENCODINGS = /^(UTF-8|UTF-16[LB]E|windows-1252|ISO-8859-1)$/;

/** The cells as text. Row n of the spreadsheet is at n - 1. */
export type Sheet = string[][];

const tooManyRows = (): Problem =>
  new Problem('too_many_rows', `The file has more than ${MAX_IMPORT_ROWS} rows.`);

function cellText(value: unknown): string {
  const text = value instanceof Date ? value.toISOString().slice(0, 10) : String(value);
  return value === null
    ? ''
    : text
        .normalize('NFC')
        .replace(/[\u200b\ufeff]/g, '')
        .replace(/\s+/g, ' ')
        .trim();
}

/** Unpacks a piece at a time, and stops at the limit, whatever sizes the file claims to have. */
function unpackedSheets(bytes: Buffer): string[] {
  const sheets: Uint8Array[][] = [];
  let size = 0;
  const unzip = new Unzip((file) => {
    const pieces: Uint8Array[] = [];
    if (/worksheets\/[^/]+\.xml$/.test(file.name)) sheets.push(pieces);
    file.ondata = (error, piece) => {
      if (error) throw error;
      size += piece.length;
      pieces.push(piece);
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let from = 0; from < bytes.length; from += PIECE_BYTES) {
    unzip.push(bytes.subarray(from, from + PIECE_BYTES), from + PIECE_BYTES >= bytes.length);
    if (size > MAX_UNPACKED_BYTES) throw new Problem('file_too_large');
  }
  return sheets.map((pieces) => Buffer.concat(pieces).toString('latin1'));
}

/** The library fills in the whole rectangle up to the furthest value, which can be billions of cells. */
function checkExtent(xml: string): void {
  for (const [, column = '', row] of xml.matchAll(
    /<(?:\w+:)?c r="([A-Z]+)(\d+)"[^<>]{0,200}(?<!\/)><[^/]/g,
  )) {
    if (Number(row) > MAX_SHEET_ROWS) throw tooManyRows();
    if (column.length > 2)
      throw new Problem('unreadable_file', 'The file has a value beyond column ZZ.');
  }
}

async function workbookSheets(bytes: Buffer): Promise<unknown[][][]> {
  try {
    unpackedSheets(bytes).forEach(checkExtent);
    return (await readWorkbook(bytes)).map(({ data }) => data);
  } catch (error) {
    throw error instanceof Problem
      ? error
      : new Problem('unreadable_file', 'The file is not a whole XLSX workbook.');
  }
}

function textSheet(bytes: Buffer, fitness: (sample: Sheet) => number): string[][] {
  const encoding = analyse(bytes).find(({ name }) => ENCODINGS.test(name))?.name;
  // Excel does not show a `sep=` line, and so does not count it as a row.
  const text = new TextDecoder(encoding ?? 'windows-1252')
    .decode(bytes)
    .replace(/^"?sep=."?\r?\n/i, '')
    .replace(/\r\n?/g, '\n');
  if (text.includes('\0'))
    throw new Problem('unreadable_file', 'The file is neither CSV nor XLSX.');
  const parse = (delimiter: string, preview: number): Papa.ParseResult<string[]> =>
    Papa.parse(text, { delimiter, preview });
  // A title above the headings would mislead a guess that goes by the first line.
  const [best] = DELIMITERS.map((delimiter) => ({
    delimiter,
    fit: fitness(parse(delimiter, SAMPLE_ROWS).data),
  })).sort((a, b) => b.fit - a.fit);
  const { data, errors, meta } = parse(best?.delimiter ?? ',', MAX_SHEET_ROWS + 1);
  const [broken] = errors;
  if (broken)
    throw new Problem(
      'unreadable_file',
      `Row ${(broken.row ?? 0) + 1} has a quotation mark that is not closed.`,
    );
  if (meta.truncated) throw tooManyRows();
  return data;
}

/** Reads a CSV or XLSX file, whichever its content is. `fitness` judges a way of splitting a CSV. */
export async function readSheets(
  bytes: Buffer,
  fitness: (sample: Sheet) => number,
): Promise<Sheet[]> {
  if (bytes.length > MAX_IMPORT_BYTES) throw new Problem('file_too_large');
  const signature = bytes.toString('hex', 0, 4);
  if (signature === 'd0cf11e0') throw new Problem('old_excel');
  const sheets =
    signature === '504b0304' ? await workbookSheets(bytes) : [textSheet(bytes, fitness)];
  return sheets.map((sheet) => sheet.map((row) => row.slice(0, MAX_IMPORT_COLUMNS).map(cellText)));
}

/** Throws if there are more workers than the stated limit. */
export function checkRowCount(count: number): void {
  if (count > MAX_IMPORT_ROWS) throw tooManyRows();
}
