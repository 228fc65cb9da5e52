import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import {
  chromium,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';

import { chromiumLaunchOptions } from './chromium.ts';
import { createCamera, type Camera } from './camera.ts';

export const ORCHARD = { latitude: -33.93, longitude: 18.86, accuracy: 5 };

export interface PhoneBrowser {
  context: BrowserContext;
  page: Page;
  camera: Camera;
  /** Ends every one of this browser's processes at once, as a flat battery would. */
  kill: () => Promise<void>;
  /** Gives the phone a fingerprint reader, and returns the means to make it accept or refuse. */
  addFingerprintReader: () => Promise<(isUserVerified: boolean) => Promise<unknown>>;
}

/** Chromium as a small phone, with a profile that outlives it, a camera and a place. */
export async function launchBrowser(
  folder: string,
  { permissions = ['camera', 'geolocation'], ...options }: BrowserContextOptions = {},
): Promise<PhoneBrowser> {
  mkdirSync(folder, { recursive: true });
  const camera = createCamera(join(folder, 'camera.y4m'));
  const launchOptions = chromiumLaunchOptions();
  // The headless shell has no prompt of its own for the camera.
  const answer = permissions.includes('camera') ? '' : '=deny';
  const context = await chromium.launchPersistentContext(join(folder, 'profile'), {
    ...launchOptions,
    args: [...launchOptions.args, ...camera.args, `--use-fake-ui-for-media-stream${answer}`],
    viewport: { width: 360, height: 640 },
    locale: 'en-ZA',
    geolocation: ORCHARD,
    permissions,
    ...options,
  });
  const page = context.pages()[0] ?? (await context.newPage());

  return {
    context,
    page,
    camera,
    async kill() {
      const session = await context.browser()?.newBrowserCDPSession();
      if (session === undefined) throw new Error('The browser has closed.');
      const { processInfo } = await session.send('SystemInfo.getProcessInfo');
      const closed = context.waitForEvent('close');
      const browserLast = processInfo.sort(
        (a, b) => Number(a.type === 'browser') - Number(b.type === 'browser'),
      );
      for (const { id } of browserLast) process.kill(id, 'SIGKILL');
      await closed;
    },
    async addFingerprintReader() {
      const session = await context.newCDPSession(page);
      await session.send('WebAuthn.enable');
      const { authenticatorId } = await session.send('WebAuthn.addVirtualAuthenticator', {
        options: {
          protocol: 'ctap2',
          transport: 'internal',
          hasResidentKey: true,
          hasUserVerification: true,
          isUserVerified: true,
        },
      });
      return (isUserVerified) =>
        session.send('WebAuthn.setUserVerified', { authenticatorId, isUserVerified });
    },
  };
}
