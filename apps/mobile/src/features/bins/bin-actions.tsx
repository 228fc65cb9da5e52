import { MAX_BIN_NUMBER_LENGTH } from '@harvest/domain';
import type { BinRefusal } from '@harvest/field';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useSnapshot, useWorkspace } from '@/engine/hooks.ts';
import { useAction } from '@/engine/use-action.ts';
import { KeyboardReader } from '@/platform/keyboard-reader';
import { Button } from '@/ui/button.tsx';
import { Field } from '@/ui/field.tsx';
import { PackagePlusIcon, ScanLineIcon } from '@/ui/icons.ts';
import { Notice } from '@/ui/notice.tsx';
import { Sheet } from '@/ui/sheet.tsx';
import { Row } from '@/ui/stack.tsx';
import { IconTap } from '@/ui/tap.tsx';
import { colours, MAIN_ACTION_HEIGHT, radius, tones } from '@/ui/theme.ts';

import { Viewfinder } from '../camera/viewfinder.tsx';
import { FAILURES, useWords } from '../wording/failures.ts';

export const BIN_REFUSALS: Record<BinRefusal, MessageDescriptor> = {
  storage_failed: FAILURES.storage_failed,
  no_checkout: msg`Check the instruction out first`,
  bad_number: msg`That is not a bin number. A bin number has at most ${MAX_BIN_NUMBER_LENGTH} characters.`,
  same_bin: msg`That is the bin that you are filling now.`,
  bin_empty: msg`This bin has no bags yet.`,
  bin_full: msg`Somebody has just closed that bin.`,
};

const styles = StyleSheet.create({
  scan: {
    width: MAIN_ACTION_HEIGHT,
    alignSelf: 'stretch',
    borderWidth: 2,
    borderColor: tones.good.colour,
    borderRadius: radius.card,
    backgroundColor: colours.card,
  },
});

/** The number is shown before it is used, because the camera may have caught a picker's tag. */
export function BinNumberSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useLingui();
  const { bins } = useWorkspace();
  const [number, setNumber] = useState('');
  const { run, refusal } = useAction<BinRefusal>();
  const isEmpty = number.trim() === '';
  async function open(): Promise<void> {
    if (!isEmpty && (await run(() => bins.change(number)))) onClose();
  }
  return (
    <Sheet
      title={t`Scan bin number`}
      onClose={onClose}
      actions={
        <Button
          main
          label={t`Open this bin`}
          disabledBecause={isEmpty ? t`Scan or type its number` : null}
          onPress={open}
        />
      }
    >
      <KeyboardReader onCode={setNumber} />
      {isEmpty && (
        <Viewfinder
          tall
          prompt={t`Show the bin's label`}
          instead={t`Type the number instead.`}
          onCode={setNumber}
        />
      )}
      <Field
        large
        label={t`Bin number`}
        value={number}
        onChangeText={setNumber}
        onSubmitEditing={() => void open()}
        error={useWords(BIN_REFUSALS, refusal)}
        autoCapitalize="characters"
      />
    </Sheet>
  );
}

/** Opens the next bin, by the automatic number or a scanned one, and closes the current one. */
export function BinActions({ onScan }: { onScan: () => void }): ReactNode {
  const { t } = useLingui();
  const { bins } = useWorkspace();
  const hasBin = useSnapshot(bins.current) !== null;
  const number = useSnapshot(bins.nextNumber) ?? '';
  const { run, refusal } = useAction<BinRefusal>();
  return (
    <>
      <Notice slim tone="bad" text={useWords(BIN_REFUSALS, refusal)} />
      <Row>
        <Button
          main
          fill
          icon={PackagePlusIcon}
          label={hasBin ? t`Change bin` : t`Open bin ${number}`}
          onPress={() => run(() => bins.change())}
        />
        <IconTap
          icon={ScanLineIcon}
          label={t`Scan bin number`}
          colour={tones.good.colour}
          onPress={onScan}
          style={styles.scan}
        />
      </Row>
    </>
  );
}
