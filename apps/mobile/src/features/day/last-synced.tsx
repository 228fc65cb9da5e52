import { farmDate, farmTime } from '@harvest/domain';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { useSnapshot, useWorkspace } from '@/engine/hooks.ts';
import { Text } from '@/ui/text.tsx';

import { useFormat } from '../wording/use-format.ts';

/** When the other phones' bags were last fetched, with the date if that was not today. */
export function LastSynced(): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const workspace = useWorkspace();
  const syncedAtMs = useSnapshot(workspace.instructions.syncedAtMs);
  const today = useSnapshot(workspace.today);
  if (syncedAtMs === null) return <Text variant="small" muted>{t`Not synced yet`}</Text>;
  const { timeZone } = workspace.organisation;
  const [date, clock] = [farmDate(syncedAtMs, timeZone), farmTime(syncedAtMs, timeZone)];
  const time = date === today ? clock : `${format.date(date)} ${clock}`;
  return <Text variant="small" muted>{t`Last synced ${time}`}</Text>;
}
