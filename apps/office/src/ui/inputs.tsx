import { useLingui } from '@lingui/react/macro';
import { PasswordInput, TextInput } from '@mantine/core';
import type { PasswordInputProps, TextInputProps } from '@mantine/core';
import type { ReactNode } from 'react';

import { useFormat } from './use-format.ts';

/** The field for the reason that the audit trail keeps. */
export function ReasonInput(props: TextInputProps): ReactNode {
  const { t } = useLingui();
  return (
    <TextInput
      label={t`Reason`}
      description={t`This is kept in the audit trail, with your name.`}
      {...props}
    />
  );
}

/** A field for `numberOf`. Mantine's own number field drops a pasted comma, and so makes 450 of 4,50. */
export function DecimalInput({ value, ...props }: TextInputProps): ReactNode {
  const { decimalMark } = useFormat();
  const shown = typeof value === 'number' ? String(value).replace('.', decimalMark) : value;
  return <TextInput inputMode="decimal" autoComplete="off" value={shown} {...props} />;
}

/** A password field that can show what is typed. */
export function SecretInput(props: PasswordInputProps): ReactNode {
  const { t } = useLingui();
  return (
    <PasswordInput
      visibilityToggleButtonProps={{ 'aria-label': t`Show what is typed` }}
      {...props}
    />
  );
}
