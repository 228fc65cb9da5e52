import { expect, test } from 'vitest';

import { createLocalFarm } from '../testing/local-farm.ts';

async function handsFree() {
  const farm = createLocalFarm();
  const phone = await farm.phoneAtScale();
  await phone.device.preferences.handsFree.set(true);
  const { recording } = phone.app;
  /** Holds tags before the camera, which sees each five times a second. */
  async function show(tags, ms) {
    for (let shownMs = 0; shownMs < ms; shownMs += 200) {
      for (const tag of tags) recording.showTag(tag);
      await farm.advance(200);
    }
  }
  const saved = () =>
    phone.app.ownBags.all.value
      .map(({ worker, bag }) => `${worker.workerNumber} ${bag.weightGrams}`)
      .reverse();
  return { farm, phone, recording, show, saved };
}

async function withSingleValues() {
  const line = await handsFree();
  const { scale, device } = line.phone;
  scale.setProtocol('sig-wss');
  await device.preferences.demoScale.set({ ...scale.paired(), deviceId: 'shed' });
  await line.farm.advance(6000);
  return line;
}

test('tag and bag come in either order, and the bag saves itself', async () => {
  const { phone, show, saved, recording } = await handsFree();
  await show(['T0001'], 200);
  await phone.weigh(12.4);
  await phone.weigh(12.4);
  await show(['T0002'], 200);
  expect(saved()).toEqual(['0001 12400', '0002 12400']);
  expect(recording.needsTap.value).toBe(false);
  expect(phone.hardware.cues).toEqual(['saved', 'saved']);
});

test('the next picker waits until the last bag is off the scale', async () => {
  const { phone, show, saved } = await handsFree();
  await phone.weigh(12.4);
  await show(['T0001'], 200);
  await show(['T0002'], 3000);
  expect(saved()).toEqual(['0001 12400']);
  await phone.weigh(9);
  expect(saved()).toEqual(['0001 12400', '0002 9000']);
});

test.each([
  [3000, ['0001 12400']],
  [3600, []],
])(
  'a tag holds for 5 s after it was last seen: a bag begun %i ms later gives %j',
  async (delayMs, bags) => {
    const { farm, phone, show, saved } = await handsFree();
    await show(['T0001'], 8000);
    await farm.advance(delayMs);
    await phone.weigh(12.4);
    expect(saved()).toEqual(bags);
  },
);

test('a second tag before the save asks who it is, and nothing saves until the answer', async () => {
  const { farm, phone, recording, show, saved } = await handsFree();
  await show(['T0001', 'T0002'], 1000);
  await phone.weigh(12.4);
  await farm.advance(10_000);
  expect(recording.picker.value.candidates.map(({ worker }) => worker.workerNumber)).toEqual([
    '0001',
    '0002',
  ]);
  expect([saved(), phone.hardware.cues]).toEqual([[], ['question']]);
  recording.choose('worker-0002');
  await farm.advance(0);
  expect(saved()).toEqual(['0002 12400']);
});

test('two tags that appear together over a stable bag ask too', async () => {
  const { phone, recording, show, saved } = await handsFree();
  await phone.weigh(12.4);
  await show(['T0001', 'T0002'], 400);
  expect([saved(), recording.picker.value.kind]).toEqual([[], 'several']);
});

test('a tag that stays in view does not take the next bag', async () => {
  const { farm, phone, show, saved } = await handsFree();
  await phone.weigh(12.4);
  await show(['T0001'], 21_000);
  phone.scale.empty();
  await show(['T0001'], 400);
  phone.scale.load(9000);
  await show(['T0001'], 3000);
  expect(saved()).toEqual(['0001 12400']);
  await farm.advance(2000);
  await show(['T0001'], 200);
  expect(saved()).toEqual(['0001 12400', '0001 9000']);
});

test('after Undo nothing saves itself until a tag is shown again', async () => {
  const { farm, phone, recording, show, saved } = await handsFree();
  await phone.weigh(12.4);
  await show(['T0001'], 200);
  await show(['T0001', 'T0002'], 400);
  await recording.undo(recording.undoable.value[0].bagId);
  await show(['T0001', 'T0002'], 3000);
  expect(saved()).toEqual([]);
  await farm.advance(2000);
  await show(['T0003'], 200);
  expect(saved()).toEqual(['0003 12400']);
});

