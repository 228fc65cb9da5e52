import { officeRoutes, type FarmWorker, type StandingTeam } from '@harvest/domain/office';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import {
  NativeSelect,
  NumberInput,
  Switch,
  Text,
  TextInput,
  type NativeSelectProps,
} from '@mantine/core';
import type { ReactNode } from 'react';

import { call, download } from '../../api/client.ts';
import { FormDialog, type Closable } from '../../ui/dialogs.tsx';
import { useLocale } from '../../ui/use-format.ts';
import { numberOf, orNull } from '../../ui/use-submission.ts';
import { WorkerSelect } from './worker-select.tsx';
import { ReasonInput } from '../../ui/inputs.tsx';

const { addWorker, editWorker, editWorkers, replaceTag, mergeWorker, addSpareTags, printTags } =
  officeRoutes;

function TeamSelect({ teams, ...props }: NativeSelectProps & { teams: StandingTeam[] }): ReactNode {
  const { t } = useLingui();
  return (
    <NativeSelect
      label={t`Team`}
      data={[
        { value: '', label: t`No team` },
        ...teams.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      {...props}
    />
  );
}

/** Adds a worker, changes one, or gives a spare tag its name. */
export function WorkerDialog({
  worker,
  teams,
  onClose,
}: Closable & { worker?: FarmWorker; teams: StandingTeam[] }): ReactNode {
  const { t } = useLingui();
  const editTitle = worker?.spare ? t`Name this spare tag` : t`Edit worker`;
  return (
    <FormDialog
      title={worker ? editTitle : t`Add a worker`}
      submitLabel={t`Save`}
      onClose={onClose}
      initial={{
        name: worker?.spare === false ? worker.name : '',
        workerNumber: worker?.workerNumber ?? '',
        teamId: worker?.teamId ?? '',
        active: worker?.active ?? true,
      }}
      schema={addWorker.body}
      toBody={(values) => ({ ...values, teamId: orNull(values.teamId) })}
      send={(body) =>
        worker ? call(editWorker, { params: { id: worker.id }, body }) : call(addWorker, { body })
      }
    >
      {(form) => (
        <>
          <TextInput data-autofocus label={t`Name`} {...form.getInputProps('name')} />
          <TextInput label={t`Worker number`} {...form.getInputProps('workerNumber')} />
          <TeamSelect teams={teams} {...form.getInputProps('teamId')} />
          <Switch label={t`Active`} {...form.getInputProps('active', { type: 'checkbox' })} />
        </>
      )}
    </FormDialog>
  );
}

/** Moves the chosen workers to a standing team. */
export function MoveDialog({
  ids,
  teams,
  onClose,
}: Closable & { ids: string[]; teams: StandingTeam[] }): ReactNode {
  const { t } = useLingui();
  const count = ids.length;
  return (
    <FormDialog
      title={t`${plural(count, { one: 'Move # worker', other: 'Move # workers' })}`}
      submitLabel={t`Move`}
      onClose={onClose}
      initial={{ teamId: '' }}
      schema={editWorkers.body}
      toBody={({ teamId }) => ({ ids, teamId: orNull(teamId) })}
      send={(body) => call(editWorkers, { body })}
    >
      {(form) => (
        <TeamSelect
          teams={teams}
          description={t`Instructions that already exist keep the teams that they have.`}
          {...form.getInputProps('teamId')}
        />
      )}
    </FormDialog>
  );
}

/** Replaces a lost tag, with a new one to print or one that the farm has. */
export function ReplaceTagDialog({
  worker: { id, name },
  onClose,
}: Closable & { worker: FarmWorker }): ReactNode {
  const { t } = useLingui();
  const locale = useLocale();
  return (
    <FormDialog
      title={t`Replace tag`}
      submitLabel={t`Replace tag`}
      onClose={onClose}
      initial={{ tagCode: '' }}
      schema={replaceTag.body}
      toBody={({ tagCode }) => ({ tagCode: orNull(tagCode) ?? undefined })}
      send={async (body) => {
        await call(replaceTag, { params: { id }, body });
        if (body.tagCode === undefined) await download(printTags, { body: { ids: [id], locale } });
      }}
    >
      {(form) => (
        <>
          <Text>{t`The old tag of ${name} stops working on each phone as soon as that has signal.`}</Text>
          <TextInput
            label={t`Code of the new tag`}
            description={t`Leave this empty to get a new tag to print.`}
            {...form.getInputProps('tagCode')}
          />
        </>
      )}
    </FormDialog>
  );
}

/** Says whose a spare tag turned out to be. */
export function MergeDialog({
  worker: { id, name },
  onClose,
}: Closable & { worker: FarmWorker }): ReactNode {
  const { t } = useLingui();
  return (
    <FormDialog
      title={t`Merge with a worker`}
      submitLabel={t`Merge`}
      onClose={onClose}
      initial={{ intoId: '', reason: '' }}
      schema={mergeWorker.body}
      send={(body) => call(mergeWorker, { params: { id }, body })}
    >
      {(form) => (
        <>
          <Text>{t`Every bag of spare tag ${name}, now and later, will count as this worker's. That cannot be undone, so do not give the tag to anybody else.`}</Text>
          <WorkerSelect namedOnly label={t`Worker`} {...form.getInputProps('intoId')} />
          <ReasonInput {...form.getInputProps('reason')} />
        </>
      )}
    </FormDialog>
  );
}

/** Makes spare tags, and prints them. */
export function SpareTagsDialog({ onClose }: Closable): ReactNode {
  const { t } = useLingui();
  const locale = useLocale();
  return (
    <FormDialog
      title={t`Spare tags`}
      submitLabel={t`Make and print`}
      onClose={onClose}
      initial={{ count: 9 }}
      schema={addSpareTags.body}
      toBody={({ count }) => ({ count: numberOf(count) })}
      send={async (body) =>
        download(printTags, { body: { ...(await call(addSpareTags, { body })), locale } })
      }
    >
      {(form) => (
        <>
          <Text>{t`A picker who turns up unannounced works with one of these. Afterwards, give the tag a name here, or merge it with a worker.`}</Text>
          <NumberInput
            data-autofocus
            hideControls
            allowDecimal={false}
            label={t`How many`}
            {...form.getInputProps('count')}
          />
        </>
      )}
    </FormDialog>
  );
}
