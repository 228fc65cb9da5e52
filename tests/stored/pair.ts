import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';

import { createBackend } from '@harvest/field';
import { launchTestPhone } from '@harvest/field/testing';
import { createFakeTimers } from '@harvest/scale/testing';
import { startTestServer } from '@harvest/server/testing';

const NOW_MS = Date.parse('2027-01-06T07:00:00Z');

export const SAMPLES = new URL('samples/', import.meta.url);

/** One phone and its server, whose stored data can be packed up and put back. */
export async function startPair() {
  let underWay = Promise.resolve();
  const timers = createFakeTimers(() => underWay.then(() => setImmediate()));
  const server = await startTestServer({ nowMs: () => NOW_MS + timers.elapsedMs() });
  const folder = mkdtempSync(join(tmpdir(), 'harvest-stored-'));
  const link = { hasSignal: true };

  async function fetch(url, { method, headers, body }) {
    if (!link.hasSignal) throw new TypeError('Network request failed');
    const reply = server.inject({ method, url, headers, payload: body && Buffer.from(body) });
    underWay = Promise.allSettled([underWay, reply]);
    const { statusCode, body: text } = await reply;
    return { status: statusCode, text: async () => text };
  }

  const phone = await launchTestPhone({
    timers,
    folder,
    epochMs: NOW_MS,
    advance: timers.advance,
    email: 'supervisor@demo.example',
    password: 'harvest-demo',
    connect: ({ clock }) => createBackend('http://localhost', fetch, clock),
  });
  const { secrets, preferences } = phone.hardware;

  return {
    phone,
    server,
    link,
    advance: timers.advance,
    async pack() {
      phone.hardware.boot();
      const files = readdirSync(folder).map((name) => [
        name,
        readFileSync(join(folder, name), 'base64'),
      ]);
      const database = (await server.dump()).toString('base64');
      return { database, files, secrets: [...secrets], preferences: [...preferences] };
    },
    async unpack(sample) {
      await server.load(Buffer.from(sample.database, 'base64'));
      for (const [name, bytes] of sample.files) writeFileSync(join(folder, name), bytes, 'base64');
      for (const [key, text] of sample.secrets) secrets.set(key, text);
      for (const [key, text] of sample.preferences) preferences.set(key, text);
      await phone.launch();
    },
    async close() {
      phone.hardware.boot();
      await server.close();
      rmSync(folder, { recursive: true });
    },
  };
}
