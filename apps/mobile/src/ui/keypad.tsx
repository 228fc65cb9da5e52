import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { DeleteIcon } from './icons.ts';
import { Column, Row } from './stack.tsx';
import { IconTap, Tap } from './tap.tsx';
import { Text } from './text.tsx';
import { radius, space, tones } from './theme.ts';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];

const styles = StyleSheet.create({
  key: { alignItems: 'center', backgroundColor: tones.plain.tint, borderRadius: radius.control },
  digit: { flex: 1, minHeight: 54 },
  letters: { gap: space.s },
});

interface Props {
  text: string;
  onChange: (text: string) => void;
  /** The key beside the zero. */
  decimalMark?: string;
  letters?: string[];
}

/** Large keys for gloved hands, in place of the system's keyboard. */
export function Keypad({ text, onChange, decimalMark, letters = [] }: Props): ReactNode {
  const { t } = useLingui();
  const key = (character: string, isLetter = false): ReactNode => (
    <Tap
      key={character}
      onPress={() => {
        onChange(text + character);
      }}
      style={[styles.key, !isLetter && styles.digit]}
    >
      <Text variant="name">{character}</Text>
    </Tap>
  );
  return (
    <Column>
      {letters.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          contentContainerStyle={styles.letters}
        >
          {letters.map((letter) => key(letter, true))}
        </ScrollView>
      )}
      {DIGIT_ROWS.map((digits) => (
        <Row key={digits[0]}>{digits.map((digit) => key(digit))}</Row>
      ))}
      <Row>
        {decimalMark === undefined ? <View style={styles.digit} /> : key(decimalMark)}
        {key('0')}
        <IconTap
          icon={DeleteIcon}
          label={t`Delete the last character`}
          onPress={() => {
            onChange(text.slice(0, -1));
          }}
          style={[styles.key, styles.digit]}
        />
      </Row>
    </Column>
  );
}
