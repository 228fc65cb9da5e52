import type { TransportProblem } from '@harvest/scale';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { openSystemSettings } from '@/platform/system-settings';
import { Button } from '@/ui/button.tsx';
import { BluetoothOffIcon, SettingsIcon } from '@/ui/icons.ts';
import { Notice } from '@/ui/notice.tsx';

const PROBLEMS: Record<TransportProblem, MessageDescriptor> = {
  bluetooth_off: msg`Bluetooth is off. Switch it on in the phone's settings.`,
  permission_denied: msg`The app may not use Bluetooth, which it needs to read the scale. Allow it in the settings.`,
  location_denied: msg`This phone can look for a scale only if the app may use location, and location is on. Allow it in the settings.`,
  unsupported: msg`This phone or browser cannot connect to a Bluetooth scale.`,
  forgotten: msg`The browser has forgotten the scale. Search for it again.`,
  unreachable: msg`The scale does not answer. Switch it on, and keep it close.`,
};

/** Why the scale cannot be reached, with the way to the settings where those can mend it. */
export function RadioProblem({ problem }: { problem: TransportProblem }): ReactNode {
  const { t } = useLingui();
  const isDenied = problem === 'permission_denied' || problem === 'location_denied';
  return (
    <>
      <Notice tone="bad" icon={BluetoothOffIcon} text={t(PROBLEMS[problem])} />
      {isDenied && openSystemSettings && (
        <Button icon={SettingsIcon} label={t`Open settings`} onPress={openSystemSettings} />
      )}
    </>
  );
}
