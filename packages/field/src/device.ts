import { accept, refuse, type Result } from '@harvest/domain';
import { signal, type ReadonlySignal } from '@preact/signals-core';

import { openAccount, type Account } from './account/account.ts';
import type { Ports } from './ports.ts';
import { loadPreferences, type Preferences } from './preferences.ts';
import type { Services } from './services/services.ts';

export interface DeviceOptions {
  ports: Ports;
  /** Null if the user is to be asked. */
  builtInAddress: string | null;
  connect: (address: string) => Services;
}

/** The whole engine, for one phone. */
export interface Device {
  preferences: Preferences;
  foreground: ReadonlySignal<boolean>;
  /** Null until the phone knows its server. */
  server: ReadonlySignal<{ address: string; account: Account } | null>;
  canChooseServer: boolean;
  /** Takes an address from `parseServerAddress`, if one of our servers answers there. */
  chooseServer: (address: string) => Promise<Result<void, 'no_connection'>>;
  /** Does nothing while somebody is signed in. */
  forgetServer: () => Promise<void>;
  close: () => Promise<void>;
}

/** Starts the engine. If a user is remembered, their bags begin to upload at once. */
export async function openDevice(options: DeviceOptions): Promise<Device> {
  const { ports, builtInAddress } = options;
  const preferences = await loadPreferences(ports);
  const foreground = signal(true);
  const stopWatching = ports.surroundings.watchForeground((now) => (foreground.value = now));
  const server = signal<Device['server']['value']>(null);

  async function open(services: Services): Promise<void> {
    const account = await openAccount({ ports, services, preferences, foreground });
    server.value = { address: services.address, account };
  }

  const knownAddress = builtInAddress ?? preferences.serverAddress.value.value;
  if (knownAddress !== null) await open(options.connect(knownAddress));

  return {
    preferences,
    foreground,
    server,
    canChooseServer: builtInAddress === null,
    async chooseServer(address) {
      const services = options.connect(address);
      if (!(await services.isReachable())) return refuse('no_connection');
      await preferences.serverAddress.set(address);
      if (server.value === null) await open(services);
      return accept(undefined);
    },
    async forgetServer() {
      if (builtInAddress !== null || server.value?.account.state.value.stage !== 'signed_out')
        return;
      server.value = null;
      await preferences.serverAddress.set(null);
    },
    async close() {
      stopWatching();
      await server.value?.account.close();
    },
  };
}
