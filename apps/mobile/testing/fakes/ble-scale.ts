import { Platform } from 'react-native';

import { createEvents } from './events.ts';

const PACKET_BYTES = 20;

export const disconnections = createEvents<{ peripheral: string }>();
export const values = createEvents<object>();

/** A scale behind an HM-10 bridge. */
export interface FakeScale {
  id: string;
  name: string | undefined;
  isOn: boolean;
  /** How far the app has got since it last connected. */
  stage: 'idle' | 'connected' | 'discovered' | 'notifying';
  /** The next connections fail with Android's status 133. */
  failures: number;
  written: string[];
  /** Sends the text in packets of 20 bytes, if the app is listening. */
  send(text: string): void;
  switchOff(): void;
  switchOn(): void;
}

/** Android spells a short id in lower case at discovery, and iOS in upper case. */
export function discoveredId(shortId: string): string {
  return Platform.OS === 'ios' ? shortId.toUpperCase() : shortId;
}

/** In events, Android gives the 128-bit form. */
function eventId(shortId: string): string {
  return Platform.OS === 'ios'
    ? shortId.toUpperCase()
    : `0000${shortId}-0000-1000-8000-00805f9b34fb`;
}

/** A scale that is switched on and in range. */
export function createScale(id: string, name: string | undefined): FakeScale {
  const scale: FakeScale = {
    id,
    name,
    isOn: true,
    stage: 'idle',
    failures: 0,
    written: [],
    send(text) {
      if (scale.stage !== 'notifying') return;
      const bytes = [...Buffer.from(text, 'latin1')];
      const source = { peripheral: id, service: eventId('ffe0'), characteristic: eventId('ffe1') };
      while (bytes.length > 0) values.emit({ ...source, value: bytes.splice(0, PACKET_BYTES) });
    },
    switchOff() {
      const wasConnected = scale.stage !== 'idle';
      scale.isOn = false;
      scale.stage = 'idle';
      if (wasConnected) disconnections.emit({ peripheral: id });
    },
    switchOn() {
      scale.isOn = true;
    },
  };
  return scale;
}
