import { shapes, xorChecksum } from '../framing.ts';
import { DAMAGED, weightOf } from '../reading.ts';
import { type Protocol } from './protocol.ts';

const [STX, ETX] = ['\x02', '\x03'];
const SHAPE = new RegExp(`${STX}(([+-]\\d{6})(\\d))([\\dA-Fa-f]{2})${ETX}`);

/** Yaohua A9: a sign, six digits and the count of decimals. It has no unit, and means kilograms. */
export const xk3190A9: Protocol = {
  decoder: shapes(SHAPE, ([, body = '', digits, decimals, sum = '']) =>
    sum.toUpperCase() === xorChecksum(body)
      ? weightOf(Number(digits) / 10 ** Number(decimals), 'kg')
      : DAMAGED,
  ),
  habit: 'streams',
  frame(grams) {
    const body = `+${String(Math.round(grams / 10)).padStart(6, '0')}2`;
    return STX + body + xorChecksum(body) + ETX;
  },
};
