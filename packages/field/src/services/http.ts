import type { HttpRequest, SendRequest } from '@harvest/domain';
import { gzipSync, strToU8 } from 'fflate';

import type { Clock } from '../ports.ts';

export const REQUEST_TIMEOUT_MS = 15_000;

/** Below this, gzip saves less than its own header costs. */
const GZIP_FROM_LENGTH = 250;

export type Fetch = (url: string, init: RequestInit) => Promise<Pick<Response, 'status' | 'text'>>;

function initOf({ method, accessToken, json }: HttpRequest): RequestInit {
  const headers: Record<string, string> = {};
  const init: RequestInit = { method, headers, credentials: 'omit' };
  if (accessToken !== null) headers.authorization = `Bearer ${accessToken}`;
  if (json === null) return init;
  headers['content-type'] = 'application/json';
  if (json.length < GZIP_FROM_LENGTH) return { ...init, body: json };
  headers['content-encoding'] = 'gzip';
  return { ...init, body: new Uint8Array(gzipSync(strToU8(json), { mtime: 0 })) };
}

/** Sends requests to one server, and gives up on each after 15 s, reading the body included. */
export function createSender(address: string, fetch: Fetch, clock: Clock): SendRequest {
  return async (request) => {
    const abort = new AbortController();
    const init = { ...initOf(request), signal: abort.signal };
    const cancelTimeout = clock.after(REQUEST_TIMEOUT_MS, () => {
      abort.abort();
    });
    try {
      const response = await fetch(address + request.path, init);
      return { status: response.status, text: await response.text() };
    } catch {
      return null;
    } finally {
      cancelTimeout();
    }
  };
}
