import { formatCount, isOpenCheckout } from '@harvest/domain';
import { officeRoutes, SILENT_AFTER_MS, type Today } from '@harvest/domain/office';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { CompositeChart } from '@mantine/charts';
import { Grid, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';

import { useRead, useSeesPay } from '../../api/hooks.ts';
import { colours, tones } from '../../theme.ts';
import { DataTable } from '../../ui/data-table.tsx';
import { DateChooser, useDate } from '../../ui/dates.tsx';
import { Empty, Figures, Loaded, Page, Panel, Pill, To } from '../../ui/page.tsx';
import { useCounts } from '../../ui/use-counts.ts';
import { useFormat } from '../../ui/use-format.ts';
import { PaceBar, paceOf, paceText, PhoneState } from '../instructions/progress-parts.tsx';
import { TopUpsPanel } from '../pay/top-ups-panel.tsx';
import { isSilent } from '../people/last-heard.tsx';
import { BagMap } from './bag-map.tsx';
import { Checklist } from './checklist.tsx';

function DayFigures({ instructions, now }: Today): ReactNode {
  const { t } = useLingui();
  const [format, counts] = [useFormat(), useCounts()];
  const sum = (valueOf: (each: Today['instructions'][number]) => number): number =>
    instructions.reduce((all, each) => all + valueOf(each), 0);
  const phones = instructions.flatMap(({ checkouts }) => checkouts.filter(isOpenCheckout));
  const [heard, out] = [
    phones.filter(({ lastHeardAt }) => !isSilent(lastHeardAt, now)).length,
    phones.length,
  ];
  const [target, minutes] = [format.weight(sum((each) => each.targetKg)), SILENT_AFTER_MS / 60_000];
  return (
    <Figures
      figures={[
        [format.weight(sum((each) => each.picked.kg)), t`picked of ${target}`],
        [paceText(paceOf(instructions)), t`of the pace to target`],
        counts.bins(sum((each) => each.bins)),
        out === 0
          ? ['0', t`phones still out`]
          : [
              t`${heard} of ${out}`,
              t`${plural(out, { one: 'phone', other: 'phones' })} heard from in ${minutes} min`,
            ],
      ]}
    />
  );
}

function Curve({ curve }: Today): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const timeAt = (atMs: unknown): string => curve.find((point) => point.atMs === atMs)?.time ?? '';
  return (
    <CompositeChart
      h={244}
      data={curve}
      dataKey="atMs"
      curveType="linear"
      withDots={false}
      strokeDasharray="0"
      tickLine="none"
      textColor={colours.muted}
      gridColor={tones.plain.tint}
      valueFormatter={format.weight}
      xAxisProps={{
        type: 'number',
        domain: ['dataMin', 'dataMax'],
        ticks: curve.filter(({ time }) => time.endsWith(':00')).map(({ atMs }) => atMs),
        tickFormatter: timeAt,
      }}
      tooltipProps={{ labelFormatter: timeAt }}
      composedChartProps={{ title: t`Picked against target` }}
      areaProps={{ strokeWidth: 3, connectNulls: false, fillOpacity: 0.14 }}
      lineProps={{ strokeWidth: 1 }}
      series={[
        { name: 'pickedKg', label: t`Picked`, color: tones.good.colour, type: 'area' },
        {
          name: 'targetKg',
          label: t`Target`,
          color: colours.muted,
          type: 'line',
          strokeDasharray: '5 4',
        },
      ]}
    />
  );
}

function Instructions({ instructions, now }: Today): ReactNode {
  const { t } = useLingui();
  return (
    <DataTable
      rows={instructions}
      keyOf={({ instruction }) => instruction.id}
      empty={null}
      columns={[
        {
          title: t`Block`,
          cell: ({ instruction }) => (
            <To path={`/instructions/${instruction.id}`}>{instruction.blockName}</To>
          ),
        },
        { title: t`Crop`, cell: ({ instruction }) => instruction.crop },
        { title: t`Workers`, cell: ({ workers }) => workers, numeric: true },
        {
          title: t`Picked kg`,
          cell: ({ picked }) => <b>{formatCount(Math.floor(picked.kg))}</b>,
          numeric: true,
        },
        { title: t`Pace`, cell: (each) => <PaceBar pace={paceOf([each])} /> },
        {
          title: t`Supervisor`,
          cell: ({ checkouts }) => (
            <Stack gap={4}>
              {checkouts.map(({ id, supervisorName }) => (
                <Text key={id} inherit lh="26px" truncate>
                  {supervisorName}
                </Text>
              ))}
            </Stack>
          ),
        },
        {
          title: t`Phone`,
          cell: ({ checkouts }) => (
            <Stack gap={4}>
              {checkouts.length === 0 && <Pill tone="plain">{t`Not checked out`}</Pill>}
              {checkouts.map((checkout) => (
                <PhoneState key={checkout.id} checkout={checkout} now={now} />
              ))}
            </Stack>
          ),
        },
      ]}
    />
  );
}

function Harvest(today: Today): ReactNode {
  const { t } = useLingui();
  if (today.instructions.length === 0) {
    return (
      <Panel>
        <Empty>{t`No instructions for this date. The harvest shows here once there is one.`}</Empty>
      </Panel>
    );
  }
  return (
    <>
      <DayFigures {...today} />
      <Grid gap={14}>
        <Grid.Col span={{ base: 12, md: 7 }}>
          <Panel title={t`Picked against target`}>
            <Curve {...today} />
          </Panel>
        </Grid.Col>
        <Grid.Col span={{ base: 12, md: 5 }} display="grid">
          <Panel title={t`Where the bags were picked`}>
            <BagMap {...today} />
          </Panel>
        </Grid.Col>
      </Grid>
      <Panel>
        <Instructions {...today} />
      </Panel>
    </>
  );
}

/** The day's harvest at a glance, refreshing itself. */
export function TodayPage(): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const [date] = useDate();
  const query = useRead(officeRoutes.getToday, { query: { date } }, 'live');
  const showsTopUps = useSeesPay() && Boolean(query.data?.instructions.length);
  const time = query.data ? format.time(query.data.now) : '';
  const actions = (
    <>
      {query.data && <Text c="dimmed" fz={15} mr="xs">{t`Updated ${time}`}</Text>}
      <DateChooser />
    </>
  );
  return (
    <Page title={format.date(date, 'dddd D MMMM')} actions={actions}>
      <Checklist />
      <Loaded query={query}>{(today) => <Harvest {...today} />}</Loaded>
      {showsTopUps && <TopUpsPanel date={date} />}
    </Page>
  );
}
