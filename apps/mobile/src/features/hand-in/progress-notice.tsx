import type { HandInView } from '@harvest/field';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useSnapshot, useWorkspace } from '@/engine/hooks.ts';
import { CloudOffIcon, CloudUploadIcon } from '@/ui/icons.ts';
import { Notice } from '@/ui/notice.tsx';

import { SessionNotice } from '../shell/session-notice.tsx';
import { FAILURES } from '../wording/failures.ts';

function openQueue(): void {
  router.navigate('/queue');
}

/** Says how far the bags have come, and leads on from wherever that is. */
export function ProgressNotice({ view }: { view: HandInView }): ReactNode {
  const { t } = useLingui();
  const { progress, ownBagCount: bags } = view;
  const pending = 'pending' in progress ? progress.pending : 0;
  const hasRollCall = useSnapshot(useWorkspace().queue.rollCalls).length > 0;
  switch (progress.stage) {
    case 'viewing':
      return null;
    case 'checking': {
      const uploading = t`${plural(pending, { one: 'Uploading # bag', other: 'Uploading # bags' })}`;
      return (
        <Notice
          tone="waiting"
          icon={CloudUploadIcon}
          text={pending > 0 ? uploading : t`Checking with the office`}
        />
      );
    }
    case 'blocked': {
      if (progress.failure === 'session_expired') return <SessionNotice />;
      const cause =
        progress.failure === 'no_connection'
          ? t`Hand-in needs signal.`
          : t(FAILURES[progress.failure]);
      const safe = t`${plural(pending, { one: '# bag is safe on this phone, waiting to upload.', other: '# bags are safe on this phone, waiting to upload.' })}`;
      return (
        <Notice
          tone="waiting"
          icon={CloudOffIcon}
          text={[cause, pending > 0 && safe, hasRollCall && t`The roll call is waiting.`]
            .filter(Boolean)
            .join(' ')}
          onPress={openQueue}
        />
      );
    }
    case 'failed_bags': {
      const { failed } = progress;
      const text = t`${plural(failed, { one: '# bag was not accepted. See why in the upload queue.', other: '# bags were not accepted. See why in the upload queue.' })}`;
      const ofRollCall = t`The roll call was not accepted. See why in the upload queue.`;
      return <Notice tone="bad" text={failed === 0 ? ofRollCall : text} onPress={openQueue} />;
    }
    case 'done':
      return <Notice tone="good" text={t`Handed in. You are done with this instruction.`} />;
    case 'ready':
    case 'confirming':
      return (
        <Notice
          tone="good"
          text={t`${plural(bags, { 0: 'This phone has no bags to upload', one: 'Your # bag is with the office', other: 'All # of your bags are with the office' })}`}
        />
      );
  }
}
