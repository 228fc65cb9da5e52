import { TransportError, type Characteristic, type ScaleLink } from '@harvest/scale';

import { settle } from './settle.ts';

function characteristicOf({
  service,
  uuid,
  properties,
}: BluetoothRemoteGATTCharacteristic): Characteristic {
  return {
    serviceId: service.uuid,
    id: uuid,
    notifies: properties.notify || properties.indicate,
    writesWithResponse: properties.write,
    writesWithoutResponse: properties.writeWithoutResponse,
  };
}

async function discover(
  gatt: BluetoothRemoteGATTServer,
): Promise<BluetoothRemoteGATTCharacteristic[]> {
  await gatt.connect();
  const found = [];
  // In turn, because Chrome on Android fails an operation that overlaps another.
  for (const service of await gatt.getPrimaryServices())
    found.push(...(await service.getCharacteristics()));
  return found;
}

/** Connects to a device that the user has chosen. */
export async function openLink(
  gatt: BluetoothRemoteGATTServer,
  onLost: () => void,
): Promise<ScaleLink> {
  const open = new AbortController();
  const { signal } = open;

  function close(): void {
    if (signal.aborted) return;
    open.abort();
    gatt.disconnect();
  }

  const discovered = await settle(discover(gatt)).catch((error: unknown) => {
    close();
    throw error;
  });

  function lose(): void {
    close();
    onLost();
  }
  gatt.device.addEventListener('gattserverdisconnected', lose, { signal });

  function find({ serviceId, id }: Characteristic): BluetoothRemoteGATTCharacteristic {
    const found = discovered.find(({ service, uuid }) => service.uuid === serviceId && uuid === id);
    if (found === undefined) throw new TransportError('unreachable');
    return found;
  }

  return {
    characteristics: discovered.map(characteristicOf),
    async listen(from, onBytes) {
      const source = find(from);
      function take(): void {
        const { value } = source;
        if (value) onBytes(new Uint8Array(value.buffer, value.byteOffset, value.byteLength));
      }
      source.addEventListener('characteristicvaluechanged', take, { signal });
      await settle(source.startNotifications());
    },
    async write(to, bytes, withResponse) {
      const method = withResponse ? 'writeValueWithResponse' : 'writeValueWithoutResponse';
      await settle(find(to)[method](Uint8Array.from(bytes)));
    },
    close() {
      close();
      return Promise.resolve();
    },
  };
}
