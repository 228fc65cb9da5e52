import { chromium, expect } from '@playwright/test';

import { chromiumLaunchOptions } from '../../support/chromium.ts';
import { wordsIn } from './catalogue.ts';
import { PASSWORD } from './farm.ts';

/** The console in a desktop browser, worked by the names on its controls in either language. */
export async function openOffice(origin, locale = 'en') {
  const browser = await chromium.launch(chromiumLaunchOptions());
  const context = await browser.newContext({
    viewport: { width: 1280, height: 800 },
    locale: `${locale}-ZA`,
    reducedMotion: 'reduce',
  });
  const page = await context.newPage();
  const say = wordsIn(locale, 'office');
  const dialog = page.getByRole('dialog');
  const named = (role, english, within = page) =>
    within.getByRole(role, { name: say(english), exact: true });

  const office = {
    browser,
    context,
    page,
    say,
    dialog,
    named,
    text: (english, values) => page.getByText(say(english, values), { exact: true }),
    click: (english) => named('button', english).last().click(),
    field: (english) => page.getByLabel(say(english), { exact: true }),
    go: (english) =>
      page
        .getByRole('navigation')
        .getByRole('link', { name: new RegExp(`^${say(english)}`) })
        .click(),
    async fill(fields) {
      for (const [english, value] of Object.entries(fields))
        await office.field(english).fill(value);
    },
    async submit(fields = {}) {
      await office.fill(fields);
      await dialog.locator('[type=submit]').click();
      await expect(dialog).toBeHidden();
    },
    /** Chooses from the menu at the end of the first row that has the text. */
    async act(rowText, english) {
      await page
        .getByRole('row')
        .filter({ hasText: rowText })
        .first()
        .getByRole('button')
        .last()
        .click();
      await named('menuitem', english).click();
    },
    async signIn(email) {
      await page.goto(`${origin}/office/`);
      await office.fill({ 'E-mail': email, Password: PASSWORD });
      await office.click('Sign in');
      await expect(named('button', 'Sign out')).toBeVisible();
    },
    async setUp(link) {
      await page.goto(link);
      await office.fill({
        'Farm name': 'Kleinrivier',
        'Your name': 'Marike Smit',
        'E-mail': 'marike@kleinrivier.example',
        Password: PASSWORD,
      });
      await office.click('Create the farm');
      await expect(office.text('Five steps to the first bag')).toBeVisible();
    },
    async chooseFile(english, file) {
      const chooser = page.waitForEvent('filechooser');
      await office.click(english);
      await (await chooser).setFiles(file);
    },
    /** Gives the path of the file that the action downloads. */
    async download(action) {
      const download = page.waitForEvent('download');
      await action();
      return (await download).path();
    },
  };
  return office;
}
