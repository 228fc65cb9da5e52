import { may } from '@harvest/domain';
import type { Weighing } from '@harvest/field';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLaterSnapshot, useSnapshot, useWorkspace } from '@/engine/hooks.ts';
import { Button } from '@/ui/button.tsx';
import { ArrowUpFromLineIcon, BluetoothIcon, PencilIcon } from '@/ui/icons.ts';
import { Pill } from '@/ui/pill.tsx';
import { Card, Column, Row } from '@/ui/stack.tsx';
import { IconTap } from '@/ui/tap.tsx';
import { Text } from '@/ui/text.tsx';
import { colours, space, tones, TOUCH_SIZE } from '@/ui/theme.ts';

import { ConnectScaleButton } from '../scale/connect-scale-button.tsx';
import { useFormat } from '../wording/use-format.ts';
import { BigWeight } from './big-weight.tsx';
import { WEIGHT_STATES } from './weight-words.ts';

const LARGEST_SIZE = 96;
const SLIM_SIZE = 30;
/** What the card needs besides the number: the tare, and the row with its state. */
const ROOM_AROUND_NUMBER = 74;

const styles = StyleSheet.create({
  card: { minHeight: 58, paddingVertical: 2, paddingHorizontal: space.m, justifyContent: 'center' },
  // The padding gives way to the border, so that nothing moves when Save lights up.
  ready: {
    borderWidth: 3,
    borderColor: tones.good.colour,
    paddingVertical: 0,
    paddingHorizontal: space.m - 2,
  },
  large: { flexGrow: 1, flexBasis: 0 },
  foot: { minHeight: TOUCH_SIZE },
  reading: { alignItems: 'center', justifyContent: 'center' },
  spread: { justifyContent: 'space-between' },
  state: { flexShrink: 1, justifyContent: 'flex-end' },
});

function StatePill({ weighing, large }: { weighing: Weighing; large?: boolean }): ReactNode {
  const { t } = useLingui();
  const isLoadUsed = useLaterSnapshot(useWorkspace().recording.isLoadUsed);
  if (weighing.state === 'ready' && weighing.source === 'manual') {
    return <Pill large={large} tone="waiting" icon={PencilIcon} label={t`Typed by hand`} />;
  }
  if (weighing.state === 'ready' && isLoadUsed) {
    return <Pill large={large} tone="waiting" icon={ArrowUpFromLineIcon} label={t`Take it off`} />;
  }
  const { label, tone, icon } = WEIGHT_STATES[weighing.state];
  return <Pill large={large} tone={tone} icon={icon} label={t(label)} />;
}

/** The only part of the screen that is drawn again for each frame from the scale. */
function Reading({ size, manual }: { size: number; manual: ReactNode }): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const weighing = useSnapshot(useWorkspace().recording.weighing);
  const isSlim = size === SLIM_SIZE;
  const hasScale = weighing.state !== 'no_scale';
  const weighed = 'netGrams' in weighing ? weighing : null;
  const kg = weighed && format.kg(weighed.state === 'empty' ? 0 : weighed.netGrams);
  const hasTare = weighed !== null && weighed.tareGrams > 0 && weighed.state !== 'empty';
  const gross = format.kg(hasTare ? weighed.netGrams + weighed.tareGrams : 0);
  const tare = format.kg(weighed?.tareGrams ?? 0);
  const subtraction = hasTare && <Text variant="small" muted>{t`${gross} − ${tare} tare`}</Text>;
  const number = (
    <BigWeight
      kg={kg ?? '–'}
      size={size}
      colour={weighing.state === 'ready' ? colours.ink : colours.muted}
    />
  );
  if (isSlim) {
    return (
      <Row gap="xs">
        {hasScale ? (
          <Row fill style={styles.spread}>
            <Column gap="none">
              {number}
              {subtraction}
            </Column>
            <Row style={styles.state}>
              <StatePill weighing={weighing} />
            </Row>
          </Row>
        ) : (
          <Column fill>
            <ConnectScaleButton />
          </Column>
        )}
        {manual}
      </Row>
    );
  }
  return (
    <>
      <Column fill gap="none" style={styles.reading}>
        {hasScale ? number : <ConnectScaleButton />}
        {subtraction}
      </Column>
      <Row style={[styles.foot, manual ? styles.spread : styles.reading]}>
        <StatePill large weighing={weighing} />
        {manual}
      </Row>
    </>
  );
}

interface Props {
  /** One line, because the camera or the saved bag has the room. */
  isSlim: boolean;
  onManual: () => void;
}

/** The live weight, as large as the room allows, with the ways around the scale. */
export function WeightCard({ isSlim, onManual }: Props): ReactNode {
  const { t } = useLingui();
  const { recording, user } = useWorkspace();
  const canSave = useLaterSnapshot(recording.blocker) === null;
  const isTyped = useSnapshot(recording.isWeightTyped);
  const mayType = may(useSnapshot(user), 'harvest.manual_weight');
  const [height, setHeight] = useState(0);
  const size = Math.min((height - ROOM_AROUND_NUMBER) / 1.1, LARGEST_SIZE);
  const isOneLine = isSlim || size <= SLIM_SIZE;
  const manual = isTyped
    ? { label: t`Use the scale`, icon: BluetoothIcon, onPress: recording.useScale }
    : { label: t`Manual weight`, icon: PencilIcon, onPress: onManual };
  const manualControl = isOneLine ? (
    <IconTap {...manual} colour={tones.good.colour} />
  ) : (
    <Button look="quiet" small {...manual} />
  );
  return (
    <Card
      gap="none"
      onLayout={({ nativeEvent }) => {
        // The large card's last height is kept, so that it comes back at its size at once.
        if (!isSlim) setHeight(nativeEvent.layout.height);
      }}
      style={[styles.card, !isSlim && styles.large, canSave && styles.ready]}
    >
      <Reading size={isOneLine ? SLIM_SIZE : size} manual={mayType && manualControl} />
    </Card>
  );
}
