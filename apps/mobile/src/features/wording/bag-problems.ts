import type { HeldReason } from '@harvest/domain';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import { FAILURES } from './failures.ts';

const HELD: Record<HeldReason | 'void_not_granted', MessageDescriptor> = {
  checkout_closed: msg`The check-out had been closed.`,
  not_permitted: msg`Your account was not allowed to record this.`,
  instruction_recovered: msg`The server was restored and had lost this instruction.`,
  from_file: msg`The office has this bag from a file.`,
  unknown_worker: msg`The office does not know this worker.`,
  worker_inactive: msg`The office has made this worker inactive.`,
  weight_out_of_range: msg`The weight is outside the allowed range.`,
  already_replaced: msg`The bag had already been corrected.`,
  conflict: msg`The server has another bag with this number.`,
  void_not_granted: msg`Only the office can void this bag now.`,
};

const KNOWN: Partial<Record<string, MessageDescriptor>> = { ...FAILURES, ...HELD };

/** Why a bag was held or turned away. A newer server may give a reason that this app lacks. */
export function bagProblemWords(code: string): MessageDescriptor {
  return KNOWN[code] ?? msg`The office has to look at this bag.`;
}
