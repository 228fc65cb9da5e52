import { farmTime } from '@harvest/domain';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { useDay } from '@/engine/hooks.ts';
import { Facts } from '@/ui/facts.tsx';
import { Body } from '@/ui/page.tsx';
import { Card, Row } from '@/ui/stack.tsx';
import { Text } from '@/ui/text.tsx';

import { InstructionFacts } from '../instructions/instruction-facts.tsx';
import { StatusPill } from '../instructions/status-pill.tsx';

/** An instruction to read: what was asked, of which teams, and who has handed in. */
export function OverviewScreen(): ReactNode {
  const { t } = useLingui();
  const { instruction, checkouts, teams } = useDay();
  const timeOf = (moment: string): string => farmTime(Date.parse(moment), instruction.timeZone);
  return (
    <Body>
      <Row>
        <Text role="heading" variant="heading" fill>{t`Instruction`}</Text>
        <StatusPill status={instruction.status} />
      </Row>
      <InstructionFacts instruction={instruction} />
      {teams.length > 0 && (
        <>
          <Text role="heading" variant="heading">{t`Teams`}</Text>
          <Facts
            facts={teams.map(({ name, size }) => [
              name,
              t`${plural(size, { one: '# worker', other: '# workers' })}`,
            ])}
          />
        </>
      )}
      {checkouts.length > 0 && <Text role="heading" variant="heading">{t`Check-outs`}</Text>}
      {checkouts.map(({ id, supervisorName, checkedOutAt, handedInAt, unverified }) => {
        const from = timeOf(checkedOutAt);
        const until = handedInAt === null ? '' : timeOf(handedInAt);
        const closed = unverified
          ? t`Out at ${from}, closed by the office at ${until}`
          : t`Out at ${from}, handed in at ${until}`;
        return (
          <Card key={id} gap="xs">
            <Text variant="strong">{supervisorName}</Text>
            <Text muted>{handedInAt === null ? t`Out since ${from}` : closed}</Text>
          </Card>
        );
      })}
    </Body>
  );
}
