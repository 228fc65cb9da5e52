import { useLingui } from '@lingui/react/macro';
import {
  ActionIcon,
  Checkbox,
  Group,
  Menu,
  Pagination,
  Table,
  VisuallyHidden,
} from '@mantine/core';
import { Ellipsis } from 'lucide-react';
import { useState, type ReactNode } from 'react';

import { colours } from '../theme.ts';
import { Empty } from './page.tsx';

const ROWS_PER_PAGE = 100;
/** A row's menu stays in reach where a narrow window scrolls the table. */
const PINNED = { pos: 'sticky', right: 0, bg: 'white' } as const;

export interface Column<Row> {
  title: string;
  cell: (row: Row) => ReactNode;
  numeric?: boolean;
}

type RowAction = [label: string, act: () => void];

interface Props<Row> {
  /** One that is false is left out. */
  columns: (Column<Row> | false)[];
  rows: Row[];
  keyOf: (row: Row) => string;
  /** What to say when there are no rows. */
  empty: ReactNode;
  /** Names a row for a screen reader, where it has a check box or a menu. */
  nameOf?: (row: Row) => string;
  actionsOf?: ((row: Row) => (RowAction | false)[]) | false;
  selection?: [keys: string[], set: (keys: string[]) => void] | false;
}

/** The way through pages of rows. */
export function Pager({
  total,
  perPage,
  page,
  onChange,
}: {
  total: number;
  perPage: number;
  page: number;
  onChange: (page: number) => void;
}): ReactNode {
  const { t } = useLingui();
  const labels = { first: '', last: '', previous: t`Previous page`, next: t`Next page` };
  return (
    total > perPage && (
      <Group justify="center">
        <Pagination
          total={Math.ceil(total / perPage)}
          value={page}
          onChange={onChange}
          getControlProps={(control) => ({ 'aria-label': labels[control] })}
        />
      </Group>
    )
  );
}

function RowMenu({ name, actions }: { name: string; actions: (RowAction | false)[] }): ReactNode {
  const { t } = useLingui();
  const offered = actions.filter((action) => action !== false);
  return (
    offered.length > 0 && (
      <Menu position="bottom-end" shadow="md" withInitialFocusPlaceholder={false}>
        <Menu.Target>
          <ActionIcon variant="subtle" aria-label={t`Actions for ${name}`}>
            <Ellipsis size={20} />
          </ActionIcon>
        </Menu.Target>
        <Menu.Dropdown>
          {offered.map(([label, act]) => (
            <Menu.Item key={label} onClick={act}>
              {label}
            </Menu.Item>
          ))}
        </Menu.Dropdown>
      </Menu>
    )
  );
}

/** A table, a hundred rows at a time. Its top check box chooses the rows of every page. */
export function DataTable<Row>({
  rows,
  keyOf,
  nameOf = keyOf,
  actionsOf,
  selection,
  ...props
}: Props<Row>): ReactNode {
  const { t } = useLingui();
  const [wantedPage, setPage] = useState(1);
  if (rows.length === 0) return <Empty>{props.empty}</Empty>;
  const columns = props.columns.filter((column) => column !== false);
  const page = Math.min(wantedPage, Math.ceil(rows.length / ROWS_PER_PAGE));
  const chosen = new Set(selection ? selection[0] : []);
  const choose = (some: Row[], isChosen: boolean): void => {
    const keys = new Set(some.map(keyOf));
    if (selection)
      selection[1]([...selection[0].filter((key) => !keys.has(key)), ...(isChosen ? keys : [])]);
  };
  const checkBox = (some: Row[], label: string): ReactNode => (
    <Checkbox
      aria-label={label}
      checked={some.every((row) => chosen.has(keyOf(row)))}
      onChange={(event) => choose(some, event.currentTarget.checked)}
    />
  );
  const alignment = (column: Column<Row>): 'right' | undefined =>
    column.numeric ? 'right' : undefined;
  return (
    <>
      <Table.ScrollContainer type="native" minWidth={300} tabIndex={0}>
        <Table tabularNums verticalSpacing={8} fz={15}>
          <Table.Thead c={colours.muted}>
            <Table.Tr>
              {selection && <Table.Th w={40}>{checkBox(rows, t`Choose all`)}</Table.Th>}
              {columns.map((column) => (
                <Table.Th key={column.title} ta={alignment(column)} fw={600}>
                  {column.title}
                </Table.Th>
              ))}
              {actionsOf && (
                <Table.Th w={48} {...PINNED}>
                  <VisuallyHidden>{t`Actions`}</VisuallyHidden>
                </Table.Th>
              )}
            </Table.Tr>
          </Table.Thead>
          <Table.Tbody>
            {rows.slice((page - 1) * ROWS_PER_PAGE, page * ROWS_PER_PAGE).map((row) => (
              <Table.Tr key={keyOf(row)}>
                {selection && <Table.Td>{checkBox([row], nameOf(row))}</Table.Td>}
                {columns.map((column) => (
                  <Table.Td key={column.title} ta={alignment(column)}>
                    {column.cell(row)}
                  </Table.Td>
                ))}
                {actionsOf && (
                  <Table.Td py={0} {...PINNED}>
                    <RowMenu name={nameOf(row)} actions={actionsOf(row)} />
                  </Table.Td>
                )}
              </Table.Tr>
            ))}
          </Table.Tbody>
        </Table>
      </Table.ScrollContainer>
      <Pager total={rows.length} perPage={ROWS_PER_PAGE} page={page} onChange={setPage} />
    </>
  );
}
