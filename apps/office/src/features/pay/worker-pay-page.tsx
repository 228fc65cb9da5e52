import { kgFromGrams, type RouteReply } from '@harvest/domain';
import {
  floorCentsOf,
  officeRoutes,
  type OfficeRoutes,
  type PayLine,
  type Period,
} from '@harvest/domain/office';
import { useLingui } from '@lingui/react/macro';
import { Group, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';

import { useRead, useWho } from '../../api/hooks.ts';
import { DataTable } from '../../ui/data-table.tsx';
import { periodQuery, usePeriod, weekUpTo } from '../../ui/dates.tsx';
import { Loaded, Page, Panel, Pill, To } from '../../ui/page.tsx';
import { useFormat } from '../../ui/use-format.ts';
import { PayTotals, StatementMenu, useFigureColumns } from './pay-parts.tsx';
import { useRateWords } from './rate-words.ts';

function Working({ workerId, line: { working } }: { workerId: string; line: PayLine }): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const wordsOf = useRateWords();
  const minutes = working.parts.reduce((sum, part) => sum + part.minutes, 0);
  const floor = format.rand(floorCentsOf(minutes, working.minimumHourlyCents));
  return (
    <Stack gap={2} miw={220}>
      {working.parts.map(({ instructionId, blockName, rate, ...part }) => {
        const [hours, kg] = [
          format.round(part.minutes / 60),
          format.decimal(kgFromGrams(part.grams)),
        ];
        return (
          <div key={instructionId}>
            <To path={`/instructions/${instructionId}?show=bags&worker=${workerId}`}>
              {blockName}
            </To>{' '}
            {t`${hours} h, ${kg} kg`}
            <Text c="dimmed" fz={14}>
              {rate?.basis === 'hourly' && rate.perKgCents > 0
                ? `${wordsOf(rate)} (${format.decimal(kgFromGrams(part.targetGrams))} kg)`
                : wordsOf(rate)}
            </Text>
          </div>
        );
      })}
      <Text c="dimmed" fz={14}>{t`The day's minimum is ${floor}`}</Text>
    </Stack>
  );
}

function WorkerPay({
  workerId,
  workerNumber,
  name,
  lines,
  total,
  period,
}: RouteReply<OfficeRoutes['getWorkerPay']> & { period: Period }): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  return (
    <Page
      title={`${workerNumber} · ${name}`}
      subtitle={
        <To
          path={`/pay${periodQuery(period)}`}
        >{`${format.date(period.from)} – ${format.date(period.to)}`}</To>
      }
      actions={
        lines.length > 0 && <StatementMenu label={t`Statement`} workerId={workerId} {...period} />
      }
    >
      <PayTotals {...total} />
      <Panel title={t`By day, in rand`}>
        <DataTable
          rows={lines}
          keyOf={(line) => String(lines.indexOf(line))}
          empty={t`Nobody worked on these dates. Choose others.`}
          columns={[
            {
              title: t`Date`,
              cell: ({ date, isAdjustment }) => (
                <Group gap={4}>
                  {format.date(date, 'ddd\u00a0D\u00a0MMM')}
                  {isAdjustment && <Pill tone="waiting">{t`Adjustment`}</Pill>}
                </Group>
              ),
            },
            {
              title: t`Worked out from`,
              cell: (line) => <Working workerId={workerId} line={line} />,
            },
            ...useFigureColumns(lines),
          ]}
        />
      </Panel>
    </Page>
  );
}

/** One worker's pay, down to each day and from there to its bags. */
export function WorkerPayPage(): ReactNode {
  const { id = '' } = useParams();
  const { today } = useWho();
  const period = usePeriod(weekUpTo(today));
  return (
    <Loaded query={useRead(officeRoutes.getWorkerPay, { params: { id }, query: period })}>
      {(pay) => <WorkerPay {...pay} period={period} />}
    </Loaded>
  );
}
