import '@fontsource-variable/inter/index.css';
import '@mantine/core/styles.css';
import '@mantine/charts/styles.css';
import '@mantine/dates/styles.css';
import '@mantine/notifications/styles.css';

import { i18n } from '@lingui/core';
import { I18nProvider } from '@lingui/react';
import { MantineProvider } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import { QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { RouterProvider } from 'react-router';

import { createQueryClient } from './api/client.ts';
import { speak } from './language.ts';
import { createRouter } from './shell/router.tsx';
import { cssVariables, theme } from './theme.ts';

speak();
createRoot(document.getElementById('root') ?? document.body).render(
  <I18nProvider i18n={i18n}>
    <MantineProvider theme={theme} cssVariablesResolver={cssVariables} forceColorScheme="light">
      <QueryClientProvider client={createQueryClient()}>
        <Notifications position="bottom-center" />
        <RouterProvider router={createRouter()} />
      </QueryClientProvider>
    </MantineProvider>
  </I18nProvider>,
);
