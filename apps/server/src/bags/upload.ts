import { markFromWire, markStatusOf, may, routes } from '@harvest/domain';
import type { MarkResult, RouteInput, RouteReply } from '@harvest/domain';

import { noteDevice, type Caller } from '../accounts/sessions.ts';
import { findCheckout } from '../checkouts/checkouts.ts';
import type { Context } from '../context.ts';
import { groupCommits } from '../database/group-commit.ts';
import type { CheckoutRow } from '../database/tables.ts';
import { isAmong } from '../database/writing.ts';
import { notPermitted, type PhoneApi } from '../http/phone-api.ts';
import { lockInstruction, type Locked } from '../instructions/writing.ts';
import { orNotFound, Problem } from '../problem.ts';
import { writeMarks } from '../roll-call/marks.ts';
import { writeBins } from './bins.ts';
import { takeBags } from './intake.ts';

type Reply = RouteReply<typeof routes.uploadBags>;
type Upload = RouteInput<typeof routes.uploadBags>['body'] & {
  caller: Caller;
  checkout: CheckoutRow;
};

/** A check-out can be closed while its upload waits for the lock. */
async function withCheckoutsNow(locked: Locked, uploads: Upload[]): Promise<Upload[]> {
  const ids = uploads.map(({ checkout }) => checkout.id);
  const rows = await locked.db
    .selectFrom('checkouts')
    .where(isAmong(locked, locked.instruction.orgId, 'id', ids))
    .selectAll()
    .execute();
  return uploads.map((upload) => ({
    ...upload,
    checkout: orNotFound(rows.find(({ id }) => id === upload.checkout.id)),
  }));
}

async function takeMarks(
  locked: Locked,
  { caller, checkout, marks }: Upload,
): Promise<MarkResult[] | undefined> {
  if (marks === undefined) return undefined;
  const status = markStatusOf(caller, checkout.handedInAtMs === null);
  const sent = marks.map((mark) => markFromWire(mark, checkout.id));
  return writeMarks(locked, { markedBy: caller.id, status }, sent);
}

async function takeUploads(locked: Locked, waiting: Upload[]): Promise<Reply[]> {
  const uploads = await withCheckoutsNow(locked, waiting);
  await writeBins(
    locked,
    uploads.map(({ caller, bins = [] }) => ({
      bins,
      sentBy: caller.id,
      closesOnlyOwn: !may(caller, 'harvest.record'),
    })),
  );
  const heldFor = locked.instruction.recovered === 1 ? 'instruction_recovered' : null;
  const admissions = await takeBags(
    locked,
    uploads.map(({ caller: { permissions }, checkout, bags }) => ({
      checkout,
      bags,
      sender: { permissions, heldFor },
    })),
  );
  const marks: Reply['marks'][] = [];
  for (const upload of uploads) marks.push(await takeMarks(locked, upload));
  return admissions.map(({ results }, place) => ({ results, marks: marks[place] }));
}

/** The upload. Its reply is sent only once all that it reports has been committed. */
export function serveUpload(api: PhoneApi, context: Context): void {
  const commit = groupCommits<Upload, Reply>((uploads) => {
    const { orgId, instructionId: id } = uploads[0].checkout;
    return lockInstruction(context, { orgId, id }, (locked) => takeUploads(locked, uploads));
  });
  api.serve(routes.uploadBags, async ({ body }, caller) => {
    const checkout = await findCheckout(context, caller.orgId, body.checkoutId);
    const isOwn = checkout?.supervisorId === caller.id;
    const mayDeliver = isOwn && !(caller.disabled && checkout.handedInAtMs !== null);
    if (!may(caller, 'harvest.record') && !mayDeliver) throw notPermitted(caller);
    if (checkout === undefined || !isOwn) throw new Problem(checkout ? 'forbidden' : 'not_found');
    await noteDevice(context, caller, checkout.deviceId);
    return commit(JSON.stringify([checkout.orgId, checkout.instructionId]), {
      ...body,
      caller,
      checkout,
    });
  });
}
