import { formatWholeKg } from '@harvest/domain';
import type { BinRefusal } from '@harvest/field';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLaterSnapshot, useWorkspace } from '@/engine/hooks.ts';
import { useAction } from '@/engine/use-action.ts';
import { Bar } from '@/ui/bar.tsx';
import { Button } from '@/ui/button.tsx';
import { TriangleAlertIcon } from '@/ui/icons.ts';
import { Notice } from '@/ui/notice.tsx';
import { Column, Row } from '@/ui/stack.tsx';
import { Tap } from '@/ui/tap.tsx';
import { Text } from '@/ui/text.tsx';
import { colours, space, tones } from '@/ui/theme.ts';

import { BIN_REFUSALS } from '../bins/bin-actions.tsx';
import { ScaleBadge } from '../scale/scale-badge.tsx';
import { useWords } from '../wording/failures.ts';
import { useFormat } from '../wording/use-format.ts';

const styles = StyleSheet.create({
  strip: {
    paddingHorizontal: space.m,
    borderBottomWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.card,
  },
  full: { backgroundColor: tones.waiting.tint, paddingVertical: space.xs },
  bin: { flex: 1, gap: 5, paddingBottom: space.xs },
  change: { maxWidth: '40%' },
});

function showBins(): void {
  router.replace('/bins');
}

/** The lower half of Recording's header: the current bin, its fill, and the scale's connection. */
export function BinStrip(): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const { bins } = useWorkspace();
  const bin = useLaterSnapshot(bins.current);
  const { run, refusal } = useAction<BinRefusal>();
  const refusalText = useWords(BIN_REFUSALS, refusal);
  const number = bin?.binNumber ?? '';
  const fill = bin && `${formatWholeKg(bin.filledGrams)} / ${format.roundKg(bin.capacityGrams)} kg`;
  if (bin?.isAtCapacity) {
    return (
      <Column gap="xs" style={[styles.strip, styles.full]}>
        <Row gap="xs">
          <TriangleAlertIcon size={20} color={tones.waiting.colour} />
          <Column role="alert" gap="none" fill>
            <Text variant="label" colour={tones.waiting.colour}>{t`Bin ${number} is full`}</Text>
            <Text variant="small">{fill}</Text>
          </Column>
          <Button
            look="warning"
            label={t`Change bin`}
            onPress={() => run(() => bins.change())}
            style={styles.change}
          />
          <ScaleBadge isIconOnly />
        </Row>
        <Notice slim tone="bad" text={refusalText} />
      </Column>
    );
  }
  return (
    <Row gap="m" style={styles.strip}>
      <Tap onPress={showBins} style={styles.bin}>
        <Text muted numberOfLines={1}>
          <Text variant="strong">{bin ? t`Bin ${number}` : t`No bin open`}</Text> {fill}
        </Text>
        <Bar tone="good" fraction={bin ? bin.filledGrams / bin.capacityGrams : 0} />
      </Tap>
      <ScaleBadge />
    </Row>
  );
}
