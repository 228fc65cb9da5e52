import { hash } from 'node:crypto';

/**
 * What each supervisor was told, and what must follow from it. It uses none of the product's code,
 * and knows a bag by its weight, which is another for every bag of a seed.
 */
export function createOracle({ check }) {
  const bags = new Map();
  const marks = new Map();
  let restores = 0;
  let voidedRows = new Set();
  const handedIn = new Map();
  const counts = (row) => row.status === 'counted' && row.deleted === 0;

  return {
    bags,

    /** `saved` and `gone` are `maybe` while a phone that was killed has given no answer. */
    newBag(owner, org, workerNumber) {
      const grams = 5000 + 10 * bags.size;
      const bag = {
        grams,
        owner,
        org,
        workers: [workerNumber],
        saved: 'maybe',
        gone: 'no',
        restores,
      };
      bags.set(grams, bag);
      return bag;
    },

    /** A mark is known by its time of arrival, which is another for every mark of a seed. */
    newMark(owner, org, workerNumber) {
      const startTime = new Date((421 + marks.size) * 60_000).toISOString().slice(11, 16);
      const earlier = [...marks.values()].filter((each) => each.owner === owner);
      const mark = { startTime, owner, org, workerNumber, saved: 'maybe', earlier };
      marks.set(startTime, mark);
      return mark;
    },

    checkMarksKept({ name }, storedTimes) {
      const known = new Set(storedTimes);
      for (const { startTime, owner, saved } of marks.values()) {
        if (owner === name && saved === 'yes')
          check(known.has(startTime), `The mark of ${startTime} is gone from ${name}.`);
      }
    },

    /** Every confirmed mark counts once. Gives each organisation's standing times, by worker. */
    checkMarksAtEnd(rows) {
      for (const { startTime, org, workerNumber, saved } of marks.values()) {
        const found = rows.filter((row) => row.startTime === startTime);
        const least = Number(saved === 'yes');
        check(
          found.length >= least && found.length <= Number(saved !== 'no'),
          `The mark of ${startTime} is there ${found.length} times.`,
        );
        for (const row of found)
          check(
            row.org === org &&
              Number(row.workerNumber) === workerNumber &&
              row.status === 'counted',
            `The mark of ${startTime} went astray.`,
          );
      }
      const standing = new Map();
      const inOrder = rows.toSorted(
        (a, b) => a.markedAtMs - b.markedAtMs || (a.id < b.id ? -1 : 1),
      );
      for (const [place, { org, workerNumber, startTime }] of inOrder.entries()) {
        standing.set(org, { ...standing.get(org), [Number(workerNumber)]: startTime });
        const isLater = (mark) =>
          inOrder.slice(place).some((row) => row.startTime === mark.startTime);
        check(
          !marks.get(startTime)?.earlier.some(isLater),
          `The mark of ${startTime} lost to an earlier one of its phone.`,
        );
      }
      return standing;
    },

    leftPhone(sent) {
      for (const { weightKg } of sent) {
        const bag = bags.get(Math.round(weightKg * 1000));
        bag.hasLeft = true;
        check(!bag.isUndone, `An undone bag of ${bag.grams} g was sent.`);
        check(bag.saved !== 'no', `A bag of ${bag.grams} g that failed to save was sent.`);
      }
    },

    undone(bag) {
      Object.assign(bag, { gone: 'yes', isUndone: true });
      check(!bag.hasLeft, `An undone bag of ${bag.grams} g had been sent.`);
    },

    restored() {
      restores += 1;
      voidedRows = new Set();
    },

    /** What holds of the server's rows at every moment. */
    checkServer(rows) {
      const counted = new Set();
      for (const row of rows) {
        check(bags.get(row.grams)?.org === row.org, `${row.grams} g is with another organisation.`);
        check(row.deleted === 1 || !voidedRows.has(row.id), `The void of ${row.grams} g reverted.`);
        if (row.deleted === 1) voidedRows.add(row.id);
        if (!counts(row)) continue;
        check(!counted.has(row.grams), `The bag of ${row.grams} g counts twice.`);
        counted.add(row.grams);
      }
    },

    /** What holds of a phone's store at every moment. */
    checkPhone({ name, org }, storedGrams, rows) {
      const known = new Set([...storedGrams, ...rows.map((row) => row.grams)]);
      for (const grams of storedGrams)
        check(bags.get(grams)?.org === org, `${name} holds another organisation's ${grams} g.`);
      for (const { grams, owner, saved, gone } of bags.values()) {
        if (owner === name && saved === 'yes' && gone === 'no')
          check(known.has(grams), `The bag of ${grams} g is neither on ${name} nor on the server.`);
      }
    },

    /** A restore may take back a bag that was saved before it, until its phone has found out. */
    checkUploaded(name, shown, rows) {
      const ids = new Set(rows.map((row) => row.id));
      check(
        shown.every(
          ({ id, weightGrams }) => ids.has(id) || bags.get(weightGrams).restores < restores,
        ),
        `${name} shows as uploaded a bag that the server lacks.`,
      );
    },

    /** At the moment that the server grants a hand-in, it holds just the bags that the phone has proved. */
    checkHandIn(checkoutId, { bagDigest }, rows) {
      handedIn.set(checkoutId, restores);
      const ids = rows.filter((row) => row.checkoutId === checkoutId).map(({ id }) => id);
      check(
        hash('sha256', ids.sort().join('\n')) === bagDigest,
        'A phone handed in with other bags than the server has.',
      );
    },

    /** A phone that says so has handed in its very bags, unless a restore has come since. */
    checkHandedIn(name, own, rows) {
      const checkoutId = own[0]?.checkoutId;
      if (handedIn.get(checkoutId) < restores) return;
      const idsOf = (some) =>
        some
          .map(({ id }) => id)
          .sort()
          .join();
      check(
        idsOf(own) === idsOf(rows.filter((row) => row.checkoutId === checkoutId)),
        `${name} handed in with other bags than the server has.`,
      );
    },

    /** Once the office has accepted all that waits. Gives each organisation's bags and grams. */
    checkEnd(rows) {
      const totals = new Map();
      const counted = new Map(rows.filter(counts).map((row) => [row.grams, row]));
      for (const { grams, org, workers, saved, gone } of bags.values()) {
        const row = counted.get(grams);
        if (row === undefined) {
          check(saved !== 'yes' || gone !== 'no', `The bag of ${grams} g was lost.`);
          continue;
        }
        check(saved !== 'no' && gone !== 'yes', `The bag of ${grams} g counts, and should not.`);
        check(workers.includes(Number(row.workerNumber)), `${grams} g went to the wrong worker.`);
        const [count, sum] = totals.get(org) ?? [0, 0];
        totals.set(org, [count + 1, sum + grams]);
      }
      return totals;
    },
  };
}
