import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useEngine, useSnapshot } from '@/engine/hooks.ts';
import {
  KeyboardIcon,
  ScanLineIcon,
  ToggleLeftIcon,
  ToggleRightIcon,
  XIcon,
  type Icon,
} from '@/ui/icons.ts';
import { Row } from '@/ui/stack.tsx';
import { Tap } from '@/ui/tap.tsx';
import { Text } from '@/ui/text.tsx';
import { colours, radius, tones } from '@/ui/theme.ts';

const styles = StyleSheet.create({
  tool: {
    flex: 1,
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingVertical: 3,
    borderWidth: 2,
    borderRadius: radius.control,
    borderColor: tones.good.colour,
    backgroundColor: colours.card,
  },
  off: { borderColor: colours.line },
  on: { backgroundColor: tones.good.tint },
});

interface ToolProps {
  icon: Icon;
  label: string;
  onPress: () => unknown;
  /** For a switch. */
  isOn?: boolean;
}

function Tool({ icon: Glyph, label, onPress, isOn }: ToolProps): ReactNode {
  const colour = isOn === false ? colours.muted : tones.good.colour;
  return (
    <Tap
      role={isOn === undefined ? 'button' : 'switch'}
      aria-checked={isOn}
      onPress={onPress}
      style={[styles.tool, isOn === false && styles.off, isOn && styles.on]}
    >
      <Glyph size={24} color={colour} />
      <Text variant="label" colour={colour} centred>
        {label}
      </Text>
    </Tap>
  );
}

interface Props {
  isScanning: boolean;
  onScan: (isOn: boolean) => void;
  onEnterNumber: () => void;
}

/** The ways of saying who the picker is. */
export function Tools({ isScanning, onScan, onEnterNumber }: Props): ReactNode {
  const { t } = useLingui();
  const { handsFree } = useEngine().device.preferences;
  const isOn = useSnapshot(handsFree.value) === true;
  return (
    <Row>
      {!isOn && (
        <Tool
          icon={isScanning ? XIcon : ScanLineIcon}
          label={isScanning ? t`Stop scanning` : t`Scan tag`}
          onPress={() => onScan(!isScanning)}
        />
      )}
      <Tool icon={KeyboardIcon} label={t`Enter number`} onPress={onEnterNumber} />
      <Tool
        icon={isOn ? ToggleRightIcon : ToggleLeftIcon}
        label={t`Hands-free`}
        isOn={isOn}
        onPress={() => handsFree.set(!isOn)}
      />
    </Row>
  );
}
