import { PROTOCOL_IDS, type SimulatedScale } from '@harvest/scale';
import { useLingui } from '@lingui/react/macro';
import { useEffect, type ReactNode } from 'react';

import { useSnapshot, useWorkspace } from '@/engine/hooks.ts';
import { Button } from '@/ui/button.tsx';
import { Choices } from '@/ui/choices.tsx';
import { FlaskConicalIcon } from '@/ui/icons.ts';
import { Actions, Body, Frame } from '@/ui/page.tsx';
import { Card, Column } from '@/ui/stack.tsx';
import { Text } from '@/ui/text.tsx';

import { goBack, Header } from '../shell/header.tsx';
import { PairedScale } from './paired-scale.tsx';
import { Confirming, Listening, SearchButton, Searching, Unrecognised } from './pairing-steps.tsx';
import { RadioProblem } from './radio-problem.tsx';

const PROTOCOL_OPTIONS = PROTOCOL_IDS.map((value) => ({ value, label: value }));

function SimulatorCard({ simulated }: { simulated: SimulatedScale }): ReactNode {
  const { t } = useLingui();
  const { scales } = useWorkspace();
  const { protocol } = useSnapshot(simulated.state);
  return (
    <Card>
      <Text role="heading" variant="heading">{t`Demo farm`}</Text>
      <Text
        muted
      >{t`The simulated scale sends what a real one would, in the format that you choose here.`}</Text>
      <Button
        icon={FlaskConicalIcon}
        label={t`Use the simulated scale`}
        onPress={() => {
          scales.useSimulated();
          goBack();
        }}
      />
      <Column testID="technical">
        <Choices
          label={t`Format`}
          options={PROTOCOL_OPTIONS}
          chosen={protocol}
          onChoose={(chosen) => {
            simulated.setProtocol(chosen);
          }}
        />
      </Column>
    </Card>
  );
}

function Step(): ReactNode {
  const { t } = useLingui();
  const { scales } = useWorkspace();
  const pairing = useSnapshot(scales.scale.pairing);
  const isPaired = useSnapshot(scales.scale.status).state !== 'unpaired';
  if (pairing.step === 'searching') return <Searching {...pairing} />;
  if (pairing.step === 'listening' || pairing.step === 'silent') return <Listening {...pairing} />;
  if (pairing.step === 'confirming') return <Confirming {...pairing} />;
  if (pairing.step === 'unrecognised') return <Unrecognised {...pairing} />;
  return (
    <>
      <Body>
        {pairing.step === 'failed' ? (
          <RadioProblem problem={pairing.problem} />
        ) : (
          <PairedScale>
            {isPaired && (
              <Button look="danger" label={t`Forget this scale`} onPress={scales.forget} />
            )}
            {!isPaired && <Text muted>{t`Switch the scale on, and search for it.`}</Text>}
          </PairedScale>
        )}
        {scales.simulated && <SimulatorCard simulated={scales.simulated} />}
      </Body>
      <Actions>
        <SearchButton again={pairing.step === 'failed'} />
      </Actions>
    </>
  );
}

/** Finds a scale, learns its format, and remembers it. Leaving goes back to the scale in use. */
export function ScaleScreen(): ReactNode {
  const { t } = useLingui();
  const { scale } = useWorkspace().scales;
  useEffect(
    () => () => {
      scale.cancelPairing();
    },
    [scale],
  );
  return (
    <Frame>
      <Header title={t`Scale`} />
      <Step />
    </Frame>
  );
}
