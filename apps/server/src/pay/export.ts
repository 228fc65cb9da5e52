import type { Named, PayMatter } from '@harvest/domain';
import type { PaySum } from '@harvest/domain/office';

import { tableOf, type Column, type Sheet } from '../reports/sheets.ts';
import { sumOf, workersOf, type PaySheet } from './sheet.ts';
import type { PayWords } from './words.ts';

function noteOf({ kind, name, blockName, date, count }: PayMatter, words: PayWords): string {
  const facts = [count, name, blockName, date].filter((fact) => fact !== null);
  return facts.length === 0 ? words[kind] : `${words[kind]}: ${facts.join(', ')}`;
}

/** Four decimals give a minute back exactly, and payroll prices nothing finer. */
function hoursCell(hours: number): number {
  return Number(hours.toFixed(4));
}

/** A row for each worker, number first, as generic payroll importers expect. */
export function paySheetFile(sheet: PaySheet, farmName: string, words: PayWords): Sheet {
  const columns: Column<Named & PaySum>[] = [
    [words.workerNumber, (row) => row.workerNumber],
    [words.worker, (row) => row.name],
    [words.days, (row) => row.days],
    [words.hours, (row) => hoursCell(row.hours)],
    [words.overtimeHours, (row) => hoursCell(row.overtimeHours)],
    [words.sundayHours, (row) => hoursCell(row.sundayHours)],
    ['kg', (row) => row.kg],
    [words.earned, (row) => ({ rand: row.earnedCents / 100 })],
    [words.bonus, (row) => ({ rand: row.bonusCents / 100 })],
    [words.topUp, (row) => ({ rand: row.topUpCents / 100 })],
    [words.total, (row) => ({ rand: row.totalCents / 100 })],
    [words.adjustments, (row) => ({ rand: row.adjustmentCents / 100 })],
  ];
  const rows = workersOf(sheet).map(({ lines, ...worker }) => ({ ...worker, ...sumOf(lines) }));
  const lines = [
    `${farmName}, ${sheet.from} – ${sheet.to}`,
    sheet.state === 'closed' ? words.closed : words.open,
    sheet.outstanding.length === 0 ? words.complete : words.incomplete,
    ...sheet.outstanding.map((matter) => noteOf(matter, words)),
  ];
  return { ...tableOf(rows, columns), name: words.sheet, notes: { name: words.notes, lines } };
}

/** A CSV has only its heading row and its data, so its name says what the notes would. */
export function fileNameOf({ from, to, state, outstanding }: PaySheet, words: PayWords): string {
  const flags = [
    state !== 'closed' && words.openFile,
    outstanding.length > 0 && words.incompleteFile,
  ];
  return [words.sheet.toLowerCase(), from, to, ...flags.filter((flag) => flag !== false)].join('-');
}
