import { addDays, proveBags } from '@harvest/domain';
import { expect } from '@playwright/test';

import { senderTo } from '../../support/colleague.ts';
import { PASSWORD, SECOND_SUPERVISOR, SUPERVISOR } from './farm.ts';
import { pickAMorning } from './tour.ts';

const MENU = [
  'Instructions',
  'Workers',
  'Blocks',
  'Bins',
  'Review',
  'Reports',
  'Pay',
  'Audit trail',
  'Phones',
  'Accounts',
];

export const csvFile = (lines) => ({
  name: 'werkers.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(lines.join('\r\n')),
});

function visiting({ page }, look) {
  return async (name, landmark) => {
    await expect(landmark, name).toBeVisible();
    await expect(page.locator('.mantine-Loader-root:visible')).toHaveCount(0);
    await page.waitForFunction(() =>
      document.getAnimations().every(({ playState }) => playState !== 'running'),
    );
    await look(name, page);
  };
}

async function everyMenuPage(office, visit, prefix) {
  for (const english of MENU) {
    await office.go(english);
    await visit(prefix + english.toLowerCase().replace(' ', '-'), office.named('heading', english));
  }
}

/** Sets a new farm up, and calls `look(name, page)` at each page while it has nothing to show. */
export async function tourEmptyOffice(office, link, look) {
  const visit = visiting(office, look);
  await office.page.goto(link);
  await visit('set-up', office.named('button', 'Create the farm'));
  await office.setUp(link);
  await visit('empty-today', office.text('Five steps to the first bag'));
  await everyMenuPage(office, visit, 'empty-');
  await office.click('Sign out');
  await visit('sign-in', office.named('button', 'Sign in'));
}

async function watching(office, visit) {
  const { page } = office;
  const firstLink = page.getByRole('table').getByRole('link').first();
  await visit('today', page.locator('.recharts-area'));
  await everyMenuPage(office, visit, '');
  await office.go('Today');
  await office.click('Previous day');
  await visit('yesterday', office.text('Handed in').first());
  await firstLink.click();
  await visit('instruction', office.named('tab', 'Bags'));
  for (const tab of ['Bags', 'Phones', 'Bins']) {
    await office.named('tab', tab).click();
    await visit(`instruction-${tab.toLowerCase()}`, page.getByRole('table'));
  }
  await firstLink.click();
  await visit('bin', office.text('Who picked into it'));
  await firstLink.click();
  await visit('worker', office.named('columnheader', 'Date'));
  await office.go('Reports');
  for (const group of ['Team', 'Block', 'Day']) {
    await page.getByRole('radiogroup').getByText(office.say(group)).click();
    await visit(`report-${group.toLowerCase()}`, office.named('columnheader', group));
  }
}

async function paying(office, farm, visit) {
  const { page } = office;
  const daysAgo = (days) => addDays(farm.instruction.date, -days);
  await page.goto(`${farm.origin}/office/pay?from=${daysAgo(7)}&to=${daysAgo(1)}`);
  await office.click('Close the pay sheet');
  await visit('pay-closing', office.dialog);
  await office.submit();
  await visit('pay-closed', office.text('Closed sheets'));
  await page.getByRole('table').getByRole('link').first().click();
  await visit('pay-worker', office.text('By day, in rand'));
  await page.getByRole('table').getByRole('link').first().click();
  await office.named('tab', 'Hours').click();
  await visit('instruction-hours', office.named('columnheader', 'Marked by'));
  await office.act('0001', 'Correct hours');
  await visit('correct-hours', office.dialog);
  await office.submit({ 'Left at': '17:30', Reason: 'Loaded the lorry' });
  await office.go('Pay');
  await visit('pay-adjusted', office.named('columnheader', 'Of which adjustments'));
  await office.named('link', 'Rates').click();
  await visit('rates', office.named('columnheader', 'Rate'));
  await office.act(farm.instruction.blockName, 'Set rate');
  await office.named('radio', 'The hour, with a bonus above the target').check();
  await visit('set-rate', office.dialog);
  await office.click('Close');
}

async function dialogs(office, visit) {
  async function lookInto(name) {
    await visit(name, office.dialog);
    await office.click('Close');
  }
  for (const [menu, button] of [
    ['Accounts', 'Add an account'],
    ['Accounts', 'Change password'],
    ['Blocks', 'Add a block'],
    ['Workers', 'Add a worker'],
    ['Workers', 'Spare tags'],
    ['Instructions', 'Add an instruction'],
    ['Instructions', 'Copy to another day'],
  ]) {
    await office.go(menu);
    await office.click(button);
    await lookInto(button.toLowerCase().replaceAll(' ', '-'));
  }
  await office.page.getByRole('table').getByRole('link').first().click();
  await office.click('Enter bags from paper');
  await office.click('Enter these bags');
  await lookInto('paper');
}

async function puttingRight(office, visit) {
  await office.go('Review');
  await office.field('Choose all').check();
  await office.click('Dismiss');
  await visit('dismiss', office.dialog);
  await office.submit({ Reason: 'Weighed with the crate' });
  await office.go('Audit trail');
  await visit('audit-entry', office.page.getByText('Weighed with the crate').first());
  await office.go('Workers');
  await office.named('link', 'Import').click();
  await visit('import', office.named('button', 'Choose a file'));
  await office.chooseFile(
    'Choose a file',
    csvFile([
      'Nommer;Naam;Span',
      '9001;Liezl Adams;Nuut',
      '9002;Sipho Dube;Nuut',
      '9002;Jan Roux;',
    ]),
  );
  await visit('import-preview', office.text('To put right first'));
}

/** On the day's last instruction: two supervisors differ on a worker, and one marks again after hand-in. */
async function disagreeOnRollCall(farm) {
  const send = senderTo(farm.origin);
  const post = (method, path, accessToken, body) =>
    send({ method, path, accessToken, json: JSON.stringify(body) }).then(({ text }) =>
      JSON.parse(text),
    );
  const { id: instruction_id } = (await farm.get('/instructions')).instructions.at(-1);
  for (const [email, present] of [
    [SUPERVISOR, false],
    [SECOND_SUPERVISOR, true],
  ]) {
    const { accessToken } = await post('POST', '/auth/login', null, { email, password: PASSWORD });
    const { checkout, roster } = await post('POST', '/checkouts', accessToken, {
      instruction_id,
      device_id: email,
    });
    const mark = (workerId, fields) => {
      const marks = [
        {
          id: crypto.randomUUID(),
          workerId,
          present,
          markedAt: new Date().toISOString(),
          ...fields,
        },
      ];
      return post('PUT', '/bags/batch', accessToken, { checkoutId: checkout.id, bags: [], marks });
    };
    await mark(roster.find(({ teamId }) => teamId !== null).id);
    if (email === SUPERVISOR) continue;
    await post('POST', `/checkouts/${checkout.id}/hand-in`, accessToken, proveBags([]));
    await mark(null, { endTime: '14:00' });
  }
}

/** Calls `look(name, page)` at every page and dialog of a farm that is picking. */
export async function tourOffice(office, farm, look) {
  const visit = visiting(office, look);
  const [{ id: workerId }] = farm.pickers;
  await pickAMorning(farm);
  await farm.uploadFromColleague([
    { workerId, weightKg: 64 },
    { workerId, weightKg: 12.5, source: 'manual' },
  ]);
  await disagreeOnRollCall(farm);
  await office.signIn('admin@demo.example');
  await watching(office, visit);
  await dialogs(office, visit);
  await paying(office, farm, visit);
  await puttingRight(office, visit);
}
