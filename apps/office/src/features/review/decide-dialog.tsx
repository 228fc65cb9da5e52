import { officeRoutes, type Matter } from '@harvest/domain/office';
import { useLingui } from '@lingui/react/macro';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';

import { call } from '../../api/client.ts';
import { FormDialog, type Closable } from '../../ui/dialogs.tsx';
import { ReasonInput } from '../../ui/inputs.tsx';
import { Notice } from '../../ui/page.tsx';
import { useFormat } from '../../ui/use-format.ts';
import { consequencesOf } from './consequences.ts';

const { decideMatters } = officeRoutes;

interface Chosen {
  matters: Matter[];
}

function namesOf(bags: Pick<Matter, 'name'>[]): string {
  return [...new Set(bags.map(({ name }) => name))].join(', ');
}

function Dismissing({ matters }: Chosen): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const { bags, voids } = consequencesOf(matters);
  const what = format.load(bags.map(({ kg }) => kg));
  return (
    <>
      {bags.length > 0 && <Text>{t`Will not count: ${what}.`}</Text>}
      {voids > 0 && <Text>{t`Bags that will not be voided: ${voids}.`}</Text>}
    </>
  );
}

function Accepting({ matters }: Chosen): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const { bags, voids, replaced, contested } = consequencesOf(matters);
  const what = format.load(bags.map(({ kg }) => kg));
  const gone = format.load(replaced.map(({ kg }) => kg));
  const names = namesOf(contested);
  const overlapping = namesOf(bags.filter(({ paperKg }) => paperKg > 0));
  return (
    <>
      {bags.length > 0 && (
        <Text>
          {contested.length > 0 ? t`Will count at most: ${what}.` : t`Will count: ${what}.`}
        </Text>
      )}
      {voids > 0 && <Text>{t`Bags that will be voided, as asked: ${voids}.`}</Text>}
      {replaced.length > 0 && <Text>{t`Will be voided and replaced: ${gone}.`}</Text>}
      {contested.length > 0 && (
        <Notice tone="waiting">{t`Some of these are about one and the same bag, of ${names}. It counts once at most.`}</Notice>
      )}
      {overlapping !== '' && (
        <Notice tone="waiting">{t`Bags were also entered from paper for ${overlapping}. Make sure that these are not the same ones, or they are paid twice.`}</Notice>
      )}
    </>
  );
}

/** Says what accepting or dismissing will do, and asks for the reason. */
export function DecideDialog({
  matters,
  accept,
  onClose,
}: Closable & Chosen & { accept: boolean }): ReactNode {
  const { t } = useLingui();
  const label = accept ? t`Accept` : t`Dismiss`;
  return (
    <FormDialog
      title={label}
      submitLabel={label}
      danger={!accept}
      onClose={onClose}
      initial={{ reason: '', accept, matterIds: matters.map(({ matterId }) => matterId) }}
      schema={decideMatters.body}
      send={(body) => call(decideMatters, { body })}
    >
      {(form) => (
        <>
          {accept ? <Accepting matters={matters} /> : <Dismissing matters={matters} />}
          <ReasonInput data-autofocus {...form.getInputProps('reason')} />
        </>
      )}
    </FormDialog>
  );
}
