import type { ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { colours, radius, tones, type Tone } from './theme.ts';

const styles = StyleSheet.create({
  track: { height: 9, borderRadius: radius.round, backgroundColor: colours.track },
  fill: { height: '100%', borderRadius: radius.round },
  mark: { position: 'absolute', top: -3, bottom: -3, width: 2, backgroundColor: colours.ink },
});

function percent(fraction: number): DimensionValue {
  return `${Math.min(Math.max(fraction, 0), 1) * 100}%`;
}

interface Props {
  fraction: number;
  tone: Tone;
  /** Where the bar ought to be by now. */
  markAt?: number;
}

/** A picture of numbers that stand beside it in words, so a screen reader skips it. */
export function Bar({ fraction, tone, markAt }: Props): ReactNode {
  return (
    <View aria-hidden style={styles.track}>
      <View
        style={[styles.fill, { width: percent(fraction), backgroundColor: tones[tone].fill }]}
      />
      {markAt !== undefined && <View style={[styles.mark, { left: percent(markAt) }]} />}
    </View>
  );
}
