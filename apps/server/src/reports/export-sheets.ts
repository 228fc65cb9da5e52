import { setImmediate } from 'node:timers/promises';

import { farmMomentMs, kgFromGrams } from '@harvest/domain';
import type { Outstanding, ReportGroup, ReportRow } from '@harvest/domain/office';

import { momentOf, type Context } from '../context.ts';
import { chunks, isAmong } from '../database/writing.ts';
import { instructionsIn, type Scope } from '../instructions/scope.ts';
import type { BlockCost } from '../pay/block-costs.ts';
import { createBagLister, LISTED_COLUMNS } from '../watching/bag-lists.ts';
import type { ExportWords } from './export-words.ts';
import { tableOf, type Cell, type Column, type Table } from './sheets.ts';

function randPerKg(costs: BlockCost[], blockId: string): Cell {
  const cents = costs.find((cost) => cost.blockId === blockId)?.perKgCents ?? null;
  return cents === null ? null : { rand: Math.round(cents) / 100 };
}

/** A report as rows, with what a payroll import wants first: the worker's number. */
export function reportTable(
  rows: ReportRow[],
  by: ReportGroup,
  words: ExportWords,
  costs?: BlockCost[],
): Table {
  const columns: Column<ReportRow>[] = [];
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
  if (costs !== undefined) columns.push([words.costPerKg, (row) => randPerKg(costs, row.id)]);
  return tableOf(rows, columns);
}

/** Every bag, a few hundred at a time, so that memory stays flat and uploads go on in between. */
export function bagTable(
  context: Context,
  scope: Scope,
  timeZone: string,
  words: ExportWords,
): Table {
  const [{ db }, { orgId }] = [context, scope];
  async function* pages(): AsyncGenerator<Cell[][]> {
    const lister = await createBagLister(context, orgId);
    for (const { id, date } of await instructionsIn(context, scope)
      .select(['id', 'date'])
      .orderBy('date')
      .orderBy('blockName')
      .execute()) {
      const describe = await lister.of(id);
      const offsetMs = Date.parse(`${date}T12:00:00Z`) - farmMomentMs(date, '12:00', timeZone);
      const ids = await db
        .selectFrom('bags')
        .where('orgId', '=', orgId)
        .where('instructionId', '=', id)
        .select('id')
        .orderBy('recordedAtMs')
        .execute();
      const bags = db.selectFrom('bags').select([...LISTED_COLUMNS, 'tareGrams', 'lat', 'lon']);
      for (const some of chunks(ids.map((bag) => bag.id))) {
        await setImmediate();
        const rows = await bags.where(isAmong(context, orgId, 'id', some)).execute();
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
