import { formatCount, gramsFromKg } from '@harvest/domain';
import type { HandInView } from '@harvest/field';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Column, Row } from '@/ui/stack.tsx';
import { Text } from '@/ui/text.tsx';
import { space, tones } from '@/ui/theme.ts';

import { useFormat } from '../wording/use-format.ts';

/** A longer figure than this would not fit half the screen in the largest type. */
const SHORT_FIGURE_LENGTH = 7;

const styles = StyleSheet.create({
  tile: { alignSelf: 'stretch', paddingVertical: space.s, justifyContent: 'flex-end' },
  worker: { alignItems: 'flex-start' },
  short: { minWidth: 64, textAlign: 'right' },
});

function Tile({ figure, label }: { figure: string; label: string }): ReactNode {
  return (
    <Card fill gap="none" role="group" aria-label={`${figure} ${label}`} style={styles.tile}>
      <Text
        variant={figure.length > SHORT_FIGURE_LENGTH ? 'name' : 'figure'}
        maxFontSizeMultiplier={1}
      >
        {figure}
      </Text>
      <Text muted>{label}</Text>
    </Card>
  );
}

/** The day in four figures. */
export function Totals({
  totals: { kg, bags, bins, workers },
}: Pick<HandInView, 'totals'>): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  return (
    <Column>
      <Row>
        <Tile figure={format.kg(gramsFromKg(kg))} label="kg" />
        <Tile
          figure={formatCount(bags)}
          label={t`${plural(bags, { one: 'bag', other: 'bags' })}`}
        />
      </Row>
      <Row>
        <Tile
          figure={formatCount(bins)}
          label={t`${plural(bins, { one: 'bin', other: 'bins' })}`}
        />
        <Tile
          figure={formatCount(workers)}
          label={t`${plural(workers, { one: 'worker', other: 'workers' })}`}
        />
      </Row>
    </Column>
  );
}

/** Who finished below the target, and by how much. */
export function BelowTarget({
  belowTarget,
  targetGrams,
}: Pick<HandInView, 'belowTarget' | 'targetGrams'>): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const [count, target] = [belowTarget.length, format.roundKg(targetGrams)];
  return (
    <Card>
      <Text role="heading" variant="heading">
        {count === 0
          ? t`Nobody is below the ${target} kg target`
          : t`${count} below the ${target} kg target`}
      </Text>
      {belowTarget.map(({ workerId, name, kg }) => (
        <Row key={workerId} role="group" aria-label={name} style={styles.worker}>
          <Text fill>{name}</Text>
          <Text variant="small" muted>
            <Text variant="strong">{format.kg(gramsFromKg(kg))}</Text>
            {' kg'}
          </Text>
          <Text variant="strong" colour={tones.bad.colour} style={styles.short}>
            {format.kg(gramsFromKg(kg) - targetGrams)}
          </Text>
        </Row>
      ))}
    </Card>
  );
}

/** Who the roll call has absent, and so is held to no target. */
export function Absent({ absent }: Pick<HandInView, 'absent'>): ReactNode {
  const { t } = useLingui();
  const count = absent.length;
  if (count === 0) return null;
  return (
    <Card>
      <Text role="heading" variant="heading">{t`${count} absent`}</Text>
      {absent.map(({ workerId, name }) => (
        <Text key={workerId}>{name}</Text>
      ))}
    </Card>
  );
}
