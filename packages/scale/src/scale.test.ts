import { describe, expect, test } from 'vitest';

import { bytesOf, textOf } from './framing.ts';
import {
  createScale,
  createSimulatedScale,
  PROTOCOL_IDS,
  TransportError,
  withSimulatedScale,
} from './index.ts';
import { createFakeTimers } from './testing/fake-timers.ts';

const sig = (id) => `0000${id}-0000-1000-8000-00805f9b34fb`;
const characteristic = (serviceId, id, abilities) => ({
  serviceId,
  id,
  notifies: abilities.includes('n'),
  writesWithResponse: abilities.includes('w'),
  writesWithoutResponse: abilities.includes('q'),
});
const HM10 = characteristic(sig('ffe0'), sig('ffe1'), 'nq');

/** A device that sends what the test tells it to, and answers what is written as the test says. */
function bench({ from = HM10, others = [], answer = () => null } = {}) {
  const timers = createFakeTimers();
  const device = { links: [], connects: [], written: [], isOn: true };
  const send = (text) => device.links.at(-1).listeners.get(from)?.(bytesOf(text));
  const transport = {
    search: async (onFound) => onFound({ deviceId: 'shed', name: 'Shed', serviceIds: [] }),
    async connect(_deviceId, onLost) {
      device.connects.push(timers.elapsedMs());
      if (!device.isOn) throw new TransportError('unreachable');
      const link = { onLost, listeners: new Map(), isOpen: true };
      device.links.push(link);
      return {
        characteristics: [...others, from],
        listen: async (output, onBytes) => void link.listeners.set(output, onBytes),
        async write(to, bytes, withResponse) {
          device.written.push({ to, command: textOf(bytes) });
          const reply = answer(textOf(bytes).trim(), to, withResponse);
          if (reply) timers.after(40, () => send(reply));
        },
        close: async () => void (link.isOpen = false),
      };
    },
  };
  const scale = createScale({ transport, timers });
  return {
    timers,
    device,
    scale,
    send,
    async stream(frame, ms, intervalMs = 100) {
      for (let sentMs = 0; sentMs < ms; sentMs += intervalMs) {
        await timers.advance(intervalMs);
        send(frame);
      }
    },
    async use(protocol, isSingle = false) {
      scale.use({ deviceId: 'shed', name: 'Shed', protocol, from, ask: null, isSingle });
      await timers.advance(400);
    },
    async choose() {
      scale.search();
      await timers.advance(0);
      scale.choose('shed');
      await timers.advance(0);
    },
  };
}

describe('stability', () => {
  test('frames must agree for 1 s, whatever the scale says', async () => {
    const { scale, use, stream } = bench();
    await use('stgs');
    await stream('ST,GS,+ 12.40kg\r\n', 1000);
    expect(scale.weight.value).toMatchObject({ grams: 12_400, stable: false });
    await stream('ST,GS,+ 12.40kg\r\n', 100);
    expect(scale.weight.value).toMatchObject({ grams: 12_400, stable: true });
    await stream('US,GS,+ 12.40kg\r\n', 3000);
    expect(scale.weight.value.stable).toBe(false);
  });

  test('a scale with no flag is stable by its frames alone, flickering by a division or not', async () => {
    const { scale, use, stream } = bench();
    await use('plain');
    await stream('12.40 kg\r\n12.42 kg\r\n12.40 kg\r\n', 1200);
    expect(scale.weight.value).toMatchObject({ grams: 12_400, stable: true });
    await stream('12.44 kg\r\n', 100);
    expect(scale.weight.value).toMatchObject({ grams: 12_440, stable: false });
  });

  test('equal frames tell the screen nothing new', async () => {
    const { scale, use, stream } = bench();
    await use('plain');
    const shown = [];
    scale.weight.subscribe((live) => shown.push(live.stable));
    await stream('12.40 kg\r\n', 5000);
    expect(shown).toEqual([undefined, false, true]);
  });

  test.each([
    ['2 s of silence', ({ timers }) => timers.advance(2000)],
    ['a lost link', ({ device }) => device.links[0].onLost()],
    ['leaving the foreground', ({ scale }) => scale.setForeground(false)],
  ])('the last load does not outlive %s', async (_name, happen) => {
    const rig = bench();
    await rig.use('plain');
    await rig.stream('12.40 kg\r\n', 1500);
    await happen(rig);
    expect(rig.scale.weight.value).toEqual({ kind: 'none' });
    rig.scale.setForeground(true);
    await rig.timers.advance(5400);
    await rig.stream('12.40 kg\r\n', 100);
    expect(rig.scale.weight.value.stable).toBe(false);
  });

  test.each([
    ['OL,GS,+       \r\n', 'overload'],
    ['ST,GS,+    25PCS\r\n', 'count'],
    ['ST,GS,+ 12\r\n', 'damaged'],
  ])('%j takes the weight away, as %s', async (frame, kind) => {
    const { scale, use, stream } = bench();
    await use('stgs');
    await stream('ST,GS,+ 12.40kg\r\n', 1500);
    await stream(frame, 100);
    expect(scale.weight.value).toEqual({ kind });
  });

  test('a single value is stable for 10 s, and an equal one after it is another weighing', async () => {
    const { scale, timers, use, send } = bench();
    await use('plain', true);
    send('12.40 kg\r\n');
    await timers.advance(3000);
    const first = scale.weight.value;
    send('12.40 kg\r\n');
    await timers.advance(10_000);
    expect([first, scale.weight.value]).toMatchObject(
      Array(2).fill({ grams: 12_400, stable: true }),
    );
    expect(scale.weight.value.weighing).not.toBe(first.weighing);
    await timers.advance(400);
    expect(scale.weight.value).toEqual({ kind: 'waiting' });
  });

  test('a Print-key scale that has been set to stream is not stable at every frame', async () => {
    const { scale, use, stream } = bench();
    await use('plain', true);
    const stable = [];
    scale.weight.subscribe((live) => live.stable && stable.push(live));
    for (let kg = 1; kg < 30; kg += 1) await stream(`${kg} kg\r\n`, 100);
    await stream('12.40 kg\r\n', 1200);
    expect(stable).toMatchObject([{ grams: 12_400, weighing: null }]);
  });
});

