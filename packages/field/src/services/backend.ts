import { callRoute, routes } from '@harvest/domain';

import type { Clock } from '../ports.ts';
import { createSender, type Fetch } from './http.ts';
import type { Services } from './services.ts';

/** The services of a real server, over HTTP. */
export function createBackend(address: string, fetch: Fetch, clock: Clock): Services {
  const send = createSender(address, fetch, clock);
  return {
    address,
    isReachable: async () => (await callRoute(send, routes.health, {})).ok,
    auth: {
      signIn: (body) => callRoute(send, routes.login, { body }),
      refresh: (refreshToken) => callRoute(send, routes.refresh, { body: { refreshToken } }),
      signOut: (refreshToken) => callRoute(send, routes.logout, { body: { refreshToken } }),
    },
    sync: {
      listInstructions: (input, token) => callRoute(send, routes.listInstructions, input, token),
      getInstruction: (input, token) => callRoute(send, routes.getInstruction, input, token),
      checkOut: (input, token) => callRoute(send, routes.checkOut, input, token),
      uploadBags: (input, token) => callRoute(send, routes.uploadBags, input, token),
      pullBags: (input, token) => callRoute(send, routes.pullBags, input, token),
      handIn: (input, token) => callRoute(send, routes.handIn, input, token),
    },
  };
}
