import type { Locator } from '@harvest/field';
import * as Location from 'expo-location';

import { watchPositions, type Access, type PositionSource } from './position-watch.ts';

const WATCH: Location.LocationOptions = {
  // Anything less may leave the GPS off, and without signal there is nothing else.
  accuracy: Location.Accuracy.High,
  distanceInterval: 0,
  timeInterval: 2000,
  // Android's offer to turn on network location would come back at every start.
  mayShowUserSettingsDialog: false,
};

const start: PositionSource['start'] = async (onFix) => {
  const subscription = await Location.watchPositionAsync(WATCH, ({ coords, timestamp }) => {
    onFix({
      lat: coords.latitude,
      lon: coords.longitude,
      accuracyM: coords.accuracy,
      takenAtMs: timestamp,
    });
  });
  return () => {
    subscription.remove();
  };
};

/** The phone's GPS. */
export function createLocator(): Locator {
  // Once a launch: Android's prompt sends the app to the background, which starts a new watch.
  let hasAsked = false;

  async function access(): Promise<Access> {
    if (!(await Location.hasServicesEnabledAsync())) return 'off';
    const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
    if (granted) return 'granted';
    if (hasAsked || !canAskAgain) return 'denied';
    hasAsked = true;
    return (await Location.requestForegroundPermissionsAsync()).granted ? 'granted' : 'denied';
  }

  return { watch: watchPositions({ access, start }) };
}
