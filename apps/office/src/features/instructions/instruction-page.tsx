import { isOpenCheckout, type RouteReply } from '@harvest/domain';
import { BAGS_PER_PAGE, officeRoutes, type OfficeRoutes } from '@harvest/domain/office';
import { useLingui } from '@lingui/react/macro';
import { Button, Group, NativeSelect, Tabs } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useParams } from 'react-router';

import { call } from '../../api/client.ts';
import { useMay, useRead, useWho } from '../../api/hooks.ts';
import { DataTable, Pager } from '../../ui/data-table.tsx';
import { useParameter } from '../../ui/dates.tsx';
import { ReasonDialog, useDialog, type Closable } from '../../ui/dialogs.tsx';
import { Figures, Loaded, Notice, Page, Panel, To } from '../../ui/page.tsx';
import { useCounts } from '../../ui/use-counts.ts';
import { useFormat } from '../../ui/use-format.ts';
import { BinTable } from '../bins/bin-pages.tsx';
import { HoursPanel } from '../hours/hours-panel.tsx';
import { BagTable } from './bag-table.tsx';
import { PaperDialog } from './paper-dialog.tsx';
import { PaceBar, paceOf, paceText, PhoneState, StatusPill } from './progress-parts.tsx';

type Detail = RouteReply<OfficeRoutes['getProgress']>;

function Ranking({ ranking, instruction }: Detail): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  return (
    <DataTable
      rows={ranking}
      keyOf={({ workerId }) => workerId}
      empty={t`This instruction has no teams, and nobody has a bag yet.`}
      columns={[
        { title: '#', cell: ({ rank }) => rank },
        {
          title: t`Worker`,
          cell: (row) => (
            <To
              path={`/instructions/${instruction.id}?show=bags&worker=${row.workerId}`}
            >{`${row.workerNumber} · ${row.name}`}</To>
          ),
        },
        { title: t`Team`, cell: ({ team }) => team },
        { title: t`Bags`, cell: ({ bags }) => bags, numeric: true },
        { title: 'kg', cell: ({ kg }) => <b>{format.decimal(kg)}</b>, numeric: true },
        { title: t`Pace`, cell: ({ pace }) => <PaceBar pace={pace} /> },
      ]}
    />
  );
}

function Bags({ instruction: { id }, ranking }: Detail): ReactNode {
  const { t } = useLingui();
  const [workerId, setWorkerId] = useParameter('worker');
  const [page, setPage] = useState(1);
  const query = useRead(
    officeRoutes.listBags,
    { params: { id }, query: { page: String(page), workerId: workerId ?? undefined } },
    'paged',
  );
  const workers = ranking
    .map((row) => ({ value: row.workerId, label: `${row.name} · ${row.workerNumber}` }))
    .sort((a, b) => a.label.localeCompare(b.label));
  return (
    <>
      <NativeSelect
        maw={320}
        aria-label={t`Worker`}
        data={[{ value: '', label: t`Everybody` }, ...workers]}
        value={workerId ?? ''}
        onChange={(event) => {
          setWorkerId(event.currentTarget.value);
          setPage(1);
        }}
      />
      <Loaded query={query}>
        {({ total, bags }) => (
          <>
            <BagTable
              bags={bags}
              empty={t`No bags yet. They appear here as the phones upload them.`}
            />
            <Pager total={total} perPage={BAGS_PER_PAGE} page={page} onChange={setPage} />
          </>
        )}
      </Loaded>
    </>
  );
}

function CloseDialog({ id, onClose }: Closable & { id: string }): ReactNode {
  const { t } = useLingui();
  const text = t`Do this only for a phone that is lost or broken. The check-out is marked unverified, and any bags that still arrive from it wait in Review.`;
  return (
    <ReasonDialog
      danger
      title={t`Close check-out`}
      text={text}
      submitLabel={t`Close check-out`}
      onClose={onClose}
      send={(body) => call(officeRoutes.closeCheckout, { params: { id }, body })}
    />
  );
}

function ReopenDialog({ id, onClose }: Closable & { id: string }): ReactNode {
  const { t } = useLingui();
  const text = t`Supervisors can then check it out again, and add bags.`;
  return (
    <ReasonDialog
      title={t`Reopen instruction`}
      text={text}
      submitLabel={t`Reopen instruction`}
      onClose={onClose}
      send={(body) => call(officeRoutes.reopenInstruction, { params: { id }, body })}
    />
  );
}

