import type { UndoRefusal } from '@harvest/field';
import { useLingui } from '@lingui/react/macro';
import { Redirect, useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useDay, useEngine, useSnapshot, useWhileShown, useWorkspace } from '@/engine/hooks.ts';
import { useAction } from '@/engine/use-action.ts';
import { KeepAwake } from '@/platform/keep-awake';
import { KeyboardReader } from '@/platform/keyboard-reader';
import { Button } from '@/ui/button.tsx';
import { KeyboardIcon, ScanLineIcon, XIcon } from '@/ui/icons.ts';
import { Column, Row } from '@/ui/stack.tsx';
import { FontScaleLimit } from '@/ui/text.tsx';
import { DENSE_FONT_SCALE, space } from '@/ui/theme.ts';

import { Viewfinder } from '../camera/viewfinder.tsx';
import { SimulatorPanel } from '../scale/simulator-panel.tsx';
import { BinStrip } from './bin-strip.tsx';
import { ManualWeightSheet, NumberSheet } from './entry-sheets.tsx';
import { HandsFreeToggle } from './hands-free-toggle.tsx';
import { MainAction } from './main-action.tsx';
import { PickerCard } from './picker-card.tsx';
import { Questions, UndoRefused } from './questions.tsx';
import { RecordingNotices } from './recording-notices.tsx';
import { SavedCard, UndoRow } from './saved-bags.tsx';
import { WeightCard } from './weight-card.tsx';

const styles = StyleSheet.create({
  form: { paddingHorizontal: space.m, paddingVertical: space.s, overflow: 'hidden' },
});

type Entry = 'camera' | 'number' | 'weight' | null;

function Form(): ReactNode {
  const { t } = useLingui();
  const { recording } = useWorkspace();
  const isHandsFree = useSnapshot(useEngine().device.preferences.handsFree.value) === true;
  const picker = useSnapshot(recording.picker);
  const recent = useSnapshot(recording.recent);
  const isShown = useIsFocused();
  const [entry, setEntry] = useState<Entry>(null);
  const undoing = useAction<UndoRefusal>();
  const torch = useState(false);
  useWhileShown(recording.attend);

  const open = (next: Entry) => (): void => {
    setEntry(next);
  };
  function takeTag(code: string): void {
    recording.showTag(code);
    if (entry === 'camera') setEntry(null);
  }

  const isTyping = entry === 'number' || entry === 'weight';
  const hasCamera = isHandsFree || entry === 'camera';
  const [last] = recent;
  const isLastShown = picker === null && (isHandsFree || last?.undoEndsAtMs !== null);
  const saved = isLastShown ? last : undefined;
  const undoable = recent.filter((bag) => bag !== saved && bag.undoEndsAtMs !== null);
  const undo = (bagId: string): Promise<boolean> => undoing.run(() => recording.undo(bagId));
  return (
    <Column fill style={styles.form}>
      {isShown && <KeepAwake />}
      {isShown && !isTyping && <KeyboardReader onCode={takeTag} />}
      <SimulatorPanel />
      <RecordingNotices />
      {saved && (
        <SavedCard
          saved={saved}
          onUndo={undo}
          isLow={hasCamera || undoable.length > 0}
          fills={!hasCamera}
        />
      )}
      {(picker !== null || (!saved && !hasCamera)) && <PickerCard picker={picker} />}
      <UndoRow bags={undoable} onUndo={undo} />
      {hasCamera && isShown && (
        <Viewfinder
          prompt={isHandsFree ? t`Show the next tag` : t`Show the tag`}
          instead={t`Use Enter number.`}
          onCode={isTyping ? () => undefined : takeTag}
          torch={torch}
        />
      )}
      <WeightCard isSlim={hasCamera || saved !== undefined} onManual={open('weight')} />
      <Row>
        {isHandsFree && <HandsFreeToggle />}
        {!isHandsFree && hasCamera && (
          <Button fill icon={XIcon} label={t`Stop scanning`} onPress={open(null)} />
        )}
        {!hasCamera && (
          <Button fill icon={ScanLineIcon} label={t`Scan tag`} onPress={open('camera')} />
        )}
        <Button fill icon={KeyboardIcon} label={t`Enter number`} onPress={open('number')} />
      </Row>
      <MainAction />
      {entry === 'number' && <NumberSheet onClose={open(null)} />}
      {entry === 'weight' && <ManualWeightSheet onClose={open(null)} />}
      <Questions />
      {undoing.refusal && <UndoRefused refusal={undoing.refusal} onClose={undoing.reset} />}
    </Column>
  );
}

/** The screen at the scale. It never scrolls: the weight takes whatever room is left. */
export function RecordingScreen(): ReactNode {
  if (!useDay().isRecording) return <Redirect href="/overview" />;
  return (
    <FontScaleLimit value={DENSE_FONT_SCALE}>
      <BinStrip />
      <Form />
    </FontScaleLimit>
  );
}
