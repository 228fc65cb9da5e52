import { bagWeightFault, kgFromGrams, parseTypedKg } from '@harvest/domain';
import { officeRoutes } from '@harvest/domain/office';
import { useLingui } from '@lingui/react/macro';
import { Button, Group, Text, TextInput } from '@mantine/core';
import { Plus } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { v4, v5 } from 'uuid';

import { call } from '../../api/client.ts';
import { FormDialog, type Closable } from '../../ui/dialogs.tsx';
import { ReasonInput } from '../../ui/inputs.tsx';
import { useFormat } from '../../ui/use-format.ts';
import { WorkerSelect } from '../workers/worker-select.tsx';
import { Notice } from '../../ui/page.tsx';

const { addPaperBags } = officeRoutes;
const EMPTY_LINE = { workerId: '', weights: '' };

type Line = typeof EMPTY_LINE;

/** The kilograms that a line lists apart by spaces, with null for anything that is no bag's weight. */
function weightsOf({ weights }: Line): (number | null)[] {
  return weights
    .split(/,?\s+|;|\+/)
    .filter(Boolean)
    .map(parseTypedKg)
    .map((typed) =>
      typed.ok && bagWeightFault(typed.value) === null ? kgFromGrams(typed.value) : null,
    );
}

/** Enters bags that were written down while there was no phone. */
export function PaperDialog({
  instructionId,
  isPhoneOut,
  onClose,
}: Closable & { instructionId: string; isPhoneOut: boolean }): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  // Each bag's id follows from its place in this form, so that sending it twice enters it once.
  const [formId] = useState(() => v4());
  const bagsOf = (lines: Line[]): { id: string; workerId: string; weightKg: number | null }[] =>
    lines.flatMap((line, row) =>
      weightsOf(line).map((weightKg, place) => ({
        id: v5(`${row} ${place}`, formId),
        workerId: line.workerId,
        weightKg,
      })),
    );
  return (
    <FormDialog
      wide
      title={t`Enter bags from paper`}
      submitLabel={t`Enter these bags`}
      onClose={onClose}
      initial={{ lines: [EMPTY_LINE], binNumber: '', reason: '' }}
      schema={addPaperBags.body}
      toBody={({ lines, binNumber, reason }) => ({
        bags: bagsOf(lines),
        binNumber: binNumber.trim(),
        reason,
      })}
      send={(body) => call(addPaperBags, { params: { id: instructionId }, body })}
    >
      {(form) => {
        const bags = bagsOf(form.values.lines);
        const load = format.load(bags.map(({ weightKg }) => weightKg ?? 0));
        const wasTried = 'bags' in form.errors;
        return (
          <>
            {isPhoneOut && (
              <Notice tone="waiting">{t`A phone has not handed in, and its bags will count when they arrive. Enter only bags that are not on it. If it is lost, close its check-out first.`}</Notice>
            )}
            <Text>{t`Type each bag's net weight, with a space between them.`}</Text>
            {form.values.lines.map((line, row) => (
              <Group key={row} grow align="flex-start">
                <WorkerSelect
                  aria-label={t`Worker`}
                  {...form.getInputProps(`lines.${row}.workerId`)}
                  error={wasTried && !line.workerId && line.weights !== '' && t`Fill this in.`}
                />
                <TextInput
                  aria-label={t`Weights in kg`}
                  placeholder={[12.4, 11.85].map(format.decimal).join(' ')}
                  {...form.getInputProps(`lines.${row}.weights`)}
                  error={
                    (weightsOf(line).includes(null) || (wasTried && bags.length === 0)) &&
                    t`Each weight must be from 0.1 to 50 kg.`
                  }
                />
              </Group>
            ))}
            <Group justify="space-between">
              <Button
                variant="subtle"
                leftSection={<Plus size={18} />}
                onClick={() => form.insertListItem('lines', EMPTY_LINE)}
              >{t`Another worker`}</Button>
              <Text fw={700}>{load}</Text>
            </Group>
            <TextInput
              label={t`Bin number`}
              description={t`One of this instruction's bins, or a new one.`}
              {...form.getInputProps('binNumber')}
            />
            <ReasonInput {...form.getInputProps('reason')} />
          </>
        );
      }}
    </FormDialog>
  );
}
