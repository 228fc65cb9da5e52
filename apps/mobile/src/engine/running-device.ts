import { openDevice, type Device, type Ports } from '@harvest/field';
import { t } from '@lingui/core/macro';
import { effect } from '@preact/signals-core';

import { createPorts } from '@/platform/ports';

import { chooseConnection } from './connect.ts';
import { speak } from './language.ts';

export interface Engine {
  device: Device;
  ports: Ports;
}

/** The screens and the background task must share one engine, or two would write to one store. */
let running: Promise<Engine> | null = null;

async function start(): Promise<Engine> {
  speak(null);
  const ports = createPorts({
    biometricPrompt: () => ({ message: t`Unlock Field Harvest`, cancel: t`Use password` }),
  });
  const device = await openDevice({ ports, ...(await chooseConnection(ports)) });
  effect(() => {
    // The phone's own language may have been changed while the app was away.
    if (device.foreground.value) speak(device.preferences.locale.value.value);
  });
  return { device, ports };
}

/** Starts the engine, once. After a failure the next call tries again. */
export function runningEngine(): Promise<Engine> {
  running ??= start().catch((error: unknown) => {
    running = null;
    throw error;
  });
  return running;
}

/** One try at the upload queue, for when the system wakes the app with no screen. */
export async function uploadInBackground(): Promise<void> {
  const { device } = await runningEngine();
  await device.server.value?.account.uploadNow();
}
