import type { StoreProblem } from '@harvest/field';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { useAccount } from '@/engine/hooks.ts';
import { Button } from '@/ui/button.tsx';
import { Empty } from '@/ui/empty.tsx';
import { TriangleAlertIcon } from '@/ui/icons.ts';
import { Actions, Body, Frame } from '@/ui/page.tsx';

const PROBLEMS: Record<StoreProblem, { title: MessageDescriptor; advice: MessageDescriptor }> = {
  in_use: {
    title: msg`The app is open in another tab`,
    advice: msg`Your bags are safe. Use that tab, or close it and try again here.`,
  },
  newer: {
    title: msg`This version of the app is too old`,
    advice: msg`A newer version saved your bags. They are safe. Update the app to open them.`,
  },
  unreadable: {
    title: msg`The bags on this phone cannot be read`,
    advice: msg`Nothing has been changed or deleted. Free some space and try again. If that fails, take the phone to the office, and do not remove the app.`,
  },
};

/** Says why the user's store cannot be opened. */
export function StoreProblemScreen({ problem }: { problem: StoreProblem }): ReactNode {
  const { t } = useLingui();
  const account = useAccount();
  const { title, advice } = PROBLEMS[problem];
  return (
    <Frame>
      <Body>
        <Empty icon={TriangleAlertIcon} tone="waiting" title={t(title)} advice={t(advice)} />
      </Body>
      <Actions>
        {problem !== 'in_use' && (
          <Button label={t`Use another account`} onPress={() => account.signOut()} />
        )}
        <Button main label={t`Try again`} onPress={() => account.reopenStore()} />
      </Actions>
    </Frame>
  );
}
