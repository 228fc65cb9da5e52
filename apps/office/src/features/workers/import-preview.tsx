import { formatCount } from '@harvest/domain';
import type { RosterFault, WorkerImport } from '@harvest/domain/office';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';

import { DataTable, type Column } from '../../ui/data-table.tsx';
import { Figures, Notice, Panel, Pill } from '../../ui/page.tsx';

type Change = WorkerImport['changes'][number];

const FAULTS: Record<RosterFault['code'], (value: string) => MessageDescriptor> = {
  no_number_column: () => msg`Choose the column that has the worker numbers.`,
  two_columns: (value) => msg`Two columns mean the same: ${value}. Leave one out.`,
  several_sheets: () => msg`More than one sheet has a worker list. Put them on one sheet.`,
  row_count: (value) =>
    msg`The column “${value}” may only count the rows. Choose the one with the worker numbers, or confirm the columns.`,
  half_name: () =>
    msg`Only half of the name is recognised. Choose its other column, or confirm the columns.`,
  extra_cells: () =>
    msg`There are more cells than headings. A name with a comma needs quotation marks.`,
  no_number: (value) => msg`There is no worker number. ${value}`,
  not_a_number: (value) =>
    msg`“${value}” is not a worker number. Remove the row if it is a remark.`,
  no_name: (value) => msg`Worker ${value} has no name.`,
  mangled_number: (value) =>
    msg`The spreadsheet has turned a number into ${value}. Format the column as text and type it again.`,
  duplicate_number: (value) => msg`The worker number ${value} is used more than once.`,
  duplicate_tag: (value) => msg`The tag ${value} is used more than once.`,
  tag_taken: (value) => msg`The tag belongs to ${value}.`,
  number_merged: (value) => msg`${value} is a spare tag that has been merged with a worker.`,
  bad_text: (value) => msg`“${value}” is over 100 characters, or has a character that is not text.`,
  bad_active: (value) => msg`“${value}” is neither yes nor no.`,
};

function changeColumn(title: string, textOf: (fields: Change['after']) => string): Column<Change> {
  return {
    title,
    cell: ({ before, after }) =>
      before === null || textOf(before) === textOf(after) ? (
        textOf(after)
      ) : (
        <>
          <Text inherit component="del" c="dimmed">
            {textOf(before)}
          </Text>{' '}
          <b>{textOf(after)}</b>
        </>
      ),
  };
}

/** What is new, changed and wrong in a file, by row. */
export function ImportPreview({ faults, changes, unchanged, newTeams }: WorkerImport): ReactNode {
  const { t } = useLingui();
  const added = changes.filter(({ before }) => before === null).length;
  const teams = newTeams.join(', ');
  return (
    <>
      <Figures
        figures={[
          [formatCount(added), t`new`],
          [formatCount(changes.length - added), t`changed`],
          [formatCount(unchanged), t`unchanged`],
          [formatCount(faults.length), t`wrong`],
        ]}
      />
      {faults.length > 0 && (
        <Panel title={t`To put right first`}>
          <Notice tone="bad">{t`Nothing is imported until all of these are right. Mend the file, and choose it again.`}</Notice>
          <DataTable
            rows={faults}
            keyOf={({ code, rows, value }) => `${code} ${rows.join()} ${value}`}
            empty={null}
            columns={[
              { title: t`Row`, cell: ({ rows }) => rows.join(', ') },
              { title: t`What is wrong`, cell: ({ code, value }) => t(FAULTS[code](value)) },
            ]}
          />
        </Panel>
      )}
      <Panel title={t`What will change`}>
        {teams !== '' && <Text>{t`New teams: ${teams}`}</Text>}
        <DataTable
          rows={changes}
          keyOf={({ row }) => String(row)}
          empty={t`This file changes nothing.`}
          columns={[
            { title: t`Row`, cell: ({ row }) => row },
            {
              title: t`Change`,
              cell: ({ before }) => (
                <Pill tone={before ? 'waiting' : 'good'}>{before ? t`changed` : t`new`}</Pill>
              ),
            },
            { title: t`Number`, cell: ({ workerNumber }) => workerNumber },
            changeColumn(t`Name`, ({ name }) => name),
            changeColumn(t`Team`, ({ team }) => team ?? '–'),
            changeColumn(t`Tag`, ({ tagCode }) => tagCode ?? '–'),
            changeColumn(t`State`, ({ active }) => (active ? t`Active` : t`Inactive`)),
          ]}
        />
      </Panel>
    </>
  );
}
