import type { BiometricRefusal } from '@harvest/field';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';

import { useAccount, useEngine, useSnapshot, useWorkspace } from '@/engine/hooks.ts';
import { useAction } from '@/engine/use-action.ts';
import { Button } from '@/ui/button.tsx';
import { CloudUploadIcon, FingerprintPatternIcon, ServerIcon } from '@/ui/icons.ts';
import { Notice } from '@/ui/notice.tsx';
import { Frame } from '@/ui/page.tsx';
import { Text } from '@/ui/text.tsx';

import { goBack, Header } from '../shell/header.tsx';
import { PasswordForm } from './password-form.tsx';
import { StoreProblemScreen } from './store-problem-screen.tsx';
import { Welcome } from './welcome.tsx';

function BiometricButton(): ReactNode {
  const { t } = useLingui();
  const { biometrics } = useAccount();
  const state = useSnapshot(biometrics.state);
  const { run, isBusy, refusal } = useAction<BiometricRefusal>();
  if (state === 'needs_password')
    return <Notice tone="plain" text={t`Your password is needed this time.`} />;
  if (state !== 'on') return null;
  return (
    <>
      <Notice tone="bad" text={refusal === 'failed' ? t`Not recognised. Try again.` : null} />
      <Button
        label={t`Use fingerprint or face`}
        icon={FingerprintPatternIcon}
        busy={isBusy}
        onPress={() => run(() => biometrics.unlock())}
      />
    </>
  );
}

function ServerChoice(): ReactNode {
  const { t } = useLingui();
  const { device } = useEngine();
  const server = useSnapshot(device.server);
  if (!device.canChooseServer) return null;
  return (
    <>
      <Text variant="small" muted centred>
        {server?.address}
      </Text>
      <Button
        look="quiet"
        icon={ServerIcon}
        label={t`Change server`}
        onPress={() => device.forgetServer()}
      />
    </>
  );
}

function WaitingBags({ count }: { count: number }): ReactNode {
  const { t } = useLingui();
  const text = t`${plural(count, { one: '# bag is safe on this phone, waiting to upload.', other: '# bags are safe on this phone, waiting to upload.' })}`;
  return <Notice slim tone="waiting" icon={CloudUploadIcon} text={count > 0 ? text : null} />;
}

/** The way in: a first sign-in, or the unlocking of the remembered account. */
export function SignInScreen(): ReactNode {
  const { t } = useLingui();
  const state = useSnapshot(useAccount().state);
  if (state.stage === 'open') return <Redirect href="/" />;
  if (state.stage === 'store_problem') return <StoreProblemScreen problem={state.problem} />;
  const locked = state.stage === 'locked' ? state : null;
  const name = locked?.user.name ?? '';
  const greeting = locked
    ? t`Welcome back, ${name}.`
    : t`Sign in with the account that your administrator gave you.`;
  return (
    <Frame>
      <PasswordForm
        knownEmail={locked?.user.email ?? ''}
        head={<Welcome text={greeting} />}
        foot={locked ? <WaitingBags count={locked.waiting} /> : <ServerChoice />}
        otherActions={<BiometricButton />}
      />
    </Frame>
  );
}

/** Renews a session that the server has ended. Recording is one tap back. */
export function SignInAgainScreen(): ReactNode {
  const { t } = useLingui();
  const { email } = useSnapshot(useWorkspace().user);
  return (
    <Frame>
      <Header title={t`Sign in again`} />
      <PasswordForm
        knownEmail={email}
        head={
          <Text>{t`Your session has ended. Your bags are safe, and upload once you have signed in.`}</Text>
        }
        onSignedIn={goBack}
      />
    </Frame>
  );
}
