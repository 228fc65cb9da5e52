import { addDays } from '@harvest/domain';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/ui/button.tsx';
import { CalendarDaysIcon, ChevronLeftIcon, ChevronRightIcon } from '@/ui/icons.ts';
import { Sheet } from '@/ui/sheet.tsx';
import { Row } from '@/ui/stack.tsx';
import { IconTap, Tap } from '@/ui/tap.tsx';
import { Text } from '@/ui/text.tsx';
import { colours, radius, space, tones } from '@/ui/theme.ts';

import { useFormat } from '../wording/use-format.ts';

/** Six weeks hold any month, and keep the sheet one height. */
const GRID_DAYS = 42;

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.xs },
  date: { flex: 1, alignItems: 'center' },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '14.28%', minWidth: 0, borderRadius: radius.control },
  today: { backgroundColor: tones.good.tint },
  chosen: { backgroundColor: tones.good.colour },
});

interface Props {
  date: string;
  today: string;
  onChoose: (date: string) => unknown;
}

function firstOfMonth(date: string): string {
  return `${date.slice(0, 8)}01`;
}

function Month({ date, today, onChoose }: Props): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const [first, setFirst] = useState(firstOfMonth(date));
  const start = addDays(first, -new Date(first).getUTCDay());
  const turn = (days: number) => (): void => {
    setFirst(firstOfMonth(addDays(first, days)));
  };
  const cell = (day: string): ReactNode => {
    const ink = firstOfMonth(day) === first ? colours.ink : colours.muted;
    return (
      <Tap
        key={day}
        aria-label={format.date(day)}
        onPress={() => onChoose(day)}
        style={[styles.cell, day === today && styles.today, day === date && styles.chosen]}
      >
        <Text
          centred
          variant={ink === colours.ink ? 'strong' : 'small'}
          colour={day === date ? colours.card : ink}
        >
          {Number(day.slice(8))}
        </Text>
      </Tap>
    );
  };
  return (
    <>
      <Row>
        <IconTap icon={ChevronLeftIcon} label={t`Previous month`} onPress={turn(-1)} />
        <Text variant="heading" centred fill>
          {format.month(first)}
        </Text>
        <IconTap icon={ChevronRightIcon} label={t`Next month`} onPress={turn(31)} />
      </Row>
      <View style={styles.grid}>
        {format.weekdays.map((weekday) => (
          <Text key={weekday} variant="tiny" muted centred style={styles.cell}>
            {weekday}
          </Text>
        ))}
        {Array.from({ length: GRID_DAYS }, (_, index) => cell(addDays(start, index)))}
      </View>
    </>
  );
}

/** A day back, a day on, or any date from a calendar. */
export function DateChooser({ date, today, onChoose }: Props): ReactNode {
  const { t } = useLingui();
  const shown = useFormat().date(date);
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => {
    setIsOpen(false);
  };
  const choose = (chosen: string): void => {
    close();
    onChoose(chosen);
  };
  return (
    <Row gap="none" style={styles.bar}>
      <IconTap
        icon={ChevronLeftIcon}
        label={t`Previous day`}
        onPress={() => onChoose(addDays(date, -1))}
      />
      <Tap
        style={styles.date}
        onPress={() => {
          setIsOpen(true);
        }}
      >
        <Row>
          <CalendarDaysIcon size={20} color={tones.good.colour} />
          <Text variant="heading" colour={tones.good.colour}>
            {date === today ? t`Today, ${shown}` : shown}
          </Text>
        </Row>
      </Tap>
      <IconTap
        icon={ChevronRightIcon}
        label={t`Next day`}
        onPress={() => onChoose(addDays(date, 1))}
      />
      {isOpen && (
        <Sheet
          title={t`Choose a date`}
          onClose={close}
          actions={
            <Button
              label={t`Today`}
              onPress={() => {
                choose(today);
              }}
            />
          }
        >
          <Month date={date} today={today} onChoose={choose} />
        </Sheet>
      )}
    </Row>
  );
}
