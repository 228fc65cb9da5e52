import { lines } from '../framing.ts';
import { DAMAGED, readQuantity } from '../reading.ts';
import { kgField, type Protocol } from './protocol.ts';

/** Any other legend is on a tare, a total or the like. */
const IS_NET = new Map([
  ['', null],
  ['G', false],
  ['B/G', false],
  ['N', true],
  ['NET', true],
]);

/** Ohaus: `    19.8 kg   ?G`, where the question mark means moving. */
export const ohaus: Protocol = {
  decoder: lines((line) => {
    const [, quantity, moving, legend = ''] =
      /^([-+\s]*[\d.]+\s*[a-z%]+)\s*(?:(\?)\s*)?([A-Z/]*)$/i.exec(line.trimEnd()) ?? [];
    if (quantity === undefined) return DAMAGED;
    const net = IS_NET.get(legend.toUpperCase());
    return net === undefined ? null : readQuantity(quantity, { stable: moving === undefined, net });
  }),
  asks: ['IP'],
  habit: 'answers',
  frame: (grams, stable) => `${kgField(grams, 2, 8)} kg   ${stable ? ' ' : '?'}G\r\n`,
};
