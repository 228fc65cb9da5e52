import { afterEach, beforeAll, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import '@/platform/polyfills';

import { runningEngine } from '@/engine/running-device.ts';

import { phone } from './phone.ts';
import { fetchOverNode, startRealServer } from './real-server.ts';

const PATIENCE = { timeout: 30_000 };

let server;
let display = '0.00';
let streaming;

const see = (text) => screen.findByText(text, {}, PATIENCE);
const tap = async (name) => fireEvent.press(await screen.findByRole('button', { name }, PATIENCE));
const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label, {}, PATIENCE), text);

async function saveBag(tagCode, name, kg) {
  display = '0.00';
  await see('Scale empty');
  display = kg;
  await see('Stable');
  await tap('Scan tag');
  await waitFor(() => expect(phone.camera.isRunning()).toBe(true), PATIENCE);
  await act(() => phone.camera.show(tagCode));
  await see(name);
  await tap('Save');
}

async function bagsOnServer() {
  const ask = async (path, sent) =>
    JSON.parse(await (await fetchOverNode(server.origin + path, sent)).text());
  const { accessToken } = await ask('/auth/login', {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email: 'manager@demo.example', password: 'harvest-demo' }),
  });
  const headers = { authorization: `Bearer ${accessToken}` };
  const { instructions } = await ask('/instructions', { headers });
  return (await ask(`/instructions/${instructions[0].id}/bags`, { headers })).bags;
}

beforeAll(async () => {
  server = await startRealServer();
  globalThis.fetch = fetchOverNode;
  // The engine changes the screens from timers and native events, which no `act` can wrap.
  const report = console.error;
  jest.spyOn(console, 'error').mockImplementation((message, ...rest) => {
    if (!String(message).includes('not wrapped in act')) report(message, ...rest);
  });
});

afterEach(async () => {
  clearInterval(streaming);
  const { device } = await runningEngine();
  await device.close();
  await server.stop();
});

test('sign in, pair a scale, save a bag, lose the scale, and save another', async () => {
  const scale = phone.bluetooth.addScale('Shed scale');
  await renderRouter('./src/app');
  jest.useRealTimers();
  streaming = setInterval(() => scale.send(`ST,GS,+${display.padStart(7)}kg\r\n`), 100);

  await type('Server address', server.origin);
  await tap('Continue');
  await tap('Use this server');
  await type('E-mail', 'supervisor@demo.example');
  await type('Password', 'harvest-demo');
  await tap('Sign in');
  await tap('Check out Block 7 · Lemons');
  await tap('Check out');
  await tap('Open bin A1');

  await tap('No scale paired');
  await tap('Search for scales');
  await tap(/Shed scale/);
  display = '5.25';
  await see('5.25 kg');
  await waitFor(
    () => expect(screen.getByRole('button', { name: 'Yes, it is the same' })).toBeEnabled(),
    PATIENCE,
  );
  await tap('Yes, it is the same');
  await saveBag('T7000', 'Thandiwe Dlamini', '12.40');
  await screen.findByRole('button', { name: '1 waiting' }, PATIENCE);

  await act(() => scale.switchOff());
  await waitFor(() => expect(screen.queryByText('Stable')).toBeNull(), PATIENCE);
  expect(screen.getByRole('button', { name: /^Save/ })).toBeDisabled();
  scale.switchOn();
  await saveBag('T7007', 'Sipho Nkosi', '13.15');

  await waitFor(
    async () => {
      expect((await bagsOnServer()).map((bag) => [bag.weightKg, bag.scaleName])).toEqual([
        [12.4, 'Shed scale'],
        [13.15, 'Shed scale'],
      ]);
    },
    { ...PATIENCE, interval: 1000 },
  );
}, 180_000);
