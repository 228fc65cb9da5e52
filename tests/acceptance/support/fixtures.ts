import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { test as base, expect } from '@playwright/test';

import { launchBrowser } from '../../support/browser.ts';
import { startFarm } from './farm.ts';
import { openOffice } from './office.ts';
import { operate } from './phone.ts';
import { startServer } from '../../support/server.ts';

/** Notes what no page may do: throw, break its content security policy, or call another host. */
function watch(context, faults) {
  context.on('weberror', (error) => faults.push(String(error.error())));
  context.on('console', (message) => {
    if (message.text().includes('Content Security Policy')) faults.push(message.text());
  });
  context.on('request', (request) => {
    if (/^https?:(?!\/\/localhost:)/.test(request.url())) faults.push(request.url());
  });
}

/** Each test has its own server, phones and office computer. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  async folder({}, provide) {
    const folder = mkdtempSync(join(tmpdir(), 'harvest-acceptance-'));
    await provide(folder);
    rmSync(folder, { recursive: true, force: true, maxRetries: 5 });
  },
  async farm({ folder }, provide) {
    cpSync(process.env.SEEDED_FARM, join(folder, 'farm'), { recursive: true });
    const farm = await startFarm(join(folder, 'farm'));
    await provide(farm);
    await farm.stop();
  },
  /** The same name gives the same phone again, with all that it had stored. */
  async launchPhone({ folder, farm }, provide) {
    const contexts = [];
    const faults = [];
    await provide(async (name, { language = 'en', ...options } = {}) => {
      const browser = await launchBrowser(join(folder, name), {
        locale: `${language}-ZA`,
        ...options,
      });
      contexts.push(browser.context);
      watch(browser.context, faults);
      return operate(browser, farm, language);
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },
  async emptyServer({ folder }, provide) {
    const server = await startServer(join(folder, 'empty'));
    await provide(server);
    await server.stop();
  },
  // eslint-disable-next-line no-empty-pattern -- as above
  async launchOffice({}, provide) {
    const browsers = [];
    const faults = [];
    await provide(async ({ origin }, language) => {
      const office = await openOffice(origin, language);
      browsers.push(office.browser);
      watch(office.context, faults);
      return office;
    });
    await Promise.all(browsers.map((browser) => browser.close()));
    expect(faults).toEqual([]);
  },
  async phone({ launchPhone }, provide) {
    await provide(await launchPhone('first'));
  },
});

export { expect };
