import { officeRoutes, type Phone } from '@harvest/domain/office';
import { useLingui } from '@lingui/react/macro';
import { Group, Stack, Text } from '@mantine/core';
import { QRCodeSVG } from 'qrcode.react';
import type { ReactNode } from 'react';

import { call } from '../../api/client.ts';
import { useRead } from '../../api/hooks.ts';
import { DataTable } from '../../ui/data-table.tsx';
import { ConfirmDialog, useDialog, type Closable } from '../../ui/dialogs.tsx';
import { Loaded, Notice, Page, Panel, Pill } from '../../ui/page.tsx';
import { LastHeard } from './last-heard.tsx';

function RevokeDialog({
  phone: { userId, deviceId, userName },
  onClose,
}: Closable & { phone: Phone }): ReactNode {
  const { t } = useLingui();
  return (
    <ConfirmDialog
      danger
      title={t`Revoke this phone`}
      text={t`${userName} is signed out on it at once. Its bags stay on it, and upload only if somebody who knows the password signs in again. For a stolen phone, reset the password too.`}
      submitLabel={t`Revoke`}
      onClose={onClose}
      send={() => call(officeRoutes.revokePhone, { body: { userId, deviceId } })}
    />
  );
}

function ServerCode(): ReactNode {
  const { t } = useLingui();
  const address = `${location.origin}/app/`;
  const isReachable = location.protocol === 'https:';
  return (
    <Panel title={t`Add a phone`}>
      <Group align="flex-start">
        <QRCodeSVG value={address} size={168} marginSize={2} title={address} />
        <Stack gap="xs" flex="1 1 260px">
          <Text>{t`Scan this on the app's first screen. A phone without the app can scan it with its camera, and use the app in Chrome.`}</Text>
          <Text fw={700}>{address}</Text>
          {!isReachable && (
            <Notice tone="waiting">{t`Phones need an https:// address. Open the console at that address, and the code will lead there.`}</Notice>
          )}
        </Stack>
      </Group>
    </Panel>
  );
}

/** The phones that have signed in, and the way to add one. */
export function PhonesPage(): ReactNode {
  const { t } = useLingui();
  const [dialog, open] = useDialog();
  return (
    <Page title={t`Phones`}>
      <Loaded query={useRead(officeRoutes.listPhones, {}, 'live')}>
        {({ now, phones }) => (
          <Panel>
            <DataTable
              rows={phones}
              keyOf={({ userId, deviceId }) => userId + deviceId}
              nameOf={({ userName }) => userName}
              empty={t`No phone has signed in yet. Add one with the code below.`}
              columns={[
                { title: t`Name`, cell: ({ userName }) => <b>{userName}</b> },
                { title: t`Phone`, cell: ({ deviceId }) => deviceId.slice(0, 8) },
                {
                  title: t`Last heard from`,
                  cell: (phone) =>
                    phone.signedIn ? (
                      <LastHeard at={phone.lastHeardAt} now={now} />
                    ) : (
                      <Pill tone="plain">{t`Signed out`}</Pill>
                    ),
                },
                {
                  title: t`Not handed in`,
                  cell: ({ openCheckouts }) => openCheckouts,
                  numeric: true,
                },
              ]}
              actionsOf={(phone) => [
                phone.signedIn && [
                  t`Revoke`,
                  open((onClose) => <RevokeDialog phone={phone} onClose={onClose} />),
                ],
              ]}
            />
          </Panel>
        )}
      </Loaded>
      <ServerCode />
      {dialog}
    </Page>
  );
}
