import { officeRoutes } from '@harvest/domain/office';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';

import { useRead, useWho } from '../../api/hooks.ts';
import { DataTable } from '../../ui/data-table.tsx';
import { periodQuery } from '../../ui/dates.tsx';
import { Loaded, Notice, Panel, To } from '../../ui/page.tsx';
import { useFormat } from '../../ui/use-format.ts';

/** Who will fall short of the minimum wage, while something can still be done about it. */
export function TopUpsPanel({ date }: { date: string }): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const period = periodQuery({ from: date, to: date });
  const isOver = date < useWho().today;
  function titleOf(count: number, cost: string): string {
    if (count === 0) return isOver ? t`Nobody needed a top-up` : t`Nobody is heading for a top-up`;
    return isOver
      ? t`${plural(count, { one: '# worker', other: '# workers' })} needed a top-up, ${cost} in all`
      : t`${plural(count, { one: '# worker is', other: '# workers are' })} heading for a top-up, ${cost} in all`;
  }
  return (
    <Loaded query={useRead(officeRoutes.listTopUps, { query: { date } }, 'live')}>
      {({ workers, unrated }) => {
        const [count, blocks] = [workers.length, unrated.join(', ')];
        const cost = format.rand(workers.reduce((sum, { topUpCents }) => sum + topUpCents, 0));
        return (
          <Panel title={titleOf(count, cost)}>
            {!isOver && (
              <Text c="dimmed">{t`By the bags that have arrived, at each worker's pace so far, from their second hour. A silent phone makes its workers look slow.`}</Text>
            )}
            {unrated.length > 0 && (
              <Notice tone="waiting">
                {t`Left out, because they have no rate: ${blocks}.`}{' '}
                <To path={`/pay/rates${period}`}>{t`Set rate`}</To>
              </Notice>
            )}
            {count > 0 && (
              <DataTable
                rows={workers}
                keyOf={({ workerId }) => workerId}
                empty=""
                columns={[
                  {
                    title: t`Worker`,
                    cell: ({ workerId, workerNumber, name }) => (
                      <To
                        path={`/pay/workers/${workerId}${period}`}
                      >{`${workerNumber} · ${name}`}</To>
                    ),
                  },
                  { title: t`Block`, cell: ({ blockName }) => blockName },
                  { title: t`Picked kg`, cell: ({ kg }) => format.decimal(kg), numeric: true },
                  {
                    title: t`Expected kg`,
                    cell: ({ expectedKg }) => format.round(Math.round(expectedKg)),
                    numeric: true,
                  },
                  {
                    title: t`Top-up`,
                    cell: ({ topUpCents }) => <b>{format.rand(topUpCents)}</b>,
                    numeric: true,
                  },
                ]}
              />
            )}
          </Panel>
        );
      }}
    </Loaded>
  );
}
