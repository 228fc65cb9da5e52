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
