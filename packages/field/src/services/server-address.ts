import { accept, refuse, type Result } from '@harvest/domain';

export type AddressFault = 'not_an_address' | 'not_https';

const MAX_ADDRESS_LENGTH = 300;
const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

function urlOf(text: string): URL | null {
  try {
    return new URL(text.includes('://') ? text : `https://${text}`);
  } catch {
    return null;
  }
}

/**
 * Reads a typed or scanned server address as an origin. The address of any of the server's pages
 * will do. Plain HTTP would show passwords to the network, so it is for loopback and development.
 */
export function parseServerAddress(text: string, allowHttp: boolean): Result<string, AddressFault> {
  const trimmed = text.trim();
  const url = trimmed.length > MAX_ADDRESS_LENGTH || /\s/.test(trimmed) ? null : urlOf(trimmed);
  // A name before an @ makes an e-mail address, or a stranger's server, look like the farm's.
  if (url === null || url.username !== '' || !/^https?:$/.test(url.protocol)) {
    return refuse('not_an_address');
  }
  const isSafe = url.protocol === 'https:' || allowHttp || LOOPBACK.test(url.hostname);
  return isSafe ? accept(url.origin) : refuse('not_https');
}