describe('the link', () => {
  test('a lost scale is tried every 5 s, and half a frame from before is forgotten', async () => {
    const { scale, timers, device, use, send } = bench();
    await use('plain');
    send('1');
    device.isOn = false;
    device.links[0].onLost();
    await timers.advance(12_000);
    expect(scale.status.value).toMatchObject({ state: 'disconnected', problem: 'unreachable' });
    device.isOn = true;
    await timers.advance(3500);
    send('2.40 kg\r\n');
    expect(device.connects).toEqual([0, 5400, 10_400, 15_400]);
    expect([scale.status.value.state, scale.weight.value.grams]).toEqual(['connected', 2400]);
  });

  test('a link that has died with no word is made again', async () => {
    const { timers, device, use } = bench();
    await use('stgs');
    await timers.advance(21_000);
    expect(device.links.map((link) => link.isOpen)).toEqual([false, true]);
  });

  test('a scale that is forgotten while it is connecting is let go', async () => {
    const { scale, timers, device } = bench();
    scale.use({
      deviceId: 'shed',
      name: 'Shed',
      protocol: 'stgs',
      from: HM10,
      ask: null,
      isSingle: false,
    });
    for (let turn = 0; turn < 20 && device.connects.length === 0; turn += 1)
      await Promise.resolve();
    scale.use(null);
    await timers.advance(60_000);
    expect([scale.status.value, device.links.map((link) => link.isOpen)]).toEqual([
      { state: 'unpaired' },
      [false],
    ]);
  });
});

