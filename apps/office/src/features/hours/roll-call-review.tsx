import { officeRoutes, type Dispute, type HeldRollCall, type Said } from '@harvest/domain/office';
import { useLingui } from '@lingui/react/macro';
import { Button, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';

import { call } from '../../api/client.ts';
import { DataTable } from '../../ui/data-table.tsx';
import { ReasonDialog, useDialog } from '../../ui/dialogs.tsx';
import { Panel, To } from '../../ui/page.tsx';
import { useFormat } from '../../ui/use-format.ts';

function useSaid(): (said: Said, isOfRain: boolean) => string {
  const { t } = useLingui();
  return ({ present, startTime: start, endTime: end }, isOfRain) => {
    if (isOfRain) return end === null ? t`Work went on` : t`Stopped at ${end}`;
    if (!present) return t`Absent`;
    const edges = [start && t`Came at ${start}`, end && t`Left at ${end}`];
    return edges.filter(Boolean).join(', ') || t`Present`;
  };
}

/** Where supervisors have marked the same worker differently. */
export function Disputes({ disputes }: { disputes: Dispute[] }): ReactNode {
  const { t } = useLingui();
  const wordsOf = useSaid();
  const lineOf =
    ({ worker }: Dispute) =>
    (said: Said) =>
      `${said.supervisorName}: ${wordsOf(said, worker === null)}`;
  return (
    <>
      <Title
        order={3}
        fz={15}
      >{t`Supervisors disagree on the roll call. The later mark stands.`}</Title>
      <DataTable
        rows={disputes}
        keyOf={({ instructionId, worker }) => `${instructionId} ${worker?.workerId ?? ''}`}
        empty=""
        columns={[
          {
            title: t`Worker`,
            cell: ({ worker }) => (worker ? `${worker.workerNumber} · ${worker.name}` : t`Rain`),
          },
          {
            title: t`Block`,
            cell: ({ instructionId, blockName }) => (
              <To path={`/instructions/${instructionId}?show=hours`}>{blockName}</To>
            ),
          },
          {
            title: t`Earlier`,
            cell: (dispute) => dispute.marks.slice(0, -1).map(lineOf(dispute)).join('; '),
          },
          {
            title: t`Stands`,
            cell: (dispute) => <b>{dispute.marks.slice(-1).map(lineOf(dispute))}</b>,
          },
        ]}
      />
    </>
  );
}

/** Marks that the server has kept and not counted, for the office to decide. */
export function HeldRollCallPanel({
  instructionId: id,
  blockName,
  marks,
  ...held
}: HeldRollCall): ReactNode {
  const { t } = useLingui();
  const date = useFormat().date(held.date);
  const wordsOf = useSaid();
  const [dialog, open] = useDialog();
  const markIds = marks.map((mark) => mark.id);
  function button(accept: boolean, label: string, text: string): ReactNode {
    const decide = open((onClose) => (
      <ReasonDialog
        danger={!accept}
        title={label}
        text={text}
        submitLabel={label}
        onClose={onClose}
        send={({ reason }) =>
          call(officeRoutes.decideMarks, { params: { id }, body: { markIds, accept, reason } })
        }
      />
    ));
    return (
      <Button size="compact-md" variant={accept ? 'filled' : 'default'} onClick={decide}>
        {label}
      </Button>
    );
  }
  const actions = (
    <>
      {button(false, t`Dismiss the roll call`, t`These marks are kept, and never count.`)}
      {button(true, t`Accept the roll call`, t`These marks count, as if they had come in time.`)}
    </>
  );
  return (
    <Panel title={t`Roll call of ${blockName}, ${date}`} actions={actions}>
      <Text c="dimmed">{t`It came after the check-out was closed, without permission or in a file, and does not count yet.`}</Text>
      <DataTable
        rows={marks}
        keyOf={(mark) => mark.id}
        empty=""
        columns={[
          { title: t`Worker`, cell: ({ name }) => name ?? t`Rain` },
          { title: t`Roll call`, cell: (mark) => wordsOf(mark, mark.name === null) },
          { title: t`Marked by`, cell: ({ supervisorName }) => supervisorName },
        ]}
      />
      {dialog}
    </Panel>
  );
}
