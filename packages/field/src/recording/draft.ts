import {
  accept,
  MAX_NAME_LENGTH,
  refuse,
  type Bag,
  type Position,
  type Result,
  type Worker,
} from '@harvest/domain';

import { currentBin } from '../bins/bins.ts';
import type { Day } from '../day/day.ts';
import type { Identified, Picker } from './pickers.ts';
import type { Weighed, Weighing } from './weighing.ts';

/** Why Save is disabled. */
export type SaveBlocker =
  | 'not_permitted'
  | 'no_checkout'
  | 'handing_in'
  | 'no_bin'
  | 'no_worker'
  | Exclude<Picker['kind'], 'worker'>
  | Exclude<Weighing['state'], 'ready'>
  /** The one value that this scale sent has already made a bag. */
  | 'weigh_again';

export interface Form {
  day: Day | null;
  mayRecord: boolean;
  isHandingIn: boolean;
  picker: Picker | null;
  weighing: Weighing;
  isLoadUsed: boolean;
}

export interface CompleteForm {
  day: Day;
  checkoutId: string;
  binId: string;
  picker: Identified;
  weighed: Weighed;
}

/** A bag as it was when Save was tapped. It stays the same while a question is answered. */
export interface Draft {
  day: Day;
  checkoutId: string;
  worker: Worker;
  bag: Bag;
  /** Which load on the scale it was. */
  load: number;
}

/** Gives all that a bag needs, or the first thing that the supervisor has to see to. */
export function checkForm(form: Form): Result<CompleteForm, SaveBlocker> {
  const { day, picker, weighing } = form;
  const checkout = day?.openCheckout.value;
  if (!form.mayRecord) return refuse('not_permitted');
  if (!day || !checkout) return refuse('no_checkout');
  if (form.isHandingIn) return refuse('handing_in');
  const bin = currentBin(day);
  if (bin === null) return refuse('no_bin');
  if (picker === null) return refuse('no_worker');
  if (picker.kind !== 'worker') return refuse(picker.kind);
  if (weighing.state !== 'ready') return refuse(weighing.state);
  if (weighing.weighing !== null && form.isLoadUsed) return refuse('weigh_again');
  return accept({ day, checkoutId: checkout.id, binId: bin.id, picker, weighed: weighing });
}

/** Bluetooth names can be padded with NULs, for which the server would refuse the whole batch. */
function storableName(name: string): string {
  return name.slice(0, MAX_NAME_LENGTH).replace(/[\p{Cc}\p{Cs}]/gu, '');
}

/** Makes the bag of a complete form. */
export function draftBag(
  { day, checkoutId, binId, picker, weighed }: CompleteForm,
  moment: { recordedAtMs: number; position: Position; load: number },
): Draft {
  const bag: Bag = {
    id: picker.bagId,
    workerId: picker.worker.id,
    binId,
    weightGrams: weighed.netGrams,
    tareGrams: weighed.tareGrams,
    scaleName: weighed.scaleName === null ? null : storableName(weighed.scaleName),
    source: weighed.source,
    identifiedBy: picker.identifiedBy,
    recordedAtMs: Math.round(moment.recordedAtMs),
    ...moment.position,
    replaces: null,
  };
  return { day, checkoutId, worker: picker.worker, bag, load: moment.load };
}
