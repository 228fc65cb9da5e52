import { COLOURS } from '@harvest/domain/palette';

export { tones, type Tone } from '@harvest/domain/palette';

export const colours = {
  ...COLOURS,
  card: '#ffffff',
  track: '#dfe4de',
  night: '#252d29',
  scrim: 'rgba(20, 32, 26, 0.55)',
} as const;

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24 } as const;
export const radius = { control: 12, card: 14, sheet: 20, round: 999 } as const;

/** Nothing that can be tapped is smaller than a gloved thumb. */
export const TOUCH_SIZE = 48;
export const MAIN_ACTION_HEIGHT = 72;
export const TAB_HEIGHT = 56;
/** On a tablet or a desk the app stays one column. */
export const COLUMN_WIDTH = 520;

export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

/** How far the system's font size may enlarge what cannot scroll. */
export const DENSE_FONT_SCALE = 1.25;
