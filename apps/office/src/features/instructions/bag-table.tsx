import { officeRoutes, type BagRow } from '@harvest/domain/office';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';

import { call } from '../../api/client.ts';
import { useMay } from '../../api/hooks.ts';
import { DataTable } from '../../ui/data-table.tsx';
import { FormDialog, ReasonDialog, useDialog, type Closable } from '../../ui/dialogs.tsx';
import { ReasonInput } from '../../ui/inputs.tsx';
import { Notice, Pill } from '../../ui/page.tsx';
import { useFormat } from '../../ui/use-format.ts';
import { WorkerSelect } from '../workers/worker-select.tsx';

const { voidBag, reassignBag } = officeRoutes;

const SOURCES = { scale: msg`Scale`, manual: msg`By hand`, office: msg`Office` };
const STATES = {
  counted: { tone: 'good', label: msg`Counted` },
  held: { tone: 'waiting', label: msg`Held` },
  dismissed: { tone: 'plain', label: msg`Dismissed` },
  voided: { tone: 'plain', label: msg`Voided` },
} as const;

type Props = Closable & { bag: BagRow };

function VoidDialog({ bag: { id, name, ...bag }, onClose }: Props): ReactNode {
  const { t } = useLingui();
  const kg = useFormat().decimal(bag.kg);
  const text = t`The ${kg} kg bag of ${name} stops counting. This cannot be undone.`;
  return (
    <ReasonDialog
      danger
      title={t`Void bag`}
      text={text}
      submitLabel={t`Void bag`}
      onClose={onClose}
      send={(body) => call(voidBag, { params: { id }, body })}
    />
  );
}

/** Gives a bag to the right worker. */
export function ReassignDialog({
  bag: { id, name, ...bag },
  paperKg = 0,
  onClose,
}: Props & { paperKg?: number }): ReactNode {
  const { t } = useLingui();
  const kg = useFormat().decimal(bag.kg);
  return (
    <FormDialog
      title={t`Reassign bag`}
      submitLabel={t`Reassign bag`}
      onClose={onClose}
      initial={{ workerId: '', reason: '' }}
      schema={reassignBag.body}
      send={(body) => call(reassignBag, { params: { id }, body })}
    >
      {(form) => (
        <>
          <Text>{t`The ${kg} kg bag of ${name} will count for this worker instead.`}</Text>
          {paperKg > 0 && (
            <Notice tone="waiting">{t`Bags were also entered from paper for ${name}. Make sure that these are not the same ones, or they are paid twice.`}</Notice>
          )}
          <WorkerSelect label={t`Worker`} {...form.getInputProps('workerId')} />
          <ReasonInput {...form.getInputProps('reason')} />
        </>
      )}
    </FormDialog>
  );
}

/** Bags, each of which can be voided or reassigned by whoever may correct. */
export function BagTable({ bags, empty }: { bags: BagRow[]; empty: string }): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const [dialog, open] = useDialog();
  return (
    <>
      <DataTable
        rows={bags}
        keyOf={({ id }) => id}
        nameOf={({ name }) => name}
        empty={empty}
        columns={[
          { title: t`Time`, cell: ({ recordedAt }) => format.time(recordedAt) },
          { title: t`Worker`, cell: ({ workerNumber, name }) => `${workerNumber} · ${name}` },
          { title: 'kg', cell: ({ kg }) => <b>{format.decimal(kg)}</b>, numeric: true },
          { title: t`Bin`, cell: ({ binNumber }) => binNumber },
          { title: t`Weighed`, cell: ({ source }) => t(SOURCES[source]) },
          { title: t`Recorded by`, cell: ({ supervisorName }) => supervisorName },
          {
            title: t`State`,
            cell: ({ state }) => <Pill tone={STATES[state].tone}>{t(STATES[state].label)}</Pill>,
          },
        ]}
        actionsOf={
          useMay('harvest.correct') &&
          ((bag) => [
            bag.state === 'counted' && [
              t`Reassign bag`,
              open((onClose) => <ReassignDialog bag={bag} onClose={onClose} />),
            ],
            bag.state === 'counted' && [
              t`Void bag`,
              open((onClose) => <VoidDialog bag={bag} onClose={onClose} />),
            ],
          ])
        }
      />
      {dialog}
    </>
  );
}
