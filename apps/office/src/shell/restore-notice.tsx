import { officeRoutes } from '@harvest/domain/office';
import { useLingui } from '@lingui/react/macro';
import { Box, Button } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { call } from '../api/client.ts';
import { useMay, useWho } from '../api/hooks.ts';
import { Failure, Notice } from '../ui/page.tsx';
import { useFormat } from '../ui/use-format.ts';

/** Stands over every page after a restore, until an administrator has seen to it. */
export function RestoreNotice(): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const [{ restoredTo }, isAdministrator] = [useWho(), useMay('org.admin')];
  const acknowledge = useMutation({ mutationFn: () => call(officeRoutes.acknowledgeRestore, {}) });
  if (restoredTo === null) return null;
  const moment = format.dateAndTime(restoredTo);
  return (
    <Box mb="md">
      <Notice tone="waiting">
        {t`The database was restored to ${moment}. Phones bring their own bags back, once each supervisor has signed in again on every phone that they used since then. Whatever the office did after that must be done again: decisions in Review, corrections, paper bags, hours, rates, closed pay sheets, instructions, passwords and revoked phones. Add lost workers under the same number, and lost accounts under the same e-mail address.`}
        {isAdministrator && (
          <Button
            display="block"
            mt="xs"
            variant="default"
            onClick={() => acknowledge.mutate()}
          >{t`It has been done again`}</Button>
        )}
      </Notice>
      <Failure error={acknowledge.error} />
    </Box>
  );
}
