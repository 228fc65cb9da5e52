import { farmTime, minutesOf, timeOf } from '@harvest/domain';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';

import { useDay, useEngine } from '@/engine/hooks.ts';
import { Button } from '@/ui/button.tsx';
import { Column, Row } from '@/ui/stack.tsx';
import { Text } from '@/ui/text.tsx';

const LEAST_STEP = 5;
const STEPS_MINUTES = [60, 15, LEAST_STEP] as const;

export type ChosenTime = [time: string, step: (minutes: number) => void];

/** A time that stays inside two others, so that some hours are left. It starts at the one given, or at about now. */
export function useTime(given: string | null, after: string, before: string): ChosenTime {
  const { clock } = useEngine().ports;
  const { timeZone } = useDay().instruction;
  const [earliest, latest] = [minutesOf(after) + LEAST_STEP, minutesOf(before) - LEAST_STEP];
  const within = (minutes: number): number => Math.max(earliest, Math.min(minutes, latest));
  const [minutes, setMinutes] = useState(() => {
    const now = Math.round(minutesOf(farmTime(clock.nowMs(), timeZone)) / LEAST_STEP) * LEAST_STEP;
    const midway = Math.round((earliest + latest) / 120) * 60;
    const guess = now === within(now) ? now : midway;
    return within(given === null ? guess : minutesOf(given));
  });
  return [timeOf(minutes), (step) => setMinutes((shown) => within(shown + step))];
}

/** A time of day, set with keys that a glove can hit. */
export function TimeChooser({ chosen: [time, step] }: { chosen: ChosenTime }): ReactNode {
  const { t } = useLingui();
  return (
    <Column>
      <Text role="timer" aria-live="polite" variant="figure" centred digits>
        {time}
      </Text>
      {[-1, 1].map((sign) => (
        <Row key={sign}>
          {STEPS_MINUTES.map((minutes) => (
            <Button
              key={minutes}
              fill
              small
              label={sign < 0 ? t`−${minutes} min` : t`+${minutes} min`}
              onPress={() => step(sign * minutes)}
            />
          ))}
        </Row>
      ))}
    </Column>
  );
}
