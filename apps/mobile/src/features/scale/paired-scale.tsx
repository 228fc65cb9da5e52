import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { useSnapshot, useWorkspace } from '@/engine/hooks.ts';
import { Pill } from '@/ui/pill.tsx';
import { Card, Row } from '@/ui/stack.tsx';
import { Text } from '@/ui/text.tsx';

import { RadioProblem } from './radio-problem.tsx';
import { CONNECTIONS } from './scale-badge.tsx';
import { useScaleName } from './use-scale-name.ts';

/** The remembered scale and its connection, above whatever can be done about it. */
export function PairedScale({ children }: { children: ReactNode }): ReactNode {
  const { t } = useLingui();
  const nameOf = useScaleName();
  const status = useSnapshot(useWorkspace().scales.scale.status);
  const { tone, icon, long } = CONNECTIONS[status.state];
  return (
    <Card>
      <Text role="heading" variant="heading">
        {status.state === 'unpaired' ? t`Scale` : nameOf(status.scale)}
      </Text>
      <Row>
        <Pill tone={tone} icon={icon} label={t(long)} />
      </Row>
      {status.state === 'disconnected' && <RadioProblem problem={status.problem} />}
      {children}
    </Card>
  );
}
