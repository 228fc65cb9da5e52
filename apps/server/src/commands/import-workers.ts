import { readFile, stat } from 'node:fs/promises';

import { MAX_IMPORT_BYTES, type RosterFault, type WorkerImport } from '@harvest/domain/office';

import { listOrganisations } from '../accounts/organisations.ts';
import type { Context } from '../context.ts';
import { Problem } from '../problem.ts';
import { ignoredHeadings } from '../workers/import/headings.ts';
import { importRoster } from '../workers/import/import-workers.ts';
import { readRoster, type Roster } from '../workers/import/read-roster.ts';
import { withStorage, type StorageFlags } from './storage.ts';

const MAX_FAULTS_SHOWN = 20;

export interface ImportFlags extends StorageFlags {
  org?: string;
  dryRun?: boolean;
  json?: boolean;
}

const FAULTS: Record<RosterFault['code'], (value: string) => string> = {
  no_number_column: () =>
    'No column is headed "Worker number" or "Werkernommer". Rename it, or map the columns in the console.',
  two_columns: (value) =>
    `Two columns mean the same: ${value}. Remove one, or map the columns in the console.`,
  several_sheets: () => 'More than one sheet has a worker list. Put them on one sheet.',
  row_count: (value) =>
    `The column "${value}" may only count the rows. Head the worker numbers "Worker number", or map the columns in the console.`,
  half_name: () =>
    'Only half of the name is recognised. Use the headings "First name" and "Surname", or "Full name".',
  extra_cells: () =>
    'There are more cells than headings. A name with a comma needs quotation marks.',
  no_number: (value) => `${value || 'The worker'} has no number.`,
  not_a_number: (value) => `"${value}" is not a worker number. Remove the row if it is a remark.`,
  no_name: (value) => `Worker ${value} has no name.`,
  mangled_number: (value) =>
    `The spreadsheet has turned a number into ${value}. Format the column as text and type it again.`,
  duplicate_number: (value) => `The worker number ${value} is used more than once.`,
  duplicate_tag: (value) => `The tag ${value} is used more than once.`,
  tag_taken: (value) => `The tag belongs to ${value}.`,
  number_merged: (value) => `${value} is a spare tag that has been merged into a worker.`,
  bad_text: (value) => `"${value}" is over 100 characters, or has a character that is not text.`,
  bad_active: (value) => `"${value}" is neither yes nor no.`,
};

function refuseIfFaulty(faults: RosterFault[]): void {
  if (faults.length === 0) return;
  const rowsOf = (rows: number[]): string =>
    `${rows.length === 1 ? 'Row' : 'Rows'} ${new Intl.ListFormat('en').format(rows.slice(0, MAX_FAULTS_SHOWN).map(String))}: `;
  const lines = faults
    .slice(0, MAX_FAULTS_SHOWN)
    .map(({ code, rows, value }) => (rows.length > 0 ? rowsOf(rows) : '') + FAULTS[code](value));
  if (faults.length > lines.length)
    lines.push(`${faults.length - lines.length} more faults are not shown.`);
  throw new Error(['Nothing was imported.', ...lines].join('\n'));
}

async function chooseOrganisation(context: Context, { org, dryRun }: ImportFlags): Promise<string> {
  const all = await listOrganisations(context);
  const matching = all.filter(
    ({ name }) => org === undefined || name.toLowerCase() === org.trim().toLowerCase(),
  );
  const [only] = matching;
  if (only !== undefined && matching.length === 1) return only.id;
  // A file can be tried before there is a farm, against no workers.
  if (all.length === 0 && dryRun) return '';
  if (all.length === 0) throw new Error('This database has no organisation. Run init first.');
  throw new Error(`Give --org one of: ${all.map(({ name }) => name).join(', ')}.`);
}

function report(
  { rows }: Roster,
  { changes, unchanged, applied }: WorkerImport,
  asJson: boolean,
): string {
  if (asJson) {
    const workers = rows.map(({ workerNumber, name, team, tagCode, active }) => {
      return {
        workerNumber,
        name: name ?? null,
        team: team ?? null,
        tagCode: tagCode ?? null,
        active: active ?? true,
      };
    });
    return JSON.stringify({ workers });
  }
  const added = changes.filter(({ before }) => before === null).length;
  return `${applied ? 'Imported' : 'Would import'}: ${added} new, ${changes.length - added} changed, ${unchanged} unchanged.`;
}

/** Imports a worker list, or with `--dry-run` only says what that would do. */
export async function importFile(path: string, flags: ImportFlags): Promise<void> {
  if ((await stat(path)).size > MAX_IMPORT_BYTES) throw new Problem('file_too_large');
  const roster = await readRoster(await readFile(path));
  refuseIfFaulty(roster.faults);
  const ignored = ignoredHeadings(roster.top, roster.mapping);
  if (ignored.length > 0) console.error(`These columns are left out: ${ignored.join(', ')}.`);
  await withStorage(flags, async (context) => {
    const outcome = await importRoster(
      context,
      await chooseOrganisation(context, flags),
      roster,
      !flags.dryRun,
    );
    refuseIfFaulty(outcome.faults);
    console.log(report(roster, outcome, flags.json === true));
  });
}
