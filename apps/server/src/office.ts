import cookie from '@fastify/cookie';
import type { FastifyInstance } from 'fastify';

import { serveAccounts } from './accounts/accounts.ts';
import { serveConsoleSessions } from './accounts/console-sessions.ts';
import { servePhones } from './accounts/phones.ts';
import type { Context } from './context.ts';
import { createOfficeApi } from './http/office-api.ts';
import { serveMinimumWages } from './pay/minimum-wages.ts';
import { serveRates } from './pay/rates.ts';
import { servePaySheets } from './pay/routes.ts';
import { serveBlocks } from './planning/blocks.ts';
import { servePlans } from './planning/plans.ts';
import { serveReports } from './reports/routes.ts';
import { serveAudit } from './review/audit.ts';
import { serveCorrections } from './review/corrections.ts';
import { serveDecisions } from './review/decisions.ts';
import { serveMatters } from './review/matters.ts';
import { serveOddness } from './review/oddness.ts';
import { serveOutsideBags } from './review/outside-bags.ts';
import { serveHours } from './roll-call/routes.ts';
import { serveBins } from './watching/bins.ts';
import { serveProgress } from './watching/progress.ts';
import { serveToday } from './watching/today.ts';
import { serveImport } from './workers/import/import-workers.ts';
import { serveTags } from './workers/tags.ts';
import { serveTeams } from './workers/teams.ts';
import { serveWorkers } from './workers/workers.ts';

const SETTING_UP = [
  serveAccounts,
  servePhones,
  serveWorkers,
  serveTeams,
  serveTags,
  serveImport,
  serveBlocks,
  servePlans,
];
const WATCHING = [serveToday, serveProgress, serveBins, serveReports];
const PUTTING_RIGHT = [
  serveMatters,
  serveDecisions,
  serveOddness,
  serveCorrections,
  serveOutsideBags,
  serveAudit,
];

const PAYING = [serveHours, serveMinimumWages, serveRates, servePaySheets];

/** The console's routes, in a scope of their own so that no other route reads cookies. */
export async function serveOffice(
  app: FastifyInstance,
  context: Context,
  mapTiles: string | null,
): Promise<void> {
  await app.register(cookie);
  const api = createOfficeApi(app, context);
  serveConsoleSessions(api, context, mapTiles);
  for (const serve of [...SETTING_UP, ...WATCHING, ...PUTTING_RIGHT, ...PAYING])
    serve(api, context);
}
