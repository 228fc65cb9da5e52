import { formatCount, pathOf } from '@harvest/domain';
import { officeRoutes, REPORT_GROUPS } from '@harvest/domain/office';
import type {
  EXPORT_FORMATS,
  Outstanding,
  Period,
  ReportGroup,
  ReportRow,
} from '@harvest/domain/office';
import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { BarChart } from '@mantine/charts';
import { Group, List, SegmentedControl, useMatches } from '@mantine/core';
import type { ReactNode } from 'react';

import { download, saveFrom } from '../../api/client.ts';
import { useRead, useSeesPay, useWho } from '../../api/hooks.ts';
import { colours, tones } from '../../theme.ts';
import { DataTable } from '../../ui/data-table.tsx';
import { PeriodChooser, useParameter, usePeriod, weekUpTo } from '../../ui/dates.tsx';
import { ExportMenu } from '../../ui/export-menu.tsx';
import { Loaded, Notice, Page, Panel, To } from '../../ui/page.tsx';
import { useFormat } from '../../ui/use-format.ts';

const MAX_WORKER_BARS = { base: 8, sm: 14, lg: 25 };
const MAX_PHONES_NAMED = 6;
/** The library's own tick has a transform, which would undo the slant. */
const NAME_TICK = { fontSize: 12, fill: colours.muted };
const GROUP_NAMES = { worker: msg`Worker`, team: msg`Team`, block: msg`Block`, day: msg`Day` };

function Exports({ by, ...period }: Period & { by: ReportGroup }): ReactNode {
  const { t } = useLingui();
  const { locale } = useFormat();
  const saving = (what: ReportGroup | 'bag') => async (format: (typeof EXPORT_FORMATS)[number]) => {
    const input = { query: { ...period, by: what, format, locale } };
    // A season's CSV is hundreds of megabytes, which the browser must stream to disk.
    if (format === 'xlsx') await download(officeRoutes.exportReport, input);
    else saveFrom(pathOf(officeRoutes.exportReport, input));
  };
  return (
    <>
      <ExportMenu label={t`Export every bag`} variant="default" save={saving('bag')} />
      <ExportMenu label={t`Export this report`} variant="filled" save={saving(by)} />
    </>
  );
}

function Completeness({ phones, heldBags }: Outstanding): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const more = phones.length - MAX_PHONES_NAMED;
  if (phones.length + heldBags === 0)
    return (
      <Notice tone="good">{t`Complete: every phone has handed in, and no bag waits in Review.`}</Notice>
    );
  return (
    <Notice tone="waiting">
      <b>{t`Not complete. These figures can still change.`}</b>
      <List fz="inherit">
        {phones
          .slice(-MAX_PHONES_NAMED)
          .map(({ supervisorName: name, blockName: block, unverified, ...phone }, index) => {
            const date = format.date(phone.date);
            return (
              <List.Item key={index}>
                {unverified
                  ? t`${name}, ${block}, ${date}: closed by the office, unverified.`
                  : t`${name}, ${block}, ${date}: not handed in.`}
              </List.Item>
            );
          })}
        {more > 0 && (
          <List.Item>{t`Earlier check-outs: ${more}. An Excel export lists them all.`}</List.Item>
        )}
        {heldBags > 0 && (
          <List.Item>{t`${plural(heldBags, { one: '# bag waits in Review.', other: '# bags wait in Review.' })}`}</List.Item>
        )}
      </List>
    </Notice>
  );
}

