import { EXPORT_FORMATS } from '@harvest/domain/office';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Button, Menu } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import { useMutation } from '@tanstack/react-query';
import { Download } from 'lucide-react';
import type { ReactNode } from 'react';

import { Refused } from '../api/client.ts';
import { failureWords } from '../api/failures.ts';

const FORMAT_NAMES = {
  xlsx: msg`Excel`,
  comma: msg`CSV with commas`,
  semicolon: msg`CSV with semicolons`,
};

interface Props {
  label: string;
  variant: 'default' | 'filled';
  choices: [name: string, save: () => Promise<void>][];
}

/** A button that offers a file in several forms. */
export function DownloadMenu({ label, variant, choices }: Props): ReactNode {
  const { t } = useLingui();
  const exporting = useMutation({
    mutationFn: (save: () => Promise<void>) => save(),
    onError(error) {
      const isTooLong = error instanceof Refused && error.code === 'too_many_rows';
      const message = isTooLong
        ? t`An Excel export takes 50 000 rows. Choose fewer dates, or CSV.`
        : t(failureWords(error));
      notifications.show({ message, color: 'red', autoClose: 15_000, withCloseButton: false });
    },
  });
  return (
    <Menu position="bottom-end" shadow="md" withInitialFocusPlaceholder={false}>
      <Menu.Target>
        <Button
          variant={variant}
          leftSection={<Download size={18} />}
          loading={exporting.isPending}
        >
          {label}
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        {choices.map(([name, save]) => (
          <Menu.Item key={name} onClick={() => exporting.mutate(save)}>
            {name}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}

/** The same for a sheet, in each kind of file. */
export function ExportMenu({
  save,
  ...button
}: Omit<Props, 'choices'> & {
  save: (format: (typeof EXPORT_FORMATS)[number]) => Promise<void>;
}): ReactNode {
  const { t } = useLingui();
  return (
    <DownloadMenu
      {...button}
      choices={EXPORT_FORMATS.map((format) => [t(FORMAT_NAMES[format]), () => save(format)])}
    />
  );
}
