import { lines } from '../framing.ts';
import { DAMAGED, outOfRange, readQuantity } from '../reading.ts';
import { kgField, type Protocol } from './protocol.ts';

/** `ST,GS,+ 12.40kg`: Excell, Kern KXS, T-Scale, Tiger, Liden, Dini Argeo and others. */
export const stgs: Protocol = {
  decoder: lines((line) => {
    const [, state, mode, rest = ''] =
      /^\s*(?:\d\d)?(ST|US|OL|UL),(GS|NT|TR),?(.*)$/.exec(line) ?? [];
    if (state === undefined) return DAMAGED;
    if (state === 'OL' || state === 'UL') return outOfRange(state === 'UL' || rest.includes('-'));
    return mode === 'TR'
      ? null
      : readQuantity(rest, { stable: state === 'ST', net: mode === 'NT' });
  }),
  asks: ['READ'],
  habit: 'streams',
  frame: (grams, stable) => `${stable ? 'ST' : 'US'},GS,+${kgField(grams, 2, 6)}kg\r\n`,
};
