import { SCALE_SERVICE_IDS, TransportError, type ScaleTransport } from '@harvest/scale';

import { openLink } from './link.web.ts';

function requireBluetooth(): Bluetooth {
  if (!('bluetooth' in navigator)) throw new TransportError('unsupported');
  return navigator.bluetooth;
}

/** The device that the user picks in the browser's own list, or null if they close it. */
async function choose(): Promise<BluetoothDevice | null> {
  const bluetooth = requireBluetooth();
  try {
    return await bluetooth.requestDevice({
      acceptAllDevices: true,

      // A browser shows a page only the services that it named beforehand.
      optionalServices: SCALE_SERVICE_IDS,
    });
  } catch (cause) {
    // A closed list and a missing radio have the same error.
    const isNotFound = cause instanceof DOMException && cause.name === 'NotFoundError';
    if (!isNotFound) throw new TransportError('permission_denied', { cause });
    if (await bluetooth.getAvailability()) return null;
    throw new TransportError('unsupported', { cause });
  }
}

/** Devices chosen before this page was loaded, in the browsers that keep them. */
async function recall(deviceId: string): Promise<BluetoothDevice | undefined> {
  const bluetooth = requireBluetooth();
  const devices = 'getDevices' in bluetooth ? await bluetooth.getDevices().catch(() => []) : [];
  return devices.find(({ id }) => id === deviceId);
}

/** Web Bluetooth, whose search yields the one device that the user chose. */
export function createBluetooth(): ScaleTransport {
  const chosen = new Map<string, BluetoothDevice>();
  return {
    async search(onFound, signal) {
      const device = await choose();
      if (device === null || signal.aborted) return;
      chosen.set(device.id, device);
      onFound({ deviceId: device.id, name: device.name ?? null, serviceIds: [] });
    },
    async connect(deviceId, onLost) {
      const device = chosen.get(deviceId) ?? (await recall(deviceId));
      if (device?.gatt === undefined) throw new TransportError('forgotten');
      return openLink(device.gatt, onLost);
    },
  };
}
