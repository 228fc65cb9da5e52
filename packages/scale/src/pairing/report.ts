import { textOf } from '../framing.ts';
import type { Characteristic, NearbyDevice } from '../transport.ts';

const MAX_PACKETS = 40;
const MAX_PACKET_BYTES = 64;

/** What a scale has sent, in a form from which a programmer can work out its format. */
export interface Report {
  note: (from: Characteristic, bytes: Uint8Array, command: string | undefined) => void;
  text: () => string;
}

function describe({ serviceId, id, ...can }: Characteristic): string {
  const abilities = Object.entries(can).flatMap(([name, has]) => (has ? [name] : []));
  return `${serviceId} ${id} ${abilities.join(' ')}`;
}

/** Keeps the latest packets of one device. */
export function createReport(device: NearbyDevice, characteristics: Characteristic[]): Report {
  let packets: string[] = [];
  return {
    note(from, packet, command) {
      const bytes = packet.subarray(0, MAX_PACKET_BYTES);
      const hex = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
      const asked = command === undefined ? '' : ` (${command})`;
      const line = `${from.id.slice(0, 8)}${asked} ${hex} ${JSON.stringify(textOf(bytes))}`;
      packets = [...packets.slice(1 - MAX_PACKETS), line];
    },
    text: () =>
      [device.name ?? device.deviceId, ...characteristics.map(describe), '', ...packets].join('\n'),
  };
}
