import { accept, binLetter, farmDate, isOpenCheckout, may, planDay } from '@harvest/domain';
import { proveBags, refuse, routes, summarise } from '@harvest/domain';
import type { ApiResult, Checkout, RouteInput, RouteReply, Routes, User } from '@harvest/domain';

import { randomId } from '../ids.ts';
import type { Ports } from '../ports.ts';
import type { SyncRouteName, SyncService } from '../services/services.ts';
import { userOfToken } from './local-auth.ts';
import { detailsOf, feedOf, takeBatch, takeMarks, tallyOf, type LocalDay } from './local-day.ts';
import { SAMPLE_ORGANISATION, sampleInstructions } from './sample-farm.ts';

type Answer<Name extends SyncRouteName> = (
  input: RouteInput<Routes[Name]>,
  user: User,
) => ApiResult<RouteReply<Routes[Name]>>;

function guarded<Name extends SyncRouteName>(name: Name, answer: Answer<Name>) {
  const { access } = routes[name];
  return (input: RouteInput<Routes[Name]>, token: string): Promise<ReturnType<Answer<Name>>> => {
    const user = userOfToken(token);
    if (user === undefined) return Promise.resolve(refuse('invalid_token'));
    const isAllowed = may(user, access === 'delivery' ? 'harvest.record' : access);
    return Promise.resolve(isAllowed ? answer(input, user) : refuse('forbidden'));
  };
}

/** Answers from memory. To a phone that outlives it, the next one is a server that was restored. */
export function createLocalSync(ports: Pick<Ports, 'clock' | 'randomBytes'>): SyncService {
  const cursorPrefix = `${randomId(ports)}/`;
  const byDate = new Map<string, LocalDay[]>();
  const now = (): string => new Date(ports.clock.nowMs()).toISOString();

  function daysOn(date: string): LocalDay[] {
    const days =
      byDate.get(date) ??
      sampleInstructions(date).map((sample) => {
        return {
          ...sample,
          checkouts: [],
          bins: new Map(),
          bags: new Map(),
          marks: new Map(),
          changes: [],
        };
      });
    byDate.set(date, days);
    return days;
  }

  function findDay(id: string): LocalDay | undefined {
    return daysOn(id.slice(0, 'YYYY-MM-DD'.length)).find((day) => day.instruction.id === id);
  }

  function findCheckout(id: string, user: User): ApiResult<{ day: LocalDay; checkout: Checkout }> {
    const all = [...byDate.values()].flat().flatMap((day) => day.checkouts);
    const checkout = all.find((candidate) => candidate.id === id);
    const day = checkout && findDay(checkout.instructionId);
    if (!day) return refuse('not_found');
    return checkout.supervisorId === user.id ? accept({ day, checkout }) : refuse('forbidden');
  }

  function addCheckout(day: LocalDay, user: User, deviceId: string, id?: string): Checkout {
    const checkout = {
      id: id ?? randomId(ports),
      instructionId: day.instruction.id,
      supervisorId: user.id,
      supervisorName: user.name,
      deviceId,
      binLetter: binLetter(day.checkouts.length),
      checkedOutAt: now(),
      handedInAt: null,
      unverified: false,
    };
    day.checkouts = [...day.checkouts, checkout];
    return checkout;
  }

  return {
    listInstructions: guarded('listInstructions', ({ query }) => {
      const date = query.date ?? farmDate(ports.clock.nowMs(), SAMPLE_ORGANISATION.timeZone);
      return accept({ date, instructions: daysOn(date).map((day) => detailsOf(day).instruction) });
    }),
    getInstruction: guarded('getInstruction', ({ params }) => {
      const day = findDay(params.id);
      return day ? accept(detailsOf(day)) : refuse('not_found');
    }),
    checkOut: guarded('checkOut', ({ body }, user) => {
      const day = findDay(body.instruction_id);
      if (!day) return refuse('not_found');
      const known = day.checkouts.find(({ id }) => id === body.id);
      const isClosed = detailsOf(day).instruction.status === 'handed_in';
      if (isClosed && !known && !body.receipt) return refuse('instruction_closed');
      const checkout = known ?? addCheckout(day, user, body.device_id, body.id);
      return accept({ ...detailsOf(day), checkout, receipt: checkout.id });
    }),
    uploadBags: guarded('uploadBags', ({ body }, user) => {
      const found = findCheckout(body.checkoutId, user);
      if (!found.ok) return found;
      const { day, checkout } = found.value;
      const marks = takeMarks(day, checkout, user, body.marks ?? []);
      return accept({ results: takeBatch(day, checkout, user, body), marks });
    }),
    pullBags: guarded('pullBags', ({ params, query: { cursor = cursorPrefix } }) => {
      const day = findDay(params.id);
      if (!day) return refuse('not_found');
      if (!cursor.startsWith(cursorPrefix)) return accept({ reset: true });
      const page = feedOf(day, Number(cursor.slice(cursorPrefix.length)));
      return accept({ ...page, cursor: cursorPrefix + String(day.changes.length) });
    }),
    handIn: guarded('handIn', ({ params, body }, user) => {
      const found = findCheckout(params.id, user);
      if (!found.ok) return found;
      const { day, checkout: open } = found.value;
      const sent = [...day.bags.values()].filter(({ bag }) => bag.checkoutId === open.id);
      const proof = proveBags(sent.map(({ bag }) => bag.id));
      if (proof.bagDigest !== body.bagDigest) return refuse('bags_mismatch');
      const checkout = { ...open, handedInAt: open.handedInAt ?? now() };
      day.checkouts = day.checkouts.map((each) => (each === open ? checkout : each));
      const marks = [...day.marks.values()].filter(({ status }) => status === 'counted');
      const summary = summarise(planDay({ ...detailsOf(day), marks }), tallyOf(day));
      return accept({ ...summary, provisional: day.checkouts.some(isOpenCheckout), checkout });
    }),
  };
}