function Report({
  rows,
  total,
  by,
  period,
}: {
  period: Period;
  rows: ReportRow[];
  total: { bags: number; kg: number };
  by: ReportGroup;
}): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const showsCosts = useSeesPay() && by === 'block';
  // Wages take far longer to work out than the report, which does not wait for them.
  const costs = useRead(
    officeRoutes.listBlockCosts,
    { query: period },
    showsCosts ? undefined : 'off',
  );
  const costOf = ({ id }: ReportRow): string => {
    const cents = costs.data?.find(({ blockId }) => blockId === id)?.perKgCents ?? null;
    return cents === null ? (costs.isPending ? '…' : '–') : format.rand(Math.round(cents));
  };
  const labelOf = ({ label }: ReportRow): string =>
    by === 'day' ? format.date(label, 'ddd D MMM') : label || t`No team`;
  const pathOfRow = ({ id }: ReportRow): string | false =>
    by === 'day' ? `/today?date=${id}` : by === 'worker' && `/workers/${id}`;
  const mostBars = useMatches(MAX_WORKER_BARS);
  const charted = by === 'worker' ? rows.toSorted((a, b) => b.kg - a.kg).slice(0, mostBars) : rows;
  const [kg, bags] = [format.decimal(total.kg), total.bags];
  const chartTitle = by === 'worker' ? t`Top pickers` : t`Picked`;
  return (
    <>
      {rows.length > 0 && (
        <Panel title={chartTitle}>
          <BarChart
            h={by === 'worker' ? 280 : 220}
            data={charted.map((row) => ({ label: labelOf(row), kg: row.kg }))}
            dataKey="label"
            series={[{ name: 'kg', label: t`Picked`, color: tones.good.colour }]}
            valueFormatter={format.weight}
            maxBarWidth={56}
            yAxisProps={{ width: 84, tickFormatter: (value: number) => `${formatCount(value)} kg` }}
            strokeDasharray="0"
            tickLine="none"
            textColor={colours.muted}
            gridColor={tones.plain.tint}
            barChartProps={{ title: chartTitle }}
            xAxisProps={
              by === 'worker'
                ? { angle: -40, textAnchor: 'end', height: 104, interval: 0, tick: NAME_TICK }
                : undefined
            }
          />
        </Panel>
      )}
      <Panel title={t`${kg} kg in ${plural(bags, { one: '# bag', other: '# bags' })}`}>
        <DataTable
          rows={rows}
          keyOf={({ id }) => id}
          empty={t`Nothing was picked on these dates. Choose others.`}
          columns={[
            by === 'worker' && { title: t`Number`, cell: ({ workerNumber }) => workerNumber },
            {
              title: t(GROUP_NAMES[by]),
              cell: (row) => <To path={pathOfRow(row)}>{labelOf(row)}</To>,
            },
            by !== 'day' && { title: t`Days`, cell: ({ days }) => days, numeric: true },
            { title: t`Bags`, cell: (row) => formatCount(row.bags), numeric: true },
            { title: 'kg', cell: (row) => <b>{format.decimal(row.kg)}</b>, numeric: true },
            by === 'block' && {
              title: t`Hectares`,
              cell: ({ hectares }) => hectares && format.decimal(hectares),
              numeric: true,
            },
            by === 'block' && {
              title: t`Tons per hectare`,
              cell: ({ tonsPerHectare: tons }) => (tons === null ? '–' : format.decimal(tons)),
              numeric: true,
            },
            showsCosts && { title: t`Wages per kg`, cell: costOf, numeric: true },
          ]}
        />
      </Panel>
    </>
  );
}

/** Any dates by worker, team, block or day, on screen and as files. */
export function ReportsPage(): ReactNode {
  const { t } = useLingui();
  const { today } = useWho();
  const { from, to } = usePeriod(weekUpTo(today));
  const [wanted, setBy] = useParameter('by');
  const by = REPORT_GROUPS.find((group) => group === wanted) ?? 'worker';
  return (
    <Page title={t`Reports`} actions={<Exports from={from} to={to} by={by} />}>
      <Group align="flex-end" gap="xs">
        <PeriodChooser from={from} to={to} />
        <SegmentedControl
          aria-label={t`Sum by`}
          color="green"
          bg={tones.plain.tint}
          value={by}
          onChange={setBy}
          data={REPORT_GROUPS.map((value) => ({ value, label: t(GROUP_NAMES[value]) }))}
        />
      </Group>
      <Loaded query={useRead(officeRoutes.getReport, { query: { from, to, by } })}>
        {({ outstanding, ...report }) => (
          <>
            <Completeness {...outstanding} />
            <Report {...report} by={by} period={{ from, to }} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
