import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { useAccount, useSnapshot } from '@/engine/hooks.ts';
import { Button } from '@/ui/button.tsx';
import { FingerprintPatternIcon } from '@/ui/icons.ts';
import { Card, Row } from '@/ui/stack.tsx';
import { Text } from '@/ui/text.tsx';
import { tones } from '@/ui/theme.ts';

/** Asks once, after the first sign-in, and stands in nobody's way. */
export function BiometricsOffer(): ReactNode {
  const { t } = useLingui();
  const { biometrics } = useAccount();
  if (useSnapshot(biometrics.state) !== 'unasked') return null;
  return (
    <Card gap="m">
      <Row gap="m">
        <FingerprintPatternIcon size={28} color={tones.good.colour} />
        <Text variant="strong" fill>{t`Sign in with your fingerprint or face next time?`}</Text>
      </Row>
      <Row>
        <Button fill look="quiet" label={t`Not now`} onPress={() => biometrics.setEnabled(false)} />
        <Button fill label={t`Turn on`} onPress={() => biometrics.setEnabled(true)} />
      </Row>
    </Card>
  );
}
