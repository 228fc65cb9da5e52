import { expect, test } from 'vitest';

import { consequencesOf } from './consequences.ts';

const [ann, ben, cas] = ['Ann', 'Ben', 'Cas'].map((name) => ({ id: name, name, kg: 10 }));
const matter = (kind, voids, bag = { id: 'new', name: 'Dan', kg: 12 }) => ({ ...bag, kind, voids });
const idsOf = ({ replaced, contested }) =>
  [replaced, contested].map((bags) => bags.map(({ id }) => id));

test('a correction and a conflict each replace a bag, and a plain held bag or a void does not', () => {
  const matters = [
    matter('held', ann),
    matter('conflict', ben),
    matter('held', null),
    matter('void', null, cas),
  ];
  expect(idsOf(consequencesOf(matters))).toEqual([['Ann', 'Ben'], []]);
  expect(consequencesOf(matters)).toMatchObject({ bags: matters.slice(0, 3), voids: 1 });
});

test('a bag that two matters are about is named once', () => {
  const matters = [
    matter('held', ann),
    matter('held', ann),
    matter('void', null, ben),
    matter('held', ben),
  ];
  expect(idsOf(consequencesOf(matters))).toEqual([['Ann'], ['Ann', 'Ben']]);
});
