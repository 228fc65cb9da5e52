import type { Cue } from '@harvest/field';
import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { Platform, Vibration } from 'react-native';

import { BUZZES_MS, loadSounds } from './cues.ts';
import { reportError } from './report-error.ts';

/** An iPhone's buzz has one length, so its pattern is the time from each start to the next. */
const IOS_BUZZ_EVERY_MS = 550;

// Not haptics, which iOS turns off while the camera runs, and which a glove hides.
function patternOf(cue: Cue): number[] {
  if (Platform.OS !== 'ios') return [0, ...BUZZES_MS[cue]];
  const rests = BUZZES_MS[cue].filter((_, index) => index % 2 === 1);
  return [0, ...rests.map(() => IOS_BUZZ_EVERY_MS)];
}

async function loadPlayers(): Promise<Record<Cue, AudioPlayer>> {
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  return loadSounds((asset) => createAudioPlayer(asset, { keepAudioSessionActive: true }));
}

/** Gives a function that sounds and buzzes, and that never throws or makes its caller wait. */
export function createCue(): (cue: Cue) => void {
  const players = loadPlayers();
  players.catch(reportError);

  async function signal(cue: Cue): Promise<void> {
    Vibration.vibrate(patternOf(cue));
    const player = (await players)[cue];
    // A player that has finished stays at its end.
    await player.seekTo(0);
    player.play();
  }

  return (cue) => void signal(cue).catch(reportError);
}
