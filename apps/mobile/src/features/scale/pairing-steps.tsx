import type { NearbyDevice, Pairing } from '@harvest/scale';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useSnapshot, useWorkspace } from '@/engine/hooks.ts';
import { shareText } from '@/platform/share-text';
import { Button } from '@/ui/button.tsx';
import { Empty } from '@/ui/empty.tsx';
import {
  BluetoothIcon,
  ChevronRightIcon,
  CircleAlertIcon,
  Share2Icon,
  WeightIcon,
} from '@/ui/icons.ts';
import { Actions, Body } from '@/ui/page.tsx';
import { Card, Column, Row } from '@/ui/stack.tsx';
import { Tap } from '@/ui/tap.tsx';
import { Text } from '@/ui/text.tsx';
import { colours, tones } from '@/ui/theme.ts';

import { BigWeight } from '../recording/big-weight.tsx';
import { goBack } from '../shell/header.tsx';
import { useFormat } from '../wording/use-format.ts';
import { SimulatorKeys } from './simulator-panel.tsx';
import { useScaleName } from './use-scale-name.ts';

const styles = StyleSheet.create({
  weight: { alignItems: 'center' },
  frames: { fontFamily: 'monospace', fontSize: 12 },
});

type Step<Name extends Pairing['step']> = Extract<Pairing, { step: Name }>;

/** Looks for scales anew. It asks for permissions, so only a tap may start it. */
export function SearchButton({ again }: { again?: boolean }): ReactNode {
  const { t } = useLingui();
  const { scale } = useWorkspace().scales;
  return (
    <Button
      main
      icon={BluetoothIcon}
      label={again ? t`Search again` : t`Search for scales`}
      onPress={() => {
        scale.search();
      }}
    />
  );
}

function KeysIfSimulated({ device }: { device: NearbyDevice }): ReactNode {
  const { simulated } = useWorkspace().scales;
  return device.deviceId === simulated?.device.deviceId && <SimulatorKeys simulated={simulated} />;
}

/** The devices nearby, likely scales first. */
export function Searching({ devices, finished }: Step<'searching'>): ReactNode {
  const { t } = useLingui();
  const { scale } = useWorkspace().scales;
  const nameOf = useScaleName();
  return (
    <>
      <Body>
        {devices.map((device) => (
          <Tap
            key={device.deviceId}
            onPress={() => {
              scale.choose(device.deviceId);
            }}
          >
            <Card>
              <Row gap="m">
                {device.likely ? (
                  <WeightIcon color={tones.good.colour} />
                ) : (
                  <BluetoothIcon color={colours.muted} />
                )}
                <Column fill gap="none">
                  <Text variant="heading">{nameOf(device)}</Text>
                  <Text variant="small" muted numberOfLines={1}>
                    {device.likely ? t`Probably a scale` : device.deviceId}
                  </Text>
                </Column>
                <ChevronRightIcon color={colours.muted} />
              </Row>
            </Card>
          </Tap>
        ))}
        {finished ? (
          <Text muted>
            {t`Not in the list? Switch the scale on, keep it close, and disconnect it from any other phone. A scale with only Bluetooth Classic cannot be used: it needs Bluetooth Low Energy.`}
          </Text>
        ) : (
          <Empty title={t`Looking for scales`} />
        )}
      </Body>
      {finished && (
        <Actions>
          <SearchButton again />
        </Actions>
      )}
    </>
  );
}

/** Connecting and listening, and what to try while the scale says nothing. */
export function Listening({ device, step }: Step<'listening' | 'silent'>): ReactNode {
  const { t } = useLingui();
  const name = useScaleName()(device);
  const advice = t`It has sent nothing yet. Put something on it, and press its Print key if it has one.`;
  return (
    <>
      <Body>
        <KeysIfSimulated device={device} />
        <Empty title={t`Listening to ${name}`} advice={step === 'silent' ? advice : undefined} />
      </Body>
      {step === 'silent' && (
        <Actions>
          <SearchButton again />
        </Actions>
      )}
    </>
  );
}

/** The supervisor compares the app with the scale's own display, since formats can look alike. */
export function Confirming({ device }: Step<'confirming'>): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const { scales } = useWorkspace();
  const live = useSnapshot(scales.scale.weight);
  const canConfirm = useSnapshot(scales.scale.canConfirm);
  return (
    <>
      <Body>
        <KeysIfSimulated device={device} />
        <Text role="heading" variant="title">{t`Put something on the scale`}</Text>
        <Card style={styles.weight}>
          <BigWeight size={80} kg={live.kind === 'weight' ? format.kg(live.grams) : '–'} />
        </Card>
        <Text variant="strong">{t`Does the scale's own display show the same weight?`}</Text>
      </Body>
      <Actions>
        <Button
          label={t`No, it differs`}
          onPress={() => {
            scales.scale.reject();
          }}
        />
        <Button
          main
          label={t`Yes, it is the same`}
          disabledBecause={canConfirm ? null : t`Waiting for a stable weight`}
          onPress={() => {
            if (scales.confirmPairing()) goBack();
          }}
        />
      </Actions>
    </>
  );
}

/** What the scale sent, for whoever will teach the app its format. */
export function Unrecognised({ report }: Step<'unrecognised'>): ReactNode {
  const { t } = useLingui();
  return (
    <>
      <Body>
        <Empty
          icon={CircleAlertIcon}
          tone="waiting"
          title={t`The app cannot read this scale yet`}
          advice={t`Share what it sent with whoever looks after the app, so that its format can be added.`}
        />
        <Card>
          <Text testID="technical" variant="small" selectable style={styles.frames}>
            {report}
          </Text>
        </Card>
      </Body>
      <Actions>
        <Button
          icon={Share2Icon}
          label={t`Share`}
          onPress={() => shareText(t`What the scale sent`, report)}
        />
        <SearchButton again />
      </Actions>
    </>
  );
}
