import { expect, test } from 'vitest';

import { normaliseCode, sortByWorkerNumber } from './worker-code.ts';

test.each([
  ['007', '7'],
  [' a07\n', 'A07'],
  ['000', '0'],
  ['700', '700'],
])('"%s" is looked up as "%s"', (code, normal) => {
  expect(normaliseCode(code)).toBe(normal);
});

test('worker numbers sort as people count', () => {
  const workers = ['10', 'B2', '0009', 'b10', '2', 'A3'].map((workerNumber) => ({ workerNumber }));
  expect(sortByWorkerNumber(workers).map((worker) => worker.workerNumber)).toEqual([
    '2',
    '0009',
    '10',
    'A3',
    'B2',
    'b10',
  ]);
});
