import { lines } from '../framing.ts';
import { COUNT, DAMAGED, outOfRange, readQuantity } from '../reading.ts';
import { kgField, type Protocol } from './protocol.ts';

/** A&D: `ST,+00012.40 kg`, also with tabs, or with semicolons and a decimal comma. */
export const and: Protocol = {
  decoder: lines((line) => {
    const [, header, rest = ''] = /^(ST|US|OL|QT|TR|UW)[,;\t]\s*([+-].*)$/.exec(line) ?? [];
    if (header === undefined) return DAMAGED;
    if (header === 'OL') return outOfRange(rest.startsWith('-'));
    if (header === 'QT') return COUNT;
    if (header === 'TR' || header === 'UW') return null;
    return readQuantity(rest.replace(/,(?=\d)/, '.').replace(';', ' '), {
      stable: header === 'ST',
    });
  }),
  habit: 'streams',
  frame: (grams, stable) => `${stable ? 'ST' : 'US'},+${kgField(grams, 2, 8, '0')} kg\r\n`,
};
