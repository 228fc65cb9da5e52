import { LANGUAGE_NAMES, LOCALES, type PayFigures } from '@harvest/domain';
import { officeRoutes, type PaySum, type Period } from '@harvest/domain/office';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';

import { download } from '../../api/client.ts';
import type { Column } from '../../ui/data-table.tsx';
import { DownloadMenu } from '../../ui/export-menu.tsx';
import { Figures } from '../../ui/page.tsx';
import { useFormat } from '../../ui/use-format.ts';

/** The columns from hours to total. Those that are zero on every row are left out. */
export function useFigureColumns(rows: PayFigures[]): (Column<PayFigures> | false)[] {
  const { t } = useLingui();
  const { decimal } = useFormat();
  const column = (title: string, field: keyof PayFigures, unit = 1): Column<PayFigures> => ({
    title,
    numeric: true,
    cell: (row) => (row[field] === 0 ? '–' : decimal(row[field] / unit)),
  });
  const ifAny = (title: string, field: keyof PayFigures, unit = 1): Column<PayFigures> | false =>
    rows.some((row) => row[field] !== 0) && column(title, field, unit);
  return [
    column(t`Hours`, 'hours'),
    ifAny(t`Above 9 a day`, 'overtimeHours'),
    ifAny(t`On Sundays`, 'sundayHours'),
    column('kg', 'kg'),
    column(t`Earnings`, 'earnedCents', 100),
    ifAny(t`Bonus`, 'bonusCents', 100),
    column(t`Top-up`, 'topUpCents', 100),
    {
      title: t`Total`,
      numeric: true,
      cell: ({ totalCents }) => <b>{decimal(totalCents / 100)}</b>,
    },
  ];
}

/** A sheet, or a worker's part of it, in four figures. */
export function PayTotals({ totalCents, topUpCents, hours, kg }: PaySum): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  return (
    <Figures
      figures={[
        [format.rand(totalCents), t`to pay`],
        [format.rand(topUpCents), t`of it in top-ups`],
        [format.round(hours), t`${plural(hours, { one: 'hour', other: 'hours' })}`],
        [format.weight(kg), t`picked`],
      ]}
    />
  );
}

/** Downloads the statements of everybody on the sheet, or of one worker, in either language. */
export function StatementMenu({
  label,
  ...query
}: Period & { label: string; workerId?: string }): ReactNode {
  return (
    <DownloadMenu
      label={label}
      variant="default"
      choices={LOCALES.map((locale) => [
        LANGUAGE_NAMES[locale],
        () => download(officeRoutes.printStatements, { query: { ...query, locale } }),
      ])}
    />
  );
}
