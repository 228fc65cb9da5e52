import { bluetooth } from './fakes/ble-manager.ts';
import { camera } from './fakes/camera.tsx';
import { shareSheet } from './fakes/files.ts';
import { biometrics } from './fakes/local-authentication.ts';
import { gps } from './fakes/location.ts';
import { network } from './fakes/net-info.ts';
import { permissions } from './fakes/permissions.ts';
import { keychain } from './fakes/secure-store.ts';
import { speaker } from './fakes/speaker.ts';
import { disk } from './fakes/sqlite.ts';
import { system } from './fakes/system.ts';

/** What a test can do to the phone, and see of it. */
export const phone = {
  biometrics,
  bluetooth,
  camera,
  disk,
  gps,
  keychain,
  network,
  permissions,
  shareSheet,
  speaker,
  system,
};

/** Makes it a new phone, in front and online, whose user allows whatever is asked. */
export function resetPhone(): void {
  for (const part of Object.values(phone)) part.reset();
}
