import { useLingui } from '@lingui/react/macro';
import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { restartApp } from '@/platform/restart';
import { Button } from '@/ui/button.tsx';
import { Empty } from '@/ui/empty.tsx';
import { ShieldCheckIcon } from '@/ui/icons.ts';
import { Actions, Body, Frame } from '@/ui/page.tsx';
import { Text } from '@/ui/text.tsx';

import { Window } from './root-layout.tsx';

function Apology({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useLingui();
  return (
    <Frame>
      <Body>
        <Empty
          icon={ShieldCheckIcon}
          tone="good"
          title={t`Something went wrong, but your bags are safe`}
          advice={t`Every saved bag is stored on this phone, and uploads as usual.`}
        />
        <Text testID="technical" variant="small" muted centred selectable>
          {String(error)}
        </Text>
      </Body>
      <Actions>
        <Button label={t`Restart the app`} onPress={restartApp} />
        <Button main label={t`Carry on`} onPress={retry} />
      </Actions>
    </Frame>
  );
}

/** Shown in place of a screen that has thrown. The engine runs on behind it. */
export function ErrorScreen(props: ErrorBoundaryProps): ReactNode {
  return (
    <Window>
      <Apology {...props} />
    </Window>
  );
}
