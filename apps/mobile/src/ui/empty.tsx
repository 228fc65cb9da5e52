import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Icon } from './icons.ts';
import { Column } from './stack.tsx';
import { Text } from './text.tsx';
import { radius, space, tones, type Tone } from './theme.ts';

const styles = StyleSheet.create({
  empty: { alignItems: 'center', paddingVertical: space.xl, paddingHorizontal: space.s },
  disc: {
    width: 64,
    height: 64,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

interface Props {
  title: string;
  /** What to do next. */
  advice?: string;
  /** With none, a spinner shows that something is under way. */
  icon?: Icon;
  tone?: Tone;
}

/** Stands where there is nothing, or nothing yet, to list. */
export function Empty({ title, advice, icon: Glyph, tone = 'plain' }: Props): ReactNode {
  const { colour, tint } = tones[tone];
  return (
    <Column style={styles.empty}>
      <View aria-hidden style={[styles.disc, { backgroundColor: tint }]}>
        {Glyph ? <Glyph size={30} color={colour} /> : <ActivityIndicator color={colour} />}
      </View>
      <Text variant="title" centred>
        {title}
      </Text>
      {advice !== undefined && (
        <Text muted centred>
          {advice}
        </Text>
      )}
    </Column>
  );
}
