import { createTheme, type CSSVariablesResolver, type MantineColorsTuple } from '@mantine/core';

export const colours = {
  ink: '#14201a',
  muted: '#4a5850',
  page: '#f6f8f4',
  line: '#d5dcd4',
} as const;

export const tones = {
  good: { colour: '#14632f', tint: '#e2f3e5', fill: '#14632f' },
  waiting: { colour: '#8a4b00', tint: '#fff0d1', fill: '#c77700' },
  bad: { colour: '#b3261e', tint: '#fde7e4', fill: '#b3261e' },
  plain: { colour: colours.muted, tint: '#ecefeb', fill: '#85928a' },
} as const;

export type Tone = keyof typeof tones;

/** For telling instructions apart on the map. */
export const SERIES = ['#14632f', '#c77700', '#1d5fa8', '#8e2f8f', '#b3261e', '#00747a'];

const green: MantineColorsTuple = [
  '#f1f9f2',
  '#e2f3e5',
  '#bfe2c6',
  '#96cda3',
  '#64ae78',
  '#35864c',
  '#14632f',
  '#0f5226',
  '#0b421e',
  '#073116',
];
const red: MantineColorsTuple = [
  '#fef3f1',
  '#fde7e4',
  '#f8c4bf',
  '#ee9a93',
  '#de6b62',
  '#c9433a',
  '#b3261e',
  '#981d16',
  '#7c150f',
  '#600e0a',
];

export const theme = createTheme({
  fontFamily: 'Inter Variable, system-ui, sans-serif',
  black: colours.ink,
  colors: { green, red },
  primaryColor: 'green',
  defaultRadius: 'md',
  cursorType: 'pointer',
  headings: { sizes: { h1: { fontSize: '26px' }, h2: { fontSize: '16px' } } },
  components: {
    Paper: { defaultProps: { radius: 14 } },
    Anchor: { defaultProps: { fw: 600, inherit: true } },
    Modal: {
      defaultProps: { closeOnClickOutside: false },
      styles: { title: { fontWeight: 700, fontSize: 18 } },
    },
  },
});

export const cssVariables: CSSVariablesResolver = () => ({
  variables: {},
  dark: {},
  light: {
    '--mantine-color-dimmed': colours.muted,
    '--mantine-color-placeholder': '#667369',
    '--mantine-color-error': tones.bad.colour,
    '--mantine-color-gray-3': colours.line,
  },
});
