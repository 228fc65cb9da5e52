import type { LocationOptions } from 'expo-location';

import { createEvents } from './events.ts';
import { ask, statusOf } from './permissions.ts';

const HIGH = 4;
const METRES_PER_DEGREE = 111_000;

interface Place {
  lat: number;
  lon: number;
  /** How old the system's first answer is. */
  ageMs?: number;
}

const moves = createEvents<Place>();
let place: Place | null = null;

/** A GPS with no mobile signal to help it, which reports once and then only on movement. */
export const gps = {
  isOn: true,
  isWatched: (): boolean => moves.count() > 0,
  moveTo(next: Place): void {
    place = next;
    moves.emit(next);
  },
  reset(): void {
    gps.isOn = true;
    place = null;
    moves.clear();
  },
};

async function watchPositionAsync(
  { accuracy = 3, distanceInterval = 50 }: LocationOptions,
  onLocation: (location: object) => void,
) {
  if (!gps.isOn || !statusOf('location').granted) throw new Error('Location is not available.');
  let last: Place | null = null;
  function report(next: Place): void {
    const movedM = last
      ? Math.hypot(next.lat - last.lat, next.lon - last.lon) * METRES_PER_DEGREE
      : Infinity;
    if (accuracy < HIGH || movedM < distanceInterval) return;
    last = next;
    const coords = { latitude: next.lat, longitude: next.lon, accuracy: 5 };
    onLocation({ coords, timestamp: Date.now() - (next.ageMs ?? 0) });
  }
  if (place) report(place);
  return moves.on(report);
}

export const expoLocation = {
  Accuracy: { Balanced: 3, High: HIGH },
  hasServicesEnabledAsync: async () => gps.isOn,
  getForegroundPermissionsAsync: async () => statusOf('location'),
  requestForegroundPermissionsAsync: async () => ask('location'),
  getCurrentPositionAsync: () => new Promise(() => undefined),
  watchPositionAsync,
};
