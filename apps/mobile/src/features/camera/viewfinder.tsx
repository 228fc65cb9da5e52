import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useEngine, useSnapshot } from '@/engine/hooks.ts';
import { Scanner, useCameraAccess } from '@/platform/scanner';
import { openSystemSettings } from '@/platform/system-settings';
import { CameraOffIcon, FlashlightIcon, FlashlightOffIcon, ScanLineIcon } from '@/ui/icons.ts';
import { Notice } from '@/ui/notice.tsx';
import { Row } from '@/ui/stack.tsx';
import { IconTap } from '@/ui/tap.tsx';
import { Text } from '@/ui/text.tsx';
import { colours, radius, space, TOUCH_SIZE } from '@/ui/theme.ts';

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: TOUCH_SIZE,
    borderRadius: radius.card,
    backgroundColor: colours.night,
    overflow: 'hidden',
    justifyContent: 'flex-end',
  },
  tall: { height: 240 },
  blind: { backgroundColor: 'transparent', justifyContent: 'center', minHeight: 'auto' },
  strip: { backgroundColor: 'rgba(20, 32, 26, 0.85)', paddingLeft: space.m },
});

interface Props {
  /** What to hold up. */
  prompt: ReactNode;
  /** What to do if there is no camera to use. */
  instead: string;
  /** Called for every sighting, for as long as the code is in view. */
  onCode: (code: string) => void;
  /** For a sheet, where there is no room left over to fill. */
  tall?: boolean;
  /** For a screen that keeps the torch as it was between scans. */
  torch?: [isOn: boolean, set: (isOn: boolean) => void];
}

/** The camera, which runs only while this is on screen and the app is in front. */
export function Viewfinder({ prompt, instead, onCode, tall, torch }: Props): ReactNode {
  const { t } = useLingui();
  const { state } = useCameraAccess();
  const isForeground = useSnapshot(useEngine().device.foreground);
  const ownTorch = useState(false);
  const [isTorchOn, setIsTorchOn] = torch ?? ownTorch;
  if (state === 'denied' || state === 'unavailable') {
    const isDenied = state === 'denied';
    return (
      <View style={[styles.frame, styles.blind]}>
        <Notice
          tone="waiting"
          icon={CameraOffIcon}
          text={
            isDenied
              ? t`The app may not use the camera. ${instead}`
              : t`No camera was found. ${instead}`
          }
          onPress={isDenied ? openSystemSettings : null}
        />
      </View>
    );
  }
  return (
    <View style={[styles.frame, tall && styles.tall]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {state === 'granted' && isForeground && <Scanner onCode={onCode} torch={isTorchOn} />}
      </View>
      <Row style={styles.strip}>
        <ScanLineIcon size={22} color={colours.card} />
        <Text variant="strong" colour={colours.card} fill>
          {prompt}
        </Text>
        <IconTap
          role="switch"
          aria-checked={isTorchOn}
          icon={isTorchOn ? FlashlightIcon : FlashlightOffIcon}
          label={t`Torch`}
          colour={colours.card}
          onPress={() => {
            setIsTorchOn(!isTorchOn);
          }}
        />
      </Row>
    </View>
  );
}
