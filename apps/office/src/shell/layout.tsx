import { officeRoutes } from '@harvest/domain/office';
import { useLingui } from '@lingui/react/macro';
import { AppShell, Burger, Group, NavLink, ScrollArea, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useMutation } from '@tanstack/react-query';
import { KeyRound, Languages, LogOut, Sprout } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link, Outlet, useLocation } from 'react-router';

import { call, Refused } from '../api/client.ts';
import { useRead, useWho, WhoContext } from '../api/hooks.ts';
import { ChangePasswordDialog } from '../features/people/password-dialogs.tsx';
import { SignInPage, useOtherLanguage } from '../features/sign-in/sign-in-pages.tsx';
import { colours, tones } from '../theme.ts';
import { useDialog } from '../ui/dialogs.tsx';
import { Failure, Loaded, Pill } from '../ui/page.tsx';
import { pagesFor } from './pages.ts';
import { RestoreNotice } from './restore-notice.tsx';

const ITEM = { root: { borderRadius: 10, fontWeight: 600 }, label: { fontSize: 15 } };

function Menu({ onChoose }: { onChoose: () => void }): ReactNode {
  const { t } = useLingui();
  const { user, reviewCount } = useWho();
  const { pathname } = useLocation();
  return pagesFor(user).map(({ path, label, icon: Icon }) => {
    const isActive = pathname.startsWith(path);
    return (
      <NavLink
        key={path}
        component={Link}
        to={path}
        onClick={onChoose}
        label={t(label)}
        aria-current={isActive ? 'page' : undefined}
        c={isActive ? tones.good.colour : colours.muted}
        bg={isActive ? tones.good.tint : undefined}
        styles={ITEM}
        leftSection={<Icon size={19} />}
        rightSection={
          path === '/review' && reviewCount > 0 && <Pill tone="waiting">{reviewCount}</Pill>
        }
      />
    );
  });
}

function OwnAccount(): ReactNode {
  const { t } = useLingui();
  const [dialog, open] = useDialog();
  const language = useOtherLanguage();
  // A whole new page, so that nothing of this user's stays in memory for the next.
  const signOut = useMutation({
    mutationFn: () => call(officeRoutes.signOut, {}).then(() => location.assign('/office/')),
  });
  const item = {
    component: 'button',
    c: colours.muted,
    py: 4,
    styles: { root: ITEM.root },
  } as const;
  return (
    <>
      <Text fw={600} px="sm" py={4} truncate>
        {useWho().user.name}
      </Text>
      <NavLink
        {...item}
        label={language.name}
        leftSection={<Languages size={17} />}
        onClick={language.choose}
      />
      <NavLink
        {...item}
        label={t`Change password`}
        leftSection={<KeyRound size={17} />}
        onClick={open((onClose) => (
          <ChangePasswordDialog onClose={onClose} />
        ))}
      />
      <NavLink
        {...item}
        label={t`Sign out`}
        leftSection={<LogOut size={17} />}
        onClick={() => signOut.mutate()}
      />
      <Failure error={signOut.error} />
      {dialog}
    </>
  );
}

function Shell(): ReactNode {
  const { t } = useLingui();
  const [isOpen, { toggle, close }] = useDisclosure();
  const farm = (
    <Group gap="xs" wrap="nowrap">
      <Sprout style={{ flexShrink: 0 }} color={tones.good.colour} />
      <Text fw={600} fz={17} truncate>
        {useWho().organisation.name}
      </Text>
    </Group>
  );
  return (
    <AppShell
      padding={{ base: 'sm', sm: 24 }}
      header={{ height: { base: 52, sm: 0 } }}
      navbar={{ width: 220, breakpoint: 'sm', collapsed: { mobile: !isOpen } }}
    >
      <AppShell.Header hiddenFrom="sm">
        <Group h="100%" px="sm" wrap="nowrap">
          <Burger opened={isOpen} onClick={toggle} aria-label={t`Menu`} />
          {farm}
        </Group>
      </AppShell.Header>
      <AppShell.Navbar p="sm">
        <AppShell.Section visibleFrom="sm" px="sm" pt="sm" pb="lg">
          {farm}
        </AppShell.Section>
        <AppShell.Section grow component={ScrollArea}>
          <Menu onChoose={close} />
        </AppShell.Section>
        <OwnAccount />
      </AppShell.Navbar>
      <AppShell.Main bg={colours.page}>
        <RestoreNotice />
        <Outlet />
      </AppShell.Main>
    </AppShell>
  );
}

/** The menu around every page, or the sign-in page for somebody with no session. */
export function Layout(): ReactNode {
  const who = useRead(officeRoutes.who, {}, 'live');
  const isSignedOut = who.error instanceof Refused && who.error.code === 'session_expired';
  // A query with no data forgets its error while it tries again, and what was typed must not vanish then.
  if (isSignedOut || (who.data === undefined && who.errorUpdateCount > 0)) return <SignInPage />;
  if (who.data === undefined) return <Loaded query={who}>{() => null}</Loaded>;
  return (
    <WhoContext value={who.data}>
      <Shell />
    </WhoContext>
  );
}
