import { may, type Checkout, type Instruction, type User } from '@harvest/domain';

import type { Day } from './day.ts';
import type { Roster } from './roster.ts';

/** What the screens know of an instruction on this phone. */
export interface DayView {
  instruction: Instruction;
  checkouts: Checkout[];
  roster: Roster;
  /** Each with the number of its active workers. */
  teams: { name: string; size: number }[];
  /** This phone has it checked out, and the user may record. Otherwise it is only to be read. */
  isRecording: boolean;
  /** `closed_by_office` still records, but the office has to accept each new bag. */
  holding: 'open' | 'closed_by_office' | 'handed_in' | 'viewing';
}

function holdingOf(day: Day): DayView['holding'] {
  const own = day.openCheckout.value;
  if (own === null) return day.checkouts.value.length > 0 ? 'handed_in' : 'viewing';
  const isClosed = day.details.value.checkouts.some(
    ({ id, unverified }) => id === own.id && unverified,
  );
  return isClosed ? 'closed_by_office' : 'open';
}

/** Describes a day. It does not depend on the bags, so a save does not redraw what shows it. */
export function presentDay(day: Day, user: User): DayView {
  const { instruction, checkouts, teams, roster } = day.details.value;
  return {
    instruction,
    checkouts,
    roster: day.roster.value,
    teams: teams.map(({ id, name }) => ({
      name,
      size: roster.filter((worker) => worker.active && worker.teamId === id).length,
    })),
    isRecording: day.openCheckout.value !== null && may(user, 'harvest.record'),
    holding: holdingOf(day),
  };
}
