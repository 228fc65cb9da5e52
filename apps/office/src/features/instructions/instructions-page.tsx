import { officeRoutes } from '@harvest/domain/office';
import { useLingui } from '@lingui/react/macro';
import { Button } from '@mantine/core';
import { Copy, Plus } from 'lucide-react';
import type { ReactNode } from 'react';

import { useMay, useRead } from '../../api/hooks.ts';
import { DataTable } from '../../ui/data-table.tsx';
import { DateChooser, useDate } from '../../ui/dates.tsx';
import { useDialog } from '../../ui/dialogs.tsx';
import { Loaded, Page, Panel, To } from '../../ui/page.tsx';
import { useFormat } from '../../ui/use-format.ts';
import { CancelDialog, CopyDialog, InstructionDialog } from './plan-dialogs.tsx';
import { StatusPill } from './progress-parts.tsx';

/** One date's instructions, to plan and to open. */
export function InstructionsPage(): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const [date, setDate] = useDate();
  const [mayPlan, mayReport, mayCorrect] = [
    useMay('harvest.plan'),
    useMay('harvest.report'),
    useMay('harvest.correct'),
  ];
  const query = useRead(officeRoutes.listPlanned, { query: { date } }, 'live');
  const blocks = useRead(officeRoutes.listBlocks, {}).data;
  const teams = useRead(officeRoutes.listWorkers, {}).data?.teams;
  const farm = mayPlan && blocks !== undefined && teams !== undefined && { date, blocks, teams };
  const [dialog, open] = useDialog();
  const actions = (
    <>
      <DateChooser />
      {farm && (
        <>
          <Button
            variant="default"
            leftSection={<Copy size={18} />}
            disabled={!query.data?.length}
            onClick={open((onClose) => (
              <CopyDialog from={date} onCopied={setDate} onClose={onClose} />
            ))}
          >{t`Copy to another day`}</Button>
          <Button
            leftSection={<Plus size={18} />}
            onClick={open((onClose) => (
              <InstructionDialog {...farm} onClose={onClose} />
            ))}
          >{t`Add an instruction`}</Button>
        </>
      )}
    </>
  );
  return (
    <Page title={t`Instructions`} actions={actions}>
      <Loaded query={query}>
        {(instructions) => (
          <Panel>
            <DataTable
              rows={instructions}
              keyOf={({ id }) => id}
              nameOf={({ blockName }) => blockName}
              empty={t`No instructions for this date. Add one, or go to a day that has some and copy those.`}
              columns={[
                {
                  title: t`Block`,
                  cell: ({ id, blockName }) => (
                    <To path={(mayReport || mayCorrect) && `/instructions/${id}`}>{blockName}</To>
                  ),
                },
                { title: t`Crop`, cell: ({ crop }) => crop },
                {
                  title: t`Teams`,
                  cell: (row) =>
                    row.teams.map(({ name, workers }) => `${name} (${workers})`).join(', '),
                },
                {
                  title: t`Hours`,
                  cell: ({ workdayStart, workdayEnd }) => `${workdayStart}–${workdayEnd}`,
                },
                {
                  title: t`Target kg`,
                  cell: ({ targetKgPerWorker }) => format.round(targetKgPerWorker),
                  numeric: true,
                },
                { title: t`Picked`, cell: ({ picked }) => format.weight(picked.kg), numeric: true },
                { title: t`State`, cell: ({ status }) => <StatusPill status={status} /> },
              ]}
              actionsOf={
                farm &&
                ((instruction) => [
                  (instruction.status !== 'handed_in' || instruction.recovered) && [
                    t`Edit`,
                    open((onClose) => (
                      <InstructionDialog {...farm} instruction={instruction} onClose={onClose} />
                    )),
                  ],
                  instruction.supervisors.length === 0 && [
                    t`Cancel instruction`,
                    open((onClose) => <CancelDialog instruction={instruction} onClose={onClose} />),
                  ],
                ])
              }
            />
          </Panel>
        )}
      </Loaded>
      {dialog}
    </Page>
  );
}
