import {
  MAX_IMPORT_BYTES,
  officeRoutes,
  type ColumnMapping,
  type WorkerImport,
} from '@harvest/domain/office';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Button, FileButton, Text } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import { useMutation } from '@tanstack/react-query';
import { Upload } from 'lucide-react';
import { useRef, useState, type ReactNode } from 'react';
import { useNavigate } from 'react-router';

import { call, Refused } from '../../api/client.ts';
import { Failure, Page, Panel } from '../../ui/page.tsx';
import { ColumnMapper } from './column-mapper.tsx';
import { ImportPreview } from './import-preview.tsx';

interface Reading {
  name: string;
  /** Kept as it was read, so that what is imported is what was shown. */
  file: string;
  preview: WorkerImport;
}

async function readFile(chosen: File): Promise<Reading> {
  if (chosen.size > MAX_IMPORT_BYTES) throw new Refused('file_too_large');
  const file = btoa(
    Array.from(new Uint8Array(await chosen.arrayBuffer()), (byte) =>
      String.fromCharCode(byte),
    ).join(''),
  );
  return {
    name: chosen.name,
    file,
    preview: await call(officeRoutes.importWorkers, { body: { file, apply: false } }),
  };
}

async function readAgain(
  { name, file }: Reading,
  mapping: ColumnMapping,
  apply: boolean,
): Promise<Reading> {
  return {
    name,
    file,
    preview: await call(officeRoutes.importWorkers, { body: { file, mapping, apply } }),
  };
}

/** From a file to a preview, and from there to all of it or none. */
export function ImportPage(): ReactNode {
  const { t } = useLingui();
  const navigate = useNavigate();
  const [reading, setReading] = useState<Reading | null>(null);
  const resetChooser = useRef<() => void>(null);
  const step = useMutation({
    mutationFn: (read: () => Promise<Reading>) => read(),
    async onSuccess(next) {
      setReading(next);
      if (!next.preview.applied) return;
      notifications.show({ message: t`The workers have been imported.`, withCloseButton: false });
      await navigate('/workers');
    },
  });

  function choose(file: File | null): void {
    if (file === null) return;
    setReading(null);
    step.mutate(() => readFile(file));
    // Otherwise choosing the same file again, once it is mended, would do nothing.
    resetChooser.current?.();
  }

  const count = reading?.preview.changes.length ?? 0;
  const actions = (
    <>
      <FileButton resetRef={resetChooser} accept=".csv,.tsv,.txt,.xlsx,.xls" onChange={choose}>
        {(props) => (
          <Button
            {...props}
            variant={reading ? 'default' : 'filled'}
            leftSection={<Upload size={18} />}
            loading={step.isPending && !reading}
          >{t`Choose a file`}</Button>
        )}
      </FileButton>
      {reading && (
        <Button
          disabled={count === 0 || reading.preview.faults.length > 0}
          loading={step.isPending}
          onClick={() => step.mutate(() => readAgain(reading, reading.preview.mapping, true))}
        >
          {t`${plural(count, { one: 'Import # worker', other: 'Import # workers' })}`}
        </Button>
      )}
    </>
  );
  return (
    <Page title={t`Import workers`} subtitle={reading?.name} actions={actions}>
      <Failure error={step.error} />
      {reading === null ? (
        <Panel>
          <Text>{t`Choose your worker list as it is, from Excel or as CSV. It needs a column of worker numbers and one of names. Team, tag and active are optional.`}</Text>
          <Text>{t`You will see what would change before anything does. Workers and columns that are not in the file are left alone.`}</Text>
        </Panel>
      ) : (
        <>
          <ColumnMapper
            {...reading.preview}
            onChange={(mapping) => step.mutate(() => readAgain(reading, mapping, false))}
          />
          {reading.preview.faults.some(
            ({ code }) => code === 'row_count' || code === 'half_name',
          ) && (
            <Button
              variant="default"
              onClick={() => step.mutate(() => readAgain(reading, reading.preview.mapping, false))}
            >{t`These columns are right`}</Button>
          )}
          <ImportPreview {...reading.preview} />
        </>
      )}
    </Page>
  );
}
