import { gramsFromKg, kgFromGrams } from './weight.ts';
import type { BagStatus, FeedBag, SentBag } from './wire/model.ts';

/** A worker's second bag within this time may be the first one again. */
export const DUPLICATE_WINDOW_MS = 20_000;

/** What was recorded at the scale. None of it changes once the bag has been sent. */
export interface Bag {
  /** In lower case, as are `binId` and `replaces`. */
  id: string;
  workerId: string;
  binId: string;
  /** Net. */
  weightGrams: number;
  tareGrams: number;
  scaleName: string | null;
  source: 'scale' | 'manual';
  identifiedBy: 'tag' | 'number';
  recordedAtMs: number;
  lat: number | null;
  lon: number | null;
  accuracyM: number | null;
  /** The bag that this one corrects. */
  replaces: string | null;
}

/** A bag as the server keeps it. */
export interface KeptBag extends Bag {
  instructionId: string;
  /** Null for a bag that was made in the office. */
  checkoutId: string | null;
  status: BagStatus;
  reason: string | null;
  deleted: boolean;
  /** A void was asked for that only the office can grant. */
  voidRequested: boolean;
}

export type Position = Pick<Bag, 'lat' | 'lon' | 'accuracyM'>;

export const NO_POSITION: Position = { lat: null, lon: null, accuracyM: null };

/** Drops what cannot be a place on earth, since a position never decides whether a bag counts. */
export function possiblePosition({ lat, lon, accuracyM }: Partial<Position>): Position {
  if (typeof lat !== 'number' || typeof lon !== 'number') return NO_POSITION;
  if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) return NO_POSITION;
  const isAccuracy = typeof accuracyM === 'number' && Number.isFinite(accuracyM) && accuracyM >= 0;
  return { lat, lon, accuracyM: isAccuracy ? accuracyM : null };
}

/** Reads a bag off the wire, into grams, milliseconds and lower-case ids. */
export function bagFromWire(sent: SentBag): Bag {
  const { lat, lon, accuracyM } = possiblePosition(sent);
  return {
    id: sent.id.toLowerCase(),
    workerId: sent.workerId,
    binId: sent.binId.toLowerCase(),
    weightGrams: gramsFromKg(sent.weightKg),
    tareGrams: gramsFromKg(sent.tareKg ?? 0),
    scaleName: sent.scaleName ?? null,
    source: sent.source,
    identifiedBy: sent.identifiedBy,
    recordedAtMs: Date.parse(sent.recordedAt),
    lat,
    lon,
    accuracyM,
    replaces: sent.replaces?.toLowerCase() ?? null,
  };
}

/** Writes a bag for the wire, leaving out the optional fields that it does not use. */
export function bagToWire(bag: Bag, deleted: boolean): SentBag & Position & { deleted: boolean } {
  return {
    id: bag.id,
    workerId: bag.workerId,
    // What seldom changes from one bag to the next stands together, so that gzip takes it as one piece.
    binId: bag.binId,
    source: bag.source,
    identifiedBy: bag.identifiedBy,
    ...(bag.tareGrams !== 0 && { tareKg: kgFromGrams(bag.tareGrams) }),
    ...(bag.scaleName !== null && { scaleName: bag.scaleName }),
    deleted,
    recordedAt: new Date(bag.recordedAtMs).toISOString(),
    weightKg: kgFromGrams(bag.weightGrams),
    lat: bag.lat,
    lon: bag.lon,
    accuracyM: bag.accuracyM,
    ...(bag.replaces !== null && { replaces: bag.replaces }),
  };
}

/** Writes a kept bag for the feed. */
export function feedBagToWire(
  bag: KeptBag,
  { supervisorId, deviceId }: Pick<FeedBag, 'supervisorId' | 'deviceId'>,
): FeedBag {
  return {
    ...bagToWire(bag, bag.deleted),
    instructionId: bag.instructionId,
    checkoutId: bag.checkoutId,
    supervisorId,
    deviceId,
    status: bag.status,
    ...(bag.reason !== null && { reason: bag.reason }),
    ...(bag.voidRequested && { voidRequested: true }),
  };
}
