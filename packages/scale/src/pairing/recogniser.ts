import { isSame, WEIGHT_MEASUREMENT } from '../carriers.ts';
import type { Decoder } from '../framing.ts';
import { createDecoder, PROTOCOL_IDS, PROTOCOLS, type ProtocolId } from '../protocols/index.ts';
import type { Reading } from '../reading.ts';
import type { Characteristic } from '../transport.ts';

/** One way of reading one characteristic, and how well it has done. */
export interface Candidate {
  from: Characteristic;
  protocol: ProtocolId;
  decoder: Decoder;
  understood: number;
  damaged: number;
  last: Reading | null;
  isRejected: boolean;
}

/** Reads whatever comes in every format at once. */
export interface Recogniser {
  /** Gives each candidate's readings of these bytes. */
  take: (
    from: Characteristic,
    bytes: Uint8Array,
    startsWhole: boolean,
  ) => Map<Candidate, Reading[]>;
  /** The one that has understood most. A tie goes to a format that has the command that was sent. */
  best: (command: string | undefined) => Candidate | undefined;
  /** Rules out this candidate, and any other that would have shown the same weight. */
  reject: (rejected: Candidate) => void;
}

function candidatesOf(from: Characteristic, startsWhole: boolean): Candidate[] {
  // Any three bytes make a standard weighing, so that format is for its own characteristic alone.
  const isStandard = isSame(from, WEIGHT_MEASUREMENT);
  return PROTOCOL_IDS.filter((protocol) => (protocol === 'sig-wss') === isStandard).map(
    (protocol) => {
      const decoder = createDecoder(protocol, startsWhole);
      return { from, protocol, decoder, understood: 0, damaged: 0, last: null, isRejected: false };
    },
  );
}

function score(candidate: Candidate, reading: Reading): void {
  if (reading.kind === 'error' && reading.cause === 'damaged') candidate.damaged += 1;
  // Several makers answer a command that they lack with the same error, which tells nothing.
  else if (reading.kind !== 'error' || reading.cause === 'count') candidate.understood += 1;
  // The lines of a printout that follow its weight do not take the weight away.
  if (reading.kind !== 'error' || candidate.last === null) candidate.last = reading;
}

function shownBy({ last }: Candidate): number | string | undefined {
  return last?.kind === 'weight' ? last.grams : last?.kind;
}

/** A recogniser that has heard nothing yet. */
export function createRecogniser(): Recogniser {
  const candidates: Candidate[] = [];
  return {
    take(from, bytes, startsWhole) {
      const isOwn = (candidate: Candidate): boolean => isSame(candidate.from, from);
      if (!candidates.some(isOwn)) candidates.push(...candidatesOf(from, startsWhole));
      const read = new Map(
        candidates.filter(isOwn).map((each) => [each, each.decoder.push(bytes)]),
      );
      for (const [candidate, readings] of read)
        for (const reading of readings) score(candidate, reading);
      return read;
    },
    best(command) {
      const hasCommand = ({ protocol }: Candidate): number =>
        Number(PROTOCOLS[protocol].asks?.includes(command ?? '') === true);
      return candidates
        .filter(
          (each) => !each.isRejected && each.understood > 0 && each.understood * 2 >= each.damaged,
        )
        .sort((a, b) => b.understood - a.understood || hasCommand(b) - hasCommand(a))[0];
    },
    reject(rejected) {
      for (const each of candidates) each.isRejected ||= shownBy(each) === shownBy(rejected);
    },
  };
}
