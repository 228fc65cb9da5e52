import { lines } from '../framing.ts';
import { DAMAGED, outOfRange, readQuantity, SCALE_ERROR, weightOf } from '../reading.ts';
import type { Reading } from '../reading.ts';
import { kgField, type Protocol } from './protocol.ts';

const OUNCES_PER_POUND = 16;

function readAmount(text: string, stable: boolean): Reading {
  const [, sign, pounds, ounces] =
    /^\s*(-?)\s*(\d{1,6}):(\d\d?(?:\.\d+)?)\s*lb:oz\s*$/i.exec(text) ?? [];
  if (pounds === undefined) return readQuantity(text, { stable });
  const amount = Number(pounds) * OUNCES_PER_POUND + Number(ounces);
  return weightOf(sign === '-' ? -amount : amount, 'oz', { stable });
}

/** Mettler Toledo's MT-SICS and Kern's KCP: `S S     12.400 kg`. */
export const sics: Protocol = {
  decoder: lines((line) => {
    const [, command, state, rest = ''] = /^([A-Z][A-Z\d]*)(?: +(\S)( .*)?)?\s*$/.exec(line) ?? [];
    if (command === undefined) return DAMAGED;
    if (['ES', 'ET', 'EL'].includes(command)) return SCALE_ERROR;
    if (command !== 'S') return null;
    if (state === '+' || state === '-') return outOfRange(state === '-');
    if (state === 'S' || state === 'D') return readAmount(rest, state === 'S');
    return state === 'I' ? SCALE_ERROR : DAMAGED;
  }),
  asks: ['SI'],
  habit: 'answers',
  frame: (grams, stable) => `S ${stable ? 'S' : 'D'} ${kgField(grams, 3, 10)} kg\r\n`,
};
