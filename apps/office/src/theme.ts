import { COLOURS as colours, tones, type Tone } from '@harvest/domain/palette';
import { createTheme, type CSSVariablesResolver, type MantineColorsTuple } from '@mantine/core';

export { colours, tones, type Tone };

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
