import { officeRoutes, type Matter } from '@harvest/domain/office';
import { plural } from '@lingui/core/macro';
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

interface Decision {
  matters: Matter[];
  accept: boolean;
}

function namesOf(bags: Pick<Matter, 'name'>[]): string {
  return [...new Set(bags.map(({ name }) => name))].join(', ');
}

function useLoadText(): (bags: Pick<Matter, 'kg'>[]) => string {
  const { t } = useLingui();
  const format = useFormat();
  return (bags) => {
    const [count, kg] = [bags.length, format.decimal(bags.reduce((sum, bag) => sum + bag.kg, 0))];
    return t`${plural(count, { one: '# bag', other: '# bags' })}, ${kg} kg`;
  };
}

function Outcome({ matters, accept }: Decision): ReactNode {
  const { t } = useLingui();
  const bags = matters.filter(({ kind }) => kind !== 'void');
  const [what, voids] = [useLoadText()(bags), matters.length - bags.length];
  return (
    <>
      {bags.length > 0 && (
        <Text>{accept ? t`Will count: ${what}.` : t`Will not count: ${what}.`}</Text>
      )}
      {voids > 0 && (
        <Text>
          {accept
            ? t`Bags that will be voided, as asked: ${voids}.`
            : t`Bags that will not be voided: ${voids}.`}
        </Text>
      )}
    </>
  );
}

function SideEffects({ matters }: Pick<Decision, 'matters'>): ReactNode {
  const { t } = useLingui();
  const { replaced, contested } = consequencesOf(matters);
  const [what, names] = [useLoadText()(replaced), namesOf(contested)];
  const overlapping = namesOf(
    matters.filter(({ kind, paperKg }) => kind !== 'void' && paperKg > 0),
  );
  return (
    <>
      {replaced.length > 0 && <Text>{t`Will be voided and replaced: ${what}.`}</Text>}
      {names !== '' && (
        <Notice tone="waiting">{t`Some of these are about one and the same bag, of ${names}. It counts once at most.`}</Notice>
      )}
      {overlapping !== '' && (
        <Notice tone="waiting">{t`Bags were also entered from paper for ${overlapping}. Make sure that these are not the same ones, or they are paid twice.`}</Notice>
      )}
    </>
  );
}

/** Says what accepting or dismissing will do, and asks for the reason. */
export function DecideDialog({ matters, accept, onClose }: Closable & Decision): ReactNode {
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
          <Outcome matters={matters} accept={accept} />
          {accept && <SideEffects matters={matters} />}
          <ReasonInput data-autofocus {...form.getInputProps('reason')} />
        </>
      )}
    </FormDialog>
  );
}
