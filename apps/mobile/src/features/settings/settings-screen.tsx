import { LANGUAGE_NAMES, LOCALES, may } from '@harvest/domain';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';

import { useAccount, useEngine, useSnapshot, useWorkspace } from '@/engine/hooks.ts';
import { useAction } from '@/engine/use-action.ts';
import { Button } from '@/ui/button.tsx';
import { Choices } from '@/ui/choices.tsx';
import { BluetoothIcon, LogOutIcon } from '@/ui/icons.ts';
import { Notice } from '@/ui/notice.tsx';
import { Actions, Body, Frame } from '@/ui/page.tsx';
import { Card } from '@/ui/stack.tsx';
import { Text } from '@/ui/text.tsx';
import { Toggle } from '@/ui/toggle.tsx';

import { PairedScale } from '../scale/paired-scale.tsx';
import { showScales } from '../scale/scale-badge.tsx';
import { Header } from '../shell/header.tsx';
import { FAILURES } from '../wording/failures.ts';
import { useFormat } from '../wording/use-format.ts';

function Language(): ReactNode {
  const { t } = useLingui();
  const { locale } = useEngine().device.preferences;
  const options = LOCALES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));
  return (
    <Card>
      <Text role="heading" variant="heading">{t`Language`}</Text>
      <Choices
        label={t`Language`}
        options={options}
        chosen={useFormat().locale}
        onChoose={locale.set}
      />
    </Card>
  );
}

function Biometrics(): ReactNode {
  const { t } = useLingui();
  const { biometrics } = useAccount();
  const state = useSnapshot(biometrics.state);
  const [hasFailed, setHasFailed] = useState(false);
  const label = t`Sign in with fingerprint or face`;
  async function turn(isOn: boolean): Promise<void> {
    setHasFailed((await biometrics.setEnabled(isOn)) !== isOn);
  }
  if (state === 'unavailable') {
    return (
      <Card gap="xs">
        <Text variant="strong">{label}</Text>
        <Text muted>{t`First add a fingerprint or face in the phone's own settings.`}</Text>
      </Card>
    );
  }
  return (
    <Card>
      <Toggle label={label} isOn={state === 'on' || state === 'needs_password'} onChange={turn} />
      <Notice slim tone="bad" text={hasFailed ? t`Not recognised. Try again.` : null} />
    </Card>
  );
}

function SignOut(): ReactNode {
  const { t } = useLingui();
  const account = useAccount();
  const { queue, isSessionExpired } = useWorkspace();
  const waiting = useSnapshot(queue.unsavedCount);
  const isUnchecked = useSnapshot(isSessionExpired);
  const { run, isBusy, refusal } = useAction<'bags_waiting' | 'storage_failed'>();
  const isOnlyRollCall = useSnapshot(queue.rollCalls).length >= waiting;
  const reason = isOnlyRollCall
    ? t`The roll call must be uploaded first`
    : t`${plural(waiting, { one: '# bag must be uploaded first', other: '# bags must be uploaded first' })}`;
  return (
    <Actions>
      <Notice
        slim
        tone="waiting"
        text={
          isUnchecked
            ? t`Sign in again before you sign out, so that this phone can check that the server still has your bags.`
            : null
        }
      />
      <Notice
        slim
        tone="bad"
        text={refusal === 'storage_failed' ? t(FAILURES.storage_failed) : null}
      />
      <Button
        look="danger"
        icon={LogOutIcon}
        label={t`Sign out`}
        disabledBecause={waiting > 0 ? reason : null}
        busy={isBusy}
        onPress={() => run(account.signOut)}
      />
    </Actions>
  );
}

/** Language, biometrics, the scale, and the way out. */
export function SettingsScreen(): ReactNode {
  const { t } = useLingui();
  const workspace = useWorkspace();
  const user = useSnapshot(workspace.user);
  const server = useSnapshot(useEngine().device.server);
  return (
    <Frame>
      <Header title={t`Settings`} />
      <Body>
        <Card gap="none">
          <Text variant="title">{user.name}</Text>
          <Text muted>{user.email}</Text>
          <Text variant="small" muted>
            {workspace.organisation.name} · {server?.address}
          </Text>
        </Card>
        <Language />
        <Biometrics />
        {may(user, 'harvest.record') && (
          <PairedScale>
            <Button icon={BluetoothIcon} label={t`Choose a scale`} onPress={showScales} />
          </PairedScale>
        )}
      </Body>
      <SignOut />
    </Frame>
  );
}
