import { parseServerAddress, type AddressFault } from '@harvest/field';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';

import { useEngine } from '@/engine/hooks.ts';
import { useAction } from '@/engine/use-action.ts';
import { Button } from '@/ui/button.tsx';
import { Field } from '@/ui/field.tsx';
import { ScanLineIcon } from '@/ui/icons.ts';
import { Notice } from '@/ui/notice.tsx';
import { Actions, Body, Frame } from '@/ui/page.tsx';
import { Sheet } from '@/ui/sheet.tsx';
import { Card } from '@/ui/stack.tsx';
import { Text } from '@/ui/text.tsx';

import { Viewfinder } from '../camera/viewfinder.tsx';
import { Welcome } from '../sign-in/welcome.tsx';
import { useWords } from '../wording/failures.ts';

const FAULTS: Record<AddressFault, MessageDescriptor> = {
  not_an_address: msg`That is not a server address. Ask the office for it.`,
  not_https: msg`The address must start with https://, so that passwords stay private.`,
};

function ConfirmAddress({ address, onClose }: { address: string; onClose: () => void }): ReactNode {
  const { t } = useLingui();
  const { device } = useEngine();
  const { run, isBusy, refusal } = useAction<'no_connection'>();
  const connect = (): Promise<boolean> => run(() => device.chooseServer(address));
  return (
    <Sheet
      title={t`Is this your farm's server?`}
      onClose={onClose}
      actions={<Button main label={t`Use this server`} busy={isBusy} onPress={connect} />}
    >
      <Card>
        <Text variant="title">{address}</Text>
        <Text muted>{t`Your password and your bags will be sent there.`}</Text>
      </Card>
      <Notice
        tone="bad"
        text={
          refusal && t`No Field Harvest server answers there. Check the address and your signal.`
        }
      />
    </Sheet>
  );
}

/** The first screen of a build that has no server built in. */
export function ServerScreen(): ReactNode {
  const { t } = useLingui();
  const [text, setText] = useState('');
  const [isScanning, setIsScanning] = useState(false);
  const [checked, setChecked] = useState<ReturnType<typeof parseServerAddress> | null>(null);

  function edit(typed: string): void {
    setText(typed);
    setChecked(null);
    setIsScanning(false);
  }

  function check(entered = text): void {
    edit(entered);
    setChecked(parseServerAddress(entered, __DEV__));
  }

  const dismiss = (): void => {
    edit(text);
  };
  const submit = (): void => {
    check();
  };
  return (
    <Frame>
      <Body>
        <Welcome
          text={t`Which server does your farm use? Scan the QR code from the office, or type the address.`}
        />
        <Field
          label={t`Server address`}
          value={text}
          onChangeText={edit}
          error={useWords(FAULTS, checked?.ok === false ? checked.code : null)}
          inputMode="url"
          onSubmitEditing={submit}
        />
      </Body>
      <Actions>
        <Button
          label={t`Scan QR code`}
          icon={ScanLineIcon}
          onPress={() => {
            setIsScanning(true);
          }}
        />
        <Button main label={t`Continue`} onPress={submit} />
      </Actions>
      {isScanning && (
        <Sheet title={t`Scan QR code`} onClose={dismiss}>
          <Viewfinder
            tall
            prompt={t`Show the office's QR code`}
            instead={t`Type the address instead.`}
            onCode={check}
          />
        </Sheet>
      )}
      {checked?.ok && <ConfirmAddress address={checked.value} onClose={dismiss} />}
    </Frame>
  );
}
