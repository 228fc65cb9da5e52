import { DAMAGED, type Reading } from './reading.ts';

/** Several times the longest frame. Whatever has made no frame by then never will. */
export const MAX_BUFFERED_BYTES = 256;

export interface Decoder {
  /** Takes the next bytes, however they are split or joined, and gives the frames that they end. */
  push: (bytes: Uint8Array) => Reading[];
}

/** `startsWhole` says that the first bytes are known not to be the tail of a frame. */
export type MakeDecoder = (startsWhole: boolean) => Decoder;

/** Null is a whole frame that is not about the load, such as a tare or an acknowledgement. */
type Read<Frame> = (frame: Frame) => Reading | null;

/** Without the top bit, in which a 7-bit scale on an 8-bit bridge has its parity. */
export function textOf(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => String.fromCharCode(byte & 0x7f)).join('');
}

/** The bytes of ASCII text. */
export function bytesOf(text: string): Uint8Array {
  return Uint8Array.from(text, (character) => character.charCodeAt(0));
}

/** For frames that end with their line. The first line may be `2.40 kg` of `12.40 kg`, and is dropped. */
export function lines(read: Read<string>): MakeDecoder {
  return (startsWhole) => {
    let buffered = '';
    let isTail = !startsWhole;
    function take(line: string): Reading[] {
      const wasTail = isTail;
      isTail = false;
      if (wasTail || line.trim() === '') return [];
      const reading = line.length > MAX_BUFFERED_BYTES ? DAMAGED : read(line);
      return reading === null ? [] : [reading];
    }
    return {
      push(bytes) {
        const ended = (buffered + textOf(bytes)).split(/[\r\n]/);
        buffered = ended.pop() ?? '';
        const readings = ended.flatMap(take);
        if (buffered.length <= MAX_BUFFERED_BYTES) return readings;
        buffered = '';
        isTail = true;
        return [...readings, DAMAGED];
      },
    };
  };
}

/** For frames that are known by their whole shape. Bytes between two of them are damage. */
export function shapes(shape: RegExp, read: Read<RegExpExecArray>): MakeDecoder {
  return (startsWhole) => {
    let buffered = '';
    let isTail = !startsWhole;
    return {
      push(bytes) {
        const readings: Reading[] = [];
        buffered += textOf(bytes);
        for (let frame = shape.exec(buffered); frame !== null; frame = shape.exec(buffered)) {
          if (!isTail && buffered.slice(0, frame.index).trim() !== '') readings.push(DAMAGED);
          const reading = read(frame);
          if (reading !== null) readings.push(reading);
          buffered = buffered.slice(frame.index + frame[0].length);
          isTail = false;
        }
        if (buffered.length <= MAX_BUFFERED_BYTES) return readings;
        buffered = buffered.slice(-MAX_BUFFERED_BYTES / 2);
        return [...readings, DAMAGED];
      },
    };
  };
}

/** The XOR of the characters, as two hexadecimal digits. */
export function xorChecksum(text: string): string {
  const sum = bytesOf(text).reduce((all, byte) => all ^ byte, 0);
  return sum.toString(16).toUpperCase().padStart(2, '0');
}
