import { describe, expect, test } from 'vitest';

import { createLocalFarm, MORNING_MS } from '../testing/local-farm.ts';

async function atScale(login, index) {
  const farm = createLocalFarm();
  const phone = await farm.phoneAtScale(login, index);
  const bags = () => phone.app.ownBags.all.value.map(({ bag }) => bag);
  const nowMs = () => MORNING_MS + farm.elapsedMs();
  return { farm, phone, bags, nowMs, recording: phone.app.recording, hardware: phone.hardware };
}

const fullDisk = () => {
  throw new Error('database or disk is full');
};

describe('saving', () => {
  test('a bag holds the worker, weight, bin, time, place and scale, and the form clears', async () => {
    const { phone, recording, hardware, bags, nowMs } = await atScale();
    await phone.weigh(12.4);
    hardware.gps.onFix({ lat: -33.93, lon: 18.86, accuracyM: 5, takenAtMs: nowMs() - 9000 });
    recording.showTag('t0001');
    expect(recording.standing.value.team.name).toBe('North team');
    expect(await recording.save()).toBe('saved');
    expect(bags()).toMatchObject([
      {
        workerId: 'worker-0001',
        weightGrams: 12_400,
        binId: phone.app.bins.current.value.id,
        recordedAtMs: nowMs(),
        lat: -33.93,
        lon: 18.86,
        source: 'scale',
        identifiedBy: 'tag',
        scaleName: 'Shed scale',
      },
    ]);
    expect(recording.picker.value).toBeNull();
    expect(phone.app.queue.count.value).toBe(1);
    expect(hardware.cues).toEqual(['saved']);
  });

  test('two taps make one bag', async () => {
    const { phone, recording, bags } = await atScale();
    await phone.weigh(12.4);
    recording.enterNumber('1');
    await Promise.all([recording.save(), recording.save()]);
    expect(await recording.save()).toBe('no_worker');
    expect(bags()).toHaveLength(1);
  });

  test('a full disk keeps the form, and the same bag saves once there is room', async () => {
    const { phone, recording, hardware, bags } = await atScale();
    await phone.weigh(12.4);
    recording.enterNumber('1');
    const { bagId } = recording.picker.value;
    hardware.beforeWrite = fullDisk;
    expect(await recording.save()).toBe('storage_failed');
    expect(recording.stage.value.stage).toBe('failed');
    expect([bags(), recording.undoable.value, hardware.cues]).toEqual([[], [], ['refused']]);
    hardware.beforeWrite = () => undefined;
    expect(await recording.save()).toBe('saved');
    expect(bags().map((bag) => bag.id)).toEqual([bagId]);
  });

  test('a tag that is shown while the last bag is being written is the next picker', async () => {
    const { phone, farm, recording } = await atScale();
    await phone.weigh(12.4);
    recording.showTag('T0001');
    const saving = recording.save();
    recording.showTag('T0002');
    await saving;
    await farm.advance(0);
    expect(recording.picker.value.worker.name).toBe('Sipho Nkosi');
  });

  test.each([
    ['9999', 'not_found'],
    ['6', 'inactive'],
  ])('number %s cannot be saved: %s', async (number, blocker) => {
    const { phone, recording, hardware } = await atScale();
    await phone.weigh(12.4);
    recording.enterNumber(number);
    expect(await recording.save()).toBe(blocker);
    expect(hardware.cues).toEqual(['refused']);
  });

  test('Save waits for a stable bag on a live scale, and says what it waits for', async () => {
    const { phone, farm, recording, hardware } = await atScale();
    const blockerAfter = async (ms) => {
      await farm.advance(ms);
      return recording.blocker.value;
    };
    recording.enterNumber('1');
    expect(await blockerAfter(0)).toBe('empty');
    phone.scale.load(12_400);
    expect(await blockerAfter(900)).toBe('moving');
    expect(await blockerAfter(400)).toBeNull();
    phone.scale.setSwinging(true);
    expect(await blockerAfter(3000)).toBe('moving');
    phone.scale.setSwinging(false);
    phone.scale.load(50_010);
    expect(await blockerAfter(1300)).toBe('too_heavy');
    await phone.weigh(12.4);
    hardware.setForeground(false);
    expect(await blockerAfter(0)).toBe('no_reading');
    hardware.setForeground(true);
    phone.scale.setOn(false);
    expect(await blockerAfter(100)).toBe('disconnected');
    phone.scale.setOn(true);
    expect(await blockerAfter(6500)).toBeNull();
  });

  test("the instruction's container comes off, and by itself is an empty scale", async () => {
    const { phone, recording, bags } = await atScale('supervisor', 1);
    await phone.weigh(0.55);
    expect(recording.weighing.value.state).toBe('empty');
    await phone.record('1', 50.5);
    expect(bags()).toMatchObject([{ weightGrams: 50_000, tareGrams: 500 }]);
  });

  test('a typed weight takes a comma, needs no scale, and is marked as manual', async () => {
    const { phone, farm, recording, bags } = await atScale();
    phone.scale.setOn(false);
    await farm.advance(100);
    recording.enterNumber('1');
    expect(recording.enterWeight('50,01').code).toBe('too_heavy');
    expect(recording.enterWeight('12,40').ok).toBe(true);
    await recording.save();
    expect(bags()).toMatchObject([{ weightGrams: 12_400, source: 'manual', scaleName: null }]);
    expect(recording.weighing.value.state).toBe('disconnected');
  });

  test('a weight cannot be typed without the permission', async () => {
    const { recording } = await atScale('supervisor2');
    expect(recording.enterWeight('12').code).toBe('not_permitted');
  });

  test('a weight typed for one picker is not left for the next', async () => {
    const { recording } = await atScale();
    recording.enterWeight('12');
    recording.enterNumber('1');
    expect(recording.blocker.value).toBeNull();
    recording.enterNumber('2');
    expect(recording.blocker.value).toBe('empty');
  });
});

