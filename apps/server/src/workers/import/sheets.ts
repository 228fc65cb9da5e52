import { MAX_IMPORT_BYTES, MAX_IMPORT_COLUMNS } from '@harvest/domain/office';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';

import { Problem } from '../../problem.ts';
import { MAX_SHEET_ROWS, tooManyRows } from './limits.ts';
import { workbookSheets } from './workbook.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_ROWS = 50;
/** What offices here write. Left to choose from all, a detector reads some lists' Adèle as Adčle. */
const DETECTION = {
  includeEncodings: ['utf-8', 'utf-16le', 'utf-16be', 'windows-1252'],
  maxBytes: MAX_IMPORT_BYTES,
};

/** The cells as text. Row n of the spreadsheet is at n - 1. */
export type Sheet = string[][];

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

function textSheet(bytes: Buffer, fitness: (sample: Sheet) => number): string[][] {
  const { encoding } = chardet.detect(bytes, DETECTION);
  if (encoding === null) throw new Problem('unreadable_file', 'The file is neither CSV nor XLSX.');
  // Excel does not show a `sep=` line, and so does not count it as a row.
  const text = iconv
    .decode(bytes, encoding)
    .replace(/^"?sep=."?\r?\n/i, '')
    .replace(/\r\n?/g, '\n');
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
      'stray_quote',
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
