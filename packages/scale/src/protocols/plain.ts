import { lines } from '../framing.ts';
import { readQuantity } from '../reading.ts';
import { kgField, type Protocol } from './protocol.ts';

/** A bare number and its unit, as many makers send. */
export const plain: Protocol = {
  decoder: lines((line) => readQuantity(line)),
  habit: 'streams',
  frame: (grams) => `${kgField(grams, 2, 8)} kg\r\n`,
};
