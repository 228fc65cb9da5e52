import { Unzip, UnzipInflate } from 'fflate';
import { readXlsx, type Sheet as WorkbookSheet } from 'hucre';

import { Problem } from '../../problem.ts';
import { MAX_SHEET_ROWS, tooManyRows } from './limits.ts';

const MAX_UNPACKED_BYTES = 50_000_000;
/** Small enough that one piece cannot unpack to much beyond the limit. */
const PIECE_BYTES = 8192;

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

/** The values as the office sees them: a merged cell's in each of its rows, and `0043` with its zeros. */
function shownValues({ rows, cells, merges = [] }: WorkbookSheet): unknown[][] {
  const shown = rows.map((values, row) =>
    values.map((value, column): unknown => {
      const format = cells?.get(`${row},${column}`)?.style?.numFmt ?? '';
      const isPadded = Number.isInteger(value) && /^0+$/.test(format);
      return isPadded ? String(value).padStart(format.length, '0') : value;
    }),
  );
  for (const { startRow, endRow, startCol } of merges) {
    for (const values of shown.slice(startRow + 1, endRow + 1))
      values[startCol] = shown[startRow]?.[startCol] ?? null;
  }
  return shown;
}

/** The cells of a workbook's visible sheets. */
export async function workbookSheets(bytes: Buffer): Promise<unknown[][][]> {
  try {
    unpackedSheets(bytes).forEach(checkExtent);
    const { sheets } = await readXlsx(bytes, {
      readStyles: true,
      maxRows: MAX_SHEET_ROWS,
      range: `A1:GR${MAX_SHEET_ROWS}`,
      sheets: ({ hidden, veryHidden }) => !hidden && !veryHidden,
    });
    return sheets.map(shownValues);
  } catch (error) {
    throw error instanceof Problem
      ? error
      : new Problem('unreadable_file', 'The file is not a whole XLSX workbook.');
  }
}
