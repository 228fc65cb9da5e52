import { formatCount, pathOf } from '@harvest/domain';
import { EXPORT_FORMATS, officeRoutes, REPORT_GROUPS } from '@harvest/domain/office';
import type { Outstanding, Period, ReportGroup, ReportRow } from '@harvest/domain/office';
import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { BarChart } from '@mantine/charts';
import { Button, Group, List, Menu, SegmentedControl } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import { useMutation } from '@tanstack/react-query';
import { Download } from 'lucide-react';
import type { ReactNode } from 'react';

import { download, Refused, saveFrom } from '../../api/client.ts';
import { useRead } from '../../api/hooks.ts';
import { colours, tones } from '../../theme.ts';
import { DataTable } from '../../ui/data-table.tsx';
import { DateInput, useDate, useParameter } from '../../ui/dates.tsx';
import { Loaded, Notice, Page, Panel, To } from '../../ui/page.tsx';
import { useFormat } from '../../ui/use-format.ts';
import { failureWords } from '../../api/failures.ts';

const MAX_WORKER_BARS = 25;
const MAX_PHONES_NAMED = 6;
/** The library's own tick has a transform, which would undo the slant. */
const NAME_TICK = { fontSize: 12, fill: colours.muted };
const GROUP_NAMES = { worker: msg`Worker`, team: msg`Team`, block: msg`Block`, day: msg`Day` };
const FORMAT_NAMES = {
  xlsx: msg`Excel`,
  comma: msg`CSV with commas`,
  semicolon: msg`CSV with semicolons`,
};

function ExportMenu({ by, ...period }: Period & { by: ReportGroup }): ReactNode {
  const { t } = useLingui();
  const { locale } = useFormat();
  const exporting = useMutation({
    async mutationFn(chosen: { by: ReportGroup | 'bag'; format: (typeof EXPORT_FORMATS)[number] }) {
      const input = { query: { ...period, ...chosen, locale } };
      // A season's CSV is hundreds of megabytes, which the browser must stream to disk.
      if (chosen.format === 'xlsx') await download(officeRoutes.exportReport, input);
      else saveFrom(pathOf(officeRoutes.exportReport, input));
    },
    onError(error) {
      const isTooLong = error instanceof Refused && error.code === 'too_many_rows';
      const message = isTooLong
        ? t`An Excel export takes 50 000 rows. Choose fewer dates, or CSV.`
        : t(failureWords(error));
      notifications.show({ message, color: 'red', autoClose: 15_000, withCloseButton: false });
    },
  });
  const menu = (label: string, what: ReportGroup | 'bag'): ReactNode => (
    <Menu position="bottom-end" shadow="md" withInitialFocusPlaceholder={false}>
      <Menu.Target>
        <Button
          variant={what === 'bag' ? 'default' : 'filled'}
          leftSection={<Download size={18} />}
          loading={exporting.isPending && exporting.variables.by === what}
        >
          {label}
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        {EXPORT_FORMATS.map((format) => (
          <Menu.Item key={format} onClick={() => exporting.mutate({ by: what, format })}>
            {t(FORMAT_NAMES[format])}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
  return (
    <>
      {menu(t`Export every bag`, 'bag')}
      {menu(t`Export this report`, by)}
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
}: {
  rows: ReportRow[];
  total: { bags: number; kg: number };
  by: ReportGroup;
}): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const labelOf = ({ label }: ReportRow): string =>
    by === 'day' ? format.date(label, 'ddd D MMM') : label || t`No team`;
  const pathOfRow = ({ id }: ReportRow): string | false =>
    by === 'day' ? `/today?date=${id}` : by === 'worker' && `/workers/${id}`;
  const charted =
    by === 'worker' ? rows.toSorted((a, b) => b.kg - a.kg).slice(0, MAX_WORKER_BARS) : rows;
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
          ]}
        />
      </Panel>
    </>
  );
}

/** Any dates by worker, team, block or day, on screen and as files. */
export function ReportsPage(): ReactNode {
  const { t } = useLingui();
  const [[from, setFrom], [to, setTo]] = [useDate('from', 6), useDate('to')];
  const [wanted, setBy] = useParameter('by');
  const by = REPORT_GROUPS.find((group) => group === wanted) ?? 'worker';
  return (
    <Page title={t`Reports`} actions={<ExportMenu from={from} to={to} by={by} />}>
      <Group align="flex-end" gap="xs">
        <DateInput label={t`From`} maxDate={to} value={from} onChange={setFrom} />
        <DateInput label={t`To`} minDate={from} value={to} onChange={setTo} />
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
            <Report {...report} by={by} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
