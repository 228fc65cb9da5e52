import {
  feedBagToWire,
  feedMarkToWire,
  routes,
  type Bin,
  type FeedBag,
  type FeedPage,
} from '@harvest/domain';

import type { Context } from '../context.ts';
import type { InstructionRow } from '../database/tables.ts';
import type { PhoneApi } from '../http/phone-api.ts';
import {
  detailsVersionOf,
  getInstruction,
  presentBin,
  readBins,
  readTally,
} from '../instructions/reading.ts';
import { marksOf, readMarks } from '../roll-call/marks.ts';
import { keptBagOf } from './bag-rows.ts';

/** With the rest of its last revision, a page is about 120 kB before gzip: 10 s at 100 kbit/s. */
const PAGE_ROWS = { bags: 150, bins: 50, marks: 100 };

/** The revisions after `from`, up to and with `to`. */
interface Span {
  from: number;
  to: number;
}

/** A cursor names a revision and its token, which a database restored to before it does not have. */
async function cursorAt(
  { db }: Context,
  { orgId, id }: InstructionRow,
  revision: number,
): Promise<string | null> {
  const row = await db
    .selectFrom('revisions')
    .where('orgId', '=', orgId)
    .where('instructionId', '=', id)
    .where('revision', '=', revision)
    .select('token')
    .executeTakeFirst();
  return row === undefined ? null : `${String(revision)}.${row.token}`;
}

async function revisionOf(
  context: Context,
  instruction: InstructionRow,
  cursor: string,
): Promise<number | null> {
  const revision = Number(/^\d{1,9}(?=\.)/.exec(cursor)?.[0] ?? -1);
  return (await cursorAt(context, instruction, revision)) === cursor ? revision : null;
}

async function pageEnd(
  { db }: Context,
  instruction: InstructionRow,
  from: number,
): Promise<number> {
  let to = instruction.revision;
  for (const table of ['bags', 'bins', 'marks'] as const) {
    const last = await db
      .selectFrom(table)
      .where('orgId', '=', instruction.orgId)
      .where('instructionId', '=', instruction.id)
      .where('revision', '>', from)
      .select('revision')
      .orderBy('revision')
      .limit(1)
      .offset(PAGE_ROWS[table] - 1)
      .executeTakeFirst();
    to = Math.min(to, last?.revision ?? to);
  }
  return to;
}

async function bagsIn(
  { db }: Context,
  { orgId, id }: InstructionRow,
  { from, to }: Span,
): Promise<FeedBag[]> {
  const rows = await db
    .selectFrom('bags')
    .leftJoin('checkouts', (join) =>
      join.onRef('checkouts.orgId', '=', 'bags.orgId').onRef('checkouts.id', '=', 'checkoutId'),
    )
    .where('bags.orgId', '=', orgId)
    .where('bags.instructionId', '=', id)
    .where('revision', '>', from)
    .where('revision', '<=', to)
    .selectAll('bags')
    .select('deviceId')
    .orderBy('revision')
    .execute();
  return rows.map((row) => feedBagToWire(keptBagOf(row), row));
}

/** Without what a phone has no use for, and would pay for. */
function briefly(bag: FeedBag): FeedBag {
  const [place, origin] = [
    { lat: undefined, lon: undefined, accuracyM: undefined },
    { instructionId: undefined, supervisorId: undefined, deviceId: undefined },
  ];
  return { ...bag, ...place, ...origin };
}

/** Those that have changed, and those whose fill the page's bags have changed. */
async function binsIn(
  context: Context,
  instruction: InstructionRow,
  { from, to }: Span,
  bags: FeedBag[],
): Promise<Bin[]> {
  const named = new Set(bags.map((bag) => bag.binId));
  const bins = (await readBins(context, instruction)).filter(
    ({ id, revision }) => named.has(id) || (revision > from && revision <= to),
  );
  if (bins.length === 0) return [];
  const tally = await readTally(context, instruction);
  return bins.map((bin) => presentBin(bin, tally));
}

/**
 * The feed. It needs no transaction: the instruction is read first, so all of its revisions up to
 * then have committed, and a row that changes meanwhile moves on to a later page.
 */
export function serveFeed(api: PhoneApi, context: Context): void {
  api.serve(
    routes.pullBags,
    async ({ params, query }, caller): Promise<FeedPage | { reset: true }> => {
      const instruction = await getInstruction(context, caller, params.id);
      const detailsVersion = detailsVersionOf(caller, instruction);
      const from = query.cursor ? await revisionOf(context, instruction, query.cursor) : -1;
      if (from === null) return { reset: true };
      if (query.cursor && from >= instruction.revision) {
        return { bags: [], bins: [], cursor: query.cursor, more: false, detailsVersion };
      }
      const span = { from, to: await pageEnd(context, instruction, from) };
      const whole = await bagsIn(context, instruction, span);
      const bags = query.brief ? whole.map(briefly) : whole;
      const bins = await binsIn(context, instruction, span, query.brief ? [] : whole);
      const marks = await readMarks(
        marksOf(context, instruction).where('revision', '>', from).where('revision', '<=', span.to),
      );
      const roll = marks.length > 0 && { marks: marks.map(feedMarkToWire) };
      const cursor = await cursorAt(context, instruction, span.to);
      return cursor === null
        ? { reset: true }
        : { bags, bins, ...roll, cursor, more: span.to < instruction.revision, detailsVersion };
    },
  );
}
