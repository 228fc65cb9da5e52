import { createBackend, type Ports, type Services } from '@harvest/field';

import { builtInServerAddress } from '@/platform/server-address';

export interface Connection {
  builtInAddress: string | null;
  connect(address: string): Services;
}

/** The server's services or, in a development build that asks for them, the bundled ones. */
export async function chooseConnection(ports: Ports): Promise<Connection> {
  // A release build drops this branch, and with it the test accounts.
  if (__DEV__ && process.env.EXPO_PUBLIC_SERVICES === 'local') {
    const services = (await import('@harvest/field/local')).createLocalServices(ports);
    return { builtInAddress: services.address, connect: () => services };
  }
  return {
    builtInAddress: builtInServerAddress,
    connect: (address) => createBackend(address, (url, init) => fetch(url, init), ports.clock),
  };
}
