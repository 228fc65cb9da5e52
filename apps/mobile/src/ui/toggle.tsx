import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckIcon } from './icons.ts';
import { Row } from './stack.tsx';
import { Tap } from './tap.tsx';
import { Text } from './text.tsx';
import { colours, radius, tones } from './theme.ts';

const styles = StyleSheet.create({
  track: {
    width: 46,
    height: 28,
    borderRadius: radius.round,
    padding: 3,
    backgroundColor: '#6b7870',
  },
  on: { backgroundColor: tones.good.colour, alignItems: 'flex-end' },
  knob: {
    width: 22,
    height: 22,
    borderRadius: radius.round,
    backgroundColor: colours.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  label: { flexShrink: 1, flexGrow: 1 },
});

interface Props {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
}

/** A switch whose label is part of the target, which the system's own is too small to be. */
export function Toggle({ label, isOn, onChange }: Props): ReactNode {
  return (
    <Tap role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <Row>
        <Text variant="strong" style={styles.label}>
          {label}
        </Text>
        <View style={[styles.track, isOn && styles.on]}>
          <View style={styles.knob}>
            {isOn && <CheckIcon size={15} strokeWidth={3} color={tones.good.colour} />}
          </View>
        </View>
      </Row>
    </Tap>
  );
}
