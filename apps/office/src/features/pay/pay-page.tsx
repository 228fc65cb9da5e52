import { addDays, searchWorkers, type RouteReply } from '@harvest/domain';
import { NATIONAL_MINIMUM_WAGES, officeRoutes } from '@harvest/domain/office';
import type { ClosedPeriod, OfficeRoutes, Period } from '@harvest/domain/office';
import { useLingui } from '@lingui/react/macro';
import { Button, Group, Text, TextInput } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { Lock, Search } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { Link, useNavigate } from 'react-router';

import { call, download } from '../../api/client.ts';
import { useRead, useWho } from '../../api/hooks.ts';
import { DataTable } from '../../ui/data-table.tsx';
import { PeriodChooser, periodQuery, usePeriod, weekUpTo } from '../../ui/dates.tsx';
import { ConfirmDialog, useDialog } from '../../ui/dialogs.tsx';
import { ExportMenu } from '../../ui/export-menu.tsx';
import { Failure, Loaded, Page, Panel, Pill, To } from '../../ui/page.tsx';
import { useFormat } from '../../ui/use-format.ts';
import { Outstanding } from './outstanding.tsx';
import { PayTotals, StatementMenu, useFigureColumns } from './pay-parts.tsx';

type Sheet = RouteReply<OfficeRoutes['getPaySheet']> & { period: Period };

function Start(): ReactNode {
  const { t } = useLingui();
  const wages = [...NATIONAL_MINIMUM_WAGES];
  const starting = useMutation({
    mutationFn: () => call(officeRoutes.setMinimumWages, { body: { wages } }),
  });
  return (
    <Page title={t`Pay`}>
      <Panel title={t`Work out pay from bags and hours`}>
        <Text
          maw={640}
        >{t`Supervisors get a roll call on their phones, and you give each instruction a rate. The pay sheet then tops every day up to the minimum wage, for your payroll package to take in.`}</Text>
        <Failure error={starting.error} />
        <Group>
          <Button
            loading={starting.isPending}
            onClick={() => starting.mutate()}
          >{t`Start with the national minimum wage`}</Button>
        </Group>
      </Panel>
    </Page>
  );
}

function Closing({ period, state, version, outstanding, total }: Sheet): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const { today } = useWho();
  const isOver = period.to <= today;
  const navigate = useNavigate();
  const [dialog, open] = useDialog();
  const [from, to, amount] = [
    format.date(period.from),
    format.date(period.to),
    format.rand(total.totalCents),
  ];
  const unnamed = outstanding
    .flatMap(({ kind, name }) => (kind === 'spare_tag' && name) || [])
    .join(', ');
  const warnings = [
    outstanding.length > 0 && t`It is not complete.`,
    outstanding.some(({ kind, date }) => kind === 'not_handed_in' && date === today) &&
      t`Today is paid to the end of the workday, also the hours that have not been worked yet.`,
    unnamed !== '' &&
      t`Each spare tag with no name is paid as a worker of its own: ${unnamed}. Name or merge them first.`,
  ];
  const close = open((onClose) => (
    <ConfirmDialog
      title={t`Close the pay sheet`}
      text={[
        t`${from} to ${to} is closed at ${amount}, with its rates. This cannot be undone. A later bag or correction goes on the next sheet as an adjustment.`,
        ...warnings,
      ]
        .filter(Boolean)
        .join(' ')}
      submitLabel={t`Close the pay sheet`}
      onClose={onClose}
      // The dates go into the address, or the page would move on to the next sheet before this one is exported.
      send={() =>
        call(officeRoutes.closePaySheet, { body: { ...period, version } }).then(() =>
          navigate(periodQuery(period), { replace: true }),
        )
      }
    />
  ));
  return (
    <Group gap="xs" mih={36} ml="auto">
      {state === 'closed' && <Pill tone="good">{t`Closed`}</Pill>}
      {state === 'partly_closed' && (
        <Text c="dimmed">{t`Some of these dates are closed already.`}</Text>
      )}
      {state === 'open' && !isOver && (
        <Text c="dimmed">{t`A sheet can be closed from its last day.`}</Text>
      )}
      {state === 'open' && isOver && (
        <Button
          leftSection={<Lock size={18} />}
          disabled={outstanding.some(({ blocksClosing }) => blocksClosing)}
          onClick={close}
        >{t`Close the pay sheet`}</Button>
      )}
      {dialog}
    </Group>
  );
}

