import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { seriousFaultsOn } from './support/axe.ts';
import { launchBrowser } from '../support/browser.ts';
import { addBluetoothScale } from './support/bluetooth-scale.ts';
import { PASSWORD } from './support/farm.ts';
import { expect, test } from './support/fixtures.ts';
import { csvFile, tourEmptyOffice, tourOffice } from './support/office-tour.ts';
import { operate } from './support/phone.ts';

const ROSTER = [
  'Werkernommer;Naam;Van;Span',
  ...Array.from(
    { length: 600 },
    (_, index) =>
      `${String(index + 1).padStart(4, '0')};Zoë;Nel ${index + 1};Span ${Math.floor(index / 40) + 1}`,
  ),
];

/** The middle tag of a page, as scissors would cut it: its picture, and the text on it. */
function cutTag(pdf, page) {
  const [width, height] = [288, 400];
  const cut = [
    '-f',
    page,
    '-l',
    page,
    '-r',
    115.2,
    '-x',
    332,
    '-y',
    474,
    '-W',
    width,
    '-H',
    height,
  ];
  const picture = execFileSync('pdftoppm', ['-gray', ...cut.map(String), pdf]);
  return {
    picture: { width, height, pixels: picture.subarray(-width * height) },
    text: execFileSync('pdftotext', [...cut.map(String).with(5, '115'), pdf, '-']).toString(),
  };
}

test('from an empty database to a first bag, with a tag cut from the printed sheet', async ({
  emptyServer,
  launchOffice,
  folder,
}) => {
  const office = await launchOffice(emptyServer);
  await office.setUp(emptyServer.setUpLink);
  await office.named('link', 'Import your workers, and print their tags').click();
  await office.chooseFile('Choose a file', csvFile(ROSTER));
  await office.page.getByRole('button', { name: 'Import 600 workers' }).click();
  const tag = cutTag(await office.download(() => office.click('Print all tags')), 7);
  const [name] = /Zoë Nel \d+/.exec(tag.text);
  const workerNumber = name.split(' ')[2].padStart(4, '0');
  expect(tag.text).toContain(workerNumber);

  await office.go('Blocks');
  await office.click('Add a block');
  await office.submit({ Name: 'Rivierblok', Crop: 'Pere', Hectares: '2.5' });
  await office.go('Accounts');
  await office.click('Add an account');
  await office.submit({
    Name: 'Jan Roux',
    'E-mail': 'jan@kleinrivier.example',
    'New password': PASSWORD,
  });
  await office.go('Instructions');
  await office.click('Add an instruction');
  await office.field('Block').selectOption('Rivierblok · Pere');
  await office.dialog.getByLabel('Span 2', { exact: true }).check();
  await office.submit({ 'Empty bag (tare), kg': '0.4' });
  await office.go('Today');
  const row = office.page.getByRole('row').filter({ hasText: 'Rivierblok' });
  await expect(row).toBeVisible();

  const phone = operate(await launchBrowser(join(folder, 'phone')), {
    origin: emptyServer.origin,
    instruction: { blockName: 'Rivierblok', crop: 'Pere' },
  });
  const hang = await addBluetoothScale(phone.page);
  await phone.open();
  await phone.signIn('jan@kleinrivier.example');
  await phone.checkOut();
  await phone.tap('Open bin {number}', { number: 'A1' });
  await phone.tap('No scale paired');
  await phone.tap('Search for scales');
  await phone.page.getByRole('button', { name: 'Shed scale' }).click();
  await hang('13.40');
  await phone.tap('Yes, it is the same');
  await phone.scan(tag.picture);
  await phone.tap('Save');
  await expect(phone.savedCard).toContainText(name);
  await expect(row.getByRole('cell', { name: '13', exact: true })).toBeVisible({ timeout: 45_000 });
  await expect(row).toContainText('Jan Roux');
  await expect(office.page.getByText('bin', { exact: true })).toBeVisible();
  await phone.context.close();

  await office.go('Reports');
  await expect(office.text('Not complete. These figures can still change.')).toBeVisible();
  await office.click('Export every bag');
  const csv = await office.download(() => office.named('menuitem', 'CSV with semicolons').click());
  const bags = readFileSync(csv, 'utf8')
    .split('\r\n')
    .filter((line) => line.includes(name));
  expect(bags).toEqual([expect.stringMatching(new RegExp(`${workerNumber}.*;13(,0+)?;`))]);
});

test("the office's void, paper bags and reassignment reach the phone's totals", async ({
  farm,
  phone,
  launchOffice,
}) => {
  const [first, second] = farm.pickers;
  await phone.start();
  await farm.uploadFromColleague([
    { workerId: first.id, weightKg: 11.11 },
    { workerId: first.id, weightKg: 12.22 },
  ]);
  const office = await launchOffice(farm);
  const chooseSecond = async () => {
    await office.dialog.getByRole('combobox', { name: 'Worker' }).fill(second.name);
    await office.page.getByRole('listbox').getByRole('option', { name: second.name }).click();
  };
  await office.signIn('admin@demo.example');
  await office.page.goto(`${farm.origin}/office/instructions/${farm.instruction.id}?show=bags`);
  await office.act('11.11', 'Void bag');
  await office.submit({ Reason: 'Weighed twice' });
  await office.act('12.22', 'Reassign bag');
  await chooseSecond();
  await office.submit({ Reason: 'Wrong tag' });
  await office.click('Enter bags from paper');
  await chooseSecond();
  await office.submit({ 'Weights in kg': '20,5 21', 'Bin number': 'P1', Reason: 'Flat battery' });
  await office.go('Audit trail');
  await expect(office.page.getByRole('table')).toContainText(
    /Flat battery.*Wrong tag.*Weighed twice/,
  );

  await phone.page.reload();
  await phone.signIn();
  await phone.enterNumber(second.workerNumber);
  await expect(phone.page.getByText(/\b53(\.7\d?)? kg/).first()).toBeVisible({ timeout: 45_000 });
});

for (const language of ['en', 'af']) {
  async function check(name, page) {
    expect.soft(await seriousFaultsOn(page), name).toEqual([]);
    const { lang, overflow } = await page.locator('html').evaluate((html) => ({
      lang: html.lang,
      overflow: html.scrollWidth - html.clientWidth,
    }));
    expect.soft({ lang, overflow }, name).toEqual({ lang: language, overflow: 0 });
  }

  test(`axe finds no serious fault in an empty console, in ${language}`, async ({
    emptyServer,
    launchOffice,
  }) => {
    await tourEmptyOffice(await launchOffice(emptyServer, language), emptyServer.setUpLink, check);
  });

  test(`axe finds no serious fault in a busy console, in ${language}`, async ({
    farm,
    launchOffice,
  }) => {
    test.slow();
    await tourOffice(await launchOffice(farm, language), farm, check);
  });
}
