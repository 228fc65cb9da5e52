import { randomUUID } from 'node:crypto';

import { startServer } from '../../support/server.ts';

export const PASSWORD = 'harvest-demo';
export const SUPERVISOR = 'supervisor@demo.example';
export const SECOND_SUPERVISOR = 'supervisor2@demo.example';
export const MANAGER = 'manager@demo.example';

/** The real command serving a demo farm of its own, and what the office can see of it over HTTP. */
export async function startFarm(dataFolder) {
  const { origin, stop } = await startServer(dataFolder, '--demo', '--keep-backups', '0');

  async function request(method, path, token, body) {
    const response = await fetch(origin + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
    });
    if (!response.ok) throw new Error(`${method} ${path}: ${await response.text()}`);
    return response.json();
  }

  const tokenOf = async (email) =>
    (await request('POST', '/auth/login', null, { email, password: PASSWORD })).accessToken;
  const officeToken = await tokenOf(MANAGER);
  const get = (path) => request('GET', path, officeToken);
  const [instruction] = (await get('/instructions')).instructions;
  const details = () => get(`/instructions/${instruction.id}`);
  const { roster, teams } = await details();

  return {
    origin,
    get,
    instruction,
    details,
    roster,
    teams,
    /** The active workers in the teams of today's first instruction. */
    pickers: roster.filter((worker) => worker.active && worker.teamId !== null),
    async bags() {
      const byId = new Map();
      for (let page = { cursor: '', more: true }; page.more;) {
        page = await get(
          `/instructions/${instruction.id}/bags${page.cursor && `?cursor=${page.cursor}`}`,
        );
        for (const bag of page.bags) byId.set(bag.id, bag);
      }
      return [...byId.values()].sort((a, b) => a.recordedAt.localeCompare(b.recordedAt));
    },
    /** Uploads `{ workerId, weightKg }` bags from the second supervisor's own phone. */
    async uploadFromColleague(bags, binId = randomUUID(), bins = []) {
      const token = await tokenOf(SECOND_SUPERVISOR);
      const { checkout } = await request('POST', '/checkouts', token, {
        instruction_id: instruction.id,
        device_id: 'colleague',
      });
      const recordedAt = new Date().toISOString();
      const whole = bags.map((bag) => ({
        id: randomUUID(),
        binId,
        source: 'scale',
        identifiedBy: 'tag',
        recordedAt,
        ...bag,
      }));
      for (let from = 0; from < whole.length; from += 50) {
        await request('PUT', '/bags/batch', token, {
          checkoutId: checkout.id,
          bags: whole.slice(from, from + 50),
          bins,
        });
      }
    },
    stop,
  };
}
