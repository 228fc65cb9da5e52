import { expect, test } from 'vitest';

import { formatCount, formatKg, formatWholeKg } from './locale.ts';

test('English has a decimal point and Afrikaans a comma', () => {
  expect(formatKg(12_400, 'en')).toBe('12.40');
  expect(formatKg(12_400, 'af')).toBe('12,40');
});

test('thousands stand apart with a space that does not break', () => {
  expect(formatKg(4_586_050, 'en')).toBe('4\u00a0586.05');
  expect(formatCount(1_234_567)).toBe('1\u00a0234\u00a0567');
});

test('a weight below zero has its minus, unless it rounds to nothing', () => {
  expect(formatKg(-350, 'en')).toBe('−0.35');
  expect(formatKg(-4, 'en')).toBe('0.00');
});

test('whole kilograms never show a bin as full before it is', () => {
  expect(formatWholeKg(399_990)).toBe('399');
});
