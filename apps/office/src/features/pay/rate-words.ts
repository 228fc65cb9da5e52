import type { Rate } from '@harvest/domain/office';
import { useLingui } from '@lingui/react/macro';

import { useFormat } from '../../ui/use-format.ts';

/** Gives a rate in words. */
export function useRateWords(): (rate: Rate | null) => string {
  const { t } = useLingui();
  const { rand } = useFormat();
  return (rate) => {
    if (rate === null) return t`No rate`;
    const perKg = rand(rate.perKgCents);
    if (rate.basis === 'piece') return t`${perKg} per kg`;
    const hourly = rand(rate.hourlyCents);
    return rate.perKgCents === 0
      ? t`${hourly} per hour`
      : t`${hourly} per hour, and ${perKg} per kg above target`;
  };
}
