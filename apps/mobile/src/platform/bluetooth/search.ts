import type { NearbyDevice, ScaleTransport } from '@harvest/scale';
import { Platform } from 'react-native';
import type { BleScanMode, Peripheral } from 'react-native-ble-manager';

import { clock, pause } from '../clock.ts';
import { readyRadio } from './radio.ts';
import { settle } from './settle.ts';
import { fullUuid } from './uuid.ts';

const SEARCH_MS = 15_000;
/** Android silently ignores a sixth scan within 30 s. */
const MAX_SCANS = 5;
const SCAN_WINDOW_MS = 31_000;
/** The library's default listens for a tenth of the time. */
// eslint-disable-next-line @typescript-eslint/no-unsafe-enum-assignment -- importing the enum would start the library
const LOW_LATENCY: BleScanMode = 2;

function nearbyDevice({ id, name, advertising }: Peripheral): NearbyDevice {
  return {
    deviceId: id,
    name: [advertising.localName, name].find(Boolean) ?? null,
    serviceIds: (advertising.serviceUUIDs ?? []).map(fullUuid),
  };
}

/** Searches with no filter, since some scales advertise no name and some no service. */
export function createSearch(): ScaleTransport['search'] {
  let startsMs: number[] = [];

  function waitMs(): number {
    const [oldestMs = 0] = startsMs;
    if (Platform.OS !== 'android' || startsMs.length < MAX_SCANS) return 0;
    return oldestMs + SCAN_WINDOW_MS - clock.elapsedMs();
  }

  return async (onFound, signal) => {
    const radio = await readyRadio('search');
    if (waitMs() > 0) await pause(waitMs(), signal);
    if (signal.aborted) return;
    startsMs = [...startsMs, clock.elapsedMs()].slice(-MAX_SCANS);
    const discoveries = radio.onDiscoverPeripheral((peripheral) => {
      onFound(nearbyDevice(peripheral));
    });
    try {
      await settle(radio.scan({ scanMode: LOW_LATENCY }));
      await pause(SEARCH_MS, signal);
    } finally {
      discoveries.remove();
      await settle(radio.stopScan());
    }
  };
}
