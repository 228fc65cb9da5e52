import { Platform } from 'react-native';

import { createScale, disconnections, discoveredId, values, type FakeScale } from './ble-scale.ts';
import { createEvents } from './events.ts';
import { ask, statusOf } from './permissions.ts';

const discoveries = createEvents<object>();
const states = createEvents<{ state: string }>();
const scales = new Map<string, FakeScale>();
/** Connections to a scale that is not there, which wait until they are cancelled. */
const waiting = new Map<string, (error: string) => void>();
let scanStartsMs: number[] = [];
let state = 'on';
let startedAtMs: number | null = null;

export const bluetooth = {
  isScanning: false,
  /** Puts a scale in range. With no name, it advertises no service either. */
  addScale(name?: string): FakeScale {
    const scale = createScale(`C4:BE:84:00:00:0${scales.size}`, name);
    scales.set(scale.id, scale);
    return scale;
  },
  /** Connections end with no event of their own. */
  setState(next: 'on' | 'off' | 'unsupported'): void {
    state = next;
    if (next !== 'on') for (const scale of scales.values()) scale.stage = 'idle';
    states.emit({ state });
  },
  listenerCount: (): number =>
    [discoveries, states, disconnections, values].reduce((sum, each) => sum + each.count(), 0),
  reset(): void {
    for (const each of [scales, waiting, discoveries, states, disconnections, values]) each.clear();
    scanStartsMs = [];
    state = 'on';
    startedAtMs = null;
    bluetooth.isScanning = false;
  },
};

/** The library rejects with bare strings. */
function refuse(error: string): Promise<never> {
  return Promise.reject(error);
}

function isPermitted(toScan: boolean): boolean {
  const isOldAndroid = Platform.OS === 'android' && Platform.Version < 31;
  return isOldAndroid ? !toScan || statusOf('location').granted : statusOf('bluetooth').granted;
}

function advertise({ id, name }: FakeScale): void {
  const serviceUUIDs = name === undefined ? [] : [discoveredId('ffe0')];
  discoveries.emit({
    id,
    name: name ?? null,
    rssi: -60,
    advertising: { localName: name, serviceUUIDs },
  });
}

async function reach(id: string, service: string, characteristic: string): Promise<FakeScale> {
  const scale = scales.get(id);
  const isDiscovered = scale?.stage === 'discovered' || scale?.stage === 'notifying';
  const isKnown = service === discoveredId('ffe0') && characteristic === discoveredId('ffe1');
  return isDiscovered && isKnown ? scale : refuse(`Characteristic ${characteristic} not found`);
}

const manager = {
  isStarted: async () => startedAtMs !== null,
  async start() {
    if (Platform.OS === 'ios') ask('bluetooth');
    startedAtMs = Date.now();
  },
  async checkState() {
    if (Platform.OS !== 'ios') return state;
    if (startedAtMs === null) return new Promise(() => undefined);
    // Core Bluetooth takes a moment to learn its state.
    if (Date.now() - startedAtMs < 100) return 'unknown';
    return isPermitted(false) ? state : 'unauthorized';
  },
  async scan() {
    if (startedAtMs === null || !isPermitted(true)) return refuse('Scan failed');
    scanStartsMs = scanStartsMs.filter((atMs) => Date.now() - atMs < 30_000);
    if (Platform.OS === 'android' && scanStartsMs.length >= 5) return;
    scanStartsMs.push(Date.now());
    bluetooth.isScanning = true;
    const inRange = [...scales.values()].filter(({ isOn }) => isOn);
    setTimeout(() => bluetooth.isScanning && [...inRange, ...inRange].forEach(advertise), 10);
  },
  async stopScan() {
    bluetooth.isScanning = false;
  },
  async connect(id: string) {
    const scale = scales.get(id);
    if (startedAtMs === null || !isPermitted(false)) return refuse('Connection error');
    if (waiting.has(id)) throw new Error('Two connections to one scale were in flight.');
    if (!scale?.isOn) return new Promise((_, reject) => waiting.set(id, reject));
    if (scale.failures > 0) {
      scale.failures -= 1;
      return refuse('Connection error, status 133');
    }
    scale.stage = 'connected';
  },
  async disconnect(id: string) {
    const scale = scales.get(id);
    waiting.get(id)?.('Disconnect called before the command completed');
    waiting.delete(id);
    if (scale === undefined) return refuse('Peripheral not found');
    scale.stage = 'idle';
    disconnections.emit({ peripheral: id });
  },
  async retrieveServices(id: string) {
    const scale = scales.get(id);
    if (scale === undefined || scale.stage === 'idle') return refuse('Device is not connected');
    scale.stage = 'discovered';
    const properties = { Notify: 'Notify', WriteWithoutResponse: 'WriteWithoutResponse' };
    const ids = { service: discoveredId('ffe0'), characteristic: discoveredId('ffe1') };
    return { id, characteristics: [{ ...ids, properties }] };
  },
  async startNotification(id: string, service: string, characteristic: string) {
    (await reach(id, service, characteristic)).stage = 'notifying';
  },
  write: () => refuse('Write not permitted'),
  async writeWithoutResponse(id: string, service: string, characteristic: string, data: number[]) {
    if (!Array.isArray(data)) return refuse('Expected an array');
    (await reach(id, service, characteristic)).written.push(String.fromCharCode(...data));
  },
  onDiscoverPeripheral: discoveries.on,
  onDidUpdateState: states.on,
  onDisconnectPeripheral: disconnections.on,
  onDidUpdateValueForCharacteristic: values.on,
};

export const bleManager = { default: manager };
