import {
  createScale,
  createSimulatedScale,
  withSimulatedScale,
  type Scale,
  type SimulatedScale,
} from '@harvest/scale';
import { computed, type ReadonlySignal } from '@preact/signals-core';

import type { Ports } from './ports.ts';
import type { Preferences } from './preferences.ts';

/** The phone's scale, remembered from one day to the next. */
export interface Scales {
  scale: Scale;
  /** Only the demo farm has one, since it would make wages from nothing. */
  simulated: SimulatedScale | null;
  useSimulated: () => void;
  /** Ends pairing with a yes. False if no stable load is there to compare. */
  confirmPairing: () => boolean;
  forget: () => void;
  stop: () => void;
}

interface ScalesOptions {
  ports: Ports;
  preferences: Preferences;
  isDemo: boolean;
  /** Bluetooth is left alone while the app is locked, and for those who do not record. */
  isNeeded: ReadonlySignal<boolean>;
  foreground: ReadonlySignal<boolean>;
}

/** Connects to the remembered scale whenever one is needed. */
export function startScales(options: ScalesOptions): Scales {
  const { ports, preferences, isDemo } = options;
  const simulated = isDemo ? createSimulatedScale(ports.clock) : null;
  const transport = simulated ? withSimulatedScale(ports.bluetooth, simulated) : ports.bluetooth;
  const scale = createScale({ transport, timers: ports.clock });
  const remembered = isDemo ? preferences.demoScale : preferences.scale;
  const last = remembered.value.value;
  if (last !== null && last.deviceId === simulated?.device.deviceId)
    simulated.setProtocol(last.protocol);
  const wanted = computed(() => (options.isNeeded.value ? remembered.value.value : null));

  const stops = [
    wanted.subscribe((paired) => {
      const status = scale.status.value;
      // Pairing hands over its own link, which should not be dropped and made again.
      if (status.state === 'unpaired' || status.scale !== paired) scale.use(paired);
    }),
    options.foreground.subscribe((isForeground) => {
      scale.setForeground(isForeground);
    }),
  ];

  return {
    scale,
    simulated,
    useSimulated() {
      if (simulated !== null) void remembered.set(simulated.paired());
    },
    confirmPairing() {
      const paired = scale.confirm();
      if (paired !== null) void remembered.set(paired);
      return paired !== null;
    },
    forget: () => void remembered.set(null),
    stop() {
      for (const stop of stops) stop();
      scale.close();
    },
  };
}
