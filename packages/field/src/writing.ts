import { accept, refuse, type Result } from '@harvest/domain';

import type { Day } from './day/day.ts';
import type { DayChange } from './day/records.ts';
import type { Ports } from './ports.ts';

/** Runs an action that writes, and answers `storage_failed` if the disk is full or broken. */
export async function orStorageFailed<Value, Code extends string>(
  ports: Pick<Ports, 'reportError'>,
  action: () => Promise<Result<Value, Code>>,
): Promise<Result<Value, Code | 'storage_failed'>> {
  try {
    return await action();
  } catch (error) {
    ports.reportError(error);
    return refuse('storage_failed');
  }
}

/** Decides a change in its turn and commits it, or gives the code with which it was refused. */
export function tryChange<Code extends string = never>(
  ports: Pick<Ports, 'reportError'>,
  day: Day,
  decide: () => DayChange | Code,
): Promise<Result<void, Code | 'storage_failed'>> {
  return orStorageFailed(ports, async () => {
    let result: Result<void, Code> = accept(undefined);
    await day.change(() => {
      const decided = decide();
      if (typeof decided !== 'string') return decided;
      result = refuse(decided);
      return null;
    });
    return result;
  });
}
