import { normaliseCode, searchWorkers } from '@harvest/domain';
import { officeRoutes, type FarmWorker, type StandingTeam } from '@harvest/domain/office';
import { useLingui } from '@lingui/react/macro';
import { Button, Grid, Group, NativeSelect, Text, TextInput } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { Plus, Printer, Search, Upload } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { Link } from 'react-router';

import { call, download } from '../../api/client.ts';
import { useMay, useRead } from '../../api/hooks.ts';
import { DataTable } from '../../ui/data-table.tsx';
import { ConfirmDialog, useDialog } from '../../ui/dialogs.tsx';
import { Failure, Loaded, Page, Panel, Pill, To } from '../../ui/page.tsx';
import { useLocale } from '../../ui/use-format.ts';
import { TeamsPanel } from './teams-panel.tsx';
import {
  MergeDialog,
  MoveDialog,
  ReplaceTagDialog,
  SpareTagsDialog,
  WorkerDialog,
} from './worker-dialogs.tsx';

interface Workforce {
  workers: FarmWorker[];
  teams: StandingTeam[];
}

function PrintButton({ ids, label }: { ids: string[]; label: string }): ReactNode {
  const locale = useLocale();
  const print = useMutation({
    mutationFn: () => download(officeRoutes.printTags, { body: { ids, locale } }),
  });
  return (
    <>
      <Button
        variant="default"
        leftSection={<Printer size={18} />}
        disabled={ids.length === 0}
        loading={print.isPending}
        onClick={() => print.mutate()}
      >
        {label}
      </Button>
      <Failure error={print.error} />
    </>
  );
}

function BulkActions({ ids, teams }: { ids: string[]; teams: StandingTeam[] }): ReactNode {
  const { t } = useLingui();
  const [dialog, open] = useDialog();
  const setActive = useMutation({
    mutationFn: (active: boolean) => call(officeRoutes.editWorkers, { body: { ids, active } }),
  });
  const count = ids.length;
  return (
    <Group gap="xs">
      <Text fw={600}>{t`${count} chosen`}</Text>
      <Button
        variant="default"
        onClick={open((onClose) => (
          <MoveDialog ids={ids} teams={teams} onClose={onClose} />
        ))}
      >{t`Move to a team`}</Button>
      <Button
        variant="default"
        onClick={open((onClose) => (
          <ConfirmDialog
            danger
            title={t`Deactivate`}
            text={t`Workers to deactivate: ${count}. Their tags stop working, and their earlier bags still count.`}
            submitLabel={t`Deactivate`}
            onClose={onClose}
            send={() => setActive.mutateAsync(false)}
          />
        ))}
      >{t`Deactivate`}</Button>
      <Button variant="default" onClick={() => setActive.mutate(true)}>{t`Activate`}</Button>
      <PrintButton ids={ids} label={t`Print their tags`} />
      <Failure error={setActive.error} />
      {dialog}
    </Group>
  );
}

function WorkerState({ active, spare }: FarmWorker): ReactNode {
  const { t } = useLingui();
  if (!active) return <Pill tone="plain">{t`Inactive`}</Pill>;
  return spare ? <Pill tone="waiting">{t`Spare tag`}</Pill> : <Pill tone="good">{t`Active`}</Pill>;
}

