import { shapes } from '../framing.ts';
import { outOfRange, readQuantity } from '../reading.ts';
import { kgField, type Protocol } from './protocol.ts';

/** CAS, 22 bytes. Its id and lamp bytes are binary, and can look like digits or a line's end. */
export const cas22: Protocol = {
  decoder: shapes(/(ST|US|OL),(GS|NT),[^]{2},([^\r\n]{8,14})\r\n/, ([, state, mode, rest = '']) =>
    state === 'OL'
      ? outOfRange(/^\s*-\s*\d/.test(rest))
      : readQuantity(rest, { stable: state === 'ST', net: mode === 'NT' }),
  ),
  habit: 'streams',
  frame: (grams, stable) => `${stable ? 'ST' : 'US'},GS,1\xc4,${kgField(grams, 2, 8, '0')} kg\r\n`,
};
