import { seriousFaultsOn } from './support/axe.ts';
import { translationsOf } from './support/catalogue.ts';
import { expect, test } from './support/fixtures.ts';
import { layoutFaultsOn } from './support/layout.ts';
import { tour } from './support/tour.ts';

const TRANSLATIONS = translationsOf('mobile');

const wordsOf = (text) => text.toLowerCase().match(/\p{L}{2,}/gu) ?? [];
/** Without the names of values and the keywords of plurals. */
const spoken = (message) => message.replace(/\{\w+(\}|, plural,)|(one|other) \{/g, ' ');

/** Everything that a sighted user reads, and everything that a screen reader says. */
const textsOn = (page) =>
  page.evaluate(() => [
    document.body.innerText,
    ...[...document.querySelectorAll('[aria-label], [placeholder]')].map(
      (each) => each.ariaLabel ?? each.placeholder,
    ),
  ]);

test('check 11: in Afrikaans every screen is in Afrikaans, and nothing is cut off', async ({
  launchPhone,
  farm,
}) => {
  test.slow();
  const yesterday = new Date(Date.parse(farm.instruction.date) - 86_400_000)
    .toISOString()
    .slice(0, 10);
  const farmData = JSON.stringify([
    farm.roster.map((worker) => worker.name),
    farm.teams.map((team) => team.name),
    (await farm.get('/instructions')).instructions.map(({ blockName, crop }) => [blockName, crop]),
    (await farm.get(`/instructions?date=${yesterday}`)).instructions.map(({ blockName, crop }) => [
      blockName,
      crop,
    ]),
  ]);
  const afrikaans = new Set([
    ...TRANSLATIONS.flatMap(([, message]) => wordsOf(spoken(message))),
    ...wordsOf(farmData),
  ]);
  const english = new Set(
    TRANSLATIONS.flatMap(([message]) => wordsOf(spoken(message))).filter(
      (word) => !afrikaans.has(word),
    ),
  );
  expect([...english]).toEqual(expect.arrayContaining(['save', 'bag', 'the', 'waiting', 'wed']));

  await tour(await launchPhone('afrikaans', { language: 'af' }), farm, 'af', async (name, page) => {
    // Format ids, a scale's raw report, an error's own text and an e-mail address are for programmers, or are data.
    const technical = await page.getByTestId('technical').allInnerTexts();
    const text = technical
      .reduce((all, part) => all.replace(part, ''), (await textsOn(page)).join('\n'))
      .replace(/\S+@\S+|Demo Farm/g, '');
    expect
      .soft(
        wordsOf(text).filter((word) => english.has(word)),
        name,
      )
      .toEqual([]);
    expect.soft(await layoutFaultsOn(page), name).toEqual([]);
    expect.soft(await page.locator('html').getAttribute('lang'), name).toBe('af');
  });
});

test('axe finds no serious fault on any screen, and nothing is too small to tap', async ({
  phone,
  farm,
}) => {
  test.slow();
  await tour(phone, farm, 'en', async (name, page) => {
    expect.soft(await seriousFaultsOn(page), name).toEqual([]);
    expect.soft(await layoutFaultsOn(page), name).toEqual([]);
  });
});

test('the language that is chosen in Settings outlives a relaunch, whatever the phone speaks', async ({
  phone,
}) => {
  await phone.open();
  await phone.signIn();
  await phone.tap('Settings');
  await phone.page.getByRole('radio', { name: 'Afrikaans' }).click();
  await expect(phone.page.getByRole('heading', { name: 'Instellings' })).toBeVisible();
  await phone.page.reload();
  await expect(phone.page.getByRole('button', { name: 'Meld aan' })).toBeVisible();
});
