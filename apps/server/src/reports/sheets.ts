import type { EXPORT_FORMATS } from '@harvest/domain/office';
import type { FastifyReply } from 'fastify';

import { offerFile } from '../http/office-api.ts';

const XLSX_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** A moment is `YYYY-MM-DD`, with or without ` hh:mm:ss`, on the farm's clock. */
export type Cell = string | number | null | { moment: string } | { rand: number };
export type Column<Row> = [heading: string, cellOf: (row: Row) => Cell];

export interface Table {
  headings: string[];
  pages: AsyncIterable<Cell[][]> | Iterable<Cell[][]>;
}

export interface Sheet extends Table {
  name: string;
  notes: { name: string; lines: string[] };
}

/** Rows that are all at hand, under their headings. */
export function tableOf<Row>(rows: Row[], columns: Column<Row>[]): Table {
  return {
    headings: columns.map(([heading]) => heading),
    pages: [rows.map((row) => columns.map(([, cellOf]) => cellOf(row)))],
  };
}

/** Answers with a sheet as a file. The libraries that write one are loaded when they are first needed. */
export async function offerSheet(
  reply: FastifyReply,
  sheet: Sheet,
  fileName: string,
  format: (typeof EXPORT_FORMATS)[number],
): Promise<unknown> {
  const { csvStream, xlsxFile } = await import('./sheet-files.ts');
  if (format === 'xlsx') offerFile(reply, `${fileName}.xlsx`, XLSX_TYPE);
  else offerFile(reply, `${fileName}.csv`, 'text/csv; charset=utf-8');
  return format === 'xlsx' ? xlsxFile(sheet) : csvStream(sheet, format);
}
