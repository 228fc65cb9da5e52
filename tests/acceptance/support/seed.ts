import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { startServer } from '../../support/server.ts';

/** Has the real command make the demo farm once, for each test to take a copy of. */
export default async function seedDemoFarm() {
  const folder = mkdtempSync(join(tmpdir(), 'harvest-seed-'));
  await (await startServer(folder, '--demo', '--keep-backups', '0')).stop();
  process.env.SEEDED_FARM = folder;
  return () => rmSync(folder, { recursive: true });
}
