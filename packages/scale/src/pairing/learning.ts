import { inputsOf, type Input } from '../carriers.ts';
import type { Line } from '../line.ts';
import { trackWeight, type LiveWeight, type WeightTracker } from '../live-weight.ts';
import type { PairedScale } from '../paired-scale.ts';
import { PROTOCOLS, type ProtocolId } from '../protocols/index.ts';
import type { Timers } from '../timers.ts';
import type { NearbyDevice } from '../transport.ts';
import { createRecogniser, type Candidate } from './recogniser.ts';
import { createReport } from './report.ts';

/** Longer than the slowest stream's gap, so a scale that is quiet for so long does not stream. */
const QUIET_MS = 2500;
/** Time for two answers, of which the first may be taken for a tail. */
const ANSWER_MS = 700;
/** Frames that go on for so long are a stream, and no printout. */
const STREAM_MS = 900;
/** So many packets that no format can read are a format that the app lacks. */
const UNREADABLE_PACKETS = 12;

/** `SI` comes first because two makers know it. None of them tares, zeroes or changes a setting. */
const COMMANDS = [...new Set(['SI', ...Object.values(PROTOCOLS).flatMap(({ asks = [] }) => asks)])];

export type LearningStep =
  /** `silent` goes on listening, since some scales speak only when they are loaded. */
  | { step: 'listening' | 'silent'; device: NearbyDevice }
  | { step: 'confirming'; device: NearbyDevice; protocol: ProtocolId }
  | { step: 'unrecognised'; device: NearbyDevice; report: string };

export interface LearningOptions {
  timers: Timers;
  device: NearbyDevice;
  line: Line;
  showStep: (step: LearningStep) => void;
  showWeight: (weight: LiveWeight) => void;
}

/** Works out how one connected scale is to be read. */
export interface Learning {
  /** Null unless a weight is being shown. */
  learnt: () => PairedScale | null;
  /** The weight that is shown is not the display's. */
  reject: () => void;
  stop: () => void;
}

type Question = Input & { command: string };

/** Listens first, and asks only a scale that stays silent. */
export function startLearning(options: LearningOptions): Learning {
  const { timers, device, line, showStep } = options;
  const report = createReport(device, line.characteristics);
  const inputs = inputsOf(line.characteristics);
  const questions = COMMANDS.flatMap((command) => inputs.map((input) => ({ ...input, command })));
  let question: Question | undefined;
  let recogniser = createRecogniser();
  let heard = { packets: 0, firstReadMs: Infinity };
  let shown: { candidate: Candidate; isSingle: boolean; tracker: WeightTracker } | null = null;
  let cancelTimer = timers.after(QUIET_MS, whenQuiet);

  function wait(delayMs: number): void {
    cancelTimer();
    cancelTimer = timers.after(delayMs, whenQuiet);
  }

  function hide(): void {
    shown?.tracker.reset();
    shown = null;
    options.showWeight({ kind: 'none' });
  }

  function show(candidate: Candidate, isSingle: boolean): void {
    hide();
    cancelTimer();
    if (!isSingle) wait(QUIET_MS);
    shown = { candidate, isSingle, tracker: trackWeight(timers, isSingle, options.showWeight) };
    if (candidate.last !== null) shown.tracker.take(candidate.last);
    showStep({ step: 'confirming', device, protocol: candidate.protocol });
  }

  function giveUp(): void {
    stop();
    showStep({ step: 'unrecognised', device, report: report.text() });
  }

  function askNext(): void {
    const wasAsking = question !== undefined;
    question = questions.shift();
    line.ask(question ?? null);
    // What one command was answered with says nothing of the next one's answers.
    if (wasAsking) recogniser = createRecogniser();
    heard = { packets: 0, firstReadMs: Infinity };
    if (question === undefined) showStep({ step: 'silent', device });
    else wait(ANSWER_MS);
  }

  function whenQuiet(): void {
    const best = recogniser.best(question?.command);
    if (best !== undefined && (question === undefined || shown !== null)) {
      // What looked like a stream, or like answers, was somebody pressing Print twice.
      question = undefined;
      line.ask(null);
      show(best, true);
    } else if (questions.length === 0 && question === undefined && heard.packets > 0) giveUp();
    else askNext();
  }

  function decide(best: Candidate | undefined): void {
    if (best === undefined) {
      if (question === undefined && heard.packets >= UNREADABLE_PACKETS) giveUp();
      else if (question === undefined && heard.packets === 1) wait(QUIET_MS);
      return;
    }
    heard.firstReadMs = Math.min(heard.firstReadMs, timers.elapsedMs());
    if (best.protocol === 'sig-wss') show(best, true);
    else if (timers.elapsedMs() - heard.firstReadMs >= STREAM_MS) show(best, false);
    else wait(QUIET_MS);
  }

  line.listener.onBytes = (from, bytes, startsWhole) => {
    report.note(from, bytes, question?.command);
    heard.packets += 1;
    const read = recogniser.take(from, bytes, startsWhole);
    const best = recogniser.best(question?.command);
    if (shown?.isSingle === false) wait(QUIET_MS);
    if (shown === null) decide(best);
    // A load can show what an empty scale could not, such as the mark for movement.
    else if (best !== undefined && best !== shown.candidate) show(best, shown.isSingle);
    else read.get(shown.candidate)?.forEach(shown.tracker.take);
  };

  function stop(): void {
    line.listener.onBytes = () => undefined;
    line.ask(null);
    cancelTimer();
    hide();
  }

  return {
    stop,
    learnt() {
      if (shown === null) return null;
      const { from, protocol } = shown.candidate;
      const idsOf = ({ serviceId, id }: typeof from): PairedScale['from'] => ({ serviceId, id });
      return {
        deviceId: device.deviceId,
        name: device.name ?? device.deviceId,
        protocol,
        from: idsOf(from),
        ask: question === undefined ? null : { ...question, to: idsOf(question.to) },
        isSingle: shown.isSingle,
      };
    },
    reject() {
      if (shown === null) return;
      const { candidate, isSingle } = shown;
      recogniser.reject(candidate);
      const other = recogniser.best(question?.command);
      const asks = PROTOCOLS[candidate.protocol].asks ?? [];
      if (other !== undefined) {
        show(other, isSingle);
      } else if (question !== undefined && question.command !== asks.at(-1)) {
        // The gross weight was asked for, and the display may be showing the net.
        const { command } = question;
        hide();
        while (questions[0]?.command === command) questions.shift();
        showStep({ step: 'listening', device });
        askNext();
      } else {
        giveUp();
      }
    },
  };
}
