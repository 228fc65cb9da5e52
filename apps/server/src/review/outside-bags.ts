import {
  farmMomentMs,
  gramsFromKg,
  kgFromGrams,
  markFromWire,
  MAX_BATCH_BAGS,
  NO_POSITION,
  normaliseCode,
} from '@harvest/domain';
import type { BagFile, KeptBag, RouteInput } from '@harvest/domain';
import { officeRoutes, type OfficeRoutes } from '@harvest/domain/office';

import type { Caller } from '../accounts/sessions.ts';
import { writeBags } from '../bags/bag-rows.ts';
import { writeBins } from '../bags/bins.ts';
import { takeBags, type Sender } from '../bags/intake.ts';
import { lockCheckout } from '../checkouts/checkouts.ts';
import { honourReceipt, readReceipt } from '../checkouts/receipts.ts';
import { momentOf, newId, type Context } from '../context.ts';
import { chunks, isAmong, transact } from '../database/writing.ts';
import type { OfficeApi } from '../http/office-api.ts';
import { readBins } from '../instructions/reading.ts';
import { lockInstruction, type Locked } from '../instructions/writing.ts';
import { Problem } from '../problem.ts';
import { writeMarks } from '../roll-call/marks.ts';
import { readPeople } from '../workers/worker-rows.ts';
import { auditBags } from './audit.ts';
import { officeBag } from './corrections.ts';

type Paper = RouteInput<OfficeRoutes['addPaperBags']>['body'];

/** Anybody can edit a file, so its bags and marks are held, and its voids are only wishes. */
const FILE_SENDER: Sender = {
  permissions: ['harvest.record', 'harvest.manual_weight'],
  heldFor: 'from_file',
};

async function takeFromFile(
  within: Context,
  caller: Caller,
  part: BagFile['checkouts'][number],
  reason: string,
): Promise<number> {
  const receipt = await readReceipt(within, part.receipt);
  if (receipt?.checkout.orgId !== caller.orgId)
    throw new Problem('unreadable_file', 'The file is from another farm or server.');
  return lockCheckout(within, await honourReceipt(within, receipt), async (locked, checkout) => {
    const bags: KeptBag[] = [];
    await writeBins(locked, [{ bins: part.bins, sentBy: checkout.supervisorId }]);
    for (const batch of chunks(part.bags, MAX_BATCH_BAGS)) {
      const taken = await takeBags(locked, [{ checkout, sender: FILE_SENDER, bags: batch }]);
      bags.push(...taken.flatMap(({ created }) => created));
    }
    const marks = part.marks.map((mark) => markFromWire(mark, checkout.id));
    await writeMarks(locked, { markedBy: checkout.supervisorId, status: 'held' }, marks);
    if (bags.length > 0) await auditBags(locked, caller, { action: 'bag_file', reason, bags });
    return bags.length;
  });
}

/** The instruction's bin with that number, or a new full one. */
async function binIdFor(
  locked: Locked,
  caller: Caller,
  binNumber: string,
  atMs: number,
): Promise<string> {
  const known = (await readBins(locked, locked.instruction)).find(
    ({ numberKey }) => numberKey === normaliseCode(binNumber),
  );
  if (known !== undefined) return known.id;
  const [id, at] = [newId(locked), momentOf(atMs)];
  const capacityKg = kgFromGrams(locked.instruction.binCapacityGrams);
  const bin = { id, binNumber, capacityKg, status: 'full', openedAt: at, closedAt: at } as const;
  await writeBins(locked, [{ bins: [bin], sentBy: caller.id }]);
  return id;
}

/** Whether this very sheet has been entered. Throws if it has, but was changed before it was sent again. */
async function wasEntered(
  locked: Locked,
  sheet: Map<string, Paper['bags'][number]>,
): Promise<boolean> {
  const {
    db,
    instruction: { orgId, id },
  } = locked;
  const ids = [...sheet.keys()];
  const stored = await db
    .selectFrom('bags')
    .where(isAmong(locked, orgId, 'id', ids))
    .select(['id', 'workerId', 'weightGrams'])
    .execute();
  if (stored.length === 0) return false;
  const entry = await db
    .selectFrom('audit')
    .where('orgId', '=', orgId)
    .where('instructionId', '=', id)
    .where('bagIds', '=', ids.join(' '))
    .select('id')
    .executeTakeFirst();
  const isSame = stored.every((bag) => {
    const sent = sheet.get(bag.id);
    return sent?.workerId === bag.workerId && gramsFromKg(sent.weightKg) === bag.weightGrams;
  });
  if (entry === undefined || !isSame) throw new Problem('paper_differs');
  return true;
}

async function enterPaper(
  locked: Locked,
  caller: Caller,
  { bags, binNumber, reason }: Paper,
): Promise<undefined> {
  const people = await readPeople(locked, caller.orgId);
  if (!bags.every(({ workerId }) => people.has(workerId))) throw new Problem('not_found');
  const fresh = new Map(bags.map((bag) => [bag.id, bag]));
  if (await wasEntered(locked, fresh)) return undefined;
  const { date, workdayEnd } = locked.instruction;
  // Paper has no times. They are put at the end of the workday, or now if that has not come.
  const recordedAtMs = Math.min(
    farmMomentMs(date, workdayEnd, caller.organisation.timeZone),
    locked.nowMs(),
  );
  const binId = await binIdFor(locked, caller, binNumber, recordedAtMs);
  const byHand = {
    binId,
    recordedAtMs,
    tareGrams: 0,
    scaleName: null,
    source: 'manual',
    identifiedBy: 'number',
    replaces: null,
    ...NO_POSITION,
  } as const;
  const writes = Array.from(fresh.values(), ({ id, workerId, weightKg }) =>
    officeBag(locked, caller, { id, workerId, weightGrams: gramsFromKg(weightKg), ...byHand }),
  );
  await writeBags(locked, writes);
  return auditBags(locked, caller, {
    action: 'paper',
    reason,
    bags: writes.map(({ after }) => after),
  });
}

/** Bags that did not come by upload: from a phone's saved file, and from paper. */
export function serveOutsideBags(api: OfficeApi, context: Context): void {
  api.serve(officeRoutes.takeBagFile, ({ body: { file, reason } }, caller) =>
    transact(context, async (within) => {
      let held = 0;
      for (const part of file.checkouts) held += await takeFromFile(within, caller, part, reason);
      return {
        held,
        known: file.checkouts.reduce((count, part) => count + part.bags.length, 0) - held,
      };
    }),
  );

  api.serve(officeRoutes.addPaperBags, ({ params: { id }, body }, caller) =>
    lockInstruction(context, { orgId: caller.orgId, id }, (locked) =>
      enterPaper(locked, caller, body),
    ),
  );
}
