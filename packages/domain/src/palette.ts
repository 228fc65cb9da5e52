/** The colours that the phone app and the console share. */
export const COLOURS = {
  ink: '#14201a',
  muted: '#4a5850',
  page: '#f6f8f4',
  line: '#d5dcd4',
} as const;

/** A state's colour, the tint behind it, and the fill of its bars. */
export const tones = {
  good: { colour: '#14632f', tint: '#e2f3e5', fill: '#14632f' },
  waiting: { colour: '#8a4b00', tint: '#fff0d1', fill: '#c77700' },
  bad: { colour: '#b3261e', tint: '#fde7e4', fill: '#b3261e' },
  plain: { colour: COLOURS.muted, tint: '#ecefeb', fill: '#85928a' },
} as const;

export type Tone = keyof typeof tones;
