import type { Ports } from '../ports.ts';
import type { Services } from '../services/services.ts';
import { createLocalAuth } from './local-auth.ts';
import { createLocalSync } from './local-sync.ts';

export { LOCAL_PASSWORD } from './sample-farm.ts';

/** A sample farm that needs no server, for development and tests. No release build has it. */
export function createLocalServices(ports: Pick<Ports, 'clock' | 'randomBytes'>): Services {
  return {
    address: 'local',
    auth: createLocalAuth(ports.clock),
    sync: createLocalSync(ports),
    isReachable: () => Promise.resolve(true),
  };
}
