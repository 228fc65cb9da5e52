import { useLingui } from '@lingui/react/macro';
import { Button, Container, Stack } from '@mantine/core';
import type { ComponentType, ReactNode } from 'react';
import { createBrowserRouter, Navigate, type RouteObject } from 'react-router';

import { useWho } from '../api/hooks.ts';
import { SetUpPage } from '../features/sign-in/sign-in-pages.tsx';
import { Notice } from '../ui/page.tsx';
import { Layout } from './layout.tsx';
import { pagesFor } from './pages.ts';

function Home(): ReactNode {
  const { t } = useLingui();
  const [first] = pagesFor(useWho().user);
  if (first !== undefined) return <Navigate replace to={first.path} />;
  return (
    <Notice tone="plain">{t`Your account is for the phone app, and has no pages here. You can change your password in the menu.`}</Notice>
  );
}

function Crash(): ReactNode {
  const { t } = useLingui();
  return (
    <Container size="sm" py="xl" component="main">
      <Stack>
        <Notice tone="bad">{t`This page could not be shown. Nothing has been lost.`}</Notice>
        <Button onClick={() => location.reload()}>{t`Reload the page`}</Button>
      </Stack>
    </Container>
  );
}

/** Each page is fetched when it is first opened, so that charts and the map delay no other. */
function page(path: string, load: () => Promise<ComponentType>): RouteObject {
  return { path, lazy: { Component: load } };
}

const PAGES = [
  page('today', async () => (await import('../features/today/today-page.tsx')).TodayPage),
  page(
    'instructions',
    async () => (await import('../features/instructions/instructions-page.tsx')).InstructionsPage,
  ),
  page(
    'instructions/:id',
    async () => (await import('../features/instructions/instruction-page.tsx')).InstructionPage,
  ),
  page(
    'bins/:instructionId/:id',
    async () => (await import('../features/bins/bin-pages.tsx')).BinPage,
  ),
  page('workers', async () => (await import('../features/workers/workers-page.tsx')).WorkersPage),
  page(
    'workers/import',
    async () => (await import('../features/workers/import-page.tsx')).ImportPage,
  ),
  page('workers/:id', async () => (await import('../features/workers/worker-page.tsx')).WorkerPage),
  page('blocks', async () => (await import('../features/blocks/blocks-page.tsx')).BlocksPage),
  page('bins', async () => (await import('../features/bins/bin-pages.tsx')).BinsPage),
  page('review', async () => (await import('../features/review/review-page.tsx')).ReviewPage),
  page('audit', async () => (await import('../features/review/audit-page.tsx')).AuditPage),
  page('reports', async () => (await import('../features/reports/reports-page.tsx')).ReportsPage),
  page('pay', async () => (await import('../features/pay/pay-page.tsx')).PayPage),
  page('pay/rates', async () => (await import('../features/pay/rates-page.tsx')).RatesPage),
  page(
    'pay/workers/:id',
    async () => (await import('../features/pay/worker-pay-page.tsx')).WorkerPayPage,
  ),
  page('phones', async () => (await import('../features/people/phones-page.tsx')).PhonesPage),
  page('accounts', async () => (await import('../features/people/accounts-page.tsx')).AccountsPage),
];

/** The console's addresses. */
export function createRouter(): ReturnType<typeof createBrowserRouter> {
  const signedIn = {
    Component: Layout,
    children: [...PAGES, { path: '*', Component: Home }, { index: true, Component: Home }],
  };
  const children = [{ path: 'set-up', Component: SetUpPage }, signedIn];
  return createBrowserRouter([{ ErrorBoundary: Crash, HydrateFallback: () => null, children }], {
    basename: '/office/',
  });
}
