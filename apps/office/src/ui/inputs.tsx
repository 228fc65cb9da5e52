import { useLingui } from '@lingui/react/macro';
import { NumberInput, PasswordInput, TextInput } from '@mantine/core';
import type { NumberInputProps, PasswordInputProps, TextInputProps } from '@mantine/core';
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

/** A number field that takes a decimal comma or a point. */
export function DecimalInput(props: NumberInputProps): ReactNode {
  return (
    <NumberInput
      hideControls
      allowNegative={false}
      decimalScale={2}
      decimalSeparator={useFormat().decimalMark}
      {...props}
    />
  );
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
