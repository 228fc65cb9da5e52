const BLUETOOTH_BASE = '-0000-1000-8000-00805f9b34fb';

/** The lower-case 128-bit form of an id that a phone may give as 16, 32 or 128 bits, in either case. */
export function fullUuid(id: string): string {
  return (id.length <= 8 ? id.padStart(8, '0') + BLUETOOTH_BASE : id).toLowerCase();
}
