import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { useEngine, useSnapshot } from '@/engine/hooks.ts';
import { Toggle } from '@/ui/toggle.tsx';

/** The switch that keeps the camera open and lets bags save themselves. */
export function HandsFreeToggle(): ReactNode {
  const { t } = useLingui();
  const { handsFree } = useEngine().device.preferences;
  return (
    <Toggle
      small
      label={t`Hands-free`}
      isOn={useSnapshot(handsFree.value) === true}
      onChange={handsFree.set}
    />
  );
}
