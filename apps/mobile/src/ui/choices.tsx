import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { CheckIcon } from './icons.ts';
import { Row } from './stack.tsx';
import { Tap } from './tap.tsx';
import { Text } from './text.tsx';
import { colours, radius, space, tones } from './theme.ts';

const styles = StyleSheet.create({
  group: { flexWrap: 'wrap' },
  choice: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: space.m,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colours.line,
    backgroundColor: colours.card,
  },
  chosen: { borderColor: tones.good.colour, backgroundColor: tones.good.tint },
});

interface Props<Value> {
  label: string;
  options: { value: Value; label: string }[];
  chosen: Value;
  onChoose: (value: Value) => unknown;
}

/** One of a few. */
export function Choices<Value>({ label, options, chosen, onChoose }: Props<Value>): ReactNode {
  return (
    <Row role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isChosen = option.value === chosen;
        return (
          <Tap
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChoose(option.value)}
            style={[styles.choice, isChosen && styles.chosen]}
          >
            <Row gap="xs">
              {isChosen && <CheckIcon size={18} color={tones.good.colour} />}
              <Text variant="strong" colour={isChosen ? tones.good.colour : colours.ink}>
                {option.label}
              </Text>
            </Row>
          </Tap>
        );
      })}
    </Row>
  );
}
