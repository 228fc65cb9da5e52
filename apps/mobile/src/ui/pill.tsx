import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Icon } from './icons.ts';
import { Row } from './stack.tsx';
import { Text } from './text.tsx';
import { radius, space, tones, type Tone } from './theme.ts';

const styles = StyleSheet.create({
  pill: {
    borderRadius: radius.round,
    paddingHorizontal: space.m - 2,
    paddingVertical: 6,
    gap: 6,
    flexShrink: 1,
  },
  label: { flexShrink: 1 },
});

interface Props {
  tone: Tone;
  label: string;
  icon?: Icon;
  large?: boolean;
}

/** A state, as a colour with its icon and word. */
export function Pill({ tone, label, icon: Glyph, large }: Props): ReactNode {
  const { colour, tint } = tones[tone];
  return (
    <Row style={[styles.pill, { backgroundColor: tint }]}>
      {Glyph && <Glyph size={large ? 20 : 16} color={colour} />}
      <Text variant={large ? 'strong' : 'label'} colour={colour} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}
