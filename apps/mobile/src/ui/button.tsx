import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import type { Icon } from './icons.ts';
import { Row } from './stack.tsx';
import { Tap } from './tap.tsx';
import { Text } from './text.tsx';
import { colours, MAIN_ACTION_HEIGHT, radius, space, tones } from './theme.ts';

const looks = {
  solid: { ground: tones.good.colour, edge: tones.good.colour, ink: colours.card },
  outline: { ground: colours.card, edge: tones.good.colour, ink: tones.good.colour },
  white: { ground: colours.card, edge: colours.card, ink: tones.good.colour },
  quiet: { ground: 'transparent', edge: 'transparent', ink: tones.good.colour },
  danger: { ground: colours.card, edge: tones.bad.colour, ink: tones.bad.colour },
  warning: { ground: tones.waiting.colour, edge: tones.waiting.colour, ink: colours.card },
};
const DISABLED_LOOK = { ground: colours.track, edge: colours.track, ink: '#39453e' };

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 2,
    paddingHorizontal: space.s,
    paddingVertical: space.xs,
  },
  main: { minHeight: MAIN_ACTION_HEIGHT, borderRadius: radius.card },
  small: { paddingHorizontal: 0, flexShrink: 1 },
  fill: { flex: 1, alignSelf: 'stretch' },
  content: { maxWidth: '100%' },
  label: { flexShrink: 1 },
});

interface Props {
  label: string;
  onPress: () => unknown;
  look?: keyof typeof looks;
  /** The screen's one main action. */
  main?: boolean;
  small?: boolean;
  icon?: Icon;
  /** Disables the button, which then says why. */
  disabledBecause?: string | null;
  busy?: boolean;
  /** Shares its row with its neighbours. */
  fill?: boolean;
  /** What a screen reader says, where the label alone would not tell buttons apart. */
  name?: string;
  style?: StyleProp<ViewStyle>;
}

/** A button with a label. */
export function Button(props: Props): ReactNode {
  const { label, main, icon: Glyph, disabledBecause, busy } = props;
  const look = props.look ?? (main ? 'solid' : 'outline');
  const labelVariant = props.small ? 'label' : 'strong';
  const { ground, edge, ink } = disabledBecause ? DISABLED_LOOK : looks[look];
  return (
    <Tap
      onPress={props.onPress}
      disabled={Boolean(disabledBecause) || busy}
      aria-label={props.name}
      aria-busy={busy}
      style={[
        styles.button,
        { backgroundColor: ground, borderColor: edge },
        main && styles.main,
        props.small && styles.small,
        props.fill && styles.fill,
        props.style,
      ]}
    >
      <Row style={styles.content}>
        {busy ? (
          <ActivityIndicator aria-hidden color={ink} />
        ) : (
          Glyph && <Glyph size={main ? 24 : 20} color={ink} />
        )}
        <Text variant={main ? 'title' : labelVariant} colour={ink} centred style={styles.label}>
          {label}
        </Text>
      </Row>
      {disabledBecause ? (
        <Text variant="label" colour={ink} centred>
          {disabledBecause}
        </Text>
      ) : null}
    </Tap>
  );
}
