import { lines } from '../framing.ts';
import { DAMAGED, readQuantity } from '../reading.ts';
import { kgField, type Protocol } from './protocol.ts';

/** Yaohua A12: `wn012.400kg`. */
export const xk3190A12: Protocol = {
  decoder: lines((line) => {
    const [, mode, quantity = ''] = /^w([wnt])([-+ \d.]{7}\s*[a-zA-Z%]+\s*)$/.exec(line) ?? [];
    if (mode === undefined) return DAMAGED;
    return mode === 't' ? null : readQuantity(quantity, { net: mode === 'n' });
  }),
  habit: 'streams',
  frame: (grams) => `ww${kgField(grams, 3, 7, '0')}kg\r\n`,
};
