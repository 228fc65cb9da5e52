import { MAX_ID_LENGTH } from '@harvest/domain';
import type { ManualWeightFault } from '@harvest/field';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState, type ComponentProps, type ReactNode } from 'react';

import { useDay, useWorkspace } from '@/engine/hooks.ts';
import { Button } from '@/ui/button.tsx';
import { Field } from '@/ui/field.tsx';
import { Keypad } from '@/ui/keypad.tsx';
import { Sheet } from '@/ui/sheet.tsx';
import { Text } from '@/ui/text.tsx';

import { FAILURES, useWords } from '../wording/failures.ts';
import { useFormat } from '../wording/use-format.ts';

const WEIGHT_FAULTS = {
  not_a_number: msg`Type the weight in kilograms, such as 12.40.`,
  too_light: msg`A bag must weigh at least 0.1 kg.`,
  too_heavy: msg`A bag may weigh 50 kg at most`,
  not_permitted: FAILURES.forbidden,
};

interface KeypadSheetProps extends ComponentProps<typeof Keypad> {
  title: string;
  label: string;
  /** A line under the field, such as whose number it is. */
  hint: string;
  error?: string | null;
  submitLabel: string;
  whenEmpty: string;
  /** A tag reader ends with Enter too, and what it types must never become a weight. */
  takesEnter?: boolean;
  onSubmit: () => void;
  onClose: () => void;
}

function KeypadSheet({
  title,
  label,
  hint,
  error,
  submitLabel,
  whenEmpty,
  takesEnter,
  onSubmit,
  onClose,
  ...keys
}: KeypadSheetProps): ReactNode {
  const isEmpty = keys.text.trim() === '';
  return (
    <Sheet
      title={title}
      onClose={onClose}
      actions={
        <Button
          main
          label={submitLabel}
          disabledBecause={isEmpty ? whenEmpty : null}
          onPress={onSubmit}
        />
      }
    >
      <Field
        large
        hideLabel
        autoFocus
        label={label}
        value={keys.text}
        onChangeText={keys.onChange}
        onSubmitEditing={takesEnter && !isEmpty ? onSubmit : undefined}
        error={error}
        maxLength={MAX_ID_LENGTH}
        inputMode="none"
      />
      {!error && (
        <Text variant="strong" aria-live="polite" numberOfLines={2}>
          {hint}
        </Text>
      )}
      <Keypad {...keys} />
    </Sheet>
  );
}

/** For a picker whose tag is damaged. The name shows as soon as the number is somebody's. */
export function NumberSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useLingui();
  const { recording } = useWorkspace();
  const { roster } = useDay();
  const [text, setText] = useState('');
  return (
    <KeypadSheet
      title={t`Enter number`}
      label={t`Worker number`}
      hint={roster.find('number', text)?.name ?? ' '}
      submitLabel={t`Use this number`}
      whenEmpty={t`Type the worker number`}
      takesEnter
      text={text}
      onChange={setText}
      letters={roster.numberLetters}
      onClose={onClose}
      onSubmit={() => {
        recording.enterNumber(text);
        onClose();
      }}
    />
  );
}

/** For when the scale cannot be read by the phone. */
export function ManualWeightSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useLingui();
  const { recording } = useWorkspace();
  const hasTare = useDay().instruction.tareKg > 0;
  const [text, setText] = useState('');
  const [fault, setFault] = useState<ManualWeightFault | 'not_permitted' | null>(null);
  return (
    <KeypadSheet
      title={t`Manual weight`}
      label={t`Weight in kg`}
      hint={
        hasTare ? t`In kg, with the bag. The tare is taken off.` : t`In kg, as the scale shows it.`
      }
      error={useWords(WEIGHT_FAULTS, fault)}
      submitLabel={t`Use this weight`}
      whenEmpty={t`Type the weight`}
      text={text}
      onChange={(typed) => {
        setText(typed);
        setFault(null);
      }}
      decimalMark={useFormat().decimalMark}
      onClose={onClose}
      onSubmit={() => {
        const entered = recording.enterWeight(text);
        if (entered.ok) onClose();
        else setFault(entered.code);
      }}
    />
  );
}
