import type { Matter } from '@harvest/domain/office';

type Bag = NonNullable<Matter['voids']>;

/** What some matters put at stake, and what accepting them together does to the bags that count now. */
export interface Consequences {
  /** Those that offer a bag to be counted. */
  bags: Matter[];
  /** How many ask for a void. */
  voids: number;
  /** Voided without having been asked, since a correction or a conflict takes their place. */
  replaced: Bag[];
  /** More than one of the matters is about each of these. */
  contested: Bag[];
}

/** Each bag is given once, however many of the matters are about it. */
export function consequencesOf(matters: Matter[]): Consequences {
  const touches = matters.flatMap((matter) => {
    const isAsked = matter.kind === 'void';
    const bag = matter.voids ?? (isAsked ? matter : null);
    return bag === null ? [] : [{ bag, isAsked }];
  });
  const bags = matters.filter(({ kind }) => kind !== 'void');
  const voids = matters.length - bags.length;
  const consequences: Consequences = { bags, voids, replaced: [], contested: [] };
  for (const [first, ...others] of Map.groupBy(touches, ({ bag }) => bag.id).values()) {
    if (first === undefined) continue;
    if (![first, ...others].some(({ isAsked }) => isAsked)) consequences.replaced.push(first.bag);
    if (others.length > 0) consequences.contested.push(first.bag);
  }
  return consequences;
}
