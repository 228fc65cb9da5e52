import { MAX_BIN_NUMBER_LENGTH } from '@harvest/domain';
import { officeRoutes, type BinRow } from '@harvest/domain/office';
import { useLingui } from '@lingui/react/macro';
import { Button, TextInput } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { Printer, Search } from 'lucide-react';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';

import { download } from '../../api/client.ts';
import { useMay, useRead } from '../../api/hooks.ts';
import { DataTable } from '../../ui/data-table.tsx';
import { DateChooser, useDate, useParameter } from '../../ui/dates.tsx';
import { Failure, Figures, Loaded, Page, Panel, Pill, To } from '../../ui/page.tsx';
import { useCounts } from '../../ui/use-counts.ts';
import { useFormat } from '../../ui/use-format.ts';

/** Bins, each of which opens on its pickers and its ticket. */
export function BinTable({ bins }: { bins: BinRow[] }): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const mayOpen = useMay('harvest.report');
  return (
    <DataTable
      rows={bins}
      keyOf={({ instructionId, id }) => instructionId + id}
      empty={t`No bins found. They appear here as the phones upload them.`}
      columns={[
        {
          title: t`Bin`,
          cell: (bin) => (
            <To path={mayOpen && `/bins/${bin.instructionId}/${bin.id}`}>{bin.binNumber}</To>
          ),
        },
        { title: t`Date`, cell: ({ date }) => format.date(date) },
        { title: t`Block`, cell: ({ blockName, crop }) => `${blockName} · ${crop}` },
        { title: t`Bags`, cell: ({ bags }) => bags, numeric: true },
        { title: t`Net kg`, cell: ({ kg }) => <b>{format.decimal(kg)}</b>, numeric: true },
        {
          title: t`State`,
          cell: ({ status }) =>
            status === 'full' ? (
              <Pill tone="plain">{t`Full`}</Pill>
            ) : (
              <Pill tone="good">{t`Filling`}</Pill>
            ),
        },
      ]}
    />
  );
}

/** A date's bins, or any bin by its number. */
export function BinsPage(): ReactNode {
  const { t } = useLingui();
  const [date] = useDate();
  const [number, setNumber] = useParameter('number');
  const query = useRead(
    officeRoutes.findBins,
    { query: { date, number: number ?? undefined } },
    'paged',
  );
  const search = (
    <TextInput
      aria-label={t`Bin number`}
      placeholder={t`Bin number, of any date`}
      maxLength={MAX_BIN_NUMBER_LENGTH}
      w={260}
      leftSection={<Search size={18} />}
      defaultValue={number ?? ''}
      onChange={(event) => setNumber(event.currentTarget.value)}
    />
  );
  return (
    <Page
      title={t`Bins`}
      actions={
        <>
          {number === null && <DateChooser />}
          {search}
        </>
      }
    >
      <Loaded query={query}>
        {(bins) => (
          <Panel>
            <BinTable bins={bins} />
          </Panel>
        )}
      </Loaded>
    </Page>
  );
}

/** One bin: where it is from, who picked into it, and its ticket. */
export function BinPage(): ReactNode {
  const { t } = useLingui();
  const [format, counts] = [useFormat(), useCounts()];
  const { instructionId = '', id = '' } = useParams();
  const params = { instructionId, id };
  const print = useMutation({
    mutationFn: () =>
      download(officeRoutes.printBinTicket, { params, query: { locale: format.locale } }),
  });
  return (
    <Loaded query={useRead(officeRoutes.getBin, { params })}>
      {({ binNumber, pickers, ...bin }) => (
        <Page
          title={t`Bin ${binNumber}`}
          subtitle={
            <To path={`/instructions/${instructionId}`}>
              {[bin.blockName, bin.crop, bin.cultivar, format.date(bin.date)]
                .filter(Boolean)
                .join(' · ')}
            </To>
          }
          actions={
            <Button
              leftSection={<Printer size={18} />}
              loading={print.isPending}
              onClick={() => print.mutate()}
            >{t`Print bin ticket`}</Button>
          }
        >
          <Failure error={print.error} />
          <Figures
            figures={[
              [format.decimal(bin.kg), t`net kg`],
              counts.bags(bin.bags),
              [bin.puc ?? '–', t`PUC`],
            ]}
          />
          <Panel title={t`Who picked into it`}>
            <DataTable
              rows={pickers}
              keyOf={({ workerId }) => workerId}
              empty={t`This bin has no bags yet.`}
              columns={[
                { title: t`Number`, cell: ({ workerNumber }) => workerNumber },
                {
                  title: t`Name`,
                  cell: ({ workerId, name }) => <To path={`/workers/${workerId}`}>{name}</To>,
                },
                { title: t`Bags`, cell: ({ bags }) => bags, numeric: true },
                { title: 'kg', cell: ({ kg }) => format.decimal(kg), numeric: true },
              ]}
            />
          </Panel>
        </Page>
      )}
    </Loaded>
  );
}
