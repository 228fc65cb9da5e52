import { randomBytes } from 'node:crypto';

import { TransportError, type ScaleTransport, type Timers } from '@harvest/scale';

import type { Cue, Fix, Locator, Ports, SqlConnection, TextStore } from '../ports.ts';
import { createNodeDatabases } from './node-databases.ts';

/** A phone's hardware for a test to work. It outlives each run of the app on it. */
export interface Hardware {
  /** What the phone's clock reads when the timers are at zero. Change it to make the clock jump. */
  epochMs: number;
  /** Called before each write to the store or the secrets. Throw from it to fail the write. */
  beforeWrite: (what: string) => void;
  biometricAnswer: 'verified' | 'failed' | 'cancelled';
  bluetooth: ScaleTransport;
  cues: Cue[];
  errors: unknown[];
  savedFiles: Map<string, string>;
  secrets: Map<string, string>;
  preferences: Map<string, string>;
  /** Null while the GPS is not running. */
  gps: { onFix: (fix: Fix) => void; onAccess: Parameters<Locator['watch']>[1] } | null;
  reportNetwork: (connected: boolean) => void;
  setForeground: (foreground: boolean) => void;
  /** The ports of a new run of the app. The run before it is killed where it stands. */
  boot: () => Ports;
}

export interface HardwareOptions {
  timers: Timers;
  /** Where the phone keeps its databases. */
  folder: string;
  epochMs: number;
  randomBytes?: (length: number) => Uint8Array;
}

const NO_BLUETOOTH: ScaleTransport = {
  search: () => Promise.reject(new TransportError('unsupported')),
  connect: () => Promise.reject(new TransportError('unsupported')),
};

/** What a killed app gets from anything that it was waiting for. */
const never = <Value>(): Promise<Value> => new Promise(() => undefined);

/** What one run of the app holds open. */
interface Run {
  connections: SqlConnection[];
  network: Set<(connected: boolean) => void>;
  foreground: Set<(foreground: boolean) => void>;
}

const newRun = (): Run => ({ connections: [], network: new Set(), foreground: new Set() });

/** Makes a phone with real SQLite files, and everything else in memory. */
export function createHardware(options: HardwareOptions): Hardware {
  const { timers } = options;
  const databases = createNodeDatabases(options.folder);
  let run = newRun();
  let isForeground = true;

  function boot(): Ports {
    for (const connection of run.connections) void connection.close();
    hardware.gps = null;
    const own = (run = newRun());

    async function ifAlive<Value>(
      what: string | null,
      action: () => Value | Promise<Value>,
    ): Promise<Value> {
      if (run === own && what !== null) hardware.beforeWrite(what);
      return run === own ? action() : never();
    }

    const textStore = (texts: Map<string, string>): TextStore => ({
      get: (key) => ifAlive(null, () => texts.get(key) ?? null),
      set: (key, text) => ifAlive(key, () => void texts.set(key, text)),
      remove: (key) => ifAlive(key, () => void texts.delete(key)),
    });

    return {
      clock: {
        nowMs: () => hardware.epochMs + timers.elapsedMs(),
        elapsedMs: () => timers.elapsedMs(),
        after: (delayMs, action) =>
          timers.after(delayMs, () => {
            if (run === own) action();
          }),
      },
      randomBytes: options.randomBytes ?? ((length) => new Uint8Array(randomBytes(length))),
      databases: {
        async open(fileName) {
          const connection = await ifAlive(null, () => databases.open(fileName));
          if (connection === 'in_use') return connection;
          own.connections.push(connection);
          const writeOf = (sql: string): string | null =>
            /^(select|pragma|rollback)/.test(sql) ? null : sql;
          return {
            ...connection,
            query: (sql, parameters) =>
              ifAlive(writeOf(sql), () => connection.query(sql, parameters)),
          };
        },
      },
      preferences: textStore(hardware.preferences),
      secrets: { ...textStore(hardware.secrets), passwordHashCost: 2 },
      biometrics: {
        isAvailable: () => Promise.resolve(true),
        enrol: () => Promise.resolve(hardware.biometricAnswer === 'verified'),
        verify: () => Promise.resolve(hardware.biometricAnswer),
      },
      locator: {
        watch(onFix, onAccess) {
          hardware.gps = { onFix, onAccess };
          return () => (hardware.gps = null);
        },
      },
      surroundings: {
        watchNetwork(onChange) {
          own.network.add(onChange);
          return () => own.network.delete(onChange);
        },
        watchForeground(onChange) {
          own.foreground.add(onChange);
          onChange(isForeground);
          return () => own.foreground.delete(onChange);
        },
      },
      bluetooth: hardware.bluetooth,
      files: {
        save: (name, json) => ifAlive(null, () => Boolean(hardware.savedFiles.set(name, json))),
      },
      cue: (cue) => void hardware.cues.push(cue),
      reportError: (error) => void hardware.errors.push(error),
    };
  }

  const hardware: Hardware = {
    epochMs: options.epochMs,
    beforeWrite: () => undefined,
    biometricAnswer: 'verified',
    bluetooth: NO_BLUETOOTH,
    cues: [],
    errors: [],
    savedFiles: new Map(),
    secrets: new Map(),
    preferences: new Map(),
    gps: null,
    boot,
    reportNetwork(connected) {
      for (const onChange of run.network) onChange(connected);
    },
    setForeground(foreground) {
      isForeground = foreground;
      for (const onChange of run.foreground) onChange(foreground);
    },
  };
  return hardware;
}
