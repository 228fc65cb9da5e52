import { gramsFromKg, kgFromGrams, type Bin, type SentBin } from '@harvest/domain';

import type { LocalBin } from './records.ts';

/** Whether the server has yet to hear that the bin exists, or that it is full. */
export function isUnconfirmed(bin: LocalBin): boolean {
  return bin.confirmed !== bin.status;
}

/** Writes a bin for a batch. */
export function binToWire(bin: LocalBin): SentBin {
  return {
    id: bin.id,
    binNumber: bin.binNumber,
    capacityKg: kgFromGrams(bin.capacityGrams),
    status: bin.status,
    openedAt: new Date(bin.openedAtMs).toISOString(),
    closedAt: bin.closedAtMs === null ? null : new Date(bin.closedAtMs).toISOString(),
  };
}

/** Takes in the server's bin. Full is one-way, so a bin that was closed here stays closed. */
export function mergeBin(local: LocalBin | undefined, bin: Bin): LocalBin {
  const closedAtMs = bin.closedAt === null ? null : Date.parse(bin.closedAt);
  return {
    id: bin.id,
    instructionId: bin.instructionId,
    binNumber: bin.binNumber,
    capacityGrams: gramsFromKg(bin.capacityKg),
    status: local?.status === 'full' ? 'full' : bin.status,
    openedAtMs: Date.parse(bin.openedAt),
    closedAtMs: closedAtMs ?? local?.closedAtMs ?? null,
    checkoutId: local?.checkoutId ?? null,
    confirmed: bin.status,
    inFeed: bin.status,
  };
}
