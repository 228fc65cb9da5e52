import type { ScaleLink, ScaleTransport } from '@harvest/scale';

import { clock, pause } from '../clock.ts';
import { hangUp, openLink } from './link.ts';
import { readyRadio, type Radio } from './radio.ts';
import { createSearch } from './search.ts';
import { asTransportError, RADIO_TIMEOUT_MS, settle } from './settle.ts';

/** Android's catch-all status 133 often passes on a second try after a pause. */
const CONNECT_TRIES = 3;
const RETRY_AFTER_MS = 600;

async function connect(radio: Radio, deviceId: string, onLost: () => void): Promise<ScaleLink> {
  const giveUpAtMs = clock.elapsedMs() + RADIO_TIMEOUT_MS / 2;
  for (let tries = 1; ; tries += 1) {
    try {
      await settle(radio.connect(deviceId));
      return await openLink(radio, deviceId, onLost);
    } catch (error) {
      await hangUp(radio, deviceId);
      if (tries === CONNECT_TRIES || clock.elapsedMs() > giveUpAtMs) throw error;
      await pause(RETRY_AFTER_MS);
    }
  }
}

function rethrow(cause: unknown): never {
  throw asTransportError(cause);
}

/** The phone's Bluetooth Low Energy radio. */
export function createBluetooth(): ScaleTransport {
  const search = createSearch();
  let lastAttempt: Promise<unknown> = Promise.resolve();
  return {
    search: (onFound, signal) => search(onFound, signal).catch(rethrow),
    connect(deviceId, onLost) {
      // One at a time, or giving up on the earlier attempt would cut off the later one.
      const attempt = lastAttempt.then(async () =>
        connect(await readyRadio('connect'), deviceId, onLost),
      );
      lastAttempt = attempt.catch(() => undefined);
      return attempt.catch(rethrow);
    },
  };
}
