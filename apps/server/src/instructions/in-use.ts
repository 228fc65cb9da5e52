import { marksOf } from '../roll-call/marks.ts';
import { readBins, readCheckouts } from './reading.ts';
import type { Locked } from './writing.ts';

/** Paper bags come with a bin, so an instruction with no check-out, bin or mark has nothing. */
export async function isInUse(locked: Locked): Promise<boolean> {
  const { instruction } = locked;
  const found = [
    await readCheckouts(locked, instruction),
    await readBins(locked, instruction),
    await marksOf(locked, instruction).select('id').limit(1).execute(),
  ];
  return found.some((rows) => rows.length > 0);
}
