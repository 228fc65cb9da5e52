import type { Result } from '@harvest/domain';
import type { MarkRefusal } from '@harvest/field';
import { msg } from '@lingui/core/macro';
import type { ReactNode } from 'react';

import { useAction } from '@/engine/use-action.ts';
import { Notice } from '@/ui/notice.tsx';

import { FAILURES, useWords } from '../wording/failures.ts';

const REFUSALS = {
  storage_failed: FAILURES.storage_failed,
  not_recording: msg`This instruction is no longer checked out. Ask the office to correct the hours.`,
};

type Mark = (action: () => Promise<Result<void, MarkRefusal>>) => Promise<void>;

/** Makes marks. It gives the function that does, and the notice of why the last one failed. */
export function useMarking(onMarked?: () => void): [mark: Mark, failure: ReactNode] {
  const { run, refusal } = useAction<MarkRefusal>();
  const failure = useWords(REFUSALS, refusal);
  const mark: Mark = async (action) => {
    if (await run(action)) onMarked?.();
  };
  return [mark, <Notice key="failure" slim tone="bad" text={failure} />];
}
