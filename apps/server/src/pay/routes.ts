import { namedOf, routes, type PayDay } from '@harvest/domain';
import { figuresOf, officeRoutes, type Period } from '@harvest/domain/office';

import type { Caller } from '../accounts/sessions.ts';
import type { Context } from '../context.ts';
import { getOwned } from '../database/owned.ts';
import { offerFile, type OfficeApi } from '../http/office-api.ts';
import type { PhoneApi } from '../http/phone-api.ts';
import { Problem } from '../problem.ts';
import { offerSheet } from '../reports/sheets.ts';
import { readBlockCosts } from './block-costs.ts';
import { closeSheet } from './closing.ts';
import { openPayroll, type Payroll } from './days.ts';
import { fileNameOf, paySheetFile } from './export.ts';
import type { Line } from './lines.ts';
import { readSheet, readWorkerLines, sumOf, versionOf, workersOf, type PaySheet } from './sheet.ts';
import { readTopUps } from './top-ups.ts';
import { PAY_WORDS } from './words.ts';

function payrollFor(context: Context, { orgId }: Caller, { from, to }: Period): Promise<Payroll> {
  if (from > to) throw new Problem('invalid_request', '`from` is after `to`.');
  return openPayroll(context, orgId);
}

async function sheetFor(context: Context, caller: Caller, period: Period): Promise<PaySheet> {
  return readSheet(await payrollFor(context, caller, period), period);
}

/** The pay sheet for outside programs, a line for each worker and day. */
export function servePay(api: PhoneApi, context: Context): void {
  api.serve(routes.getPay, async ({ query }, caller) => {
    const sheet = await sheetFor(context, caller, query);
    const lines = workersOf(sheet).flatMap((worker) => worker.lines);
    const present = ({ workerId, workerNumber, name, date, wage }: Line): PayDay => ({
      workerId,
      workerNumber,
      name,
      date,
      ...figuresOf(wage),
    });
    return {
      days: lines.filter(({ isAdjustment }) => !isAdjustment).map(present),
      adjustments: lines.filter(({ isAdjustment }) => isAdjustment).map(present),
      outstanding: sheet.outstanding,
    };
  });
}

/** The pay sheet in the console: on screen, closed, and as files. */
export function servePaySheets(api: OfficeApi, context: Context): void {
  api.serve(officeRoutes.getPaySheet, async ({ query }, caller) => {
    const sheet = await sheetFor(context, caller, query);
    return {
      workers: workersOf(sheet).map(({ lines, ...worker }) => ({ ...worker, ...sumOf(lines) })),
      total: sumOf(sheet.lines),
      outstanding: sheet.outstanding,
      state: sheet.state,
      version: versionOf(sheet),
    };
  });

  api.serve(officeRoutes.getWorkerPay, async ({ params, query }, caller) => {
    const worker = await getOwned(context, 'workers', caller.orgId, params.id);
    const payroll = await payrollFor(context, caller, query);
    const own = await readWorkerLines(payroll, query, worker.id);
    const lines = own.map(({ date, isAdjustment, working, wage }) => ({
      date,
      isAdjustment,
      working,
      ...figuresOf(wage),
    }));
    return { ...namedOf(worker), lines, total: sumOf(own) };
  });

  api.serve(officeRoutes.closePaySheet, ({ body }, caller) => closeSheet(context, caller, body));

  api.serve(officeRoutes.exportPaySheet, async ({ query }, caller, reply) => {
    const [sheet, words] = [await sheetFor(context, caller, query), PAY_WORDS[query.locale]];
    const file = paySheetFile(sheet, caller.organisation.name, words);
    return offerSheet(reply, file, fileNameOf(sheet, words), query.format);
  });

  api.serve(officeRoutes.printStatements, async ({ query }, caller, reply) => {
    const { locale, workerId: wantedId } = query;
    // The file's name says whether anything is outstanding, which only the whole sheet knows.
    const sheet = await sheetFor(context, caller, query);
    const workers = workersOf(sheet).filter(({ workerId }) => workerId === (wantedId ?? workerId));
    if (workers.length === 0) throw new Problem('not_found', 'Nobody has pay on these dates.');
    const { statementsPdf } = await import('../printing/statements-pdf.ts');
    offerFile(reply, `${fileNameOf(sheet, PAY_WORDS[locale])}.pdf`, 'application/pdf');
    return statementsPdf({ sheet, farmName: caller.organisation.name, locale }, workers);
  });

  api.serve(officeRoutes.listTopUps, ({ query }, caller) =>
    readTopUps(context, caller, query.date),
  );

  api.serve(officeRoutes.listBlockCosts, ({ query }, { orgId }) =>
    readBlockCosts(context, { orgId, ...query }),
  );
}
