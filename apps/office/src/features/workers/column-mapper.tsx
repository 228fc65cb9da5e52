import { ROSTER_FIELDS, type ColumnMapping, type RosterField } from '@harvest/domain/office';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { NativeSelect, Table } from '@mantine/core';
import type { ReactNode } from 'react';

import { Panel } from '../../ui/page.tsx';

const SAMPLE_ROWS = 3;

const FIELD_NAMES: Record<RosterField, MessageDescriptor> = {
  workerNumber: msg`Worker number`,
  name: msg`Full name`,
  firstName: msg`First name`,
  surname: msg`Surname`,
  team: msg`Team`,
  tagCode: msg`Tag`,
  active: msg`Active`,
};

interface Props {
  top: string[][];
  mapping: ColumnMapping;
  onChange: (mapping: ColumnMapping) => void;
}

/** The file's first rows, with what each column has been taken to mean, to be changed by hand. */
export function ColumnMapper({ top, mapping, onChange }: Props): ReactNode {
  const { t } = useLingui();
  const places = Array.from(
    { length: Math.max(...top.map((row) => row.findLastIndex(Boolean) + 1)) },
    (_, place) => place,
  );
  const fields = [
    { value: '', label: t`Leave out` },
    ...ROSTER_FIELDS.map((value) => ({ value, label: t(FIELD_NAMES[value]) })),
  ];
  const headingRows = [
    { value: '0', label: t`No headings` },
    ...top
      .map((_, index) => index + 1)
      .map((row) => ({ value: String(row), label: t`Headings in row ${row}` })),
  ];
  const from = Math.max(mapping.headingRow - 1, 0);

  function map(place: number, value: string): void {
    const field = ROSTER_FIELDS.find((each) => each === value) ?? null;
    onChange({
      ...mapping,
      columns: places.map((each) => (each === place ? field : (mapping.columns[each] ?? null))),
    });
  }

  return (
    <Panel
      title={t`Columns`}
      actions={
        <NativeSelect
          aria-label={t`Headings`}
          data={headingRows}
          value={mapping.headingRow}
          onChange={(event) =>
            onChange({ ...mapping, headingRow: Number(event.currentTarget.value) })
          }
        />
      }
    >
      <Table.ScrollContainer type="native" minWidth={places.length * 150}>
        <Table>
          <Table.Tbody>
            <Table.Tr>
              {places.map((place) => {
                const number = place + 1;
                return (
                  <Table.Td key={place}>
                    <NativeSelect
                      aria-label={t`Column ${number}`}
                      data={fields}
                      value={mapping.columns[place] ?? ''}
                      onChange={(event) => map(place, event.currentTarget.value)}
                    />
                  </Table.Td>
                );
              })}
            </Table.Tr>
            {top.slice(from, from + SAMPLE_ROWS + 1).map((row, index) => (
              <Table.Tr key={index} fw={from + index + 1 === mapping.headingRow ? 700 : undefined}>
                {places.map((place) => (
                  <Table.Td key={place}>{row[place]}</Table.Td>
                ))}
              </Table.Tr>
            ))}
          </Table.Tbody>
        </Table>
      </Table.ScrollContainer>
    </Panel>
  );
}
