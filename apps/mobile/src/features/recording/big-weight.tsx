import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Text } from '@/ui/text.tsx';
import { colours, COLUMN_WIDTH, fonts } from '@/ui/theme.ts';

/** A bold digit's width, as a share of its size. */
const DIGIT_WIDTH = 0.62;
/** The margins around the number, and its unit. */
const SIDE_ROOM = 96;

interface Props {
  kg: string;
  /** The largest that the height allows. */
  size: number;
  colour?: string;
}

/** A weight that can be read from a metre away, on one line however long it is. */
export function BigWeight({ kg, size, colour = colours.ink }: Props): ReactNode {
  const width = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - SIDE_ROOM;
  const fontSize = Math.min(size, width / (kg.length * DIGIT_WIDTH));
  const style = {
    fontSize,
    lineHeight: size * 1.1,
    fontFamily: fonts.bold,
    letterSpacing: -fontSize / 40,
  };
  return (
    <Text digits colour={colour} allowFontScaling={false} numberOfLines={1} style={style}>
      {kg}
      <Text variant="title" colour={colour} allowFontScaling={false}>
        {' kg'}
      </Text>
    </Text>
  );
}
