import { UNDO_WINDOW_MS, type SavedBag } from '@harvest/field';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useEngine } from '@/engine/hooks.ts';
import { Button } from '@/ui/button.tsx';
import { CheckIcon, Undo2Icon } from '@/ui/icons.ts';
import { Notice } from '@/ui/notice.tsx';
import { Column, Row } from '@/ui/stack.tsx';
import { Tap } from '@/ui/tap.tsx';
import { Text } from '@/ui/text.tsx';
import { colours, radius, space, tones } from '@/ui/theme.ts';

import { useFormat } from '../wording/use-format.ts';
import { BigWeight } from './big-weight.tsx';
import { LargeName } from './picker-card.tsx';

const styles = StyleSheet.create({
  card: {
    backgroundColor: tones.good.colour,
    borderRadius: radius.card,
    paddingHorizontal: space.m + 2,
    paddingVertical: space.s,
    justifyContent: 'space-evenly',
  },
  fills: { flexGrow: 1 },
  spread: { justifyContent: 'space-between' },
  // Of one width, so that none moves under a thumb when the oldest runs out.
  chip: {
    flexBasis: '32.5%',
    flexShrink: 1,
    paddingHorizontal: space.s,
    borderWidth: 2,
    borderColor: tones.good.colour,
    borderRadius: radius.control,
    backgroundColor: colours.card,
  },
});

type OnUndo = (bagId: string) => unknown;

function useSecondsLeft(endsAtMs: number): number {
  const { clock } = useEngine().ports;
  const [nowMs, setNowMs] = useState(() => clock.elapsedMs());
  useEffect(
    () =>
      clock.after(Math.max((endsAtMs - clock.elapsedMs()) % 1000, 50), () => {
        setNowMs(clock.elapsedMs());
      }),
    [clock, endsAtMs, nowMs],
  );
  // The next bag's window can begin between two ticks.
  const leftMs = Math.min(endsAtMs - nowMs, UNDO_WINDOW_MS);
  return Math.max(Math.ceil(leftMs / 1000), 0);
}

interface UndoProps {
  saved: SavedBag;
  endsAtMs: number;
  onUndo: OnUndo;
}

function UndoButton({ saved, endsAtMs, onUndo }: UndoProps): ReactNode {
  const { t } = useLingui();
  const seconds = useSecondsLeft(endsAtMs);
  const { name } = saved.worker;
  const label = t`Undo ${seconds}`;
  return (
    <Button
      look="white"
      icon={Undo2Icon}
      label={label}
      name={`${label} ${name}`}
      onPress={() => onUndo(saved.bagId)}
    />
  );
}

function UndoChip({ saved, endsAtMs, onUndo }: UndoProps): ReactNode {
  const { t } = useLingui();
  const seconds = useSecondsLeft(endsAtMs);
  const { name } = saved.worker;
  return (
    <Tap onPress={() => onUndo(saved.bagId)} style={styles.chip}>
      <Row gap="xs">
        <Undo2Icon size={16} color={tones.good.colour} />
        <Text variant="tiny" colour={tones.good.colour}>{t`Undo ${seconds}`}</Text>
      </Row>
      <Text variant="tiny" numberOfLines={2}>
        {name}
      </Text>
    </Tap>
  );
}

interface CardProps {
  saved: SavedBag;
  onUndo: OnUndo;
  /** Shares the screen with the camera or with other bags, and so needs as little height as it can. */
  isLow: boolean;
  fills: boolean;
}

/** What the picker sees after a save: her name, the weight, and her day so far. */
export function SavedCard({ saved, onUndo, isLow, fills }: CardProps): ReactNode {
  const { t } = useLingui();
  const format = useFormat();
  const { worker, undoEndsAtMs } = saved;
  const [total, bags] = [format.kg(saved.total.grams), saved.total.bags];
  const weight = (
    <BigWeight kg={format.kg(saved.weightGrams)} size={isLow ? 44 : 60} colour={colours.card} />
  );
  const undo = undoEndsAtMs !== null && (
    <UndoButton saved={saved} endsAtMs={undoEndsAtMs} onUndo={onUndo} />
  );
  const today = <Text variant="heading" colour={colours.card}>{t`Today ${total} kg`}</Text>;
  const count = (
    <Text colour={colours.card}>{t`${plural(bags, { one: '# bag', other: '# bags' })}`}</Text>
  );
  return (
    <Column
      role="status"
      aria-label={t`Saved`}
      gap="none"
      style={[styles.card, fills && styles.fills]}
    >
      <Row>
        <CheckIcon size={26} color={colours.card} />
        <Column fill>
          <LargeName name={worker.name} colour={colours.card} />
        </Column>
      </Row>
      {isLow ? (
        <>
          <Row gap="none" style={styles.spread}>
            {weight}
            {undo}
          </Row>
          <Row style={styles.spread}>
            {today}
            {count}
          </Row>
        </>
      ) : (
        <>
          {weight}
          <Row>
            <Column fill gap="none">
              {today}
              {count}
            </Column>
            {undo}
          </Row>
        </>
      )}
    </Column>
  );
}

/** The earlier bags that can still be undone, each under its picker's name. */
export function UndoRow({ bags, onUndo }: { bags: SavedBag[]; onUndo: OnUndo }): ReactNode {
  if (bags.length === 0) return null;
  return (
    <Row gap="xs">
      {bags.map(
        (saved) =>
          saved.undoEndsAtMs !== null && (
            <UndoChip
              key={saved.bagId}
              saved={saved}
              endsAtMs={saved.undoEndsAtMs}
              onUndo={onUndo}
            />
          ),
      )}
    </Row>
  );
}

/** Takes the saved bag's place after Undo, so that it is plain which bag has gone. */
export function UndoneCard({
  worker: { name },
  weightGrams,
}: Pick<SavedBag, 'worker' | 'weightGrams'>): ReactNode {
  const { t } = useLingui();
  const kg = useFormat().kg(weightGrams);
  return <Notice tone="waiting" icon={Undo2Icon} text={t`Undone: ${kg} kg of ${name}`} />;
}
