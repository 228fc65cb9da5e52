import type { Mark } from '@harvest/domain';

import type { Day } from './day.ts';
import type { LocalMark } from './records.ts';

/** A mark of which the server knows nothing. */
export function unsentMark(mark: Mark, instructionId: string): LocalMark {
  return { ...mark, instructionId, status: null, refusal: null, inFeed: false, savedToFile: false };
}

/** This phone's marks that wait for signal, and for nothing else. */
export function pendingMarks(day: Day): LocalMark[] {
  return day.unsentMarks.value.filter(({ refusal }) => refusal === null);
}