test("an unknown tag is refused once, and the waiting picker is not given its owner's bag", async () => {
  const { phone, show, saved } = await handsFree();
  await show(['T0001'], 200);
  await show(['stranger'], 1000);
  await phone.weigh(12.4);
  expect([saved(), phone.hardware.cues]).toEqual([[], ['refused']]);
});

test('a typed number waits for a tap', async () => {
  const { phone, recording, saved } = await handsFree();
  recording.enterNumber('1');
  await phone.weigh(12.4);
  expect([saved(), recording.needsTap.value]).toEqual([[], true]);
});

test('a bag that could not be written waits for a tap, however long', async () => {
  const { farm, phone, recording, show, saved } = await handsFree();
  await phone.weigh(12.4);
  phone.hardware.beforeWrite = () => {
    throw new Error('disk is full');
  };
  await show(['T0001'], 200);
  phone.hardware.beforeWrite = () => undefined;
  await farm.advance(30_000);
  expect([saved(), recording.needsTap.value]).toEqual([[], true]);
  await recording.save();
  expect(saved()).toEqual(['0001 12400']);
});

test('each value from a scale that sends one for each weighing is one bag, equal or not', async () => {
  const { farm, phone, recording, show, saved } = await withSingleValues();
  await phone.weigh(12.4);
  await farm.advance(1000);
  await show(['T0001'], 200);
  await show(['T0002'], 200);
  expect(recording.blocker.value).toBe('weigh_again');
  await phone.weigh(12.4);
  await farm.advance(1000);
  expect(saved()).toEqual(['0001 12400', '0002 12400']);
});

test.each([
  ['an inactive worker', ({ show }) => show(['T0006'], 200)],
  ['a tag that nobody knows', ({ show }) => show(['stranger'], 6000)],
  [
    'two pickers who were both turned down',
    async ({ show, recording }) => {
      await show(['T0001', 'T0002'], 200);
      recording.clear();
    },
  ],
])('a bag that was left by %s is not paid to the next tag without a tap', async (_name, leave) => {
  const line = await handsFree();
  await line.phone.weigh(14);
  await leave(line);
  await line.show(['T0003'], 1000);
  expect([line.saved(), line.recording.needsTap.value, line.phone.hardware.cues.at(-1)]).toEqual([
    [],
    true,
    'question',
  ]);
  await line.phone.weigh(9);
  expect(line.saved()).toEqual(['0003 9000']);
});

test('no is no, however long the question stood with the tag in view', async () => {
  const { phone, recording, show, saved } = await handsFree();
  await phone.weigh(11);
  await show(['T0001'], 200);
  await phone.weigh(9);
  await show(['T0001'], 25_000);
  recording.clear();
  await show(['T0001'], 1000);
  await show(['T0002'], 1000);
  expect([saved(), recording.stage.value.stage]).toEqual([['0001 11000'], 'idle']);
});

test('a tag that runs out with its bag unsaved is refused aloud, and only it can take that bag up again', async () => {
  const { farm, phone, recording, show, saved } = await handsFree();
  await show(['T0001'], 200);
  await phone.weigh(55);
  expect(phone.hardware.cues).toEqual(['refused']);
  await farm.advance(4000);
  expect([recording.picker.value, phone.hardware.cues]).toMatchObject([
    { kind: 'lapsed' },
    ['refused', 'refused'],
  ]);
  phone.scale.load(30_000);
  await show(['T0001'], 2000);
  expect(saved()).toEqual(['0001 30000']);
});

test('the answer to who it is holds no longer than a tag', async () => {
  const { farm, phone, recording, show, saved } = await handsFree();
  await show(['T0001', 'T0002'], 200);
  recording.choose('worker-0001');
  await farm.advance(15_000);
  await phone.weigh(15);
  expect(saved()).toEqual([]);
});

test('nothing saves itself behind a keypad, or once it has closed', async () => {
  const { farm, phone, recording, show, saved } = await handsFree();
  await show(['T0001'], 200);
  const resume = recording.pause();
  await phone.weigh(15);
  await show(['T0002'], 200);
  resume();
  await farm.advance(1000);
  expect([saved(), recording.needsTap.value]).toEqual([[], true]);
});

test('the bag after a typed weight saves itself, although the scale lay empty all the while', async () => {
  const { phone, recording, show, saved } = await handsFree();
  recording.enterNumber('1');
  recording.enterWeight('10');
  await recording.save();
  phone.scale.load(12_400);
  await show(['T0002'], 2000);
  expect(saved()).toEqual(['0001 10000', '0002 12400']);
});

