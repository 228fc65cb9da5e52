import { shapes } from '../framing.ts';
import { readQuantity } from '../reading.ts';
import { kgField, type Protocol } from './protocol.ts';

function backwards(text: string): string {
  return text.split('').reverse().join('');
}

/** Yaohua, backwards: `=04.21000` is 12.40. It has no terminator and no unit, and means kilograms. */
export const xk3190Reversed: Protocol = {
  decoder: shapes(/=([\d. ]{7})([0-])/, ([, digits = '', sign]) =>
    readQuantity(`${sign === '-' ? '-' : ''}${backwards(digits)} kg`),
  ),
  habit: 'streams',
  frame: (grams) => `=${backwards(kgField(grams, 2, 7, '0'))}0`,
};
