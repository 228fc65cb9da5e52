import { setImmediate } from 'node:timers/promises';

import { farmMomentMs, kgFromGrams } from '@harvest/domain';
import type { Outstanding, ReportGroup, ReportRow } from '@harvest/domain/office';

import { momentOf, type Context } from '../context.ts';
import { chunks } from '../database/writing.ts';
import { createBagLister } from '../watching/bag-lists.ts';
import type { ExportWords } from './export-words.ts';
import type { Scope } from './report.ts';
import type { Cell, Sheet } from './sheet-files.ts';

type Table = Pick<Sheet, 'headings' | 'pages'>;

/** A report as rows, with what a payroll import wants first: the worker's number. */
export function reportTable(rows: ReportRow[], by: ReportGroup, words: ExportWords): Table {
  const columns: [string, (row: ReportRow) => Cell][] = [];
  if (by === 'worker') columns.push([words.workerNumber, (row) => row.workerNumber]);
  columns.push([
    words[by],
    ({ label }) => (by === 'day' ? { moment: label } : label || words.noTeam),
  ]);
  if (by !== 'day') columns.push([words.days, (row) => row.days]);
  columns.push([words.bags, (row) => row.bags], ['kg', (row) => row.kg]);
  if (by === 'block')
    columns.push(
      [words.hectares, (row) => row.hectares],
      [words.tonsPerHectare, (row) => row.tonsPerHectare],
    );
  return {
    headings: columns.map(([heading]) => heading),
    pages: [rows.map((row) => columns.map(([, cellOf]) => cellOf(row)))],
  };
}

/** Every bag, a few hundred at a time, so that memory stays flat and uploads go on in between. */
export function bagTable(
  context: Context,
  { orgId, from, to }: Scope,
  timeZone: string,
  words: ExportWords,
): Table {
  const { db } = context;
  async function* pages(): AsyncGenerator<Cell[][]> {
    const lister = await createBagLister(context, orgId);
    const instructions = db
      .selectFrom('instructions')
      .where('orgId', '=', orgId)
      .where('date', '>=', from)
      .where('date', '<=', to);
    for (const { id, date } of await instructions
      .select(['id', 'date'])
      .orderBy('date')
      .orderBy('blockName')
      .execute()) {
      const describe = await lister.of(id);
      const offsetMs = Date.parse(`${date}T12:00:00Z`) - farmMomentMs(date, '12:00', timeZone);
      const ofFarm = db.selectFrom('bags').where('orgId', '=', orgId);
      const ids = await ofFarm
        .where('instructionId', '=', id)
        .select('id')
        .orderBy('recordedAtMs')
        .execute();
      const bags = ofFarm
        .select([
          'id',
          'instructionId',
          'checkoutId',
          'supervisorId',
          'workerId',
          'binId',
          'weightGrams',
          'tareGrams',
        ])
        .select(['source', 'recordedAtMs', 'status', 'deleted', 'lat', 'lon']);
      for (const some of chunks(ids.map((bag) => bag.id))) {
        await setImmediate();
        const rows = await bags.where('id', 'in', some).execute();
        yield rows
          .sort((a, b) => a.recordedAtMs - b.recordedAtMs)
          .map((row): Cell[] => {
            const bag = describe(row);
            const time = {
              moment: momentOf(row.recordedAtMs + offsetMs)
                .slice(0, 19)
                .replace('T', ' '),
            };
            const who = [
              bag.workerNumber,
              bag.name,
              { moment: date },
              time,
              bag.blockName,
              bag.binNumber,
            ];
            return [
              ...who,
              bag.kg,
              kgFromGrams(row.tareGrams),
              words[bag.state],
              words[bag.source],
              bag.supervisorName,
              row.lat,
              row.lon,
              bag.id,
            ];
          });
      }
    }
  }
  const who = [words.workerNumber, words.worker, words.day, words.time, words.block, words.bin];
  return {
    headings: [
      ...who,
      'kg',
      words.tare,
      words.state,
      words.source,
      words.supervisor,
      words.lat,
      words.lon,
      words.bagId,
    ],
    pages: pages(),
  };
}

/** What is outstanding, in words. None means that the report is complete. */
export function outstandingLines({ phones, heldBags }: Outstanding, words: ExportWords): string[] {
  return [
    ...phones.map(
      (phone) =>
        `${phone.unverified ? words.unverified : words.notHandedIn}: ${phone.supervisorName}, ${phone.blockName}, ${phone.date}`,
    ),
    ...(heldBags > 0 ? [`${words.heldBags}: ${heldBags}`] : []),
  ];
}
