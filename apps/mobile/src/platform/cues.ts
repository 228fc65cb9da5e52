import type { Cue } from '@harvest/field';

import question from '../../assets/sounds/question.wav';
import refused from '../../assets/sounds/refused.wav';
import saved from '../../assets/sounds/saved.wav';

/** Buzz and rest by turns: one short, two, or three long. */
export const BUZZES_MS: Record<Cue, number[]> = {
  saved: [90],
  question: [150, 350, 150],
  refused: [400, 150, 400, 150, 400],
};

/** Loads each cue's sound ahead of its use. */
export function loadSounds<Player>(load: (asset: number) => Player): Record<Cue, Player> {
  return { saved: load(saved), question: load(question), refused: load(refused) };
}
