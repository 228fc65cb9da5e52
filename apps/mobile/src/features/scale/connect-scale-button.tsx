import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { useWorkspace } from '@/engine/hooks.ts';
import { Button } from '@/ui/button.tsx';
import { BluetoothIcon, FlaskConicalIcon } from '@/ui/icons.ts';

import { showScales } from './scale-badge.tsx';

/** Stands in for the weight until there is a scale. On the demo farm one tap brings one. */
export function ConnectScaleButton(): ReactNode {
  const { t } = useLingui();
  const { scales } = useWorkspace();
  if (scales.simulated === null) {
    return (
      <Button look="solid" icon={BluetoothIcon} label={t`Connect a scale`} onPress={showScales} />
    );
  }
  return (
    <Button
      look="solid"
      icon={FlaskConicalIcon}
      label={t`Use the simulated scale`}
      onPress={scales.useSimulated}
    />
  );
}
