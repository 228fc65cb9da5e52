import { officeRoutes } from '@harvest/domain/office';
import { useLingui } from '@lingui/react/macro';
import { Select, type SelectProps } from '@mantine/core';
import type { ReactNode } from 'react';

import { useRead } from '../../api/hooks.ts';

const MAX_SUGGESTIONS = 50;

/** A worker, found by name or number. Spare tags are not offered. */
export function WorkerSelect(props: SelectProps): ReactNode {
  const { t } = useLingui();
  const workers = useRead(officeRoutes.listWorkers, {}).data?.workers ?? [];
  const data = workers
    .filter(({ spare }) => !spare)
    .map(({ id, name, workerNumber }) => ({ value: id, label: `${workerNumber} · ${name}` }));
  return (
    <Select
      searchable
      limit={MAX_SUGGESTIONS}
      data={data}
      placeholder={t`Name or number`}
      nothingFoundMessage={t`Worker not found`}
      {...props}
    />
  );
}
