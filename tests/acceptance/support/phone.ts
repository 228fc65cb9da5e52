import { expect } from '@playwright/test';

import { wordsIn } from './catalogue.ts';
import { PASSWORD, SUPERVISOR } from './farm.ts';

const escaped = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

/** The app in a browser, worked by the names on its controls in either language. */
export function operate(browser, farm, locale = 'en') {
  const { page, camera, context } = browser;
  const say = wordsIn(locale);
  const named = (role, english, values) =>
    page.getByRole(role, { name: say(english, values), exact: true });
  const simulator = page.getByRole('group', { name: say('Simulated scale') });

  const phone = {
    ...browser,
    say,
    button: (english, values) => named('button', english, values),
    /** A disabled button's name goes on to say why. */
    buttonStarting: (english) =>
      page.getByRole('button', { name: new RegExp(`^${escaped(say(english))}( |$)`) }),
    toggle: (english) => named('switch', english),
    field: (english) => page.getByLabel(say(english), { exact: true }).and(page.locator('input')),
    text: (english, values) =>
      page.getByText(say(english, values), { exact: true }).filter({ visible: true }),
    tap: (english, values) => phone.button(english, values).click(),
    openTab: (english) => named('tab', english).click(),
    waiting: (count) => phone.button('{count} waiting', { count }),
    savedCard: page.getByRole('status', { name: say('Saved') }),

    open: () => page.goto(`${farm.origin}/app/`),
    setSignal: (hasSignal) => context.setOffline(!hasSignal),
    /** Waits until the app can open with no signal. */
    installed: () => page.evaluate(async () => (await navigator.serviceWorker.ready).scope),

    async typeCredentials(email, password = PASSWORD) {
      await phone.field('E-mail').fill(email);
      await phone.field('Password').fill(password);
      await phone.tap('Sign in');
    },
    async signIn(email = SUPERVISOR) {
      await phone.typeCredentials(email);
      await expect(phone.field('Password')).toBeHidden();
    },
    async checkOut({ blockName, crop } = farm.instruction) {
      await phone.tap('Check out {title}', { title: `${blockName} · ${crop}` });
      await phone.tap('Check out');
      await expect(phone.button('Enter number')).toBeVisible();
    },
    /** From a new phone to standing at the simulated scale with an open bin. */
    async start(email = SUPERVISOR, binNumber = 'A1') {
      await phone.open();
      await phone.signIn(email);
      await phone.checkOut();
      await phone.tap('Open bin {number}', { number: binNumber });
      await phone.tap('Use the simulated scale');
      await expect(phone.text('Scale empty')).toBeVisible();
    },

    simulator: {
      async load(kg) {
        await phone.field('Simulated weight in kg').fill(String(kg));
        await simulator.getByRole('button', { name: say('Load') }).click();
      },
      async empty() {
        await simulator.getByRole('button', { name: say('Empty') }).click();
        await expect(phone.text('Scale empty')).toBeVisible();
      },
    },
    async weigh(kg) {
      await phone.simulator.empty();
      await phone.simulator.load(kg);
      await expect(phone.text('Stable')).toBeVisible();
    },
    async scan(tagCode) {
      camera.show(tagCode);
      await phone.tap('Scan tag');
      await expect(phone.button('Clear the picker')).toBeVisible();
    },
    async enterNumber(workerNumber) {
      await phone.tap('Enter number');
      for (const digit of workerNumber)
        await page.getByRole('dialog').getByRole('button', { name: digit, exact: true }).click();
      await phone.tap('Use this number');
    },
    async saveBag(worker, kg) {
      await phone.weigh(kg);
      await phone.scan(worker.tagCode);
      await phone.tap('Save');
      await expect(phone.savedCard).toContainText(worker.name);
    },
  };
  return phone;
}
