import { isSame } from './carriers.ts';
import type { Decoder } from './framing.ts';
import { openLine, problemOf, type Line, type Listener } from './line.ts';
import { trackWeight, type LiveWeight } from './live-weight.ts';
import type { PairedScale } from './paired-scale.ts';
import { createDecoder } from './protocols/index.ts';
import type { Timers } from './timers.ts';
import { TransportError } from './transport.ts';
import type { Characteristic, ScaleTransport, TransportProblem } from './transport.ts';

const RECONNECT_EVERY_MS = 5000;
/** A link can die with no word from the radio, so one that should be sending and is not is remade. */
const DEAD_AFTER_MS = 15_000;

export type ScaleStatus =
  | { state: 'unpaired' }
  | { state: 'connecting' | 'connected'; scale: PairedScale }
  | { state: 'disconnected'; scale: PairedScale; problem: TransportProblem };

export interface ConnectionOptions {
  transport: ScaleTransport;
  timers: Timers;
  isForeground: () => boolean;
  showStatus: (status: ScaleStatus) => void;
  showWeight: (weight: LiveWeight) => void;
}

export interface Connection {
  /** Drops the reading, since the load may have changed unseen, and tries a lost link at once. */
  foregroundChanged: () => void;
  /** Resolves when the radio has let go of the scale. */
  stop: () => Promise<void>;
}

function find(line: Line, sought: PairedScale['from']): Characteristic {
  const found = line.characteristics.find((each) => isSame(each, sought));
  if (found === undefined) throw new TransportError('unreachable');
  return found;
}

/** Keeps one scale connected, by its id and one try at a time, until it is stopped. */
export function keepConnected(
  options: ConnectionOptions,
  scale: PairedScale,
  /** The link on which it has just been paired, or the closing of the last one. */
  start: Line | Promise<void>,
): Connection {
  const { timers } = options;
  let isStopped = false;
  let line: Line | null = null;
  let decoder: Decoder | null = null;
  let radioWork: Promise<void> = Promise.resolve();
  let isRetryDue = false;
  let cancelTimer = (): void => undefined;
  const tracker = trackWeight(timers, scale.isSingle, options.showWeight);

  function after(delayMs: number, action: () => void): void {
    cancelTimer();
    cancelTimer = timers.after(delayMs, action);
  }

  function hangUp(): void {
    const closing = line?.close();
    radioWork = radioWork.then(() => closing);
    line = null;
    decoder = null;
    cancelTimer();
    tracker.reset();
    options.showWeight({ kind: 'none' });
  }

  function lose(problem: TransportProblem = 'unreachable'): void {
    if (isStopped) return;
    hangUp();
    options.showStatus({ state: 'disconnected', scale, problem });
    isRetryDue = true;
    after(RECONNECT_EVERY_MS, retry);
  }

  function expectBytes(): void {
    if (!scale.isSingle && options.isForeground()) after(DEAD_AFTER_MS, lose);
    else cancelTimer();
  }

  const listener: Listener = {
    onLost: lose,
    onBytes(from, bytes, startsWhole) {
      if (!isSame(from, scale.from)) return;
      decoder ??= createDecoder(scale.protocol, startsWhole);
      const readings = decoder.push(bytes);
      expectBytes();
      if (options.isForeground()) readings.forEach(tracker.take);
    },
  };

  function attend(open: Line): void {
    const { ask } = scale;
    open.ask(ask && options.isForeground() ? { ...ask, to: find(open, ask.to) } : null);
    expectBytes();
    tracker.reset();
    if (!options.isForeground()) options.showWeight({ kind: 'none' });
    options.showStatus({ state: 'connected', scale });
  }

  async function connect(): Promise<void> {
    const opened = await openLine(options.transport, timers, scale.deviceId, listener);
    if (isStopped) return opened.close();
    line = opened;
    await opened.listen(find(opened, scale.from));
    if (line === opened) attend(opened);
  }

  function retry(): void {
    // In the background nothing is weighed, and coming back tries at once.
    if (!isRetryDue || !options.isForeground()) return;
    isRetryDue = false;
    cancelTimer();
    radioWork = radioWork
      .then(() => (isStopped ? undefined : connect()))
      .catch((error: unknown) => {
        lose(problemOf(error));
      });
  }

  if ('listener' in start) {
    line = start;
    line.listener = listener;
    decoder = createDecoder(scale.protocol, scale.isSingle);
    attend(line);
  } else {
    options.showStatus({ state: 'connecting', scale });
    radioWork = start;
    isRetryDue = true;
    retry();
  }

  return {
    foregroundChanged() {
      if (line === null) retry();
      else attend(line);
    },
    stop() {
      isStopped = true;
      hangUp();
      return radioWork;
    },
  };
}
