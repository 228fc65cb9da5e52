import type { Result } from '@harvest/domain';
import { createSimulatedScale, type SimulatedScale } from '@harvest/scale';

import type { Account } from '../account/account.ts';
import { openDevice, type Device } from '../device.ts';
import type { Ports } from '../ports.ts';
import type { Services } from '../services/services.ts';
import type { Workspace } from '../workspace.ts';
import { createHardware, type Hardware, type HardwareOptions } from './hardware.ts';

/** Long enough for a scale to connect, or for a load to be stable. */
const SETTLE_MS = 1400;

export interface TestPhoneOptions extends HardwareOptions {
  /** Moves the timers on, and waits for what they start. */
  advance: (ms: number) => Promise<void>;
  connect: (ports: Ports) => Services;
  email: string;
  password: string;
}

/** The real engine on test hardware with a scale beside it, and a supervisor's usual steps. */
export interface TestPhone {
  hardware: Hardware;
  scale: SimulatedScale;
  readonly device: Device;
  readonly account: Account;
  /** Throws unless the app is unlocked. */
  readonly app: Workspace;
  /** Kills the app, if it is running, and starts it again. It is then locked. */
  launch: () => Promise<void>;
  signIn: () => Promise<void>;
  /** Checks out today's nth instruction, opens a bin, and stands at the scale. */
  checkOut: (index?: number) => Promise<void>;
  /** Empties the scale, and hangs a bag on it until it is stable. */
  weigh: (kg: number) => Promise<void>;
  /** Weighs and saves a bag, saying yes to any question. Gives its id. */
  record: (workerNumber: string, kg: number) => Promise<string>;
}

/** The value of something that has to work for a test to go on. */
export function valueOrThrow<Value>(result: Result<Value, string>): Value {
  if (!result.ok) throw new Error(`Refused: ${result.code}`);
  return result.value;
}

function orThrow<Value>(value: Value | null | undefined, what: string): Value {
  if (value === null || value === undefined) throw new Error(`There is no ${what}.`);
  return value;
}

/** A phone whose app is running, with nobody signed in. */
export async function launchTestPhone(options: TestPhoneOptions): Promise<TestPhone> {
  const { advance, email, password } = options;
  const hardware = createHardware(options);
  const scale = createSimulatedScale(options.timers);
  // Under another id, or a demo farm would reach its own simulated scale in place of this one.
  const paired = { ...scale.paired(), deviceId: 'shed', name: 'Shed scale' };
  hardware.bluetooth = {
    search: (onFound, signal) => scale.transport.search(onFound, signal),
    connect: (_deviceId, onLost) => scale.transport.connect(scale.device.deviceId, onLost),
  };
  let device: Device | null = null;

  const phone: TestPhone = {
    hardware,
    scale,
    get device() {
      return orThrow(device, 'running app');
    },
    get account() {
      return orThrow(phone.device.server.value, 'server').account;
    },
    get app() {
      const state = phone.account.state.value;
      return orThrow(
        state.stage === 'open' ? state.workspace : null,
        `workspace while ${state.stage}`,
      );
    },
    async launch() {
      const ports = hardware.boot();
      const services = options.connect(ports);
      device = await openDevice({
        ports,
        builtInAddress: services.address,
        connect: () => services,
      });
      await advance(0);
    },
    async signIn() {
      valueOrThrow(await phone.account.signIn({ email, password }));
      await advance(0);
    },
    async checkOut(index = 0) {
      const { list, instructions, bins, recording, organisation } = phone.app;
      const { preferences } = phone.device;
      await list.refresh();
      const { id } = orThrow(list.view.value.instructions?.[index], 'such instruction');
      valueOrThrow(await instructions.checkOut(id));
      if (bins.current.value === null) valueOrThrow(await bins.change());
      await (organisation.demo ? preferences.demoScale : preferences.scale).set(paired);
      recording.attend();
      await advance(SETTLE_MS);
    },
    async weigh(kg) {
      scale.empty();
      await advance(300);
      scale.load(Math.round(kg * 1000));
      await advance(SETTLE_MS);
    },
    async record(workerNumber, kg) {
      const { recording } = phone.app;
      await phone.weigh(kg);
      recording.enterNumber(workerNumber);
      const first = await recording.save();
      const outcome = first === 'asking' ? await recording.confirm() : first;
      return orThrow(
        outcome === 'saved' ? recording.undoable.value[0] : null,
        `bag: ${String(outcome)}`,
      ).bagId;
    },
  };
  await phone.launch();
  return phone;
}
