import { PERMISSIONS, ROLE_PERMISSIONS, ROLES, type Permission, type Role } from '@harvest/domain';
import { officeRoutes, type Account } from '@harvest/domain/office';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Button, Checkbox, NativeSelect, SimpleGrid, Switch, TextInput } from '@mantine/core';
import { Plus } from 'lucide-react';
import type { ReactNode } from 'react';

import { call } from '../../api/client.ts';
import { useRead } from '../../api/hooks.ts';
import { DataTable } from '../../ui/data-table.tsx';
import { FormDialog, useDialog, type Closable } from '../../ui/dialogs.tsx';
import { Loaded, Page, Panel, Pill } from '../../ui/page.tsx';
import { NewPasswordInput, ResetPasswordDialog } from './password-dialogs.tsx';

const { addAccount, editAccount, listAccounts } = officeRoutes;

const ROLE_NAMES: Record<Role, MessageDescriptor> = {
  supervisor: msg`Supervisor`,
  manager: msg`Manager`,
  office: msg`Office`,
  administrator: msg`Administrator`,
};

const PERMISSION_NAMES: Record<Permission, MessageDescriptor> = {
  'harvest.view': msg`See instructions on a phone`,
  'harvest.record': msg`Record bags`,
  'harvest.manual_weight': msg`Type a weight by hand`,
  'harvest.void_bag': msg`Void or move own bags`,
  'harvest.report': msg`See reports`,
  'harvest.plan': msg`Plan workers, blocks and instructions`,
  'harvest.correct': msg`Review and correct`,
  'harvest.pay': msg`Set rates, see and close pay`,
  'org.admin': msg`Manage accounts and phones`,
};

const NEW_ACCOUNT: Omit<Account, 'id'> = {
  name: '',
  email: '',
  role: 'supervisor',
  permissions: [...ROLE_PERMISSIONS.supervisor],
  disabled: false,
};

function AccountDialog({ account, onClose }: Closable & { account?: Account }): ReactNode {
  const { t } = useLingui();
  return (
    <FormDialog
      wide
      title={account ? t`Edit account` : t`Add an account`}
      submitLabel={t`Save`}
      onClose={onClose}
      initial={{ ...(account ?? NEW_ACCOUNT), password: '' }}
      schema={account ? editAccount.body : addAccount.body}
      send={(body) =>
        account
          ? call(editAccount, { params: { id: account.id }, body })
          : call(addAccount, { body: addAccount.body.parse(body) })
      }
    >
      {(form) => (
        <>
          <SimpleGrid cols={{ base: 1, xs: 2 }}>
            <TextInput data-autofocus label={t`Name`} {...form.getInputProps('name')} />
            <TextInput
              label={t`E-mail`}
              type="email"
              autoComplete="off"
              {...form.getInputProps('email')}
            />
          </SimpleGrid>
          {!account && <NewPasswordInput {...form.getInputProps('password')} />}
          <NativeSelect
            label={t`Role`}
            data={ROLES.map((value) => ({ value, label: t(ROLE_NAMES[value]) }))}
            value={form.values.role}
            onChange={({ currentTarget }) => {
              const role = editAccount.body.shape.role.parse(currentTarget.value);
              form.setValues({ role, permissions: [...ROLE_PERMISSIONS[role]] });
            }}
          />
          <Checkbox.Group label={t`Permissions`} {...form.getInputProps('permissions')}>
            <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="xs" mt={6}>
              {PERMISSIONS.map((permission) => (
                <Checkbox
                  key={permission}
                  value={permission}
                  label={t(PERMISSION_NAMES[permission])}
                />
              ))}
            </SimpleGrid>
          </Checkbox.Group>
          {account && (
            <Switch
              color="red"
              label={t`Disabled`}
              description={t`Bags that are still on its phone come to Review.`}
              {...form.getInputProps('disabled', { type: 'checkbox' })}
            />
          )}
        </>
      )}
    </FormDialog>
  );
}

/** Who may sign in, and what each may do. */
export function AccountsPage(): ReactNode {
  const { t } = useLingui();
  const [dialog, open] = useDialog();
  return (
    <Page
      title={t`Accounts`}
      actions={
        <Button
          leftSection={<Plus size={18} />}
          onClick={open((onClose) => (
            <AccountDialog onClose={onClose} />
          ))}
        >{t`Add an account`}</Button>
      }
    >
      <Loaded query={useRead(listAccounts, {})}>
        {(accounts) => (
          <Panel>
            <DataTable
              rows={accounts}
              keyOf={({ id }) => id}
              nameOf={({ name }) => name}
              empty={null}
              columns={[
                { title: t`Name`, cell: ({ name }) => <b>{name}</b> },
                { title: t`E-mail`, cell: ({ email }) => email },
                { title: t`Role`, cell: ({ role }) => t(ROLE_NAMES[role]) },
                {
                  title: t`State`,
                  cell: ({ disabled }) => (
                    <Pill tone={disabled ? 'bad' : 'good'}>
                      {disabled ? t`Disabled` : t`Active`}
                    </Pill>
                  ),
                },
              ]}
              actionsOf={(account) => [
                [t`Edit`, open((onClose) => <AccountDialog account={account} onClose={onClose} />)],
                [
                  t`Reset password`,
                  open((onClose) => <ResetPasswordDialog account={account} onClose={onClose} />),
                ],
              ]}
            />
          </Panel>
        )}
      </Loaded>
      {dialog}
    </Page>
  );
}
