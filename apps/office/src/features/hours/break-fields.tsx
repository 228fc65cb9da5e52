import { useLingui } from '@lingui/react/macro';
import { TextInput, type TextInputProps } from '@mantine/core';
import type { ReactNode } from 'react';

/** The two ends of an unpaid break, for any form that has them. */
export function BreakFields({
  propsOf,
}: {
  propsOf: (field: 'breakStart' | 'breakEnd') => TextInputProps;
}): ReactNode {
  const { t } = useLingui();
  return (
    <>
      <TextInput type="time" label={t`Unpaid break starts`} {...propsOf('breakStart')} />
      <TextInput type="time" label={t`Unpaid break ends`} {...propsOf('breakEnd')} />
    </>
  );
}
