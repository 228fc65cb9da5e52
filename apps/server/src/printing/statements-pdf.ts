import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';

import { formatDecimal, formatRand, type Locale } from '@harvest/domain';
import type { PaySum } from '@harvest/domain/office';

import type { Line } from '../pay/lines.ts';
import { sumOf, type PaySheet, type WorkerSheet } from '../pay/sheet.ts';
import { PAY_WORDS } from '../pay/words.ts';
import { drawFitted, FONT, newPdf, type Pdf } from './pdf.ts';

const [LEFT, WIDTH, TABLE_TOP, TABLE_HEIGHT] = [40, 515, 160, 500];
const [DATE_WIDTH, FIGURE_WIDTH, TALLEST_ROW] = [95, 70, 26];
const PAGE_BOTTOM = 815;
const MAX_ROWS = 36;
/** How much of a date names a row: its day, its month, its year, or nothing. */
const DATE_LENGTHS = [10, 7, 4, 0];

interface Statement {
  sheet: PaySheet;
  farmName: string;
  locale: Locale;
}

/** A row for each day or, where those would not fit the page, for each month or year. */
function rowsOf(lines: Line[]): [label: string, lines: Line[]][] {
  const ordered = lines.toSorted((a, b) => Number(a.isAdjustment) - Number(b.isAdjustment));
  for (const length of DATE_LENGTHS) {
    const rows = Map.groupBy(
      ordered,
      (line) => line.date.slice(0, length) + (line.isAdjustment ? ' *' : ''),
    );
    if (rows.size <= MAX_ROWS) return [...rows];
  }
  return [];
}

function cellsOf(sum: PaySum, locale: Locale): string[] {
  const cents = [sum.earnedCents, sum.bonusCents, sum.topUpCents, sum.totalCents];
  return [sum.hours, sum.kg, ...cents.map((each) => each / 100)].map((each) =>
    formatDecimal(each, locale),
  );
}

/** The table is in PDF's own Helvetica, which has all its letters and is laid out far quicker than Inter. */
function drawRow(pdf: Pdf, y: number, height: number, label: string, cells: string[]): void {
  const top = y + height * 0.33;
  pdf
    .font('Helvetica')
    .fontSize(Math.min(11, height * 0.6))
    .text(label, LEFT, top, { lineBreak: false });
  for (const [index, cell] of cells.map((each) => each.replace('−', '-')).entries()) {
    const right = LEFT + DATE_WIDTH + (index + 1) * FIGURE_WIDTH;
    pdf.text(cell, right - pdf.widthOfString(cell), top, { lineBreak: false });
  }
  pdf
    .lineWidth(0.5)
    .moveTo(LEFT, y + height)
    .lineTo(LEFT + WIDTH, y + height)
    .stroke('#999999');
}

/** Each rate that the lines were paid at. */
function ratesOf(lines: Line[], locale: Locale): string {
  const words = PAY_WORDS[locale];
  const rand = (cents: number): string => formatRand(cents, locale);
  const parts = lines.flatMap(({ working }) => working.parts);
  const rates = parts.flatMap(({ blockName, rate }) => {
    if (rate === null) return [];
    const perKg = rand(rate.perKgCents);
    return rate.basis === 'piece'
      ? `${blockName}: ${perKg} ${words.perKg}`
      : `${blockName}: ${rand(rate.hourlyCents)} ${words.perHour} + ${perKg} ${words.aboveTarget}`;
  });
  return [...new Set(rates)].join('; ');
}

function notesOf({ sheet, locale }: Statement, lines: Line[], sum: PaySum): string[] {
  const words = PAY_WORDS[locale];
  const wages = new Set(lines.map(({ working }) => formatRand(working.minimumHourlyCents, locale)));
  return [
    sum.overtimeHours !== 0 &&
      `${words.overtimeHours}: ${formatDecimal(sum.overtimeHours, locale)}`,
    sum.sundayHours !== 0 && `${words.sundayHours}: ${formatDecimal(sum.sundayHours, locale)}`,
    lines.some(({ isAdjustment }) => isAdjustment) && `* ${words.adjustment}`,
    `${words.topUpMeans} ${[...wages].join('; ')}`,
    words.notPayslip,
    sheet.state !== 'closed' && words.open,
    ratesOf(lines, locale),
  ].filter((note) => note !== false);
}

function drawStatement(
  pdf: Pdf,
  statement: Statement,
  { workerNumber, name, lines }: WorkerSheet,
): void {
  const { sheet, farmName, locale } = statement;
  const [words, sum, rows] = [PAY_WORDS[locale], sumOf(lines), rowsOf(lines)];
  const line = (text: string, y: number, size: number): void => {
    drawFitted(pdf, text, { x: LEFT, y, width: WIDTH, height: size * 1.3 }, size, 'left');
  };
  line(`${words.statement} · ${farmName} · ${sheet.from} – ${sheet.to}`, 40, 12);
  line(`${workerNumber} · ${name}`, 62, 24);
  line(formatRand(sum.totalCents, locale), 96, 40);
  const height = Math.min(TALLEST_ROW, TABLE_HEIGHT / (rows.length + 2));
  const table: [string, string[]][] = [
    [words.day, [words.hours, 'kg', words.earned, words.bonus, words.topUp, words.total]],
    ...rows.map(([label, own]): [string, string[]] => [label, cellsOf(sumOf(own), locale)]),
    [words.total, cellsOf(sum, locale)],
  ];
  for (const [index, [label, cells]] of table.entries())
    drawRow(pdf, TABLE_TOP + index * height, height, label, cells);
  const notes = notesOf(statement, lines, sum).join('\n');
  pdf.font(FONT);
  const y = TABLE_TOP + table.length * height + 14;
  // With a height, what does not fit is cut off, and never runs on to a second page.
  pdf
    .fontSize(10)
    .text(notes, LEFT, y, { width: WIDTH, height: PAGE_BOTTOM - y, ellipsis: true, lineGap: 3 });
}

/** An A4 page for each worker, mostly numbers. */
export async function statementsPdf(statement: Statement, workers: WorkerSheet[]): Promise<Buffer> {
  const pdf = newPdf('A4', PAY_WORDS[statement.locale].statement);
  for (const [index, worker] of workers.entries()) {
    if (index > 0) pdf.addPage();
    drawStatement(pdf, statement, worker);
    await setImmediate();
  }
  pdf.end();
  return buffer(pdf);
}
