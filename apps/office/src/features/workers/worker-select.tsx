import { searchWorkers } from '@harvest/domain';
import { officeRoutes } from '@harvest/domain/office';
import { useLingui } from '@lingui/react/macro';
import { Select, type ComboboxItem, type SelectProps } from '@mantine/core';
import type { ReactNode } from 'react';

import { useRead } from '../../api/hooks.ts';

const MAX_SUGGESTIONS = 50;

/** A worker, found by name or number. */
export function WorkerSelect({
  namedOnly,
  ...props
}: SelectProps & { namedOnly?: boolean }): ReactNode {
  const { t } = useLingui();
  const all = useRead(officeRoutes.listWorkers, {}).data?.workers ?? [];
  const workers = all.filter(({ spare }) => !(spare && namedOnly));
  const itemOf = ({ id, name, workerNumber }: (typeof workers)[number]): ComboboxItem => ({
    value: id,
    label: `${workerNumber} · ${name}`,
  });
  return (
    <Select
      searchable
      data={workers.map(itemOf)}
      filter={({ search }) =>
        (search.trim() === '' ? workers : searchWorkers(workers, search))
          .slice(0, MAX_SUGGESTIONS)
          .map(itemOf)
      }
      placeholder={t`Name or number`}
      nothingFoundMessage={t`Worker not found`}
      {...props}
    />
  );
}
