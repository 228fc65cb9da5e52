import { expect, test } from './support/fixtures.ts';

test("forty pickers' bags in a row save with no tap, each to the right person with the right weight", async ({
  phone,
  farm,
}) => {
  test.slow();
  const line = farm.roster
    .filter((worker) => worker.active)
    .slice(0, 40)
    .map((worker, index) => ({ worker, kg: (800 + index * 17) / 100 }));
  await phone.start();
  await phone.toggle('Hands-free').click();

  // The simulator's keys are the pickers' hands on the scale. Nothing of the app's is touched.
  for (const [index, { worker, kg }] of line.entries()) {
    const isTagFirst = index % 2 === 0;
    if (isTagFirst) phone.camera.show(worker.tagCode);
    await phone.simulator.empty();
    await phone.simulator.load(kg);
    if (!isTagFirst) await expect(phone.text('Stable')).toBeVisible();
    phone.camera.show(worker.tagCode);
    await expect(phone.savedCard).toContainText(new RegExp(`${worker.name}.*${kg.toFixed(2)}`));
  }

  await phone.openTab('Hand in');
  await expect(phone.waiting(0)).toBeVisible();
  expect((await farm.bags()).map((bag) => [bag.workerId, bag.weightKg, bag.status])).toEqual(
    line.map(({ worker, kg }) => [worker.id, kg, 'counted']),
  );
});

test('a reader that types like a keyboard names the picker, and its Enter presses nothing', async ({
  phone,
  farm,
}) => {
  const [first, second] = farm.pickers;
  const read = async ({ tagCode }) => {
    await phone.page.keyboard.type(tagCode);
    await phone.page.keyboard.press('Enter');
  };
  await phone.start();
  await phone.weigh('12.40');
  await read(first);
  await expect(phone.page.getByText(first.name)).toBeVisible();
  await phone.button('Save').focus();
  await read(second);
  await expect(phone.page.getByText(second.name)).toBeVisible();
  await expect(phone.waiting(0)).toBeVisible();

  await phone.toggle('Hands-free').click();
  await read(first);
  await expect(phone.savedCard).toContainText(first.name);
});

test('a scale in another format is recognised, confirmed against its display, and remembered', async ({
  phone,
  farm,
}) => {
  await phone.start();
  await phone.tap('Scale connected');
  await phone.page.getByRole('radio', { name: 'sics' }).click();
  await phone.tap('Search for scales');
  await phone.buttonStarting('Simulated scale').click();
  await expect(phone.text('Put something on the scale')).toBeVisible({ timeout: 30_000 });
  await expect(phone.buttonStarting('Yes, it is the same')).toBeDisabled();
  await phone.page.getByRole('button', { name: 'Load' }).click();
  await expect(phone.page.getByText('12.40 kg').filter({ visible: true })).toBeVisible();
  await phone.tap('Yes, it is the same');
  await phone.saveBag(farm.pickers[0], '13.55');
  await expect(phone.savedCard).toContainText('13.55');

  await phone.page.reload();
  await phone.signIn();
  await phone.weigh('9.10');
});
