import { lines, xorChecksum } from '../framing.ts';
import { DAMAGED, outOfRange, readQuantity } from '../reading.ts';
import { kgField, type Protocol } from './protocol.ts';

const BODY_LENGTH = 11;

/** Yaohua A12E: `WG004.139kg3D`. */
export const xk3190A12Xor: Protocol = {
  decoder: lines((line) => {
    const body = line.slice(0, BODY_LENGTH);
    if (line.slice(BODY_LENGTH).toUpperCase() !== xorChecksum(body)) return DAMAGED;
    if (/^ {9}(OL|LO)$/.test(body)) return outOfRange(body.endsWith('LO'));
    if (body.startsWith('WT')) return null;
    return /^W[GN]/.test(body)
      ? readQuantity(body.slice(2), { net: body.startsWith('WN') })
      : DAMAGED;
  }),
  habit: 'streams',
  frame(grams) {
    const body = `WG${kgField(grams, 3, 7, '0')}kg`;
    return `${body}${xorChecksum(body)}\r\n`;
  },
};
