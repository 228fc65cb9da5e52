import type { SignInRefusal } from '@harvest/field';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';

import { useAccount } from '@/engine/hooks.ts';
import { useAction } from '@/engine/use-action.ts';
import { Button } from '@/ui/button.tsx';
import { Field } from '@/ui/field.tsx';
import { EyeIcon, EyeOffIcon } from '@/ui/icons.ts';
import { Notice } from '@/ui/notice.tsx';
import { Actions, Body } from '@/ui/page.tsx';
import { IconTap } from '@/ui/tap.tsx';

import { FAILURES, useWords } from '../wording/failures.ts';

const SIGN_IN_FAILED = msg`Sign-in failed. Try again, or ask your administrator.`;

const REFUSALS: Record<SignInRefusal, MessageDescriptor> = {
  ...FAILURES,
  invalid_request: SIGN_IN_FAILED,
  forbidden: SIGN_IN_FAILED,
  not_found: SIGN_IN_FAILED,
  refused: SIGN_IN_FAILED,
  no_connection: msg`No connection. Signing in needs signal this time.`,
  wrong_offline: msg`Wrong password. With no signal, use the one that last worked on this phone.`,
  offline_tries_used: msg`Too many wrong passwords. Your bags are safe. Find signal to sign in.`,
  bags_waiting: msg`The last user's bags have not been uploaded. If you go on, they stay on this phone until that user signs in again.`,
};

interface Props {
  knownEmail: string;
  /** Stands above the fields. */
  head: ReactNode;
  /** Stands below them. */
  foot?: ReactNode;
  /** Other ways in, above the main action. */
  otherActions?: ReactNode;
  onSignedIn?: () => void;
}

/** E-mail and password, for a first sign-in, an unlock and an expired session alike. */
export function PasswordForm({
  knownEmail,
  head,
  foot,
  otherActions,
  onSignedIn,
}: Props): ReactNode {
  const { t } = useLingui();
  const account = useAccount();
  const [email, setEmail] = useState(knownEmail);
  const [password, setPassword] = useState('');
  const [isPasswordShown, setIsPasswordShown] = useState(false);
  const [wasTried, setWasTried] = useState(false);
  const passwordField = useRef<ComponentRef<typeof TextInput>>(null);
  const { run, isBusy, refusal } = useAction<SignInRefusal>();
  const despiteWaitingBags = refusal === 'bags_waiting';

  async function submit(): Promise<void> {
    setWasTried(true);
    if (email.trim() === '' || password === '' || isBusy) return;
    if (await run(() => account.signIn({ email, password, despiteWaitingBags }))) onSignedIn?.();
  }

  return (
    <>
      <Body>
        {head}
        <Field
          label={t`E-mail`}
          value={email}
          onChangeText={setEmail}
          error={wasTried && email.trim() === '' ? t`Type your e-mail address.` : null}
          inputMode="email"
          autoComplete="username"
          enterKeyHint="next"
          onSubmitEditing={() => passwordField.current?.focus()}
        />
        <Field
          ref={passwordField}
          label={t`Password`}
          value={password}
          onChangeText={setPassword}
          error={wasTried && password === '' ? t`Type your password.` : null}
          secureTextEntry={!isPasswordShown}
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={() => void submit()}
          after={
            <IconTap
              icon={isPasswordShown ? EyeOffIcon : EyeIcon}
              label={isPasswordShown ? t`Hide what is typed` : t`Show what is typed`}
              onPress={() => {
                setIsPasswordShown(!isPasswordShown);
              }}
            />
          }
        />
        {foot}
      </Body>
      <Actions>
        <Notice tone={despiteWaitingBags ? 'waiting' : 'bad'} text={useWords(REFUSALS, refusal)} />
        {otherActions}
        <Button
          main
          label={despiteWaitingBags ? t`Sign in anyway` : t`Sign in`}
          busy={isBusy}
          onPress={submit}
        />
      </Actions>
    </>
  );
}
