// Makes the three cues. They differ in tune and rhythm, so that wind or a tractor cannot confuse them.
import { writeFile } from 'node:fs/promises';

const SAMPLES_PER_SECOND = 22_050;
const FADE_SAMPLES = 90;
const PEAK = 32_000;

type Note = [pitchHz: number, lengthMs: number];

// A phone's small speaker is loudest between about 1 and 3 kHz. A pitch of 0 is a rest.
const TUNES: Record<string, Note[]> = {
  saved: [
    [1760, 70],
    [2637, 130],
  ],
  refused: [
    [740, 220],
    [0, 50],
    [523, 340],
  ],
  question: [
    [1319, 80],
    [0, 60],
    [1319, 80],
    [0, 60],
    [1976, 160],
  ],
};

function samplesOf([pitchHz, lengthMs]: Note): number[] {
  const length = Math.round((SAMPLES_PER_SECOND * lengthMs) / 1000);
  return Array.from({ length }, (_, index) => {
    const wave = Math.sin((2 * Math.PI * pitchHz * index) / SAMPLES_PER_SECOND);
    const fade = Math.min(1, index / FADE_SAMPLES, (length - index) / FADE_SAMPLES);
    // Squaring the wave off makes it louder at the same peak.
    return Math.round(PEAK * fade * Math.tanh(2.5 * wave));
  });
}

/** One channel of 16-bit PCM. */
function wavOf(samples: number[]): Buffer {
  const wav = Buffer.alloc(44 + 2 * samples.length);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  wav.writeUInt32LE(16, 16);
  wav.writeUInt16LE(1, 20);
  wav.writeUInt16LE(1, 22);
  wav.writeUInt32LE(SAMPLES_PER_SECOND, 24);
  wav.writeUInt32LE(2 * SAMPLES_PER_SECOND, 28);
  wav.writeUInt16LE(2, 32);
  wav.writeUInt16LE(16, 34);
  wav.write('data', 36);
  wav.writeUInt32LE(2 * samples.length, 40);
  samples.forEach((sample, index) => wav.writeInt16LE(sample, 44 + 2 * index));
  return wav;
}

for (const [name, notes] of Object.entries(TUNES)) {
  const file = new URL(`../assets/sounds/${name}.wav`, import.meta.url);
  await writeFile(file, wavOf(notes.flatMap(samplesOf)));
}
