/** What one frame says. Null means that the frame does not say. */
export type Reading =
  | { kind: 'weight'; grams: number; stable: boolean | null; net: boolean | null }
  | { kind: 'overload' | 'underload' }
  | { kind: 'error'; cause: 'count' | 'damaged' | 'scale' };

export const DAMAGED: Reading = { kind: 'error', cause: 'damaged' };
export const SCALE_ERROR: Reading = { kind: 'error', cause: 'scale' };
export const COUNT: Reading = { kind: 'error', cause: 'count' };

const GRAMS_PER_POUND = 453.59237;
const GRAMS_PER_UNIT = new Map([
  ['kg', 1000],
  ['g', 1],
  ['lb', GRAMS_PER_POUND],
  ['oz', GRAMS_PER_POUND / 16],
  ['t', 1_000_000],
]);
const COUNTING_UNITS = ['pc', 'pcs', '%'];

export interface Flags {
  stable?: boolean | null;
  net?: boolean | null;
}

/** The reading of an amount in a unit, to the nearest gram. */
export function weightOf(amount: number, unit: string, flags: Flags = {}): Reading {
  const gramsPerUnit = GRAMS_PER_UNIT.get(unit.toLowerCase());
  if (gramsPerUnit === undefined)
    return COUNTING_UNITS.includes(unit.toLowerCase()) ? COUNT : DAMAGED;
  // The step through milligrams keeps 1.0005 kg from coming out just under its half.
  const size = Math.round(Math.round(Math.abs(amount) * gramsPerUnit * 1000) / 1000);
  const { stable = null, net = null } = flags;
  return { kind: 'weight', grams: amount < 0 ? 0 - size : size, stable, net };
}

const QUANTITY = /^\s*(?:([+-])\s*)?(\d{1,9}(?:\.\d*)?|\.\d+)[\s,]*([a-z%]+)\s*$/i;

/** Reads text that is a sign, a number and a unit with any padding, and nothing besides. */
export function readQuantity(text: string, flags?: Flags): Reading {
  const [, sign = '', digits, unit] = QUANTITY.exec(text) ?? [];
  return digits === undefined || unit === undefined
    ? DAMAGED
    : weightOf(Number(sign + digits), unit, flags);
}

/** Over the scale's range, or with a minus under it. */
export function outOfRange(isNegative: boolean): Reading {
  return { kind: isNegative ? 'underload' : 'overload' };
}
