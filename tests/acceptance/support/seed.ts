import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { seedDemoFolder } from '@harvest/server/testing';

import { midMorningZone } from '../../support/morning.ts';

export const seedMorningFarm = (folder) =>
  seedDemoFolder(folder, { workers: 120, historyDays: 14, timeZone: midMorningZone() });

/** Makes the demo farm once, for each test to take a copy of. */
export default async function seedDemoFarm() {
  const folder = mkdtempSync(join(tmpdir(), 'harvest-seed-'));
  await seedMorningFarm(folder);
  process.env.SEEDED_FARM = folder;
  return () => rmSync(folder, { recursive: true });
}
