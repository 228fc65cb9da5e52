import type { Named } from '@harvest/domain';
import { officeRoutes } from '@harvest/domain/office';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Checkbox, SimpleGrid, Text, TextInput } from '@mantine/core';
import type { ReactNode } from 'react';

import { call } from '../../api/client.ts';
import { FormDialog, type Closable } from '../../ui/dialogs.tsx';
import { ReasonInput } from '../../ui/inputs.tsx';

interface Props extends Closable {
  instructionId: string;
  workers: Named[];
  startTime: string;
  endTime: string;
}

/** Sets some workers' hours on an instruction, with a reason. */
export function HoursDialog({
  instructionId: id,
  workers,
  startTime,
  endTime,
  onClose,
}: Props): ReactNode {
  const { t } = useLingui();
  const count = workers.length;
  const workerIds = workers.map(({ workerId }) => workerId);
  return (
    <FormDialog
      title={t`Correct hours`}
      submitLabel={t`Save`}
      onClose={onClose}
      initial={{ absent: false, startTime, endTime, reason: '' }}
      schema={officeRoutes.correctHours.body}
      toBody={({ absent, ...values }) => ({
        ...values,
        ...(absent && { startTime, endTime }),
        workerIds,
        present: !absent,
      })}
      send={(body) => call(officeRoutes.correctHours, { params: { id }, body })}
    >
      {(form) => (
        <>
          <Text fw={600}>
            {count === 1
              ? workers[0]?.name
              : t`${plural(count, { one: '# worker', other: '# workers' })}`}
          </Text>
          <Text>{t`These hours stand, whatever a supervisor marks. The unpaid break is still taken off.`}</Text>
          <SimpleGrid cols={2}>
            <TextInput
              type="time"
              label={t`Came at`}
              disabled={form.values.absent}
              {...form.getInputProps('startTime')}
            />
            <TextInput
              type="time"
              label={t`Left at`}
              disabled={form.values.absent}
              {...form.getInputProps('endTime')}
            />
          </SimpleGrid>
          <Checkbox label={t`Absent`} {...form.getInputProps('absent', { type: 'checkbox' })} />
          <ReasonInput {...form.getInputProps('reason')} />
        </>
      )}
    </FormDialog>
  );
}
