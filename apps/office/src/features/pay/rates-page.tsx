import { addDays } from '@harvest/domain';
import {
  dueDateOf,
  isBelowNational,
  officeRoutes,
  type MinimumWage,
  type RatedInstruction,
} from '@harvest/domain/office';
import { useLingui } from '@lingui/react/macro';
import { Button, Group } from '@mantine/core';
import { Plus } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { Navigate } from 'react-router';

import { call } from '../../api/client.ts';
import { useRead, useWho } from '../../api/hooks.ts';
import { DataTable } from '../../ui/data-table.tsx';
import { PeriodChooser, usePeriod } from '../../ui/dates.tsx';
import { ConfirmDialog, useDialog } from '../../ui/dialogs.tsx';
import { Loaded, Notice, Page, Panel, Pill, To } from '../../ui/page.tsx';
import { useFormat } from '../../ui/use-format.ts';
import { MinimumWageDialog, RateDialog } from './rate-dialogs.tsx';
import { useRateWords } from './rate-words.ts';

function MinimumWages({ wages }: { wages: MinimumWage[] }): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const { today } = useWho();
  const [dialog, open] = useDialog();
  const newest = wages.at(-1);
  if (newest === undefined) return <Navigate replace to="/pay" />;
  const next = { ...newest, from: dueDateOf(newest) };
  const due = format.date(next.from);
  const enter = (wage: MinimumWage): (() => void) =>
    open((onClose) => <MinimumWageDialog wage={wage} isNew={wage === next} onClose={onClose} />);
  const remove = ({ from }: MinimumWage): (() => void) =>
    open((onClose) => (
      <ConfirmDialog
        danger
        title={t`Remove minimum wage`}
        text={
          wages.length === 1
            ? t`With no minimum wage, the farm works out no pay and phones show no roll call.`
            : t`The minimum wage before it then applies to these dates too.`
        }
        submitLabel={t`Remove`}
        onClose={onClose}
        send={() =>
          call(officeRoutes.setMinimumWages, { body: { wages: [{ from, hourlyCents: null }] } })
        }
      />
    ));
  return (
    <Panel
      title={t`Minimum wage`}
      actions={
        <Button
          variant="default"
          leftSection={<Plus size={18} />}
          onClick={enter(next)}
        >{t`Enter the next one`}</Button>
      }
    >
      {wages.some(({ from, hourlyCents }) => isBelowNational(from, hourlyCents)) && (
        <Notice tone="bad">{t`One of these is below the national minimum wage.`}</Notice>
      )}
      {next.from <= today && (
        <Notice tone="bad">{t`A new minimum wage was due on ${due}. Enter or confirm it before you close a pay sheet.`}</Notice>
      )}
      <DataTable
        rows={wages.toReversed()}
        keyOf={({ from }) => from}
        nameOf={({ from }) => format.date(from)}
        empty=""
        actionsOf={(wage) => [
          [t`Edit`, enter(wage)],
          [t`Remove`, remove(wage)],
        ]}
        columns={[
          { title: t`From`, cell: ({ from }) => format.date(from) },
          {
            title: t`Rand per hour`,
            cell: ({ hourlyCents }) => <b>{format.rand(hourlyCents)}</b>,
            numeric: true,
          },
        ]}
      />
      {dialog}
    </Panel>
  );
}

function InstructionRates(): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const wordsOf = useRateWords();
  const { today } = useWho();
  const period = usePeriod({ from: addDays(today, -1), to: addDays(today, 7) });
  const query = useRead(officeRoutes.listRates, { query: period });
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const [dialog, open] = useDialog();
  const chosen = (query.data ?? []).filter(({ id, frozen }) => !frozen && chosenIds.includes(id));
  const set = (some: RatedInstruction[]): (() => void) =>
    open((onClose) => <RateDialog instructions={some} onClose={onClose} />);
  return (
    <Panel
      title={t`What each instruction pays`}
      actions={
        chosen.length > 0 && <Button size="compact-md" onClick={set(chosen)}>{t`Set rate`}</Button>
      }
    >
      <Group align="flex-end" gap="xs">
        <PeriodChooser {...period} />
      </Group>
      <Loaded query={query}>
        {(rows) => (
          <DataTable
            rows={rows}
            keyOf={({ id }) => id}
            nameOf={({ blockName, date }) => `${blockName}, ${format.date(date)}`}
            empty={t`No instructions on these dates. Choose others.`}
            selection={[chosenIds, setChosenIds]}
            actionsOf={(row) => [!row.frozen && [t`Set rate`, set([row])]]}
            columns={[
              { title: t`Date`, cell: ({ date }) => format.date(date) },
              {
                title: t`Block`,
                cell: ({ id, blockName }) => (
                  <To path={`/instructions/${id}?show=hours`}>{blockName}</To>
                ),
              },
              { title: t`Crop`, cell: ({ crop }) => crop },
              {
                title: t`Rate`,
                cell: ({ rate, frozen }) => (
                  <Group gap="xs">
                    {rate === null ? (
                      <Pill tone="waiting">{wordsOf(rate)}</Pill>
                    ) : (
                      <b>{wordsOf(rate)}</b>
                    )}
                    {frozen && <Pill tone="plain">{t`Closed`}</Pill>}
                  </Group>
                ),
              },
            ]}
          />
        )}
      </Loaded>
      {dialog}
    </Panel>
  );
}

/** What each instruction pays, and the least that an hour may. */
export function RatesPage(): ReactNode {
  const { t } = useLingui();
  return (
    <Page
      title={t`Rates`}
      subtitle={t`A copy of an instruction takes its rate along. No rate reaches a phone.`}
    >
      <InstructionRates />
      <Loaded query={useRead(officeRoutes.getPaySetUp, {})}>
        {({ minimumWages }) => <MinimumWages wages={minimumWages} />}
      </Loaded>
    </Page>
  );
}
