import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { Platform } from 'react-native';

import { phone } from '../../../testing/phone.ts';
import { createBluetooth } from './transport';

const SERVICE = '0000ffe0-0000-1000-8000-00805f9b34fb';
const CHARACTERISTIC = '0000ffe1-0000-1000-8000-00805f9b34fb';

let transport;
let scale;

beforeEach(() => {
  jest.useFakeTimers();
  transport = createBluetooth();
  scale = phone.bluetooth.addScale('HC-08');
});

/** Gives the work's value or its problem, letting time pass until it has one. */
async function outcome(work) {
  const results = [];
  work.then(
    (value) => results.push(value),
    (error) => results.push(error.problem ?? error),
  );
  for (let tick = 0; results.length === 0 && tick < 600; tick += 1)
    await jest.advanceTimersByTimeAsync(100);
  expect(results).toHaveLength(1);
  return results[0];
}

function searchUntilFound() {
  const searching = new AbortController();
  return outcome(
    transport
      .search(() => searching.abort(), searching.signal)
      .then(() => searching.signal.aborted),
  );
}

async function listen(onLost = jest.fn()) {
  phone.permissions.set('bluetooth', true);
  const link = await outcome(transport.connect(scale.id, onLost));
  const packets = [];
  await link.listen(link.characteristics[0], (bytes) =>
    packets.push(Buffer.from(bytes).toString()),
  );
  return { link, packets, onLost };
}

test('a search asks for permission, lists nameless scales too, and ends by itself', async () => {
  const nameless = phone.bluetooth.addScale();
  const found = [];
  await outcome(transport.search((device) => found.push(device), new AbortController().signal));
  expect(phone.permissions.prompts).toEqual(['bluetooth']);
  expect(found).toContainEqual({ deviceId: scale.id, name: 'HC-08', serviceIds: [SERVICE] });
  expect(found).toContainEqual({ deviceId: nameless.id, name: null, serviceIds: [] });
  expect(phone.bluetooth.isScanning).toBe(false);
  expect(phone.bluetooth.listenerCount()).toBe(0);
});

test('the sixth and seventh searches in a row still find the scale', async () => {
  for (let search = 0; search < 7; search += 1) expect(await searchUntilFound()).toBe(true);
});

test('a refused permission is named', async () => {
  phone.permissions.refuses.add('bluetooth');
  expect(await searchUntilFound()).toBe('permission_denied');
});

test.each([
  ['off', 'bluetooth_off'],
  ['unsupported', 'unsupported'],
])('a radio that is %s is named', async (state, problem) => {
  phone.bluetooth.setState(state);
  expect(await searchUntilFound()).toBe(problem);
  expect(await outcome(transport.connect(scale.id, jest.fn()))).toBe(problem);
});

test('bytes go both ways, however the phone spells the ids', async () => {
  const { link, packets } = await listen();
  scale.send('ST,GS,+ 12.40kg\r\nST,GS,');
  await link.write(link.characteristics[0], Uint8Array.of(83, 73), false);
  expect(link.characteristics).toEqual([
    {
      serviceId: SERVICE,
      id: CHARACTERISTIC,
      notifies: true,
      writesWithResponse: false,
      writesWithoutResponse: true,
    },
  ]);
  expect(packets).toEqual(['ST,GS,+ 12.40kg\r\nST,', 'GS,']);
  expect(scale.written).toEqual(['SI']);
});

test("the library's bare error becomes a transport error", async () => {
  const { link } = await listen();
  expect(await outcome(link.write(link.characteristics[0], Uint8Array.of(1), true))).toBe(
    'unreachable',
  );
});

test('a scale that switches off is lost once, and a new link hears it without a search', async () => {
  const first = await listen();
  scale.switchOff();
  scale.switchOn();
  const second = await listen();
  await first.link.close();
  scale.send('1');
  expect(first.onLost).toHaveBeenCalledTimes(1);
  expect([first.packets, second.packets]).toEqual([[], ['1']]);
});

test('switching Bluetooth off loses the link', async () => {
  const { onLost } = await listen();
  phone.bluetooth.setState('off');
  expect(onLost).toHaveBeenCalledTimes(1);
});

test('closing a link is not losing it, and leaves nothing behind', async () => {
  const { link, onLost } = await listen();
  await link.close();
  expect(onLost).not.toHaveBeenCalled();
  expect([scale.stage, phone.bluetooth.listenerCount()]).toEqual(['idle', 0]);
});

test('connecting to an absent scale times out, and the next attempt waits for that', async () => {
  phone.permissions.set('bluetooth', true);
  scale.switchOff();
  const first = transport.connect(scale.id, jest.fn());
  const second = transport.connect(scale.id, jest.fn());
  setTimeout(scale.switchOn, 5000);
  expect(await outcome(first)).toBe('unreachable');
  expect(await outcome(second)).toHaveProperty('characteristics');
});

test('status 133 is tried again, but not for ever', async () => {
  scale.failures = 2;
  await (await listen()).link.close();
  scale.failures = 3;
  expect(await outcome(transport.connect(scale.id, jest.fn()))).toBe('unreachable');
});

if (Platform.OS === 'android') {
  test('a reconnection never prompts', async () => {
    expect(await outcome(transport.connect(scale.id, jest.fn()))).toBe('permission_denied');
    expect(phone.permissions.prompts).toEqual([]);
  });

  describe('on Android 11', () => {
    beforeEach(() => phone.system.setAndroidLevel(30));

    test('a search asks for location', async () => {
      expect(await searchUntilFound()).toBe(true);
      expect(phone.permissions.prompts).toEqual(['location']);
    });

    test('refusing location blocks a search but not a reconnection', async () => {
      phone.permissions.refuses.add('location');
      expect(await searchUntilFound()).toBe('location_denied');
      expect(await outcome(transport.connect(scale.id, jest.fn()))).toHaveProperty(
        'characteristics',
      );
    });

    test('location switched off blocks a search', async () => {
      phone.gps.isOn = false;
      expect(await searchUntilFound()).toBe('location_denied');
    });
  });
}
