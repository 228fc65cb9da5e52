import { officeRoutes } from '@harvest/domain/office';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';

import { useRead } from '../../api/hooks.ts';
import { DataTable } from '../../ui/data-table.tsx';
import { Figures, Loaded, Page, Panel, To } from '../../ui/page.tsx';
import { useCounts } from '../../ui/use-counts.ts';
import { useFormat } from '../../ui/use-format.ts';

/** One worker's days, each of which opens down to its bags. */
export function WorkerPage(): ReactNode {
  const { t } = useLingui();
  const [format, counts] = [useFormat(), useCounts()];
  const { id = '' } = useParams();
  return (
    <Loaded query={useRead(officeRoutes.listWorkerDays, { params: { id } })}>
      {({ name, workerNumber, days }) => (
        <Page title={name} subtitle={t`Worker ${workerNumber}`}>
          <Figures
            figures={[
              [format.weight(days.reduce((sum, day) => sum + day.kg, 0)), t`picked`],
              counts.bags(days.reduce((sum, day) => sum + day.bags, 0)),
              counts.days(new Set(days.map((day) => day.date)).size),
            ]}
          />
          <Panel>
            <DataTable
              rows={days}
              keyOf={({ instructionId }) => instructionId}
              empty={t`This worker has no bags yet.`}
              columns={[
                {
                  title: t`Date`,
                  cell: (day) => (
                    <To path={`/instructions/${day.instructionId}?show=bags&worker=${id}`}>
                      {format.date(day.date)}
                    </To>
                  ),
                },
                { title: t`Block`, cell: ({ blockName, crop }) => `${blockName} · ${crop}` },
                { title: t`Bags`, cell: ({ bags }) => bags, numeric: true },
                { title: 'kg', cell: ({ kg }) => format.decimal(kg), numeric: true },
                {
                  title: t`Target kg`,
                  cell: ({ targetKg }) => format.round(targetKg),
                  numeric: true,
                },
              ]}
            />
          </Panel>
        </Page>
      )}
    </Loaded>
  );
}
