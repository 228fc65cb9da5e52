import { formatCount } from '@harvest/domain';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import type { Figure } from './page.tsx';

/** Whole numbers as a page's figures, each with the noun that agrees with it. */
export function useCounts(): Record<'bags' | 'bins' | 'days', (count: number) => Figure> {
  const { t } = useLingui();
  return {
    bags: (count) => [formatCount(count), t`${plural(count, { one: 'bag', other: 'bags' })}`],
    bins: (count) => [formatCount(count), t`${plural(count, { one: 'bin', other: 'bins' })}`],
    days: (count) => [formatCount(count), t`${plural(count, { one: 'day', other: 'days' })}`],
  };
}
