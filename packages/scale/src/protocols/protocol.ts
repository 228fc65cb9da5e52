import type { MakeDecoder } from '../framing.ts';

/** One maker's way of sending a weight. */
export interface Protocol {
  decoder: MakeDecoder;
  /** Commands that ask for one reading and change nothing on the scale, best first. */
  asks?: readonly string[];
  /** How the simulated scale sends. Any real scale may be set up otherwise. */
  habit: 'streams' | 'answers' | 'single';
  /** The simulated scale's frame for a gross load, one character to a byte. */
  frame: (grams: number, stable: boolean) => string;
}

/** Kilograms as a scale writes them, padded on the left. */
export function kgField(grams: number, decimals: number, width: number, fill = ' '): string {
  return (grams / 1000).toFixed(decimals).padStart(width, fill);
}
