import type { UndoRefusal } from '@harvest/field';
import { useLingui } from '@lingui/react/macro';
import { Redirect, useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import {
  useDay,
  useEngine,
  useLaterSnapshot,
  useSnapshot,
  useWhileShown,
  useWorkspace,
} from '@/engine/hooks.ts';
import { useAction } from '@/engine/use-action.ts';
import { KeepAwake } from '@/platform/keep-awake';
import { KeyboardReader } from '@/platform/keyboard-reader';
import { Column } from '@/ui/stack.tsx';
import { FontScaleLimit } from '@/ui/text.tsx';
import { DENSE_FONT_SCALE, space } from '@/ui/theme.ts';

import { BinNumberSheet } from '../bins/bin-actions.tsx';
import { Viewfinder } from '../camera/viewfinder.tsx';
import { SimulatorPanel } from '../scale/simulator-panel.tsx';
import { BinStrip } from './bin-strip.tsx';
import { ManualWeightSheet, NumberSheet } from './entry-sheets.tsx';
import { MainAction, NextStep } from './main-action.tsx';
import { PickerCard } from './picker-card.tsx';
import { Questions, UndoRefused } from './questions.tsx';
import { RecordingNotices } from './recording-notices.tsx';
import { SavedCard, UndoneCard, UndoRow } from './saved-bags.tsx';
import { Tools } from './tools.tsx';
import { WeightCard } from './weight-card.tsx';

const styles = StyleSheet.create({
  form: { paddingHorizontal: space.m, paddingVertical: space.s },
  cards: { flexGrow: 1, gap: space.s },
});

type Entry = 'camera' | 'number' | 'weight' | 'bin' | null;

interface CardsProps {
  isHandsFree: boolean;
  camera: ReactNode;
  onManual: () => void;
}

/** Who is at the scale, or what has just happened there, and the weight. */
function Cards({ isHandsFree, camera, onManual }: CardsProps): ReactNode {
  const { recording } = useWorkspace();
  const picker = useSnapshot(recording.picker);
  const last = useSnapshot(recording.last);
  const { run, refusal, reset } = useAction<UndoRefusal>();
  const saved = last?.kind === 'saved' && (isHandsFree || last.undoEndsAtMs !== null) ? last : null;
  const undone = last?.kind === 'undone' ? last : null;
  const undoable = useLaterSnapshot(recording.undoable);
  const lastShown = useLaterSnapshot(recording.last);
  const isEarlier = ({ bagId }: { bagId: string }): boolean => bagId !== saved?.bagId;
  // The picker's confirmation is drawn first, and the button of the bag that it replaces later.
  const onCard = lastShown?.kind === 'saved' ? lastShown.bagId : null;
  const earlier = undoable.filter((bag) => isEarlier(bag) && bag.bagId !== onCard);
  const undo = (bagId: string): Promise<boolean> => run(() => recording.undo(bagId));
  return (
    // It scrolls only where large type and several notices leave no other way to keep Save in sight.
    <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.cards}>
      <SimulatorPanel />
      <RecordingNotices />
      {saved && (
        <SavedCard
          saved={saved}
          onUndo={undo}
          isLow={Boolean(camera) || undoable.some(isEarlier)}
          fills={!camera}
        />
      )}
      {undone && <UndoneCard {...undone} />}
      {(picker !== null || !(saved ?? undone ?? camera)) && <PickerCard picker={picker} />}
      {camera}
      <WeightCard isSlim={Boolean(saved ?? camera)} onManual={onManual} />
      <UndoRow bags={earlier} onUndo={undo} />
      {refusal !== null && refusal !== 'too_soon' && (
        <UndoRefused refusal={refusal} onClose={reset} />
      )}
    </ScrollView>
  );
}

function Form(): ReactNode {
  const { t } = useLingui();
  const { recording } = useWorkspace();
  const isHandsFree = useSnapshot(useEngine().device.preferences.handsFree.value) === true;
  const isShown = useIsFocused();
  const [entry, setEntry] = useState<Entry>(null);
  const torch = useState(false);
  const hasSheet = entry !== null && entry !== 'camera';
  useWhileShown(recording.attend);
  useEffect(() => (hasSheet ? recording.pause() : undefined), [hasSheet, recording]);

  const close = (): void => setEntry(null);
  function takeTag(code: string): void {
    recording.showTag(code);
    if (entry === 'camera') close();
  }

  // Android has one camera for all views, so the bin's sheet must have it to itself.
  const camera = isShown && entry !== 'bin' && (isHandsFree || entry === 'camera') && (
    <Viewfinder
      prompt={isHandsFree ? <NextStep /> : t`Show the tag`}
      instead={t`Use Enter number.`}
      onCode={takeTag}
      torch={torch}
    />
  );
  return (
    <Column fill style={styles.form}>
      {isShown && <KeepAwake />}
      {isShown && !hasSheet && <KeyboardReader onCode={takeTag} />}
      <Cards isHandsFree={isHandsFree} camera={camera} onManual={() => setEntry('weight')} />
      <Tools
        isScanning={entry === 'camera'}
        onScan={(isOn) => setEntry(isOn ? 'camera' : null)}
        onEnterNumber={() => setEntry('number')}
      />
      <MainAction onScanBin={() => setEntry('bin')} />
      {entry === 'number' && <NumberSheet onClose={close} />}
      {entry === 'weight' && <ManualWeightSheet onClose={close} />}
      {entry === 'bin' && <BinNumberSheet onClose={close} />}
      <Questions />
    </Column>
  );
}

/** The screen at the scale. The weight takes whatever room is left. */
export function RecordingScreen(): ReactNode {
  if (!useDay().isRecording) return <Redirect href="/overview" />;
  return (
    <FontScaleLimit value={DENSE_FONT_SCALE}>
      <BinStrip />
      <Form />
    </FontScaleLimit>
  );
}
