import {
  MAX_HOURLY_CENTS,
  MAX_PER_KG_CENTS,
  officeDateSchema,
  officeRoutes,
} from '@harvest/domain/office';
import type { MinimumWage, Rate, RatedInstruction } from '@harvest/domain/office';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Radio, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { call } from '../../api/client.ts';
import { DateInput } from '../../ui/dates.tsx';
import { FormDialog, type Closable } from '../../ui/dialogs.tsx';
import { DecimalInput } from '../../ui/inputs.tsx';
import { numberOf } from '../../ui/use-submission.ts';

/** Rand as they are typed, so that an error names its limit in rand. It gives cents. */
function randSchema(leastCents: number, mostCents: number): z.ZodType<number> {
  return z
    .number()
    .min(leastCents / 100)
    .max(mostCents / 100)
    .multipleOf(0.01)
    .transform((rand) => Math.round(rand * 100));
}

const hourlyCents = randSchema(1, MAX_HOURLY_CENTS);
const wageSchema = z.object({ from: officeDateSchema, hourlyCents });
const rateSchema: z.ZodType<Rate> = z.discriminatedUnion('basis', [
  z.object({ basis: z.literal('piece'), perKgCents: randSchema(1, MAX_PER_KG_CENTS) }),
  z
    .object({
      basis: z.literal('hourly'),
      hourlyCents,
      bonusCents: randSchema(0, MAX_PER_KG_CENTS),
    })
    .transform(({ bonusCents, ...rate }) => ({ ...rate, perKgCents: bonusCents })),
]);

/** Enters the minimum wage from a date, or changes it. */
export function MinimumWageDialog({
  wage,
  isNew,
  onClose,
}: Closable & { wage: MinimumWage; isNew: boolean }): ReactNode {
  const { t } = useLingui();
  return (
    <FormDialog
      title={t`Minimum wage`}
      submitLabel={t`Save`}
      onClose={onClose}
      initial={{ from: wage.from, hourlyCents: wage.hourlyCents / 100 }}
      schema={wageSchema}
      toBody={(values) => ({ ...values, hourlyCents: numberOf(values.hourlyCents) })}
      send={(entered) => call(officeRoutes.setMinimumWages, { body: { wages: [entered] } })}
    >
      {(form) => (
        <>
          {isNew && (
            <Text>{t`Enter the amount in the Government Gazette. If it has not changed, save the same amount to confirm it.`}</Text>
          )}
          <DateInput label={t`From`} disabled={!isNew} {...form.getInputProps('from')} />
          <DecimalInput
            data-autofocus
            label={t`Rand per hour`}
            {...form.getInputProps('hourlyCents')}
          />
        </>
      )}
    </FormDialog>
  );
}

/** Gives some instructions one rate. */
export function RateDialog({
  instructions,
  onClose,
}: Closable & { instructions: RatedInstruction[] }): ReactNode {
  const { t } = useLingui();
  const rate = instructions.find((each) => each.rate !== null)?.rate;
  const [count, instructionIds] = [instructions.length, instructions.map(({ id }) => id)];
  return (
    <FormDialog
      title={t`${plural(count, { one: 'Rate for # instruction', other: 'Rate for # instructions' })}`}
      submitLabel={t`Save`}
      onClose={onClose}
      initial={{
        basis: rate?.basis ?? 'piece',
        hourlyCents: rate?.basis === 'hourly' ? rate.hourlyCents / 100 : '',
        perKgCents: rate?.basis === 'piece' ? rate.perKgCents / 100 : '',
        bonusCents: rate?.basis === 'hourly' ? rate.perKgCents / 100 : '',
      }}
      schema={rateSchema}
      toBody={(values) => ({
        basis: values.basis,
        hourlyCents: numberOf(values.hourlyCents),
        perKgCents: numberOf(values.perKgCents),
        bonusCents: numberOf(values.bonusCents) ?? 0,
      })}
      send={(entered) => call(officeRoutes.setRate, { body: { instructionIds, rate: entered } })}
    >
      {(form) => (
        <>
          <Radio.Group label={t`Paid by`} {...form.getInputProps('basis')}>
            <Stack gap="xs" mt="xs">
              <Radio value="piece" label={t`The kilogram`} />
              <Radio value="hourly" label={t`The hour, with a bonus above the target`} />
            </Stack>
          </Radio.Group>
          {form.values.basis === 'piece' && (
            <DecimalInput label={t`Rand per kg`} {...form.getInputProps('perKgCents')} />
          )}
          {form.values.basis === 'hourly' && (
            <>
              <DecimalInput label={t`Rand per hour`} {...form.getInputProps('hourlyCents')} />
              <DecimalInput
                label={t`Bonus, rand per kg above the target`}
                description={t`The target is in proportion to the hours worked.`}
                {...form.getInputProps('bonusCents')}
              />
            </>
          )}
        </>
      )}
    </FormDialog>
  );
}
