import { farmTime, minutesOf, timeOf } from '@harvest/domain';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';

import { useDay, useEngine } from '@/engine/hooks.ts';
import { Button } from '@/ui/button.tsx';
import { Column, Row } from '@/ui/stack.tsx';
import { Text } from '@/ui/text.tsx';

const STEPS_MINUTES = [60, 15, 5] as const;

export type ChosenTime = [time: string, step: (minutes: number) => void];

/** A time that stays between two others. It starts at the one given, or else at about now. */
export function useTime(given: string | null, earliest: string, latest: string): ChosenTime {
  const { clock } = useEngine().ports;
  const { timeZone } = useDay().instruction;
  const within = (minutes: number): number =>
    Math.max(minutesOf(earliest), Math.min(minutes, minutesOf(latest)));
  const [minutes, setMinutes] = useState(() => {
    const now = minutesOf(farmTime(clock.nowMs(), timeZone));
    return within(given === null ? Math.round(now / 5) * 5 : minutesOf(given));
  });
  return [timeOf(minutes), (step) => setMinutes((before) => within(before + step))];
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
