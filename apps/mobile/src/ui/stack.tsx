import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colours, radius, space } from './theme.ts';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that is left. */
  fill?: boolean;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1, minWidth: 0, minHeight: 0 },
  card: {
    backgroundColor: colours.card,
    borderColor: colours.line,
    borderWidth: 1,
    borderRadius: radius.card,
    padding: space.m + 2,
  },
  part: {
    backgroundColor: colours.card,
    borderColor: colours.line,
    borderWidth: 1,
    borderTopWidth: 0,
    paddingHorizontal: space.m + 2,
    paddingVertical: space.m - 2,
  },
  firstPart: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastPart: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    marginBottom: space.m,
  },
  rule: { height: 1, backgroundColor: colours.line },
});

/** Things under one another. */
export function Column({ gap = 's', fill, style, ...rest }: Props): ReactNode {
  return (
    <View style={[gap !== 'none' && { gap: space[gap] }, fill && styles.fill, style]} {...rest} />
  );
}

/** Things beside one another. */
export function Row({ style, ...rest }: Props): ReactNode {
  return <Column style={[styles.row, style]} {...rest} />;
}

/** A column on white. */
export function Card({ style, ...rest }: Props): ReactNode {
  return <Column style={[styles.card, style]} {...rest} />;
}

/** A line between the rows of a card. */
export function Rule(): ReactNode {
  return <View style={styles.rule} />;
}

/** One row of a card that is too long to draw whole. */
export function CardPart({
  isFirst,
  isLast,
  style,
  ...rest
}: Props & { isFirst?: boolean; isLast?: boolean }): ReactNode {
  return (
    <Column
      style={[styles.part, isFirst && styles.firstPart, isLast && styles.lastPart, style]}
      {...rest}
    />
  );
}
