import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import readWorkbook from 'read-excel-file/node';

import { expect, test } from './support/fixtures.ts';

/** Steps the chooser from wherever it starts to its earliest time, and from there to a whole hour. */
async function setHour(phone, hour) {
  const shown = phone.page.getByRole('timer');
  while ((await shown.innerText()) !== '07:05') await phone.tap('−{minutes} min', { minutes: 60 });
  for (let at = 7; at < hour; at += 1) await phone.tap('+{minutes} min', { minutes: 60 });
  await phone.tap('−{minutes} min', { minutes: 5 });
}

test('from a roll call and bags with no signal to the exported sheet and a statement', async ({
  phone,
  farm,
  launchOffice,
}) => {
  const [ann, ben, cas, dan] = farm.pickers;
  const { date, blockName } = farm.instruction;
  const office = await launchOffice(farm);
  await office.signIn('admin@demo.example');
  await office.page.goto(`${farm.origin}/office/pay/rates?from=${date}&to=${date}`);
  await office.act(blockName, 'Set rate');
  await office.submit({ 'Rand per kg': '4,50' });

  await phone.start();
  await phone.setSignal(false);
  await phone.openTab('Roll call');
  await phone.tap('Everybody is present');
  await phone.page.getByRole('button', { name: cas.name }).click();
  await phone.tap('Absent');
  await phone.page.getByRole('button', { name: ben.name }).click();
  await phone.tap('Came late');
  await setHour(phone, 9);
  await phone.tap('Came at {time}', { time: '09:00' });
  await phone.tap('Rain');
  await setHour(phone, 12);
  await phone.tap('Stopped at {time}', { time: '12:00' });
  await phone.openTab('Record');
  await phone.saveBag(ann, '40.20');
  await phone.saveBag(ben, '12.40');
  await phone.openTab('Hand in');
  await expect(phone.buttonStarting('Confirm hand-in')).toBeDisabled();
  await expect(phone.text('{count} absent', { count: 1 })).toBeVisible();
  await phone.setSignal(true);
  await phone.tap('Confirm hand-in');
  await expect(phone.text('Handed in. You are done with this instruction.')).toBeVisible();

  await office.page.goto(`${farm.origin}/office/pay?from=${date}&to=${date}`);
  // The day's other two blocks were never checked out, which is said and blocks nothing.
  await expect(office.page.getByRole('alert').getByRole('listitem')).toHaveText([
    /^Workers not in a roll call: 40/,
    /^Workers not in a roll call: 40/,
  ]);
  await office.click('Close the pay sheet');
  await office.submit();
  const saved = (menu, item) =>
    office.download(() =>
      office.click(menu).then(() => office.page.getByRole('menuitem', { name: item }).click()),
    );
  const [{ data }, notes] = await readWorkbook(readFileSync(await saved('Export', 'Excel')));
  const rowOf = ({ workerNumber }) =>
    data
      .find(([number]) => number === workerNumber)
      ?.filter((_, column) => [3, 6, 7, 9, 10].includes(column));
  // Hours, kg, earnings, top-up and total. Five hours are owed 151.15, and three are paid as four, 120.92.
  expect([ann, ben, cas, dan].map(rowOf)).toEqual([
    [5, 40.2, 180.9, 0, 180.9],
    [3, 12.4, 55.8, 65.12, 120.92],
    undefined,
    [5, 0, 0, 151.15, 151.15],
  ]);
  expect([data.length, notes.data[1]]).toEqual([farm.pickers.length, ['Closed.']]);
  const pages = execFileSync('pdftotext', ['-layout', await saved('Statements', 'Afrikaans'), '-'])
    .toString()
    .split('\f');
  expect(pages.length).toBe(farm.pickers.length);
  expect(pages[1]).toMatch(
    new RegExp(`${ben.name}[^]+Totaal +3,00 +12,40 +55,80 +0,00 +65,12 +120,92`),
  );
});
