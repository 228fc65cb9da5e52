/** A Bluetooth device that may be a scale. Service ids are lower-case 128-bit UUIDs. */
export interface NearbyDevice {
  deviceId: string;
  name: string | null;
  serviceIds: string[];
}

/** One GATT characteristic. Ids are lower-case 128-bit UUIDs. */
export interface Characteristic {
  serviceId: string;
  id: string;
  /** It notifies or indicates. */
  notifies: boolean;
  writesWithResponse: boolean;
  writesWithoutResponse: boolean;
}

/** An open connection that moves bytes and knows nothing of their meaning. */
export interface ScaleLink {
  characteristics: Characteristic[];
  listen(from: Characteristic, onBytes: (bytes: Uint8Array) => void): Promise<void>;
  write(to: Characteristic, bytes: Uint8Array, withResponse: boolean): Promise<void>;
  /** Ends the connection without calling `onLost`. Never rejects. */
  close(): Promise<void>;
}

/** The radio. Its promises always settle, and reject only with a `TransportError`. */
export interface ScaleTransport {
  /**
   * Reports devices, some more than once, until the search ends or the signal aborts.
   * It asks for any permission that it needs, so call it from a tap.
   */
  search(onFound: (device: NearbyDevice) => void, signal: AbortSignal): Promise<void>;
  /** Connects by id, without searching. `onLost` is called once if the link drops. */
  connect(deviceId: string, onLost: () => void): Promise<ScaleLink>;
}

export type TransportProblem =
  | 'bluetooth_off'
  | 'permission_denied'
  /** Android 11 and earlier search only with the location permission. */
  | 'location_denied'
  /** This phone or browser has no Bluetooth Low Energy. */
  | 'unsupported'
  /** A browser has forgotten the device, and only a new search brings it back. */
  | 'forgotten'
  | 'unreachable';

export class TransportError extends Error {
  readonly problem: TransportProblem;

  constructor(problem: TransportProblem, options?: ErrorOptions) {
    super(problem, options);
    this.name = 'TransportError';
    this.problem = problem;
  }
}
