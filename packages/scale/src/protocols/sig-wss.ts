import { DAMAGED, SCALE_ERROR, weightOf, type Reading } from '../reading.ts';
import { type Protocol } from './protocol.ts';

const IN_POUNDS = 1;
const FAILED = 0xffff;
const STEP_GRAMS = 5;

function read([flags, low, high]: Uint8Array): Reading {
  if (flags === undefined || low === undefined || high === undefined) return DAMAGED;
  const steps = low | (high << 8);
  if (steps === FAILED) return SCALE_ERROR;
  return flags & IN_POUNDS ? weightOf(steps / 100, 'lb') : weightOf(steps * STEP_GRAMS, 'g');
}

/** Bluetooth's own Weight Scale Service, where each indication is one whole weighing. */
export const sigWss: Protocol = {
  decoder: () => ({ push: (bytes) => [read(bytes)] }),
  habit: 'single',
  frame(grams) {
    const steps = Math.min(Math.round(grams / STEP_GRAMS), FAILED);
    return String.fromCharCode(0, steps & 0xff, steps >> 8);
  },
};
