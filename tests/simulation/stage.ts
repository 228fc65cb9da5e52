import { createCipheriv, hash } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { createFakeTimers } from '@harvest/scale/testing';

export const START_MS = Date.parse('2027-01-06T07:00:00Z');

/** Random values that follow from a name alone. */
export function createDice(name) {
  const stream = createCipheriv('aes-256-ctr', hash('sha256', name, 'buffer'), Buffer.alloc(16));
  let pool = Buffer.alloc(0);
  function bytes(length) {
    if (pool.length < length) pool = stream.update(Buffer.alloc(Math.max(length, 4096)));
    const taken = new Uint8Array(pool.subarray(0, length));
    pool = pool.subarray(length);
    return taken;
  }
  const below = (limit) => Math.floor((new Uint32Array(bytes(4).buffer)[0] / 2 ** 32) * limit);
  return {
    bytes,
    below,
    chance: (share) => below(10_000) < share * 10_000,
    pick: (items) => items[below(items.length)],
  };
}

/** One seed's time and luck. Real work, which only the server does, ends before time moves on. */
export function createStage(seed) {
  let work = null;
  const timers = createFakeTimers(async () => {
    await setImmediate();
    while (work !== null) await work.then(() => setImmediate());
  });
  const stage = {
    seed,
    timers,
    dice: createDice(`stage ${seed}`),
    hasFaults: true,
    fired: new Set(),
    complaints: [],
    trace: [],
    sleep: (ms) => new Promise((resolve) => timers.after(ms, resolve)),
    note: (text) => stage.trace.push(`${(timers.elapsedMs() / 1000).toFixed(3)} ${text}`),
    fire(fault, where = '') {
      stage.fired.add(fault);
      stage.note(`${where} FAULT ${fault}`);
    },
    check(isTrue, complaint) {
      if (isTrue) return;
      stage.complaints.push(complaint);
      stage.note(`BROKEN ${complaint}`);
    },
    /** Runs real work after any that is under way, so that its order follows from the seed. */
    inTurn(task) {
      const result = Promise.resolve(work).then(task);
      const mine = result
        .catch((error) => stage.check(false, `The simulation threw: ${error.stack}`))
        .then(() => {
          if (work === mine) work = null;
        });
      work = mine;
      return result;
    },
  };
  return stage;
}
