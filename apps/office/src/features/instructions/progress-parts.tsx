import { paceBand, pacePercent, type Instruction } from '@harvest/domain';
import type { Progress } from '@harvest/domain/office';
import { useLingui } from '@lingui/react/macro';
import { Box, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';

import { colours, tones } from '../../theme.ts';
import { Pill } from '../../ui/page.tsx';
import { LastHeard } from '../people/last-heard.tsx';

const BAND_TONES = { on_target: 'good', behind: 'waiting', far_behind: 'bad' } as const;
/** Where on the bar the mark for 100% stands. */
const MARK_PERCENT = 60;

/** A pace as a percentage, or a dash before the workday starts. */
export function paceText(pace: number | null): string {
  return pace === null ? '–' : `${pacePercent(pace)}%`;
}

/** The pace of some instructions together. */
export function paceOf(all: Pick<Progress, 'picked' | 'expectedKg'>[]): number | null {
  const expectedKg = all.reduce((sum, each) => sum + each.expectedKg, 0);
  return expectedKg > 0 ? all.reduce((sum, each) => sum + each.picked.kg, 0) / expectedKg : null;
}

/** A pace as a bar, with a mark where the target is. */
export function PaceBar({ pace }: { pace: number | null }): ReactNode {
  const fill = pace === null ? undefined : tones[BAND_TONES[paceBand(pace)]].fill;
  return (
    <Group gap="xs" wrap="nowrap">
      <Box w={130} h={9} pos="relative" bg={tones.plain.tint} bdrs={9}>
        <Box h={9} bdrs={9} w={`${Math.min((pace ?? 0) * MARK_PERCENT, 100)}%`} bg={fill} />
        <Box pos="absolute" top={-3} left={`${MARK_PERCENT}%`} w={2} h={15} bg={colours.ink} />
      </Box>
      <Text inherit fw={700}>
        {paceText(pace)}
      </Text>
    </Group>
  );
}

/** An instruction's status. */
export function StatusPill({ status }: Pick<Instruction, 'status'>): ReactNode {
  const { t } = useLingui();
  if (status === 'open') return <Pill tone="good">{t`Open`}</Pill>;
  return status === 'checked_out' ? (
    <Pill tone="waiting">{t`Checked out`}</Pill>
  ) : (
    <Pill tone="plain">{t`Handed in`}</Pill>
  );
}

/** Whether a check-out's phone is being heard from, or has handed in. */
export function PhoneState({
  checkout,
  now,
}: {
  checkout: Progress['checkouts'][number];
  now: string;
}): ReactNode {
  const { t } = useLingui();
  if (checkout.handedInAt === null) return <LastHeard at={checkout.lastHeardAt} now={now} />;
  return checkout.unverified ? (
    <Pill tone="bad">{t`Closed, unverified`}</Pill>
  ) : (
    <Pill tone="plain">{t`Handed in`}</Pill>
  );
}
