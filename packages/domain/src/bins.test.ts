import { expect, test } from 'vitest';

import { binLetter, nextBinNumber } from './bins.ts';

test('check-outs are lettered like the columns of a spreadsheet', () => {
  expect([0, 1, 25, 26, 27, 702].map(binLetter)).toEqual(['A', 'B', 'Z', 'AA', 'AB', 'AAA']);
});

test("the next number follows the check-out's own highest, whatever others have or was scanned", () => {
  expect(nextBinNumber('A', [])).toBe('A1');
  expect(nextBinNumber('A', ['A9', 'A10', 'B40', 'AA70', '6001234', 'A6001234'])).toBe('A11');
});
