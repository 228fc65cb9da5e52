import type { Locator } from '@harvest/field';

import { clock } from './clock.ts';
import { watchPositions, type Access, type PositionSource } from './position-watch.ts';

/** The browser's geolocation, which asks for permission when it is first watched. */
export function createLocator(): Locator {
  // A dismissed prompt leaves the permission undecided, and must not be shown again and again.
  let wasRefused = false;

  async function access(): Promise<Access> {
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'denied' || (state === 'prompt' && wasRefused) ? 'denied' : 'granted';
  }

  const start: PositionSource['start'] = (onFix) => {
    const id = navigator.geolocation.watchPosition(
      ({ coords }) => {
        // With no cached position allowed, this is where the phone is now.
        const takenAtMs = clock.nowMs();
        onFix({
          lat: coords.latitude,
          lon: coords.longitude,
          accuracyM: coords.accuracy,
          takenAtMs,
        });
      },
      (error) => {
        wasRefused = error.code === error.PERMISSION_DENIED;
      },
      { enableHighAccuracy: true, maximumAge: 0 },
    );
    return Promise.resolve(() => {
      navigator.geolocation.clearWatch(id);
    });
  };

  return { watch: watchPositions({ access, start }) };
}
