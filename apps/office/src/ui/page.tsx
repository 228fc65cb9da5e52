import { useLingui } from '@lingui/react/macro';
import {
  Alert,
  Anchor,
  Badge,
  Center,
  Group,
  Loader,
  Paper,
  SimpleGrid,
  Stack,
  Text,
  Title,
} from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { UseQueryResult } from '@tanstack/react-query';
import { CircleAlert, CircleCheck, Info, TriangleAlert } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

import { failureWords } from '../api/failures.ts';
import { tones, type Tone } from '../theme.ts';

const ICONS = { good: CircleCheck, waiting: TriangleAlert, bad: CircleAlert, plain: Info };

interface Titled {
  title: string;
  actions?: ReactNode;
  children: ReactNode;
}

/** A page, with its title and its actions. */
export function Page({
  title,
  subtitle,
  actions,
  children,
}: Titled & { subtitle?: ReactNode }): ReactNode {
  useDocumentTitle(title);
  return (
    <Stack gap={14}>
      <Group justify="space-between" mih={42}>
        <div>
          <Title order={1}>{title}</Title>
          {subtitle !== undefined && (
            <Text c="dimmed" component="div">
              {subtitle}
            </Text>
          )}
        </div>
        <Group gap="xs">{actions}</Group>
      </Group>
      {children}
    </Stack>
  );
}

/** A white card. */
export function Panel({ title, actions, children }: Partial<Titled>): ReactNode {
  return (
    <Paper withBorder p={14} miw={0}>
      <Stack gap="sm">
        {title !== undefined && (
          <Group justify="space-between">
            <Title order={2}>{title}</Title>
            <Group gap="xs">{actions}</Group>
          </Group>
        )}
        {children}
      </Stack>
    </Paper>
  );
}

export type Figure = [figure: string, label: string];

/** A row of large figures, each over what it counts. */
export function Figures({ figures }: { figures: Figure[] }): ReactNode {
  return (
    <SimpleGrid cols={{ base: 2, md: figures.length }} spacing={14}>
      {figures.map(([figure, label]) => (
        <Paper key={label} withBorder px={14} py={10}>
          <Text fz={{ base: 21, xs: 30 }} fw={700} lh={1.2}>
            {figure}
          </Text>
          <Text c="dimmed" fz={15}>
            {label}
          </Text>
        </Paper>
      ))}
    </SimpleGrid>
  );
}

/** A state, in its colour. */
export function Pill({ tone, children }: { tone: Tone; children: ReactNode }): ReactNode {
  return (
    <Badge
      size="lg"
      tt="none"
      fw={600}
      lts={0}
      px={10}
      miw="max-content"
      c={tones[tone].colour}
      bg={tones[tone].tint}
    >
      {children}
    </Badge>
  );
}

/** Something that the reader should know. */
export function Notice({ tone, children }: { tone: Tone; children: ReactNode }): ReactNode {
  const Icon = ICONS[tone];
  const { colour, tint } = tones[tone];
  return (
    <Alert
      icon={<Icon color={colour} />}
      bg={tint}
      py="sm"
      styles={{ message: { color: colour, fontWeight: 500 } }}
    >
      {children}
    </Alert>
  );
}

/** Why a request failed, if it did. */
export function Failure({ error }: { error: Error | null }): ReactNode {
  const { t } = useLingui();
  return error && <Notice tone="bad">{t(failureWords(error))}</Notice>;
}

/** Draws what has been read, and until then that it is coming or why it did not. */
export function Loaded<Data>({
  query,
  children,
}: {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}): ReactNode {
  const { t } = useLingui();
  return (
    <>
      <Failure error={query.error} />
      {query.data !== undefined && children(query.data)}
      {query.isPending && (
        <Center p="xl">
          <Loader role="status" aria-label={t`Loading`} />
        </Center>
      )}
    </>
  );
}

/** Says that there is nothing, and what to do about it. */
export function Empty({ children }: { children: ReactNode }): ReactNode {
  return (
    <Text c="dimmed" ta="center" py="xl">
      {children}
    </Text>
  );
}

/** A link to another page, or plain text for somebody who may not go there. */
export function To({ path, children }: { path: string | false; children: ReactNode }): ReactNode {
  if (path === false) return children;
  return (
    <Anchor component={Link} to={path} fw={600}>
      {children}
    </Anchor>
  );
}
