import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { admitBags } from './admission.ts';
import { isCounted } from './tally.ts';

const ALL = ['harvest.record', 'harvest.manual_weight', 'harvest.void_bag'];

const bag = (id, fields) => ({
  id,
  workerId: 'zoe',
  binId: 'bin',
  weightKg: 12.4,
  source: 'scale',
  identifiedBy: 'tag',
  recordedAt: '2027-01-06T05:00:00Z',
  ...fields,
});

/** Keeps what is admitted. */
function createServer() {
  const kept = new Map();
  const conflicts = [];
  function send(bags, circumstances) {
    const admission = admitBags(
      {
        instructionId: 'day',
        heldFor: null,
        checkoutId: 'mine',
        checkoutOpen: true,
        permissions: ALL,
        workers: new Map([
          ['zoe', { active: true }],
          ['sipho', { active: true }],
          ['gone', { active: false }],
        ]),
        related: [...kept.values()],
        ...circumstances,
      },
      bags,
    );
    for (const each of [...admission.created, ...admission.changed.map(({ after }) => after)])
      kept.set(each.id, each);
    conflicts.push(...admission.conflicts);
    return admission;
  }
  const counted = () =>
    [...kept.values()]
      .filter(isCounted)
      .map((each) => each.id)
      .sort();
  return { send, kept, conflicts, counted };
}

test.each([
  ['checkout_closed', { source: 'manual' }, { checkoutOpen: false, permissions: [] }],
  ['not_permitted', { workerId: 'nobody' }, { permissions: [] }],
  ['not_permitted', { source: 'manual' }, { permissions: ['harvest.record'] }],
  ['instruction_recovered', { workerId: 'nobody' }, { heldFor: 'instruction_recovered' }],
  ['unknown_worker', { workerId: 'nobody', weightKg: 99 }, {}],
  ['worker_inactive', { workerId: 'gone', weightKg: 99 }, {}],
  ['weight_out_of_range', { weightKg: 50.01 }, {}],
  ['weight_out_of_range', { weightKg: 0.094 }, {}],
])(
  'a bag is stored as held for the first reason that applies: %s',
  (reason, fields, circumstances) => {
    const server = createServer();
    expect(server.send([bag('a', fields)], circumstances).results).toEqual([
      { id: 'a', status: 'held', deleted: false, reason },
    ]);
    expect(server.kept.get('a')).toMatchObject({ status: 'held', reason });
  },
);

test('a repeat gets the stored result and changes nothing, in any letter case, with any position, after hand-in', () => {
  const server = createServer();
  server.send([bag('a')]);
  const repeat = bag('A', { lat: -33.9, lon: 18.8, recordedAt: '2027-01-06T07:00:00+02:00' });
  expect(server.send([repeat], { checkoutOpen: false })).toEqual({
    results: [{ id: 'A', status: 'counted', deleted: false }],
    created: [],
    changed: [],
    conflicts: [],
  });
});

test.each([
  [{ workerId: 'sipho' }, {}],
  [{ binId: 'other' }, {}],
  [{ weightKg: 12.41 }, {}],
  [{ source: 'manual' }, {}],
  [{ recordedAt: '2027-01-06T05:00:01Z' }, {}],
  [{}, { checkoutId: 'theirs' }],
])(
  'other content under a known id is kept as a conflict, and voids nothing: %o %o',
  (fields, circumstances) => {
    const server = createServer();
    server.send([bag('a')]);
    const { results, changed } = server.send(
      [bag('a', { ...fields, deleted: true })],
      circumstances,
    );
    expect(results).toEqual([{ id: 'a', status: 'held', deleted: false, reason: 'conflict' }]);
    expect(changed).toEqual([]);
    expect(server.conflicts).toHaveLength(1);
  },
);

test('a void holds whether it comes before, with or after its bag', () => {
  const server = createServer();
  const { results } = server.send([
    bag('a'),
    bag('a', { deleted: true }),
    bag('a'),
    bag('b', { deleted: true }),
  ]);
  expect(results.map((result) => result.deleted)).toEqual([false, true, true, true]);
  expect(server.send([bag('b')]).results[0].deleted).toBe(true);
  expect(server.counted()).toEqual([]);
});

test.each([{ permissions: ['harvest.record'] }, { checkoutOpen: false }])(
  'a void that is not allowed leaves the bag live and is kept as a wish: %o',
  (circumstances) => {
    const server = createServer();
    server.send([bag('a')]);
    expect(server.send([bag('a', { deleted: true })], circumstances).results).toEqual([
      { id: 'a', status: 'counted', deleted: false },
    ]);
    expect(server.kept.get('a')).toMatchObject({ deleted: false, voidRequested: true });
  },
);

test('a chain of corrections leaves only its last bag, in whatever order and however often they arrive', () => {
  const chain = [
    bag('a'),
    bag('b', { replaces: 'a', workerId: 'sipho' }),
    bag('c', { replaces: 'b' }),
  ];
  const batches = fc.array(fc.shuffledSubarray(chain));
  fc.assert(
    fc.property(batches, fc.shuffledSubarray(chain, { minLength: 3 }), (early, last) => {
      const server = createServer();
      for (const batch of [...early, ...last.map((each) => [each])]) server.send(batch);
      expect(server.counted()).toEqual(['c']);
    }),
    { seed: 2 },
  );
});

test('a held correction leaves the old bag counting', () => {
  const server = createServer();
  server.send([bag('a'), bag('b', { replaces: 'a', workerId: 'gone' })]);
  server.send([bag('c', { replaces: 'a' })], { permissions: ['harvest.record'] });
  expect(server.counted()).toEqual(['a']);
});

test('a bag has one counted replacement at most, and a voided one has none', () => {
  const server = createServer();
  server.send([bag('a'), bag('b', { replaces: 'a' }), bag('v', { deleted: true })]);
  const { results } = server.send([
    bag('c', { replaces: 'a' }),
    bag('d', { replaces: 'v' }),
    bag('e', { replaces: 'e' }),
  ]);
  expect(results.map((result) => result.reason)).toEqual(Array(3).fill('already_replaced'));
  expect(server.counted()).toEqual(['b']);
});

test("nobody corrects a colleague's bag", () => {
  const server = createServer();
  server.send([bag('a')], { checkoutId: 'theirs' });
  expect(server.send([bag('b', { replaces: 'a' })]).results[0].reason).toBe('not_permitted');
  expect(server.counted()).toEqual(['a']);
});

test('an impossible position is dropped and the bag counts', () => {
  const server = createServer();
  server.send([
    bag('a', { lat: 91, lon: 18, accuracyM: 5 }),
    bag('b', { lat: -33, lon: 18, accuracyM: -1 }),
  ]);
  expect(server.kept.get('a')).toMatchObject({
    status: 'counted',
    lat: null,
    lon: null,
    accuracyM: null,
  });
  expect(server.kept.get('b')).toMatchObject({ lat: -33, lon: 18, accuracyM: null });
});
