import { Readable } from 'node:stream';

import Papa from 'papaparse';
import writeWorkbook, { type Cell as WorkbookCell } from 'write-excel-file/node';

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

function workbookCell(cell: Cell): WorkbookCell {
  // Typed as text, so that `0043` keeps its zeros and `=1+1` is not worked out, even after an edit.
  if (typeof cell === 'string') return { type: String, value: cell, format: '@' };
  if (cell === null || typeof cell === 'number') return cell;
  if ('rand' in cell) return { type: Number, value: cell.rand, format: '0.00' };
  const hasTime = cell.moment.includes(' ');
  return {
    type: Date,
    value: new Date(hasTime ? `${cell.moment.replace(' ', 'T')}Z` : cell.moment),
    format: hasTime ? 'yyyy-mm-dd hh:mm:ss' : 'yyyy-mm-dd',
  };
}

/** The rows under a frozen heading row, and the notes on a second sheet. */
export async function xlsxFile({ name, headings, pages, notes }: Sheet): Promise<Buffer> {
  const data: WorkbookCell[][] = [headings.map((value) => ({ value, fontWeight: 'bold' }))];
  for await (const rows of pages) {
    if (data.length + rows.length > MAX_XLSX_ROWS + 1)
      throw new Problem('too_many_rows', `A workbook takes ${MAX_XLSX_ROWS} rows. Use CSV.`);
    for (const row of rows) data.push(row.map(workbookCell));
  }
  return writeWorkbook([
    { sheet: name, data, stickyRowsCount: 1, columns: headings.map(() => ({ width: 20 })) },
    {
      sheet: notes.name,
      data: notes.lines.map((line) => [workbookCell(line)]),
      columns: [{ width: 100 }],
    },
  ]).toBuffer();
}
