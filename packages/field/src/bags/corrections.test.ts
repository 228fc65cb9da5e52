import { expect, test } from 'vitest';

import { createLocalFarm } from '../testing/local-farm.ts';

const ranking = (phone) =>
  phone.app.instructions.pace.value.teams
    .flatMap((team) => team.workers)
    .filter((each) => each.bags > 0)
    .map((each) => `${each.worker.workerNumber} ${each.grams}`);

test.each([
  ['has been uploaded', true],
  ['has not been uploaded', false],
])(
  'a bag that %s is voided or moved with no signal, and every phone then agrees',
  async (_name, hadSignal) => {
    const farm = createLocalFarm();
    const phone = await farm.phoneAtScale();
    const other = await farm.phoneAtScale('supervisor2');
    farm.hasSignal = hadSignal;
    const [wrong, extra] = [await phone.record('1', 12.4), await phone.record('2', 9)];
    await farm.advance(11_000);
    farm.hasSignal = false;
    await phone.app.ownBags.move(wrong, 'worker-0003');
    await phone.app.ownBags.voidBag(extra);
    await phone.launch();
    await phone.signIn();
    expect(ranking(phone)).toEqual(['0003 12400']);
    farm.hasSignal = true;
    await farm.advance(90_000);
    expect([ranking(phone), ranking(other)]).toEqual([['0003 12400'], ['0003 12400']]);
    expect(phone.app.ownBags.all.value.map((each) => each.standing).sort()).toEqual([
      'counted',
      'moved',
      'voided',
    ]);
    expect(phone.app.queue.count.value).toBe(0);
  },
);

test('a bag is corrected once, and only to another active worker', async () => {
  const farm = createLocalFarm();
  const phone = await farm.phoneAtScale();
  const { ownBags, recording } = phone.app;
  const bagId = await phone.record('1', 12.4);
  await farm.advance(500);
  expect((await ownBags.move(bagId, 'worker-0001')).code).toBe('same_worker');
  expect((await ownBags.move(bagId, 'worker-0006')).code).toBe('inactive');
  const results = await Promise.all([
    ownBags.move(bagId, 'worker-0002'),
    ownBags.move(bagId, 'worker-0003'),
    ownBags.voidBag(bagId),
  ]);
  expect(results.map((result) => result.code)).toEqual([
    undefined,
    'not_correctable',
    'not_correctable',
  ]);
  expect((await recording.undo(bagId)).code).toBe('too_late');
  expect(ranking(phone)).toEqual(['0002 12400']);
});

test('correcting needs the permission', async () => {
  const phone = await createLocalFarm().phoneAtScale('supervisor2');
  const bagId = await phone.record('1', 12.4);
  expect(phone.app.ownBags.all.value[0].canCorrect).toBe(false);
  expect((await phone.app.ownBags.voidBag(bagId)).code).toBe('not_permitted');
});

test('workers are found by number, or by part of a name with or without its accents', async () => {
  const phone = await createLocalFarm().phoneAtScale();
  const { roster } = phone.app.instructions.active.value;
  const names = (text) => roster.search(text).map((worker) => worker.name);
  expect([names('zoe'), names('ANDRÉ'), names('2'), names(' ')]).toEqual([
    ['Zoë van Wyk'],
    ['André du Toit'],
    ['Sipho Nkosi'],
    [],
  ]);
});