function WorkerList({ workers, teams }: Workforce): ReactNode {
  const { t } = useLingui();
  const [mayPlan, mayReport] = [useMay('harvest.plan'), useMay('harvest.report')];
  const [text, setText] = useState('');
  const [group, setGroup] = useState('all');
  const selection = useState<string[]>([]);
  const [dialog, open] = useDialog();
  const groupsOf = ({ teamId, active, spare }: FarmWorker): string[] => [
    'all',
    teamId ?? 'none',
    active ? '' : 'inactive',
    spare ? 'spare' : '',
  ];
  const tagged = workers.filter(({ tagCode }) => normaliseCode(tagCode) === normaliseCode(text));
  const found =
    text.trim() === '' ? workers : [...new Set([...searchWorkers(workers, text), ...tagged])];
  const shown = found.filter((worker) => groupsOf(worker).includes(group));
  // What a search hides is not acted on.
  const ticked = new Set(selection[0]);
  const chosen = shown.filter(({ id }) => ticked.has(id)).map(({ id }) => id);
  const groups = [
    { value: 'all', label: t`Everybody` },
    ...teams.map(({ id, name }) => ({ value: id, label: name })),
    { value: 'none', label: t`No team` },
    { value: 'inactive', label: t`Inactive` },
    { value: 'spare', label: t`Spare tags` },
  ];
  return (
    <Panel>
      <Group gap="xs">
        <TextInput
          flex="1 1 200px"
          aria-label={t`Search`}
          placeholder={t`Name, number or tag`}
          leftSection={<Search size={18} />}
          value={text}
          onChange={(event) => setText(event.currentTarget.value)}
        />
        <NativeSelect
          aria-label={t`Show`}
          data={groups}
          value={group}
          onChange={(event) => setGroup(event.currentTarget.value)}
        />
      </Group>
      {chosen.length > 0 && <BulkActions ids={chosen} teams={teams} />}
      <DataTable
        rows={shown}
        keyOf={({ id }) => id}
        nameOf={({ name }) => name}
        selection={mayPlan && selection}
        empty={
          workers.length === 0
            ? t`No workers yet. Import your list from Excel, or add them one by one.`
            : t`Nobody matches. Try another name, number or team.`
        }
        columns={[
          { title: t`Number`, cell: ({ workerNumber }) => workerNumber },
          {
            title: t`Name`,
            cell: ({ id, name }) => <To path={mayReport && `/workers/${id}`}>{name}</To>,
          },
          { title: t`Team`, cell: ({ teamId }) => teams.find(({ id }) => id === teamId)?.name },
          { title: t`Tag`, cell: ({ tagCode }) => tagCode },
          { title: t`State`, cell: (worker) => <WorkerState {...worker} /> },
        ]}
        actionsOf={
          mayPlan &&
          ((worker) => [
            [
              worker.spare ? t`Name this spare tag` : t`Edit`,
              open((onClose) => <WorkerDialog worker={worker} teams={teams} onClose={onClose} />),
            ],
            worker.spare && [
              t`Merge with a worker`,
              open((onClose) => <MergeDialog worker={worker} onClose={onClose} />),
            ],
            [
              t`Replace tag`,
              open((onClose) => <ReplaceTagDialog worker={worker} onClose={onClose} />),
            ],
          ])
        }
      />
      {dialog}
    </Panel>
  );
}

/** Workers, their teams and their tags. */
export function WorkersPage(): ReactNode {
  const { t } = useLingui();
  const query = useRead(officeRoutes.listWorkers, {});
  const { workers = [], teams = [] } = query.data ?? {};
  const [dialog, open] = useDialog();
  const actions = useMay('harvest.plan') && (
    <>
      <Button
        variant="default"
        onClick={open((onClose) => (
          <SpareTagsDialog onClose={onClose} />
        ))}
      >{t`Spare tags`}</Button>
      <PrintButton
        ids={workers.filter(({ active }) => active).map(({ id }) => id)}
        label={t`Print all tags`}
      />
      <Button
        variant="default"
        leftSection={<Plus size={18} />}
        onClick={open((onClose) => (
          <WorkerDialog teams={teams} onClose={onClose} />
        ))}
      >{t`Add a worker`}</Button>
      <Button
        component={Link}
        to="/workers/import"
        leftSection={<Upload size={18} />}
      >{t`Import`}</Button>
    </>
  );
  return (
    <Page title={t`Workers`} actions={actions}>
      <Loaded query={query}>
        {(workforce) => (
          <Grid gap={14}>
            <Grid.Col span={{ base: 12, lg: 8 }}>
              <WorkerList {...workforce} />
            </Grid.Col>
            <Grid.Col span={{ base: 12, lg: 4 }}>
              <TeamsPanel {...workforce} />
            </Grid.Col>
          </Grid>
        )}
      </Loaded>
      {dialog}
    </Page>
  );
}
