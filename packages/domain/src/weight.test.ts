import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { bagWeightFault, gramsFromKg, kgFromGrams, netWeight, parseTypedKg } from './weight.ts';

test.each([
  [12.4, 12_400],
  [1.005, 1010],
  [12.404, 12_400],
  [0.095, 100],
  [0.094, 90],
  [50.004, 50_000],
  [-0.001, 0],
  [1e300, 2_000_000_000],
])('%d kg is %d g', (kg, grams) => {
  expect(gramsFromKg(kg)).toBe(grams);
});

test('every weight of a bag survives the way to kilograms and back', () => {
  fc.assert(
    fc.property(fc.integer({ min: 10, max: 5000 }), (tens) => {
      expect(gramsFromKg(JSON.parse(JSON.stringify(kgFromGrams(tens * 10))))).toBe(tens * 10);
    }),
    { seed: 1 },
  );
});

test('a bag weighs from 0.1 to 50 kg, both included', () => {
  expect([90, 100, 50_000, 50_010].map(bagWeightFault)).toEqual([
    'too_light',
    null,
    null,
    'too_heavy',
  ]);
});

test('the container comes off a gross weight and never off a net one', () => {
  expect(netWeight(12_904, false, 500)).toEqual({ netGrams: 12_400, tareGrams: 500 });
  expect(netWeight(12_904, true, 500)).toEqual({ netGrams: 12_900, tareGrams: 0 });
});

test.each(['12.40', '12,40', ' 12,4 ', '012.4', '12.4 kg', '12,40KG'])(
  '"%s" is typed 12.4 kg',
  (text) => {
    expect(parseTypedKg(text)).toEqual({ ok: true, value: 12_400 });
  },
);

test.each(['', ',', '12,4,0', '1.234,5', '-3', '1e1', '0x10', '12 40', 'twelve'])(
  '"%s" is not a typed weight',
  (text) => {
    expect(parseTypedKg(text)).toEqual({ ok: false, code: 'not_a_number' });
  },
);
