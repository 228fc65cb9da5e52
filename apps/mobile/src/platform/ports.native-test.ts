import { beforeEach, expect, jest, test } from '@jest/globals';
import { Platform } from 'react-native';

import { phone } from '../../testing/phone.ts';
import { phoneLocale } from './language';
import { createPorts } from './ports';
import { shareText } from './share-text';

let ports;

beforeEach(() => {
  jest.useFakeTimers();
  ports = createPorts({ biometricPrompt: () => ({ message: 'Sluit oop', cancel: 'Wagwoord' }) });
});

test('making the ports asks the user for nothing', async () => {
  await jest.advanceTimersByTimeAsync(1000);
  expect([phone.permissions.prompts, phone.biometrics.prompts]).toEqual([[], []]);
});

test('elapsed time ignores a change of the date', () => {
  const before = ports.clock.elapsedMs();
  jest.setSystemTime(0);
  jest.advanceTimersByTime(250);
  expect([ports.clock.elapsedMs() - before, ports.clock.nowMs()]).toEqual([250, 250]);
});

test('random bytes have the length asked for, and differ', () => {
  expect(ports.randomBytes(16)).toHaveLength(16);
  expect(ports.randomBytes(16)).not.toEqual(ports.randomBytes(16));
});

test.each([
  [[], 'verified'],
  [['authentication_failed'], 'failed'],
  [['lockout'], 'failed'],
  [['user_cancel'], 'cancelled'],
  [['system_cancel'], 'cancelled'],
])('a biometric prompt that ends with %j is %s', async (errors, answer) => {
  phone.biometrics.errors = [...errors];
  expect(await ports.biometrics.verify()).toBe(answer);
  expect(phone.biometrics.prompts).toEqual(['Sluit oop']);
});

test.each([true, false])(
  'biometrics can be turned on only with a finger enrolled: %s',
  async (isEnrolled) => {
    phone.biometrics.isEnrolled = isEnrolled;
    expect(await ports.biometrics.isAvailable()).toBe(isEnrolled);
    expect(await ports.biometrics.enrol('a@farm.example')).toBe(isEnrolled);
  },
);

test("the network is followed without NetInfo's reachability, or its polling", () => {
  const seen = [];
  const stop = ports.surroundings.watchNetwork((connected) => seen.push(connected));
  phone.network.set(false);
  phone.network.set(null);
  stop();
  phone.network.set(false);
  expect(seen).toEqual([true, false, false, true, true]);
  expect(phone.network.pollsGoogle()).toBe(false);
});

test('a system prompt over the app is not the background', () => {
  const seen = [];
  ports.surroundings.watchForeground((foreground) => seen.push(foreground));
  for (const state of ['inactive', 'active', 'inactive', 'background', 'active'])
    phone.system.setAppState(state);
  expect(seen).toEqual([true, false, true]);
});

test('each cue has its own sound and buzz, every time, on a silent phone', async () => {
  const cues = ['saved', 'refused', 'question', 'saved'];
  for (const cue of cues) {
    ports.cue(cue);
    await jest.advanceTimersByTimeAsync(0);
  }
  expect(phone.speaker.played).toEqual(cues);
  expect(new Set(phone.speaker.buzzes.map(String)).size).toBe(3);
});

test('a broken speaker is logged, and the phone still buzzes', async () => {
  const log = jest.spyOn(console, 'error').mockImplementationOnce(() => undefined);
  phone.speaker.isBroken = true;
  ports.cue('saved');
  await jest.advanceTimersByTimeAsync(0);
  expect([log.mock.calls.length, phone.speaker.buzzes.length]).toEqual([1, 1]);
});

test('files and texts reach the share sheet whole', async () => {
  expect(await ports.files.save('bags.json', '[1]')).toBe(true);
  await ports.files.save('bags.json', '[2]');
  await shareText('Frames', 'ST,GS');
  expect(phone.shareSheet.shared).toEqual(['[1]', '[2]', 'ST,GS']);
});

test('backing out of the share sheet is known on iOS only', async () => {
  phone.shareSheet.isDismissed = true;
  expect(await ports.files.save('bags.json', '[]')).toBe(Platform.OS === 'android');
});

test.each([
  [['xh-ZA', 'af-ZA', 'en-ZA'], 'af'],
  [['en-GB', 'af-ZA'], 'en'],
  [['zu-ZA'], 'en'],
])('a phone set to %j gets %s', (languages, locale) => {
  phone.system.languages = languages;
  expect(phoneLocale()).toBe(locale);
});
