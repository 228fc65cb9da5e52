import {
  createTally,
  kgFromGrams,
  normaliseCode,
  tallyBag,
  type RouteReply,
} from '@harvest/domain';
import { officeRoutes, type BinRow, type OfficeRoutes } from '@harvest/domain/office';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';

import type { Context } from '../context.ts';
import { getOwned } from '../database/owned.ts';
import type { InstructionRow, Tables } from '../database/tables.ts';
import { offerFile, type OfficeApi } from '../http/office-api.ts';
import { orNotFound } from '../problem.ts';
import { readPeople } from '../workers/worker-rows.ts';
import { countedBags } from './counted-bags.ts';

/** More than a large farm fills in a day. */
const MAX_BINS_LISTED = 5000;

type Filter = (where: ExpressionBuilder<Tables, 'bins' | 'instructions'>) => Expression<SqlBool>;

async function findBinRows({ db }: Context, orgId: string, filter: Filter): Promise<BinRow[]> {
  const rows = await db
    .selectFrom('instructions')
    // A cross join makes SQLite start from the instructions, and not from every bin that there is.
    .crossJoin('bins')
    .where('bins.orgId', '=', orgId)
    .whereRef('bins.instructionId', '=', 'instructions.id')
    .where('instructions.orgId', '=', orgId)
    .where(filter)
    .leftJoin('totals', (join) =>
      join
        .onRef('totals.orgId', '=', 'bins.orgId')
        .onRef('totals.instructionId', '=', 'bins.instructionId')
        .on('kind', '=', 'bin')
        .onRef('subjectId', '=', 'bins.id'),
    )
    .select([
      'bins.id',
      'binNumber',
      'bins.status',
      'capacityGrams',
      'bins.instructionId',
      'date',
      'blockName',
      'crop',
      'bags',
      'grams',
    ])
    .orderBy('date', 'desc')
    .orderBy('openedAtMs', 'desc')
    .limit(MAX_BINS_LISTED)
    .execute();
  return rows.map(({ capacityGrams, bags, grams, ...bin }) => ({
    ...bin,
    capacityKg: kgFromGrams(capacityGrams),
    bags: bags ?? 0,
    kg: kgFromGrams(grams ?? 0),
  }));
}

/** An instruction's bins, newest first. */
export function binRowsOf(context: Context, { orgId, id }: InstructionRow): Promise<BinRow[]> {
  return findBinRows(context, orgId, (where) => where('instructions.id', '=', id));
}

async function readBin(
  context: Context,
  orgId: string,
  instructionId: string,
  id: string,
): Promise<RouteReply<OfficeRoutes['getBin']>> {
  const instruction = await getOwned(context, 'instructions', orgId, instructionId);
  const bin = orNotFound((await binRowsOf(context, instruction)).find((row) => row.id === id));
  const blocks = context.db
    .selectFrom('blocks')
    .where('orgId', '=', orgId)
    .where('id', '=', instruction.blockId);
  const { cultivar = null, puc = null } =
    (await blocks.select(['cultivar', 'puc']).executeTakeFirst()) ?? {};
  const people = await readPeople(context, orgId);
  const tally = createTally();
  for (const bag of await countedBags(context, orgId, [instructionId])
    .where('binId', '=', id)
    .select(['workerId', 'binId', 'weightGrams'])
    .execute()) {
    tallyBag(tally, { ...bag, workerId: people.get(bag.workerId)?.id ?? bag.workerId });
  }
  const pickers = Array.from(tally.byWorker, ([workerId, { bags, grams }]) => {
    const { workerNumber = '', name = '?' } = people.get(workerId) ?? {};
    return { workerId, workerNumber, name, bags, kg: kgFromGrams(grams) };
  });
  return { ...bin, cultivar, puc, pickers: pickers.sort((a, b) => b.kg - a.kg) };
}

/** Tracing a bin back to its block and its pickers. */
export function serveBins(api: OfficeApi, context: Context): void {
  api.serve(officeRoutes.findBins, ({ query }, { orgId }) => {
    const numberKey = normaliseCode(query.number ?? '');
    return findBinRows(context, orgId, (where) =>
      numberKey === '' ? where('date', '=', query.date) : where('numberKey', '=', numberKey),
    );
  });

  api.serve(officeRoutes.getBin, ({ params }, { orgId }) =>
    readBin(context, orgId, params.instructionId, params.id),
  );

  api.serve(
    officeRoutes.printBinTicket,
    async ({ params, query }, { orgId, organisation }, reply) => {
      const bin = await readBin(context, orgId, params.instructionId, params.id);
      const { binTicketPdf } = await import('../printing/bin-ticket-pdf.ts');
      offerFile(
        reply,
        `bin-${bin.binNumber.replace(/[^\w-]/g, '_')}-${bin.date}.pdf`,
        'application/pdf',
      );
      return binTicketPdf(bin, organisation.name, query.locale);
    },
  );
}
