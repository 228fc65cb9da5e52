import type { Attendee, Marking, RollCallView } from '@harvest/field';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';

import { useDay, useWorkspace } from '@/engine/hooks.ts';
import { Button } from '@/ui/button.tsx';
import { CheckIcon, ClockIcon, LogOutIcon, UserRoundXIcon } from '@/ui/icons.ts';
import { Notice } from '@/ui/notice.tsx';
import { Sheet } from '@/ui/sheet.tsx';
import { Text } from '@/ui/text.tsx';

import { useMarking } from './marking.tsx';
import { TimeChooser, useTime } from './time-chooser.tsx';

interface Props {
  attendee: Attendee;
  onClose: () => void;
}

function SetByOffice(): ReactNode {
  const { t } = useLingui();
  return (
    <Notice
      tone="plain"
      text={t`The office has set these hours. Only the office can change them.`}
    />
  );
}

interface ContradictionProps {
  workerId: string | null;
  isStart: boolean;
  time: string;
}

/** A time that the bags contradict would dock hours that were worked. */
function Contradiction({ workerId, isStart, time }: ContradictionProps): ReactNode {
  const { t } = useLingui();
  const { first = time, last = time } = useWorkspace().rollCall.bagTimesOf(workerId) ?? {};
  const weighedAt = isStart ? first : last;
  const isOutside = isStart ? first < time : last > time;
  return (
    <Notice slim tone="waiting" text={isOutside ? t`A bag was weighed at ${weighedAt}.` : null} />
  );
}

function TimeSheet({
  attendee,
  edge,
  onClose,
}: Props & { edge: 'startTime' | 'endTime' }): ReactNode {
  const { t } = useLingui();
  const { rollCall } = useWorkspace();
  const { workdayStart, workdayEnd } = useDay().instruction;
  const [mark, failure] = useMarking(onClose);
  const { worker, startTime, endTime } = attendee;
  const isLate = edge === 'startTime';
  const chosen = useTime(
    attendee[edge],
    (isLate ? null : startTime) ?? workdayStart,
    (isLate ? endTime : null) ?? workdayEnd,
  );
  const [time] = chosen;
  const marking = { present: true, startTime, endTime, [edge]: time };
  return (
    <Sheet
      title={worker.name}
      onClose={onClose}
      actions={
        <Button
          main
          label={isLate ? t`Came at ${time}` : t`Left at ${time}`}
          onPress={() => mark(() => rollCall.mark(worker.id, marking))}
        />
      }
    >
      <Contradiction workerId={worker.id} isStart={isLate} time={time} />
      <TimeChooser chosen={chosen} />
      {failure}
    </Sheet>
  );
}

/** What can be said of one worker. */
export function MarkSheet({ attendee, onClose }: Props): ReactNode {
  const { t } = useLingui();
  const { rollCall } = useWorkspace();
  const [mark, failure] = useMarking(onClose);
  const [edge, setEdge] = useState<'startTime' | 'endTime' | null>(null);
  if (edge !== null) return <TimeSheet attendee={attendee} edge={edge} onClose={onClose} />;
  const { worker, hasBags, isCorrected } = attendee;
  function markAllDay(present: boolean): Promise<void> {
    const marking: Marking = { present, startTime: null, endTime: null };
    return mark(() => rollCall.mark(worker.id, marking));
  }
  const choices = (
    <>
      <Button
        look="danger"
        icon={UserRoundXIcon}
        label={t`Absent`}
        disabledBecause={hasBags ? t`A worker with a bag was present` : null}
        onPress={() => markAllDay(false)}
      />
      <Button icon={ClockIcon} label={t`Came late`} onPress={() => setEdge('startTime')} />
      <Button icon={LogOutIcon} label={t`Left early`} onPress={() => setEdge('endTime')} />
      <Button icon={CheckIcon} label={t`Present all day`} onPress={() => markAllDay(true)} />
    </>
  );
  return (
    <Sheet title={worker.name} onClose={onClose} actions={!isCorrected && choices}>
      {isCorrected && <SetByOffice />}
      {failure}
    </Sheet>
  );
}

/** When rain stopped everybody's work. */
export function RainSheet({
  view: { rainTime, isRainCorrected },
  onClose,
}: {
  view: RollCallView;
  onClose: () => void;
}): ReactNode {
  const { t } = useLingui();
  const { rollCall } = useWorkspace();
  const { workdayStart, workdayEnd } = useDay().instruction;
  const [mark, failure] = useMarking(onClose);
  const chosen = useTime(rainTime, workdayStart, workdayEnd);
  const [time] = chosen;
  const actions = (
    <>
      {rainTime !== null && (
        <Button label={t`Work went on`} onPress={() => mark(() => rollCall.markRain(null))} />
      )}
      <Button
        main
        label={t`Stopped at ${time}`}
        onPress={() => mark(() => rollCall.markRain(time))}
      />
    </>
  );
  return (
    <Sheet title={t`Rain stopped work`} onClose={onClose} actions={!isRainCorrected && actions}>
      {isRainCorrected ? (
        <SetByOffice />
      ) : (
        <>
          <Contradiction workerId={null} isStart={false} time={time} />
          <Text muted>{t`Everybody's hours end at this time.`}</Text>
          <TimeChooser chosen={chosen} />
        </>
      )}
      {failure}
    </Sheet>
  );
}
