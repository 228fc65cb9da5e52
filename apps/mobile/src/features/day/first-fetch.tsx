import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { useDay, useSnapshot, useWorkspace } from '@/engine/hooks.ts';
import { Button } from '@/ui/button.tsx';
import { Empty } from '@/ui/empty.tsx';
import { CloudOffIcon } from '@/ui/icons.ts';
import { Actions, Body } from '@/ui/page.tsx';

import { FAILURES, useWords } from '../wording/failures.ts';

/** Stands in for a day's figures until its bags are there. */
export function Fetching(): ReactNode {
  const { t } = useLingui();
  const { syncStatus, queue } = useWorkspace();
  const { busy, failure } = useSnapshot(syncStatus);
  const cause = useWords(FAILURES, failure);
  if (cause === null) return <Empty title={t`Fetching the bags`} />;
  return (
    <>
      <Body>
        <Empty
          tone="waiting"
          icon={CloudOffIcon}
          title={t`The bags could not be fetched`}
          advice={cause}
        />
      </Body>
      <Actions>
        <Button main label={t`Try again`} busy={busy} onPress={queue.retryNow} />
      </Actions>
    </>
  );
}

/** Somebody who only looks on has no bags until the feed has been read, and zeros would pass for totals. */
export function useIsUnfetched(): boolean {
  const { holding } = useDay();
  const syncedAtMs = useSnapshot(useWorkspace().instructions.syncedAtMs);
  return holding === 'viewing' && syncedAtMs === null;
}
