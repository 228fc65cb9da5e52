import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useSnapshot, useWorkspace } from '@/engine/hooks.ts';
import { BluetoothIcon, BluetoothOffIcon } from '@/ui/icons.ts';
import { Pill } from '@/ui/pill.tsx';
import { IconTap, Tap } from '@/ui/tap.tsx';
import { tones } from '@/ui/theme.ts';

export const CONNECTIONS = {
  unpaired: {
    tone: 'plain',
    icon: BluetoothOffIcon,
    short: msg`No scale`,
    long: msg`No scale paired`,
  },
  connecting: {
    tone: 'waiting',
    icon: BluetoothIcon,
    short: msg`Connecting`,
    long: msg`Connecting to the scale`,
  },
  connected: { tone: 'good', icon: BluetoothIcon, short: msg`Scale`, long: msg`Scale connected` },
  disconnected: {
    tone: 'bad',
    icon: BluetoothOffIcon,
    short: msg`Scale off`,
    long: msg`Scale disconnected`,
  },
} as const;

/** Opens the screen on which a scale is paired. */
export function showScales(): void {
  router.navigate('/scale');
}

/** The scale's connection, which leads to pairing. */
export function ScaleBadge({ isIconOnly }: { isIconOnly?: boolean }): ReactNode {
  const { t } = useLingui();
  const { state } = useSnapshot(useWorkspace().scales.scale.status);
  const { tone, icon, short, long } = CONNECTIONS[state];
  if (isIconOnly)
    return <IconTap icon={icon} label={t(long)} colour={tones[tone].colour} onPress={showScales} />;
  return (
    <Tap aria-label={t(long)} onPress={showScales}>
      <Pill tone={tone} icon={icon} label={t(short)} />
    </Tap>
  );
}
