import { jest } from '@jest/globals';
import { Vibration } from 'react-native';

/** Under jest every asset is the same number, so the players are told apart by the order of loading. */
const SOUNDS = ['saved', 'question', 'refused'];

let loaded = 0;
let playsInSilentMode = false;

/** The speaker and the buzzer of a phone that is set to silent. */
export const speaker = {
  isBroken: false,
  played: [] as (string | undefined)[],
  buzzes: [] as unknown[],
  reset(): void {
    loaded = 0;
    playsInSilentMode = false;
    Object.assign(speaker, { isBroken: false, played: [], buzzes: [] });
    jest.spyOn(Vibration, 'vibrate').mockImplementation((pattern) => speaker.buzzes.push(pattern));
  },
};

function createAudioPlayer(): object {
  const sound = SOUNDS[loaded++ % SOUNDS.length];
  let isAtEnd = false;
  return {
    async seekTo(seconds: number) {
      isAtEnd = seconds > 0;
    },
    play() {
      if (speaker.isBroken) throw new Error('The audio session could not start.');
      if (playsInSilentMode && !isAtEnd) speaker.played.push(sound);
      isAtEnd = true;
    },
  };
}

export const expoAudio = {
  createAudioPlayer,
  async setAudioModeAsync(mode: { playsInSilentMode?: boolean }) {
    playsInSilentMode = mode.playsInSilentMode === true;
  },
};
