import type { Instruction } from '@harvest/domain';
import { officeRoutes, type Attendee } from '@harvest/domain/office';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Button, Group, Stack, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';

import { useMay, useRead } from '../../api/hooks.ts';
import { DataTable } from '../../ui/data-table.tsx';
import { useDialog } from '../../ui/dialogs.tsx';
import { Loaded, Pill } from '../../ui/page.tsx';
import { useFormat } from '../../ui/use-format.ts';
import { DayDialog, HoursDialog } from './hours-dialog.tsx';

const STATES = {
  present: { tone: 'good', label: msg`Present` },
  absent: { tone: 'plain', label: msg`Absent` },
  unmarked: { tone: 'waiting', label: msg`Not marked` },
} as const;

interface Props {
  instruction: Instruction;
  rainTime: string | null;
  workers: Attendee[];
}

function Hours({ instruction, rainTime, workers }: Props): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const mayCorrect = useMay('harvest.correct');
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const [dialog, open] = useDialog();
  const { id, breakStart, breakEnd } = instruction;
  const chosen = workers.filter(({ workerId }) => chosenIds.includes(workerId));
  const correct = (some: Attendee[]): (() => void) =>
    open((onClose) => <HoursDialog instructionId={id} workers={some} onClose={onClose} />);
  return (
    <Stack gap="sm">
      <Group gap="xs" mih={36}>
        <Text c="dimmed">
          {breakStart && breakEnd ? t`Unpaid break ${breakStart}–${breakEnd}` : t`No unpaid break`}
        </Text>
        {rainTime !== null && <Pill tone="waiting">{t`Rain stopped work at ${rainTime}`}</Pill>}
        {mayCorrect && (
          <Button
            variant="default"
            size="compact-md"
            onClick={open((onClose) => (
              <DayDialog instruction={instruction} rainTime={rainTime} onClose={onClose} />
            ))}
          >{t`Break and rain`}</Button>
        )}
        {mayCorrect && (
          <Button
            variant="default"
            size="compact-md"
            onClick={correct([])}
          >{t`Hours for somebody else`}</Button>
        )}
        {chosen.length > 0 && (
          <Button ml="auto" onClick={correct(chosen)}>{t`Correct hours`}</Button>
        )}
      </Group>
      <DataTable
        rows={workers}
        keyOf={({ workerId }) => workerId}
        nameOf={({ name }) => name}
        empty={t`This instruction has no teams, and nobody has a bag yet.`}
        selection={mayCorrect && [chosenIds, setChosenIds]}
        actionsOf={mayCorrect && ((worker) => [[t`Correct hours`, correct([worker])]])}
        columns={[
          { title: t`Worker`, cell: ({ workerNumber, name }) => `${workerNumber} · ${name}` },
          {
            title: t`Roll call`,
            cell: ({ state }) => <Pill tone={STATES[state].tone}>{t(STATES[state].label)}</Pill>,
          },
          { title: t`Came at`, cell: ({ start }) => start },
          { title: t`Left at`, cell: ({ end }) => end },
          {
            title: t`Hours`,
            cell: ({ state, minutes }) =>
              state === 'present' && <b>{format.decimal(minutes / 60)}</b>,
            numeric: true,
          },
          {
            title: t`Marked by`,
            cell: ({ state, markedBy }) => markedBy ?? (state === 'present' && t`Has a bag`),
          },
        ]}
      />
      {dialog}
    </Stack>
  );
}

/** An instruction's roll call, which whoever may correct can put right. */
export function HoursPanel({ instruction }: Pick<Props, 'instruction'>): ReactNode {
  return (
    <Loaded query={useRead(officeRoutes.listHours, { params: { id: instruction.id } }, 'live')}>
      {(hours) => <Hours instruction={instruction} {...hours} />}
    </Loaded>
  );
}
