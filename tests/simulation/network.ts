import { gunzipSync } from 'node:zlib';

export const ORIGIN = 'http://localhost';

const answer = (status, text) => ({ status, text });
const problem = (status, code) => answer(status, JSON.stringify({ code, message: code }));
const LOST = null;

/** What can become of a request. `deliver` hands it to the server, and gives the reply. */
const MISHAPS = {
  'request dropped': () => LOST,
  'reply dropped': async ({ deliver }) => (await deliver(), LOST),
  'request repeated': async ({ deliver, later }) => (later(), deliver()),
  'request overtaken': async ({ deliver, wait }) => (await wait(12_000), deliver()),
  'request late': ({ later }) => (later(), LOST),
  'reply late': async ({ deliver, wait }) => {
    const reply = await deliver();
    await wait(25_000);
    return reply;
  },
  'request cut short': async ({ deliver }) => (await deliver({ isCut: true }), LOST),
  'reply cut short': async ({ deliver }) => {
    const { status, text } = await deliver();
    return answer(status, text.slice(0, text.length / 2));
  },
  'portal page': () => answer(200, '<!doctype html><title>Buy data</title>'),
  'status 401': () => problem(401, 'invalid_token'),
  'status 429': () => problem(429, 'rate_limited'),
  'status 5xx': () => answer(502, '<h1>Bad Gateway</h1>'),
  'server crashed before its commit': async ({ deliver, dice }) => (
    await deliver({
      crash: dice.chance(0.7)
        ? { nth: 1 + dice.below(6) }
        : { nth: 1 + dice.below(14), countsReads: true },
    }),
    LOST
  ),
  'server crashed after its commit': async ({ deliver }) => {
    await deliver();
    throw new TypeError('The connection was reset.');
  },
};

export const NETWORK_FAULTS = Object.keys(MISHAPS);
export const RESTORE_AT_HAND_IN = 'restore just before a hand-in';

/** One phone's way to the server. `link.hasSignal` is the truth, whatever the phone is told. */
export function createLink({ stage, farm, oracle, name, mishapShare, restore }) {
  const { dice } = stage;

  function carry(url, { method, headers, body }) {
    const path = url.slice(ORIGIN.length);
    const payload = body === undefined ? undefined : Buffer.from(body);
    const json = headers['content-encoding'] ? gunzipSync(payload) : payload;
    if (json !== undefined) oracle.leftPhone(JSON.parse(json).bags ?? []);

    async function deliver({ isCut, crash } = {}) {
      const sent = isCut ? payload?.subarray(0, payload.length / 2) : payload;
      const reply = await farm.answer({ method, url: path, headers, payload: sent }, crash);
      stage.note(`${name} ${method} ${path} ${reply.status} ${reply.text.slice(0, 60)}`);
      return reply;
    }
    const wait = (mostMs) => stage.sleep(dice.below(mostMs));
    const later = () => void wait(40_000).then(() => deliver());
    const isUnlucky = stage.hasFaults && dice.chance(mishapShare);
    const mishap = isUnlucky && dice.pick(NETWORK_FAULTS);
    // A request with no body cannot be cut, and a crash counts once the server has died of it.
    const isReal =
      mishap && !mishap.includes('crashed before') && (payload || mishap !== 'request cut short');
    if (isReal) stage.fire(mishap, `${name} ${path}`);
    return wait(600).then(async () => {
      if (stage.hasFaults && path.endsWith('/hand-in') && dice.chance(0.1)) {
        stage.fire(RESTORE_AT_HAND_IN, name);
        await restore();
      }
      return mishap ? MISHAPS[mishap]({ deliver, later, wait, dice }) : deliver();
    });
  }

  const link = {
    hasSignal: true,
    /** A `fetch` for one run of the app, which hears nothing once that run has been killed. */
    fetchWhile: (isAlive) => (url, init) =>
      new Promise((resolve, reject) => {
        if (!isAlive()) return;
        if (!link.hasSignal) return reject(new TypeError('Network request failed'));
        init.signal.addEventListener('abort', reject);
        carry(url, init).then(
          (reply) => {
            if (reply !== LOST && isAlive())
              resolve({ status: reply.status, text: async () => reply.text });
          },
          (error) => isAlive() && reject(error),
        );
      }),
  };
  return link;
}
