import { kgFromGrams } from '@harvest/domain';

import type { Caller } from '../accounts/sessions.ts';
import type { InstructionRow } from '../database/tables.ts';
import type { Locked } from '../instructions/writing.ts';
import { Problem } from '../problem.ts';
import { audit } from '../review/audit.ts';

type Terms = Pick<
  InstructionRow,
  'workdayStart' | 'workdayEnd' | 'breakStart' | 'breakEnd' | 'targetGrams'
>;

function payTermsOf({
  workdayStart,
  workdayEnd,
  breakStart,
  breakEnd,
  targetGrams,
}: Terms): string {
  const unpaid = breakStart && breakEnd ? ` (${breakStart}–${breakEnd})` : '';
  return `${workdayStart}–${workdayEnd}${unpaid}, ${kgFromGrams(targetGrams)} kg`;
}

/** Hours and target decide wages, so a change to them is audited once work has begun, and refused once it is paid. */
export async function guardPayTerms(locked: Locked, caller: Caller, terms: Terms): Promise<void> {
  const { id: instructionId, paidRevision } = locked.instruction;
  const [before, after] = [payTermsOf(locked.instruction), payTermsOf(terms)];
  if (!caller.usesPay || before === after) return;
  if (paidRevision !== null) throw new Problem('period_closed');
  await audit(locked, caller, {
    action: 'terms',
    instructionId,
    subject: `${before} → ${after}`,
    reason: '',
    bags: [],
  });
}
