import { expect, test } from 'vitest';

import { createLocalFarm } from '../testing/local-farm.ts';

const listed = (phone) =>
  phone.app.bins.all.value.map((bin) => `${bin.binNumber} ${bin.status} ${bin.filledGrams}`);

test('a bin warns at its capacity, takes bags until it is changed, and is then full', async () => {
  const phone = await createLocalFarm().phoneAtScale();
  const { bins } = phone.app;
  for (let bag = 0; bag < 7; bag += 1) await phone.record('1', 50);
  await phone.record('1', 49.99);
  expect(bins.current.value.isAtCapacity).toBe(false);
  await phone.record('1', 0.1);
  expect(bins.current.value.isAtCapacity).toBe(true);
  await phone.record('1', 10);
  await Promise.all([bins.change(), bins.change()]);
  expect((await bins.change()).code).toBe('bin_empty');
  expect(listed(phone)).toEqual(['A2 filling 0', 'A1 full 410090']);
});

test('a scanned number is used as it is, unless it is the current bin or no number', async () => {
  const phone = await createLocalFarm().phoneAtScale();
  const { bins } = phone.app;
  await bins.change(' 0060123 ');
  expect((await bins.change('60123')).code).toBe('same_bin');
  expect((await bins.change('x'.repeat(41))).code).toBe('bad_number');
  expect((await bins.change('a\0b')).code).toBe('bad_number');
  expect([bins.current.value.binNumber, bins.nextNumber.value]).toEqual(['0060123', 'A2']);
});

test('a bin that another phone has closed takes the late bags, and then this phone must open one', async () => {
  const farm = createLocalFarm();
  const first = await farm.phoneAtScale();
  const second = await farm.phoneAtScale('supervisor2');
  await second.app.bins.fill(first.app.bins.current.value.id);
  farm.hasSignal = false;
  await first.record('2', 10);
  await first.app.bins.change();
  await second.record('1', 12.4);
  farm.hasSignal = true;
  await farm.advance(90_000);
  expect(listed(second)).toEqual(['A2 filling 0', 'B1 filling 0', 'A1 full 22400']);
  expect(listed(first)).toEqual(listed(second));
  expect(second.app.recording.blocker.value).toBe('no_bin');
});
