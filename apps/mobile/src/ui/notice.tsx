import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  CheckIcon,
  ChevronRightIcon,
  CircleAlertIcon,
  InfoIcon,
  TriangleAlertIcon,
} from './icons.ts';
import type { Icon } from './icons.ts';
import { Row } from './stack.tsx';
import { Tap } from './tap.tsx';
import { Text } from './text.tsx';
import { radius, space, tones, type Tone } from './theme.ts';

const ICONS: Record<Tone, Icon> = {
  good: CheckIcon,
  waiting: TriangleAlertIcon,
  bad: CircleAlertIcon,
  plain: InfoIcon,
};

const styles = StyleSheet.create({
  notice: { borderRadius: radius.control, padding: space.m, gap: space.m - 2 },
  slim: { paddingVertical: 6 },
});

interface Props {
  tone: Tone;
  /** With none, nothing is drawn. */
  text: string | null;
  icon?: Icon;
  /** Makes the whole notice the way on. */
  onPress?: (() => unknown) | null;
  /** For Recording, where every line is taken from the weight. */
  slim?: boolean;
}

/** Says what has happened, and what to do next. */
export function Notice({ tone, text, icon, onPress, slim }: Props): ReactNode {
  if (text === null) return null;
  const { colour, tint } = tones[tone];
  const Glyph = icon ?? ICONS[tone];
  const ground = { backgroundColor: tint, borderRadius: radius.control };
  const content = (
    <Row role={onPress ? undefined : 'alert'} style={[styles.notice, ground, slim && styles.slim]}>
      <Glyph size={slim ? 18 : 22} color={colour} />
      <Text variant={slim ? 'label' : 'strong'} colour={colour} fill>
        {text}
      </Text>
      {onPress && <ChevronRightIcon size={20} color={colour} />}
    </Row>
  );
  return onPress ? (
    <Tap onPress={onPress} style={ground}>
      {content}
    </Tap>
  ) : (
    content
  );
}
