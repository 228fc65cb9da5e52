import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { gunzipSync } from 'node:zlib';

import { createBackend } from '@harvest/field';
import { launchTestPhone } from '@harvest/field/testing';
import { createFakeTimers } from '@harvest/scale/testing';
import { expect, onTestFinished } from 'vitest';

import { emailOf, NOW_MS, PASSWORD, startRig } from '../api/rig.ts';

const ORIGIN = 'http://localhost';

function bodyOf({ body, headers }) {
  if (body === undefined) return undefined;
  return JSON.parse(headers['content-encoding'] ? gunzipSync(body) : body);
}

/** Real engines and the real server in one process, with time and the network in the test's hands. */
export async function createWorld() {
  const underWay = new Set();
  const timers = createFakeTimers(async () => {
    do await Promise.allSettled([...underWay, setImmediate()]);
    while ((await setImmediate(), underWay.size > 0));
  });
  const rig = await startRig({ nowMs: () => NOW_MS + timers.elapsedMs() });

  async function deliver(path, { method, headers, body }) {
    const payload = body instanceof Uint8Array ? Buffer.from(body) : body;
    const reply = rig.server.inject({ method, url: path, headers, payload });
    underWay.add(reply);
    const { statusCode, body: text } = await reply.finally(() => underWay.delete(reply));
    return { status: statusCode, text: async () => text };
  }

  /** A test replaces `link.carry` to lose, delay or forge what goes between this phone and the server. */
  async function newPhone(login = 'supervisor') {
    const folder = mkdtempSync(join(tmpdir(), 'harvest-phone-'));
    const link = { hasSignal: true, requests: [], carry: (request) => request.deliver() };
    async function fetch(url, init) {
      const path = url.slice(ORIGIN.length);
      const request = {
        path,
        body: bodyOf(init),
        atMs: timers.elapsedMs(),
        deliver: () => deliver(path, init),
      };
      link.requests.push(request);
      if (!link.hasSignal) throw new TypeError('Network request failed');
      const aborted = new Promise((_resolve, reject) =>
        init.signal.addEventListener('abort', reject),
      );
      return Promise.race([link.carry(request), aborted]);
    }
    const phone = await launchTestPhone({
      timers,
      folder,
      epochMs: NOW_MS,
      advance: timers.advance,
      email: emailOf(login),
      password: PASSWORD,
      connect: (ports) => createBackend(ORIGIN, fetch, ports.clock),
    });
    onTestFinished(async () => {
      phone.hardware.boot();
      await timers.advance(0);
      rmSync(folder, { recursive: true });
      expect(phone.hardware.errors.filter((error) => !error.isPlanned)).toEqual([]);
    });
    return Object.assign(phone, {
      link,
      folder,
      uploads: () => link.requests.filter(({ body }) => body?.bags?.length > 0),
    });
  }

  return {
    rig,
    timers,
    advance: timers.advance,
    newPhone,
    async phoneAtScale(login, index) {
      const phone = await newPhone(login);
      await phone.signIn();
      await phone.checkOut(index);
      return phone;
    },
    /** What the server says of the instruction that the phone is on. */
    async serverView(phone, path = '/summary') {
      const manager = await rig.signIn('manager');
      return (
        await manager.get(
          `/instructions/${phone.app.instructions.active.value.instruction.id}${path}`,
        )
      ).body;
    },
  };
}

/** Saves typed weights, which takes no time on the scale. */
export async function typeBags(phone, count) {
  const { recording } = phone.app;
  for (let bag = 0; bag < count; bag += 1) {
    recording.enterNumber(String((bag % 6) + 1));
    recording.enterWeight('10');
    if ((await recording.save()) === 'asking') await recording.confirm();
  }
}
