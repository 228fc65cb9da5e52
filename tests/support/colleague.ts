import { randomUUID } from 'node:crypto';

import { callRoute, MAX_BATCH_BAGS, routes } from '@harvest/domain';
import type { Checkout, HttpReply, HttpRequest, Worker } from '@harvest/domain';
import { valueOrThrow } from '@harvest/field/testing';

export const DEMO_PASSWORD = 'harvest-demo';

/** Another phone on one of the demo farm's instructions of today, which speaks plain HTTP. */
export interface Colleague {
  instructionId: string;
  accessToken: string;
  checkout: Checkout;
  workers: Worker[];
  /** The ids of the bags that the server has said that it has. */
  acknowledged: string[];
  /** Uploads so many new bags, spread over the instruction's teams, a batch at a time. */
  upload: (count: number) => Promise<void>;
}

/** Sends requests to a server with `fetch`. */
export function senderTo(origin: string): (request: HttpRequest) => Promise<HttpReply> {
  return async ({ method, path, accessToken, json }) => {
    const headers = new Headers(json === null ? {} : { 'content-type': 'application/json' });
    if (accessToken !== null) headers.set('authorization', `Bearer ${accessToken}`);
    const response = await fetch(origin + path, { method, headers, body: json });
    return { status: response.status, text: await response.text() };
  };
}

/** Signs in as the second supervisor, and checks out. Each further place is another phone, on the next instruction. */
export async function joinAsColleague(origin: string, place = 0): Promise<Colleague> {
  const send = senderTo(origin);
  const credentials = { email: 'supervisor2@demo.example', password: DEMO_PASSWORD };
  const { accessToken } = valueOrThrow(await callRoute(send, routes.login, { body: credentials }));
  const { instructions } = valueOrThrow(
    await callRoute(send, routes.listInstructions, { query: {} }, accessToken),
  );
  const instructionId = instructions[place % instructions.length]?.id ?? '';
  const body = { instruction_id: instructionId, device_id: `colleague-${String(place)}` };
  const { checkout, roster } = valueOrThrow(
    await callRoute(send, routes.checkOut, { body }, accessToken),
  );
  const workers = roster.filter(({ active }) => active);
  const pickers = workers.filter(({ teamId }) => teamId !== null);
  const acknowledged: string[] = [];
  let sent = 0;

  async function uploadBatch(length: number): Promise<void> {
    const [binId, now] = [randomUUID(), new Date().toISOString()];
    const bin = { id: binId, binNumber: `Z${String(sent)}`, capacityKg: 700, openedAt: now };
    const bags = Array.from({ length }, () => ({
      id: randomUUID(),
      binId,
      workerId: pickers[(sent += 1) % pickers.length]?.id ?? '',
      weightKg: (1100 + ((sent * 37) % 500)) / 100,
      source: 'scale' as const,
      identifiedBy: 'tag' as const,
      recordedAt: now,
    }));
    const batch = { checkoutId: checkout.id, bags, bins: [{ ...bin, status: 'full' as const }] };
    const reply = await callRoute(send, routes.uploadBags, { body: batch }, accessToken);
    acknowledged.push(...valueOrThrow(reply).results.map(({ id }) => id));
  }

  return {
    instructionId,
    accessToken,
    checkout,
    workers,
    acknowledged,
    async upload(count) {
      for (let left = count; left > 0; left -= MAX_BATCH_BAGS)
        await uploadBatch(Math.min(left, MAX_BATCH_BAGS));
    },
  };
}
