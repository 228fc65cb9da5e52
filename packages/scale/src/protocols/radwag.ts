import { lines } from '../framing.ts';
import { outOfRange, readQuantity, SCALE_ERROR } from '../reading.ts';
import { kgField, type Protocol } from './protocol.ts';

/** Radwag: `SI ?       18.5 kg `. A printout has no command in front. */
export const radwag: Protocol = {
  decoder: lines((line) => {
    if (/^(ES|[A-Z][A-Z\d]* +[EI])\s*$/.test(line)) return SCALE_ERROR;
    if (/^([A-Z][A-Z\d]* +(A|D|OK)\s*$|OT )/.test(line)) return null;
    const [, marker, rest = ''] = /^(?:SU?I?)?\s*([?^v])?(.*)$/.exec(line) ?? [];
    if (marker === '^' || marker === 'v') return outOfRange(marker === 'v');
    return readQuantity(rest, { stable: marker === undefined });
  }),
  asks: ['SI'],
  habit: 'answers',
  frame: (grams, stable) => `SI ${stable ? ' ' : '?'}  ${kgField(grams, 3, 9)} kg \r\n`,
};
