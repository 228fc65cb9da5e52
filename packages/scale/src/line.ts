import { bytesOf } from './framing.ts';
import type { Timers } from './timers.ts';
import { TransportError } from './transport.ts';
import type { Characteristic, ScaleLink, ScaleTransport, TransportProblem } from './transport.ts';
import type { Input } from './carriers.ts';

/** A frame's packets come closer together than this, so bytes after such a silence begin one. */
const FRAME_GAP_MS = 300;
/** After an answer the scale is asked again so soon, and after none so late. */
const ASK_AFTER_ANSWER_MS = 120;
const ASK_AGAIN_MS = 800;

export interface Listener {
  /** `startsWhole` matters only with a characteristic's first bytes. */
  onBytes: (from: Characteristic, bytes: Uint8Array, startsWhole: boolean) => void;
  onLost: () => void;
}

/** An open link to a scale. Pairing hands it to recording by changing its listener. */
export interface Line {
  characteristics: Characteristic[];
  listener: Listener;
  listen: (from: Characteristic) => Promise<void>;
  /** Keeps asking with this command. Null stops. */
  ask: (question: (Input & { command: string }) | null) => void;
  close: () => Promise<void>;
}

/** Why something that the radio was asked to do failed. Anything else that was thrown is a bug. */
export function problemOf(error: unknown): TransportProblem {
  if (error instanceof TransportError) return error.problem;
  throw error;
}

function createAsker(link: ScaleLink, timers: Timers): Pick<Line, 'ask'> & { heard: () => void } {
  let question: Parameters<Line['ask']>[0] = null;
  let cancel = (): void => undefined;

  function askIn(delayMs: number): void {
    cancel();
    if (question === null) return;
    const { to, command, withResponse } = question;
    cancel = timers.after(delayMs, () => {
      askIn(ASK_AGAIN_MS);
      // A link that has dropped says so itself, and a refused write is a question with no answer.
      link.write(to, bytesOf(`${command}\r\n`), withResponse).catch(problemOf);
    });
  }

  return {
    ask(next) {
      question = next;
      askIn(0);
    },
    heard() {
      askIn(ASK_AFTER_ANSWER_MS);
    },
  };
}

/** Connects to a device. Rejects with a `TransportError`. */
export async function openLine(
  transport: ScaleTransport,
  timers: Timers,
  deviceId: string,
  listener: Listener,
): Promise<Line> {
  let isOpen = true;
  let line: Line | null = null;
  const link = await transport.connect(deviceId, () => {
    if (!isOpen) return;
    isOpen = false;
    line?.ask(null);
    (line?.listener ?? listener).onLost();
  });
  const asker = createAsker(link, timers);
  line = {
    characteristics: link.characteristics,
    listener,
    ask: asker.ask,
    async listen(from) {
      let sinceMs = Infinity;
      await link.listen(from, (bytes) => {
        if (!isOpen) return;
        asker.heard();
        line?.listener.onBytes(from, bytes, timers.elapsedMs() - sinceMs >= FRAME_GAP_MS);
      });
      sinceMs = timers.elapsedMs();
    },
    close() {
      isOpen = false;
      asker.ask(null);
      return link.close();
    },
  };
  return line;
}
