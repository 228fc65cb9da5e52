import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';

import type { Icon } from './icons.ts';
import { colours, TOUCH_SIZE } from './theme.ts';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => unknown;
  style?: StyleProp<ViewStyle>;
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  icon: { alignItems: 'center' },
});

/** Whatever can be tapped: large enough for a thumb, and dimmed while it is pressed. */
export function Tap({ onPress, style, ...rest }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      onPress={() => void onPress()}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

interface IconTapProps extends Props {
  icon: Icon;
  label: string;
  colour?: string;
}

/** A button that is only an icon. Its label is what a screen reader says. */
export function IconTap({
  icon: Glyph,
  label,
  colour = colours.ink,
  style,
  ...rest
}: IconTapProps): ReactNode {
  return (
    <Tap aria-label={label} style={[styles.icon, style]} {...rest}>
      <Glyph size={24} color={colour} />
    </Tap>
  );
}
