import { MIN_PASSWORD_LENGTH, officeRoutes, type Account } from '@harvest/domain/office';
import { useLingui } from '@lingui/react/macro';
import { Text, type PasswordInputProps } from '@mantine/core';
import type { ReactNode } from 'react';

import { call } from '../../api/client.ts';
import { FormDialog, type Closable } from '../../ui/dialogs.tsx';
import { SecretInput } from '../../ui/inputs.tsx';

const { changePassword, resetPassword } = officeRoutes;

/** The field for a password that is being set. */
export function NewPasswordInput(props: PasswordInputProps): ReactNode {
  const { t } = useLingui();
  return (
    <SecretInput
      label={t`New password`}
      description={t`At least ${MIN_PASSWORD_LENGTH} characters.`}
      autoComplete="new-password"
      {...props}
    />
  );
}

/** For one's own password. */
export function ChangePasswordDialog({ onClose }: Closable): ReactNode {
  const { t } = useLingui();
  return (
    <FormDialog
      title={t`Change password`}
      submitLabel={t`Save`}
      onClose={onClose}
      initial={{ present: '', password: '' }}
      schema={changePassword.body}
      send={(body) =>
        call(changePassword, { body }).then(
          () => t`Your password has been changed. Sign in again on your phone.`,
        )
      }
    >
      {(form) => (
        <>
          <SecretInput
            data-autofocus
            label={t`Present password`}
            autoComplete="current-password"
            {...form.getInputProps('present')}
          />
          <NewPasswordInput {...form.getInputProps('password')} />
        </>
      )}
    </FormDialog>
  );
}

/** For an administrator to set somebody else's. */
export function ResetPasswordDialog({
  account: { id, name },
  onClose,
}: Closable & { account: Account }): ReactNode {
  const { t } = useLingui();
  return (
    <FormDialog
      title={t`Reset password`}
      submitLabel={t`Save`}
      onClose={onClose}
      initial={{ password: '' }}
      schema={resetPassword.body}
      send={(body) =>
        call(resetPassword, { params: { id }, body }).then(() => t`${name} has a new password.`)
      }
    >
      {(form) => (
        <>
          <Text>{t`${name} will have to sign in again on every phone. Bags that wait there are kept.`}</Text>
          <NewPasswordInput data-autofocus {...form.getInputProps('password')} />
        </>
      )}
    </FormDialog>
  );
}
