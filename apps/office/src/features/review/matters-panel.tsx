import type { HeldReason } from '@harvest/domain';
import type { Matter } from '@harvest/domain/office';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Button, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';

import { tones } from '../../theme.ts';
import { DataTable } from '../../ui/data-table.tsx';
import { useDialog } from '../../ui/dialogs.tsx';
import { Notice, Panel, To } from '../../ui/page.tsx';
import { useFormat } from '../../ui/use-format.ts';
import { ReassignDialog } from '../instructions/bag-table.tsx';
import { DecideDialog } from './decide-dialog.tsx';

const HELD: Record<HeldReason | 'voided_conflict', MessageDescriptor> = {
  checkout_closed: msg`It came after the check-out was closed.`,
  not_permitted: msg`The supervisor was not allowed to record it.`,
  instruction_recovered: msg`A restore had lost its instruction.`,
  from_file: msg`It came in a phone's file.`,
  unknown_worker: msg`The worker is unknown. Reassign it, or dismiss it.`,
  worker_inactive: msg`The worker was inactive.`,
  weight_out_of_range: msg`The weight is not from 0.1 to 50 kg.`,
  already_replaced: msg`It corrects a bag that had already been corrected.`,
  conflict: msg`Another bag has its id.`,
  voided_conflict: msg`Another bag has its id, and its phone has asked to void it.`,
};
const REASONS: Partial<Record<string, MessageDescriptor>> = HELD;

function Why({ kind, reason, paperKg, voids }: Matter): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const kg = format.decimal(paperKg);
  const [name, voidedKg] = [voids?.name ?? '', format.decimal(voids?.kg ?? 0)];
  const words = kind === 'void' ? msg`The supervisor asks to void it.` : REASONS[reason ?? ''];
  return (
    <>
      {words ? t(words) : reason}
      {voids && (
        <Text inherit fw={600}>{t`Accepting it voids the ${voidedKg} kg bag of ${name}.`}</Text>
      )}
      {kind !== 'void' && paperKg > 0 && (
        <Text
          inherit
          fw={600}
          c={tones.waiting.colour}
        >{t`${kg} kg was also entered from paper.`}</Text>
      )}
    </>
  );
}

/** What waits for a decision, to be accepted or dismissed singly or together. */
export function MattersPanel({ matters, total }: { matters: Matter[]; total: number }): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const selection = useState<string[]>([]);
  const [dialog, open] = useDialog();
  const chosen = matters.filter(({ matterId }) => selection[0].includes(matterId));
  const decide = (some: Matter[], accept: boolean): (() => void) =>
    open((onClose) => <DecideDialog matters={some} accept={accept} onClose={onClose} />);
  const [count, listed] = [chosen.length, matters.length];
  const actions = count > 0 && (
    <>
      <Text fw={600}>{t`${count} chosen`}</Text>
      <Button
        size="compact-md"
        variant="default"
        onClick={decide(chosen, false)}
      >{t`Dismiss`}</Button>
      <Button
        size="compact-md"
        disabled={!chosen.every(({ canAccept }) => canAccept)}
        onClick={decide(chosen, true)}
      >{t`Accept`}</Button>
    </>
  );
  return (
    <Panel title={t`Waiting for a decision`} actions={actions}>
      {total > listed && (
        <Notice tone="plain">{t`These are the oldest ${listed} of ${total}. The rest follow as these are decided.`}</Notice>
      )}
      <DataTable
        rows={matters}
        keyOf={({ matterId }) => matterId}
        nameOf={({ name }) => name}
        selection={selection}
        empty={t`Nothing is waiting. Bags that the server cannot count by itself appear here.`}
        columns={[
          {
            title: t`Instruction`,
            cell: (matter) => (
              <To
                path={`/instructions/${matter.instructionId}`}
              >{`${matter.blockName}, ${format.date(matter.date, 'D\u00a0MMM')}`}</To>
            ),
          },
          { title: t`Time`, cell: ({ recordedAt }) => format.time(recordedAt) },
          { title: t`Worker`, cell: ({ workerNumber, name }) => `${workerNumber} · ${name}` },
          { title: 'kg', cell: ({ kg }) => <b>{format.decimal(kg)}</b>, numeric: true },
          { title: t`Recorded by`, cell: ({ supervisorName }) => supervisorName },
          { title: t`Why`, cell: (matter) => <Why {...matter} /> },
        ]}
        actionsOf={(matter) => [
          matter.canAccept && [t`Accept`, decide([matter], true)],
          [t`Dismiss`, decide([matter], false)],
          matter.kind === 'held' &&
            matter.voids === null && [
              t`Reassign bag`,
              open((onClose) => (
                <ReassignDialog bag={matter} paperKg={matter.paperKg} onClose={onClose} />
              )),
            ],
        ]}
      />
      {dialog}
    </Panel>
  );
}
