import { use, useState, type ComponentRef, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { Column, Row } from './stack.tsx';
import { FontScaleLimit, Text } from './text.tsx';
import { colours, fonts, radius, space, tones, TOUCH_SIZE } from './theme.ts';

const styles = StyleSheet.create({
  box: { backgroundColor: colours.card, borderWidth: 2, borderRadius: radius.control, gap: 0 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE + 4,
    paddingHorizontal: space.m,
    fontFamily: fonts.regular,
    fontSize: 18,
    color: colours.ink,
    // The box shows the focus.
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  large: { fontFamily: fonts.bold, fontSize: 30 },
});

interface Props extends TextInputProps {
  label: string;
  /** Where the screen's title or an icon already says what it is for. */
  hideLabel?: boolean;
  error?: string | null;
  large?: boolean;
  /** Stands inside the box, after the text. */
  after?: ReactNode;
  ref?: Ref<ComponentRef<typeof TextInput>>;
}

/** A text field with its label, and its error beside it. */
export function Field({ label, hideLabel, error, large, after, ...input }: Props): ReactNode {
  const [hasFocus, setHasFocus] = useState(false);
  const edge = hasFocus ? tones.good.colour : tones.plain.fill;
  return (
    <Column gap="xs">
      {!hideLabel && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <Row style={[styles.box, { borderColor: error ? tones.bad.colour : edge }]}>
        <TextInput
          aria-label={label}
          autoCapitalize="none"
          autoCorrect={false}
          maxFontSizeMultiplier={use(FontScaleLimit)}
          placeholderTextColor={colours.muted}
          onFocus={() => {
            setHasFocus(true);
          }}
          onBlur={() => {
            setHasFocus(false);
          }}
          style={[styles.input, large && styles.large]}
          {...input}
        />
        {after}
      </Row>
      {error ? (
        <Text role="alert" variant="label" colour={tones.bad.colour}>
          {error}
        </Text>
      ) : null}
    </Column>
  );
}