function Checkouts({ checkouts, now }: Detail): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const [dialog, open] = useDialog();
  return (
    <>
      <DataTable
        rows={checkouts}
        keyOf={({ id }) => id}
        nameOf={({ supervisorName }) => supervisorName}
        empty={t`Nobody has checked this instruction out.`}
        columns={[
          { title: t`Supervisor`, cell: ({ supervisorName }) => <b>{supervisorName}</b> },
          { title: t`Checked out`, cell: ({ checkedOutAt }) => format.dateAndTime(checkedOutAt) },
          {
            title: t`Handed in`,
            cell: ({ handedInAt }) => handedInAt && format.dateAndTime(handedInAt),
          },
          { title: t`Phone`, cell: (checkout) => <PhoneState checkout={checkout} now={now} /> },
        ]}
        actionsOf={
          useMay('harvest.correct') &&
          ((checkout) => [
            isOpenCheckout(checkout) && [
              t`Close check-out`,
              open((onClose) => <CloseDialog id={checkout.id} onClose={onClose} />),
            ],
          ])
        }
      />
      {dialog}
    </>
  );
}

function Details(detail: Detail): ReactNode {
  const { t } = useLingui();
  const [format, counts] = [useFormat(), useCounts()];
  const [shown, setShown] = useParameter('show');
  const [dialog, open] = useDialog();
  const { id, blockName, crop, date, workdayStart, workdayEnd, status, recovered } =
    detail.instruction;
  const target = format.weight(detail.targetKg);
  const tabs = {
    workers: { label: t`Workers`, panel: <Ranking {...detail} /> },
    bags: { label: t`Bags`, panel: <Bags {...detail} /> },
    bins: { label: t`Bins`, panel: <BinTable bins={detail.binRows} /> },
    ...(useWho().usesPay && {
      hours: { label: t`Hours`, panel: <HoursPanel instruction={detail.instruction} /> },
    }),
    phones: { label: t`Phones`, panel: <Checkouts {...detail} /> },
  };
  const actions = useMay('harvest.correct') && (
    <>
      {status === 'handed_in' && (
        <Button
          variant="default"
          onClick={open((onClose) => (
            <ReopenDialog id={id} onClose={onClose} />
          ))}
        >{t`Reopen instruction`}</Button>
      )}
      <Button
        variant="default"
        onClick={open((onClose) => (
          <PaperDialog
            instructionId={id}
            isPhoneOut={detail.checkouts.some(isOpenCheckout)}
            onClose={onClose}
          />
        ))}
      >{t`Enter bags from paper`}</Button>
    </>
  );
  const subtitle = (
    <Group gap="xs">
      {`${format.date(date)} · ${workdayStart}–${workdayEnd}`}
      <StatusPill status={status} />
    </Group>
  );
  return (
    <Page title={`${blockName} · ${crop}`} subtitle={subtitle} actions={actions}>
      {recovered && (
        <Notice tone="waiting">{t`A phone brought this instruction back after a restore. Its bags wait in Review until you have edited it and given it its teams.`}</Notice>
      )}
      <Figures
        figures={[
          [format.weight(detail.picked.kg), t`picked of ${target}`],
          [paceText(paceOf([detail])), t`of the pace to target`],
          counts.bags(detail.picked.bags),
          counts.bins(detail.bins),
        ]}
      />
      <Panel>
        <Tabs
          keepMounted={false}
          value={shown !== null && shown in tabs ? shown : 'workers'}
          onChange={setShown}
        >
          <Tabs.List mb="sm">
            {Object.entries(tabs).map(([value, { label }]) => (
              <Tabs.Tab key={value} value={value} fz={15} fw={600}>
                {label}
              </Tabs.Tab>
            ))}
          </Tabs.List>
          {Object.entries(tabs).map(([value, { panel }]) => (
            <Tabs.Panel key={value} value={value}>
              {panel}
            </Tabs.Panel>
          ))}
        </Tabs>
      </Panel>
      {dialog}
    </Page>
  );
}

/** One instruction, down to its bags. */
export function InstructionPage(): ReactNode {
  const { id = '' } = useParams();
  return (
    <Loaded query={useRead(officeRoutes.getProgress, { params: { id } }, 'live')}>
      {(detail) => <Details {...detail} />}
    </Loaded>
  );
}
