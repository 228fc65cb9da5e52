import { LANGUAGE_NAMES } from '@harvest/domain';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { WeightIcon } from '@/ui/icons.ts';
import { Column, Row } from '@/ui/stack.tsx';
import { Tap } from '@/ui/tap.tsx';
import { Text } from '@/ui/text.tsx';
import { colours, radius, space, tones } from '@/ui/theme.ts';
import { useEngine } from '@/engine/hooks.ts';

import { useFormat } from '../wording/use-format.ts';

const styles = StyleSheet.create({
  top: { justifyContent: 'space-between', paddingTop: space.s },
  mark: { padding: space.m, borderRadius: radius.card, backgroundColor: tones.good.colour },
  language: { paddingHorizontal: space.s },
});

/** The app's name over the screens that come before sign-in, and the way to the other language. */
export function Welcome({ text }: { text: string }): ReactNode {
  const { t } = useLingui();
  const { locale } = useEngine().device.preferences;
  const other = useFormat().locale === 'en' ? 'af' : 'en';
  return (
    <Column gap="xs">
      <Row style={styles.top}>
        <View aria-hidden style={styles.mark}>
          <WeightIcon size={30} color={colours.card} />
        </View>
        <Tap onPress={() => locale.set(other)} style={styles.language}>
          <Text variant="strong" colour={tones.good.colour}>
            {LANGUAGE_NAMES[other]}
          </Text>
        </Tap>
      </Row>
      <Text role="heading" variant="figure">{t`Field Harvest`}</Text>
      <Text muted>{text}</Text>
    </Column>
  );
}
