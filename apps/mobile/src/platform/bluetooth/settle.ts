import { TransportError } from '@harvest/scale';

import { clock } from '../clock.ts';

/** iOS and browsers wait for ever for a scale that is switched off. */
export const RADIO_TIMEOUT_MS = 10_000;

/** The radio's errors are often bare strings, and none says more than that the scale is out of reach. */
export function asTransportError(cause: unknown): TransportError {
  return cause instanceof TransportError ? cause : new TransportError('unreachable', { cause });
}

/** The work's result, or a `TransportError` if it fails or takes too long. */
export function settle<Value>(work: Promise<Value>): Promise<Value> {
  return new Promise((resolve, reject) => {
    const fail = (cause: unknown): void => {
      reject(asTransportError(cause));
    };
    const cancel = clock.after(RADIO_TIMEOUT_MS, () => {
      fail(new Error('The radio did not answer.'));
    });
    void work.then(resolve, fail).finally(cancel);
  });
}
