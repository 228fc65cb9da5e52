import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useSnapshot, useWorkspace } from '@/engine/hooks.ts';
import { Notice } from '@/ui/notice.tsx';

/** Says when the server has ended the session or disabled the account. */
export function SessionNotice({ slim }: { slim?: boolean }): ReactNode {
  const { t } = useLingui();
  const workspace = useWorkspace();
  const isExpired = useSnapshot(workspace.isSessionExpired);
  const { disabled } = useSnapshot(workspace.user);
  if (isExpired) {
    return (
      <Notice
        tone="waiting"
        slim={slim}
        text={t`Your bags are safe. Sign in again to upload.`}
        onPress={() => {
          router.navigate('/sign-in-again');
        }}
      />
    );
  }
  const text = disabled
    ? t`This account is disabled. Your saved bags still go to the office.`
    : null;
  return <Notice tone="bad" slim={slim} text={text} />;
}