test.each([
  ['T0002', ['0002 9000']],
  ['T0003', []],
])('a tag that was shown during a question keeps its turn: %s then gives %j', async (tag, bags) => {
  const { phone, recording, show, saved } = await handsFree();
  for (const kg of [12, 11]) {
    await phone.weigh(kg);
    await show(['T0001'], 200);
  }
  await show(['T0002'], 1000);
  await recording.confirm();
  phone.scale.empty();
  await show([tag], 400);
  phone.scale.load(9000);
  await show([tag], 2000);
  expect(saved()).toEqual(['0001 12000', '0001 11000', ...bags]);
});

test.each(['stranger', 'T0006'])(
  'the bag of the refused tag %s does not go to a bystander who was seen before it was hung',
  async (refused) => {
    const { phone, recording, show, saved } = await handsFree();
    await show([refused], 400);
    await show([refused, 'T0002'], 200);
    await phone.weigh(12.4);
    expect([saved(), recording.needsTap.value]).toEqual([[], true]);
  },
);

test('undoing an earlier bag leaves the waiting picker at the scale, for a tap', async () => {
  const { phone, recording, show, saved } = await handsFree();
  await phone.weigh(12.4);
  await show(['T0001'], 200);
  phone.scale.empty();
  await show(['T0002'], 1000);
  await recording.undo(recording.undoable.value[0].bagId);
  phone.scale.load(9000);
  await show(['T0002'], 3000);
  expect(saved()).toEqual([]);
  await recording.save();
  expect(saved()).toEqual(['0002 9000']);
});

test('a tag that is seen once more as its bag comes off is not told that no bag was saved', async () => {
  const { farm, phone, recording, show } = await handsFree();
  await show(['T0001'], 200);
  await phone.weigh(12.4);
  await show(['T0001'], 200);
  phone.scale.empty();
  await farm.advance(5200);
  expect([recording.picker.value, phone.hardware.cues]).toEqual([null, ['saved']]);
});

test.each([
  ['worker-0001', true],
  ['worker-0002', false],
])(
  'a typed weight outlasts the question of who it is only for its own picker: %s',
  async (id, isKept) => {
    const { recording, show } = await handsFree();
    await show(['T0001'], 200);
    recording.enterWeight('12.4');
    await show(['T0002'], 200);
    recording.choose(id);
    expect(recording.isWeightTyped.value).toBe(isKept);
  },
);

test('an undone single value does not go to the next picker', async () => {
  const { farm, phone, recording, show, saved } = await withSingleValues();
  await show(['T0001'], 200);
  await phone.weigh(12.4);
  await farm.advance(1500);
  await recording.undo(recording.undoable.value[0].bagId);
  await show(['T0002'], 200);
  await phone.weigh(9);
  await farm.advance(1000);
  expect(saved()).toEqual(['0002 9000']);
});

test('with mud on the scale the next bag asks for a tap, and does not wait in silence', async () => {
  const { farm, phone, recording, show, saved } = await handsFree();
  await phone.weigh(12.4);
  await show(['T0001'], 200);
  phone.scale.load(150);
  await farm.advance(3000);
  phone.scale.load(9000);
  await show(['T0002'], 2000);
  expect([saved().length, phone.hardware.cues.at(-1)]).toEqual([1, 'question']);
  await recording.save();
  expect(recording.stage.value.doubts).toEqual([{ kind: 'not_emptied' }]);
});

test('a tag that lies in view is not new after the camera was off', async () => {
  const { farm, phone, show, saved } = await handsFree();
  await phone.weigh(12.4);
  await show(['T0001'], 200);
  phone.scale.empty();
  await show(['T0001'], 21_000);
  phone.hardware.setForeground(false);
  await farm.advance(2000);
  phone.hardware.setForeground(true);
  phone.scale.load(9000);
  await show(['T0001'], 3000);
  expect(saved()).toEqual(['0001 12400']);
});

test('a saved bag that still hangs there after a restart does not save itself again', async () => {
  const { farm, phone, show, saved } = await handsFree();
  await phone.weigh(12.4);
  await show(['T0001'], 200);
  await phone.launch();
  await phone.signIn();
  const { recording } = phone.app;
  recording.attend();
  await farm.advance(3000);
  recording.showTag('T0002');
  await farm.advance(200);
  expect([saved(), recording.blocker.value]).toEqual([['0001 12400'], null]);
});
