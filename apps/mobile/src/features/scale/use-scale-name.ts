import { useLingui } from '@lingui/react/macro';

import { useWorkspace } from '@/engine/hooks.ts';

/** What to call a device on screen. */
export function useScaleName(): (device: { deviceId: string; name: string | null }) => string {
  const { t } = useLingui();
  const { simulated } = useWorkspace().scales;
  return ({ deviceId, name }) => {
    if (deviceId === simulated?.device.deviceId) return t`Simulated scale`;
    return name ?? t`Device with no name`;
  };
}
