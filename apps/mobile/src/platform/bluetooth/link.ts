import type { Characteristic, ScaleLink } from '@harvest/scale';
import type { Characteristic as Discovered } from 'react-native-ble-manager';

import type { Radio } from './radio.ts';
import { settle } from './settle.ts';
import { fullUuid } from './uuid.ts';

function characteristicOf({ service, characteristic, properties }: Discovered): Characteristic {
  return {
    serviceId: fullUuid(service),
    id: fullUuid(characteristic),
    notifies: 'Notify' in properties || 'Indicate' in properties,
    writesWithResponse: 'Write' in properties,
    writesWithoutResponse: 'WriteWithoutResponse' in properties,
  };
}

function isSame(named: { service: string; characteristic: string }, as: Characteristic): boolean {
  return fullUuid(named.service) === as.serviceId && fullUuid(named.characteristic) === as.id;
}

/** Ends a connection, or an attempt at one. Never rejects. */
export async function hangUp(radio: Radio, deviceId: string): Promise<void> {
  await settle(radio.disconnect(deviceId)).catch(() => undefined);
}

/** The link to a device that has just connected. */
export async function openLink(
  radio: Radio,
  deviceId: string,
  onLost: () => void,
): Promise<ScaleLink> {
  const { characteristics: discovered = [] } = await settle(radio.retrieveServices(deviceId));
  let isOpen = true;
  const subscriptions = [
    radio.onDisconnectPeripheral(({ peripheral }) => {
      if (peripheral === deviceId) lose();
    }),
    // Switching Bluetooth off does not always report the devices that it drops.
    radio.onDidUpdateState(({ state }: { state: string }) => {
      if (state !== 'on') lose();
    }),
  ];

  async function close(): Promise<void> {
    if (!isOpen) return;
    isOpen = false;
    for (const subscription of subscriptions) subscription.remove();
    await hangUp(radio, deviceId);
  }

  function lose(): void {
    if (!isOpen) return;
    void close();
    onLost();
  }

  /** The phone is given its ids back in its own spelling. */
  function addressOf(wanted: Characteristic): [string, string, string] {
    const found = discovered.find((each) => isSame(each, wanted));
    return [deviceId, found?.service ?? wanted.serviceId, found?.characteristic ?? wanted.id];
  }

  return {
    characteristics: discovered.map(characteristicOf),
    listen(from, onBytes) {
      const values = radio.onDidUpdateValueForCharacteristic((event) => {
        if (isOpen && event.peripheral === deviceId && isSame(event, from))
          onBytes(Uint8Array.from(event.value));
      });
      subscriptions.push(values);
      return settle(radio.startNotification(...addressOf(from)));
    },
    write(to, bytes, withResponse) {
      const method = withResponse ? 'write' : 'writeWithoutResponse';
      return settle(radio[method](...addressOf(to), [...bytes]));
    },
    close,
  };
}
