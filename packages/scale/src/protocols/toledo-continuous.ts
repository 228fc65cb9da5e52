import { bytesOf, shapes } from '../framing.ts';
import { DAMAGED, outOfRange, weightOf } from '../reading.ts';
import { type Protocol } from './protocol.ts';

const STX = '\x02';
const [NET, MINUS, OUT_OF_RANGE, MOVING, KG] = [1, 2, 4, 8, 16] as const;
const LOW_BITS = 7;
const OTHER_UNITS = [null, 'g', 't', 'oz'];

/** The checksum is optional and can itself be an STX, so only the bytes after it end a frame. */
const SHAPE = new RegExp(
  `(${STX}([ -\x7f]{3})([ \\d]{6})[ \\d]{6}\r)(?:([^${STX}]|${STX}(?=${STX}))|(?=${STX}[^${STX}]))`,
);

function checksum(text: string): string {
  return String.fromCharCode(-bytesOf(text).reduce((sum, byte) => sum + byte, 0) & 0x7f);
}

/** Mettler Toledo's continuous output: three status bytes, six digits of weight and six of tare. */
export const toledoContinuous: Protocol = {
  decoder: shapes(SHAPE, ([, frame = '', status = '', digits = '', sum]) => {
    const [a = 0, b = 0, c = 0] = bytesOf(status);
    const has = (bit: number): boolean => (b & bit) !== 0;
    if (sum !== undefined && sum !== checksum(frame)) return DAMAGED;
    if (has(OUT_OF_RANGE)) return outOfRange(has(MINUS));
    const unit = OTHER_UNITS[c & LOW_BITS];
    if (unit === undefined || !/^ *\d+$/.test(digits)) return DAMAGED;
    const amount = Number(digits) / 10 ** ((a & LOW_BITS) - 2);
    const flags = { stable: !has(MOVING), net: has(NET) };
    return weightOf(has(MINUS) ? -amount : amount, unit ?? (has(KG) ? 'kg' : 'lb'), flags);
  }),
  habit: 'streams',
  frame(grams, stable) {
    const digits = String(Math.round(grams / 10)).padStart(6, '0');
    const frame = `${STX},${stable ? '0' : '8'} ${digits}000000\r`;
    return frame + checksum(frame);
  },
};
