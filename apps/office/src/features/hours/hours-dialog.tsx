import type { Instruction, Named } from '@harvest/domain';
import { hasFittingBreak, officeRoutes } from '@harvest/domain/office';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Checkbox, SimpleGrid, Text, TextInput } from '@mantine/core';
import type { ReactNode } from 'react';

import { call } from '../../api/client.ts';
import { FormDialog, type Closable } from '../../ui/dialogs.tsx';
import { ReasonInput } from '../../ui/inputs.tsx';
import { orNull } from '../../ui/use-submission.ts';
import { WorkerSelect } from '../workers/worker-select.tsx';
import { BreakFields } from './break-fields.tsx';

interface Props extends Closable {
  instructionId: string;
  /** With none, the dialog asks whose. */
  workers: Named[];
}

/** Sets some workers' hours on an instruction, with a reason. */
export function HoursDialog({ instructionId: id, workers, onClose }: Props): ReactNode {
  const { t } = useLingui();
  const count = workers.length;
  const workerIds = workers.map(({ workerId }) => workerId);
  return (
    <FormDialog
      title={t`Correct hours`}
      submitLabel={t`Save`}
      onClose={onClose}
      initial={{ workerIds, absent: false, startTime: '', endTime: '', reason: '' }}
      schema={officeRoutes.correctHours.body}
      toBody={({ absent, startTime, endTime, ...rest }) => ({
        ...rest,
        present: !absent,
        startTime: orNull(startTime),
        endTime: orNull(endTime),
      })}
      send={(body) => call(officeRoutes.correctHours, { params: { id }, body })}
    >
      {(form) => (
        <>
          {count === 0 ? (
            <WorkerSelect
              label={t`Worker`}
              error={form.errors.workerIds}
              onChange={(workerId) =>
                form.setFieldValue('workerIds', workerId === null ? [] : [workerId])
              }
            />
          ) : (
            <Text fw={600}>
              {count === 1
                ? workers[0]?.name
                : t`${plural(count, { one: '# worker', other: '# workers' })}`}
            </Text>
          )}
          <Text>{t`A time that you leave empty stays as it is. What you save stands, whatever a supervisor marks. The unpaid break is still taken off.`}</Text>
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

/** Sets what holds for everybody on an instruction: its unpaid break, and when rain stopped work. */
export function DayDialog({
  instruction,
  rainTime,
  onClose,
}: Closable & { instruction: Instruction; rainTime: string | null }): ReactNode {
  const { t } = useLingui();
  const { id, breakStart, breakEnd } = instruction;
  return (
    <FormDialog
      title={t`Break and rain`}
      submitLabel={t`Save`}
      onClose={onClose}
      initial={{
        breakStart: breakStart ?? '',
        breakEnd: breakEnd ?? '',
        rainTime: rainTime ?? '',
        reason: '',
      }}
      schema={officeRoutes.correctDay.body.refine(
        (day) => hasFittingBreak({ ...instruction, ...day }),
        { path: ['breakEnd'] },
      )}
      toBody={(day) => ({
        reason: day.reason,
        breakStart: orNull(day.breakStart),
        breakEnd: orNull(day.breakEnd),
        rainTime: orNull(day.rainTime),
      })}
      send={(body) => call(officeRoutes.correctDay, { params: { id }, body })}
    >
      {(form) => (
        <>
          <SimpleGrid cols={2}>
            <BreakFields propsOf={form.getInputProps} />
          </SimpleGrid>
          <TextInput
            type="time"
            label={t`Rain stopped work`}
            description={t`Leave it empty if work went on.`}
            {...form.getInputProps('rainTime')}
          />
          <ReasonInput {...form.getInputProps('reason')} />
        </>
      )}
    </FormDialog>
  );
}
