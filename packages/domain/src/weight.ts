import { accept, refuse, type Result } from './result.ts';

export const MIN_BAG_GRAMS = 100;
export const MAX_BAG_GRAMS = 50_000;

/** An absurd weight is still stored, as held, so it has to fit a 32-bit column. */
const MAX_STORED_GRAMS = 2_000_000_000;

/** Rounds to the 10 g that a bag is recorded in, halves upwards. */
export function roundBagGrams(grams: number): number {
  // Adding zero turns the -0 of a slightly negative weight into 0.
  return Math.round(grams / 10) * 10 + 0;
}

/** Converts kilograms from a screen, a file or the wire to grams, rounded to 10 g. */
export function gramsFromKg(kg: number): number {
  // 1.005 * 1000 is 1004.999…, which would round the wrong way without the step through milligrams.
  const grams = roundBagGrams(Math.round(kg * 1_000_000) / 1000);
  return Math.max(-MAX_STORED_GRAMS, Math.min(MAX_STORED_GRAMS, grams));
}

/** Converts grams to the kilograms that leave the program. */
export function kgFromGrams(grams: number): number {
  return grams / 1000;
}

/** Says why a net weight cannot be a bag's, or null if it can. */
export function bagWeightFault(netGrams: number): 'too_light' | 'too_heavy' | null {
  if (netGrams < MIN_BAG_GRAMS) return 'too_light';
  return netGrams > MAX_BAG_GRAMS ? 'too_heavy' : null;
}

export interface NetWeight {
  netGrams: number;
  /** What was taken off, which is nothing when the scale had done so itself. */
  tareGrams: number;
}

/** Takes the container's weight off a reading, unless the reading is already net. */
export function netWeight(grams: number, isNet: boolean, containerGrams: number): NetWeight {
  const tareGrams = isNet ? 0 : containerGrams;
  return { netGrams: roundBagGrams(grams - tareGrams), tareGrams };
}

/** Reads typed kilograms, with a decimal comma or point, as grams. */
export function parseTypedKg(text: string): Result<number, 'not_a_number'> {
  const digits = text.trim().replace(/\s*kg$/i, '');
  if (!/^(\d+([.,]\d*)?|[.,]\d+)$/.test(digits)) return refuse('not_a_number');
  return accept(gramsFromKg(Number(digits.replace(',', '.'))));
}
