import type { Position } from '@harvest/domain';
import type { ScaleTransport, Timers } from '@harvest/scale';

export interface Clock extends Timers {
  /** The phone's own date and time, which can be wrong and can jump. */
  nowMs: () => number;
}

export type SqlValue = string | number | null;

/** One connection to one SQLite file. The engine sets the pragmas and runs one statement at a time. */
export interface SqlConnection {
  /** Runs one statement and gives its rows, which for a write are none. */
  query: (sql: string, parameters: SqlValue[]) => Promise<unknown[]>;
  close: () => Promise<void>;
}

export interface Databases {
  /** Opens the file, or makes it. `in_use` means that another browser tab has it. */
  open: (fileName: string) => Promise<SqlConnection | 'in_use'>;
}

/** Small texts that outlive a restart. A write has been stored when its promise resolves. */
export interface TextStore {
  get: (key: string) => Promise<string | null>;
  set: (key: string, text: string) => Promise<void>;
  remove: (key: string) => Promise<void>;
}

export interface Secrets extends TextStore {
  /** scrypt's N for the offline password: as high as this JavaScript engine bears in a second or two. */
  passwordHashCost: number;
}

export interface Biometrics {
  /** Whether a face or finger is enrolled that the app can ask for. */
  isAvailable: () => Promise<boolean>;
  /** Asks once, when the user turns biometrics on. */
  enrol: (accountName: string) => Promise<boolean>;
  /** Shows one prompt, with no passcode to fall back on. Never rejects. */
  verify: () => Promise<'verified' | 'failed' | 'cancelled'>;
}

export interface Fix extends Position {
  /** By the same clock as `Clock.nowMs`. A cached fix can be of any age. */
  takenAtMs: number;
}

export interface Locator {
  /**
   * Asks for permission if need be, and reports fixes until the returned function is called.
   * `off` means that the phone's location service is switched off.
   */
  watch(
    onFix: (fix: Fix) => void,
    onAccess: (access: 'granted' | 'denied' | 'off') => void,
  ): () => void;
}

export interface Surroundings {
  /** Reports what the system believes of the network, which can be stale, repeated or wrong. */
  watchNetwork: (onChange: (connected: boolean) => void) => () => void;
  /** Reports the present state at once, and then each change. */
  watchForeground: (onChange: (foreground: boolean) => void) => () => void;
}

/** What the supervisor should hear and feel without looking. */
export type Cue = 'saved' | 'refused' | 'question';

export interface Files {
  /** Lets the user keep a JSON file outside the app. False means that they backed out. */
  save: (fileName: string, json: string) => Promise<boolean>;
}

/** Everything that the engine needs from the device that it runs on. */
export interface Ports {
  clock: Clock;
  randomBytes: (length: number) => Uint8Array;
  databases: Databases;
  /** Plain storage, which an uninstall clears. */
  preferences: TextStore;
  /** The keychain or keystore. Each text stays under 2 kB. */
  secrets: Secrets;
  biometrics: Biometrics;
  locator: Locator;
  surroundings: Surroundings;
  bluetooth: ScaleTransport;
  files: Files;
  cue: (cue: Cue) => void;
  /** Told of a failure that the engine has survived, such as a full disk. */
  reportError: (error: unknown) => void;
}
