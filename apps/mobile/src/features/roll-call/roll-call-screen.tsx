import type { Attendee, RollCallView } from '@harvest/field';
import { useLingui } from '@lingui/react/macro';
import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useDay, useSnapshot, useWorkspace } from '@/engine/hooks.ts';
import { Button } from '@/ui/button.tsx';
import { Empty } from '@/ui/empty.tsx';
import { CheckIcon, ClockIcon, CloudRainIcon, UserRoundXIcon, UsersRoundIcon } from '@/ui/icons.ts';
import { Notice } from '@/ui/notice.tsx';
import { Actions, ListBody } from '@/ui/page.tsx';
import { Pill } from '@/ui/pill.tsx';
import { CardPart, Column, Row } from '@/ui/stack.tsx';
import { Tap } from '@/ui/tap.tsx';
import { Text } from '@/ui/text.tsx';

import { WorkerSearch } from '../bags/worker-search.tsx';
import { useFormat } from '../wording/use-format.ts';
import { MarkSheet, RainSheet } from './mark-sheets.tsx';
import { useMarking } from './marking.tsx';

const styles = StyleSheet.create({ line: { paddingVertical: 2 }, state: { maxWidth: '55%' } });

type Group = RollCallView['teams'][number];
type Line = Group | { attendee: Attendee; isLast: boolean };

function linesOf({ teams }: RollCallView, isSought: (attendee: Attendee) => boolean): Line[] {
  return teams.flatMap((group) => {
    const shown = group.attendees.filter(isSought);
    const lines = shown.map((attendee) => ({ attendee, isLast: attendee === shown.at(-1) }));
    return shown.length === 0 ? [] : [group, ...lines];
  });
}

function StatePill({ attendee: { state, startTime, endTime } }: { attendee: Attendee }): ReactNode {
  const { t } = useLingui();
  const { workdayStart, workdayEnd } = useDay().instruction;
  const [start, end] = [startTime ?? workdayStart, endTime ?? workdayEnd];
  if (state === 'unmarked') return <Pill tone="plain" label={t`Not marked`} />;
  if (state === 'absent') return <Pill tone="bad" icon={UserRoundXIcon} label={t`Absent`} />;
  if (start === workdayStart && end === workdayEnd)
    return <Pill tone="good" icon={CheckIcon} label={t`Present`} />;
  return <Pill tone="waiting" icon={ClockIcon} label={`${start}–${end}`} />;
}

function WorkerLine({
  attendee,
  isLast,
  onPress,
}: Exclude<Line, Group> & { onPress: () => void }): ReactNode {
  const { name, workerNumber } = attendee.worker;
  return (
    <CardPart isLast={isLast} style={styles.line}>
      <Tap onPress={onPress}>
        <Row>
          <Column fill gap="none">
            <Text variant="strong">{name}</Text>
            <Text variant="small" muted>
              {workerNumber}
            </Text>
          </Column>
          <Row style={styles.state}>
            <StatePill attendee={attendee} />
          </Row>
        </Row>
      </Tap>
    </CardPart>
  );
}

function TeamLine({
  team,
  attendees,
  isOneOfSeveral,
}: Group & { isOneOfSeveral: boolean }): ReactNode {
  const { t } = useLingui();
  const { rollCall } = useWorkspace();
  const [mark, failure] = useMarking();
  const name = team?.name ?? t`No team`;
  const isOpen = isOneOfSeveral && attendees.some(({ state }) => state === 'unmarked');
  return (
    <CardPart isFirst style={isOpen && styles.line}>
      <Row>
        <Text role="heading" variant="heading" fill>
          {name}
        </Text>
        {team !== null && isOpen && (
          <Button
            look="quiet"
            small
            label={t`All present`}
            name={`${t`All present`}, ${name}`}
            onPress={() => mark(() => rollCall.markRestPresent(team.id))}
          />
        )}
      </Row>
      {failure}
    </CardPart>
  );
}

function Standing({ view, onRain }: { view: RollCallView; onRain: () => void }): ReactNode {
  const { t } = useLingui();
  const { present, absent, rainTime: time } = view;
  const { date: workDate } = useDay().instruction;
  const isToday = useSnapshot(useWorkspace().today) === workDate;
  const date = useFormat().date(workDate);
  return (
    <>
      <Notice
        tone="waiting"
        text={isToday ? null : t`This is the roll call of ${date}, not of today.`}
      />
      <Row>
        <Text role="status" variant="strong" fill>{t`${present} present, ${absent} absent`}</Text>
        {time === null && <Button icon={CloudRainIcon} label={t`Rain`} onPress={onRain} />}
      </Row>
      {time !== null && (
        <Notice
          tone="waiting"
          icon={CloudRainIcon}
          text={t`Rain stopped work at ${time}`}
          onPress={onRain}
        />
      )}
    </>
  );
}

/** Who is at work. One tap marks everybody, and then only the exceptions need one. */
export function RollCallScreen(): ReactNode {
  const { t } = useLingui();
  const { rollCall } = useWorkspace();
  const { isRecording, roster } = useDay();
  const view = useSnapshot(rollCall.view);
  const [mark, failure] = useMarking();
  const [text, setText] = useState('');
  const [sheet, setSheet] = useState<Attendee | 'rain' | null>(null);
  if (!isRecording || view === null) return <Redirect href="/overview" />;
  const sought = new Set(roster.search(text).map(({ id }) => id));
  const close = (): void => setSheet(null);
  return (
    <>
      <ListBody
        head={
          <>
            <Standing view={view} onRain={() => setSheet('rain')} />
            <WorkerSearch text={text} onChange={setText} />
          </>
        }
        data={linesOf(view, ({ worker }) => text.trim() === '' || sought.has(worker.id))}
        keyExtractor={(line) =>
          'team' in line ? `team-${line.team?.id ?? ''}` : line.attendee.worker.id
        }
        getItemType={(line) => Number('team' in line)}
        renderItem={({ item }) =>
          'team' in item ? (
            <TeamLine {...item} isOneOfSeveral={view.teams.length > 1} />
          ) : (
            <WorkerLine {...item} onPress={() => setSheet(item.attendee)} />
          )
        }
        empty={
          <Empty
            icon={UsersRoundIcon}
            title={t`Nobody found`}
            advice={t`The instruction's teams are listed here, and anybody else who has a bag.`}
          />
        }
      />
      {view.unmarked > 0 && (
        <Actions>
          {failure}
          <Button
            main
            label={
              view.present + view.absent === 0 ? t`Everybody is present` : t`The rest are present`
            }
            onPress={() => mark(() => rollCall.markRestPresent())}
          />
        </Actions>
      )}
      {sheet === 'rain' && <RainSheet view={view} onClose={close} />}
      {sheet !== null && sheet !== 'rain' && <MarkSheet attendee={sheet} onClose={close} />}
    </>
  );
}
