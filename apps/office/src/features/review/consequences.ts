import type { Matter } from '@harvest/domain/office';

type Bag = Pick<Matter, 'id' | 'name' | 'kg'>;
type Chosen = Bag & Pick<Matter, 'kind'> & { voids: Bag | null };

/** What accepting some matters together does to the bags that count now. */
export interface Consequences {
  /** Voided without having been asked, since a correction or a conflict takes their place. */
  replaced: Bag[];
  /** More than one of the matters is about each of these. */
  contested: Bag[];
}

/** Each bag is given once, however many of the matters are about it. */
export function consequencesOf(matters: Chosen[]): Consequences {
  const touches = matters.flatMap((matter) => {
    const isAsked = matter.kind === 'void';
    const bag = matter.voids ?? (isAsked ? matter : null);
    return bag === null ? [] : [{ bag, isAsked }];
  });
  const consequences: Consequences = { replaced: [], contested: [] };
  for (const [first, ...others] of Map.groupBy(touches, ({ bag }) => bag.id).values()) {
    if (first === undefined) continue;
    if (![first, ...others].some(({ isAsked }) => isAsked)) consequences.replaced.push(first.bag);
    if (others.length > 0) consequences.contested.push(first.bag);
  }
  return consequences;
}
