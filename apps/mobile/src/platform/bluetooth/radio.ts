import { TransportError, type TransportProblem } from '@harvest/scale';
import { hasServicesEnabledAsync } from 'expo-location';
import { PermissionsAndroid, Platform, type Permission } from 'react-native';
import type BleManager from 'react-native-ble-manager';

import { pause } from '../clock.ts';
import { settle } from './settle.ts';

export type Radio = typeof BleManager;

const ANDROID_12 = 31;
const NEARBY_DEVICES: Permission[] = [
  'android.permission.BLUETOOTH_SCAN',
  'android.permission.BLUETOOTH_CONNECT',
];
const LOCATION: Permission[] = ['android.permission.ACCESS_FINE_LOCATION'];

/** iOS stays `unknown` for as long as its permission prompt is up. */
const STATE_CHECKS = 120;
const STATE_CHECK_EVERY_MS = 250;
const PROBLEMS: Partial<Record<string, TransportProblem>> = {
  off: 'bluetooth_off',
  turning_off: 'bluetooth_off',
  unauthorized: 'permission_denied',
  unsupported: 'unsupported',
};

async function isAllowed(permissions: Permission[], mayAsk: boolean): Promise<boolean> {
  const held = await Promise.all(permissions.map((name) => PermissionsAndroid.check(name)));
  if (held.every(Boolean)) return true;
  if (!mayAsk) return false;
  const answers = await PermissionsAndroid.requestMultiple(permissions);
  return permissions.every((name) => answers[name] === 'granted');
}

/** Only a search asks: a reconnection comes every few seconds, and not from a tap. */
async function requirePermission(purpose: 'search' | 'connect'): Promise<void> {
  if (Platform.OS !== 'android') return;
  if (Platform.Version >= ANDROID_12) {
    if (!(await isAllowed(NEARBY_DEVICES, purpose === 'search')))
      throw new TransportError('permission_denied');
  } else if (purpose === 'search') {
    // With location switched off, these versions search and silently find nothing.
    const canLocate = (await isAllowed(LOCATION, true)) && (await hasServicesEnabledAsync());
    if (!canLocate) throw new TransportError('location_denied');
  }
}

async function start(): Promise<Radio> {
  try {
    // Importing it throws in a build without its native half, where the rest must still work.
    const { default: radio } = await import('react-native-ble-manager');
    if (!(await radio.isStarted())) await radio.start({ showAlert: false });
    return radio;
  } catch (cause) {
    throw new TransportError('unsupported', { cause });
  }
}

/** The radio, permitted, started and switched on. Otherwise it rejects with the reason. */
export async function readyRadio(purpose: 'search' | 'connect'): Promise<Radio> {
  await requirePermission(purpose);
  const radio = await start();
  for (let check = 0; check < STATE_CHECKS; check += 1) {
    const state: string = await settle(radio.checkState());
    if (state === 'on') return radio;
    const problem = PROBLEMS[state];
    if (problem !== undefined) throw new TransportError(problem);
    await pause(STATE_CHECK_EVERY_MS);
  }
  throw new TransportError('bluetooth_off');
}
