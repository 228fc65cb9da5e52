// Retakes the manual's pictures. `npm run screenshots -- FOLDER LANGUAGE` takes every screen there instead.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { launchBrowser } from '../support/browser.ts';
import { startFarm } from './support/farm.ts';
import { openOffice } from './support/office.ts';
import { tourEmptyOffice, tourOffice } from './support/office-tour.ts';
import { operate } from './support/phone.ts';
import { startServer } from '../support/server.ts';
import { seedMorningFarm } from './support/seed.ts';
import { tour } from './support/tour.ts';

const IN_THE_MANUAL = [
  'instructions',
  'recording',
  'hands-free',
  'scale-confirm',
  'pace',
  'roll-call',
  'hand-in',
  'office-yesterday',
  'office-import-preview',
  'office-review',
  'office-pay-closed',
];
const [everyScreenTo, language = 'en'] = process.argv.slice(2);
const target = everyScreenTo ?? fileURLToPath(new URL('../../docs/pictures', import.meta.url));
const scratch = mkdtempSync(join(tmpdir(), 'harvest-screenshots-'));

const shooting = (prefix) => async (name, page) => {
  if (everyScreenTo || IN_THE_MANUAL.includes(prefix + name))
    await page.screenshot({ path: join(target, `${prefix}${name}.png`) });
};

async function shootPhone() {
  const farm = await startFarm(join(scratch, 'phone-farm'));
  const browser = await launchBrowser(join(scratch, 'phone'), {
    locale: `${language}-ZA`,
    deviceScaleFactor: 2,
  });
  await tour(operate(browser, farm, language), farm, language, shooting('')).finally(() =>
    Promise.all([browser.context.close(), farm.stop()]),
  );
}

async function shootOffice() {
  const [farm, empty] = await Promise.all([
    startFarm(join(scratch, 'office-farm')),
    startServer(join(scratch, 'empty')),
  ]);
  const office = await openOffice(farm.origin, language);
  try {
    await tourEmptyOffice(office, empty.setUpLink, shooting('office-'));
    await tourOffice(office, farm, shooting('office-'));
  } finally {
    await office.browser.close();
    await Promise.all([farm.stop(), empty.stop()]);
  }
}

for (const name of ['phone-farm', 'office-farm']) await seedMorningFarm(join(scratch, name));
const outcomes = await Promise.allSettled([shootPhone(), shootOffice()]);
rmSync(scratch, { recursive: true, force: true });
const failures = outcomes.filter(({ status }) => status === 'rejected');
if (failures.length > 0) throw new AggregateError(failures.map(({ reason }) => reason));
