import { LANGUAGE_NAMES } from '@harvest/domain';
import { MIN_PASSWORD_LENGTH, officeRoutes } from '@harvest/domain/office';
import { useLingui } from '@lingui/react/macro';
import { Button, Center, Group, Paper, Stack, Text, TextInput, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { Sprout } from 'lucide-react';
import type { ReactNode } from 'react';
import { useLocation, useNavigate } from 'react-router';

import { call } from '../../api/client.ts';
import { speak } from '../../language.ts';
import { colours, tones } from '../../theme.ts';
import { SecretInput } from '../../ui/inputs.tsx';
import { Failure } from '../../ui/page.tsx';
import { useLocale } from '../../ui/use-format.ts';
import { useSubmission, type Submission } from '../../ui/use-submission.ts';

/** The language that the console is not in, by its own name. */
export function useOtherLanguage(): { name: string; choose: () => void } {
  const other = useLocale() === 'en' ? 'af' : 'en';
  return { name: LANGUAGE_NAMES[other], choose: () => speak(other) };
}

interface DoorProps extends Omit<Submission<never>, 'form'> {
  title: string;
  text: string;
  submitLabel: string;
  children: ReactNode;
}

function Door({
  title,
  text,
  submitLabel,
  onSubmit,
  isPending,
  error,
  children,
}: DoorProps): ReactNode {
  const language = useOtherLanguage();
  useDocumentTitle(title);
  return (
    <Center component="main" mih="100dvh" p="md" bg={colours.page}>
      <Paper withBorder p="xl" w={420}>
        <form noValidate onSubmit={onSubmit}>
          <Stack>
            <Group justify="space-between">
              <Sprout size={32} color={tones.good.colour} />
              <Button variant="subtle" onClick={language.choose}>
                {language.name}
              </Button>
            </Group>
            <div>
              <Title order={1}>{title}</Title>
              <Text c="dimmed">{text}</Text>
            </div>
            {children}
            <Failure error={error} />
            <Button type="submit" size="md" loading={isPending}>
              {submitLabel}
            </Button>
          </Stack>
        </form>
      </Paper>
    </Center>
  );
}

/** Stands in for whichever page was asked for, until there is a session. */
export function SignInPage(): ReactNode {
  const { t } = useLingui();
  const { signIn } = officeRoutes;
  const { form, ...submission } = useSubmission({
    initial: { email: '', password: '' },
    schema: signIn.body,
    send: (body) => call(signIn, { body }),
  });
  return (
    <Door
      {...submission}
      title={t`Field Harvest`}
      text={t`Sign in to the office console.`}
      submitLabel={t`Sign in`}
    >
      <TextInput
        label={t`E-mail`}
        type="email"
        autoComplete="username"
        {...form.getInputProps('email')}
      />
      <SecretInput
        label={t`Password`}
        autoComplete="current-password"
        {...form.getInputProps('password')}
      />
    </Door>
  );
}

/** Where a new server's link leads. Its secret is in the fragment, which no log ever sees. */
export function SetUpPage(): ReactNode {
  const { t } = useLingui();
  const navigate = useNavigate();
  const [token, locale] = [useLocation().hash.slice(1, 101), useLocale()];
  const { form, ...submission } = useSubmission({
    initial: { farmName: '', name: '', email: '', password: '' },
    schema: officeRoutes.setUp.body,
    toBody: (values) => ({ ...values, token, locale }),
    send: (body) => call(officeRoutes.setUp, { body }),
    onDone: () => navigate('/', { replace: true }),
  });
  return (
    <Door
      {...submission}
      title={t`Set up your farm`}
      text={t`You will be its administrator.`}
      submitLabel={t`Create the farm`}
    >
      <TextInput label={t`Farm name`} {...form.getInputProps('farmName')} />
      <TextInput label={t`Your name`} autoComplete="name" {...form.getInputProps('name')} />
      <TextInput
        label={t`E-mail`}
        type="email"
        autoComplete="username"
        {...form.getInputProps('email')}
      />
      <SecretInput
        label={t`Password`}
        description={t`At least ${MIN_PASSWORD_LENGTH} characters.`}
        autoComplete="new-password"
        {...form.getInputProps('password')}
      />
    </Door>
  );
}