function Workers({ workers, period }: Sheet): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const [text, setText] = useState('');
  const search = (
    <TextInput
      aria-label={t`Name or number`}
      placeholder={t`Name or number`}
      leftSection={<Search size={18} />}
      value={text}
      onChange={(event) => setText(event.currentTarget.value)}
    />
  );
  return (
    <Panel title={t`By worker, in rand`} actions={search}>
      <DataTable
        rows={text.trim() === '' ? workers : searchWorkers(workers, text)}
        keyOf={({ workerId }) => workerId}
        empty={
          workers.length === 0
            ? t`Nobody worked on these dates. Choose others.`
            : t`Worker not found`
        }
        columns={[
          { title: t`Number`, cell: ({ workerNumber }) => workerNumber },
          {
            title: t`Worker`,
            cell: ({ workerId, name }) => (
              <To path={`/pay/workers/${workerId}${periodQuery(period)}`}>{name}</To>
            ),
          },
          { title: t`Days`, cell: ({ days }) => days, numeric: true },
          ...useFigureColumns(workers),
          workers.some(({ adjustmentCents }) => adjustmentCents !== 0) && {
            title: t`Of which adjustments`,
            cell: ({ adjustmentCents: cents }) => (cents === 0 ? '–' : format.decimal(cents / 100)),
            numeric: true,
          },
        ]}
      />
    </Panel>
  );
}

function ClosedSheets({ closed }: { closed: ClosedPeriod[] }): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  return (
    <Panel title={t`Closed sheets`}>
      <DataTable
        rows={closed.toReversed()}
        keyOf={({ from }) => from}
        empty=""
        columns={[
          {
            title: t`Dates`,
            cell: (each) => (
              <To
                path={`/pay${periodQuery(each)}`}
              >{`${format.date(each.from)} – ${format.date(each.to)}`}</To>
            ),
          },
          { title: t`When`, cell: ({ closedAt }) => format.dateAndTime(closedAt) },
          { title: t`By`, cell: ({ closedBy }) => closedBy },
        ]}
      />
    </Panel>
  );
}

/** From the day after the last closed sheet, so that no day and no adjustment is passed over. */
function usualPeriod(last: Period | undefined, today: string): Period {
  if (last === undefined) return weekUpTo(today);
  return last.to < today
    ? { from: addDays(last.to, 1), to: today }
    : { from: last.from, to: last.to };
}

function PaySheet({ closed }: { closed: ClosedPeriod[] }): ReactNode {
  const { t } = useLingui();
  const { locale } = useFormat();
  const period = usePeriod(usualPeriod(closed.at(-1), useWho().today));
  const query = useRead(officeRoutes.getPaySheet, { query: period });
  const actions = (
    <>
      <Button
        variant="default"
        component={Link}
        to={`/pay/rates${periodQuery(period)}`}
      >{t`Rates`}</Button>
      {Boolean(query.data?.workers.length) && <StatementMenu label={t`Statements`} {...period} />}
      <ExportMenu
        label={t`Export`}
        variant="default"
        save={(format) =>
          download(officeRoutes.exportPaySheet, { query: { ...period, format, locale } })
        }
      />
    </>
  );
  return (
    <Page title={t`Pay`} actions={actions}>
      <Group align="flex-end" gap="xs">
        <PeriodChooser {...period} />
        {query.data && <Closing {...query.data} period={period} />}
      </Group>
      <Loaded query={query}>
        {(sheet) => (
          <>
            <Outstanding matters={sheet.outstanding} />
            <PayTotals {...sheet.total} />
            <Workers {...sheet} period={period} />
          </>
        )}
      </Loaded>
      {closed.length > 0 && <ClosedSheets closed={closed} />}
    </Page>
  );
}

/** The pay sheet of any dates, or the way to start working out pay. */
export function PayPage(): ReactNode {
  return (
    <Loaded query={useRead(officeRoutes.getPaySetUp, {})}>
      {({ minimumWages, closed }) =>
        minimumWages.length === 0 ? <Start /> : <PaySheet closed={closed} />
      }
    </Loaded>
  );
}
