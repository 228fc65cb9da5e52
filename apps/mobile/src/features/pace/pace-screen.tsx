import { formatWholeKg, paceBand, pacePercent } from '@harvest/domain';
import type { Pace, TeamPace, WorkerPace } from '@harvest/domain';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useSnapshot, useWhileShown, useWorkspace } from '@/engine/hooks.ts';
import { Bar } from '@/ui/bar.tsx';
import { Empty } from '@/ui/empty.tsx';
import { ChartNoAxesColumnIcon } from '@/ui/icons.ts';
import { ListBody } from '@/ui/page.tsx';
import { Pill } from '@/ui/pill.tsx';
import { CardPart, Column, Row } from '@/ui/stack.tsx';
import { Text } from '@/ui/text.tsx';
import { tones, type Tone } from '@/ui/theme.ts';

import { LastSynced } from '../day/last-synced.tsx';
import { Fetching, useIsUnfetched } from '../day/first-fetch.tsx';
import { useFormat } from '../wording/use-format.ts';

const BAND_TONES = { on_target: 'good', behind: 'waiting', far_behind: 'bad' } as const;

const styles = StyleSheet.create({
  head: { justifyContent: 'space-between', flexWrap: 'wrap', rowGap: 0 },
  worker: { alignItems: 'flex-start' },
  rank: { minWidth: 20 },
  percent: { minWidth: 46, textAlign: 'right' },
});

type Line = { team: TeamPace } | { worker: WorkerPace; isLast: boolean };

function linesOf({ teams }: Pace): Line[] {
  return teams.flatMap((team) => [
    { team },
    ...team.workers.map((worker) => ({ worker, isLast: worker === team.workers.at(-1) })),
  ]);
}

function judge(pace: number | null): { tone: Tone; percent: string } {
  if (pace === null) return { tone: 'plain', percent: '–' };
  return { tone: BAND_TONES[paceBand(pace)], percent: `${String(pacePercent(pace))}%` };
}

function Kilograms({ kg }: { kg: string }): ReactNode {
  return (
    <Text variant="small" muted>
      <Text variant="strong">{kg}</Text>
      {' kg'}
    </Text>
  );
}

function TeamLine({ team }: { team: TeamPace }): ReactNode {
  const { t } = useLingui();
  const { tone, percent } = judge(team.pace);
  return (
    <CardPart isFirst>
      <Row>
        <Text role="heading" variant="heading" fill>
          {team.team?.name ?? t`No team`}
        </Text>
        <Kilograms kg={formatWholeKg(team.grams)} />
        <Pill tone={tone} label={percent} />
      </Row>
    </CardPart>
  );
}

function WorkerLine({
  line,
  pace,
}: {
  line: Extract<Line, { worker: unknown }>;
  pace: Pace;
}): ReactNode {
  const format = useFormat();
  const { worker, rank, grams } = line.worker;
  const { tone, percent } = judge(line.worker.pace);
  return (
    <CardPart role="group" aria-label={worker.name} isLast={line.isLast}>
      <Row style={styles.worker}>
        <Text muted digits style={styles.rank}>
          {rank}
        </Text>
        <Column fill gap="xs">
          <Row style={styles.worker}>
            <Text variant="strong" fill>
              {worker.name}
            </Text>
            <Kilograms kg={format.kg(grams)} />
            <Text variant="strong" colour={tones[tone].colour} style={styles.percent}>
              {percent}
            </Text>
          </Row>
          <Bar
            tone={tone}
            fraction={grams / pace.targetGrams}
            markAt={pace.expectedGrams / pace.targetGrams}
          />
        </Column>
      </Row>
    </CardPart>
  );
}

/** One ranking of every phone's bags, against the target so far. */
export function PaceScreen(): ReactNode {
  const { t } = useLingui();
  const { instructions } = useWorkspace();
  const pace = useSnapshot(instructions.pace);
  useWhileShown(instructions.watchActive);
  if (useIsUnfetched()) return <Fetching />;
  if (pace === null) return null;
  const expected = formatWholeKg(pace.expectedGrams);
  return (
    <ListBody
      head={
        <Row style={styles.head}>
          <Text variant="label" muted>
            {pace.expectedGrams > 0
              ? t`Expected now ${expected} kg`
              : t`The workday has not started`}
          </Text>
          <LastSynced />
        </Row>
      }
      data={linesOf(pace)}
      keyExtractor={(line) =>
        'team' in line ? `team-${line.team.team?.id ?? ''}` : line.worker.worker.id
      }
      getItemType={(line) => Number('team' in line)}
      renderItem={({ item }) =>
        'team' in item ? <TeamLine team={item.team} /> : <WorkerLine line={item} pace={pace} />
      }
      empty={
        <Empty
          icon={ChartNoAxesColumnIcon}
          title={t`Nobody to rank yet`}
          advice={t`Pickers appear here with their first bag.`}
        />
      }
    />
  );
}
