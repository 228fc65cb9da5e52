import { officeRoutes, type FarmWorker, type StandingTeam } from '@harvest/domain/office';
import { useLingui } from '@lingui/react/macro';
import { Button, TextInput } from '@mantine/core';
import type { ReactNode } from 'react';

import { call } from '../../api/client.ts';
import { useMay } from '../../api/hooks.ts';
import { DataTable } from '../../ui/data-table.tsx';
import { ConfirmDialog, FormDialog, useDialog, type Closable } from '../../ui/dialogs.tsx';
import { Panel } from '../../ui/page.tsx';

const { addTeam, renameTeam, removeTeam } = officeRoutes;

function TeamDialog({ team, onClose }: Closable & { team?: StandingTeam }): ReactNode {
  const { t } = useLingui();
  return (
    <FormDialog
      title={team ? t`Rename team` : t`Add a team`}
      submitLabel={t`Save`}
      onClose={onClose}
      initial={{ name: team?.name ?? '' }}
      schema={addTeam.body}
      send={(body) =>
        team ? call(renameTeam, { params: { id: team.id }, body }) : call(addTeam, { body })
      }
    >
      {(form) => <TextInput data-autofocus label={t`Name`} {...form.getInputProps('name')} />}
    </FormDialog>
  );
}

function RemoveDialog({
  team: { id, name },
  onClose,
}: Closable & { team: StandingTeam }): ReactNode {
  const { t } = useLingui();
  const text = t`The workers of ${name} stay, in no team. Instructions keep the teams that they have.`;
  return (
    <ConfirmDialog
      danger
      title={t`Remove team`}
      text={text}
      submitLabel={t`Remove team`}
      onClose={onClose}
      send={() => call(removeTeam, { params: { id } })}
    />
  );
}

/** The standing teams. */
export function TeamsPanel({
  teams,
  workers,
}: {
  teams: StandingTeam[];
  workers: FarmWorker[];
}): ReactNode {
  const { t } = useLingui();
  const mayPlan = useMay('harvest.plan');
  const [dialog, open] = useDialog();
  const members = Map.groupBy(
    workers.filter(({ active }) => active),
    ({ teamId }) => teamId,
  );
  return (
    <Panel
      title={t`Teams`}
      actions={
        mayPlan && (
          <Button
            size="compact-sm"
            variant="subtle"
            onClick={open((onClose) => (
              <TeamDialog onClose={onClose} />
            ))}
          >{t`Add a team`}</Button>
        )
      }
    >
      <DataTable
        rows={teams}
        keyOf={({ id }) => id}
        nameOf={({ name }) => name}
        empty={t`No teams yet.`}
        columns={[
          { title: t`Team`, cell: ({ name }) => name },
          { title: t`Active`, cell: ({ id }) => members.get(id)?.length ?? 0, numeric: true },
        ]}
        actionsOf={
          mayPlan &&
          ((team) => [
            [t`Rename team`, open((onClose) => <TeamDialog team={team} onClose={onClose} />)],
            [t`Remove team`, open((onClose) => <RemoveDialog team={team} onClose={onClose} />)],
          ])
        }
      />
      {dialog}
    </Panel>
  );
}
