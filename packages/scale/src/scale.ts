import { batch, computed, signal, type ReadonlySignal } from '@preact/signals-core';

import { isLikelyScale, outputsOf } from './carriers.ts';
import { keepConnected, type Connection, type ScaleStatus } from './connection.ts';
import { openLine, problemOf, type Line } from './line.ts';
import type { LiveWeight } from './live-weight.ts';
import type { PairedScale } from './paired-scale.ts';
import { startLearning, type Learning, type LearningStep } from './pairing/learning.ts';
import type { Timers } from './timers.ts';
import type { NearbyDevice, ScaleTransport, TransportProblem } from './transport.ts';

/** Enough to tell a wrong unit or factor from the right one. */
const MIN_CONFIRMED_GRAMS = 100;

export type Pairing =
  | { step: 'idle' }
  | { step: 'searching'; devices: (NearbyDevice & { likely: boolean })[]; finished: boolean }
  | LearningStep
  | { step: 'failed'; problem: TransportProblem };

/** The phone's one scale: the one in use, or the one that is being paired in its place. */
export interface Scale {
  /** Never `connected` during pairing, so that an unconfirmed weight makes no bag. */
  status: ReadonlySignal<ScaleStatus>;
  weight: ReadonlySignal<LiveWeight>;
  pairing: ReadonlySignal<Pairing>;
  /** A stable load is shown that can be compared with the scale's display. */
  canConfirm: ReadonlySignal<boolean>;
  /** Connects to a remembered scale, and again every 5 s while it is lost. Null forgets it. */
  use: (scale: PairedScale | null) => void;
  search: () => void;
  choose: (deviceId: string) => void;
  /** Puts the scale to use, and gives what the caller should remember of it. */
  confirm: () => PairedScale | null;
  reject: () => void;
  /** Goes back to the scale that was in use. */
  cancelPairing: () => void;
  setForeground: (isForeground: boolean) => void;
  close: () => void;
}

interface Attempt {
  abort: AbortController;
  line?: Line;
  learning?: Learning;
}

function withDevice(pairing: Pairing, device: NearbyDevice): Pairing {
  if (pairing.step !== 'searching') return pairing;
  const byId = new Map(pairing.devices.map((each) => [each.deviceId, each]));
  const known = byId.get(device.deviceId);
  const likely = known?.likely === true || isLikelyScale(device);
  byId.set(device.deviceId, { ...device, name: device.name ?? known?.name ?? null, likely });
  return {
    ...pairing,
    devices: [...byId.values()].sort((a, b) => Number(b.likely) - Number(a.likely)),
  };
}

/** A scale that is not paired yet. */
export function createScale({
  transport,
  timers,
}: {
  transport: ScaleTransport;
  timers: Timers;
}): Scale {
  const status = signal<ScaleStatus>({ state: 'unpaired' });
  const weight = signal<LiveWeight>({ kind: 'none' });
  const pairing = signal<Pairing>({ step: 'idle' });
  let inUse: PairedScale | null = null;
  let connection: Connection | null = null;
  let attempt: Attempt | null = null;
  /** A scale takes one connection, so the next waits until the last has been let go. */
  let released: Promise<unknown> = Promise.resolve();
  let isForeground = true;

  function showWeight(next: LiveWeight): void {
    if (JSON.stringify(next) !== JSON.stringify(weight.peek())) weight.value = next;
  }

  function letGo(): void {
    attempt?.abort.abort();
    attempt?.learning?.stop();
    released = Promise.all([released, connection?.stop(), attempt?.line?.close()]);
    connection = null;
    attempt = null;
  }

  function use(scale: PairedScale | null, line?: Line): void {
    batch(() => {
      letGo();
      inUse = scale;
      pairing.value = { step: 'idle' };
      status.value = { state: 'unpaired' };
      const showStatus = (next: ScaleStatus): void => void (status.value = next);
      const options = {
        transport,
        timers,
        showWeight,
        showStatus,
        isForeground: () => isForeground,
      };
      connection = scale && keepConnected(options, scale, line ?? released.then(() => undefined));
    });
  }

  /** Runs one step of pairing, whose results are dropped once another has begun. */
  function begin(
    first: Pairing,
    work: (own: Attempt, show: (next: Pairing) => void) => Promise<void>,
  ): void {
    letGo();
    const own: Attempt = (attempt = { abort: new AbortController() });
    const show = (next: Pairing): void => {
      if (attempt === own) pairing.value = next;
    };
    status.value = inUse ? { state: 'connecting', scale: inUse } : { state: 'unpaired' };
    show(first);
    work(own, show).catch((error: unknown) => {
      show({ step: 'failed', problem: problemOf(error) });
    });
  }

  function learn(device: NearbyDevice): void {
    begin({ step: 'listening', device }, async (own, showStep) => {
      const onLost = (): void => {
        own.learning?.stop();
        showStep({ step: 'failed', problem: 'unreachable' });
      };
      const listener = { onLost, onBytes: () => undefined };
      const opening = released.then(() => openLine(transport, timers, device.deviceId, listener));
      released = opening.then((line) => (attempt === own ? undefined : line.close()), problemOf);
      const line = await opening;
      if (attempt !== own) return;
      own.line = line;
      own.learning = startLearning({ timers, device, line, showStep, showWeight });
      // One that needs bonding, or is no carrier after all, does not keep the others from being heard.
      for (const output of outputsOf(line.characteristics))
        await line.listen(output).catch(problemOf);
    });
  }

  const canConfirm = computed(() => {
    const live = weight.value;
    const isLoad = live.kind === 'weight' && live.stable && live.grams >= MIN_CONFIRMED_GRAMS;
    return isLoad && pairing.value.step === 'confirming';
  });

  return {
    status,
    weight,
    pairing,
    canConfirm,
    use(scale) {
      use(scale);
    },
    search() {
      begin({ step: 'searching', devices: [], finished: false }, async ({ abort }, show) => {
        await transport.search((device) => {
          show(withDevice(pairing.value, device));
        }, abort.signal);
        if (pairing.value.step === 'searching') show({ ...pairing.value, finished: true });
      });
    },
    choose(deviceId) {
      const found = pairing.value.step === 'searching' ? pairing.value.devices : [];
      const device = found.find((each) => each.deviceId === deviceId);
      if (device !== undefined) learn(device);
    },
    confirm() {
      const { line, learning } = attempt ?? {};
      const learnt = canConfirm.value ? (learning?.learnt() ?? null) : null;
      if (learnt === null) return null;
      attempt = { abort: new AbortController(), learning };
      use(learnt, line);
      return learnt;
    },
    reject: () => attempt?.learning?.reject(),
    cancelPairing() {
      if (attempt !== null) use(inUse);
    },
    setForeground(next) {
      if (next === isForeground) return;
      isForeground = next;
      connection?.foregroundChanged();
    },
    close() {
      use(null);
    },
  };
}
