import { lines } from '../framing.ts';
import { readQuantity } from '../reading.ts';
import { kgField, type Protocol } from './protocol.ts';

/** Adam: `G/W: + 2.00 kg`, streamed as `ASNG/W + 2.99 kg`, or a bare number and unit. */
export const adam: Protocol = {
  decoder: lines((line) => {
    if (/^\s*add/i.test(line)) return null;
    const [, motion, mode, rest = line] = /^\s*(?:A(.)N)?([GNT])\/W:?(.*)$/.exec(line) ?? [];
    if (mode === 'T') return null;
    return readQuantity(rest, {
      stable: motion === undefined ? null : motion === 'S',
      net: mode === undefined ? null : mode === 'N',
    });
  }),
  asks: ['G', 'N'],
  habit: 'answers',
  frame: (grams) => `G/W: + ${kgField(grams, 2, 6)} kg\r\n`,
};
