import type { Cue } from '@harvest/field';
import { Asset } from 'expo-asset';

import { BUZZES_MS, loadSounds } from './cues.ts';

/** Gives a function that sounds and buzzes, and that never throws or makes its caller wait. */
export function createCue(): (cue: Cue) => void {
  const players = loadSounds((asset) => new Audio(Asset.fromModule(asset).uri));

  async function signal(cue: Cue): Promise<void> {
    // Starting a sound holds this thread up, so the frame that says the same is drawn first.
    await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
    if ('vibrate' in navigator) navigator.vibrate(BUZZES_MS[cue]);
    players[cue].currentTime = 0;
    await players[cue].play();
  }

  // A browser refuses to play until the page has been touched, and the screen says the same thing.
  return (cue) => void signal(cue).catch(() => undefined);
}
