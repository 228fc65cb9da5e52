/** Runs in the page: Web Bluetooth with one scale in range, which streams what `scaleShows` says. */
function installScale() {
  const uuid = (short) => `0000${short}-0000-1000-8000-00805f9b34fb`;
  const service = { uuid: uuid('ffe0'), getCharacteristics: async () => [characteristic] };
  const characteristic = Object.assign(new EventTarget(), {
    service,
    uuid: uuid('ffe1'),
    properties: { notify: true, indicate: false, write: false, writeWithoutResponse: false },
    startNotifications: async () => characteristic,
  });
  const device = Object.assign(new EventTarget(), { id: 'shed', name: 'Shed scale' });
  device.gatt = {
    device,
    connect: async () => device.gatt,
    disconnect: () => undefined,
    getPrimaryServices: async () => [service],
  };
  Object.defineProperty(navigator, 'bluetooth', { value: { requestDevice: async () => device } });
  globalThis.scaleShows = '0.00';
  setInterval(() => {
    const frame = new TextEncoder().encode(`ST,GS,+${globalThis.scaleShows.padStart(7)}kg\r\n`);
    characteristic.value = new DataView(frame.buffer);
    characteristic.dispatchEvent(new Event('characteristicvaluechanged'));
  }, 100);
}

/** Puts a Bluetooth scale beside the phone, and gives the function that sets its display. */
export async function addBluetoothScale(page) {
  await page.addInitScript(installScale);
  return (kg) => page.evaluate((shown) => (globalThis.scaleShows = shown), kg);
}
