import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { useSnapshot, useWorkspace } from '@/engine/hooks.ts';
import { Button } from '@/ui/button.tsx';

import { BinActions } from '../bins/bin-actions.tsx';
import { useWords } from '../wording/failures.ts';
import { SAVE_BLOCKERS } from './weight-words.ts';

/** Save, or first a bin to save into. Hands-free it gives its room to the camera. */
export function MainAction({ onScanBin }: { onScanBin: () => void }): ReactNode {
  const { t } = useLingui();
  const { recording } = useWorkspace();
  const blocker = useSnapshot(recording.blocker);
  const needsTap = useSnapshot(recording.needsTap);
  const reason = useWords(SAVE_BLOCKERS, blocker);
  if (blocker === 'no_bin') return <BinActions onScan={onScanBin} />;
  return (
    needsTap && <Button main label={t`Save`} disabledBecause={reason} onPress={recording.save} />
  );
}

/** What the line is waiting for, where hands-free has no Save to say it. */
export function NextStep(): ReactNode {
  const { t } = useLingui();
  const { recording } = useWorkspace();
  const hasWorker = useSnapshot(recording.picker)?.kind === 'worker';
  const reason = useWords(SAVE_BLOCKERS, useSnapshot(recording.blocker));
  const needsTap = useSnapshot(recording.needsTap);
  if (!hasWorker) return t`Show the next tag`;
  return reason ?? (needsTap ? t`Check the bag, and tap Save` : t`Take the last bag off`);
}
