import { Readable } from 'node:stream';

import { writeXlsx, type CellValue, type WriteSheet } from 'hucre';
import Papa from 'papaparse';

import { Problem } from '../problem.ts';
import type { Cell, Sheet } from './sheets.ts';

/** A workbook is made in memory. A season's bags go out as CSV, which streams. */
const MAX_XLSX_ROWS = 50_000;

/** Whatever a spreadsheet would run as a formula, which a negative number is not. */
const FORMULA = /^(?!-\d+([,.]\d+)?$)[=+\-@\t\r]/;

/** UTF-8 with a byte-order mark, by which Excel knows it. Semicolons go with decimal commas. */
export function csvStream({ headings, pages }: Sheet, style: 'comma' | 'semicolon'): Readable {
  function valueOf(cell: Cell): string | null {
    if (cell === null || typeof cell === 'string') return cell;
    if (typeof cell === 'object' && 'moment' in cell) return cell.moment;
    const digits = typeof cell === 'number' ? String(cell) : cell.rand.toFixed(2);
    return style === 'semicolon' ? digits.replace('.', ',') : digits;
  }
  const textOf = (rows: Cell[][]): string =>
    `${Papa.unparse(
      rows.map((row) => row.map(valueOf)),
      { delimiter: style === 'comma' ? ',' : ';', escapeFormulae: FORMULA },
    )}\r\n`;
  async function* pieces(): AsyncGenerator<string> {
    yield `\ufeff${textOf([headings])}`;
    for await (const rows of pages) if (rows.length > 0) yield textOf(rows);
  }
  return Readable.from(pieces(), { objectMode: false });
}

/** Excel's `_xHHHH_` for what hucre leaves bare: two characters that XML forbids, and text that looks like such an escape. */
function escapeText(text: string): string {
  return text.replace(
    /[\ufffe\uffff]|_(?=x[\dA-Fa-f]{4}_)/g,
    (found) => `_x${found.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
  );
}

function workbookValue(cell: Cell): CellValue {
  if (typeof cell === 'string') return escapeText(cell);
  if (cell === null || typeof cell === 'number') return cell;
  if ('rand' in cell) return cell.rand;
  return new Date(cell.moment.replace(/ (.+)/, 'T$1Z'));
}

function formatOf(cell: Cell = null): string | undefined {
  // Typed as text, so that `0043` keeps its zeros and `=1+1` is not worked out, even after an edit.
  if (typeof cell === 'string') return '@';
  if (cell === null || typeof cell === 'number') return undefined;
  if ('rand' in cell) return '0.00';
  return cell.moment.includes(' ') ? 'yyyy-mm-dd hh:mm:ss' : 'yyyy-mm-dd';
}

function tableSheet({ name, headings }: Sheet, rows: Cell[][]): WriteSheet {
  const cells: WriteSheet['cells'] = new Map(
    headings.map((_, column) => [
      `0,${column}`,
      { style: { font: { name: 'Calibri', size: 11, bold: true } } },
    ]),
  );
  for (const [place, row] of rows.entries()) {
    for (const [column, text] of row.entries()) {
      // As a plain value, hucre would write a name such as `#N/A` as Excel's error.
      if (typeof text === 'string' && text.startsWith('#'))
        cells.set(`${place + 1},${column}`, { richText: [{ text: escapeText(text) }] });
    }
  }
  const columns = headings.map((_, column) => ({
    width: 20,
    numFmt: formatOf(rows.find((row) => row[column] !== null)?.[column]),
  }));
  const values = rows.map((row) => row.map(workbookValue));
  return { name, columns, cells, rows: [headings, ...values], freezePane: { rows: 1 } };
}

/** The rows under a frozen heading row, and the notes on a second sheet. */
export async function xlsxFile(sheet: Sheet): Promise<Uint8Array> {
  const rows: Cell[][] = [];
  for await (const page of sheet.pages) {
    if (rows.push(...page) > MAX_XLSX_ROWS)
      throw new Problem('too_many_rows', `A workbook takes ${MAX_XLSX_ROWS} rows. Use CSV.`);
  }
  const { name, lines } = sheet.notes;
  const notes = {
    name,
    rows: lines.map((line) => [escapeText(line)]),
    columns: [{ width: 100, numFmt: '@' }],
  };
  return writeXlsx({ sheets: [tableSheet(sheet, rows), notes] });
}