describe('questions', () => {
  const doubtsOf = (recording) => recording.stage.value.doubts?.map((doubt) => doubt.kind);

  test("a worker's second bag within 20 s is asked about, and saved as it was weighed", async () => {
    const { phone, farm, recording, bags } = await atScale();
    await phone.record('1', 12.4);
    await phone.weigh(11);
    recording.enterNumber('1');
    expect(await recording.save()).toBe('asking');
    expect(doubtsOf(recording)).toEqual(['duplicate']);
    await phone.weigh(30);
    await recording.confirm();
    expect(bags().map((bag) => bag.weightGrams)).toEqual([11_000, 12_400]);
    await farm.advance(20_000);
    await phone.weigh(11);
    recording.enterNumber('1');
    expect(await recording.save()).toBe('saved');
  });

  test('a bag that still hangs on the scale is not saved for the next picker unasked', async () => {
    const { phone, farm, recording, bags } = await atScale();
    await phone.record('1', 12.4);
    phone.scale.setOn(false);
    await farm.advance(1000);
    phone.scale.setOn(true);
    await farm.advance(7000);
    recording.enterNumber('2');
    await recording.save();
    expect(doubtsOf(recording)).toEqual(['not_emptied']);
    recording.clear();
    expect(await recording.confirm()).toBeNull();
    expect(bags()).toHaveLength(1);
  });

  test("yesterday's instruction is asked about once, also across a restart", async () => {
    const { phone, farm, hardware } = await atScale();
    hardware.epochMs += 86_400_000;
    await farm.advance(15_000);
    await phone.weigh(12.4);
    phone.app.recording.enterNumber('1');
    await phone.app.recording.save();
    expect(doubtsOf(phone.app.recording)).toEqual(['other_date']);
    await phone.app.recording.confirm();
    await phone.launch();
    await phone.signIn();
    await phone.weigh(12.4);
    phone.app.recording.enterNumber('2');
    expect(await phone.app.recording.save()).toBe('saved');
  });
});

