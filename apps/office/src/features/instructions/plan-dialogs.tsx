import { addDays } from '@harvest/domain';
import {
  officeRoutes,
  type Block,
  type PlannedInstruction,
  type StandingTeam,
} from '@harvest/domain/office';
import { useLingui } from '@lingui/react/macro';
import { Checkbox, NativeSelect, SimpleGrid, Text, TextInput } from '@mantine/core';
import type { ReactNode } from 'react';

import { call } from '../../api/client.ts';
import { useWho } from '../../api/hooks.ts';
import { DateInput } from '../../ui/dates.tsx';
import { ConfirmDialog, FormDialog, type Closable } from '../../ui/dialogs.tsx';
import { DecimalInput } from '../../ui/inputs.tsx';
import { numberOf, orNull } from '../../ui/use-submission.ts';
import { BreakFields } from '../hours/break-fields.tsx';

const { addInstruction, editInstruction, copyInstructions, cancelInstruction } = officeRoutes;

const USUAL_BREAK = { breakStart: '12:00', breakEnd: '13:00' };
const USUAL_TERMS = {
  targetKgPerWorker: 400,
  workdayStart: '07:00',
  workdayEnd: '16:00',
  binCapacityKg: 400,
  tareKg: 0,
};

interface PlanProps extends Closable {
  date: string;
  blocks: Block[];
  teams: StandingTeam[];
  instruction?: PlannedInstruction;
}

/** Creates or changes an instruction. */
export function InstructionDialog({
  date,
  blocks,
  teams,
  instruction,
  onClose,
}: PlanProps): ReactNode {
  const { t } = useLingui();
  const isInUse =
    instruction !== undefined &&
    (instruction.supervisors.length > 0 || instruction.picked.bags > 0);
  const offeredTeams = new Map(
    [...(instruction?.teams ?? []), ...teams].map(({ id, name }) => [id, name]),
  );
  const { targetKgPerWorker, workdayStart, workdayEnd, binCapacityKg, tareKg } =
    instruction ?? USUAL_TERMS;
  const { usesPay } = useWho();
  const { breakStart, breakEnd } = instruction ?? USUAL_BREAK;
  const unpaid = {
    breakStart: (usesPay && breakStart) || '',
    breakEnd: (usesPay && breakEnd) || '',
  };
  const place = {
    date,
    blockId: instruction?.blockId ?? '',
    teamIds: instruction?.teams.map(({ id }) => id) ?? [],
  };
  return (
    <FormDialog
      wide
      title={instruction ? t`Edit instruction` : t`Add an instruction`}
      submitLabel={t`Save`}
      onClose={onClose}
      initial={{
        ...place,
        ...unpaid,
        targetKgPerWorker,
        workdayStart,
        workdayEnd,
        binCapacityKg,
        tareKg,
      }}
      schema={addInstruction.body}
      toBody={(values) => ({
        ...values,
        targetKgPerWorker: numberOf(values.targetKgPerWorker),
        binCapacityKg: numberOf(values.binCapacityKg),
        tareKg: numberOf(values.tareKg) ?? 0,
        breakStart: orNull(values.breakStart),
        breakEnd: orNull(values.breakEnd),
      })}
      send={(body) =>
        instruction
          ? call(editInstruction, { params: { id: instruction.id }, body })
          : call(addInstruction, { body })
      }
    >
      {(form) => (
        <>
          <SimpleGrid cols={{ base: 1, xs: 2 }}>
            <NativeSelect
              data-autofocus
              label={t`Block`}
              disabled={isInUse}
              data={[
                { value: '', label: blocks.length === 0 ? t`Add a block first, under Blocks` : '' },
                ...blocks.map(({ id, name, crop }) => ({ value: id, label: `${name} · ${crop}` })),
              ]}
              {...form.getInputProps('blockId')}
            />
            <DateInput label={t`Date`} disabled={isInUse} {...form.getInputProps('date')} />
            <TextInput type="time" label={t`Work starts`} {...form.getInputProps('workdayStart')} />
            <TextInput type="time" label={t`Work ends`} {...form.getInputProps('workdayEnd')} />
            {usesPay && <BreakFields propsOf={form.getInputProps} />}
          </SimpleGrid>
          <SimpleGrid cols={{ base: 1, xs: 3 }}>
            <DecimalInput
              label={t`Target per worker, kg`}
              {...form.getInputProps('targetKgPerWorker')}
            />
            <DecimalInput label={t`Bin capacity, kg`} {...form.getInputProps('binCapacityKg')} />
            <DecimalInput label={t`Empty bag (tare), kg`} {...form.getInputProps('tareKg')} />
          </SimpleGrid>
          <Checkbox.Group
            label={t`Teams`}
            description={t`Their workers are expected to pick. Anybody else on the farm can be recorded too.`}
            {...form.getInputProps('teamIds')}
          >
            <SimpleGrid cols={{ base: 2, xs: 3 }} spacing="xs" mt="xs">
              {Array.from(offeredTeams, ([id, name]) => (
                <Checkbox key={id} value={id} label={name} />
              ))}
            </SimpleGrid>
          </Checkbox.Group>
        </>
      )}
    </FormDialog>
  );
}

/** Copies a day's instructions to another day. */
export function CopyDialog({
  from,
  onCopied,
  onClose,
}: Closable & { from: string; onCopied: (to: string) => void }): ReactNode {
  const { t } = useLingui();
  return (
    <FormDialog
      title={t`Copy to another day`}
      submitLabel={t`Copy`}
      onClose={onClose}
      initial={{ from, to: addDays(from, 1) }}
      schema={copyInstructions.body}
      send={async (body) => {
        const { copied, skipped } = await call(copyInstructions, { body });
        onCopied(body.to);
        return t`Copied: ${copied}. Already there: ${skipped}.`;
      }}
    >
      {(form) => (
        <>
          <Text>{t`Each copy gets its teams' workers as they are now.`}</Text>
          <DateInput label={t`Date`} {...form.getInputProps('to')} />
        </>
      )}
    </FormDialog>
  );
}

/** Removes an instruction that nobody has used. */
export function CancelDialog({
  instruction: { id, blockName },
  onClose,
}: Closable & { instruction: PlannedInstruction }): ReactNode {
  const { t } = useLingui();
  const text = t`The instruction for ${blockName} is removed, and phones no longer list it.`;
  return (
    <ConfirmDialog
      danger
      title={t`Cancel instruction`}
      text={text}
      submitLabel={t`Cancel instruction`}
      onClose={onClose}
      send={() => call(cancelInstruction, { params: { id } })}
    />
  );
}
