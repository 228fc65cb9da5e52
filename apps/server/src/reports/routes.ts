import { kgFromGrams, may } from '@harvest/domain';
import { officeRoutes } from '@harvest/domain/office';

import type { Context } from '../context.ts';
import type { OfficeApi } from '../http/office-api.ts';
import { readBlockCosts } from '../pay/block-costs.ts';
import { bagTable, outstandingLines, reportTable } from './export-sheets.ts';
import { EXPORT_WORDS } from './export-words.ts';
import { readOutstanding, readReport } from './report.ts';
import { offerSheet } from './sheets.ts';

/** Reports of any dates, on screen and as files. Each says whether it is complete. */
export function serveReports(api: OfficeApi, context: Context): void {
  api.serve(officeRoutes.getReport, async ({ query: { by, from, to } }, { orgId }) => {
    const rows = await readReport(context, { orgId, from, to }, by);
    const total = {
      bags: rows.reduce((sum, row) => sum + row.bags, 0),
      kg: kgFromGrams(rows.reduce((sum, row) => sum + Math.round(row.kg * 1000), 0)),
    };
    return { rows, total, outstanding: await readOutstanding(context, { orgId, from, to }) };
  });

  api.serve(
    officeRoutes.exportReport,
    async ({ query: { by, from, to, format, locale } }, caller, reply) => {
      const { orgId, organisation } = caller;
      const [scope, words] = [{ orgId, from, to }, EXPORT_WORDS[locale]];
      const outstanding = outstandingLines(await readOutstanding(context, scope), words);
      const isComplete = outstanding.length === 0;
      const showsCosts = by === 'block' && caller.usesPay && may(caller, 'harvest.pay');
      const costs = showsCosts ? await readBlockCosts(context, scope) : undefined;
      const table =
        by === 'bag'
          ? bagTable(context, scope, organisation.timeZone, words)
          : reportTable(await readReport(context, scope, by), by, words, costs);
      const lines = [
        `${organisation.name}, ${from} – ${to}`,
        isComplete ? words.complete : words.incomplete,
        ...outstanding,
      ];
      const sheet = { ...table, name: words.report, notes: { name: words.notes, lines } };
      // A CSV has only its heading row and its data, so its name is what says that it is not complete.
      const name = [
        words.report.toLowerCase(),
        by,
        from,
        to,
        ...(isComplete ? [] : [words.incompleteFile]),
      ].join('-');
      return offerSheet(reply, sheet, name, format);
    },
  );
}