describe('position', () => {
  const fixAt = (takenAtMs) => ({ lat: -33.93, lon: 18.86, accuracyM: 5, takenAtMs });

  test.each([
    [2900, -33.93],
    [3100, null],
  ])(
    'an old fix is not used, and one that comes %i ms after the save gives %s',
    async (delayMs, lat) => {
      const { phone, farm, hardware, bags, nowMs } = await atScale();
      hardware.gps.onFix(fixAt(nowMs() - 9000));
      await phone.record('1', 12.4);
      expect(bags()[0].lat).toBeNull();
      await farm.advance(delayMs);
      hardware.gps.onFix(fixAt(nowMs()));
      await farm.advance(0);
      expect(bags()[0].lat).toBe(lat);
    },
  );

  test('a late fix does not bring an undone bag back', async () => {
    const { phone, farm, recording, hardware, bags, nowMs } = await atScale();
    const bagId = await phone.record('1', 12.4);
    await farm.advance(500);
    await recording.undo(bagId);
    hardware.gps.onFix(fixAt(nowMs()));
    await farm.advance(0);
    expect(bags()).toEqual([]);
  });

  test('the GPS stops in the background', async () => {
    const { hardware } = await atScale();
    expect(hardware.gps).not.toBeNull();
    hardware.setForeground(false);
    expect(hardware.gps).toBeNull();
  });
});

describe('undo', () => {
  test('at 9.9 s it deletes the bag, which the server never sees', async () => {
    const { phone, farm, recording } = await atScale();
    const manager = await farm.newPhone('manager');
    const bagId = await phone.record('1', 12.4);
    await phone.app.queue.retryNow();
    await farm.advance(9900);
    expect((await recording.undo(bagId)).ok).toBe(true);
    await manager.signIn();
    await manager.app.instructions.open(phone.app.instructions.active.value.instruction.id);
    await farm.advance(60_000);
    expect(manager.app.handIn.view.value.totals.bags).toBe(0);
    expect(phone.app.bins.current.value.filledGrams).toBe(0);
  });

  test('at 10.1 s it is too late, and the bag has gone up', async () => {
    const { phone, farm, recording } = await atScale();
    const bagId = await phone.record('1', 12.4);
    await farm.advance(10_100);
    expect((await recording.undo(bagId)).code).toBe('too_late');
    expect(phone.app.ownBags.all.value).toMatchObject([{ syncState: 'uploaded' }]);
  });

  test('each bag has its own window, and an undone bag can be saved for the right picker unasked', async () => {
    const { phone, farm, recording, bags } = await atScale();
    const first = await phone.record('1', 10);
    const second = await phone.record('2', 11);
    expect(recording.undoable.value.map((saved) => saved.worker.name)).toEqual([
      'Sipho Nkosi',
      'Thandiwe Dlamini',
    ]);
    expect((await recording.undo(second)).code).toBe('too_soon');
    await farm.advance(500);
    await recording.undo(second);
    expect((await recording.undo(first)).code).toBe('too_soon');
    expect(recording.last.value).toMatchObject({ kind: 'undone', weightGrams: 11_000 });
    recording.enterNumber('3');
    expect(await recording.save()).toBe('saved');
    await farm.advance(500);
    await recording.undo(first);
    expect(bags()).toMatchObject([{ workerId: 'worker-0003', weightGrams: 11_000 }]);
  });

  test('an undo that cannot be written says so, and the bag still uploads', async () => {
    const { phone, farm, recording, hardware } = await atScale();
    const bagId = await phone.record('1', 12.4);
    await farm.advance(500);
    hardware.beforeWrite = fullDisk;
    expect((await recording.undo(bagId)).code).toBe('storage_failed');
    hardware.beforeWrite = () => undefined;
    await farm.advance(10_100);
    expect(phone.app.ownBags.all.value).toMatchObject([{ syncState: 'uploaded' }]);
  });
});
