import { MANAGER, SUPERVISOR } from './support/farm.ts';
import { expect, test } from './support/fixtures.ts';

const WRITE_ACTIONS = /^(check out|record|save|scan|open bin|change bin|fill|confirm|void|move)/i;

test('check 9: a manager reads a past instruction, and finds nothing that writes', async ({
  phone,
  farm,
}) => {
  const { page } = phone;
  const yesterday = new Date(Date.parse(farm.instruction.date) - 86_400_000)
    .toISOString()
    .slice(0, 10);
  const [past] = (await farm.get(`/instructions?date=${yesterday}`)).instructions;
  const { totals } = await farm.get(`/instructions/${past.id}/summary`);
  const writes = [];
  page.on(
    'request',
    (request) =>
      request.method() !== 'GET' && !request.url().includes('/auth/') && writes.push(request.url()),
  );
  const expectReadOnly = async (shown) => {
    await expect(shown.first()).toBeVisible();
    await expect(
      page
        .getByRole('button', { name: WRITE_ACTIONS })
        .or(page.getByRole('tab', { name: WRITE_ACTIONS })),
    ).toHaveCount(0);
  };

  await phone.open();
  await phone.signIn(MANAGER);
  await expectReadOnly(page.getByRole('button', { name: /^View/ }));
  await phone.tap('Previous day');
  await phone.tap('View {title}', { title: `${past.blockName} · ${past.crop}` });
  await expectReadOnly(phone.text('Target per worker'));
  await phone.openTab('Bins');
  await expectReadOnly(page.getByRole('group', { name: /^Bin / }));
  await phone.openTab('Pace');
  await expectReadOnly(page.getByText(/^Last synced/));
  await phone.openTab('Totals');
  await expectReadOnly(
    page.getByRole('group', {
      name: new RegExp(`^${String(totals.bags).replace(/\B(?=\d{3}$)/, '\\s')} bags$`),
    }),
  );
  expect(writes).toEqual([]);
});

test('check 10: after a password sign-in with biometrics on, a relaunch with no signal unlocks by fingerprint', async ({
  phone,
  farm,
}) => {
  const recognise = await phone.addFingerprintReader();
  await phone.open();
  await phone.signIn();
  await phone.tap('Turn on');
  await expect(phone.button('Turn on')).toBeHidden();
  await phone.checkOut();
  await phone.installed();

  await phone.setSignal(false);
  await phone.page.goto('about:blank');
  await phone.open();
  await recognise(false);
  await phone.tap('Use fingerprint or face');
  await expect(phone.text('Not recognised. Try again.')).toBeVisible();
  await recognise(true);
  await phone.tap('Use fingerprint or face');
  await phone.enterNumber(farm.pickers[0].workerNumber);
  await expect(phone.page.getByText(farm.pickers[0].name)).toBeVisible();
});

test('sign-in says whether the password is wrong, the account is disabled or there is no signal', async ({
  phone,
}) => {
  const alert = phone.page.getByRole('alert');
  await phone.open();
  await phone.typeCredentials(SUPERVISOR, 'a guess');
  await expect(alert).toHaveText('Wrong e-mail or password.');
  await phone.typeCredentials('disabled@demo.example');
  await expect(alert).toHaveText('This account is disabled. Ask your administrator.');
  await phone.setSignal(false);
  await phone.typeCredentials(SUPERVISOR);
  await expect(alert).toContainText('No connection.');
});

test('the browser build can be installed, and asks to keep its storage', async ({ phone }) => {
  await phone.context.addInitScript(() => {
    const persist = navigator.storage?.persist.bind(navigator.storage);
    if (persist) navigator.storage.persist = () => ((globalThis.askedToPersist = true), persist());
  });
  await phone.open();
  expect(await phone.installed()).toMatch(/\/app\/$/);
  const session = await phone.context.newCDPSession(phone.page);
  expect((await session.send('Page.getInstallabilityErrors')).installabilityErrors).toEqual([]);
  expect(await phone.page.evaluate(() => globalThis.askedToPersist)).toBe(true);
});

test('a manager whose bags cannot be fetched is told so, and is shown no totals', async ({
  launchPhone,
}) => {
  const phone = await launchPhone('manager', { serviceWorkers: 'block' });
  await phone.open();
  await phone.signIn(MANAGER);
  await phone.page.route(/\/bags\?/, (route) => route.abort());
  await phone.tap('Previous day');
  await expect(phone.text('Handed in').first()).toBeVisible();
  await phone.buttonStarting('View').first().click();
  await phone.openTab('Totals');
  await expect(phone.text('The bags could not be fetched')).toBeVisible();
  await expect(phone.page.getByText(/below the/)).toBeHidden();
  await phone.page.unrouteAll();
  await expect(phone.page.getByText(/below the/)).toBeVisible();
});
