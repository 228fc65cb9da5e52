import { SILENT_AFTER_MS } from '@harvest/domain/office';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { Pill } from '../../ui/page.tsx';
import { useFormat } from '../../ui/use-format.ts';

const MINUTES_SPELT_OUT = 180;

/** Whether a phone has been quiet for too long to take its numbers as current. */
export function isSilent(lastHeardAt: string, now: string): boolean {
  return Date.parse(now) - Date.parse(lastHeardAt) > SILENT_AFTER_MS;
}

/** When a phone was last heard from, by the server's clock. */
export function LastHeard({ at, now }: { at: string; now: string }): ReactNode {
  const { t } = useLingui();
  const moment = useFormat().dateAndTime(at);
  const minutes = Math.floor((Date.parse(now) - Date.parse(at)) / 60_000);
  if (!isSilent(at, now))
    return <Pill tone="good">{minutes < 2 ? t`Just now` : t`${minutes} min ago`}</Pill>;
  return (
    <Pill tone="waiting">
      {minutes < MINUTES_SPELT_OUT ? t`Silent for ${minutes} min` : t`Silent since ${moment}`}
    </Pill>
  );
}
