import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { Field } from '@/ui/field.tsx';
import { SearchIcon, XIcon } from '@/ui/icons.ts';
import { IconTap } from '@/ui/tap.tsx';
import { colours } from '@/ui/theme.ts';

/** The field in which a worker is looked for. */
export function WorkerSearch({
  text,
  onChange,
}: {
  text: string;
  onChange: (text: string) => void;
}): ReactNode {
  const { t } = useLingui();
  const label = t`Search by name or number`;
  return (
    <Field
      hideLabel
      label={label}
      placeholder={label}
      value={text}
      onChangeText={onChange}
      inputMode="search"
      after={
        <IconTap
          icon={text === '' ? SearchIcon : XIcon}
          label={t`Clear the search`}
          colour={colours.muted}
          disabled={text === ''}
          onPress={() => {
            onChange('');
          }}
        />
      }
    />
  );
}
