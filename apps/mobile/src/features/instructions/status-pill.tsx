import type { Instruction } from '@harvest/domain';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { CheckIcon, ClockIcon, SproutIcon } from '@/ui/icons.ts';
import { Pill } from '@/ui/pill.tsx';

/** An instruction's status. */
export function StatusPill({ status }: Pick<Instruction, 'status'>): ReactNode {
  const { t } = useLingui();
  if (status === 'open')
    return <Pill tone="good" icon={SproutIcon} label={t({ message: 'Open', context: 'status' })} />;
  if (status === 'checked_out')
    return <Pill tone="waiting" icon={ClockIcon} label={t`Checked out`} />;
  return <Pill tone="plain" icon={CheckIcon} label={t`Handed in`} />;
}
