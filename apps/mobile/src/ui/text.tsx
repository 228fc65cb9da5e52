import { createContext, use, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { colours, fonts } from './theme.ts';

/** How far the system's font size may enlarge text. A screen that cannot scroll lowers it. */
export const FontScaleLimit = createContext(1.8);

const variants = StyleSheet.create({
  figure: { fontSize: 30, lineHeight: 36, fontFamily: fonts.bold, letterSpacing: -0.4 },
  name: { fontSize: 25, lineHeight: 31, fontFamily: fonts.bold, letterSpacing: -0.3 },
  title: { fontSize: 21, lineHeight: 27, fontFamily: fonts.bold, letterSpacing: -0.2 },
  heading: { fontSize: 17, lineHeight: 22, fontFamily: fonts.bold },
  strong: { fontSize: 16, lineHeight: 22, fontFamily: fonts.semibold },
  body: { fontSize: 16, lineHeight: 22, fontFamily: fonts.regular },
  label: { fontSize: 14, lineHeight: 18, fontFamily: fonts.semibold },
  small: { fontSize: 14, lineHeight: 18, fontFamily: fonts.regular },
  tiny: { fontSize: 12, lineHeight: 15, fontFamily: fonts.semibold },
});

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
  centred: { textAlign: 'center' },
  fill: { flex: 1 },
});

interface Props extends TextProps {
  variant?: keyof typeof variants;
  colour?: string;
  muted?: boolean;
  centred?: boolean;
  /** Digits of one width, for numbers that change or stand in a column. */
  digits?: boolean;
  /** Takes the rest of its row. */
  fill?: boolean;
}

/** All of the app's text. */
export function Text(props: Props): ReactNode {
  const { variant = 'body', colour, muted, centred, digits, fill, style, ...rest } = props;
  return (
    <NativeText
      maxFontSizeMultiplier={use(FontScaleLimit)}
      style={[
        variants[variant],
        { color: colour ?? (muted ? colours.muted : colours.ink) },
        digits && styles.digits,
        centred && styles.centred,
        fill && styles.fill,
        style,
      ]}
      {...rest}
    />
  );
}