describe('pairing', () => {
  test.each(PROTOCOL_IDS)(
    'ends with the right weight from a simulated %s scale, and again after a restart',
    async (protocol) => {
      const timers = createFakeTimers();
      const simulated = createSimulatedScale(timers);
      const noRadio = { search: () => Promise.reject(new TransportError('unsupported')) };
      const scale = createScale({ timers, transport: withSimulatedScale(noRadio, simulated) });
      const weigh = async (grams) => {
        simulated.load(grams);
        await timers.advance(3000);
        return scale.weight.value;
      };
      simulated.setProtocol(protocol);
      scale.search();
      await timers.advance(0);
      scale.choose(scale.pairing.value.devices[0].deviceId);
      await timers.advance(10_000);
      expect(scale.confirm()).toBeNull();
      expect(await weigh(17_350)).toMatchObject({ grams: 17_350, stable: true });
      expect(scale.status.value.state).toBe('unpaired');
      const paired = scale.confirm();
      expect(paired).toEqual(simulated.paired());
      expect(await weigh(8100)).toMatchObject({ grams: 8100, stable: true });
      scale.use(JSON.parse(JSON.stringify(paired)));
      await timers.advance(1000);
      expect(await weigh(9200)).toMatchObject({ grams: 9200, stable: true });
    },
  );

  const nordic = (id, abilities) =>
    characteristic(
      '6e400001-b5a3-f393-e0a9-e50e24dcca9e',
      `${id}-b5a3-f393-e0a9-e50e24dcca9e`,
      abilities,
    );
  const microchip = (id, abilities) =>
    characteristic('49535343-fe7d-4ae5-8fa9-9fafd205e455', `49535343-${id}`, abilities);
  const clone = characteristic(sig('ffe0'), sig('ffe1'), 'nqw');
  const firmware = characteristic(sig('fe59'), sig('0001'), 'nw');

  test.each([
    ['Nordic UART', nordic('6e400003', 'n'), nordic('6e400002', 'wq')],
    ['Nordic UART, swapped', nordic('6e400002', 'n'), nordic('6e400003', 'w')],
    ['an HM-10 clone that wants a response', clone, clone],
    [
      'FFF0',
      characteristic(sig('fff0'), sig('fff4'), 'n'),
      characteristic(sig('fff0'), sig('fff2'), 'w'),
    ],
    [
      'Microchip',
      microchip('1e4d-4bd9-ba61-23c647249616', 'n'),
      microchip('8841-43f4-a8d4-ecbe34729bb3', 'w'),
    ],
    [
      'an unknown carrier',
      characteristic(sig('abc0'), sig('abc1'), 'n'),
      characteristic(sig('abc0'), sig('abc2'), 'w'),
    ],
  ])(
    'asks a silent scale on %s, and never tares, zeroes or writes elsewhere',
    async (_name, from, input) => {
      const answer = (command, to, withResponse) =>
        to === input && withResponse && (command === 'IP' ? '   12.40 kg\r\n' : 'ES\r\n');
      const others = [
        firmware,
        characteristic(sig('180f'), sig('2a19'), 'n'),
        ...(input === from ? [] : [input]),
      ];
      const { scale, timers, device, choose } = bench({ from, others, answer });
      await choose();
      await timers.advance(15_000);
      expect(scale.confirm()).toMatchObject({
        protocol: 'ohaus',
        ask: { command: 'IP', withResponse: true },
      });
      expect(
        device.written.filter(({ to, command }) => to !== input || /[TZ]/i.test(command)),
      ).toEqual([]);
    },
  );

  test('a streaming scale is never written to, and a bare weight is not taken to be stable', async () => {
    const { scale, device, choose, stream } = bench();
    await choose();
    await stream('   12.40 kg\r\n', 5000, 1000);
    expect([scale.confirm(), device.written]).toMatchObject([
      { protocol: 'plain', isSingle: false },
      [],
    ]);
  });

  test('a format that shows itself only under load takes over', async () => {
    const { scale, choose, stream } = bench();
    await choose();
    await stream('    0.00 kg\r\n', 2000);
    await stream('   12.90 kg   ?\r\n', 500);
    await stream('   12.40 kg\r\n', 1500);
    expect(scale.confirm().protocol).toBe('ohaus');
  });

  test('a scale that speaks only on its Print key is waited for', async () => {
    const { scale, timers, choose, send } = bench();
    await choose();
    await timers.advance(60_000);
    expect(scale.pairing.value.step).toBe('silent');
    send('   12.40 kg\r\n');
    await timers.advance(3000);
    expect(scale.weight.value).toMatchObject({ grams: 12_400, stable: true });
    expect(scale.confirm()).toMatchObject({ protocol: 'plain', isSingle: true, ask: null });
  });

  test.each([4000, 60_000])(
    'Print pressed twice, %i ms into pairing, is no stream',
    async (atMs) => {
      const { scale, timers, choose, send } = bench();
      await choose();
      for (const waitMs of [atMs, 1500]) {
        await timers.advance(waitMs);
        send('   12.40 kg\r\n');
      }
      await timers.advance(3000);
      expect(scale.confirm()).toMatchObject({ isSingle: true, ask: null });
    },
  );

  test('when the gross weight is not what the display shows, the net one is asked for', async () => {
    const replies = { G: 'G/W: + 12.90 kg\r\n', N: 'N/W: + 12.40 kg\r\n' };
    const { scale, timers, choose } = bench({ answer: (command) => replies[command] });
    await choose();
    await timers.advance(10_000);
    scale.reject();
    await timers.advance(4000);
    expect(scale.weight.value).toMatchObject({ grams: 12_400, net: true });
    scale.reject();
    expect(scale.pairing.value.step).toBe('unrecognised');
  });

  test('an unknown format ends with its raw frames, and cancelling goes back to the scale in use', async () => {
    const { scale, timers, use, choose, stream } = bench();
    await use('stgs');
    await choose();
    await stream('#W|0124|K\n', 2000);
    expect(scale.pairing.value.report).toContain('23577c303132347c4b0a "#W|0124|K\\n"');
    scale.cancelPairing();
    await timers.advance(0);
    expect(scale.status.value).toMatchObject({ state: 'connected', scale: { protocol: 'stgs' } });
  });

  test("likely scales are listed first, each once, and the radio's trouble is passed on", async () => {
    const timers = createFakeTimers();
    const found = [
      { deviceId: 'earbuds', name: 'Buds', serviceIds: [] },
      { deviceId: 'bridge', name: 'BT05', serviceIds: [sig('ffe0')] },
      { deviceId: 'bridge', name: null, serviceIds: [] },
    ];
    const transport = {
      search: async (onFound) => found.forEach(onFound),
      connect: () => Promise.reject(new TransportError('bluetooth_off')),
    };
    const scale = createScale({ timers, transport });
    scale.search();
    await timers.advance(0);
    expect(scale.pairing.value).toMatchObject({
      finished: true,
      devices: [
        { name: 'BT05', likely: true },
        { name: 'Buds', likely: false },
      ],
    });
    scale.choose('bridge');
    await timers.advance(0);
    expect(scale.pairing.value).toEqual({ step: 'failed', problem: 'bluetooth_off' });
  });
});
