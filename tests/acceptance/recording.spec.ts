import { ORCHARD } from '../support/browser.ts';
import { expect, test } from './support/fixtures.ts';

const A_MINUTE = { timeout: 60_000 };

test("check 1: checking out today's instruction opens Recording, with the roster on the phone", async ({
  phone,
  farm,
}) => {
  await phone.open();
  await phone.signIn();
  await phone.checkOut();
  expect((await farm.details()).instruction.status).toBe('checked_out');

  await phone.setSignal(false);
  const picker = farm.pickers.at(-1);
  await phone.enterNumber(picker.workerNumber);
  await expect(phone.page.getByText(picker.name)).toBeVisible();
  await expect(
    phone.page.getByText(farm.teams.find((team) => team.id === picker.teamId).name),
  ).toBeVisible();
});

test('check 2: a scanned tag and a stable 12.40 kg save a bag with its worker, bin, time and place', async ({
  phone,
  farm,
}) => {
  const [picker] = farm.pickers;
  await phone.start();
  await expect(phone.waiting(0)).toBeVisible();
  await phone.weigh('12.40');
  await phone.scan(picker.tagCode);
  const before = Date.now();
  await phone.tap('Save');
  await expect(phone.waiting(1)).toBeVisible();
  const after = Date.now();
  await expect(phone.savedCard).toContainText('12.40');

  await expect(phone.waiting(0)).toBeVisible(A_MINUTE);
  const [bag, ...others] = await farm.bags();
  const { bins } = await farm.details();
  expect(others).toEqual([]);
  expect(bins).toMatchObject([{ binNumber: 'A1', filledKg: 12.4 }]);
  expect(bag).toMatchObject({
    workerId: picker.id,
    weightKg: 12.4,
    binId: bins[0].id,
    source: 'scale',
    identifiedBy: 'tag',
    lat: ORCHARD.latitude,
    lon: ORCHARD.longitude,
    status: 'counted',
  });
  expect(Date.parse(bag.recordedAt)).toBeGreaterThanOrEqual(before);
  expect(Date.parse(bag.recordedAt)).toBeLessThanOrEqual(after);
});

test('check 4: an unknown worker number shows "Worker not found", and Save is disabled', async ({
  phone,
}) => {
  await phone.start();
  await phone.weigh('12.40');
  await phone.enterNumber('98765');
  await expect(phone.text('Worker not found')).toBeVisible();
  await expect(phone.buttonStarting('Save')).toBeDisabled();
});

test('check 5: Save is disabled at 0 kg, while the bag swings and when the scale is off', async ({
  phone,
  farm,
}) => {
  const save = phone.buttonStarting('Save');
  await phone.start();
  await phone.scan(farm.pickers[0].tagCode);
  await expect(save).toBeDisabled();
  await expect(save).toContainText('Put the bag on the scale');

  await phone.toggle('Swing').click();
  await phone.simulator.load('12.40');
  await expect(save).toContainText('Wait until the weight is stable');
  await phone.page.waitForTimeout(2000);
  await expect(save).toBeDisabled();

  await phone.toggle('Swing').click();
  await expect(save).toBeEnabled();
  await phone.toggle('Off').click();
  await expect(phone.button('Scale disconnected')).toBeVisible();
  await expect(save).toBeDisabled();
  await phone.toggle('Off').click();
  await expect(save).toBeEnabled({ timeout: 15_000 });
});

test('check 6: a bag that takes the bin from 95% past 100% warns, and Change bin opens the next', async ({
  phone,
  farm,
}) => {
  expect(farm.instruction.binCapacityKg).toBe(400);
  await phone.start();
  for (const picker of farm.pickers.slice(0, 8)) await phone.saveBag(picker, '47.5');
  await expect(phone.page.getByText('380 / 400 kg')).toBeVisible();
  await expect(phone.button('Change bin')).toBeHidden();

  await phone.saveBag(farm.pickers[8], '24');
  await expect(phone.text('Bin {number} is full', { number: 'A1' })).toBeVisible();
  await phone.tap('Change bin');
  await phone.openTab('Bins');
  await expect(phone.page.getByRole('group', { name: 'Bin A1' })).toContainText(
    /Full.*404 \/ 400 kg/,
  );
  await expect(phone.page.getByRole('group', { name: 'Bin A2' })).toContainText(
    /Filling.*0 \/ 400 kg/,
  );
  await expect
    .poll(async () =>
      (await farm.details()).bins.map((bin) => `${bin.binNumber} ${bin.status}`).sort(),
    )
    .toEqual(['A1 full', 'A2 filling']);
});

