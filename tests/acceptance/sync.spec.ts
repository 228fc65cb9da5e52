import { SECOND_SUPERVISOR } from './support/farm.ts';
import { expect, test } from './support/fixtures.ts';

const A_MINUTE = { timeout: 60_000 };
const UNDO_WINDOW_MS = 10_000;

const weights = async (farm) => (await farm.bags()).map((bag) => [bag.workerId, bag.weightKg]);

test('check 3: three bags saved with no signal wait, and upload within a minute of its return', async ({
  phone,
  farm,
}) => {
  const [a, b, c] = farm.pickers;
  await phone.start();
  await phone.setSignal(false);
  await phone.saveBag(a, '11.10');
  await phone.saveBag(b, '12.20');
  await phone.saveBag(c, '13.30');
  await phone.page.waitForTimeout(UNDO_WINDOW_MS + 500);
  await phone.waiting(3).click();
  await expect(phone.text('Pending')).toHaveCount(3);
  expect(await farm.bags()).toEqual([]);

  await phone.setSignal(true);
  await expect(phone.waiting(0)).toBeVisible(A_MINUTE);
  expect(await weights(farm)).toEqual([
    [a.id, 11.1],
    [b.id, 12.2],
    [c.id, 13.3],
  ]);
});

test("check 7: two supervisors' bags for one worker add up in one ranking", async ({
  phone,
  launchPhone,
  farm,
}) => {
  const picker = farm.pickers[5];
  const other = await launchPhone('second');
  await phone.start();
  await other.start(SECOND_SUPERVISOR, 'B1');
  await Promise.all([phone.saveBag(picker, '12.40'), other.saveBag(picker, '10.25')]);
  for (const each of [phone, other]) await each.openTab('Pace');
  for (const each of [phone, other]) {
    await expect(each.page.getByRole('group', { name: picker.name })).toContainText(
      `1${picker.name}22.65 kg`,
      A_MINUTE,
    );
  }
});

test('check 8: hand-in is blocked by two pending bags, and shows the totals once they are uploaded', async ({
  phone,
  farm,
}) => {
  const [a, b] = farm.pickers;
  const figure = (name) => phone.page.getByRole('group', { name, exact: true });
  await phone.start();
  await phone.setSignal(false);
  await phone.saveBag(a, '12.40');
  await phone.saveBag(b, '10');
  await phone.openTab('Hand in');
  await expect(
    phone.page.getByText('Hand-in needs signal. 2 bags are safe on this phone'),
  ).toBeVisible();
  await expect(phone.buttonStarting('Confirm hand-in')).toBeDisabled();
  await expect(phone.page.getByText(/^Provisional/)).toBeVisible();
  await expect(figure('22.40 kg')).toBeVisible();

  await phone.setSignal(true);
  await expect(phone.button('Confirm hand-in')).toBeEnabled(A_MINUTE);
  await expect(phone.waiting(0)).toBeVisible();
  await expect(phone.page.getByText(/^Provisional/)).toBeHidden();
  for (const name of ['22.40 kg', '2 bags', '1 bin', '2 workers'])
    await expect(figure(name)).toBeVisible();
  await expect(
    phone.text('{count} below the {target} kg target', {
      count: farm.pickers.length,
      target: farm.instruction.targetKgPerWorker,
    }),
  ).toBeVisible();
  await expect(figure(a.name)).toContainText('12.40 kg');

  await phone.tap('Confirm hand-in');
  await phone.tap('Yes, close the day');
  await expect(phone.text('Handed in. You are done with this instruction.')).toBeVisible();
  expect((await farm.details()).instruction.status).toBe('handed_in');
  expect(await weights(farm)).toEqual([
    [a.id, 12.4],
    [b.id, 10],
  ]);
});

test('a browser that is killed with bags pending opens again with no signal, and has them all', async ({
  phone,
  launchPhone,
  farm,
}) => {
  const [a, b, c, d] = farm.pickers;
  await phone.start();
  await phone.installed();
  await phone.setSignal(false);
  await phone.saveBag(a, '11.10');
  await phone.saveBag(b, '12.20');
  await phone.saveBag(c, '13.30');
  await phone.kill();

  const again = await launchPhone('first', { offline: true });
  await again.open();
  await expect(again.page.getByText('3 bags are safe on this phone')).toBeVisible();
  await again.signIn();
  await again.saveBag(d, '14.40');
  await expect(again.waiting(4)).toBeVisible();
  expect(await farm.bags()).toEqual([]);

  await again.setSignal(true);
  await again.openTab('Hand in');
  await expect(again.waiting(0)).toBeVisible(A_MINUTE);
  expect(await weights(farm)).toEqual([
    [a.id, 11.1],
    [b.id, 12.2],
    [c.id, 13.3],
    [d.id, 14.4],
  ]);
});

test('check-out needs signal, and switching between two that are held does not', async ({
  phone,
  farm,
}) => {
  const [first, second] = (await farm.get('/instructions')).instructions;
  const titleOf = ({ blockName, crop }) => `${blockName} · ${crop}`;
  await phone.start();
  await phone.tap('Instructions');
  await phone.tap('Check out {title}', { title: titleOf(second) });
  await phone.setSignal(false);
  await phone.tap('Check out');
  await expect(phone.text('Connect to check out')).toBeVisible();
  await phone.setSignal(true);
  await phone.tap('Check out');
  await expect(phone.page.getByRole('heading', { name: titleOf(second) })).toBeVisible();

  await phone.setSignal(false);
  await phone.tap('Instructions');
  await phone.tap('Record bags, {title}', { title: titleOf(first) });
  await phone.saveBag(farm.pickers[0], '12.40');
  await phone.tap('Instructions');
  await phone.tap('Settings');
  await expect(phone.buttonStarting('Sign out')).toBeDisabled();

  await phone.setSignal(true);
  await phone.button('Sign out').click(A_MINUTE);
  await expect(phone.field('E-mail')).toHaveValue('');
  expect(await farm.bags()).toHaveLength(1);
});

test("taps in Save's place do not close the day before the workday has ended", async ({
  phone,
  farm,
}) => {
  await phone.start();
  const { x, y, width, height } = await phone.buttonStarting('Save').boundingBox();
  await phone.openTab('Hand in');
  for (const name of ['Confirm hand-in', 'Keep recording']) {
    await phone.button(name).click({ trial: true });
    await phone.page.mouse.click(x + width / 2, y + height / 2);
  }
  await expect(phone.button('Enter number')).toBeVisible();
  expect((await farm.details()).instruction.status).toBe('checked_out');
});
