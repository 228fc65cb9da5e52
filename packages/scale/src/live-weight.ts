import type { Reading } from './reading.ts';
import type { Timers } from './timers.ts';

const STABLE_AFTER_MS = 1000;
/** A slow scale's two frames can both be cut in the same place. */
const LEAST_STABLE_FRAMES = 3;
/** A fall in weight is believed after three frames, or after two that are this far apart. */
const FALL_MS = 300;
const READING_EXPIRES_MS = 2000;
const SINGLE_VALUE_EXPIRES_MS = 10_000;
/** Frames agree when they lie within one division of an ordinary hanging scale. */
const AGREEMENT_GRAMS = 20;
/** A printout's lines come closer together than this, and are one weighing. */
const BURST_GAP_MS = 300;

/** What can be said of the load at this moment. */
export type LiveWeight =
  /** Nothing to trust: no link, 2 s of silence, or the app is in the background. */
  | { kind: 'none' }
  /** A scale that sends one value for each weighing has sent none in the last 10 s. */
  | { kind: 'waiting' }
  | {
      kind: 'weight';
      grams: number;
      stable: boolean;
      net: boolean | null;
      /** Differs for each value of a scale that sends one for each weighing. Null for any other. */
      weighing: number | null;
    }
  | { kind: 'overload' | 'underload' | 'count' | 'damaged' | 'error' };

type Weight = Extract<Reading, { kind: 'weight' }>;

export interface WeightTracker {
  take: (reading: Reading) => void;
  /** Forgets every reading, and leaves no timer running. */
  reset: () => void;
}

function faultOf(reading: Exclude<Reading, Weight>): LiveWeight {
  if (reading.kind !== 'error') return { kind: reading.kind };
  return { kind: reading.cause === 'scale' ? 'error' : reading.cause };
}

/** Judges each frame by the agreeing frames that came straight before it. */
function createStabiliser(timers: Timers): (reading: Reading) => LiveWeight {
  let run: (Weight & { atMs: number })[] = [];
  return (reading) => {
    const atMs = timers.elapsedMs();
    // Timers stand still in the background, so the age of the last frame is checked here too.
    const isBroken = atMs - (run.at(-1)?.atMs ?? atMs) >= READING_EXPIRES_MS;
    if (isBroken || reading.kind !== 'weight' || reading.stable === false) run = [];
    if (reading.kind !== 'weight') return faultOf(reading);
    const { grams, net } = reading;
    if (reading.stable === false)
      return { kind: 'weight', grams, net, stable: false, weighing: null };
    const differs = (earlier: Weight): boolean =>
      Math.abs(earlier.grams - grams) > AGREEMENT_GRAMS || earlier.net !== net;
    run = [...run.slice(run.findLastIndex(differs) + 1), { ...reading, atMs }];
    const oldest = run.findLastIndex((frame) => atMs - frame.atMs >= STABLE_AFTER_MS);
    if (oldest === -1 || run.length < LEAST_STABLE_FRAMES)
      return { kind: 'weight', grams, net, stable: false, weighing: null };
    run = run.slice(Math.min(oldest, run.length - LEAST_STABLE_FRAMES));
    // The median, so that one frame with a wrong last digit changes nothing.
    const median = run.map((frame) => frame.grams).sort((a, b) => a - b)[(run.length - 1) >> 1];
    return { kind: 'weight', grams: median ?? grams, net, stable: true, weighing: null };
  };
}

/**
 * Keeps showing the heaviest of the last few frames. The tail of a cut frame reads as `0 kg`, and a
 * scale that seemed emptied would let the bag on it be saved a second time.
 */
function createFallGuard(timers: Timers): (live: LiveWeight) => LiveWeight {
  let recent: { live: LiveWeight; grams: number; atMs: number }[] = [];
  return (live) => {
    if (live.kind !== 'weight' && live.kind !== 'underload') return live;
    const now = {
      live,
      grams: live.kind === 'weight' ? live.grams : -Infinity,
      atMs: timers.elapsedMs(),
    };
    const isSlow = now.atMs - (recent.at(-1)?.atMs ?? 0) >= FALL_MS;
    recent = [...recent.slice(isSlow ? -1 : -2), now];
    const [heaviest = now] = [...recent].sort((a, b) => (a.grams < b.grams ? 1 : -1));
    const hasFallen = heaviest.grams - now.grams > AGREEMENT_GRAMS;
    return hasFallen && heaviest.live.kind === 'weight'
      ? { ...heaviest.live, stable: false }
      : live;
  };
}

/** Turns frames into a weight that is only as stable, and as old, as they allow. */
export function trackWeight(
  timers: Timers,
  isSingle: boolean,
  show: (weight: LiveWeight) => void,
): WeightTracker {
  const silence: LiveWeight = { kind: isSingle ? 'waiting' : 'none' };
  let [stabilise, guardFall] = [createStabiliser(timers), createFallGuard(timers)];
  let burstFromMs: number | null = null;
  let cancel = (): void => undefined;

  function after(delayMs: number, action: () => void): void {
    cancel();
    cancel = timers.after(delayMs, action);
  }

  function reset(): void {
    cancel();
    [stabilise, guardFall] = [createStabiliser(timers), createFallGuard(timers)];
    burstFromMs = null;
    show(silence);
  }

  function showSingle(reading: Reading): void {
    burstFromMs = null;
    after(SINGLE_VALUE_EXPIRES_MS, reset);
    if (reading.kind !== 'weight') show(faultOf(reading));
    else show({ ...reading, stable: reading.stable !== false, weighing: timers.elapsedMs() });
  }

  return {
    reset,
    take(reading) {
      const streamed = guardFall(stabilise(reading));
      const nowMs = timers.elapsedMs();
      burstFromMs ??= nowMs;
      // A scale that was paired for its Print key may since have been set to stream.
      if (isSingle && nowMs - burstFromMs < STABLE_AFTER_MS) {
        after(BURST_GAP_MS, () => {
          showSingle(reading);
        });
        show(silence);
      } else {
        after(READING_EXPIRES_MS, reset);
        show(streamed);
      }
    },
  };
}