test('check 12: with location denied a bag is saved with no location, under a banner', async ({
  launchPhone,
  farm,
}) => {
  const phone = await launchPhone('no-location', { permissions: ['camera'] });
  await phone.start();
  await phone.saveBag(farm.pickers[0], '12.40');
  await expect(phone.text('Location is off. Bags still save.')).toBeVisible();
  await phone.openTab('Hand in');
  await expect
    .poll(farm.bags)
    .toMatchObject([{ weightKg: 12.4, lat: null, lon: null, accuracyM: null }]);
});

test('with the camera denied, a bag is recorded by number, undone, typed by hand, moved and voided', async ({
  launchPhone,
  farm,
}) => {
  const phone = await launchPhone('no-camera', { permissions: ['geolocation'] });
  const [first, second] = farm.pickers;
  await phone.start();
  await phone.tap('Scan tag');
  await expect(
    phone.page.getByText('The app may not use the camera. Use Enter number.'),
  ).toBeVisible();
  await phone.enterNumber(first.workerNumber);
  await phone.weigh('9');
  await phone.tap('Save');
  await phone.page.getByRole('button', { name: new RegExp(`^Undo [1-9] ${first.name}$`) }).click();
  await expect(phone.waiting(0)).toBeVisible();

  await phone.enterNumber(first.workerNumber);
  await phone.tap('Manual weight');
  await phone.field('Weight in kg').fill('12,40');
  await phone.tap('Use this weight');
  await phone.tap('Save');

  await phone.openTab('Bags');
  await phone.page.getByRole('button', { name: first.name }).click();
  await phone.tap('Move to another worker');
  await phone.page
    .getByRole('dialog')
    .getByLabel('Search by name or number')
    .fill(second.workerNumber);
  await phone.page.getByRole('dialog').getByRole('button', { name: second.name }).click();
  await phone.tap('Move to {name}', { name: second.name });
  const live = async () => (await farm.bags()).filter((bag) => !bag.deleted);
  await expect
    .poll(live)
    .toMatchObject([{ workerId: second.id, weightKg: 12.4, source: 'manual' }]);

  await phone.field('Search by name or number').fill(second.workerNumber);
  await expect(phone.page.getByText(first.name)).toBeHidden();
  await phone.page.getByRole('button', { name: second.name }).click();
  await phone.tap('Void this bag');
  await phone.tap('Yes, void it');
  await expect.poll(live).toEqual([]);
  expect(await farm.bags()).toHaveLength(2);
});

test('a bin takes the number on its label', async ({ phone, farm }) => {
  await phone.start();
  await phone.openTab('Bins');
  phone.camera.show('006001');
  await phone.tap('Scan bin number');
  await expect(phone.field('Bin number')).toHaveValue('006001');
  await phone.tap('Open this bin');
  await expect.poll(async () => (await farm.details()).bins.at(-1).binNumber).toBe('006001');
});

test("a reader that types like a keyboard gives a bin's number too", async ({ phone }) => {
  await phone.start();
  await phone.openTab('Bins');
  await phone.tap('Scan bin number');
  await expect(phone.field('Bin number')).toBeVisible();
  await phone.page.keyboard.type('K1234\n');
  await phone.tap('Open this bin');
  await expect(phone.text('Bin {number}', { number: 'K1234' })).toBeVisible();
});

test('a double tap does not answer the question that its first half raised', async ({
  phone,
  farm,
}) => {
  const [picker, other] = farm.pickers;
  const doubleTap = (button) => button.dblclick({ delay: 30 });
  const naming = (within, { name }) => within.getByRole('button', { name }).first();
  await phone.start();
  await phone.saveBag(picker, 12.4);
  await phone.weigh(13);
  await doubleTap(phone.button('Enter number'));
  await expect(phone.field('Worker number')).toHaveValue('');
  await phone.field('Worker number').fill(picker.workerNumber);
  await phone.tap('Use this number');
  await doubleTap(phone.button('Save'));
  await phone.tap('Yes, save it');
  await expect(phone.savedCard).toContainText('25.40');

  await phone.openTab('Bags');
  await naming(phone.page, picker).click();
  await phone.tap('Move to another worker');
  const sheet = phone.page.getByRole('dialog');
  await sheet.locator('input').fill(other.name);
  await doubleTap(naming(sheet, other));
  await phone.tap('Move to {name}', other);
});
