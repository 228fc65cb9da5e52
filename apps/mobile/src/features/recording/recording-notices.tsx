import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { useDay, useSnapshot, useWorkspace } from '@/engine/hooks.ts';
import { openSystemSettings } from '@/platform/system-settings';
import { MapPinOffIcon } from '@/ui/icons.ts';
import { Notice } from '@/ui/notice.tsx';

import { SessionNotice } from '../shell/session-notice.tsx';

/** What the supervisor should know while recording goes on. */
export function RecordingNotices(): ReactNode {
  const { t } = useLingui();
  const { recording } = useWorkspace();
  const { holding } = useDay();
  const access = useSnapshot(recording.locationAccess);
  const { stage } = useSnapshot(recording.stage);
  if (stage === 'failed') {
    return (
      <Notice
        slim
        tone="bad"
        text={t`This bag was not saved. Free some space on the phone and tap Save again.`}
      />
    );
  }
  return (
    <>
      <SessionNotice slim />
      {holding === 'closed_by_office' && (
        <Notice
          slim
          tone="waiting"
          text={t`The office closed this check-out, and must accept each new bag.`}
        />
      )}
      {(access === 'denied' || access === 'off') && (
        <Notice
          slim
          tone="waiting"
          icon={MapPinOffIcon}
          text={t`Location is off. Bags still save.`}
          onPress={access === 'denied' ? openSystemSettings : null}
        />
      )}
    </>
  );
}
