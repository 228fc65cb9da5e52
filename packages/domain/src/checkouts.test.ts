import { createHash } from 'node:crypto';

import { expect, test } from 'vitest';

import { describeCheckouts, proveBags } from './checkouts.ts';

test('the proof is the SHA-256 of the distinct ids, in lower case, sorted, one to a line', () => {
  expect(proveBags(['B0', 'a1', 'b0'])).toEqual({
    bagCount: 2,
    bagDigest: createHash('sha256').update('a1\nb0').digest('hex'),
  });
});

test('an instruction is handed in only when its last check-out is', () => {
  const done = { supervisorId: 'p', supervisorName: 'Petro', handedInAt: '2027-01-06T13:00:00Z' };
  const out = { ...done, handedInAt: null };
  expect(describeCheckouts([]).status).toBe('open');
  expect(describeCheckouts([done]).status).toBe('handed_in');
  expect(describeCheckouts([done, out])).toEqual({
    status: 'checked_out',
    supervisorIds: ['p'],
    supervisors: [{ id: 'p', name: 'Petro', handedIn: false }],
  });
});
