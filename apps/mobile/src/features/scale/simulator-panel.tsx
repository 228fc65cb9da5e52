import { parseTypedKg } from '@harvest/domain';
import type { SimulatedScale } from '@harvest/scale';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { useSnapshot, useWorkspace } from '@/engine/hooks.ts';
import { ActivityIcon, ArrowDownToLineIcon, ArrowUpFromLineIcon, PowerIcon } from '@/ui/icons.ts';
import type { Icon } from '@/ui/icons.ts';
import { Row } from '@/ui/stack.tsx';
import { Tap } from '@/ui/tap.tsx';
import { Text } from '@/ui/text.tsx';
import { colours, fonts, radius, space, tones, TOUCH_SIZE } from '@/ui/theme.ts';

import { useFormat } from '../wording/use-format.ts';

const FIRST_BAG_GRAMS = 12_400;

const styles = StyleSheet.create({
  panel: { borderRadius: radius.control, backgroundColor: colours.night, overflow: 'hidden' },
  weight: {
    width: 76,
    height: TOUCH_SIZE,
    paddingHorizontal: space.xs,
    textAlign: 'center',
    color: colours.card,
    backgroundColor: colours.muted,
    fontFamily: fonts.bold,
    fontSize: 18,
  },
  wrong: { backgroundColor: tones.bad.colour },
  key: { flex: 1, alignItems: 'center' },
  pressedIn: { backgroundColor: tones.waiting.colour },
});

interface KeyProps {
  icon: Icon;
  label: string;
  onPress: () => void;
  /** For a key that stays in. */
  isIn?: boolean;
}

function Key({ icon: Glyph, label, onPress, isIn }: KeyProps): ReactNode {
  return (
    <Tap
      role={isIn === undefined ? 'button' : 'switch'}
      aria-checked={isIn}
      onPress={onPress}
      style={[styles.key, isIn && styles.pressedIn]}
    >
      <Glyph size={18} color={colours.card} />
      <Text variant="tiny" colour={colours.card} maxFontSizeMultiplier={1}>
        {label}
      </Text>
    </Tap>
  );
}

/** What a hand would do to a real scale. */
export function SimulatorKeys({ simulated }: { simulated: SimulatedScale }): ReactNode {
  const { t } = useLingui();
  const { on, swinging } = useSnapshot(simulated.state);
  const [text, setText] = useState(useFormat().kg(FIRST_BAG_GRAMS));
  const typed = parseTypedKg(text);
  function load(): void {
    if (typed.ok) simulated.load(typed.value);
  }
  return (
    <Row role="group" aria-label={t`Simulated scale`} gap="none" style={styles.panel}>
      <TextInput
        aria-label={t`Simulated weight in kg`}
        value={text}
        onChangeText={setText}
        onSubmitEditing={load}
        inputMode="decimal"
        maxLength={7}
        selectTextOnFocus
        allowFontScaling={false}
        style={[styles.weight, !typed.ok && styles.wrong]}
      />
      <Key icon={ArrowDownToLineIcon} label={t`Load`} onPress={load} />
      <Key
        icon={ArrowUpFromLineIcon}
        label={t`Empty`}
        onPress={() => {
          simulated.empty();
        }}
      />
      <Key
        icon={ActivityIcon}
        label={t`Swing`}
        isIn={swinging}
        onPress={() => {
          simulated.setSwinging(!swinging);
        }}
      />
      <Key
        icon={PowerIcon}
        label={t`Off`}
        isIn={!on}
        onPress={() => {
          simulated.setOn(!on);
        }}
      />
    </Row>
  );
}

/** The keys, while the demo farm's simulated scale is the one in use. */
export function SimulatorPanel(): ReactNode {
  const { scale, simulated } = useWorkspace().scales;
  const status = useSnapshot(scale.status);
  const isInUse =
    status.state !== 'unpaired' && status.scale.deviceId === simulated?.device.deviceId;
  return isInUse && <SimulatorKeys simulated={simulated} />;
}
