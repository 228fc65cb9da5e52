interface Linked {
  id: string;
  replaces: string | null;
}

/** The bag that this one corrects, the one that that corrects, and so on, as far as they are known. */
export function ancestorsOf<Kept extends Linked>(
  bags: ReadonlyMap<string, Kept>,
  bag: Linked,
): Kept[] {
  const found = new Set<Kept>();
  let next = bags.get(bag.replaces ?? '');
  for (; next && next.id !== bag.id && !found.has(next); next = bags.get(next.replaces ?? ''))
    found.add(next);
  return [...found];
}
